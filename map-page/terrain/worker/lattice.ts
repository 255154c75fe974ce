import { range } from "es-toolkit";
import { BLOCK_SIDE, type ElevationFile } from "../../../types/elevation";
import { VOID } from "../../../utils/elevation/hgt";
import { wrap180 } from "../../../utils/geo/angles";
import { emptyRaster, type Raster } from "./raster";
import type { ReadBlock } from "./sampleBlocks";

/**
 * Part of a lattice that covers the world with `perDegree` samples to a degree.
 * Columns count east from Greenwich, and rows south from the equator, so files meet in it without a seam.
 */
export interface LatticeArea {
  perDegree: number;
  column: number;
  row: number;
  width: number;
  height: number;
}

/** A file, and where its north-west sample lies in an area. */
export interface PlacedFile {
  file: ElevationFile;
  x: number;
  y: number;
}

/** The files that reach into an area, the finer ones last. */
export function filesIn(area: LatticeArea, files: ElevationFile[]) {
  const { perDegree, column, row, width, height } = area;
  const middleLon = (column + width / 2) / perDegree;
  return files
    .map((file): PlacedFile => {
      const west = Math.round(middleLon + wrap180(file.west - middleLon));
      const x = west * perDegree - column;
      return { file, x, y: -(file.south + 1) * perDegree - row };
    })
    .filter(
      ({ x, y }) =>
        x < width && x + perDegree >= 0 && y < height && y + perDegree >= 0,
    )
    .sort((a, b) => a.file.samples - b.file.samples);
}

/** The blocks, along one side of a file that starts at `offset`, that reach into 0..`length`. */
function blocksAlong(offset: number, length: number, perDegree: number) {
  return range(0, perDegree + 1, BLOCK_SIDE)
    .map((first) => ({
      first,
      count: Math.min(BLOCK_SIDE, perDegree + 1 - first),
      at: offset + first,
    }))
    .filter(({ at, count }) => at < length && at + count > 0);
}

/** An area's heights in metres, from files that are at least as fine as its lattice. */
export async function readLattice(
  area: LatticeArea,
  files: ElevationFile[],
  read: ReadBlock,
): Promise<Raster> {
  const { perDegree, width, height } = area;
  const blocks = await Promise.all(
    filesIn(area, files).flatMap(({ file, x, y }) => {
      const stride = (file.samples - 1) / perDegree;
      return blocksAlong(y, height, perDegree).flatMap((down) =>
        blocksAlong(x, width, perDegree).map(async (across) => ({
          down,
          across,
          samples: await read(file, {
            row: down.first * stride,
            column: across.first * stride,
            rows: down.count,
            columns: across.count,
            stride,
          }),
        })),
      );
    }),
  );

  const lattice = emptyRaster(width, height);
  for (const { down, across, samples } of blocks) {
    const bottom = Math.min(height, down.at + down.count);
    const right = Math.min(width, across.at + across.count);
    for (let y = Math.max(0, down.at); y < bottom; y++) {
      for (let x = Math.max(0, across.at); x < right; x++) {
        const metres = samples[(y - down.at) * across.count + x - across.at]!;
        if (metres !== VOID) lattice.values[y * width + x] = metres;
      }
    }
  }
  return lattice;
}
