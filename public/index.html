<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <!-- The map's frame is inline and inherits this, so it can hold or go to Yandex's frames only. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="frame-src https://api-maps.yandex.ru https://enterprise.api-maps.yandex.ru"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A swipe that starts on a control is no Back. */
      html,
      body {
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A pinch belongs to the map or the camera, never to the page. */
      * {
        touch-action: pan-x pan-y;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
