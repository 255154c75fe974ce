import { contours } from "d3-contour";
import { range } from "es-toolkit";
import type { Units } from "../../../types/settings";
import { METRES_PER } from "../../../utils/geo/units";
import { boundingRect } from "../../geometry/rects";
import type { ScreenPoint } from "../../viewport/view";
import { INDEX_EVERY } from "./interval";
import { boxBlur, emptyRaster, type Raster } from "./raster";
import { MARGIN_PX, type Surface } from "./surface";

/** A ring smaller than this is a speck. It fits in the margin, so neighbouring tiles agree on it. */
const SPECK_PX = 7;
/** Level ground at exactly a contour's height, such as the sea, counts as above it. */
const HAIR_M = 0.002;

export interface Contour {
  /** In the user's units. */
  height: number;
  isIndex: boolean;
  /** In the tile's pixels. */
  points: ScreenPoint[];
}

/** Contours are traced between nodes, one for every 2 × 2 cells. The outermost have no height. */
function nodeHeights({ heights, coverage, cellPx }: Surface) {
  // Far out, the ground has wiggles too small to read.
  const { values, width } = cellPx === 1 ? boxBlur(heights, 1) : heights;
  const nodes = emptyRaster(width / 2, width / 2);
  for (let y = 1; y < nodes.height - 1; y++) {
    for (let x = 1; x < nodes.width - 1; x++) {
      const at = 2 * (y * width + x);
      if (coverage.values[at] === 0) continue;
      const upper = values[at]! + values[at + 1]!;
      const lower = values[at + width]! + values[at + width + 1]!;
      nodes.values[y * nodes.width + x] = (upper + lower) / 4;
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
  for (const point of ring) {
    const [x, y] = [point[0]!, point[1]!];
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
  const { width, height } = boundingRect(points);
  return Math.max(width, height) < SPECK_PX;
}

export function traceContours(
  surface: Surface,
  interval: number,
  units: Units,
): Contour[] {
  const nodes = nodeHeights(surface);
  let [lowest, highest] = [Infinity, -Infinity];
  for (const metres of nodes.values) {
    if (metres < lowest) lowest = metres;
    if (metres > highest) highest = metres;
  }
  if (lowest > highest) return [];

  const intervalM = interval * METRES_PER[units];
  // d3-contour reads any array by index, though its types ask for a plain one.
  const values = nodes.values as unknown as number[];
  const tracer = contours().size([nodes.width, nodes.height]);
  return range(
    Math.ceil(lowest / intervalM),
    Math.floor((highest + HAIR_M) / intervalM) + 1,
  ).flatMap((count) =>
    tracer
      .contour(values, count * intervalM - HAIR_M)
      .coordinates.flat()
      .flatMap((ring) => realParts(ring, nodes, 2 * surface.cellPx))
      .filter((points) => !isSpeck(points))
      .map((points) => ({
        height: count * interval,
        isIndex: count % INDEX_EVERY === 0,
        points,
      })),
  );
}
