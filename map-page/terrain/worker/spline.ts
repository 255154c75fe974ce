import { emptyRaster, type Raster } from "./raster";

// A cubic B-spline, whose slope has no creases for a light to pick out and whose contours have no corners.

/** A point of a fitted spline depends on samples this far away. */
export const SPLINE_REACH = 4;

/** Heights this close are level, given that the files round them. */
const LEVEL_M = 0.5;

/** A curve overshoots at the foot of a slope, and would dig a ditch along a lake. So it may not dip below level ground. */
function floorBeside(here: number, near: number, far: number) {
  const isLevelBelow =
    Math.abs(near - far) <= LEVEL_M && near <= here + LEVEL_M;
  return isLevelBelow ? Math.min(here, near, far) : -Infinity;
}

function fitRows({ width, height, values }: Raster) {
  const fitted = emptyRaster(height, width);
  const target = fitted.values;
  for (let y = 0; y < height; y++) {
    for (let x = 2; x < width - 2; x++) {
      const at = y * width + x;
      const here = values[at]!;
      const farLeft = values[at - 2]!;
      const left = values[at - 1]!;
      const right = values[at + 1]!;
      const farRight = values[at + 2]!;
      target[x * height + y] = Math.max(
        (54 * here - 10 * (left + right) + farLeft + farRight) / 36,
        floorBeside(here, left, farLeft),
        floorBeside(here, right, farRight),
      );
    }
  }
  return fitted;
}

/** The control points of the spline through these samples. Without this, it would cut off every summit. */
export const fitSpline = (samples: Raster) => fitRows(fitRows(samples));

function evaluateRows({ width, height, values }: Raster, places: number[]) {
  const evaluated = emptyRaster(height, places.length);
  const target = evaluated.values;
  places.forEach((place, x) => {
    const cell = Math.floor(place);
    const t = place - cell;
    const a = (1 - t) ** 3 / 6;
    const b = ((3 * t - 6) * t * t + 4) / 6;
    const d = t ** 3 / 6;
    const c = 1 - a - b - d;
    for (let y = 0, at = cell; y < height; y++, at += width) {
      target[x * height + y] =
        a * values[at - 1]! +
        b * values[at]! +
        c * values[at + 1]! +
        d * values[at + 2]!;
    }
  });
  return evaluated;
}

/** Fractional, and each at least two from the control points' edges. */
export interface SplinePlaces {
  columns: number[];
  rows: number[];
}

export const evaluateSpline = (
  controls: Raster,
  { columns, rows }: SplinePlaces,
) => evaluateRows(evaluateRows(controls, columns), rows);
