import type { Draft } from "../../types/draft";
import {
  countCorners,
  MAX_CORNERS,
  MAX_MARKERS,
  MIN_CORNERS,
  RANGES,
} from "../../types/project";
import { enclosesArea } from "../geo/outline";
import { applyEdit, type Edit } from "./edits";
import { LIMIT_MESSAGES } from "../fields/rules";

const NO_AREA = "A footprint's corners cannot all lie on one line";

/** A stored footprint may be flat already, and must stay editable. */
function flattens(draft: Draft, edit: Edit & { id: string }) {
  const hasArea = ({ footprints }: Draft) =>
    footprints.some(
      ({ id, corners }) => id === edit.id && enclosesArea(corners),
    );
  return !hasArea(applyEdit(draft, edit)) && hasArea(draft);
}

/** Why an edit would leave a project that cannot be saved or seen, or null if it is allowed. */
export function refusalOf(draft: Draft, edit: Edit): string | null {
  switch (edit.type) {
    case "moveAntenna": {
      const { antennaOffset } = applyEdit(draft, edit).sectors[edit.label];
      return (antennaOffset?.distanceM ?? 0) > RANGES.antennaDistanceM.max
        ? LIMIT_MESSAGES.antenna
        : null;
    }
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
      if (draft.outline.length < MIN_CORNERS) return LIMIT_MESSAGES.footprint;
      return enclosesArea(draft.outline) ? null : NO_AREA;
    case "deleteCorner":
      if (
        draft.footprints.some(
          ({ id, corners }) => id === edit.id && corners.length <= MIN_CORNERS,
        )
      )
        return LIMIT_MESSAGES.footprint;
      return flattens(draft, edit) ? NO_AREA : null;
    case "moveCorner":
      return flattens(draft, edit) ? NO_AREA : null;
    default:
      return null;
  }
}
