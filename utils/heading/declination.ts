import type { Fix } from "../../types/geo";
import { distanceM } from "../geo/geodesy";

/** Over this distance, declination changes by about a tenth of a degree. */
const SAME_DECLINATION_M = 10_000;

/** A fix does not say where it came from, but Wi-Fi and cells are rarely this sharp. */
const SATELLITE_ACCURACY_M = 10;

export const isFromSatellites = ({ accuracyM }: Fix) =>
  accuracyM !== null && accuracyM <= SATELLITE_ACCURACY_M;

/** Whether a declination read at one fix should be read again at the next. */
export const renewsDeclination = (last: Fix, next: Fix) =>
  distanceM(last, next) >= SAME_DECLINATION_M ||
  (isFromSatellites(next) && !isFromSatellites(last));
