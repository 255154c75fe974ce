import { StyleSheet, View } from "react-native";
import { useMapViewport } from "../../hooks/map/useMapViewport";
import { useAppTheme } from "../ui/theme";
import { MapChrome } from "./MapChrome";
import { MapContent } from "./MapContent";
import { MapFrame } from "./MapFrame";
import { MapLayout } from "./MapLayout";
import { StatusBarShade } from "./StatusBarShade";
import { Terrain } from "./Terrain";

export function SiteMap() {
  const { colors } = useAppTheme();
  // Its effect runs after the children's, so the page has the site by the time it is asked to fit it.
  useMapViewport();
  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceVariant }]}>
      <MapFrame />
      <MapContent />
      <Terrain />
      <StatusBarShade />
      <MapLayout>
        <MapChrome />
      </MapLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
