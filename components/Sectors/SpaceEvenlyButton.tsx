import { useEditWithUndo } from "../../hooks/editor/useEditWithUndo";
import { useEditor } from "../../providers/EditorProvider";
import { toasts } from "../../services/toasts";
import { describeTurns } from "../../utils/editing/describeChange";
import { aimOf } from "../../utils/editing/sectorAim";
import { ToolButton } from "../ui/ToolButton";

export function SpaceEvenlyButton() {
  const editor = useEditor();
  const editWithUndo = useEditWithUndo();

  function spaceEvenly() {
    if (!aimOf(editor.draft(), "S1"))
      return toasts.tell("Enter S1 first: S2 and S3 follow 120° and 240° on");
    editWithUndo({ type: "spaceEvenly" }, (before, after) =>
      describeTurns(before, after, ["S2", "S3"]),
    );
  }

  return (
    <ToolButton icon="axis-arrow" label="Space evenly" onPress={spaceEvenly} />
  );
}
