/** Values in rows from the top. NaN stands for no value, and spreads to all that is computed from it. */
export interface Raster {
  width: number;
  height: number;
  values: Float32Array;
}

export const filledRaster = (
  width: number,
  height: number,
  value: number,
): Raster => ({
  width,
  height,
  values: new Float32Array(width * height).fill(value),
});

export const emptyRaster = (width: number, height: number) =>
  filledRaster(width, height, NaN);

/** Writes rows as columns, so that two passes blur both ways. */
function blurRows({ width, height, values }: Raster, radius: number) {
  const blurred = emptyRaster(height, width);
  const target = blurred.values;
  const span = 2 * radius + 1;
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let sum = 0;
    /** How many values up to `x` are real, without a break. */
    let run = 0;
    for (let x = 0; x < width; x++) {
      sum += values[row + x]!;
      if (Number.isNaN(sum)) sum = run = 0;
      else if (++run >= span) {
        target[(x - radius) * height + y] = sum / span;
        sum -= values[row + x + 1 - span]!;
      }
    }
  }
  return blurred;
}

/** The mean of the square around each value. */
export const boxBlur = (raster: Raster, radius: number) =>
  blurRows(blurRows(raster, radius), radius);
