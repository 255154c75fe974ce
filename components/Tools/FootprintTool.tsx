import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useEditWithUndo } from "../../hooks/editor/useEditWithUndo";
import { useMapEvent, useMapOverlay } from "../../hooks/map/useMapBridge";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { footprintOverlay } from "../../utils/editing/itemOverlays";
import { IDLE } from "../../utils/editing/modeFor";
import { newId } from "../../utils/newId";
import { MIN_CORNERS } from "../../types/project";
import { SwitchRow } from "../form/SwitchRow";
import { ActionButton } from "../ui/ActionButton";
import { Dialog } from "../ui/Dialog";
import { IconButton } from "../ui/IconButton";
import { ToolPanel } from "./ToolPanel";

export function DrawFootprintTool() {
  const editor = useEditor();
  const outline = useDraft((draft) => draft.outline);
  const awaitedTool = useEditorState((state) => state.awaitedTool);
  const canClose = outline.length >= MIN_CORNERS;
  useMapOverlay("outline", outline);

  function close() {
    const id = newId();
    editor.edit({ type: "closeOutline", id });
    editor.switchTool(awaitedTool ?? { kind: "editFootprint", id });
  }

  function discard() {
    editor.edit({ type: "discardOutline" });
    editor.switchTool(awaitedTool ?? IDLE);
  }

  return (
    <ToolPanel
      hint="Tap the map to add a corner"
      action={
        <ActionButton
          label="Close"
          emphasis="main"
          disabled={!canClose}
          onPress={close}
        />
      }
    >
      <Text variant="bodyMedium" style={styles.words}>
        {`Corners so far: ${outline.length}. Close finishes the shape from ${MIN_CORNERS} on, and Undo takes a corner back.`}
      </Text>
      {awaitedTool && (
        <Dialog
          title="Unfinished footprint"
          text="This outline is not closed yet."
          onDismiss={editor.cancelToolSwitch}
          actions={[
            { label: "Discard", emphasis: "danger", onPress: discard },
            { label: "Keep drawing", onPress: editor.cancelToolSwitch },
            {
              label: "Close",
              emphasis: "main",
              disabled: !canClose,
              onPress: close,
            },
          ]}
        />
      )}
    </ToolPanel>
  );
}

export function EditFootprintTool({ id }: { id: string }) {
  const editor = useEditor();
  const editWithUndo = useEditWithUndo();
  const footprint = useDraft((draft) =>
    draft.footprints.find((each) => each.id === id),
  );
  useMapOverlay(
    "selectedFootprint",
    footprint ? footprintOverlay(footprint) : null,
  );
  useMapEvent("cornerDrag", ({ id: dragged, index, point }) =>
    editor.edit({ type: "moveCorner", id: dragged, index, point }),
  );
  useMapEvent("cornerLongPress", ({ id: pressed, index }) =>
    editWithUndo(
      { type: "deleteCorner", id: pressed, index },
      () => "Corner deleted",
    ),
  );
  if (!footprint) return null;

  const remove = () =>
    editWithUndo({ type: "deleteFootprint", id }, () => "Footprint deleted");
  return (
    <ToolPanel
      hint="Drag a corner to move it; hold one to delete it"
      action={
        <IconButton
          icon="delete-outline"
          label="Delete footprint"
          onPress={remove}
        />
      }
    >
      <SwitchRow
        label="Highlight"
        value={footprint.highlighted}
        onChange={() => editor.edit({ type: "toggleHighlight", id })}
      />
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: 2 },
});
