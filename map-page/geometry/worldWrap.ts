import type { ScreenRect } from "../../types/mapMessages";

/** How far east `rect` must move to be in the copy of the world nearest `target`. */
export const shiftTowards = (
  rect: ScreenRect,
  target: ScreenRect,
  worldWidth: number,
) =>
  worldWidth *
  Math.round(
    (target.x - rect.x + (target.width - rect.width) / 2) / worldWidth,
  );

/** Whether two rectangles overlap in a world that wraps. */
export function overlapWrapped(
  a: ScreenRect,
  b: ScreenRect,
  worldWidth: number,
) {
  if (a.y + a.height <= b.y || a.y >= b.y + b.height) return false;
  const x = a.x + shiftTowards(a, b, worldWidth);
  return x + a.width > b.x && x < b.x + b.width;
}
