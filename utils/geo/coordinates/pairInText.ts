import { hasDecimals, parsePairs, type Angle, type Pair } from "./grammar";
import {
  invalid,
  meaningOf,
  SEVERAL_POSITIONS,
  type CoordinateReading,
} from "./meaning";
import { normalise, withDecimalPoints } from "./normalise";
import { tokenise } from "./tokenise";

/** No pair has more, which bounds the search. */
const MOST_WORDS = 18;
const PRECISE_NUMBER = /(?:^|[^\d.])\d{1,3}\.\d{3,}(?![\d.]*\.\d)/g;

interface Found {
  pair: Pair;
  from: number;
  to: number;
}

const isPrecise = ({ parts, letter, hasDegreeMark }: Angle) =>
  parts.length === 1
    ? /\.\d{3}/.test(parts.join(""))
    : letter !== undefined || hasDegreeMark;

/** Among other numbers, a pair must stand out by its precision, or failing that by its signs. */
const EVIDENCE: ((angles: Angle[]) => boolean)[] = [
  (angles) => angles.every(isPrecise),
  (angles) =>
    angles.every(({ label }) => label) ||
    (angles.every(hasDecimals) &&
      (angles.every(({ letter }) => letter) ||
        angles.some(({ sign }) => sign === "-"))),
];

/** Every run of words that is two angles written in one form. */
function pairsIn(words: string[]) {
  const found: Found[] = [];
  for (let from = 0; from < words.length; from++) {
    const last = Math.min(words.length, from + MOST_WORDS);
    for (let to = from + 1; to <= last; to++) {
      const tokens = tokenise(words.slice(from, to).join(" "));
      if (!tokens) break;
      for (const pair of parsePairs(tokens)) {
        const [first, second] = pair.angles;
        if (first.parts.length === second.parts.length)
          found.push({ pair, from, to });
      }
    }
  }
  return found;
}

const isWithin = (inner: Found, outer: Found) =>
  outer.from <= inner.from &&
  inner.to <= outer.to &&
  outer.to - outer.from > inner.to - inner.from;

/** The one pair in a message or a spreadsheet's row. Null if nothing there is surely a pair. */
export function readPairInText(typed: string): CoordinateReading | null {
  const plain = normalise(typed);
  const text = /\d\.\d{3}/.test(plain) ? plain : withDecimalPoints(plain);
  // Quotes are a spreadsheet's, unless they mark minutes and seconds.
  const unquoted = text.includes("°") ? text : text.replace(/["']/g, " ");
  const words = unquoted.split(/[ ,;|/&@·•±!?]+|\.(?!\d)/).filter(Boolean);
  const pairs = pairsIn(words);
  const [likely = []] = EVIDENCE.map((isShown) =>
    pairs.filter(({ pair }) => isShown(pair.angles)),
  ).filter((some) => some.length > 0);
  const [found, ...others] = likely.filter(
    (each) => !likely.some((other) => isWithin(each, other)),
  );
  if (!found) return null;

  const rest = [...words.slice(0, found.from), ...words.slice(found.to)].join(
    " ",
  );
  if (others.length > 0 || rest.match(PRECISE_NUMBER)) return SEVERAL_POSITIONS;
  const [first, second] = found.pair.angles;
  // As in "Gate E 39.742, 44.123", where E may be no hemisphere.
  if (!first.letter !== !second.letter || !first.label !== !second.label)
    return invalid(
      "A word beside the numbers may change their meaning. Give the two values alone.",
    );
  return meaningOf(found.pair);
}
