import { boxAt, grown, overlap, shiftTowards, union, type Box } from "./boxes";
import type { Shape } from "./shapes";
import { repaint, returnCanvas, takeCanvas, TILE_SIZE } from "./tileCanvas";

/** Antialiasing and snapping to pixels take paint this far past a shape's box. */
const BLEED = 1;

export type Tile = ReturnType<typeof createTile>;

/** One square of the world. It has a canvas only while something lies in it. */
export function createTile(
  frame: Box,
  worldWidth: number,
  mount: (canvas: HTMLCanvasElement) => void,
) {
  const shapes = new Set<Shape>();
  const reach = grown(frame, BLEED);
  let canvas: HTMLCanvasElement | null = null;
  let stale: Box | null = null;

  /** The frame, in the copy of the world where this shape is. */
  function frameFor({ box }: Shape) {
    const shift = shiftTowards(box, frame, worldWidth);
    return boxAt(frame.left - shift, frame.top, TILE_SIZE, TILE_SIZE);
  }

  function markStale(shape: Shape) {
    const { left, top, right, bottom } = grown(shape.box, BLEED);
    const origin = frameFor(shape);
    const area = {
      left: Math.max(0, Math.floor(left - origin.left)),
      top: Math.max(0, Math.floor(top - origin.top)),
      right: Math.min(TILE_SIZE, Math.ceil(right - origin.left)),
      bottom: Math.min(TILE_SIZE, Math.ceil(bottom - origin.top)),
    };
    stale = stale ? union(stale, area) : area;
  }

  function paint(target: HTMLCanvasElement, area: Box) {
    const inWorld = {
      left: reach.left + area.left,
      top: reach.top + area.top,
      right: frame.left + area.right + BLEED,
      bottom: frame.top + area.bottom + BLEED,
    };
    const touched = [...shapes]
      .filter(({ box }) => overlap(box, inWorld, worldWidth))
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
      if (!overlap(shape.box, reach, worldWidth)) return;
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
        stale = boxAt(0, 0, TILE_SIZE, TILE_SIZE);
      }
      if (canvas && stale) paint(canvas, stale);
      stale = null;
    },
  };
}
