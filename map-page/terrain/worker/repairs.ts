import { sum } from "es-toolkit";
import { boxBlur, type Raster } from "./raster";
import { SPLINE_REACH } from "./spline";

const TERRACE_RADII = [1, 2, 4, 4];

/** The repairs depend on samples this far away. */
export const REPAIR_REACH = sum(TERRACE_RADII) + 2 * SPLINE_REACH;

function moveTowards(
  means: Float32Array,
  values: Float32Array,
  stored: Float32Array,
) {
  for (let at = 0; at < values.length; at++) {
    const change = means[at]! - stored[at]!;
    // A mean that is a metre off shows real relief, which must stay.
    const trust = 2 - 2 * Math.abs(change);
    if (!(trust > 0)) continue;
    const wanted = stored[at]! + Math.max(-0.5, Math.min(change, 0.5));
    values[at]! += Math.min(trust, 1) * (wanted - values[at]!);
  }
}

/** Whole metres turn a gentle slope into terraces. This evens them out, moving no height past its rounding. */
export function evenTerraces(lattice: Raster): Raster {
  const evened = { ...lattice, values: lattice.values.slice() };
  for (const radius of TERRACE_RADII)
    moveTowards(boxBlur(evened, radius).values, evened.values, lattice.values);
  return evened;
}

function extendByOne({ width, height, values }: Raster): Raster {
  const extended = values.slice();
  const neighbours = [1, width - 1, width, width + 1].flatMap((step) => [
    step,
    -step,
  ]);
  for (let y = 2; y < height - 2; y++) {
    for (let at = y * width + 2; at < (y + 1) * width - 2; at++) {
      if (!Number.isNaN(values[at])) continue;
      let total = 0;
      let count = 0;
      for (let each = 0; each < neighbours.length; each++) {
        const step = neighbours[each]!;
        const continued = 2 * values[at + step]! - values[at + 2 * step]!;
        if (Number.isNaN(continued)) continue;
        total += continued;
        count++;
      }
      extended[at] = total / count;
    }
  }
  return { width, height, values: extended };
}

/** Continues slopes into voids, only so that curves can reach the last real sample. Nothing is drawn past it. */
export function extendIntoVoids(lattice: Raster) {
  let extended = lattice;
  for (let step = 0; step < SPLINE_REACH; step++)
    extended = extendByOne(extended);
  return extended;
}
