import type { Units } from "../../../types/settings";
import { inUnits } from "../../../utils/geo/units";
import { MARGIN_PX, type Surface } from "./surface";

/** The intervals of printed maps. Five times each is a round number. */
const INTERVALS = {
  m: [2, 5, 10, 20, 50, 100, 200, 500, 1000],
  ft: [5, 10, 20, 40, 100, 200, 500, 1000, 2000],
};
/** Every fifth contour is an index contour. */
export const INDEX_EVERY = 5;
/** An interval stays until the ground asks for one this much larger or smaller. */
const SLACK = 1.3;
const PROBE_GAP_PX = 16;

/** The value that three in four are below. NaN if there is none. */
function upperQuartile(values: number[]) {
  const sorted = values
    .filter((value) => !Number.isNaN(value))
    .sort((a, b) => a - b);
  return sorted[Math.floor(sorted.length * 0.75)] ?? NaN;
}

/** Metres of height for each pixel on a tile's steeper slopes, or NaN if it has no elevation. */
export function steepnessOf({ heights, coverage, cellPx }: Surface) {
  const { values, width } = heights;
  const [margin, gap] = [MARGIN_PX / cellPx, PROBE_GAP_PX / cellPx];
  const slopes: number[] = [];
  for (let y = margin; y <= width - margin; y += gap) {
    for (let x = margin; x <= width - margin; x += gap) {
      const at = y * width + x;
      if (coverage.values[at] === 0) continue;
      const east = values[at + 1]! - values[at - 1]!;
      const south = values[at + width]! - values[at - width]!;
      slopes.push(Math.hypot(east, south) / (2 * cellPx));
    }
  }
  return upperQuartile(slopes);
}

/** Pixels between contours on the steeper slopes. Closer in, the files hold nothing to fill the gaps with. */
const leastGapPx = (level: number) => 3.6 * 1.4 ** Math.max(0, level - 13);

/** Farther out, a finer interval would only trace the files' noise across flat country. */
const leastIntervalM = (level: number) => 1.5 * 1.8 ** Math.max(0, 14 - level);

/** One interval, in the user's units, for tiles of this steepness. Null if none has elevation. */
export function chooseInterval(
  steepnesses: number[],
  level: number,
  units: Units,
  current: number | null,
) {
  const steepness = upperQuartile(steepnesses);
  if (Number.isNaN(steepness)) return null;
  const metres = Math.max(steepness * leastGapPx(level), leastIntervalM(level));
  const atLeast = (times: number) =>
    INTERVALS[units].find((step) => step >= inUnits(metres * times, units)) ??
    Math.max(...INTERVALS[units]);
  const stillSuits =
    current !== null &&
    current >= atLeast(1 / SLACK) &&
    current <= atLeast(SLACK);
  return stillSuits ? current : atLeast(1);
}
