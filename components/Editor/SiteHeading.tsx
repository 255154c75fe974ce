import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { hasUnsavedChanges } from "../../providers/editorStore";
import { useAppTheme } from "../ui/theme";
import { copyText } from "../../services/clipboard";
import { toasts } from "../../services/toasts";
import { UNNAMED } from "../../types/project";
import { shownName } from "../../utils/editing/shownName";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { SiteGround } from "../Elevation/SiteGround";
import { SpaceEvenlyButton } from "../Sectors/SpaceEvenlyButton";
import { ToolButton } from "../ui/ToolButton";
import { Touchable } from "../ui/Touchable";

export function SiteHeading() {
  const editor = useEditor();
  const locked = useEditorState((state) => state.locked);
  return (
    <View style={styles.heading}>
      <NameAndPlace />
      <SpaceEvenlyButton />
      <ToolButton
        icon={locked ? "lock" : "lock-open-variant-outline"}
        label={locked ? "Unlock" : "Lock"}
        active={locked}
        onPress={() => editor.setLocked(!locked)}
      />
    </View>
  );
}

async function copy(coordinates: string) {
  if (await copyText(coordinates)) toasts.tell("Coordinates copied");
  else toasts.warn("The coordinates could not be copied");
}

function NameAndPlace() {
  const muted = { color: useAppTheme().colors.onSurfaceVariant };
  const name = useDraft(shownName);
  const coordinates = useDraft(
    ({ centre }) => centre && formatCoordinates(centre),
  );
  const isUnsaved = useEditorState(hasUnsavedChanges);
  return (
    <Touchable
      disabled={!coordinates}
      accessibilityHint="Copies the coordinates"
      onPress={() => coordinates && void copy(coordinates)}
      style={styles.place}
    >
      <View style={styles.name}>
        <Text variant="titleMedium" numberOfLines={1} style={styles.shrinks}>
          {name || UNNAMED}
        </Text>
        {isUnsaved && (
          <Text variant="bodySmall" style={muted}>
            · unsaved
          </Text>
        )}
      </View>
      <Text variant="bodySmall" style={[styles.coordinates, muted]}>
        {coordinates ?? "No tower centre yet"}
      </Text>
      <SiteGround />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingTop: 4,
  },
  place: { flex: 1, paddingLeft: 2 },
  name: { flexDirection: "row", alignItems: "baseline", gap: 4 },
  // With the ground's height, three lines fit in the height of the buttons beside them.
  shrinks: { flexShrink: 1, lineHeight: 19 },
  coordinates: { fontSize: 13, lineHeight: 15 },
});
