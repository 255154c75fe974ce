import type { ScreenRect } from "../../types/mapMessages";
import type { ScreenPoint } from "../viewport/view";
import { clipLine } from "../geometry/clip";
import {
  lengthOf,
  shifted,
  pointsAlong,
  type Line,
  type LinePoint,
} from "../geometry/lines";
import {
  contains,
  fits,
  grown,
  nearestFit,
  rectAround,
  type FreeSpace,
} from "../geometry/rects";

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

const beside = (point: LinePoint, side: Side) =>
  offFrom(point, { x: -point.direction.y * side, y: point.direction.x * side });

/**
 * Finds a place beside the visible part of a line, off the other lines if it can.
 * It keeps to `lastSide` where either would do, so that a label does not flit in a pan.
 */
export function placeLabel(
  line: Line,
  otherLines: Line[],
  space: FreeSpace,
  covered: ScreenRect[],
  lastSide: Side,
): LabelPlace | null {
  const isShort = lengthOf(line) < SHORT_LINE_PX;
  const sides = [lastSide, -lastSide as Side];
  const hidesLine = (rect: ScreenRect) =>
    otherLines.some(
      (other) => clipLine(other, grown(rect, CLEAR_OF_LINES)).length > 0,
    );

  let end: LinePoint | null = null;
  let firstInView: LinePoint | null = null;
  let overAnotherLine: LabelPlace | null = null;
  for (const point of pointsAlong(line, isShort ? 1 : PREFERRED_SHARE)) {
    end ??= point;
    if (covered.some((rect) => contains(rect, point))) continue;
    const places = sides.map((side) => ({ rect: beside(point, side), side }));
    if (isShort && point === end)
      places.unshift({ rect: offFrom(point, point.direction), side: lastSide });
    firstInView ??= point;
    for (const place of places) {
      if (!fits(place.rect, space)) continue;
      if (!hidesLine(place.rect)) return place;
      overAnotherLine ??= place;
    }
  }
  if (overAnotherLine || !firstInView) return overAnotherLine;

  // The line is a stub, or only cuts a corner: its label goes as near as there is space.
  const rect = nearestFit(beside(firstInView, lastSide), space);
  return rect && { rect, side: lastSide };
}
