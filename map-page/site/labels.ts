import type { ScreenRect } from "../../types/mapMessages";
import { clipLine } from "../plane/clip";
import { shifted, spotsAlong, type Line, type Spot } from "../plane/lines";
import {
  contains,
  fits,
  grown,
  nearestFit,
  rectAround,
  type Room,
} from "../plane/rects";

/** Fixed, so that no text is ever measured. It holds "S3 359.9°". */
export const LABEL_SIZE = { width: 88, height: 26 };
const GAP_TO_LINE = 8;
const CLEAR_OF_LINES = 4;
const PREFERRED_SHARE = 0.62;

/** Clockwise of the line is 1. */
export type Side = 1 | -1;

export interface LabelPlace {
  rect: ScreenRect;
  side: Side;
}

function beside(spot: Spot, side: Side): ScreenRect {
  const across = { x: -spot.heading.y * side, y: spot.heading.x * side };
  const halfDepth =
    (Math.abs(across.x) * LABEL_SIZE.width +
      Math.abs(across.y) * LABEL_SIZE.height) /
    2;
  return rectAround(shifted(spot, across, halfDepth + GAP_TO_LINE), LABEL_SIZE);
}

/**
 * Finds a place beside the visible part of a line, off the other lines if it can.
 * It keeps to `lastSide` where either would do, so that a label does not flit in a pan.
 */
export function placeLabel(
  line: Line,
  otherLines: Line[],
  room: Room,
  covered: ScreenRect[],
  lastSide: Side,
): LabelPlace | null {
  const sides = [lastSide, -lastSide as Side];
  const hidesLine = (rect: ScreenRect) =>
    otherLines.some(
      (other) => clipLine(other, grown(rect, CLEAR_OF_LINES)).length > 0,
    );

  let firstInView: Spot | null = null;
  let overAnotherLine: LabelPlace | null = null;
  for (const spot of spotsAlong(line, PREFERRED_SHARE)) {
    if (covered.some((rect) => contains(rect, spot))) continue;
    firstInView ??= spot;
    for (const side of sides) {
      const rect = beside(spot, side);
      if (!fits(rect, room)) continue;
      if (!hidesLine(rect)) return { rect, side };
      overAnotherLine ??= { rect, side };
    }
  }
  if (overAnotherLine || !firstInView) return overAnotherLine;

  // The line is a stub, or only cuts a corner: its label goes as near as there is room.
  const rect = nearestFit(beside(firstInView, lastSide), room);
  return rect && { rect, side: lastSide };
}
