import type { LatLon } from "../../types/geo";
import { CASING_COLOUR } from "../../utils/siteLook";
import type { ScreenPoint, View } from "../camera/view";
import { fitCaption, paintCaption } from "../crowd/look";
import { gapBetween } from "../plane/lines";
import { grown } from "../plane/rects";
import { lensOn } from "../site/shapes";

type Context = CanvasRenderingContext2D;

const INK = "#FFFFFF";
const HANDLE_RADIUS = 9;

const OVERDRAW_PX = 16;

export const lensAt = (view: View, anchor: LatLon) =>
  lensOn({ view, overdrawPx: OVERDRAW_PX }, anchor);

export const windowOf = ({ width, height }: View) =>
  grown({ x: 0, y: 0, width, height }, OVERDRAW_PX);

function strokeCased(context: Context) {
  context.lineJoin = context.lineCap = "round";
  for (const [colour, width] of [
    [CASING_COLOUR, 5],
    [INK, 2],
  ] as const) {
    context.strokeStyle = colour;
    context.lineWidth = width;
    context.stroke();
  }
}

export function paintLine(context: Context, line: ScreenPoint[]) {
  context.beginPath();
  for (const { x, y } of line) context.lineTo(x, y);
  strokeCased(context);
}

/** Hollow, so that the ground at each point stays in view. One that would overlap the last is skipped. */
export function paintRings(
  context: Context,
  points: ScreenPoint[],
  radius = HANDLE_RADIUS,
) {
  let last: ScreenPoint | undefined;
  context.beginPath();
  for (const at of points) {
    if (last && gapBetween(last, at) < radius) continue;
    context.moveTo(at.x + radius, at.y);
    context.arc(at.x, at.y, radius, 0, 2 * Math.PI);
    last = at;
  }
  strokeCased(context);
}

/** Centred under a point. */
export function paintName(
  context: Context,
  name: string,
  { x, y }: ScreenPoint,
  gap: number,
) {
  if (!name) return;
  const caption = fitCaption(name);
  paintCaption(context, caption, x - caption.width / 2, y + gap);
}
