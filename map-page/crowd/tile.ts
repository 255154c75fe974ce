import { boxAt, grown, overlap, shiftTowards, union, type Box } from "./boxes";
import { PIXEL_RATIO } from "./look";
import type { Shape } from "./shapes";

export const TILE_SIZE = 256;

/** Antialiasing and snapping to pixels take paint this far past a shape's box. */
const BLEED = 1;

// Canvases are reused because iOS counts a dropped one against its limit until it is collected.
const spareCanvases: HTMLCanvasElement[] = [];

function takeCanvas() {
  const spare = spareCanvases.pop();
  if (spare) return spare;
  const canvas = document.createElement("canvas");
  canvas.width = canvas.height = TILE_SIZE * PIXEL_RATIO;
  canvas.style.cssText = `position:absolute;width:${TILE_SIZE}px;height:${TILE_SIZE}px`;
  canvas.getContext("2d")!.scale(PIXEL_RATIO, PIXEL_RATIO);
  return canvas;
}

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

  function paint(context: CanvasRenderingContext2D, area: Box) {
    const { left, top } = area;
    const width = area.right - left;
    const height = area.bottom - top;
    const inWorld = grown(
      boxAt(frame.left + left, frame.top + top, width, height),
      BLEED,
    );
    context.clearRect(left, top, width, height);
    context.save();
    context.beginPath();
    context.rect(left, top, width, height);
    context.clip();
    [...shapes]
      .filter(({ box }) => overlap(box, inWorld, worldWidth))
      .sort((a, b) => a.layer - b.layer)
      .forEach((shape) => shape.paint(context, frameFor(shape)));
    context.restore();
  }

  function release() {
    if (!canvas) return;
    canvas.remove();
    spareCanvases.push(canvas);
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
      if (canvas && stale) paint(canvas.getContext("2d")!, stale);
      stale = null;
    },
  };
}
