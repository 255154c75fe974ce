import { withLatinDigits } from "../../fields/numberText";

type Rewrite = readonly [pattern: RegExp, plain: string];

const LOOK_ALIKES: Rewrite[] = [
  [/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, ""],
  [/[º˚⁰∘◦ᵒ*]/g, "°"],
  [/[′’‘‛´`ʹʼ]/g, "'"],
  [/[″”“„‟˝ʺ]|''/g, '"'],
  [/[\u2010-\u2015\u2212\u02d7\u2796\ufe63]/g, "-"],
  [/[、،]/g, ","],
  [/[\s()[\]{}<>:=]+/g, " "],
];

const WORDS: Rewrite[] = [
  // A keyboard's space after each stop.
  [/(\d\.) (\d{3,}\D+\d{1,3}\.) (?=\d{3})/g, "$1$2"],
  // A stop after a word or at the very end is punctuation.
  [/([a-z])\.|\.$/g, "$1 "],
  [/\b(wgs|nad)[ -]?8[34]\b|^(gps|coord(inate)?s?|location|position)\b/g, ""],
  [/lat(itude)?/g, "lat"],
  [/longitude|long|lng/g, "lon"],
  [/(^|[a-z] )[ ,]*lat[ ,/&]*lon/, "$1"],
  [/(n)orth|(s)outh|(e)ast|(w)est/g, "$1$2$3$4"],
  [/deg(rees?)?/g, "°"],
  [/min(ute)?s?/g, "'"],
  [/sec(ond)?s?/g, '"'],
  // A lone letter is a unit only when minutes follow: 4D is a flat, and O is east or west.
  [/(\d) ?[do](?= ?[\d.,]+ ?['m])/g, "$1°"],
  [/(° ?[\d.,]+) ?m/g, "$1'"],
  [/([°']) ?,(?= ?[\d.]+ ?['"])/g, "$1"],
  // 39.44.31N, and with no marks at all 394431.7N 1045915.5W or 3944.529N 10459.258W.
  [/\b(\d{1,3})\.(\d\d?)\.(?=\d\d?(\.\d+)? ?[nsew]\b)/g, "$1 $2 "],
  [
    /\b(\d\d)(\d\d)(\d\d(?:\.\d+)?)([ ,]*[ns][ ,/]*)(\d{3})(\d\d)(\d\d(?:\.\d+)?[ ,]*[ew])\b/g,
    "$1 $2 $3$4$5 $6 $7",
  ],
  [
    /\b(\d\d)(\d\d\.\d+)[ ,]*([ns])[ ,/]*(\d{3})(\d\d\.\d+)[ ,]*([ew])\b/g,
    "$1 $2$3 $4 $5$6",
  ],
  [/ +/g, " "],
  [/^[ ,;]+|[ ,;]+$/g, ""],
];

const rewritten = (text: string, rewrites: Rewrite[]) =>
  rewrites.reduce((so, [pattern, plain]) => so.replace(pattern, plain), text);

const toHalfWidth = (text: string) =>
  text.replace(/[\uff01-\uff5e]/g, (wide) =>
    String.fromCharCode(wide.charCodeAt(0) - 0xfee0),
  );

function unquoted(text: string) {
  if (!/^['"]/.test(text)) return text;
  return text.replace(text.includes("°") ? /^.|['"]$/g : /['"]/g, " ").trim();
}

/** "s" means seconds when both halves end in one, as in 41d52m37sN 87d38m9sW. Otherwise it is south. */
function withSecondMarks(text: string) {
  const seconds = /(m ?[\d.,]+ ?)s(?![a-z]{2})/gi;
  const marks = text.match(seconds) ?? [];
  const isUnit =
    marks.length === 2 && marks[0].slice(-1) === marks[1]?.slice(-1);
  return isUnit ? text.replace(seconds, '$1"') : text;
}

/** One spelling for each sign and word: lower case, single spaces, ° ' " - lat lon n s e w. */
export function normalise(text: string) {
  const plain = rewritten(
    withLatinDigits(toHalfWidth(text)),
    LOOK_ALIKES,
  ).trim();
  return rewritten(withSecondMarks(unquoted(plain)).toLowerCase(), WORDS);
}

export const withDecimalPoints = (text: string) =>
  text.replace(/(\d),(?=\d)/g, "$1.");
