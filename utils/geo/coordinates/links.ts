import { readBarePair } from "./barePair";
import { invalid, SEVERAL_POSITIONS, type CoordinateReading } from "./meaning";

/** With a scheme, or as a bare host and path. */
export const LINK =
  /\b(?:[a-z][\w+-]*:\/\/|www\.|(?:[a-z\d-]+\.)+[a-z]{2,}[/?](?=\S))\S*/gi;

/** Gives the text of the position that a link holds in one place, latitude first. */
type Finder = (link: string) => string | undefined;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;

/** `#` in the pattern stands for a number. Where it matches twice, the last counts. */
const numbers =
  (pattern: string, order = "$1, $2"): Finder =>
  (link) => {
    const whole = new RegExp(`^.*${pattern.replace(/#/g, NUMBER)}.*$`, "i");
    return whole.test(link) ? link.replace(whole, order) : undefined;
  };

const parameter =
  (name: string): Finder =>
  (link) =>
    new RegExp(`[?&#]${name}=(?:loc:)?([^&#(]*)`, "i").exec(link)?.[1];

const longitudeFirst = (name: string) => numbers(`[?&]${name}=#, ?#`, "$2, $1");

const labelled =
  (prefix: string): Finder =>
  (link) => {
    const lat = parameter(`${prefix}lat(?:itude)?`)(link);
    const lon = parameter(`${prefix}(?:lng|lon|long|longitude)`)(link);
    return lat && lon && `lat ${lat} lon ${lon}`;
  };

/** For each site, where it keeps a pin, and then where it keeps the view. */
const SITES: [host: RegExp, finders: Finder[]][] = [
  [
    /(^|\.)google\.[a-z.]+$/,
    [
      numbers("!3d#!4d#"),
      ...["q", "query", "destination", "daddr"].map(parameter),
      (link) => /\/maps\/(?:place|search)\/([^/?]+)/.exec(link)?.[1],
      numbers("/@#,#"),
      ...["ll", "center"].map(parameter),
    ],
  ],
  [
    /(^|\.)apple(\.com)?$/,
    ["coordinate", "destination", "daddr", "q", "ll", "center"].map(parameter),
  ],
  [
    /(^|\.)yandex\.[a-z.]+$/,
    [
      ...["pt", String.raw`(?:whatshere|poi)\[point\]`].map(longitudeFirst),
      parameter("text"),
      longitudeFirst("ll"),
    ],
  ],
  [
    /(^|\.)(openstreetmap|osm)\.org$/,
    [
      labelled("m"),
      parameter("(?:marker|query)"),
      numbers(String.raw`\bmap=[\d.]+/#/#`),
      labelled(""),
    ],
  ],
  [
    /(^|\.)bing\.com$/,
    [
      numbers(String.raw`sp=point\.#_#`),
      parameter("(?:q|where1)"),
      numbers("cp=#~#"),
    ],
  ],
  [/(^|\.)waze\.com$/, [numbers(String.raw`to=ll\.#,#`), parameter("ll")]],
];

const ROUTE_OR_SEVERAL_PINS =
  /\/maps\/dir\/[^?]|[?&](rtext|route|rtp)=|[?&](pt|sp)=[^&]*~/i;

/** A stray % would make the decoder throw. */
export function decodeLink(link: string) {
  try {
    return decodeURIComponent(link).replace(/\+/g, " ");
  } catch {
    return link;
  }
}

/** The position in a web link, which is never fetched. Null if it shows none in a known order. */
export function readLink(typed: string): CoordinateReading | null {
  const link = decodeLink(typed.replace(/[.,;!)>\]"']+$/, ""));
  if (ROUTE_OR_SEVERAL_PINS.test(link)) return SEVERAL_POSITIONS;
  const host = /^(?:.*?:\/\/)?([^/?#:]*)/.exec(link)?.[1]?.toLowerCase() ?? "";
  const [, finders = [labelled("")]] =
    SITES.find(([site]) => site.test(host)) ?? [];
  for (const find of finders) {
    const reading = readBarePair(find(link) ?? "");
    if (reading) return reading;
  }
  return null;
}

export const refuseLink = (link: string) =>
  invalid(
    `${/\d\.\d{3}/.test(link) ? "This link does not say which number is the latitude." : "This link holds no position."} Open it, and copy the coordinates.`,
  );
