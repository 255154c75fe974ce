import { StyleSheet, View } from "react-native";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { TOUCH_SIZE } from "../ui/theme";
import { MapButton } from "./MapButton";
import { Cover } from "./MapLayout";

/** Each shows only while it can act. Its last step does not repeat, or a further tap would land on the map. */
export function HistoryButtons() {
  const editor = useEditor();
  const undos = useEditorState(({ history }) =>
    Math.min(history.past.length, 2),
  );
  const redos = useEditorState(({ history }) =>
    Math.min(history.future.length, 2),
  );
  return (
    <>
      {undos > 0 ? (
        <Cover>
          <MapButton
            icon="undo"
            label="Undo"
            repeatable={undos > 1}
            onPress={editor.undo}
          />
        </Cover>
      ) : (
        // Redo must not slide under a finger that is still tapping Undo.
        <View style={styles.gap} />
      )}
      {redos > 0 && (
        <Cover>
          <MapButton
            icon="redo"
            label="Redo"
            repeatable={redos > 1}
            onPress={editor.redo}
          />
        </Cover>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gap: { width: TOUCH_SIZE, height: TOUCH_SIZE, pointerEvents: "none" },
});
