import type { ScreenRect } from "../../types/mapMessages";
import { showBitmap, TILE_SIZE } from "./tileCanvas";

/** Whole, so that canvases meet without seams, and capped, because iOS rations canvas memory. */
export const PIXEL_RATIO = Math.min(3, Math.ceil(window.devicePixelRatio));

export type Context =
  CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

const SIDE = TILE_SIZE * PIXEL_RATIO;
const offscreen = new OffscreenCanvas(SIDE, SIDE).getContext("2d")!;
offscreen.scale(PIXEL_RATIO, PIXEL_RATIO);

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
  showBitmap(canvas, offscreen.canvas.transferToImageBitmap());
}
