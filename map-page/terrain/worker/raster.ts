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
  for (let y = 0; y < height; y++) {
    for (let x = radius; x < width - radius; x++) {
      const at = y * width + x;
      let sum = 0;
      for (let tap = at - radius; tap <= at + radius; tap++)
        sum += values[tap]!;
      target[x * height + y] = sum / (2 * radius + 1);
    }
  }
  return blurred;
}

/** The mean of the square around each value. */
export const boxBlur = (raster: Raster, radius: number) =>
  blurRows(blurRows(raster, radius), radius);
