import { readBarePair } from "./coordinates/barePair";
import { decodeLink, LINK, readLink, refuseLink } from "./coordinates/links";
import {
  invalid,
  SEVERAL_POSITIONS,
  type CoordinateReading,
} from "./coordinates/meaning";
import { readPairInText } from "./coordinates/pairInText";
import { refuseOtherSystem, refuseTraces } from "./coordinates/unreadForms";
import { distanceM } from "./geodesy";

export type { CoordinateReading };

export const MAX_SEARCH_LENGTH = 300;
/** A map's link can be longer. Text past its limit is not looked at, so the work is bounded. */
const MAX_LENGTH_WITH_LINKS = 2000;
/** A message may give a position twice, rounded differently. */
const SAME_PLACE_M = 2;

const GEO_URI = /\bgeo:([+-]?[\d.]+, ?[+-]?[\d.]+)(?:,-?[\d.]+)?(.*)/i;

/** A pair in its query outranks its position, which is 0,0 when the query is an address. */
function readGeoUri(text: string): CoordinateReading | null {
  const [, position, rest = ""] = GEO_URI.exec(text) ?? [];
  if (!position) return null;
  const query = /[?&]q=([^&(]*)/i.exec(decodeLink(rest))?.[1];
  if (query === undefined) return readBarePair(position);
  return (
    readPlain(query) ?? (/[1-9]/.test(position) ? readBarePair(position) : null)
  );
}

/** A spreadsheet can print −104.9 as (104.9). A hemisphere letter settles it. */
const hasBracketedValue = (text: string) =>
  /\(\d+[.,]\d+\)/.test(text) && !/\b[nsew]\b|\d[nsew]/i.test(text);

function readPlain(text: string): CoordinateReading | null {
  if (text.length > MAX_SEARCH_LENGTH) return null;
  const reading =
    refuseOtherSystem(text) ?? readBarePair(text) ?? readPairInText(text);
  if (reading?.kind === "point" && hasBracketedValue(text))
    return invalid(
      "Brackets around one value may mean a minus. Type its sign.",
    );
  return reading ?? refuseTraces(text);
}

function readWithLinks(text: string, links: string[]): CoordinateReading {
  const readings = [
    ...links.map(readLink),
    readPlain(text.replace(LINK, " ").trim()),
  ].filter((reading) => reading !== null);
  const [point, ...others] = readings.filter(
    (reading) => reading.kind === "point",
  );
  if (!point) return readings[0] ?? refuseLink(links.join(" "));
  return others.every((other) => distanceM(point, other) < SAME_PLACE_M)
    ? point
    : SEVERAL_POSITIONS;
}

/**
 * Reads a position in decimal degrees, decimal minutes or DMS: alone, in a map's link, or in other text.
 * Only what holds neither a position nor a link is "text", for the geocoder. What could be read in two ways is never a point.
 */
export function readCoordinates(typed: string): CoordinateReading {
  const text = typed.replace(/\s+/g, " ").trim();
  if (text.length > MAX_LENGTH_WITH_LINKS) return { kind: "text" };
  const links = text.match(LINK);
  if (links) return readWithLinks(text, links);
  const reading = GEO_URI.test(text)
    ? (refuseOtherSystem(text) ?? readGeoUri(text))
    : readPlain(text);
  return reading ?? { kind: "text" };
}
