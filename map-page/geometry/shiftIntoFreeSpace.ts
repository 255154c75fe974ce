import { clamp } from "es-toolkit";
import type { ScreenRect } from "../../types/mapMessages";
import type { ScreenPoint } from "../viewport/view";
import { shifted } from "./lines";
import {
  boundingRect,
  contains,
  grown,
  overlap,
  type FreeSpace,
} from "./rects";

const STEP_PX = 8;

/** From `wanted`, or the nearest to it, outwards in steps between two limits. */
function stepsWithin(wanted: number, min: number, max: number) {
  if (min > max) return [];
  const start = clamp(wanted, min, max);
  const first = start - Math.floor((start - min) / STEP_PX) * STEP_PX;
  const count = Math.floor((max - first) / STEP_PX) + 1;
  return Array.from({ length: count }, (_, step) => first + step * STEP_PX);
}

/**
 * The shift nearest `wanted` that leaves a margin round every point of a figure, or null.
 * It goes by the figure and not by its box, so that a round site can pass between two columns of buttons.
 */
export function shiftIntoFreeSpace(
  figure: ScreenPoint[],
  wanted: ScreenPoint,
  space: FreeSpace,
  margin: number,
): ScreenPoint | null {
  const box = grown(boundingRect(figure), margin);
  const taken = space.taken.map((rect) => grown(rect, margin));
  const steps = (axis: "x" | "y", extent: "width" | "height") => {
    const min = space.area[axis] - box[axis];
    return stepsWithin(
      wanted[axis],
      min,
      min + space.area[extent] - box[extent],
    );
  };
  // Neighbouring shifts mostly fail on the same point and rectangle, so that pair is tried first.
  let lastClash: [ScreenPoint, ScreenRect] | null = null;
  function isClear(shift: ScreenPoint) {
    if (lastClash && contains(lastClash[1], shifted(lastClash[0], shift)))
      return false;
    for (const rect of taken) {
      const under = { ...rect, ...shifted(rect, shift, -1) };
      const point =
        overlap(under, box) && figure.find((each) => contains(under, each));
      if (!point) continue;
      lastClash = [point, rect];
      return false;
    }
    return true;
  }

  let nearest: ScreenPoint | null = null;
  let shortest = Infinity;
  const outwards = (axis: "x" | "y", extent: "width" | "height") =>
    steps(axis, extent).sort(
      (a, b) => Math.abs(a - wanted[axis]) - Math.abs(b - wanted[axis]),
    );
  const rows = outwards("y", "height");
  for (const x of outwards("x", "width")) {
    for (const y of rows) {
      const move = (x - wanted.x) ** 2 + (y - wanted.y) ** 2;
      if (move >= shortest) break;
      if (isClear({ x, y })) [nearest, shortest] = [{ x, y }, move];
    }
  }
  return nearest;
}
