import { useEffect } from "react";
import { Keyboard, TextInput } from "react-native";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { useKeyboardOpen } from "../device/useKeyboardOpen";

/** The editor's field that the keyboard is up for, or null while it is down. */
export function useTypingIn() {
  const editor = useEditor();
  // iOS can announce the next keyboard before its field, which the last focus would then hide.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () => {
      // After Android's Back, the field keeps the focus and will not report it again.
      if (!TextInput.State.currentlyFocusedInput()) editor.noteFocus(null);
    });
    return () => subscription.remove();
  }, [editor]);

  const lastFocus = useEditorState((state) => state.lastFocus);
  return useKeyboardOpen() ? lastFocus : null;
}
