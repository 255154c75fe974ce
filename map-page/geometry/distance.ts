import { LineUtil, type Point } from "leaflet";
import type { ScreenRect } from "../../types/mapMessages";
import type { ScreenPoint } from "../viewport/view";
import type { Line } from "./lines";

// These run many times a frame, so they allocate little.

export function distanceToLine(at: ScreenPoint, line: Line) {
  let least = Infinity;
  for (let index = 1; index < line.length; index++) {
    // Leaflet reads only x and y.
    least = Math.min(
      least,
      LineUtil.pointToSegmentDistance(
        at as Point,
        line[index - 1] as Point,
        line[index] as Point,
      ),
    );
  }
  return least;
}

export const distanceToRect = ({ x, y }: ScreenPoint, rect: ScreenRect) =>
  Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );

/** Whether any part of a line lies in a rectangle. */
export function crosses(line: Line, { x, y, width, height }: ScreenRect) {
  return line.some((to, index) => {
    const from = line[index - 1];
    if (
      !from ||
      Math.max(from.x, to.x) < x ||
      Math.min(from.x, to.x) > x + width ||
      Math.max(from.y, to.y) < y ||
      Math.min(from.y, to.y) > y + height
    )
      return false;
    const run = to.x - from.x;
    const rise = to.y - from.y;
    const offset =
      run * (y + height / 2 - from.y) - rise * (x + width / 2 - from.x);
    return (
      2 * Math.abs(offset) <= Math.abs(run) * height + Math.abs(rise) * width
    );
  });
}

export function gapToLine(rect: ScreenRect, line: Line) {
  if (crosses(line, rect)) return 0;
  let least = Infinity;
  for (const point of line)
    least = Math.min(least, distanceToRect(point, rect));
  for (const x of [rect.x, rect.x + rect.width])
    for (const y of [rect.y, rect.y + rect.height])
      least = Math.min(least, distanceToLine({ x, y }, line));
  return least;
}
