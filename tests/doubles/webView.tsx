import { useEffect, useImperativeHandle, type Ref } from "react";
import { View } from "react-native";
import { readToPage, type ToPage } from "../../types/mapMessages";

// Stands in for react-native-webview. The page itself is tested in a browser.

/** What the newest WebView has been sent, through the page's own check of messages. */
export const webView = { mounts: 0, messages: [] as ToPage[] };

export function WebView({ ref, ...props }: { ref: Ref<unknown> }) {
  useEffect(() => {
    webView.mounts++;
    webView.messages = [];
  }, []);
  useImperativeHandle(
    ref,
    () => ({
      postMessage(text: string) {
        const message = readToPage(text);
        if (!message)
          throw new Error(`The page would drop this message: ${text}`);
        webView.messages.push(message);
      },
    }),
    [],
  );
  return <View {...props} />;
}
