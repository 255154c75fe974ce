import type { LatLon } from "../../types/geo";
import type { Overlays } from "../../types/overlays";
import { MIN_CORNERS } from "../../types/project";
import type { Send } from "../bridge";
import type { ViewportControls } from "../viewport/viewport";
import { fromScreen, toScreen, type ScreenPoint } from "../viewport/view";
import { PIXEL_RATIO } from "../tiles/pixelRatio";
import { presence } from "../dom";
import type { DragTarget } from "../gestures/presses";
import { pixelDistance, shifted } from "../geometry/lines";
import { selectedFootprint, selectedMarker } from "./selectedItem";
import type { SnapFinder } from "../snapping";
import { outlineGuide, type Guide } from "./guides";
import { measureLine } from "./measureLine";
import type { DraggedPoint, ToolShape } from "./toolShape";
import { paintDeleteMark } from "./paint";

const REACH_PX = 26;

export type ToolLayer = ReturnType<typeof createToolLayer>;

/** The active tool's own canvas. A drag here repaints no tiles. */
export function createToolLayer(
  element: HTMLElement,
  viewport: ViewportControls,
  snapAt: SnapFinder,
  send: Send,
  whenItemsPainted: (listener: () => void) => void,
) {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d")!;
  const show = presence(element, canvas);
  let guide: Guide | null = null;
  const items: Partial<
    Record<"marker" | "footprint" | "measure", ToolShape | null>
  > = {};
  /** Kept apart from the item, so that an update from the app never moves what is under the finger. */
  let dragged: DraggedPoint | null = null;

  /** An item that is no longer selected stays here until the tiles show it, or it would blink. */
  let deselected: ToolShape | null = null;

  /** The corner that lifting the finger would delete. */
  let heldCorner: LatLon | undefined;

  const selected = () => items.marker ?? items.footprint ?? items.measure;

  const placesOf = ({ points }: ToolShape) =>
    points.map((point, index) =>
      index === dragged?.index ? dragged.point : point,
    );

  function draw(view = viewport.view()) {
    const item = selected();
    const isDrawn = Boolean(item ?? guide ?? deselected);
    show(isDrawn);
    if (!isDrawn) return;

    const [width, height] = [
      view.width * PIXEL_RATIO,
      view.height * PIXEL_RATIO,
    ];
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, { width, height }).style.width = `${view.width}px`;
    }
    context.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, 0, 0);
    context.clearRect(0, 0, view.width, view.height);
    deselected?.paint(context, view, deselected.points, null);
    guide?.(context, view);
    item?.paint(context, view, placesOf(item), dragged);
    if (heldCorner) paintDeleteMark(context, toScreen(view, heldCorner));
  }

  function keepUntilPainted(item: ToolShape) {
    deselected = item;
    whenItemsPainted(() => {
      deselected = null;
      draw();
    });
  }

  function handleAt(at: ScreenPoint) {
    const item = selected();
    if (!item) return null;
    const view = viewport.view();
    const [nearest] = placesOf(item)
      .map((place) => toScreen(view, place))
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
    function after(travel: ScreenPoint): DraggedPoint {
      const to = shifted(from, travel);
      const snap = item.snaps && snapAt(to, "measureDrag");
      const point = snap?.point ?? fromScreen(viewport.view(), to);
      return { index, point, snap };
    }
    return {
      onMove: (travel) => dragTo(after(travel)),
      onCancel: () => dragTo(null),
      onDrop(travel) {
        // It stays where it was dropped while the app takes the edit up.
        const dropped = after(travel);
        item.points[index] = dropped.point;
        item.onDrop(dropped);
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
    selectedId: () => selected()?.ref?.id,
    isMeasuring: () => Boolean(items.measure),
    itemAt: (at: ScreenPoint) => handleAt(at)?.item.ref ?? null,
    update({
      measure,
      outline,
      selectedMarker: marker,
      selectedFootprint: footprint,
    }: Overlays) {
      const before = selected();
      if (measure !== undefined)
        items.measure = measure && measureLine(measure, send);
      if (outline !== undefined) guide = outline && outlineGuide(outline);
      if (marker !== undefined)
        items.marker = marker && selectedMarker(marker, send);
      if (footprint !== undefined)
        items.footprint = footprint && selectedFootprint(footprint, send);
      if (before?.ref && before.ref.id !== selected()?.ref?.id)
        keepUntilPainted(before);
      draw();
    },
  };
}
