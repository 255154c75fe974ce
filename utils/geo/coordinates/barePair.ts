import { parseAngle, parsePairs } from "./grammar";
import { invalid, meaningOf, type CoordinateReading } from "./meaning";
import { normalise, withDecimalPoints } from "./normalise";
import { looksLikeHalf, looksLikePair } from "./plausibility";
import { tokenise } from "./tokenise";

/** Each spelling in which one comma between digits parts the pair, and the others are decimal. */
const withOneSeparatingComma = (text: string) =>
  Array.from(text.matchAll(/\d,(?=\d)/g), ({ index }) =>
    withDecimalPoints(`${text.slice(0, index + 2)} ${text.slice(index + 2)}`),
  );

function readingsOf(text: string): CoordinateReading[] {
  const tokens = tokenise(text);
  if (!tokens) return [];
  const alone = parseAngle(tokens);
  if (alone && looksLikeHalf(alone)) {
    return [invalid("Both a latitude and a longitude are needed.")];
  }
  const pairs = parsePairs(tokens);
  return pairs.some((pair) => looksLikePair(pair, text))
    ? pairs.map(meaningOf)
    : [];
}

/** Reads text that is one pair and nothing else. Null for any other text. */
export function readBarePair(typed: string): CoordinateReading | null {
  const text = normalise(typed);
  if (/^\d{1,3} [0-5]?\d[.,]\d+$/.test(text))
    return invalid(
      "This may be degrees and minutes. Put a comma between latitude and longitude.",
    );
  const asDecimals = readingsOf(withDecimalPoints(text));
  const [reading = null, ...others] =
    asDecimals.length > 0
      ? asDecimals
      : withOneSeparatingComma(text).flatMap(readingsOf);
  return others.length > 0
    ? invalid("It is unclear where the first value ends.")
    : reading;
}
