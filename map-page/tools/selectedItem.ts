import type { LatLon } from "../../types/geo";
import type {
  FootprintOverlay,
  ItemRef,
  MarkerOverlay,
} from "../../types/overlays";
import type { Send } from "../bridge";
import { type ScreenPoint, type View } from "../viewport/view";
import { paintFootprint, paintIcon } from "../items/paint";
import { clipOutline } from "../geometry/clip";
import { contains } from "../geometry/rects";
import { paintName, paintRings, windowOf } from "./paint";

const MARKER_RING_RADIUS = 21;

/** The marker or footprint being edited, as points that a finger can move. */
export interface SelectedItem {
  ref: ItemRef;
  points: LatLon[];
  paint(
    context: CanvasRenderingContext2D,
    view: View,
    points: ScreenPoint[],
  ): void;
  onDrop(index: number, point: LatLon): void;
  onLongPress?(index: number): void;
}

export const selectedMarker = (
  { id, type, label, lat, lon }: MarkerOverlay,
  send: Send,
): SelectedItem => ({
  ref: { group: "markers", id },
  points: [{ lat, lon }],
  paint(context, _view, [at]) {
    if (!at) return;
    paintRings(context, [at], MARKER_RING_RADIUS);
    paintIcon(context, type, at.x, at.y);
    paintName(context, label.trim(), at, MARKER_RING_RADIUS + 5);
  },
  onDrop: (_index, point) => send({ type: "markerDrag", id, point }),
});

export const selectedFootprint = (
  { id, corners, highlighted }: FootprintOverlay,
  send: Send,
): SelectedItem => ({
  ref: { group: "footprints", id },
  points: corners,
  paint(context, view, points) {
    const window = windowOf(view);
    paintFootprint(context, clipOutline(points, window), highlighted);
    paintRings(
      context,
      points.filter((at) => contains(window, at)),
    );
  },
  onDrop: (index, point) => send({ type: "cornerDrag", id, index, point }),
  onLongPress: (index) => send({ type: "cornerLongPress", id, index }),
});
