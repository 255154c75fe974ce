import type { Line } from "../geometry/lines";
import { worldSize } from "../viewport/projection";
import type { Item } from "./items";
import { createLabelLayout } from "./labelLayout";

import { shapeOf } from "./shapes";
import { createShapeTiles, type Shape } from "../tiles/shapeTiles";

/** The items and their labels, as drawn at one whole zoom. */
export function createZoomLevel(element: HTMLElement, level: number) {
  const tiles = createShapeTiles(element, level);
  const labels = createLabelLayout(tiles, worldSize(level));
  const shapes = new Map<Item, Shape>();

  return {
    follow: tiles.follow,
    release: tiles.release,
    isClear: labels.isClear,
    /** The lines are in world pixels at zoom 0. */
    avoidLines: (lines: Line[]) =>
      labels.avoidLines(
        lines.map((line) =>
          line.map(({ x, y }) => ({ x: x * 2 ** level, y: y * 2 ** level })),
        ),
      ),
    add(item: Item) {
      const shape = shapeOf(item, 2 ** level);
      shapes.set(item, shape);
      tiles.add(shape);
      if (item.group !== "footprints" && item.icon !== "public")
        labels.add(item, shape.box);
    },
    delete(item: Item) {
      tiles.delete(shapes.get(item)!);
      shapes.delete(item);
      if (item.group !== "footprints") labels.delete(item);
    },
    /** Shows what has been added and deleted. */
    refresh() {
      labels.arrange();
      tiles.refresh();
    },
  };
}
