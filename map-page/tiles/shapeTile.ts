import type { ScreenRect } from "../../types/mapMessages";
import { grown, rectAt, union } from "../geometry/rects";
import { returnCanvas, takeCanvas, TILE_SIZE } from "./tileCanvas";
import type { Mount } from "./tileGrid";
import { overlapWrapped, shiftTowards } from "../geometry/worldWrap";
import type { Shape } from "./shapeTiles";
import { repaint } from "./repaint";

/** Antialiasing and snapping to pixels take paint this far past a shape's box. */
const BLEED = 1;

export type Tile = ReturnType<typeof createTile>;

/** One square of the world. It has a canvas only while something lies in it. */
export function createTile(
  frame: ScreenRect,
  worldWidth: number,
  mount: Mount,
) {
  const shapes = new Set<Shape>();
  const reach = grown(frame, BLEED);
  let canvas: HTMLCanvasElement | null = null;
  let stale: ScreenRect | null = null;

  /** The frame, in the copy of the world where this shape is. */
  function frameFor({ box }: Shape) {
    const shift = shiftTowards(box, frame, worldWidth);
    return rectAt(frame.x - shift, frame.y, TILE_SIZE, TILE_SIZE);
  }

  function markStale(shape: Shape) {
    const { x, y, width, height } = grown(shape.box, BLEED);
    const origin = frameFor(shape);
    const left = Math.max(0, Math.floor(x - origin.x));
    const top = Math.max(0, Math.floor(y - origin.y));
    const right = Math.min(TILE_SIZE, Math.ceil(x + width - origin.x));
    const bottom = Math.min(TILE_SIZE, Math.ceil(y + height - origin.y));
    const area = rectAt(left, top, right - left, bottom - top);
    stale = stale ? union(stale, area) : area;
  }

  function paint(target: HTMLCanvasElement, area: ScreenRect) {
    const inWorld = grown(
      { ...area, x: frame.x + area.x, y: frame.y + area.y },
      BLEED,
    );
    const touched = [...shapes]
      .filter(({ box }) => overlapWrapped(box, inWorld, worldWidth))
      .sort((a, b) => a.layer - b.layer);
    repaint(target, area, (context) => {
      for (const shape of touched) shape.paint(context, frameFor(shape));
    });
  }

  function release() {
    if (!canvas) return;
    returnCanvas(canvas);
    canvas = null;
  }

  return {
    frame,
    release,
    add(shape: Shape) {
      if (!overlapWrapped(shape.box, reach, worldWidth)) return;
      shapes.add(shape);
      if (canvas) markStale(shape);
    },
    delete(shape: Shape) {
      if (shapes.delete(shape)) markStale(shape);
    },
    /** Repaints what has changed, and no more. */
    refresh() {
      if (shapes.size === 0) release();
      else if (!canvas) {
        canvas = takeCanvas();
        mount(canvas);
        stale = rectAt(0, 0, TILE_SIZE, TILE_SIZE);
      }
      if (canvas && stale) paint(canvas, stale);
      stale = null;
    },
  };
}
