import type { ScreenRect } from "../../types/mapMessages";
import { createTileGrid } from "./tileGrid";
import { worldSize } from "../viewport/projection";
import type { View } from "../viewport/view";

import type { Context } from "./repaint";
import { createTile } from "./shapeTile";

/** Something to paint, in world pixels at one whole zoom. */
export interface Shape {
  box: ScreenRect;
  /** Higher layers cover lower ones. */
  layer: number;
  /** `frame` is the part of the world that the canvas shows. */
  paint(context: Context, frame: ScreenRect): void;
}

/** Every shape at one whole zoom, painted on tiles. */
export function createShapeTiles(element: HTMLElement, level: number) {
  const shapes = new Set<Shape>();
  const grid = createTileGrid(element, level, (frame, mount) => {
    const tile = createTile(frame, worldSize(level), mount);
    for (const shape of shapes) tile.add(shape);
    tile.refresh();
    return tile;
  });

  return {
    add(shape: Shape) {
      shapes.add(shape);
      for (const tile of grid.tiles()) tile.add(shape);
    },
    delete(shape: Shape) {
      shapes.delete(shape);
      for (const tile of grid.tiles()) tile.delete(shape);
    },
    refresh() {
      for (const tile of grid.tiles()) tile.refresh();
    },
    follow(view: View) {
      grid.cover(view);
      grid.align(view);
    },
    release: grid.release,
  };
}
