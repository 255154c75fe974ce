import { point, PolyUtil, type Point } from "leaflet";
import { toBounds } from "../../geometry/clip";
import { shifted } from "../../geometry/lines";
import type { Shape } from "./scene";
import type { ScreenPoint } from "../../viewport/view";
import type { ScreenRect } from "../../../types/mapMessages";
import { FOOTPRINT_LOOK } from "../../../utils/siteLook";
import { grown, rectAt, squareAround } from "../../geometry/rects";
import type { Item, FootprintItem, PointItem } from "../../items/items";
import {
  paintLabel,
  paintFootprint,
  paintIcon,
  spriteOf,
  type LabelText,
} from "../../items/paint";

const LAYER = { footprint: 0, public: 1, saved: 2, label: 3, marker: 4 };

/** Corners closer than this, in pixels, cannot be told apart. */
const FINEST_STEP = 0.5;

function pointShape({ at, icon }: PointItem, scale: number): Shape {
  const x = at.x * scale;
  const y = at.y * scale;
  return {
    box: squareAround({ x, y }, spriteOf(icon).radius),
    layer: icon === "public" || icon === "saved" ? LAYER[icon] : LAYER.marker,
    blocksLabels: icon !== "public",
    paint: (context, frame) =>
      paintIcon(context, icon, x - frame.x, y - frame.y),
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

function footprintShape(footprint: FootprintItem, scale: number): Shape {
  const { x, y, width, height } = footprint.bounds;
  let corners: Point[] | undefined;
  return {
    box: grown(
      rectAt(x * scale, y * scale, width * scale, height * scale),
      FOOTPRINT_LOOK.casingWidth / 2,
    ),
    layer: LAYER.footprint,
    paint(context, frame) {
      corners ??= distinctCorners(footprint.corners, scale);
      // A canvas works in single precision, which would bend an edge whose corners lie far away.
      const edge = grown(frame, FOOTPRINT_LOOK.casingWidth);
      const inFrame = PolyUtil.clipPolygon(corners, toBounds(edge)).map(
        (corner) => shifted(corner, frame, -1),
      );
      paintFootprint(context, inFrame, footprint.highlighted);
    },
  };
}

export const shapeOf = (item: Item, scale: number) =>
  item.group === "footprints"
    ? footprintShape(item, scale)
    : pointShape(item, scale);

export const labelShape = (labelText: LabelText, box: ScreenRect): Shape => ({
  box,
  layer: LAYER.label,
  blocksLabels: true,
  paint: (context, frame) =>
    paintLabel(context, labelText, box.x - frame.x, box.y - frame.y),
});
