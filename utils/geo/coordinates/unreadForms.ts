import { invalid } from "./meaning";
import { normalise, withDecimalPoints } from "./normalise";
import { tokenise } from "./tokenise";
import { looksLikeAttempt } from "./plausibility";

/** Positions that would be read wrongly as latitude and longitude on WGS 84. */
const OTHER_SYSTEMS: [form: RegExp, reason: string][] = [
  [
    /\b(nad[ _-]?(19)?27|ed[ _-]?(19)?50|osgb[ _-]?(19)?36|gcj[ _-]?02|bd[ _-]?09|agd[ _-]?(66|84)|sad[ _-]?69|sk[ _-]?42|pulkovo[ _-]?(19)?42)\b|;crs=(?!wgs84)/i,
    "That datum is not WGS 84, and can be far from it. Convert the position first.",
  ],
  [
    /\b(utm|mgrs|usng)\b.*\d{5}|(^|\s)\d{6}(\.\d+)? ?m? ?e?[\s,;]+(n ?)?\d{7}(\.\d+)? ?m? ?n?\b|\b\d\d? ?[c-x] ?[a-z]{2} ?(\d{4,5} \d{4,5}|\d{8}|\d{10})\b/i,
    "UTM and MGRS are not read. Give latitude and longitude.",
  ],
  [
    /\b[2-9cfghjmpqrvwx]{4,8}\+[2-9cfghjmpqrvwx]{2,3}\b|\/\/\/\S+\.\S+\.\S/i,
    "Plus codes and three-word addresses are not read. Give latitude and longitude.",
  ],
  [
    /\bpoint ?z? ?\(|coordinates"? ?[:>] ?\[|<coordinates>|^-?\d+\.\d+,-?\d+\.\d+,-?[\d.]+$/i,
    "GIS formats put longitude first. Give latitude, then longitude.",
  ],
  [
    /(\d[°'"′″’”]|[.,]\d+) ?o(?![\w'’])(?! ?\d+['′’])|(^|\s)o ?\d+(°|[.,]\d{3})/i,
    "O is west in some languages and east in others. Use E or W.",
  ],
];

export function refuseOtherSystem(text: string) {
  const [, reason] = OTHER_SYSTEMS.find(([form]) => form.test(text)) ?? [];
  return reason ? invalid(reason) : null;
}

/** No address has these: fine decimals, degrees with minutes, or numbers with hemispheres in threes. */
const TRACES =
  /(^|[^\d.])\d{1,3}\.\d{4}|\d\.\d{3}\D.*\d\.\d{3}|\d\.\d\d+[ ,;]+-?\d+\.\d\d|\d ?° ?[\d.]+ ?'|\d[ -]\d\d?[ -][\d.]+[ -]?[ns]\b.*\d[ -]\d\d?[ -][\d.]+|\blat \-?\d.*\blon \-?\d|\b\d{4,7}[ns][ ,/]*\d{4,7}[ew]\b/;

/** Text that could not be read, but holds a position, must not reach the geocoder. */
export function refuseTraces(typed: string) {
  const text = normalise(typed);
  const hasDecimalCommas = /\d,\d{3,}\D+\d+,\d{3}/.test(text);
  const hasTraces =
    (tokenise(text) && looksLikeAttempt(text)) ||
    TRACES.test(hasDecimalCommas ? withDecimalPoints(text) : text);
  return hasTraces
    ? invalid("Give one latitude and one longitude, like 39.74, -104.99.")
    : null;
}
