import type { Mount } from "./tileGrid";

/** In CSS pixels. */
export const TILE_SIZE = 256;

// Canvases are reused because iOS counts a dropped one against its limit until it is collected.
const spares: HTMLCanvasElement[] = [];

function takeCanvas() {
  const spare = spares.pop();
  if (spare) return spare;
  const canvas = document.createElement("canvas");
  canvas.style.cssText = `position:absolute;width:${TILE_SIZE}px;height:${TILE_SIZE}px`;
  return canvas;
}

function returnCanvas(canvas: HTMLCanvasElement) {
  canvas.remove();
  spares.push(canvas);
}

/**
 * Tiles are painted elsewhere and shown as finished bitmaps. Chromium hands every 2D canvas in the
 * document to its compositor again on each frame, changed or not, which makes every frame dearer.
 */
function showBitmap(canvas: HTMLCanvasElement, bitmap: ImageBitmap) {
  if (canvas.width !== bitmap.width || canvas.height !== bitmap.height)
    canvas.width = canvas.height = bitmap.width;
  canvas.getContext("bitmaprenderer")!.transferFromImageBitmap(bitmap);
}

/** What one tile shows. It holds a canvas only while it has a bitmap. */
export function createTileImage(mount: Mount) {
  let canvas: HTMLCanvasElement | null = null;
  let isReleased = false;

  function clear() {
    if (canvas) returnCanvas(canvas);
    canvas = null;
  }

  return {
    show(bitmap: ImageBitmap | null) {
      if (isReleased) return bitmap?.close();
      if (!bitmap) return clear();
      if (!canvas) mount((canvas = takeCanvas()));
      showBitmap(canvas, bitmap);
    },
    release() {
      isReleased = true;
      clear();
    },
  };
}
