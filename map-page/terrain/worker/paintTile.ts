import { memoize, partition } from "es-toolkit";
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

/** One context for each size. They are kept off the GPU, which the page needs for its frames. */
const contextOf = memoize((side: number) =>
  new OffscreenCanvas(side, side).getContext("2d", {
    willReadFrequently: true,
  })!,
);

function strokeContours(
  context: OffscreenCanvasRenderingContext2D,
  contours: Contour[],
  colour: string,
  width: number,
) {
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
  const context = contextOf(TILE_SIZE * pixelRatio);
  context.setTransform(pixelRatio, 0, 0, pixelRatio, 0, 0);

  const image = shade(surface, level, look);
  const relief = contextOf(image.width);
  relief.putImageData(image, 0, 0);
  const side = TILE_SIZE + 2 * MARGIN_PX;
  context.drawImage(relief.canvas, -MARGIN_PX, -MARGIN_PX, side, side);

  const contours = interval ? traceContours(surface, interval, units) : [];
  const [index, plain] = partition(contours, ({ isIndex }) => isIndex);
  strokeContours(context, plain, look.contour, LINE_WIDTH);
  strokeContours(context, index, look.indexContour, INDEX_LINE_WIDTH);
  return {
    bitmap: context.canvas.transferToImageBitmap(),
    labelPositions: findLabelPositions(contours).map((position) => ({
      ...position,
      ground: colourAt(image, position, surface.cellPx),
    })),
  };
}
