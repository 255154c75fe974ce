import type { FootprintOverlay, MarkerOverlay } from "../../types/overlays";
import type { Send } from "../bridge";
import { toScreen } from "../viewport/view";
import { paintFootprint, paintIcon } from "../items/paint";
import { clipOutline } from "../geometry/clip";
import { contains } from "../geometry/rects";
import { paintName, paintRings, windowOf } from "./paint";
import type { ToolShape } from "./toolShape";

const MARKER_RING_RADIUS = 21;

export const selectedMarker = (
  { id, type, label, lat, lon }: MarkerOverlay,
  send: Send,
): ToolShape => ({
  ref: { group: "markers", id },
  points: [{ lat, lon }],
  paint(context, view, [place]) {
    const at = toScreen(view, place!);
    paintRings(context, [at], MARKER_RING_RADIUS);
    paintIcon(context, type, at.x, at.y);
    paintName(context, label.trim(), at, MARKER_RING_RADIUS + 5);
  },
  onDrop: ({ point }) => send({ type: "markerDrag", id, point }),
});

export const selectedFootprint = (
  { id, corners, highlighted }: FootprintOverlay,
  send: Send,
): ToolShape => ({
  ref: { group: "footprints", id },
  points: corners,
  paint(context, view, places) {
    const points = places.map((place) => toScreen(view, place));
    const window = windowOf(view);
    paintFootprint(context, clipOutline(points, window), highlighted);
    paintRings(
      context,
      points.filter((at) => contains(window, at)),
    );
  },
  onDrop: ({ index, point }) => send({ type: "cornerDrag", id, index, point }),
  onLongPress: (index) => send({ type: "cornerLongPress", id, index }),
});
