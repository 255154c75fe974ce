import type { ScreenRect } from "../../types/mapMessages";
import { PIXEL_RATIO, type Context } from "./paint";

export const TILE_SIZE = 256;
const SIDE = TILE_SIZE * PIXEL_RATIO;

// Tiles are painted here and shown as finished bitmaps. Chromium hands every 2D canvas in the
// document to its compositor again on each frame, changed or not, which made any edit dearer with many items.
const offscreen = new OffscreenCanvas(SIDE, SIDE).getContext("2d")!;
offscreen.scale(PIXEL_RATIO, PIXEL_RATIO);

// Canvases are reused because iOS counts a dropped one against its limit until it is collected.
const spares: HTMLCanvasElement[] = [];

export function takeCanvas() {
  const spare = spares.pop();
  if (spare) return spare;
  const canvas = document.createElement("canvas");
  canvas.width = canvas.height = SIDE;
  canvas.style.cssText = `position:absolute;width:${TILE_SIZE}px;height:${TILE_SIZE}px`;
  return canvas;
}

export function returnCanvas(canvas: HTMLCanvasElement) {
  canvas.remove();
  spares.push(canvas);
}

/** Replaces one area of a canvas with what `paint` draws there. */
export function repaint(
  canvas: HTMLCanvasElement,
  area: ScreenRect,
  paint: (context: Context) => void,
) {
  const { x, y, width, height } = area;
  // Painting under a clip would smooth edges differently, and leave a seam round the area.
  paint(offscreen);
  if (width < TILE_SIZE || height < TILE_SIZE) {
    offscreen.save();
    offscreen.beginPath();
    offscreen.rect(0, 0, TILE_SIZE, TILE_SIZE);
    offscreen.rect(x, y, width, height);
    offscreen.clip("evenodd");
    offscreen.clearRect(0, 0, TILE_SIZE, TILE_SIZE);
    offscreen.drawImage(canvas, 0, 0, TILE_SIZE, TILE_SIZE);
    offscreen.restore();
  }
  canvas
    .getContext("bitmaprenderer")!
    .transferFromImageBitmap(offscreen.canvas.transferToImageBitmap());
}
