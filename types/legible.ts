/** Embeddings, overrides and isolates, which reorder whatever is written after them. */
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** The blank Hangul letters and Braille cell are not spaces to Unicode. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

/** A name or label that is safe to show among other words. Empty if none of it would be seen. */
export const legible = (text: string) =>
  VISIBLE.test(text) ? text.replace(DIRECTION_CONTROLS, "") : "";
