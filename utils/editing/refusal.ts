import type { Draft } from "../../types/draft";
import {
  countCorners,
  MAX_CORNERS,
  MAX_MARKERS,
  MIN_CORNERS,
} from "../../types/project";
import type { Edit } from "./edits";
import { LIMIT_MESSAGES } from "../fields/rules";

/** Why an edit would leave a project that cannot be saved, or null if it is allowed. */
export function refusalOf(draft: Draft, edit: Edit): string | null {
  switch (edit.type) {
    case "addMarker":
      return draft.markers.length >= MAX_MARKERS
        ? LIMIT_MESSAGES.markers
        : null;
    case "addCorner":
      return countCorners(draft.footprints) + draft.outline.length >=
        MAX_CORNERS
        ? LIMIT_MESSAGES.corners
        : null;
    case "closeOutline":
      return draft.outline.length < MIN_CORNERS
        ? LIMIT_MESSAGES.footprint
        : null;
    case "deleteCorner":
      return draft.footprints.some(
        ({ id, corners }) => id === edit.id && corners.length <= MIN_CORNERS,
      )
        ? LIMIT_MESSAGES.footprint
        : null;
    default:
      return null;
  }
}
