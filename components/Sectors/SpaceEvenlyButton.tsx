import { useEditor } from "../../providers/EditorProvider";
import { draftOf } from "../../providers/editorState";
import { toasts } from "../../services/toasts";
import { aimOf } from "../../utils/editing/sectorAim";
import { ToolButton } from "../ui/ToolButton";

export function SpaceEvenlyButton() {
  const editor = useEditor();

  function spaceEvenly() {
    if (aimOf(editor.draft(), "S1")) editor.edit({ type: "spaceEvenly" });
    else
      editor.keepToastWhile(
        toasts.tell("Enter S1 first: S2 and S3 follow 120° and 240° on"),
        (state) => !aimOf(draftOf(state), "S1"),
      );
  }

  return (
    <ToolButton icon="axis-arrow" label="Space evenly" onPress={spaceEvenly} />
  );
}
