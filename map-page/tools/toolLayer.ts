import type { LatLon } from "../../types/geo";
import type { Overlays } from "../../types/overlays";
import type { Send } from "../bridge";
import type { CameraControls } from "../camera/camera";
import {
  fromScreen,
  toScreen,
  type ScreenPoint,
  type View,
} from "../camera/view";
import { PIXEL_RATIO } from "../crowd/look";
import { presence } from "../dom";
import type { Grip } from "../gestures/presses";
import { gapBetween, shifted } from "../plane/lines";
import { selectedFootprint, selectedMarker, type HeldItem } from "./heldItem";
import { measureSketch, outlineSketch, type Sketch } from "./sketches";

const REACH_PX = 26;

/** The active tool's own canvas. A drag here repaints none of the crowd. */
export function createToolLayer(
  element: HTMLElement,
  camera: CameraControls,
  send: Send,
) {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d")!;
  const show = presence(element, canvas);
  const sketches: Partial<Record<"measure" | "outline", Sketch | null>> = {};
  const items: Partial<Record<"marker" | "footprint", HeldItem | null>> = {};
  /** Kept apart from the item, so that an update from the app never moves what is under the finger. */
  let carried: { index: number; point: LatLon } | null = null;

  const held = () => items.marker ?? items.footprint;

  const screenPoints = (view: View, { points }: HeldItem) =>
    points.map((point, index) =>
      toScreen(view, index === carried?.index ? carried.point : point),
    );

  function draw(view = camera.view()) {
    const item = held();
    const sketch = sketches.measure ?? sketches.outline;
    show(Boolean(item ?? sketch));
    if (!item && !sketch) return;

    const [width, height] = [
      view.width * PIXEL_RATIO,
      view.height * PIXEL_RATIO,
    ];
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, { width, height }).style.width = `${view.width}px`;
    }
    context.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, 0, 0);
    context.clearRect(0, 0, view.width, view.height);
    sketch?.(context, view);
    item?.paint(context, view, screenPoints(view, item));
  }

  function handleAt(at: ScreenPoint) {
    const item = held();
    if (!item) return null;
    const [nearest] = screenPoints(camera.view(), item)
      .map((from, index) => ({ item, index, from, gap: gapBetween(from, at) }))
      .filter(({ gap }) => gap <= REACH_PX)
      .sort((a, b) => a.gap - b.gap);
    return nearest ?? null;
  }

  function carry(to: typeof carried) {
    carried = to;
    draw();
  }

  function gripAt(at: ScreenPoint): Grip | null {
    const handle = handleAt(at);
    if (!handle) return null;
    const { item, index, from } = handle;
    const after = (travel: ScreenPoint) =>
      fromScreen(camera.view(), shifted(from, travel));
    return {
      onMove: (travel) => carry({ index, point: after(travel) }),
      onCancel: () => carry(null),
      onDrop(travel) {
        // It stays where it was dropped while the app takes the edit up.
        item.points[index] = after(travel);
        item.onDrop(index, after(travel));
        carry(null);
      },
      onLongPress: () => item.onLongPress?.(index),
    };
  }

  camera.onFrame(draw);
  camera.offerGrips(gripAt);

  return {
    itemAt: (at: ScreenPoint) => handleAt(at)?.item.ref ?? null,
    update({
      measure,
      outline,
      selectedMarker: marker,
      selectedFootprint: footprint,
    }: Overlays) {
      if (measure !== undefined)
        sketches.measure = measure && measureSketch(measure);
      if (outline !== undefined)
        sketches.outline = outline && outlineSketch(outline);
      if (marker !== undefined)
        items.marker = marker && selectedMarker(marker, send);
      if (footprint !== undefined)
        items.footprint = footprint && selectedFootprint(footprint, send);
      draw();
    },
  };
}
