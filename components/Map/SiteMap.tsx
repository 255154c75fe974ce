import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../ui/theme";
import { MapChrome } from "./MapChrome";
import { MapContent } from "./MapContent";
import { MapFrame } from "./MapFrame";
import { MapLayout } from "./MapLayout";
import { StatusBarShade } from "./StatusBarShade";
import { Terrain } from "./Terrain";

export function SiteMap() {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceVariant }]}>
      <MapFrame />
      <Terrain />
      <StatusBarShade />
      <MapLayout>
        <MapChrome />
      </MapLayout>
      {/* After the layout, which the page needs in order to fit the site. */}
      <MapContent />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
