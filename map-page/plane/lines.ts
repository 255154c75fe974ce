import type { ScreenPoint } from "../camera/view";

export type Line = ScreenPoint[];

/** A point on a line, with the line's direction there as a unit vector. */
export interface Spot extends ScreenPoint {
  heading: ScreenPoint;
}

export const gapBetween = (a: ScreenPoint, b: ScreenPoint) =>
  Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

export const shifted = (point: ScreenPoint, by: ScreenPoint, times = 1) => ({
  x: point.x + by.x * times,
  y: point.y + by.y * times,
});

export const segmentsOf = (line: Line) =>
  line.slice(1).map((to, index) => [line[index]!, to] as const);

export const lengthOf = (line: Line) =>
  segmentsOf(line).reduce((sum, [from, to]) => sum + gapBetween(from, to), 0);

function spotAt(line: Line, distance: number): Spot {
  let left = distance;
  for (let index = 1; ; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const length = gapBetween(from, to);
    if (left <= length || index === line.length - 1) {
      const heading = {
        x: (to.x - from.x) / (length || 1),
        y: (to.y - from.y) / (length || 1),
      };
      const { x, y } = shifted(from, heading, left);
      return { x, y, heading };
    }
    left -= length;
  }
}

const SPOT_SPACING = 8;

/** Spots all along a line, starting at this share of its length and working outwards. */
export function* spotsAlong(line: Line, share: number): Generator<Spot> {
  if (line.length < 2) return;
  const length = lengthOf(line);
  const start = length * share;
  yield spotAt(line, start);
  for (let away = SPOT_SPACING; away <= length; away += SPOT_SPACING) {
    if (start + away <= length) yield spotAt(line, start + away);
    if (start - away >= 0) yield spotAt(line, start - away);
  }
}
