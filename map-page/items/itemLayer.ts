import type { ScreenRect } from "../../types/mapMessages";
import type { Changes, ItemRef, Overlays, Snap } from "../../types/overlays";
import { addDiv } from "../dom";

import { worldSize } from "../viewport/projection";
import { createShapeLayer } from "../tiles/shapeLayer";
import type { ShapeWorker } from "../tiles/shapeWorker";
import type { Viewport } from "../viewport/viewport";
import type { ScreenPoint } from "../viewport/view";
import { transformLines, type AvoidedLines } from "./avoidedLines";
import { footprintItem, markerItem, towerItem, type Item } from "./items";
import { touchAt, touchedItems, touchedPoints } from "./hitTest";

export interface ItemLayer {
  update(overlays: Overlays): void;
  /** What a finger there may mean: markers, then towers, then footprints. */
  itemsAt(at: ScreenPoint): ItemRef[];
  /** The icons or corners of a group that are under a finger there. */
  pointsAt(at: ScreenPoint, group: ItemRef["group"]): Snap[];
  /** Moves labels off these lines on the screen. */
  avoidLines(lines: AvoidedLines): void;
  /** Whether a part of the screen, at rest, has no marker or label on it. */
  isClear(rect: ScreenRect): boolean;
  /** Once the screen shows every change so far, which may be at once. */
  whenPainted(listener: () => void): void;
}

/** Draws the groups that can hold hundreds of items: markers, towers and footprints. */
export function createItemLayer(
  element: HTMLElement,
  viewport: Viewport,
  worker: ShapeWorker,
): ItemLayer {
  // In the order that a touch prefers them.
  const groups: Record<ItemRef["group"], Map<string, Item>> = {
    markers: new Map(),
    towers: new Map(),
    footprints: new Map(),
  };

  const hasItems = () => Object.values(groups).some(({ size }) => size > 0);
  const layer = createShapeLayer(
    addDiv(element, "tile-pane items"),
    viewport,
    worker,
    "items",
    hasItems,
  );

  function apply<Overlay>(
    group: ItemRef["group"],
    changes: Changes<Overlay> | undefined,
    toItem: (overlay: Overlay) => Item,
  ) {
    if (!changes) return;
    const put = changes.put.map(toItem);
    // An edited item goes to the end, and so to the top.
    for (const id of [...changes.remove, ...put.map((item) => item.id)])
      groups[group].delete(id);
    for (const item of put) groups[group].set(item.id, item);
    worker.change({
      type: "changeItems",
      put,
      remove: changes.remove.map((id) => ({ group, id })),
    });
  }

  return {
    isClear: layer.isClear,
    whenPainted: layer.whenPainted,
    update({ markers, towers, footprints }) {
      apply("markers", markers, markerItem);
      apply("towers", towers, towerItem);
      apply("footprints", footprints, footprintItem);
      if (markers ?? towers ?? footprints) layer.repaint();
    },
    itemsAt(at) {
      const touch = touchAt(viewport.view(), at);
      return Object.values(groups)
        .flatMap((group) => touchedItems(group.values(), touch))
        .map(({ group, id }) => ({ group, id }));
    },
    pointsAt: (at, group) =>
      touchedPoints(groups[group].values(), touchAt(viewport.view(), at)),
    avoidLines(lines) {
      const view = viewport.view();
      const world = worldSize(view.zoom);
      const left =
        view.left - world * Math.floor((view.left + view.width / 2) / world);
      const scale = 2 ** view.zoom;
      const inWorld = transformLines(lines, ({ x, y }) => ({
        x: (left + x) / scale,
        y: (view.top + y) / scale,
      }));
      worker.change({ type: "avoidLines", lines: inWorld });
      layer.repaint();
    },
  };
}
