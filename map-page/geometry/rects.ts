import type { ScreenRect } from "../../types/mapMessages";
import type { ScreenPoint } from "../viewport/view";

export type Size = Pick<ScreenRect, "width" | "height">;

/** Where things may be put: inside `area` and off everything `taken`. */
export interface FreeSpace {
  area: ScreenRect;
  taken: ScreenRect[];
}

/** Rectangles that only touch must not overlap through rounding. */
const EPSILON = 1e-6;

export const rectAround = (
  { x, y }: ScreenPoint,
  { width, height }: Size,
): ScreenRect => ({ x: x - width / 2, y: y - height / 2, width, height });

export const rectAt = (
  x: number,
  y: number,
  width: number,
  height: number,
): ScreenRect => ({ x, y, width, height });

export const squareAround = ({ x, y }: ScreenPoint, reach: number) =>
  rectAt(x - reach, y - reach, 2 * reach, 2 * reach);

export const middleOf = ({ x, y, width, height }: ScreenRect): ScreenPoint => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const grown = (rect: ScreenRect, across: number, down = across) =>
  rectAt(
    rect.x - across,
    rect.y - down,
    rect.width + 2 * across,
    rect.height + 2 * down,
  );

/** Round the edges and across, so that anything over the rectangle crosses it. */
export const outlineWithDiagonal = ({
  x,
  y,
  width,
  height,
}: ScreenRect): ScreenPoint[] => {
  const far = { x: x + width, y: y + height };
  return [{ x, y }, { x: far.x, y }, far, { x, y: far.y }, { x, y }, far];
};

export function boundingRect(points: ScreenPoint[]): ScreenRect {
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
  a.x + EPSILON < b.x + b.width &&
  b.x + EPSILON < a.x + a.width &&
  a.y + EPSILON < b.y + b.height &&
  b.y + EPSILON < a.y + a.height;

export const fits = (rect: ScreenRect, { area, taken }: FreeSpace) =>
  rect.x + EPSILON >= area.x &&
  rect.y + EPSILON >= area.y &&
  rect.x + rect.width <= area.x + area.width + EPSILON &&
  rect.y + rect.height <= area.y + area.height + EPSILON &&
  !taken.some((other) => overlap(rect, other));

/** The middle of the screen, or the nearest point with as much free space round it as can be had. */
export function clearMiddle({ width, height }: Size, space: FreeSpace) {
  const middle = { x: width / 2, y: height / 2 };
  for (const reach of [64, 44, 24, 16]) {
    const clear = nearestFit(squareAround(middle, reach), space);
    if (clear) return middleOf(clear);
  }
  return middle;
}

/** The shortest move that makes `wanted` fit, or null if it fits nowhere. */
export function nearestFit(
  wanted: ScreenRect,
  space: FreeSpace,
): ScreenRect | null {
  if (fits(wanted, space)) return wanted;

  // On each axis, the best place is the wanted one or one that touches something.
  const stops = (axis: "x" | "y", extent: keyof Size) => [
    wanted[axis],
    space.area[axis],
    space.area[axis] + space.area[extent] - wanted[extent],
    ...space.taken.flatMap((other) => [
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
      if (fits(moved, space)) [best, shortest] = [moved, move];
    }
  }
  return best;
}
