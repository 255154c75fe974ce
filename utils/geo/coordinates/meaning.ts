import type { LatLon } from "../../../types/geo";
import type { Angle, Pair } from "./grammar";
import { DASH } from "./tokenise";

export type CoordinateReading =
  | { kind: "point"; lat: number; lon: number }
  /** `swapped` is the point in the other order, when that is valid and nothing names the order. */
  | { kind: "invalid"; reason: string; swapped?: LatLon }
  | { kind: "text" };

export const invalid = (reason: string) =>
  ({ kind: "invalid", reason }) as const;

export const SEVERAL_POSITIONS = invalid(
  "There is more than one position. Give one.",
);

const axisOfLetter = (letter: string) => (/[ns]/.test(letter) ? "lat" : "lon");

const axisOf = ({ label, letter }: Angle) =>
  label ?? (letter && axisOfLetter(letter));

const isSouthOrWest = ({ letter }: Angle) => letter === "s" || letter === "w";

function degreesOf(angle: Angle) {
  const [degrees = 0, minutes = 0, seconds = 0] = angle.parts.map(Number);
  const size = degrees + minutes / 60 + seconds / 3600;
  // Subtracting from 0 keeps 0° W from becoming −0.
  return angle.sign === "-" || isSouthOrWest(angle) ? 0 - size : size;
}

function angleProblem(angle: Angle) {
  const { label, letter, sign, parts, hasNegativePart } = angle;
  if (hasNegativePart) return "Minutes and seconds cannot be negative.";
  if (Number(parts[1]) >= 60) return "Minutes must be below 60.";
  if (Number(parts[2]) >= 60) return "Seconds must be below 60.";
  if (!letter) {
    return sign === DASH
      ? "The dash may or may not be a minus sign. Write a pair like 39.74, -104.99."
      : null;
  }
  if (label && label !== axisOfLetter(letter)) {
    return "Latitude takes N or S, and longitude takes E or W.";
  }
  return sign === (isSouthOrWest(angle) ? "+" : "-")
    ? `The ${sign === "+" ? "plus" : "minus"} sign contradicts ${letter.toUpperCase()}.`
    : null;
}

function rangeProblem({ lat, lon }: LatLon) {
  if (Math.abs(lat) > 90) return "Latitude must be within ±90°.";
  return Math.abs(lon) > 180 ? "Longitude must be within ±180°." : null;
}

/** The point that a pair names, or why it names none. Latitude is first unless the pair says otherwise. */
export function meaningOf({ angles }: Pair): CoordinateReading {
  const [first, second] = angles;
  const problem = angleProblem(first) ?? angleProblem(second);
  if (problem) return invalid(problem);

  const [firstAxis, secondAxis] = angles.map(axisOf);
  if (firstAxis && firstAxis === secondAxis) {
    const both = firstAxis === "lat" ? "latitudes" : "longitudes";
    return invalid(`Both values are ${both}.`);
  }
  // Most often a paste that lost its last letter: east would be a guess.
  if (first.letter && !second.letter && !second.sign) {
    return invalid("The second value has no hemisphere letter.");
  }

  const isLonFirst = firstAxis === "lon" || secondAxis === "lat";
  const lat = degreesOf(isLonFirst ? second : first);
  const lon = degreesOf(isLonFirst ? first : second);
  const outOfRange = rangeProblem({ lat, lon });
  if (!outOfRange) return { kind: "point", lat, lon };

  const swapped = { lat: lon, lon: lat };
  return firstAxis || secondAxis || rangeProblem(swapped)
    ? invalid(outOfRange)
    : { ...invalid(outOfRange), swapped };
}
