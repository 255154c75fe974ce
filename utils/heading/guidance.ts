import { roundAzimuth, roundToTenth, wrap180 } from "../geo/angles";

export interface Guidance {
  turn: "left" | "right" | "none";
  text: string;
}

/**
 * The short turn from a heading to a target, −180 to under 180, where right is positive: 350 to 10
 * is 20. It is taken between the tenths on screen, so that the three numbers always add up.
 */
export const differenceDeg = (targetDeg: number, headingDeg: number) =>
  roundToTenth(wrap180(roundAzimuth(targetDeg) - roundAzimuth(headingDeg)));

export function guidanceFor(
  difference: number,
  toleranceDeg: number,
): Guidance {
  const size = Math.abs(difference);
  if (size <= toleranceDeg) return { turn: "none", text: "Aligned" };
  const turn = difference > 0 ? "right" : "left";
  // The least tolerance is half a degree, so this never rounds to 0.
  return { turn, text: `Turn ${turn} ${Math.round(size)}°` };
}

/** "+10.0°", "−5.0°" or "0.0°". */
export function formatDifference(degrees: number) {
  const sign = degrees > 0 ? "+" : degrees < 0 ? "−" : "";
  return `${sign}${Math.abs(degrees).toFixed(1)}°`;
}

/** −8 is "8.0° W". */
export function formatDeclination(degrees: number) {
  const rounded = roundToTenth(degrees);
  const side = rounded > 0 ? " E" : rounded < 0 ? " W" : "";
  return `${Math.abs(rounded).toFixed(1)}°${side}`;
}
