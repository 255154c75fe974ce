import { partition } from "es-toolkit";
import { TILE_SIZE } from "../../tiles/tileCanvas";
import type { TerrainStyle } from "../jobs";
import { LOOKS } from "../looks";
import { traceContours, type Contour } from "./contours";
import { findLabelSpots } from "./labelSpots";
import { colourAt, shade } from "./shading";
import { MARGIN, SIDE, type Surface } from "./surface";

const LINE_WIDTH = 0.7;
const INDEX_LINE_WIDTH = 1.25;

// Kept off the GPU, which the page needs for its frames.
const newContext = () =>
  new OffscreenCanvas(SIDE, SIDE).getContext("2d", {
    willReadFrequently: true,
  })!;
const relief = newContext();
const context = newContext();

function strokeContours(contours: Contour[], colour: string, width: number) {
  context.strokeStyle = colour;
  context.lineWidth = width;
  context.lineJoin = "round";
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
  relief.putImageData(image, 0, 0);
  context.drawImage(relief.canvas, -MARGIN, -MARGIN);

  const contours = interval ? traceContours(surface, interval, units) : [];
  const [index, plain] = partition(contours, ({ isIndex }) => isIndex);
  strokeContours(plain, look.contour, LINE_WIDTH);
  strokeContours(index, look.indexContour, INDEX_LINE_WIDTH);
  return {
    bitmap: context.canvas.transferToImageBitmap(),
    spots: findLabelSpots(contours).map((spot) => ({
      ...spot,
      ground: colourAt(image, spot),
    })),
  };
}
