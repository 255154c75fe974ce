import type { View } from "../viewport/view";

/**
 * A pinch stretches the tiles by up to this many zoom levels before they are drawn anew.
 * It is over a half, so that fingers that rest between two levels do not flip between them.
 */
const MOST_STRETCH = 0.6;

/** Gives a function that keeps one whole zoom's tiles under the view, and returns them. */
export function createLevelSwitch<
  Tiles extends { follow(view: View): void; release(): void },
>(tilesAt: (level: number) => Tiles) {
  let current: { level: number; tiles: Tiles } | undefined;
  return (view: View) => {
    if (!current || Math.abs(view.zoom - current.level) > MOST_STRETCH) {
      current?.tiles.release();
      const level = Math.round(view.zoom);
      current = { level, tiles: tilesAt(level) };
    }
    current.tiles.follow(view);
    return current.tiles;
  };
}
