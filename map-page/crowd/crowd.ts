import type { Changes, ItemRef, Overlays } from "../../types/overlays";
import type { Camera } from "../camera/camera";
import type { ScreenPoint, View } from "../camera/view";
import { footprintItem, markerItem, towerItem, type Item } from "./items";
import { touchAt, touchedItem } from "./picking";
import { createScene } from "./scene";

export interface Crowd {
  update(overlays: Overlays): void;
  /** What a finger there means: a marker before a tower, and a tower before a footprint. */
  itemAt(at: ScreenPoint): ItemRef | null;
}

/**
 * A pinch stretches the scene by up to this many zoom levels before it is drawn anew.
 * It is over a half, so that fingers that rest between two levels do not flip between them.
 */
const MOST_STRETCH = 0.6;

/** Draws the groups that can hold hundreds of items: markers, towers and footprints. */
export function createCrowd(element: HTMLElement, camera: Camera): Crowd {
  const pane = element.appendChild(document.createElement("div"));
  pane.className = "crowd";
  pane.style.cssText =
    "position:absolute;left:0;top:0;transform-origin:0 0;will-change:transform;pointer-events:none";

  // In the order that a touch prefers them.
  const groups: Record<ItemRef["group"], Map<string, Item>> = {
    markers: new Map(),
    towers: new Map(),
    footprints: new Map(),
  };

  function sceneFor({ zoom }: View) {
    const fresh = createScene(pane, Math.round(zoom));
    for (const group of Object.values(groups)) group.forEach(fresh.add);
    fresh.refresh();
    return fresh;
  }

  let scene = sceneFor(camera.view());

  function follow(view: View) {
    if (Math.abs(view.zoom - scene.level) > MOST_STRETCH) {
      scene.release();
      scene = sceneFor(view);
    }
    scene.follow(view);
  }

  follow(camera.view());
  camera.onFrame(follow);
  camera.onRest(follow);

  function apply<Overlay extends { id: string }>(
    group: Map<string, Item>,
    changes: Changes<Overlay> | undefined,
    toItem: (overlay: Overlay) => Item,
  ) {
    function remove(id: string) {
      const item = group.get(id);
      if (item) scene.delete(item);
      group.delete(id);
    }
    changes?.remove.forEach(remove);
    for (const item of changes?.put.map(toItem) ?? []) {
      remove(item.id);
      group.set(item.id, item);
      scene.add(item);
    }
  }

  return {
    update({ markers, towers, footprints }) {
      apply(groups.markers, markers, markerItem);
      apply(groups.towers, towers, towerItem);
      apply(groups.footprints, footprints, footprintItem);
      scene.refresh();
    },
    itemAt(at) {
      const touch = touchAt(camera.view(), at);
      for (const group of Object.values(groups)) {
        const item = touchedItem(group.values(), touch);
        if (item) return { group: item.group, id: item.id };
      }
      return null;
    },
  };
}
