import type { ScreenRect } from "../../types/mapMessages";
import { grown, overlap, rectAt } from "../geometry/rects";
import type { View } from "../viewport/view";
import { TILE_SIZE } from "./tileCanvas";

/** A tile is kept until it is this far out of view, so that a trembling finger repaints nothing. */
const KEEP_MARGIN = 48;
/** CSS positions are single precision, so tiles are placed from an origin no farther than this. */
const ORIGIN_REACH = 100_000;

/** Puts a tile's canvas in its place. */
export type Mount = (canvas: HTMLCanvasElement) => void;

interface GridTile {
  /** In world pixels at the grid's zoom. */
  frame: ScreenRect;
  release(): void;
}

/** The tiles of one whole zoom, which follow the viewport by one CSS transform. */
export function createTileGrid<Tile extends GridTile>(
  element: HTMLElement,
  level: number,
  createTile: (frame: ScreenRect, mount: Mount) => Tile,
) {
  const tiles = new Map<string, Tile>();
  let origin = { left: Infinity, top: Infinity };

  function dropTiles(isDropped: (tile: Tile) => boolean = () => true) {
    for (const [key, tile] of tiles) {
      if (!isDropped(tile)) continue;
      tile.release();
      tiles.delete(key);
    }
  }

  const newTile = (left: number, top: number) =>
    createTile(rectAt(left, top, TILE_SIZE, TILE_SIZE), (canvas) => {
      canvas.style.left = `${left - origin.left}px`;
      canvas.style.top = `${top - origin.top}px`;
      element.append(canvas);
    });

  function coverRect(seen: ScreenRect, kept: ScreenRect) {
    const first = {
      left: Math.floor(seen.x / TILE_SIZE) * TILE_SIZE,
      top: Math.floor(seen.y / TILE_SIZE) * TILE_SIZE,
    };
    const strayed = Math.hypot(seen.x - origin.left, seen.y - origin.top);
    if (strayed > ORIGIN_REACH) {
      dropTiles();
      origin = first;
    }
    // Tiles belong to one copy of the world, so here it must not wrap.
    dropTiles(({ frame }) => !overlap(frame, kept));
    for (let top = first.top; top < seen.y + seen.height; top += TILE_SIZE) {
      for (
        let left = first.left;
        left < seen.x + seen.width;
        left += TILE_SIZE
      ) {
        const key = `${left},${top}`;
        if (!tiles.has(key)) tiles.set(key, newTile(left, top));
      }
    }
  }

  return {
    tiles: () => tiles.values(),
    /** Makes the tiles within `aheadPx` of the view, and drops those well beyond `keptPx`. */
    cover(
      { zoom, left, top, width, height }: View,
      aheadPx = 0,
      keptPx = aheadPx,
    ) {
      const scale = 2 ** (zoom - level);
      const seen = rectAt(
        left / scale,
        top / scale,
        width / scale,
        height / scale,
      );
      coverRect(grown(seen, aheadPx), grown(seen, keptPx + KEEP_MARGIN));
    },
    /** Slides and stretches the tiles that there are. */
    align({ zoom, left, top }: View) {
      const scale = 2 ** (zoom - level);
      // Between device pixels, a canvas is blurred.
      const [x, y] = [origin.left * scale - left, origin.top * scale - top].map(
        (offset) => Math.round(offset * devicePixelRatio) / devicePixelRatio,
      );
      element.style.transform = `translate(${x}px,${y}px) scale(${scale})`;
    },
    release: () => dropTiles(),
  };
}
