import { isEqual } from "es-toolkit";
import type { Draft } from "../../types/draft";
import type { LatLon } from "../../types/geo";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";
import { antennaOf } from "../geo/antenna";
import { aimOf } from "./sectorAim";

/** The first item that differs, as it is and as it was. The two lists share all others. */
function firstChange<Item>(before: Item[], after: Item[]) {
  if (before === after) return { is: undefined, was: undefined };
  const [shorter, longer] =
    before.length > after.length ? [after, before] : [before, after];
  const index = longer.findIndex(
    (item, at) => item !== shorter[at] && !isEqual(item, shorter[at]),
  );
  return {
    is: longer[index],
    was: before.length === after.length ? before[index] : undefined,
  };
}

function changedPoint(before: Draft, after: Draft) {
  const marker = firstChange(before.markers, after.markers).is;
  const { is, was } = firstChange(before.footprints, after.footprints);
  const corner =
    is && (firstChange(was?.corners ?? [], is.corners).is ?? is.corners[0]);
  return marker ?? corner ?? firstChange(before.outline, after.outline).is;
}

/** Where on the map one step of history shows. A turned line shows anywhere along it. */
export function changedPlace(
  before: Draft,
  after: Draft,
): { point: LatLon; orLine?: SectorLabel } | null {
  if (!isEqual(before.centre, after.centre))
    return after.centre && { point: after.centre };

  for (const label of SECTOR_LABELS) {
    const point = antennaOf(after, label);
    if (!point) break;
    if (!isEqual(point, antennaOf(before, label))) return { point };
    const line = (draft: Draft) =>
      draft.sectors[label].visible && aimOf(draft, label);
    if (!isEqual(line(before), line(after))) return { point, orLine: label };
  }

  const point = changedPoint(before, after);
  return point ? { point: { lat: point.lat, lon: point.lon } } : null;
}
