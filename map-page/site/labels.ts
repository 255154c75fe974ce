import type { ScreenRect } from "../../types/mapMessages";
import type { ScreenPoint } from "../camera/view";
import { clipLine } from "../plane/clip";
import {
  lengthOf,
  shifted,
  spotsAlong,
  type Line,
  type Spot,
} from "../plane/lines";
import {
  contains,
  fits,
  grown,
  nearestFit,
  rectAround,
  type Room,
} from "../plane/rects";

/** It holds "S3 359.9°". */
export const LABEL_SIZE = { width: 84, height: 26 };
const GAP_TO_LINE = 8;
const CLEAR_OF_LINES = 4;
const PREFERRED_SHARE = 0.62;
/** A label beside a shorter line would hide its wedge, so it goes past the end. */
const SHORT_LINE_PX = 100;

/** Clockwise of the line is 1. */
export type Side = 1 | -1;

export interface LabelPlace {
  rect: ScreenRect;
  side: Side;
}

/** The label's box, a gap away from a point in this direction. */
function offFrom(point: ScreenPoint, direction: ScreenPoint): ScreenRect {
  const depth =
    Math.abs(direction.x) * LABEL_SIZE.width +
    Math.abs(direction.y) * LABEL_SIZE.height;
  return rectAround(
    shifted(point, direction, depth / 2 + GAP_TO_LINE),
    LABEL_SIZE,
  );
}

const beside = (spot: Spot, side: Side) =>
  offFrom(spot, { x: -spot.heading.y * side, y: spot.heading.x * side });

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
  const isShort = lengthOf(line) < SHORT_LINE_PX;
  const sides = [lastSide, -lastSide as Side];
  const hidesLine = (rect: ScreenRect) =>
    otherLines.some(
      (other) => clipLine(other, grown(rect, CLEAR_OF_LINES)).length > 0,
    );

  let end: Spot | null = null;
  let firstInView: Spot | null = null;
  let overAnotherLine: LabelPlace | null = null;
  for (const spot of spotsAlong(line, isShort ? 1 : PREFERRED_SHARE)) {
    end ??= spot;
    if (covered.some((rect) => contains(rect, spot))) continue;
    const places = sides.map((side) => ({ rect: beside(spot, side), side }));
    if (isShort && spot === end)
      places.unshift({ rect: offFrom(spot, spot.heading), side: lastSide });
    firstInView ??= spot;
    for (const place of places) {
      if (!fits(place.rect, room)) continue;
      if (!hidesLine(place.rect)) return place;
      overAnotherLine ??= place;
    }
  }
  if (overAnotherLine || !firstInView) return overAnotherLine;

  // The line is a stub, or only cuts a corner: its label goes as near as there is room.
  const rect = nearestFit(beside(firstInView, lastSide), room);
  return rect && { rect, side: lastSide };
}
