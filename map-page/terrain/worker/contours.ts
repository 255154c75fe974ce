import { contours } from "d3-contour";
import { memoize, range } from "es-toolkit";
import type { Units } from "../../../types/settings";
import { METRES_PER } from "../../../utils/geo/units";
import { boundingRect } from "../../geometry/rects";
import type { ScreenPoint } from "../../viewport/view";
import { INDEX_EVERY } from "./interval";
import { emptyRaster, type Raster } from "./raster";
import { MARGIN_PX, type Surface } from "./surface";

/** A ring smaller than this is a speck. It fits in the margin, so neighbouring tiles agree on it. */
const SPECK_PX = 7;
/** So many contours between two nodes are a blot, and a spike in a file would take minutes to trace. */
const CLIFF_INTERVALS = 12;
/** Level ground at exactly a contour's height, such as the sea, counts as above it. */
const HAIR_M = 0.002;

export interface Contour {
  /** In the user's units. */
  height: number;
  isIndex: boolean;
  /** In the tile's pixels. */
  points: ScreenPoint[];
}

/** The four values in a row from just before `at`, weighted to the middle two. They add up to six times a mean. */
const softSum = (values: Float32Array, at: number) =>
  values[at - 1]! + 2 * (values[at]! + values[at + 1]!) + values[at + 2]!;

/** Contours are traced between nodes, one for every 2 × 2 cells. The outermost have no height. */
function nodeHeights({
  heights: { values, width },
  coverage,
  cellPx,
}: Surface) {
  const nodes = emptyRaster(width / 2, width / 2);
  const covered = coverage.values;
  for (let y = 1; y < nodes.height - 1; y++) {
    for (let x = 1; x < nodes.width - 1; x++) {
      const at = 2 * (y * width + x);
      const below = at + width;
      if (covered[at] === 0) continue;
      // Far out, the ground has wiggles too small to read, so the cells around count too.
      nodes.values[y * nodes.width + x] =
        cellPx === 1
          ? (softSum(values, at - width) +
              2 * (softSum(values, at) + softSum(values, below)) +
              softSum(values, below + width)) /
            36
          : (values[at]! +
              values[at + 1]! +
              values[below]! +
              values[below + 1]!) /
            4;
    }
  }
  return nodes;
}

/** d3-contour closes its rings along voids and edges, where there is no contour. This leaves those parts out. */
function realParts(
  ring: number[][],
  { values, width }: Raster,
  stepPx: number,
) {
  const parts: ScreenPoint[][] = [[]];
  for (let index = 0; index < ring.length; index++) {
    const x = ring[index]![0]!;
    const y = ring[index]![1]!;
    // Node i lies at i + 0.5.
    const at = Math.floor(y) * width + Math.floor(x);
    const around =
      values[at - 1]! +
      values[at + 1]! +
      values[at - width]! +
      values[at + width]!;
    const part = parts[parts.length - 1]!;
    if (!Number.isNaN(around))
      part.push({ x: x * stepPx - MARGIN_PX, y: y * stepPx - MARGIN_PX });
    else if (part.length > 0) parts.push([]);
  }
  // A ring that was cut still runs on through the point where it starts.
  if (parts.length > 1) parts[0]!.unshift(...parts.pop()!.slice(0, -1));
  return parts;
}

function isSpeck(points: ScreenPoint[]) {
  // Most lines are ruled out within a few points.
  if (points.some(({ x }) => Math.abs(x - points[0]!.x) >= SPECK_PX))
    return false;
  const { width, height } = boundingRect(points);
  return Math.max(width, height) < SPECK_PX;
}

/** Takes the heights off cliffs, and gives the largest step that is left between neighbouring nodes. */
function leaveOutCliffs({ values, width }: Raster, cliffM: number) {
  let steepest = 0;
  for (let at = values.length - 1; at >= width; at--) {
    const across = Math.abs(values[at]! - values[at - 1]!) || 0;
    const down = Math.abs(values[at]! - values[at - width]!) || 0;
    const step = Math.max(across, down);
    if (step > cliffM) values[at] = NaN;
    else if (step > steepest) steepest = step;
  }
  return steepest;
}

/** Reused, since a new one for each pass keeps the collector busy. */
const listOfLength = memoize((length: number) =>
  new Array<number>(length).fill(NaN),
);

/**
 * Heights as a zigzag that passes through zero at `firstM` and every `gapM` from it. One pass of
 * d3-contour then finds all those contours, and exactly, if no step between nodes is over half the gap.
 */
function zigzag({ values }: Raster, firstM: number, gapM: number) {
  const folded = listOfLength(values.length);
  for (let at = 0; at < values.length; at++) {
    const gaps = (values[at]! - firstM) / gapM;
    const nearest = Math.round(gaps);
    folded[at] = nearest & 1 ? nearest - gaps : gaps - nearest;
  }
  return folded;
}

export function traceContours(
  surface: Surface,
  interval: number,
  units: Units,
): Contour[] {
  const nodes = nodeHeights(surface);
  const stepPx = 2 * surface.cellPx;
  const intervalM = interval * METRES_PER[units];
  const steepestM = leaveOutCliffs(nodes, CLIFF_INTERVALS * intervalM);
  const passes = Math.floor((2 * steepestM) / intervalM) + 1;
  const gapM = passes * intervalM;
  const tracer = contours().size([nodes.width, nodes.height]);

  return range(passes).flatMap((pass) => {
    const firstM = pass * intervalM - HAIR_M;
    return tracer
      .contour(zigzag(nodes, firstM, gapM), 0)
      .coordinates.flat()
      .flatMap((ring) => realParts(ring, nodes, stepPx))
      .filter((points) => !isSpeck(points))
      .map((points) => {
        const node = (px: number) => Math.floor((px + MARGIN_PX) / stepPx);
        const { x, y } = points[0]!;
        const nearM = nodes.values[node(y) * nodes.width + node(x)]!;
        const count = pass + passes * Math.round((nearM - firstM) / gapM);
        return {
          height: count * interval,
          isIndex: count % INDEX_EVERY === 0,
          points,
        };
      });
  });
}
