import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useMapEvent, useMapOverlay } from "../../hooks/map/useMapBridge";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { useMapLink } from "../../providers/mapLink";
import { footprintOverlay } from "../../utils/editing/itemOverlays";
import { IDLE } from "../../utils/editing/modeFor";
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
          onPress={editor.closeOutline}
        />
      }
    >
      <Text variant="bodyMedium" style={styles.words}>
        {`Corners so far: ${outline.length}. From ${MIN_CORNERS} on, Close or a tap on the first corner finishes the shape. Undo takes a corner back.`}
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
              onPress: editor.closeOutline,
            },
          ]}
        />
      )}
    </ToolPanel>
  );
}

export function EditFootprintTool({ id }: { id: string }) {
  const editor = useEditor();
  const link = useMapLink();
  const footprint = useDraft((draft) =>
    draft.footprints.find((each) => each.id === id),
  );
  const selectedFootprint = footprint ? footprintOverlay(footprint) : null;
  useMapOverlay("selectedFootprint", selectedFootprint);
  useMapEvent("cornerDrag", ({ id: dragged, index, point }) => {
    const isMoved = editor.edit({
      type: "moveCorner",
      id: dragged,
      index,
      point,
    });
    // The page leaves a corner where it was dropped, until it is told otherwise.
    if (!isMoved) link.post({ type: "setOverlays", selectedFootprint });
  });
  useMapEvent("cornerLongPress", ({ id: pressed, index }) =>
    editor.edit({ type: "deleteCorner", id: pressed, index }),
  );
  if (!footprint) return null;

  const remove = () => editor.edit({ type: "deleteFootprint", id });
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
