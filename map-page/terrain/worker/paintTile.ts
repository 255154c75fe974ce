import { partition } from "es-toolkit";
import { TILE_SIZE } from "../../tiles/tileCanvas";
import type { TerrainStyle } from "../jobs";
import { LOOKS } from "../looks";
import { traceContours, type Contour } from "./contours";
import { findLabelPositions } from "./labelPositions";
import { colourAt, shade } from "./shading";
import { MARGIN_PX, type Surface } from "./surface";

/** One device pixel on a phone, which a canvas strokes many times faster than anything wider. */
const LINE_WIDTH = 0.5;
const INDEX_LINE_WIDTH = 1.25;

// Kept off the GPU, which the page needs for its frames.
const newContext = () =>
  new OffscreenCanvas(1, 1).getContext("2d", {
    willReadFrequently: true,
  })!;
const relief = newContext();
const context = newContext();

function strokeContours(contours: Contour[], colour: string, width: number) {
  context.strokeStyle = colour;
  context.lineWidth = width;
  context.lineJoin = "bevel";
  for (const { points } of contours) {
    context.beginPath();
    for (const { x, y } of points) context.lineTo(x, y);
    context.stroke();
  }
}

export function paintTile(
  surface: Surface,
  level: number,
  interval: number | null,
  { look: lookName, units, pixelRatio }: TerrainStyle,
) {
  const look = LOOKS[lookName];
  // Sizing a canvas also resets its context.
  context.canvas.width = context.canvas.height = TILE_SIZE * pixelRatio;
  context.scale(pixelRatio, pixelRatio);

  const image = shade(surface, level, look);
  relief.canvas.width = relief.canvas.height = image.width;
  relief.putImageData(image, 0, 0);
  const side = TILE_SIZE + 2 * MARGIN_PX;
  context.drawImage(relief.canvas, -MARGIN_PX, -MARGIN_PX, side, side);

  const contours = interval ? traceContours(surface, interval, units) : [];
  const [index, plain] = partition(contours, ({ isIndex }) => isIndex);
  strokeContours(plain, look.contour, LINE_WIDTH);
  strokeContours(index, look.indexContour, INDEX_LINE_WIDTH);
  return {
    bitmap: context.canvas.transferToImageBitmap(),
    labelPositions: findLabelPositions(contours).map((position) => ({
      ...position,
      ground: colourAt(image, position, surface.cellPx),
    })),
  };
}
