import { parseAngle, parsePairs } from "./coordinates/grammar";
import {
  looksLikeAttempt,
  looksLikeHalf,
  looksLikePair,
} from "./coordinates/plausibility";
import {
  invalid,
  meaningOf,
  type CoordinateReading,
} from "./coordinates/meaning";
import { normalise } from "./coordinates/normalise";
import { tokenise } from "./coordinates/tokenise";

export type { CoordinateReading };

/** Longer text is no pair, so the work is bounded whatever is pasted. */
const MAX_LENGTH = 300;

const GEO_URI = /^geo:([+-]?[\d.]+, ?[+-]?[\d.]+)(?:,-?[\d.]+)?([;?].*)?$/i;

/** The pair in a geo: URI, where a query outranks the position before it. Other text is unchanged. */
function withoutGeoUri(text: string) {
  const [, position, rest = ""] = GEO_URI.exec(text) ?? [];
  if (!position || /;crs=(?!wgs84)/i.test(rest)) return text;
  const query = /[?&]q=([^&(]*)/i.exec(rest)?.[1];
  return query?.replace(/%2c/gi, ",").replace(/%20/g, " ") ?? position;
}

/** A spreadsheet can print −104.9 as (104.9). A hemisphere letter settles it. */
const hasBracketedValue = (text: string) =>
  /\(\d+\.\d+\)/.test(text) && !/\b[nsew]\b|\d[nsew]/i.test(text);

const withDecimalPoints = (text: string) => text.replace(/(\d),(?=\d)/g, "$1.");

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

/**
 * Reads a position in decimal degrees, decimal minutes or DMS, as people type and paste it.
 * Anything else is "text", for the geocoder. What could be read in two ways is never a point.
 */
export function readCoordinates(typed: string): CoordinateReading {
  const trimmed = typed.replace(/\s+/g, " ").trim();
  if (trimmed.length > MAX_LENGTH) return { kind: "text" };
  const text = normalise(withoutGeoUri(trimmed));

  const asDecimals = readingsOf(withDecimalPoints(text));
  const [reading, ...others] =
    asDecimals.length > 0
      ? asDecimals
      : withOneSeparatingComma(text).flatMap(readingsOf);
  if (others.length > 0) {
    return invalid("It is unclear where the first value ends.");
  }
  if (reading?.kind === "point" && hasBracketedValue(trimmed)) {
    return invalid(
      "Brackets around one value may mean a minus. Type its sign.",
    );
  }
  if (reading) return reading;
  return tokenise(text) && looksLikeAttempt(text)
    ? invalid("Give one latitude and one longitude, like 39.74, -104.99.")
    : { kind: "text" };
}
