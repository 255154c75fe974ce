import Constants from "expo-constants";

import { Platform, StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { frameHosts, html } from "../../assets/generated/mapPage.json";
import { useMapLink, useMapState } from "../../providers/mapLink";

const appId =
  Platform.OS === "ios"
    ? Constants.expoConfig?.ios?.bundleIdentifier
    : Constants.expoConfig?.android?.package;

// Yandex asks mobile apps for this Referer. The source is constant, since iOS reloads on any change.
const ORIGIN = `http://${appId}.ymapapp`.toLowerCase();
const SOURCE = { html, baseUrl: `${ORIGIN}/` };

// A URL outside the list would skip our handler and be opened by the system.
const EVERY_ORIGIN = ["*"];

const isOwnPage = ({ url }: { url: string }) =>
  [ORIGIN, SOURCE.baseUrl, "about:blank"].includes(url);

/** iOS asks about the frames inside the page too. */
const isProviderFrame = ({
  url,
  isTopFrame,
}: {
  url: string;
  isTopFrame: boolean;
}) =>
  !isTopFrame && frameHosts.some((host) => url.startsWith(`https://${host}/`));

/** Hosts the map page on a phone. */
export function MapFrame() {
  const { attach, receive, reload } = useMapLink();
  const frameKey = useMapState((state) => state.frameKey);
  return (
    <WebView
      key={frameKey}
      ref={attach}
      testID="map"
      source={SOURCE}
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onRenderProcessGone={reload}
      onContentProcessDidTerminate={reload}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) =>
        isOwnPage(request) || isProviderFrame(request)
      }
      // Android lets a navigation through when the handler above is slow.
      onLoadStart={({ nativeEvent }) =>
        /^https?:/.test(nativeEvent.url) && !isOwnPage(nativeEvent) && reload()
      }
      // Without a handler, iOS loads a new window's address in place.
      onOpenWindow={() => {}}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      // It would put back the style that the status bar had when the map opened.
      autoManageStatusBarEnabled={false}
      bounces={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: "transparent" },
});
