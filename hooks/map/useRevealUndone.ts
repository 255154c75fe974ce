import { useEffect } from "react";
import { useEditorState } from "../../providers/EditorProvider";
import { useMapLink } from "../../providers/mapLink";
import { changedPlace } from "../../utils/editing/changedPlace";

/** Brings the result of an Undo or a Redo into view. Call it after the hooks that draw that result. */
export function useRevealUndone() {
  const link = useMapLink();
  const step = useEditorState((state) => state.lastHistoryStep);
  useEffect(() => {
    const place = step && changedPlace(step.before, step.after);
    if (place) link.post({ type: "reveal", ...place });
  }, [link, step]);
}
