import { useTerrain } from "../../hooks/map/useTerrain";
import { useDraft } from "../../providers/EditorProvider";

/** Keeps the page supplied with elevation. It stands apart so that an edit does not run it again. */
export function Terrain() {
  useTerrain(useDraft(({ mapLayer }) => mapLayer === "terrain"));
  return null;
}
