import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useElevationFiles } from "../../hooks/elevation/useElevationFiles";
import {
  useAddElevationFiles,
  useRunningImport,
} from "../../hooks/elevation/useElevationImport";
import { useGroundHeight } from "../../hooks/elevation/useGroundHeight";
import { useMapState } from "../../providers/mapLink";
import { fileHolding } from "../../utils/elevation/height";
import { hgtName, squareAt } from "../../utils/elevation/hgt";
import { MIN_TERRAIN_ZOOM } from "../../utils/geo/mapLimits";
import { Notice } from "../ui/Notice";
import { RADIUS, SHADOW, useAppTheme } from "../ui/theme";
import { Touchable } from "../ui/Touchable";
import { ProgressRow } from "../ui/ProgressRow";

/** Says why there is no relief in the middle of the map. */
export function TerrainNotice() {
  const files = useElevationFiles();
  const view = useMapState((state) => state.view);
  const metres = useGroundHeight(view && view.centre);
  if (!files || !view) return null;
  // The page draws the nearest whole zoom level.
  if (Math.round(view.zoom) < MIN_TERRAIN_ZOOM) {
    return <Notice icon="terrain" text="Zoom in for terrain" />;
  }
  const file = fileHolding(files, view.centre);
  if (file && metres !== null) return null;
  const reason = file
    ? `${hgtName(file)} has a gap here`
    : `Terrain needs ${hgtName(squareAt(view.centre))}`;
  return <FileOffer reason={reason} />;
}

const ADD = "Add elevation file";

/** The notice is itself the button: one with a button inside would cover a small phone's pin. */
function FileOffer({ reason }: { reason: string }) {
  const { colors } = useAppTheme();
  const running = useRunningImport();
  const add = useAddElevationFiles();
  const style = [styles.offer, { backgroundColor: colors.surface }];
  return running ? (
    <View style={style}>
      <ProgressRow {...running} verb="Adding" subject="elevation" />
    </View>
  ) : (
    <Touchable
      aria-label={ADD}
      accessibilityHint={reason}
      onPress={add}
      style={style}
    >
      <Text variant="bodySmall">{reason}</Text>
      <Text variant="titleSmall" style={{ color: colors.primary }}>
        {ADD}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW,
  },
});
