import { clamp } from "es-toolkit";
import { toRadians } from "../geo/angles";
import { screenAngleDeg, type Offset, type Projection } from "./projection";

// Keeps the camera's pin, its label and its arrow where no card hides them.

export interface Size {
  width: number;
  height: number;
}

const CORNERS = {
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
  bottomRight: { x: 1, y: 1 },
};
export type Corner = keyof typeof CORNERS;

/** How much of the view the cards cover, from each of its corners. */
export type Covers = Partial<Record<Corner, Size>>;
export const NO_COVERS: Covers = {};

interface View extends Size {
  covers: Covers;
  /** What a notch may hide at either side. */
  sideInset: number;
}

interface Pin {
  tip: Offset;
  leanDeg: number;
  size: number;
}

const GAP = 4;

function isCovered(middle: Offset, box: Size, view: View) {
  return (Object.keys(CORNERS) as Corner[]).some((corner) => {
    const { x, y } = CORNERS[corner];
    const cover = view.covers[corner];
    return (
      cover !== undefined &&
      cover.height > 0 &&
      x * middle.x + box.width / 2 > view.width / 2 - cover.width &&
      y * middle.y + box.height / 2 > view.height / 2 - cover.height
    );
  });
}

/** How far from the middle of the view a box can go and stay whole. */
const reachOf = (box: Size, view: View): Offset => ({
  x: Math.max(0, (view.width - box.width) / 2 - view.sideInset),
  y: Math.max(0, (view.height - box.height) / 2),
});

function isClear(middle: Offset, box: Size, view: View) {
  const reach = reachOf(box, view);
  return (
    Math.abs(middle.x) <= reach.x &&
    Math.abs(middle.y) <= reach.y &&
    !isCovered(middle, box, view)
  );
}

/** A point on the pin, from its tip at 0 to its top at 1. */
const along = ({ tip, leanDeg, size }: Pin, share: number): Offset => ({
  x: tip.x + share * size * Math.sin(toRadians(leanDeg)),
  y: tip.y - share * size * Math.cos(toRadians(leanDeg)),
});

/** A pin may brush a card, so long as its tip and the middle of its head show. */
export const isPinClear = (pin: Pin, view: View) =>
  isClear(pin.tip, { width: 0, height: 0 }, view) &&
  isClear(along(pin, 2 / 3), { width: 28, height: 28 }, view);

/** The middle of the pin's label: above the pin, or below where there is no room. */
export function placeLabel(pin: Pin, label: Size, view: View): Offset {
  const middle = along(pin, 1 / 2);
  const reach = reachOf(label, view);
  const x = clamp(middle.x, -reach.x, reach.x);
  const apart = (pin.size + label.height) / 2 + GAP;
  const above = { x, y: middle.y - apart };
  return isClear(above, label, view) ? above : { x, y: middle.y + apart };
}

/** Where a ray from the middle leaves the view. */
function onEdge({ x, y }: Offset, { width, height }: Size): Offset {
  const share = 2 * Math.max(Math.abs(x) / width, Math.abs(y) / height);
  return { x: x / share, y: y / share };
}

/** An arrow between the upper and the lower cards, which points at a pin that cannot be shown. */
export function placeArrow(
  { pin, towards }: Pick<Projection, "pin" | "towards">,
  size: number,
  view: View,
) {
  const room = size + 4 * GAP;
  const reach = reachOf({ width: room, height: room }, view);
  const depth = (...corners: Corner[]) =>
    Math.max(...corners.map((corner) => view.covers[corner]?.height ?? 0));
  const top = depth("topLeft", "topRight") - reach.y;
  const bottom = reach.y - depth("bottomLeft", "bottomRight");

  const goal = pin ?? onEdge(towards, view);
  const at = {
    x: clamp(goal.x, -reach.x, reach.x),
    y: top < bottom ? clamp(goal.y, top, bottom) : (top + bottom) / 2,
  };
  // A pin whose tip is clear has only its head hidden.
  const way = pin ? { x: pin.x - at.x, y: pin.y - at.y || -1 } : towards;
  return { at, angleDeg: screenAngleDeg(way) };
}
