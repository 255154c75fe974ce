import { hasDecimals, type Angle, type Pair } from "./grammar";
import { DASH } from "./tokenise";

// Postcodes, house numbers and grid addresses also fit the grammar. These rules tell them apart.

/** 36N 115W or N 36 W 115. With spaces before the letters, 45 S 100 E is a street address. */
const WHOLE_DEGREES_WITH_LETTERS =
  /^(\d+[nsew] ?\d+[nsew]|[nsew] ?\d+ [nsew] ?\d+)$/;

const isDeclared = ({ hasDegreeMark, label }: Angle) =>
  hasDegreeMark || label !== undefined;

export function looksLikePair({ angles, separator }: Pair, text: string) {
  if (angles.some(isDeclared) || angles.every(hasDecimals)) return true;
  if (angles.some(({ sign, letter }) => sign === DASH && !letter)) return false;
  if (angles.some(hasDecimals)) return true;
  if (/\d{4}/.test(text)) return false;

  const partCount = Math.min(...angles.map(({ parts }) => parts.length));
  const hasComma = separator === "," || separator === ";";
  if (angles.some(({ letter }) => letter)) {
    return (
      angles.every(({ letter }) => letter) &&
      (partCount > 1 || hasComma || WHOLE_DEGREES_WITH_LETTERS.test(text))
    );
  }
  // A plus sign before groups of digits starts a phone number.
  const isSigned = angles.some(
    ({ sign }) => sign === "-" || (sign === "+" && partCount === 1),
  );
  return isSigned || (hasComma && partCount !== 2);
}

/** Whether one angle is surely half of a pair, and not "40 W" or two plain numbers. */
export function looksLikeHalf(angle: Angle) {
  const clues = [angle.letter, hasDecimals(angle), angle.parts.length === 3];
  return (
    !angle.hasNegativePart &&
    (isDeclared(angle) || clues.filter(Boolean).length >= 2)
  );
}

/** For text made of the right signs that fits no form. */
export const looksLikeAttempt = (text: string) => /\d ?°|\.\d.*\.\d/.test(text);
