import type { ScreenRect } from "../../types/mapMessages";
import type { ScreenPoint } from "../viewport/view";
import type { Line } from "./lines";

/** Where a curve's origin is on the screen, its pixels per unit, and the part worth drawing. */
export interface CurveTransform {
  origin: ScreenPoint;
  scale: number;
  window: ScreenRect;
}

/** Gives a curve's screen vertices: exact within the transform's window, and coarse outside it. */
export type Curve = (transform: CurveTransform) => Line;

/** How far a drawn chord may stray from the true curve. */
const TOLERANCE_PX = 0.1;

interface Span {
  fromShare: number;
  toShare: number;
  from: ScreenPoint;
  middle: ScreenPoint;
  to: ScreenPoint;
  /** How far the middle lies from the chord. */
  bulge: number;
  halves: [Span, Span] | null;
}

function bulgeOf(from: ScreenPoint, middle: ScreenPoint, to: ScreenPoint) {
  const chord = { x: to.x - from.x, y: to.y - from.y };
  const half = { x: middle.x - from.x, y: middle.y - from.y };
  const cross = Math.abs(chord.x * half.y - chord.y * half.x);
  return cross / (Math.hypot(chord.x, chord.y) || 1);
}

function nearWindow(
  { from, to, bulge }: Span,
  { origin, scale, window }: CurveTransform,
) {
  const reach = 2 * bulge;
  const onAxis = (axis: "x" | "y", extent: number) =>
    origin[axis] + (Math.max(from[axis], to[axis]) + reach) * scale >=
      window[axis] &&
    origin[axis] + (Math.min(from[axis], to[axis]) - reach) * scale <=
      window[axis] + extent;
  return onAxis("x", window.width) && onAxis("y", window.height);
}

/**
 * Halves a span only when it is in view and visibly bent, and keeps each point that it works out.
 * A frame therefore costs the same few vertices on a 20 km line as on a short one, at any zoom.
 */
export function curveThrough(pointAt: (share: number) => ScreenPoint): Curve {
  function span(
    fromShare: number,
    toShare: number,
    from: ScreenPoint,
    to: ScreenPoint,
  ): Span {
    const middle = pointAt((fromShare + toShare) / 2);
    const bulge = bulgeOf(from, middle, to);
    return { fromShare, toShare, from, middle, to, bulge, halves: null };
  }

  function halvesOf(whole: Span) {
    const middleShare = (whole.fromShare + whole.toShare) / 2;
    return (whole.halves ??= [
      span(whole.fromShare, middleShare, whole.from, whole.middle),
      span(middleShare, whole.toShare, whole.middle, whole.to),
    ]);
  }

  // A whole circle has no chord, and an S-bend no bulge, so judging starts with quarters.
  const whole = span(0, 1, pointAt(0), pointAt(1));
  const quarters = halvesOf(whole).flatMap(halvesOf);

  return (transform) => {
    const { origin, scale } = transform;
    const line: Line = [];
    const add = ({ x, y }: ScreenPoint) =>
      line.push({ x: origin.x + x * scale, y: origin.y + y * scale });

    function follow(part: Span) {
      if (part.bulge * scale > TOLERANCE_PX && nearWindow(part, transform)) {
        halvesOf(part).forEach(follow);
      } else {
        add(part.to);
      }
    }

    add(whole.from);
    quarters.forEach(follow);
    return line;
  };
}
