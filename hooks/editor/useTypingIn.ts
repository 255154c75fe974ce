import { useEditorState } from "../../providers/EditorProvider";
import { useKeyboardOpen } from "../device/useKeyboardOpen";

/** The editor's field that the keyboard is up for, or null while it is down. */
export function useTypingIn() {
  const lastFocus = useEditorState((state) => state.lastFocus);
  return useKeyboardOpen() ? lastFocus : null;
}
