import { StyleSheet, View } from "react-native";
import { useMapCamera } from "../../hooks/useMapCamera";
import { useAppTheme } from "../../providers/theme";
import { MapChrome } from "./MapChrome";
import { MapContent } from "./MapContent";
import { MapFrame } from "./MapFrame";
import { MapSurround } from "./MapSurround";
import { StatusBarShade } from "./StatusBarShade";

export function SiteMap() {
  const { colors } = useAppTheme();
  // Its effect runs after the children's, so the page has the site by the time it is asked to fit it.
  useMapCamera();
  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceVariant }]}>
      <MapFrame />
      <MapContent />
      <StatusBarShade />
      <MapSurround>
        <MapChrome />
      </MapSurround>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
