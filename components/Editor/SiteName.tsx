import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDraft, useEditorState } from "../../providers/EditorProvider";
import { hasUnsavedChanges } from "../../providers/editorState";
import { UNNAMED } from "../../types/project";
import { shownName } from "../../utils/editing/shownName";
import { useAppTheme } from "../ui/theme";

export function SiteName() {
  const color = useAppTheme().colors.onSurfaceVariant;
  const name = useDraft(shownName);
  const isUnsaved = useEditorState(hasUnsavedChanges);
  return (
    <View style={styles.row}>
      <Text variant="titleMedium" numberOfLines={1} style={styles.shrinks}>
        {name || UNNAMED}
      </Text>
      {isUnsaved && (
        <Text variant="bodySmall" style={[styles.whole, { color }]}>
          · unsaved
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "baseline", gap: 4 },
  shrinks: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
