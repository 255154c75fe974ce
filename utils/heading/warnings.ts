import { toDegrees, toRadians, wrap180 } from "../geo/angles";

export const STABILITY_WINDOW_MS = 2000;
const UNSTABLE_ABOVE_DEG = 5;
const CALIBRATED_FROM = 2;
const EARTH_FIELD_UT = { min: 25, max: 65 };

/** The circular mean: 359 and 3 give 1. */
export function meanDeg(headings: number[]): number {
  let east = 0;
  let north = 0;
  for (const heading of headings) {
    east += Math.sin(toRadians(heading));
    north += Math.cos(toRadians(heading));
  }
  return toDegrees(Math.atan2(east, north));
}

/** The standard deviation of headings about their circular mean: 359 and 1 give 1. */
export function deviationDeg(headings: number[]): number {
  if (headings.length === 0) return 0;
  const mean = meanDeg(headings);
  const squares = headings.reduce(
    (sum, heading) => sum + wrap180(heading - mean) ** 2,
    0,
  );
  return Math.sqrt(squares / headings.length);
}

export const isUnstable = (headings: number[]) =>
  deviationDeg(headings) > UNSTABLE_ABOVE_DEG;

/** A turn goes one way, or overshoots once. A shake swings back and forth, by more than noise does. */
export function isOneTurn(headings: number[]): boolean {
  let [farthest = 0] = headings;
  let direction = 0;
  let swings = 0;
  for (const heading of headings) {
    const step = wrap180(heading - farthest);
    if (Math.sign(step) === direction) farthest = heading;
    else if (Math.abs(step) > 2 * UNSTABLE_ABOVE_DEG) {
      farthest = heading;
      direction = Math.sign(step);
      swings++;
    }
  }
  return swings === 1 || swings === 2;
}

export const needsCalibration = (accuracy: number | null) =>
  accuracy !== null && accuracy < CALIBRATED_FROM;

export const hasInterference = (fieldUT: number | null) =>
  fieldUT !== null &&
  (fieldUT < EARTH_FIELD_UT.min || fieldUT > EARTH_FIELD_UT.max);
