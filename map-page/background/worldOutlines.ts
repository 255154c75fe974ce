import { clamp } from "es-toolkit";
import { addDiv, onChange } from "../dom";
import { createShapeLayer } from "../tiles/shapeLayer";
import type { ShapeWorker } from "../tiles/shapeWorker";
import type { Viewport } from "../viewport/viewport";

/** The outlines can be 10 km out, which is four pixels at zoom 6. */
const FADE_ZOOM = { from: 5, to: 8 };

/** Coasts and borders on the grid, at country scale, so that the map means something with no imagery. */
export function createWorldOutlines(
  element: HTMLElement,
  viewport: Viewport,
  worker: ShapeWorker,
) {
  const { from, to } = FADE_ZOOM;
  const pane = addDiv(element, "tile-pane world");
  const setOpacity = onChange(
    (opacity: string) => (pane.style.opacity = opacity),
  );
  viewport.onFrame(({ zoom }) =>
    setOpacity(clamp((to - zoom) / (to - from), 0, 1).toFixed(2)),
  );
  createShapeLayer(
    pane,
    viewport,
    worker,
    "outlines",
    (zoom) => viewport.isPlaced() && Math.round(zoom) < to,
  );
}
