import { useEffect, useState } from "react";
import { useEditor } from "../../providers/EditorProvider";
import { createWorkBackup } from "../../providers/workBackup";

/** Backs up unsaved changes while it is mounted. Gives a function that does so without waiting for a pause. */
export function useWorkBackup() {
  const editor = useEditor();
  const [backup] = useState(() => createWorkBackup(editor));
  useEffect(() => backup.start(), [backup]);
  return backup.catchUp;
}
