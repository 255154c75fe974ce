import { DASH } from "./tokenise";

// pair  = angle [separator] angle
// angle = [label] [letter] [sign] degrees [°] [minutes ['] [seconds ["]]] [letter] [label]

/** One half of a pair, as it was written. */
export interface Angle {
  label: string | undefined;
  letter: string | undefined;
  /** "+", "-" or a dash. */
  sign: string | undefined;
  /** Degrees, then any minutes and seconds. Only the last has decimals. */
  parts: string[];
  hasDegreeMark: boolean;
  hasNegativePart: boolean;
}

export interface Pair {
  angles: [Angle, Angle];
  separator: string | undefined;
}

const NUMBER = /\d/;
const LABEL = /^(lat|lon)$/;
const LETTER = /^[nsew]$/;
const SEPARATOR = /[,;/|]/;
const SIGN = /[+~-]/;
const HYPHEN = /[~-]/;
const LATER_MARKS = [/'/, /['"]/];

export const hasDecimals = ({ parts }: Pick<Angle, "parts">) =>
  parts.some((part) => part.includes("."));

/** Null unless the tokens are exactly one angle. */
export function parseAngle(tokens: string[]): Angle | null {
  let at = 0;
  const sees = (kind: RegExp, ahead = 0) => kind.test(tokens[at + ahead] ?? "");
  const take = (kind: RegExp) => (sees(kind) ? tokens[at++] : undefined);
  const skipHyphenBefore = (kind: RegExp) =>
    sees(kind, 1) ? take(HYPHEN) : undefined;

  let label = take(LABEL);
  skipHyphenBefore(LETTER);
  let letter = take(LETTER);
  const sign = take(SIGN);
  const degrees = take(NUMBER);
  if (!degrees) return null;
  const hasDegreeMark = take(/°/) !== undefined;

  const parts = [degrees];
  let hasNegativePart = false;
  for (const mark of LATER_MARKS) {
    if (hasDecimals({ parts })) break;
    if (skipHyphenBefore(NUMBER) === "-") hasNegativePart = true;
    const part = take(NUMBER);
    if (!part) break;
    parts.push(part);
    take(mark);
  }

  skipHyphenBefore(LETTER);
  letter ??= take(LETTER);
  label ??= take(LABEL);
  return at === tokens.length
    ? { label, letter, sign, parts, hasDegreeMark, hasNegativePart }
    : null;
}

const isMarked = ({ label, letter, hasDegreeMark }: Angle) =>
  hasDegreeMark || label !== undefined || letter !== undefined;

/** Halves in different forms need marks to show where each ends: "41 52 37.4" is no pair. */
function areWellMatched({ angles: [first, second], separator }: Pair) {
  if (first.parts.length === second.parts.length) return true;
  const longer = first.parts.length > second.parts.length ? first : second;
  return separator ? isMarked(longer) : isMarked(first) && isMarked(second);
}

/** Every way to read the tokens as two angles. */
export function parsePairs(tokens: string[]): Pair[] {
  return tokens.flatMap((token, at) => {
    const separator = SEPARATOR.test(token) ? token : undefined;
    const first = parseAngle(tokens.slice(0, at));
    const second = first && parseAngle(tokens.slice(separator ? at + 1 : at));
    if (!first || !second) return [];
    // A letter between two numbers belongs to the first, unless that has its own.
    if (LETTER.test(token) && !first.letter) return [];
    // After a separator, a dash has nothing left to join.
    if (separator && second.sign === DASH && !second.label) second.sign = "-";
    const pair: Pair = { angles: [first, second], separator };
    return areWellMatched(pair) ? [pair] : [];
  });
}
