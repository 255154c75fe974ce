import { createTileGrid } from "../tiles/tileGrid";
import { worldSize } from "../viewport/projection";
import type { View } from "../viewport/view";
import type { Shape } from "./shapes";
import { createTile } from "./tile";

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
