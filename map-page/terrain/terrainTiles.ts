import type { ScreenRect } from "../../types/mapMessages";
import { addDiv } from "../dom";
import { shifted } from "../geometry/lines";
import { overlap, rectAt } from "../geometry/rects";
import { createTileImage } from "../tiles/tileCanvas";
import { createTileGrid, type Mount } from "../tiles/tileGrid";
import { fromWorld, worldSize } from "../viewport/projection";
import type { View } from "../viewport/view";
import type { JobTile, LabelPosition, PaintedTile, TileGround } from "./jobs";

function groundUnder({ x, y, width, height }: ScreenRect, level: number) {
  const longitude = (at: number) => (at / worldSize(level) - 0.5) * 360;
  const latitude = (down: number) => fromWorld(0, y + down * height, level).lat;
  return {
    west: longitude(x),
    east: longitude(x + width),
    latitudes: [latitude(0), latitude(0.5), latitude(1)],
  } satisfies TileGround;
}

function createTile(frame: ScreenRect, level: number, mount: Mount) {
  const image = createTileImage(mount);
  const ground = groundUnder(frame, level);

  const tile = {
    frame,
    /** Undefined while the tile waits to be painted. */
    steepness: undefined as number | undefined,
    /** In world pixels. */
    labelPositions: [] as LabelPosition[],
    forJob: ({ left, top, width, height }: View): JobTile => ({
      ground,
      steepness: tile.steepness,
      isInView: overlap(frame, rectAt(left, top, width, height)),
    }),
    show({ steepness, bitmap, labelPositions }: PaintedTile) {
      image.show(bitmap);
      tile.steepness = steepness;
      tile.labelPositions = labelPositions.map((position) => ({
        ...position,
        ...shifted(position, frame),
      }));
    },
    release: image.release,
  };
  return tile;
}

export type TerrainTile = ReturnType<typeof createTile>;
export type TerrainTiles = ReturnType<typeof createTerrainTiles>;

/** The terrain's tiles at one whole zoom. */
export function createTerrainTiles(parent: HTMLElement, level: number) {
  const pane = addDiv(parent, "tile-pane");
  const grid = createTileGrid(pane, level, (frame, mount) =>
    createTile(frame, level, mount),
  );
  return {
    level,
    all: () => [...grid.tiles()],
    cover: grid.cover,
    align: grid.align,
    remove() {
      grid.release();
      pane.remove();
    },
  };
}
