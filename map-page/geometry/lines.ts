import type { ScreenPoint } from "../viewport/view";

export type Line = ScreenPoint[];

/** A point on a line, with the line's direction there as a unit vector. */
export interface LinePoint extends ScreenPoint {
  direction: ScreenPoint;
}

export const pixelDistance = (a: ScreenPoint, b: ScreenPoint) =>
  Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

export const shifted = (point: ScreenPoint, by: ScreenPoint, times = 1) => ({
  x: point.x + by.x * times,
  y: point.y + by.y * times,
});

export const segmentsOf = (line: Line) =>
  line.slice(1).map((to, index) => [line[index]!, to] as const);

export const lengthOf = (line: Line) =>
  segmentsOf(line).reduce(
    (sum, [from, to]) => sum + pixelDistance(from, to),
    0,
  );

function pointAt(line: Line, distance: number): LinePoint {
  let left = distance;
  for (let index = 1; ; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const length = pixelDistance(from, to);
    if (left <= length || index === line.length - 1) {
      const direction = {
        x: (to.x - from.x) / (length || 1),
        y: (to.y - from.y) / (length || 1),
      };
      const { x, y } = shifted(from, direction, left);
      return { x, y, direction };
    }
    left -= length;
  }
}

const POINT_SPACING = 8;

/** Points all along a line, starting at this share of its length and working outwards. */
export function* pointsAlong(line: Line, share: number): Generator<LinePoint> {
  if (line.length < 2) return;
  const length = lengthOf(line);
  const start = length * share;
  yield pointAt(line, start);
  for (let away = POINT_SPACING; away <= length; away += POINT_SPACING) {
    if (start + away <= length) yield pointAt(line, start + away);
    if (start - away >= 0) yield pointAt(line, start - away);
  }
}
