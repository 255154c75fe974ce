import Constants from "expo-constants";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { html } from "../../assets/generated/mapPage.json";
import { useMapLink } from "../../providers/mapLink";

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

/** Hosts the map page on a phone. */
export function MapFrame() {
  const { attach, receive } = useMapLink();
  const [life, setLife] = useState(0);
  const revive = () => setLife(life + 1);
  return (
    <WebView
      key={life}
      ref={attach}
      testID="map"
      source={SOURCE}
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onRenderProcessGone={revive}
      onContentProcessDidTerminate={revive}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      // Android lets a navigation through when the handler above is slow.
      onLoadStart={({ nativeEvent }) =>
        /^https?:/.test(nativeEvent.url) && !isOwnPage(nativeEvent) && revive()
      }
      // Without a handler, iOS loads a new window's address in place.
      onOpenWindow={() => {}}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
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
