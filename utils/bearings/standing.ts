import type { Draft } from "../../types/draft";
import type { Fix, LatLon } from "../../types/geo";
import type { Units } from "../../types/settings";
import { compassPoint, toRadians } from "../geo/angles";
import { bearingDeg, distanceM } from "../geo/geodesy";
import { formatDistance } from "../geo/units";
import {
  doubtDeg,
  nearestOf,
  sectorOffsets,
  type SectorOffset,
} from "./sectorOffset";

/** The most doubt at which a figure in degrees, or else one of the eight points, still means something. */
const MOST_DOUBT_DEG = { figure: 5, compassPoint: 22.5 };

const doubtTo = (place: LatLon, fix: Fix) =>
  doubtDeg(fix.accuracyM ?? Infinity, distanceM(fix, place)) ?? Infinity;

/** "200 m at 224°", or as much of that as the fix supports. */
function describeWayTo(place: LatLon, fix: Fix, units: Units) {
  const metres = distanceM(fix, place);
  const bearing = bearingDeg(fix, place);
  const doubt = doubtTo(place, fix);
  const distance = formatDistance(metres, units);
  if (bearing === null || metres <= (fix.accuracyM ?? 0))
    return "within GPS error";
  if (doubt <= MOST_DOUBT_DEG.figure)
    return `${distance} at ${Math.round(bearing) % 360}°`;
  return `${distance} ${doubt <= MOST_DOUBT_DEG.compassPoint ? compassPoint(bearing) : "away"}`;
}

function describeSide(
  { label, origin, rightDeg }: SectorOffset,
  fix: Fix,
  units: Units,
) {
  const degrees = Math.abs(rightDeg);
  const metres = distanceM(origin, fix) * Math.sin(toRadians(degrees));
  if (metres <= (fix.accuracyM ?? 0))
    return `On ${label}’s line, within GPS error`;
  const angle =
    doubtTo(origin, fix) <= MOST_DOUBT_DEG.figure
      ? ` (${degrees.toFixed(1)}°)`
      : "";
  // A sector that points to the right of the user has the user on its left.
  const side = rightDeg > 0 ? "left" : "right";
  return `${formatDistance(metres, units)} ${side} of ${label}${angle},\nfacing the way ${label} points`;
}

/**
 * The lines of the GPS card: the way from the fix to where the nearest sector starts, and the fix's
 * side of that sector's line. Both are of the one baseline, so the first is its back-sight.
 */
export function describeStanding(
  site: Draft,
  fix: Fix,
  units: Units,
): string | null {
  if (!site.centre) return null;
  const nearest = nearestOf(
    sectorOffsets(site, fix).filter(({ rightDeg }) => Math.abs(rightDeg) < 90),
  );
  const origin = nearest?.origin ?? site.centre;
  const name =
    nearest && site.sectors[nearest.label].antennaOffset
      ? `${nearest.label} antenna`
      : "Tower";
  const way = `${name} ${describeWayTo(origin, fix, units)}`;
  return nearest && doubtTo(origin, fix) <= MOST_DOUBT_DEG.compassPoint
    ? `${way}\n${describeSide(nearest, fix, units)}`
    : way;
}
