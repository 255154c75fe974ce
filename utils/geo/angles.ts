export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Any angle as 0 ≤ degrees < 360: −90 is 270. */
export function wrap360(degrees: number): number {
  return degrees > 0 && degrees < 360 ? degrees : ((degrees % 360) + 360) % 360;
}

/** Any angle or longitude as −180 ≤ degrees < 180: 190 is −170. */
export function wrap180(degrees: number): number {
  return degrees >= -180 && degrees < 180
    ? degrees
    : wrap360(degrees + 180) - 180;
}

/** Adding zero turns −0 into 0. */
export const roundToTenth = (value: number) => Math.round(value * 10) / 10 + 0;

/** An azimuth as it is stored, to one decimal and below 360: 359.96 is 0. */
export const roundAzimuth = (degrees: number) =>
  roundToTenth(wrap360(degrees)) % 360;

/** 120 is "120.0°". */
export const formatAzimuth = (degrees: number) =>
  `${roundAzimuth(degrees).toFixed(1)}°`;

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

/** The nearest of the eight points: 140 is "SE". */
export const compassPoint = (degrees: number) =>
  COMPASS_POINTS[Math.round(wrap360(degrees) / 45) % COMPASS_POINTS.length];
