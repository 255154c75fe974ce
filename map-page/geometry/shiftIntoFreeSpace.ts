import { clamp } from "es-toolkit";
import type { ScreenPoint } from "../viewport/view";
import { pixelDistance, shifted } from "./lines";
import { boundingRect, contains, grown, type FreeSpace } from "./rects";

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
  const rows = steps("y", "height");
  const isClear = (shift: ScreenPoint) =>
    taken.every((rect) => {
      const under = { ...rect, ...shifted(rect, shift, -1) };
      return !figure.some((point) => contains(under, point));
    });

  return (
    steps("x", "width")
      .flatMap((x) => rows.map((y) => ({ x, y })))
      .sort((a, b) => pixelDistance(a, wanted) - pixelDistance(b, wanted))
      .find(isClear) ?? null
  );
}
