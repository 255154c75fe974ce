import type { LatLon } from "../../types/geo";
import { CASING_COLOUR, TOWER_PIN } from "../../utils/siteLook";
import type { ScreenPoint, View } from "../viewport/view";
import { fitLabel, paintLabel } from "../items/paint";
import { pixelDistance } from "../geometry/lines";
import { grown } from "../geometry/rects";
import { transformAt } from "../site/shapes";

type Context = CanvasRenderingContext2D;

const LINE_COLOUR = "#FFFFFF";
const HANDLE_RADIUS = 9;
const DELETE_RADIUS = 44;

const OVERDRAW_PX = 16;

export const toolTransformAt = (view: View, anchor: LatLon) =>
  transformAt({ view, overdrawPx: OVERDRAW_PX }, anchor);

export const windowOf = ({ width, height }: View) =>
  grown({ x: 0, y: 0, width, height }, OVERDRAW_PX);

function strokeCased(context: Context) {
  context.lineJoin = context.lineCap = "round";
  for (const [colour, width] of [
    [CASING_COLOUR, 5],
    [LINE_COLOUR, 2],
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
    if (last && pixelDistance(last, at) < radius) continue;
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
  const labelText = fitLabel(name);
  paintLabel(context, labelText, x - labelText.width / 2, y + gap);
}

/** Wider than a gloved fingertip, with its words above. */
export function paintDeleteMark(context: Context, at: ScreenPoint) {
  context.beginPath();
  context.arc(at.x, at.y, DELETE_RADIUS, 0, 2 * Math.PI);
  context.fillStyle = `${TOWER_PIN.fill}99`;
  context.fill();
  strokeCased(context);
  paintName(context, "Lift to delete", at, -DELETE_RADIUS - 24);
}
