import type { Draft } from "../../types/draft";
import type { LatLon } from "../../types/geo";
import type { SectorLabel } from "../../types/project";
import type { Units } from "../../types/settings";
import { formatAzimuth } from "../geo/angles";
import { describeAntenna, formatOffset, offsetTo } from "../geo/antenna";
import type { Edit } from "./edits";

export interface Change {
  edit: Edit;
  before: Draft;
  after: Draft;
}

export function describeAzimuth(draft: Draft, label: SectorLabel): string {
  if (draft.invalid[`${label}.azimuthDeg`]) return "invalid";
  const { azimuthDeg } = draft.sectors[label];
  return azimuthDeg === null ? "not set" : formatAzimuth(azimuthDeg);
}

/** One line a sector: "S2 145.0° → 140.0°". */
const describeTurns = (before: Draft, after: Draft, labels: SectorLabel[]) =>
  labels
    .map(
      (label) =>
        `${label} ${describeAzimuth(before, label)} → ${describeAzimuth(after, label)}`,
    )
    .join("\n");

/** "10 m SE", or null if it is the same place. */
function describeMove(from: LatLon, to: LatLon, units: Units) {
  const offset = offsetTo(from, to);
  return offset && formatOffset(offset, units);
}

/** What an edit did, or null for one that needs no words. */
export function describeChange(
  { edit, before, after }: Change,
  units: Units,
): string | null {
  switch (edit.type) {
    case "moveTower": {
      const move =
        before.centre && describeMove(before.centre, edit.centre, units);
      return move && `Moved ${move}`;
    }
    case "moveAntenna": {
      const { antennaOffset } = after.sectors[edit.label];
      const place = describeAntenna(edit.label, antennaOffset, units);
      return edit.isOnCorner ? `${place}, on a corner` : place;
    }
    case "aimSector":
      return describeTurns(before, after, [edit.label]);
    case "spaceEvenly":
      return describeTurns(before, after, ["S2", "S3"]);
    case "deleteMarker":
      return "Marker deleted";
    case "deleteCorner":
      return "Corner deleted";
    case "deleteFootprint":
      return "Footprint deleted";
    default:
      return null;
  }
}

/** What an edit that the lock holds back would do. */
export function describeHeldChange(change: Change, units: Units) {
  const { centre: from } = change.before;
  const { centre: to } = change.after;
  const move = from && to && describeMove(from, to, units);
  return move
    ? `This moves the tower centre ${move}, and its lines with it.`
    : `This moves lines:\n${describeChange(change, units) ?? ""}`;
}
