import { bounds, point, PolyUtil, type Point } from "leaflet";
import type { ScreenPoint } from "../camera/view";
import { boxAround, grown, type Box } from "./boxes";
import type { Item, Outline, Spot } from "./items";
import {
  FOOTPRINT_LOOK,
  paintCaption,
  paintFootprint,
  paintIcon,
  spriteOf,
  type Caption,
  type Context,
} from "./look";

/** Something to paint, in world pixels at one whole zoom. */
export interface Shape {
  box: Box;
  /** Higher layers cover lower ones. */
  layer: number;
  /** `frame` is the part of the world that the canvas shows. */
  paint(context: Context, frame: Box): void;
}

const LAYER = { footprint: 0, public: 1, saved: 2, label: 3, marker: 4 };

/** Corners closer than this, in pixels, cannot be told apart. */
const FINEST_STEP = 0.5;

function spotShape({ at, icon }: Spot, scale: number): Shape {
  const x = at.x * scale;
  const y = at.y * scale;
  return {
    box: boxAround({ x, y }, spriteOf(icon).radius),
    layer: icon === "public" || icon === "saved" ? LAYER[icon] : LAYER.marker,
    paint: (context, { left, top }) =>
      paintIcon(context, icon, x - left, y - top),
  };
}

function distinctCorners(corners: ScreenPoint[], scale: number) {
  const kept: Point[] = [];
  for (const { x, y } of corners) {
    const corner = point(x * scale, y * scale);
    const last = kept[kept.length - 1];
    if (!last || last.distanceTo(corner) >= FINEST_STEP) kept.push(corner);
  }
  return kept;
}

function outlineShape(outline: Outline, scale: number): Shape {
  const { left, top, right, bottom } = outline.bounds;
  let corners: Point[] | undefined;
  return {
    box: grown(
      {
        left: left * scale,
        top: top * scale,
        right: right * scale,
        bottom: bottom * scale,
      },
      FOOTPRINT_LOOK.casingWidth / 2,
    ),
    layer: LAYER.footprint,
    paint(context, frame) {
      corners ??= distinctCorners(outline.corners, scale);
      // A canvas works in single precision, which would bend an edge whose corners lie far away.
      const edge = grown(frame, FOOTPRINT_LOOK.casingWidth);
      const inFrame = PolyUtil.clipPolygon(
        corners,
        bounds([edge.left, edge.top], [edge.right, edge.bottom]),
      ).map(({ x, y }) => ({ x: x - frame.left, y: y - frame.top }));
      paintFootprint(context, inFrame, outline.highlighted);
    },
  };
}

export const shapeOf = (item: Item, scale: number) =>
  item.group === "footprints"
    ? outlineShape(item, scale)
    : spotShape(item, scale);

export const labelShape = (caption: Caption, box: Box): Shape => ({
  box,
  layer: LAYER.label,
  paint: (context, { left, top }) =>
    paintCaption(context, caption, box.left - left, box.top - top),
});

/** Takes shapes on and off the screen. */
export interface Stage {
  add(shape: Shape): void;
  delete(shape: Shape): void;
}
