import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useElevationFiles } from "../../hooks/elevation/useElevationFiles";
import { useGroundHeight } from "../../hooks/elevation/useGroundHeight";
import { usePinDragged } from "../../hooks/map/usePinDragged";
import { useDraft } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import { formatHeight } from "../../utils/elevation/height";
import { useAppTheme } from "../ui/theme";

const BLANK_LINE = "\u00a0";

/** The ground's height at the tower centre.  */
export function SiteGround() {
  const color = useAppTheme().colors.onSurfaceVariant;
  const { units } = useSettings().settings;
  const isDragged = usePinDragged();
  const metres = useGroundHeight(
    useDraft((draft) => (isDragged ? null : draft.centre)),
  );
  if (!useElevationFiles()?.length) return null;
  // The line keeps its room without a height, so that the map never shifts under a finger.
  return (
    <Text
      variant="bodySmall"
      numberOfLines={1}
      style={[styles.line, { color }]}
    >
      {typeof metres === "number"
        ? `Ground ${formatHeight(metres, units)}`
        : BLANK_LINE}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { fontSize: 12, lineHeight: 14 },
});
