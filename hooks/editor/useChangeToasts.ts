import { useEffect } from "react";
import { useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import { toasts } from "../../services/toasts";
import { describeChange } from "../../utils/editing/describeChange";

/** Says what an edit did, and offers Undo for as long as it is the latest. */
export function useChangeToasts() {
  const editor = useEditor();
  const { units } = useSettings().settings;
  useEffect(
    () =>
      editor.store.subscribe(({ lastChange: change, saved, mode }, earlier) => {
        if (!change || change === earlier.lastChange) return;
        // Until the first save the pin is still being placed.
        if (change.edit.type === "moveTower" && !saved.centre) return;
        // Its tool says it in the panel: a toast would cover the antenna.
        if (mode.kind === "moveAntenna") return;
        const text = describeChange(change, units);
        const undo =
          change.after === change.before
            ? undefined
            : { label: "Undo", onPress: editor.undo };
        if (text) editor.keepToastWhile(toasts.tell(text, undo));
      }),
    [editor, units],
  );
  useEffect(() => editor.withdrawToast, [editor]);
}
