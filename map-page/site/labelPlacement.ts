import { compact, range, sortBy } from "es-toolkit";
import type { ScreenRect } from "../../types/mapMessages";
import type { SectorLabel } from "../../types/project";
import type { ScreenPoint } from "../viewport/view";
import { crosses, distanceToLine, gapToLine } from "../geometry/distance";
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
  middleOf,
  nearestFit,
  rectAround,
  type FreeSpace,
} from "../geometry/rects";
import type { ScreenSector } from "./sector";

/** It holds "S3 359.9°". */
export const LABEL_SIZE = { width: 84, height: 26 };
const GAP_TO_LINE = 8;
const CLEAR_OF_LINES = 4;
const CLEAR_OF_LABELS = 3;
const PREFERRED_SHARE = 0.62;
/** A label beside a shorter line would hide its wedge, so it goes past the end. */
const SHORT_LINE_PX = 100;
const PAST_END_PX = range(0, 128, 16);
/** Two sectors may share an azimuth, and a label's edge is never square to both. */
const TIE_PX = { middle: 0.5, edge: 2.5 };

/** Clockwise of the line is 1. */
type Side = 1 | -1;

interface LabelPlace {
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

/** A sector's visible line and dashes. */
type Strokes = Pick<ScreenSector, "line" | "extension">;

/** In order of preference: beside the line, past its end, and beside its dashes. */
function* placesFor(
  { line, extension }: Strokes,
  lastSide: Side,
): Generator<LabelPlace> {
  const sides = [lastSide, -lastSide as Side];
  const [end] = pointsAlong(line, 1);
  const pastEnd = end
    ? PAST_END_PX.map((away) => ({
        rect: offFrom(shifted(end, end.direction, away), end.direction),
        side: lastSide,
      }))
    : [];
  const isShort = lengthOf(line) < SHORT_LINE_PX;
  if (isShort) yield* pastEnd.slice(0, 1);
  for (const point of pointsAlong(line, isShort ? 1 : PREFERRED_SHARE))
    for (const side of sides) yield { rect: beside(point, side), side };
  yield* pastEnd;
  for (const point of pointsAlong(
    extension,
    line.length > 0 ? 0 : PREFERRED_SHARE,
  ))
    for (const side of sides) yield { rect: beside(point, side), side };
}

function isNearest(rect: ScreenRect, own: Line, others: Line[]) {
  const middle = middleOf(rect);
  const gap = gapToLine(rect, own) - TIE_PX.edge;
  const distance = distanceToLine(middle, own) - TIE_PX.middle;
  return others.every(
    (other) =>
      distanceToLine(middle, other) >= distance &&
      gapToLine(rect, other) >= gap,
  );
}

/**
 * Finds a free place for a sector's label, which is never nearer another sector's line than its own.
 * It keeps to `lastSide` where either would do, so that a label does not flit in a pan.
 */
function placeLabel(
  sector: Strokes,
  otherSectors: Strokes[],
  measureLine: Line,
  space: FreeSpace,
  lastSide: Side,
): LabelPlace | null {
  const whole = ({ line, extension }: Strokes) => [...line, ...extension];
  const own = whole(sector);
  const others = otherSectors.map(whole);
  const isGood = (rect: ScreenRect) =>
    fits(rect, space) && isNearest(rect, own, others);
  const isOffLines = (rect: ScreenRect) => {
    const around = grown(rect, CLEAR_OF_LINES);
    return ![own, ...others, measureLine].some((line) => crosses(line, around));
  };

  for (const place of placesFor(sector, lastSide))
    if (isOffLines(place.rect) && isGood(place.rect)) return place;

  // The line is a stub, or only cuts a corner: its label goes as near as there is space.
  const points = [...pointsAlong(own, PREFERRED_SHARE)];
  const inView = points.filter((point) => contains(space.area, point));
  const [end] = pointsAlong(sector.line, 1);
  for (const wanted of [
    points[0] && beside(inView[0] ?? points[0], lastSide),
    end && offFrom(end, end.direction),
  ]) {
    const near = wanted && nearestFit(wanted, space);
    if (near && isOffLines(near) && isGood(near))
      return { rect: near, side: lastSide };
  }

  // Between two close lines or controls, only a label on its own line cannot be misread.
  const rect = compact([
    ...inView.map((point) => rectAround(point, LABEL_SIZE)),
    end && nearestFit(rectAround(end, LABEL_SIZE), space),
  ]).find((onLine) => crosses(own, onLine) && isGood(onLine));
  return rect ? { rect, side: lastSide } : null;
}

export type LabelPlaces = Partial<Record<SectorLabel, LabelPlace | null>>;

/** Gives a function that places every sector's label. One that finds no place has first choice from then on. */
export function createLabelPlacer() {
  let places: LabelPlaces = {};
  let first: SectorLabel | undefined;

  function placeAll(
    sectors: ScreenSector[],
    { area, taken }: FreeSpace,
    measureLine: Line,
  ) {
    const space = { area, taken: [...taken] };
    const found: LabelPlaces = {};
    for (const own of sortBy(sectors, [
      ({ label }) => Number(label !== first),
    ])) {
      const others = sectors.filter((other) => other !== own);
      const place = placeLabel(
        own,
        others,
        measureLine,
        space,
        places[own.label]?.side ?? 1,
      );
      if (place) space.taken.push(grown(place.rect, CLEAR_OF_LABELS));
      found[own.label] = place;
    }
    return (places = found);
  }

  return (sectors: ScreenSector[], space: FreeSpace, measureLine: Line) => {
    placeAll(sectors, space, measureLine);
    const unplaced = sectors.find(
      ({ label, line }) => line.length > 0 && !places[label],
    );
    if (!unplaced || unplaced.label === first) return places;
    first = unplaced.label;
    return placeAll(sectors, space, measureLine);
  };
}
