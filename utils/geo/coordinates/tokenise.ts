/** A hyphen that may only join two things, as in 41-52-37, and so is not surely a minus sign. */
export const DASH = "~";

/** Far more than the longest pair has. It bounds the work of trying every split. */
const MAX_TOKENS = 40;

const TOKEN = /\d*\.\d+|\d+|lat|lon|[nsew°'"+~,;/|-]/g;

/** A second stop in a number, or one just after a unit mark, has no single meaning. */
const STRAY_STOP = /\.\d+\.|[°'"]\./;

/** Takes normalised text. Null when any of it has no place in coordinates. */
export function tokenise(text: string): string[] | null {
  if (text.includes(DASH) || STRAY_STOP.test(text)) return null;
  const marked = text.replace(/([\d°'"]|lat|lon)-|-(?![\d.])/g, `$1${DASH}`);
  const tokens = marked.match(TOKEN) ?? [];
  const isWhole = tokens.join("") === marked.replace(/ /g, "");
  return isWhole && tokens.length <= MAX_TOKENS ? tokens : null;
}
