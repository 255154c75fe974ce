/** A place on the screen, in points. */
export interface TouchPoint {
  x: number;
  y: number;
}

/** The time is the event's own, so a slow render does not stretch the gap between two. */
export interface Touch extends TouchPoint {
  timeMs: number;
}

/** From one tap's lift to the next one's landing. A glove is slower than Android's 300 ms. */
export const DOUBLE_TAP_MS = 400;

/** Room for a wobble, yet short of the middle of the next control. */
export const DOUBLE_TAP_REACH = 30;

export const isSamePlace = (a: TouchPoint, b: TouchPoint) =>
  Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < DOUBLE_TAP_REACH;

export const isSecondTap = (lifted: Touch | null, landed: Touch) =>
  lifted !== null &&
  isSamePlace(lifted, landed) &&
  landed.timeMs - lifted.timeMs < DOUBLE_TAP_MS;
