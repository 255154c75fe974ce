import { useTerrain } from "../../hooks/map/useTerrain";
import { useDraft, useEditorState } from "../../providers/EditorProvider";

/** Keeps the page supplied with elevation. It stands apart so that an edit does not run it again. */
export function Terrain() {
  useTerrain({
    isShown: useDraft(({ mapLayer }) => mapLayer === "terrain"),
    // The view is painted while the user chooses.
    mayBeNext: useEditorState(({ pickingLayer }) => pickingLayer),
  });
  return null;
}
