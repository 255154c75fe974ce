import { useEditor } from "../../providers/EditorProvider";
import { useLocationAccess } from "../device/usePosition";

/** Gives a function that switches GPS on, follows it and opens its card. */
export function useLocate() {
  const editor = useEditor();
  const { access, ask } = useLocationAccess();
  return () => {
    editor.followGps();
    if (access !== "granted") void ask();
  };
}
