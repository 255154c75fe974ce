import type { ScreenRect } from "../../../types/mapMessages";
import type { ItemRef } from "../../../types/overlays";
import {
  NO_LINES,
  transformLines,
  type AvoidedLines,
} from "../../items/avoidedLines";
import type { Item } from "../../items/items";
import { worldSize } from "../../viewport/projection";
import { shapeOf } from "./itemShapes";
import { createLabelLayout } from "./labelLayout";
import type { Scene, SceneLevel, Shape } from "./scene";

/** The items and their labels, as drawn at one whole zoom. */
function createZoomLevel(level: number) {
  const scale = 2 ** level;
  const shapes = new Set<Shape>();
  const changed: ScreenRect[] = [];
  const drawn = {
    add(shape: Shape) {
      shapes.add(shape);
      changed.push(shape.box);
    },
    delete(shape: Shape) {
      shapes.delete(shape);
      changed.push(shape.box);
    },
  };
  const labels = createLabelLayout(drawn, worldSize(level));
  const itemShapes = new Map<Item, Shape>();

  return {
    level,
    avoidLines: (lines: AvoidedLines) =>
      labels.avoidLines(
        transformLines(lines, ({ x, y }) => ({ x: x * scale, y: y * scale })),
      ),
    add(item: Item) {
      const shape = shapeOf(item, scale);
      itemShapes.set(item, shape);
      drawn.add(shape);
      if (item.group !== "footprints" && shape.blocksLabels)
        labels.add(item, shape.box);
    },
    delete(item: Item) {
      drawn.delete(itemShapes.get(item)!);
      itemShapes.delete(item);
      if (item.group !== "footprints") labels.delete(item);
    },
    arrange(): SceneLevel {
      labels.arrange();
      return { shapes: [...shapes], changed: changed.splice(0) };
    },
  };
}

const keyOf = ({ group, id }: ItemRef) => `${group} ${id}`;

/** The worker's copy of the markers, towers and footprints. */
export function createItemScene() {
  const items = new Map<string, Item>();
  let avoided = NO_LINES;
  let current: ReturnType<typeof createZoomLevel> | undefined;

  function remove(ref: ItemRef) {
    const item = items.get(keyOf(ref));
    if (item) current?.delete(item);
    items.delete(keyOf(ref));
  }

  const scene: Scene = (level) => {
    if (current?.level !== level) {
      current = createZoomLevel(level);
      current.avoidLines(avoided);
      items.forEach(current.add);
    }
    return current.arrange();
  };

  return {
    scene,
    change(put: Item[], removed: ItemRef[]) {
      removed.forEach(remove);
      for (const item of put) {
        remove(item);
        items.set(keyOf(item), item);
        current?.add(item);
      }
    },
    avoidLines(lines: AvoidedLines) {
      avoided = lines;
      current?.avoidLines(lines);
    },
  };
}
