import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { ToolButton } from "../ui/ToolButton";

export function LockButton() {
  const editor = useEditor();
  const locked = useEditorState((state) => state.locked);

  function toggle() {
    editor.setLocked(!locked);
    if (locked) editor.foldPanel(false);
  }

  return (
    <ToolButton
      icon={locked ? "lock" : "lock-open-variant-outline"}
      label={locked ? "Unlock" : "Lock"}
      active={locked}
      onPress={toggle}
    />
  );
}
