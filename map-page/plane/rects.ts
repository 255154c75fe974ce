import type { ScreenRect } from "../../types/mapMessages";
import type { ScreenPoint } from "../camera/view";

export type Size = Pick<ScreenRect, "width" | "height">;

/** Where things may be put: inside `area` and off everything `taken`. */
export interface Room {
  area: ScreenRect;
  taken: ScreenRect[];
}

/** Rectangles that only touch must not overlap through rounding. */
const HAIR = 1e-6;

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

export const rectAround = (
  { x, y }: ScreenPoint,
  { width, height }: Size,
): ScreenRect => ({ x: x - width / 2, y: y - height / 2, width, height });

export const middleOf = ({ x, y, width, height }: ScreenRect): ScreenPoint => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const grown = (rect: ScreenRect, margin: number): ScreenRect => ({
  x: rect.x - margin,
  y: rect.y - margin,
  width: rect.width + 2 * margin,
  height: rect.height + 2 * margin,
});

export function boxOf(points: ScreenPoint[]): ScreenRect {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export const contains = (rect: ScreenRect, { x, y }: ScreenPoint) =>
  x >= rect.x &&
  x <= rect.x + rect.width &&
  y >= rect.y &&
  y <= rect.y + rect.height;

export const overlap = (a: ScreenRect, b: ScreenRect) =>
  a.x + HAIR < b.x + b.width &&
  b.x + HAIR < a.x + a.width &&
  a.y + HAIR < b.y + b.height &&
  b.y + HAIR < a.y + a.height;

export const fits = (rect: ScreenRect, { area, taken }: Room) =>
  rect.x + HAIR >= area.x &&
  rect.y + HAIR >= area.y &&
  rect.x + rect.width <= area.x + area.width + HAIR &&
  rect.y + rect.height <= area.y + area.height + HAIR &&
  !taken.some((other) => overlap(rect, other));

/** The shortest move that makes `wanted` fit, or null if it fits nowhere. */
export function nearestFit(wanted: ScreenRect, room: Room): ScreenRect | null {
  if (fits(wanted, room)) return wanted;

  // On each axis, the best place is the wanted one or one that touches something.
  const stops = (axis: "x" | "y", extent: keyof Size) => [
    wanted[axis],
    room.area[axis],
    room.area[axis] + room.area[extent] - wanted[extent],
    ...room.taken.flatMap((other) => [
      other[axis] - wanted[extent],
      other[axis] + other[extent],
    ]),
  ];

  let best: ScreenRect | null = null;
  let shortest = Infinity;
  const rows = stops("y", "height");
  for (const x of stops("x", "width")) {
    for (const y of rows) {
      const move = (x - wanted.x) ** 2 + (y - wanted.y) ** 2;
      if (move >= shortest) continue;
      const moved = { x, y, width: wanted.width, height: wanted.height };
      if (fits(moved, room)) [best, shortest] = [moved, move];
    }
  }
  return best;
}
