import type { Draft } from "../../types/draft";
import type { LatLon } from "../../types/geo";
import type { Units } from "../../types/settings";
import { formatAzimuth } from "../geo/angles";
import { bearingDeg, distanceM } from "../geo/geodesy";
import { formatDistance } from "../geo/units";
import {
  describeOffset,
  doubtDeg,
  MAP_ERROR_M,
  nearestOf,
  sectorOffsets,
  SHORT_BASELINE_M,
  startName,
} from "./sectorOffset";

/** "From the pin: 34.9°, 449 m. S1 is 5.1° right of it", all from where the nearest sector starts. */
export function describeMarkerBearing(
  site: Draft,
  marker: LatLon,
  units: Units,
): string | null {
  const nearest = nearestOf(sectorOffsets(site, marker));
  const origin = nearest?.origin ?? site.centre;
  if (!origin) return null;
  const metres = distanceM(origin, marker);
  const from = `From ${startName(site, nearest?.label)}`;
  const distance = formatDistance(metres, units);
  const bearing = bearingDeg(origin, marker);
  const doubt = doubtDeg(MAP_ERROR_M, metres);
  if (bearing === null || doubt === null)
    return `${from}: ${distance}, too close for an azimuth`;

  const isShort = metres < SHORT_BASELINE_M;
  const place = `${from}: ${formatAzimuth(bearing)}${isShort ? ` ±${Math.round(doubt)}°` : ""}, ${distance}`;
  if (!nearest) return place;
  return isShort && Math.abs(nearest.rightDeg) <= doubt
    ? `${place}. ${nearest.label} is within that`
    : `${place}. ${describeOffset(nearest, "it")}`;
}
