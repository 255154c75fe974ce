import { worldSize } from "../camera/view";
import type { Item } from "./items";
import { createLabels } from "./labels";
import { shapeOf, type Shape } from "./shapes";
import { createSheet } from "./sheet";

/** The items and their labels, as drawn at one whole zoom. */
export function createScene(element: HTMLElement, level: number) {
  const sheet = createSheet(element, level);
  const labels = createLabels(sheet, worldSize(level));
  const shapes = new Map<Item, Shape>();

  return {
    level,
    follow: sheet.follow,
    release: sheet.release,
    add(item: Item) {
      const shape = shapeOf(item, 2 ** level);
      shapes.set(item, shape);
      sheet.add(shape);
      if (item.group !== "footprints" && item.icon !== "public")
        labels.add(item, shape.box);
    },
    delete(item: Item) {
      sheet.delete(shapes.get(item)!);
      shapes.delete(item);
      if (item.group !== "footprints") labels.delete(item);
    },
    /** Shows what has been added and deleted. */
    refresh() {
      labels.arrange();
      sheet.refresh();
    },
  };
}
