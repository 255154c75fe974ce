import { worldSize } from "../viewport/projection";
import { type View } from "../viewport/view";
import type { ScreenRect } from "../../types/mapMessages";
import { grown, overlap, rectAt } from "../geometry/rects";
import type { Shape } from "./shapes";
import { createTile, type Tile } from "./tile";
import { TILE_SIZE } from "./tileCanvas";

/** A tile is kept until it is this far out of view, so that a trembling finger repaints nothing. */
const KEEP_MARGIN = 48;
/** CSS positions are single precision, so tiles are placed from an origin no farther than this. */
const ORIGIN_REACH = 100_000;

/** Every shape at one whole zoom, painted on tiles that follow the viewport by one CSS transform. */
export function createTileGrid(element: HTMLElement, level: number) {
  const worldWidth = worldSize(level);
  const shapes = new Set<Shape>();
  const tiles = new Map<string, Tile>();
  let origin = { left: Infinity, top: Infinity };

  function dropTiles(isDropped: (tile: Tile) => boolean = () => true) {
    for (const [key, tile] of tiles) {
      if (!isDropped(tile)) continue;
      tile.release();
      tiles.delete(key);
    }
  }

  function addTile(left: number, top: number) {
    const frame = rectAt(left, top, TILE_SIZE, TILE_SIZE);
    const tile = createTile(frame, worldWidth, (canvas) => {
      canvas.style.left = `${left - origin.left}px`;
      canvas.style.top = `${top - origin.top}px`;
      element.append(canvas);
    });
    for (const shape of shapes) tile.add(shape);
    tile.refresh();
    return tile;
  }

  function cover(seen: ScreenRect) {
    const first = {
      left: Math.floor(seen.x / TILE_SIZE) * TILE_SIZE,
      top: Math.floor(seen.y / TILE_SIZE) * TILE_SIZE,
    };
    const strayed = Math.hypot(seen.x - origin.left, seen.y - origin.top);
    if (strayed > ORIGIN_REACH) {
      dropTiles();
      origin = first;
    }
    const kept = grown(seen, KEEP_MARGIN);
    // Tiles belong to one copy of the world, so here it must not wrap.
    dropTiles(({ frame }) => !overlap(frame, kept));
    for (let top = first.top; top < seen.y + seen.height; top += TILE_SIZE) {
      for (
        let left = first.left;
        left < seen.x + seen.width;
        left += TILE_SIZE
      ) {
        const key = `${left},${top}`;
        if (!tiles.has(key)) tiles.set(key, addTile(left, top));
      }
    }
  }

  return {
    add(shape: Shape) {
      shapes.add(shape);
      for (const tile of tiles.values()) tile.add(shape);
    },
    delete(shape: Shape) {
      shapes.delete(shape);
      for (const tile of tiles.values()) tile.delete(shape);
    },
    refresh() {
      for (const tile of tiles.values()) tile.refresh();
    },
    follow({ zoom, left, top, width, height }: View) {
      const scale = 2 ** (zoom - level);
      cover(rectAt(left / scale, top / scale, width / scale, height / scale));
      // Between device pixels, a canvas is blurred.
      const [x, y] = [origin.left * scale - left, origin.top * scale - top].map(
        (offset) => Math.round(offset * devicePixelRatio) / devicePixelRatio,
      );
      element.style.transform = `translate(${x}px,${y}px) scale(${scale})`;
    },
    release: () => dropTiles(),
  };
}
