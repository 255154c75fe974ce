import { useEditor } from "../../providers/EditorProvider";
import { draftOf } from "../../providers/editorStore";
import { toasts } from "../../services/toasts";
import type { Draft } from "../../types/draft";
import type { Edit } from "../../utils/editing/edits";

/** Makes an edit, says what it did, and offers Undo for as long as it is the latest. */
export function useEditWithUndo() {
  const editor = useEditor();
  return (edit: Edit, describe: (before: Draft, after: Draft) => string) => {
    const before = editor.draft();
    if (!editor.edit(edit)) return;
    const after = editor.draft();
    const undo =
      after === before ? undefined : { label: "Undo", onPress: editor.undo };
    toasts.tell(describe(before, after), undo);

    const unsubscribe = editor.store.subscribe((state) => {
      if (draftOf(state) === after) return;
      unsubscribe();
      toasts.withdrawAction();
    });
  };
}
