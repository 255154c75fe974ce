import type { LatLon } from "../../types/geo";
import type { Overlays } from "../../types/overlays";
import { MIN_CORNERS } from "../../types/project";
import type { Send } from "../bridge";
import type { ViewportControls } from "../viewport/viewport";
import {
  fromScreen,
  toScreen,
  type ScreenPoint,
  type View,
} from "../viewport/view";
import { PIXEL_RATIO } from "../tiles/repaint";
import { presence } from "../dom";
import type { DragTarget } from "../gestures/presses";
import { pixelDistance, shifted } from "../geometry/lines";
import {
  selectedFootprint,
  selectedMarker,
  type SelectedItem,
} from "./selectedItem";
import { measureGuide, outlineGuide, type Guide } from "./guides";
import { paintDeleteMark } from "./paint";

const REACH_PX = 26;

export type ToolLayer = ReturnType<typeof createToolLayer>;

/** The active tool's own canvas. A drag here repaints no tiles. */
export function createToolLayer(
  element: HTMLElement,
  viewport: ViewportControls,
  send: Send,
) {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d")!;
  const show = presence(element, canvas);
  const guides: Partial<Record<"measure" | "outline", Guide | null>> = {};
  const items: Partial<Record<"marker" | "footprint", SelectedItem | null>> =
    {};
  /** Kept apart from the item, so that an update from the app never moves what is under the finger. */
  let dragged: { index: number; point: LatLon } | null = null;

  /** The corner that lifting the finger would delete. */
  let heldCorner: LatLon | undefined;

  const selected = () => items.marker ?? items.footprint;

  const screenPoints = (view: View, { points }: SelectedItem) =>
    points.map((point, index) =>
      toScreen(view, index === dragged?.index ? dragged.point : point),
    );

  function draw(view = viewport.view()) {
    const item = selected();
    const guide = guides.measure ?? guides.outline;
    show(Boolean(item ?? guide));
    if (!item && !guide) return;

    const [width, height] = [
      view.width * PIXEL_RATIO,
      view.height * PIXEL_RATIO,
    ];
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, { width, height }).style.width = `${view.width}px`;
    }
    context.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, 0, 0);
    context.clearRect(0, 0, view.width, view.height);
    guide?.(context, view);
    item?.paint(context, view, screenPoints(view, item));
    if (heldCorner) paintDeleteMark(context, toScreen(view, heldCorner));
  }

  function handleAt(at: ScreenPoint) {
    const item = selected();
    if (!item) return null;
    const [nearest] = screenPoints(viewport.view(), item)
      .map((from, index) => ({
        item,
        index,
        from,
        gap: pixelDistance(from, at),
      }))
      .filter(({ gap }) => gap <= REACH_PX)
      .sort((a, b) => a.gap - b.gap);
    return nearest ?? null;
  }

  function dragTo(to: typeof dragged) {
    dragged = to;
    draw();
  }

  function dragTargetAt(at: ScreenPoint): DragTarget | null {
    const handle = handleAt(at);
    if (!handle) return null;
    const { item, index, from } = handle;
    const after = (travel: ScreenPoint) =>
      fromScreen(viewport.view(), shifted(from, travel));
    return {
      onMove: (travel) => dragTo({ index, point: after(travel) }),
      onCancel: () => dragTo(null),
      onDrop(travel) {
        // It stays where it was dropped while the app takes the edit up.
        item.points[index] = after(travel);
        item.onDrop(index, after(travel));
        dragTo(null);
      },
      ...(item.onLongPress && {
        onLongPress: () => item.onLongPress?.(index),
        onHold(isHeld: boolean) {
          heldCorner =
            isHeld && item.points.length > MIN_CORNERS
              ? item.points[index]
              : undefined;
          draw();
        },
      }),
    };
  }

  viewport.onFrame(draw);
  viewport.addDragTargets(dragTargetAt);

  return {
    selectedId: () => selected()?.ref.id,
    itemAt: (at: ScreenPoint) => handleAt(at)?.item.ref ?? null,
    update({
      measure,
      outline,
      selectedMarker: marker,
      selectedFootprint: footprint,
    }: Overlays) {
      if (measure !== undefined)
        guides.measure = measure && measureGuide(measure);
      if (outline !== undefined)
        guides.outline = outline && outlineGuide(outline);
      if (marker !== undefined)
        items.marker = marker && selectedMarker(marker, send);
      if (footprint !== undefined)
        items.footprint = footprint && selectedFootprint(footprint, send);
      draw();
    },
  };
}
