import { range } from "es-toolkit";
import type { ElevationFile } from "../../../types/elevation";
import { TILE_SIZE } from "../../tiles/tileCanvas";
import type { TileGround } from "../jobs";
import { filesIn, readLattice, type LatticeArea } from "./lattice";
import { filledRaster, type Raster } from "./raster";
import { evenTerraces, extendIntoVoids, REPAIR_REACH } from "./repairs";
import type { ReadBlock } from "./sampleBlocks";
import {
  evaluateSpline,
  fitSpline,
  SPLINE_REACH,
  type SplinePlaces,
} from "./spline";

/** A surface runs this far past its tile, so that what crosses an edge is the same on both sides. */
export const MARGIN_PX = 16;
/** From this zoom on, even a fine file's samples are over 3 px apart, and a cell for every 2 px loses nothing. */
const WIDE_CELL_ZOOM = 14;

/** Samples to a degree in the two kinds of file. */
const COARSE = 1200;
const FINE = 3600;
/** A fine file turns into its coarse neighbour over this many degrees. */
const BLEND_DEG = 15 / 3600;
const METRES_PER_DEGREE = 111_320;

/** The ground at the middle of each square cell of a tile and its margin. */
export interface Surface {
  cellPx: number;
  /** In metres. */
  heights: Raster;
  /** 1 among real samples, falling to 0 at the last one before a void. */
  coverage: Raster;
  /** For each row. */
  metresPerCell: number[];
}

interface CellPlaces {
  lons: number[];
  lats: number[];
}

const smoothStep = (value: number, from: number, to: number) => {
  const share = Math.max(0, Math.min((value - from) / (to - from), 1));
  return share * share * (3 - 2 * share);
};

/** Over one tile, a parabola follows the projection to a hundredth of a pixel. */
function cellPlaces(
  { west, east, latitudes }: TileGround,
  cellPx: number,
): CellPlaces {
  const [top, middle, bottom] = latitudes;
  const shares = range(-MARGIN_PX, TILE_SIZE + MARGIN_PX, cellPx).map(
    (at) => (at + cellPx / 2) / TILE_SIZE,
  );
  return {
    lons: shares.map((share) => west + (east - west) * share),
    lats: shares.map(
      (share) =>
        top +
        (bottom - top) * share +
        (4 * middle - 2 * (top + bottom)) * share * (1 - share),
    ),
  };
}

/** The finest lattice whose samples are over a pixel apart. Each is a whole stride in any file that is as fine. */
const samplesPerDegree = (level: number) =>
  level >= 13 ? FINE : level === 12 ? FINE / 2 : COARSE / 2 ** (11 - level);

function areaAround({ lons, lats }: CellPlaces, perDegree: number) {
  const reach = REPAIR_REACH + SPLINE_REACH;
  const column = Math.floor(lons[0]! * perDegree) - reach;
  const row = Math.floor(-lats[0]! * perDegree) - reach;
  return {
    perDegree,
    column,
    row,
    width: Math.ceil(Math.max(...lons) * perDegree) + reach - column + 1,
    height: Math.ceil(-Math.min(...lats) * perDegree) + reach - row + 1,
  } satisfies LatticeArea;
}

type Rasters = Pick<Surface, "heights" | "coverage">;

function coverageOf(lattice: Raster, places: SplinePlaces) {
  const isReal = filledRaster(lattice.width, lattice.height, 1);
  for (let at = 0; at < isReal.values.length; at++)
    if (Number.isNaN(lattice.values[at])) isReal.values[at] = 0;
  const coverage = evaluateSpline(isReal, places);
  const { values } = coverage;
  // At the last sample before a straight edge, the spline gives 5/6.
  for (let at = 0; at < values.length; at++)
    values[at] = smoothStep(values[at]!, 5 / 6, 1);
  return coverage;
}

function interpolate(
  lattice: Raster,
  { perDegree, column, row }: LatticeArea,
  { lons, lats }: CellPlaces,
): Rasters {
  const places = {
    columns: lons.map((lon) => lon * perDegree - column),
    rows: lats.map((lat) => -lat * perDegree - row),
  };
  const evened = evenTerraces(lattice);
  const heightsOf = (samples: Raster) =>
    evaluateSpline(fitSpline(samples), places);
  if (!lattice.values.includes(NaN)) {
    const coverage = filledRaster(lons.length, lats.length, 1);
    return { heights: heightsOf(evened), coverage };
  }

  const coverage = coverageOf(lattice, places);
  return { heights: heightsOf(extendIntoVoids(evened)), coverage };
}

/** Turns `fine` into `coarse` on the way to any of the coarse squares. */
function blend(
  fine: Rasters,
  coarse: Rasters,
  squares: { west: number; north: number }[],
  { lons, lats }: CellPlaces,
) {
  const outside = (value: number, least: number) =>
    Math.max(least - value, value - least - 1, 0);
  lats.forEach((lat, y) =>
    lons.forEach((lon, x) => {
      let distance = Infinity;
      for (const { west, north } of squares) {
        const away = Math.hypot(outside(lon, west), outside(lat, north - 1));
        distance = Math.min(distance, away);
      }
      const share = smoothStep(distance, BLEND_DEG / 5, BLEND_DEG);
      if (share === 1) return;
      const at = y * lons.length + x;
      for (const part of ["heights", "coverage"] as const) {
        const from = coarse[part].values[at]!;
        const { values } = fine[part];
        values[at] = share === 0 ? from : from + share * (values[at]! - from);
      }
    }),
  );
  return fine;
}

/** Null where the tile has no elevation. */
export async function surfaceOf(
  ground: TileGround,
  level: number,
  files: ElevationFile[],
  read: ReadBlock,
): Promise<Surface | null> {
  const cellPx = level >= WIDE_CELL_ZOOM ? 2 : 1;
  const places = cellPlaces(ground, cellPx);
  const perDegree = samplesPerDegree(level);
  const wideArea = areaAround(places, Math.min(perDegree, COARSE));
  const near = filesIn(wideArea, files);
  if (near.length === 0) return null;

  const rastersOf = async (area: LatticeArea, sources: ElevationFile[]) =>
    interpolate(await readLattice(area, sources, read), area, places);
  const isFineEnough = ({ samples }: ElevationFile) => samples > perDegree;
  const tooCoarse = near.filter(({ file }) => !isFineEnough(file));
  const [fine, coarse] = await Promise.all([
    tooCoarse.length < near.length &&
      rastersOf(areaAround(places, perDegree), files.filter(isFineEnough)),
    tooCoarse.length > 0 && rastersOf(wideArea, files),
  ]);
  const squares = tooCoarse.map(({ x, y }) => ({
    west: (wideArea.column + x) / COARSE,
    north: -(wideArea.row + y) / COARSE,
  }));
  const rasters =
    fine && coarse ? blend(fine, coarse, squares, places) : fine || coarse;
  if (!rasters || rasters.coverage.values.every((share) => share === 0))
    return null;

  const degreesPerCell = ((ground.east - ground.west) * cellPx) / TILE_SIZE;
  return {
    ...rasters,
    cellPx,
    metresPerCell: places.lats.map(
      (lat) =>
        METRES_PER_DEGREE * degreesPerCell * Math.cos((lat * Math.PI) / 180),
    ),
  };
}
