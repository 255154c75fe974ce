import type { ScreenRect } from "../../types/mapMessages";
import type { Changes, ItemRef, Overlays } from "../../types/overlays";
import type { Viewport } from "../viewport/viewport";
import type { ScreenPoint, View } from "../viewport/view";
import { footprintItem, markerItem, towerItem, type Item } from "./items";
import { touchAt, touchedItem } from "./hitTest";
import { createZoomLevel } from "./zoomLevel";

export interface ItemLayer {
  update(overlays: Overlays): void;
  /** What a finger there means: a marker before a tower, and a tower before a footprint. */
  itemAt(at: ScreenPoint): ItemRef | null;
  /** Whether a part of the screen, at rest, has no marker or label on it. */
  isClear(rect: ScreenRect): boolean;
}

/**
 * A pinch stretches the tiles by up to this many zoom levels before they are drawn anew.
 * It is over a half, so that fingers that rest between two levels do not flip between them.
 */
const MOST_STRETCH = 0.6;

/** Draws the groups that can hold hundreds of items: markers, towers and footprints. */
export function createItemLayer(
  element: HTMLElement,
  viewport: Viewport,
): ItemLayer {
  const pane = element.appendChild(document.createElement("div"));
  pane.className = "items";
  pane.style.cssText =
    "position:absolute;left:0;top:0;transform-origin:0 0;will-change:transform;pointer-events:none";

  // In the order that a touch prefers them.
  const groups: Record<ItemRef["group"], Map<string, Item>> = {
    markers: new Map(),
    towers: new Map(),
    footprints: new Map(),
  };

  function zoomLevelFor({ zoom }: View) {
    const fresh = createZoomLevel(pane, Math.round(zoom));
    for (const group of Object.values(groups)) group.forEach(fresh.add);
    fresh.refresh();
    return fresh;
  }

  let zoomLevel = zoomLevelFor(viewport.view());

  function follow(view: View) {
    if (Math.abs(view.zoom - zoomLevel.level) > MOST_STRETCH) {
      zoomLevel.release();
      zoomLevel = zoomLevelFor(view);
    }
    zoomLevel.follow(view);
  }

  follow(viewport.view());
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
    itemAt(at) {
      const touch = touchAt(viewport.view(), at);
      for (const group of Object.values(groups)) {
        const item = touchedItem(group.values(), touch);
        if (item) return { group: item.group, id: item.id };
      }
      return null;
    },
  };
}
