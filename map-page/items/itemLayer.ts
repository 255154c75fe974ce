import type { ScreenRect } from "../../types/mapMessages";
import type { Changes, ItemRef, Overlays, Snap } from "../../types/overlays";
import { addDiv } from "../dom";
import type { Line } from "../geometry/lines";
import { worldSize } from "../viewport/projection";
import { createLevelSwitch } from "../tiles/levelSwitch";
import type { Viewport } from "../viewport/viewport";
import type { ScreenPoint, View } from "../viewport/view";
import { footprintItem, markerItem, towerItem, type Item } from "./items";
import { touchAt, touchedItems, touchedPoints } from "./hitTest";
import { createZoomLevel } from "./zoomLevel";

export interface ItemLayer {
  update(overlays: Overlays): void;
  /** What a finger there may mean: markers, then towers, then footprints. */
  itemsAt(at: ScreenPoint): ItemRef[];
  /** The icons or corners of a group that are under a finger there. */
  pointsAt(at: ScreenPoint, group: ItemRef["group"]): Snap[];
  /** Moves labels off these lines on the screen. */
  avoidLines(lines: Line[]): void;
  /** Whether a part of the screen, at rest, has no marker or label on it. */
  isClear(rect: ScreenRect): boolean;
}

/** Draws the groups that can hold hundreds of items: markers, towers and footprints. */
export function createItemLayer(
  element: HTMLElement,
  viewport: Viewport,
): ItemLayer {
  const pane = addDiv(element, "tile-pane items");

  // In the order that a touch prefers them.
  const groups: Record<ItemRef["group"], Map<string, Item>> = {
    markers: new Map(),
    towers: new Map(),
    footprints: new Map(),
  };

  /** In world pixels at zoom 0. */
  let avoided: Line[] = [];

  const switchLevel = createLevelSwitch((level) => {
    const fresh = createZoomLevel(pane, level);
    fresh.avoidLines(avoided);
    for (const group of Object.values(groups)) group.forEach(fresh.add);
    fresh.refresh();
    return fresh;
  });
  let zoomLevel = switchLevel(viewport.view());
  const follow = (view: View) => (zoomLevel = switchLevel(view));
  viewport.onFrame(follow);
  viewport.onRest(follow);

  function apply<Overlay extends { id: string }>(
    group: Map<string, Item>,
    changes: Changes<Overlay> | undefined,
    toItem: (overlay: Overlay) => Item,
  ) {
    function remove(id: string) {
      const item = group.get(id);
      if (item) zoomLevel.delete(item);
      group.delete(id);
    }
    changes?.remove.forEach(remove);
    for (const item of changes?.put.map(toItem) ?? []) {
      remove(item.id);
      group.set(item.id, item);
      zoomLevel.add(item);
    }
  }

  return {
    update({ markers, towers, footprints }) {
      apply(groups.markers, markers, markerItem);
      apply(groups.towers, towers, towerItem);
      apply(groups.footprints, footprints, footprintItem);
      zoomLevel.refresh();
    },
    isClear(rect) {
      const { left, top } = viewport.view();
      return zoomLevel.isClear({ ...rect, x: rect.x + left, y: rect.y + top });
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
      avoided = lines.map((line) =>
        line.map(({ x, y }) => ({
          x: (left + x) / scale,
          y: (view.top + y) / scale,
        })),
      );
      zoomLevel.avoidLines(avoided);
      zoomLevel.refresh();
    },
  };
}
