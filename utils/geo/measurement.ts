import type { LatLon } from "../../types/geo";
import type { SectorOverlay } from "../../types/overlays";
import type { Units } from "../../types/settings";
import { roundToTenth, toDegrees, wrap180 } from "./angles";
import { bearingDeg } from "./geodesy";
import { formatDistance } from "./units";

const SHORT_BASELINE_M = 100;
const POSITION_ERROR_M = 5;

/** "S1 is 12.4° right of B", as seen from the tower, where the sectors begin. */
export function describeNearestSector(
  centre: LatLon,
  sectors: SectorOverlay[],
  landmark: LatLon,
): string | null {
  const bearing = bearingDeg(centre, landmark);
  if (bearing === null) return null;
  const [nearest] = sectors
    .map(({ label, azimuthDeg }) => ({
      label,
      offset: wrap180(azimuthDeg - bearing),
    }))
    .sort((a, b) => Math.abs(a.offset) - Math.abs(b.offset));
  if (!nearest) return null;
  const degrees = roundToTenth(Math.abs(nearest.offset));
  if (degrees === 0) return `${nearest.label} points at B`;
  return `${nearest.label} is ${degrees.toFixed(1)}° ${nearest.offset > 0 ? "right" : "left"} of B`;
}

/** What a typical position error does to an angle measured over a short distance. */
export function describeShortBaseline(
  metres: number,
  units: Units,
): string | null {
  if (metres >= SHORT_BASELINE_M) return null;
  const cause = `${formatDistance(POSITION_ERROR_M, units)} of position error`;
  if (metres <= POSITION_ERROR_M) return `${cause} could make this any angle`;
  return `${cause} turns this by up to ${toDegrees(Math.asin(POSITION_ERROR_M / metres)).toFixed(1)}°`;
}
