import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import { describeHeldChange } from "../../utils/editing/describeChange";
import { applyEdit } from "../../utils/editing/edits";
import { Dialog } from "../ui/Dialog";

/** Asks before an edit moves a locked site's pin or lines. The site stays locked either way. */
export function LockQuestion() {
  const editor = useEditor();
  const { units } = useSettings().settings;
  const held = useEditorState((state) => state.heldEdit);
  if (!held) return null;
  const { edit, proceed } = held;
  const before = editor.draft();
  return (
    <Dialog
      title="This site is locked"
      text={describeHeldChange(
        { edit, before, after: applyEdit(before, edit) },
        units,
      )}
      onDismiss={editor.dropHeldEdit}
      actions={[
        { label: "Cancel", onPress: editor.dropHeldEdit },
        { label: "Move anyway", emphasis: "main", onPress: proceed },
      ]}
    />
  );
}
