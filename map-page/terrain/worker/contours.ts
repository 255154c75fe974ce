import { contours } from "d3-contour";
import { range } from "es-toolkit";
import type { Units } from "../../../types/settings";
import { METRES_PER } from "../../../utils/geo/units";
import { boundingRect } from "../../geometry/rects";
import type { ScreenPoint } from "../../viewport/view";
import { INDEX_EVERY } from "./interval";
import { boxBlur } from "./raster";
import { MARGIN, SIDE, type Surface } from "./surface";

/** Contours are traced between nodes this many pixels apart. */
const STEP = 2;
const NODES = SIDE / STEP;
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

/** Heights at the nodes, without wiggles too small to read. */
function nodeHeights({ heights, coverage }: Surface) {
  const { values } = boxBlur(heights, 1);
  const nodes: number[] = [];
  for (let y = 0; y < SIDE; y += STEP) {
    for (let at = y * SIDE; at < (y + 1) * SIDE; at += STEP) {
      const below = at + SIDE;
      const total =
        values[at]! + values[at + 1]! + values[below]! + values[below + 1]!;
      nodes.push(coverage.values[at]! > 0 ? total / 4 : NaN);
    }
  }
  return nodes;
}

/** d3-contour closes its rings along voids and edges, where there is no contour. This leaves those parts out. */
function realParts(ring: number[][], nodes: number[]) {
  const parts: ScreenPoint[][] = [[]];
  for (const [x, y] of ring as [number, number][]) {
    // Node i lies at i + 0.5. The outermost nodes are NaN, from the blur.
    const at = Math.floor(y) * NODES + Math.floor(x);
    const around =
      nodes[at - 1]! + nodes[at + 1]! + nodes[at - NODES]! + nodes[at + NODES]!;
    const part = parts[parts.length - 1]!;
    if (!Number.isNaN(around))
      part.push({ x: x * STEP - MARGIN, y: y * STEP - MARGIN });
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
  for (const metres of nodes) {
    if (metres < lowest) lowest = metres;
    if (metres > highest) highest = metres;
  }
  if (lowest > highest) return [];

  const intervalM = interval * METRES_PER[units];
  const tracer = contours().size([NODES, NODES]);
  return range(
    Math.ceil(lowest / intervalM),
    Math.floor((highest + HAIR_M) / intervalM) + 1,
  ).flatMap((count) =>
    tracer
      .contour(nodes, count * intervalM - HAIR_M)
      .coordinates.flat()
      .flatMap((ring) => realParts(ring, nodes))
      .filter((points) => !isSpeck(points))
      .map((points) => ({
        height: count * interval,
        isIndex: count % INDEX_EVERY === 0,
        points,
      })),
  );
}
