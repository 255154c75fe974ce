import type { Fix, LatLon } from "../../types/geo";
import type { LandmarkBearing } from "../../types/heading";
import type { Marker, SectorLabel } from "../../types/project";
import type { Units } from "../../types/settings";
import { formatAzimuth } from "../geo/angles";
import { antennaOf } from "../geo/antenna";
import { bearingDeg, distanceM } from "../geo/geodesy";
import { formatDistance } from "../geo/units";
import { doubtDeg, isSharp, type AimedSite } from "./targets";

/** How well an antenna is placed on imagery, with the user at arm's length from it. */
const ANTENNA_ERROR_M = 3;
/** Beside steel, even a fix that claims to be sharper wanders this far. */
export const GPS_WANDER_M = 10;

export const landmarksOf = ({ markers }: AimedSite) =>
  markers.filter(({ type }) => type === "landmark");

/** A fix's accuracy holds two times in three, and twice that nearly always. */
const isAt = (fix: Fix, antenna: LatLon) =>
  isSharp(fix) &&
  distanceM(fix, antenna) <= Math.max(GPS_WANDER_M, 2 * fix.accuracyM);

/** From the sector's antenna while the fix agrees that the user is there, and otherwise from the fix. */
export function bearingOfLandmark(
  landmark: Marker,
  { site, sector }: { site: AimedSite; sector: SectorLabel },
  fix: Fix | null,
  toleranceDeg: number,
): LandmarkBearing | { refusal: string } {
  if (!fix) return { refusal: "A correction needs a GPS fix" };
  if (fix.accuracyM === null) return { refusal: "GPS accuracy is unknown" };

  const at = antennaOf(site, sector);
  const antenna = at && isAt(fix, at) ? { sector, at } : null;
  const from = antenna?.at ?? fix;
  const errorM = antenna
    ? Math.max(ANTENNA_ERROR_M, distanceM(fix, from) - fix.accuracyM)
    : fix.accuracyM;
  const azimuthDeg = bearingDeg(from, landmark);
  const distance = distanceM(from, landmark);
  if (azimuthDeg !== null && doubtDeg(errorM, distance) <= toleranceDeg)
    return { landmark, azimuthDeg, distanceM: distance, fix, antenna };
  return {
    refusal: isSharp(fix)
      ? "This landmark is too near: use a farther one"
      : "The GPS fix is too rough for this landmark",
  };
}

/** "449 m at 34.9° from S1's antenna". */
export function describeBearing(bearing: LandmarkBearing, units: Units) {
  const { antenna, azimuthDeg } = bearing;
  const from = antenna ? `${antenna.sector}'s antenna` : "your GPS fix";
  return `${formatDistance(bearing.distanceM, units)} at ${formatAzimuth(azimuthDeg)} from ${from}`;
}
