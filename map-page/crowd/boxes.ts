import type { ScreenPoint } from "../camera/view";

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const boxAt = (
  left: number,
  top: number,
  width: number,
  height: number,
): Box => ({ left, top, right: left + width, bottom: top + height });

export const boxAround = ({ x, y }: ScreenPoint, reach: number) =>
  boxAt(x - reach, y - reach, 2 * reach, 2 * reach);

export const grown = (box: Box, across: number, down = across): Box => ({
  left: box.left - across,
  top: box.top - down,
  right: box.right + across,
  bottom: box.bottom + down,
});

export const union = (a: Box, b: Box): Box => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

/** How far east `box` must move to be in the copy of the world nearest `target`. */
export const shiftTowards = (box: Box, target: Box, worldWidth: number) =>
  worldWidth *
  Math.round(
    (target.left + target.right - box.left - box.right) / (2 * worldWidth),
  );

/** Whether two boxes overlap in a world that wraps. */
export function overlap(a: Box, b: Box, worldWidth: number): boolean {
  if (a.bottom <= b.top || a.top >= b.bottom) return false;
  const shift = shiftTowards(a, b, worldWidth);
  return a.right + shift > b.left && a.left + shift < b.right;
}
