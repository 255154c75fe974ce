// Hermes has no Intl.Segmenter.
import { splitGraphemes } from "unicode-segmenter/grapheme";

/** The start of a text, in at most this many code points, never ending inside an emoji or before an accent. */
export function clipText(text: string, most: number) {
  if (text.length <= most) return text;
  let kept = "";
  let count = 0;
  for (const grapheme of splitGraphemes(text)) {
    count += Array.from(grapheme).length;
    if (count > most) break;
    kept += grapheme;
  }
  return kept;
}
