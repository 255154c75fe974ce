import type { ScreenRect } from "../../types/mapMessages";
import { onChange } from "../dom";
import { overlapWrapped } from "../geometry/worldWrap";
import { worldSize } from "../viewport/projection";
import type { View } from "../viewport/view";
import type { Viewport } from "../viewport/viewport";
import type { PaintedShapes, SceneName } from "./shapeJobs";
import type { ShapeWorker } from "./shapeWorker";
import { createTileImage } from "./tileCanvas";
import { createTileGrid, type Mount } from "./tileGrid";

/**
 * A pinch stretches the tiles by up to this many zoom levels before others are asked for.
 * It is over a half, so that fingers that rest between two levels do not flip between them.
 */
const MOST_STRETCH = 0.6;
/** Until those come, the old ones stay, unless the zoom has jumped by more than this. */
const MOST_STRETCH_MEANWHILE = 2;
/** Tiles this near the view are painted too, so that a gesture finds them ready. */
const AHEAD_PX = 64;

function createTile(frame: ScreenRect, mount: Mount) {
  const image = createTileImage(mount);
  const tile = {
    frame,
    isPainted: false,
    taken: [] as ScreenRect[],
    release: image.release,
    show({ bitmap, taken }: PaintedShapes) {
      image.show(bitmap);
      tile.taken = taken;
      tile.isPainted = true;
    },
  };
  return tile;
}

const createLevel = (pane: HTMLElement, level: number) => ({
  level,
  ...createTileGrid(pane, level, createTile),
});

/** Keeps one of the worker's scenes under the view, on the tiles of one whole zoom. */
export function createShapeLayer(
  pane: HTMLElement,
  viewport: Viewport,
  worker: ShapeWorker,
  scene: SceneName,
  isDrawnAt: (zoom: number) => boolean,
) {
  const showBusy = onChange((isBusy: boolean) =>
    pane.setAttribute("aria-busy", String(isBusy)),
  );
  let shown: ReturnType<typeof createLevel> | null = null;
  let isPainting = false;
  let hasChanged = false;
  const onPainted: (() => void)[] = [];

  const shownWithin = (stretch: number, { zoom }: View) =>
    shown && Math.abs(zoom - shown.level) <= stretch ? shown : null;

  function replaceShown(next: typeof shown) {
    if (next !== shown) shown?.release();
    shown = next;
  }

  function paintWhatIsMissing(view: View) {
    const grid =
      shownWithin(MOST_STRETCH, view) ??
      createLevel(pane, Math.round(view.zoom));
    // A new level's view comes first, and a pinch inwards uncovers nothing.
    const looksAhead = grid === shown && view.zoom <= grid.level;
    grid.cover(view, looksAhead ? AHEAD_PX : 0, AHEAD_PX);
    const tiles = [...grid.tiles()];
    if (!hasChanged && tiles.every(({ isPainted }) => isPainted)) return;

    hasChanged = false;
    isPainting = true;
    worker.paint(
      {
        type: "paint",
        scene,
        level: grid.level,
        tiles: tiles.map(({ frame, isPainted }) => ({ frame, isPainted })),
      },
      (painted) => {
        isPainting = false;
        replaceShown(grid);
        for (const each of painted) tiles[each.index]!.show(each);
        follow(viewport.view());
      },
    );
  }

  function follow(view: View) {
    const isDrawn = isDrawnAt(view.zoom);
    replaceShown(isDrawn ? shownWithin(MOST_STRETCH_MEANWHILE, view) : null);
    if (isDrawn && !isPainting) paintWhatIsMissing(view);
    shown?.align(view);
    showBusy(isPainting);
    if (!isPainting) onPainted.splice(0).forEach((listener) => listener());
  }

  viewport.onFrame(follow);
  viewport.onRest(follow);

  return {
    /** Call after telling the worker of a change. */
    repaint() {
      hasChanged = true;
      follow(viewport.view());
    },
    /** Once the screen shows every change so far, which may be at once. */
    whenPainted(listener: () => void) {
      if (isPainting) onPainted.push(listener);
      else listener();
    },
    /** Whether labels may use a part of the screen, at rest. */
    isClear(rect: ScreenRect) {
      const view = viewport.view();
      const inWorld = { ...rect, x: rect.x + view.left, y: rect.y + view.top };
      const isMet = (other: ScreenRect) =>
        overlapWrapped(other, inWorld, worldSize(view.zoom));
      return ![...(shownWithin(0, view)?.tiles() ?? [])].some(
        ({ frame, taken }) => isMet(frame) && taken.some(isMet),
      );
    },
  };
}
