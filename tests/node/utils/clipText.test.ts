import { clipText } from "../../../utils/clipText";

test.each(["📡", "👷🏽‍♀️", "🇺🇦", "1️⃣", "🏴󠁧󠁢󠁷󠁬󠁳󠁿", "e\u0301"])(
  "%s is kept or dropped whole",
  (emoji) => {
    const size = Array.from(emoji).length;
    for (let most = 1; most <= 3 * size + 2; most++) {
      const whole = Math.min(3, Math.floor((most - 1) / size));
      expect(clipText(`a${emoji.repeat(3)}`, most)).toBe(
        `a${emoji.repeat(whole)}`,
      );
    }
  },
);
