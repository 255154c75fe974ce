import { Keyboard, StyleSheet, View } from "react-native";
import { useBackButton } from "../../hooks/useBackButton";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { useAppTheme } from "../../providers/theme";
import { ToolButton } from "../ui/ToolButton";

export function Toolbar() {
  const editor = useEditor();
  const { colors } = useAppTheme();
  const isPlacing = useEditorState((state) => state.mode.kind === "placeTower");
  const isPlaced = useDraft((draft) => draft.centre !== null);
  const stop = () => editor.show({ mode: { kind: "idle" } });
  useBackButton(isPlacing && isPlaced, stop);

  function place() {
    Keyboard.dismiss();
    editor.show({ mode: { kind: "placeTower" }, locked: false });
  }

  return (
    <View
      role="toolbar"
      style={[styles.toolbar, { borderColor: colors.outlineVariant }]}
    >
      <ToolButton
        icon="map-marker"
        label="Tower"
        active={isPlacing}
        onPress={isPlacing && isPlaced ? stop : place}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    marginHorizontal: 8,
    paddingBottom: 4,
    borderBottomWidth: 1,
  },
});
