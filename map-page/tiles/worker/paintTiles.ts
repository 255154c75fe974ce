import type { ScreenRect } from "../../../types/mapMessages";
import { grown } from "../../geometry/rects";
import { overlapWrapped, shiftTowards } from "../../geometry/worldWrap";
import { worldSize } from "../../viewport/projection";
import { PIXEL_RATIO } from "../pixelRatio";
import type { PaintedShapes, ShapeJob } from "../shapeJobs";
import { TILE_SIZE } from "../tileCanvas";
import type { Scene, Shape } from "./scene";

/** Antialiasing and snapping to pixels take paint this far past a shape's box. */
const BLEED = 1;

const SIDE = TILE_SIZE * PIXEL_RATIO;
const context = new OffscreenCanvas(SIDE, SIDE).getContext("2d")!;
context.scale(PIXEL_RATIO, PIXEL_RATIO);

function bitmapOf(shapes: Shape[], frame: ScreenRect, worldWidth: number) {
  for (const shape of shapes.sort((a, b) => a.layer - b.layer)) {
    // The frame, in the copy of the world where this shape is.
    const x = frame.x - shiftTowards(shape.box, frame, worldWidth);
    shape.paint(context, { ...frame, x });
  }
  return context.canvas.transferToImageBitmap();
}

export function paintTiles(
  { level, tiles }: ShapeJob,
  scene: Scene,
): PaintedShapes[] {
  const { shapes, changed } = scene(level);
  const worldWidth = worldSize(level);

  return tiles.flatMap(({ frame, isPainted }, index) => {
    const reach = grown(frame, BLEED);
    const isMet = (box: ScreenRect) => overlapWrapped(box, reach, worldWidth);
    if (isPainted && !changed.some(isMet)) return [];
    const met = shapes.filter(({ box }) => isMet(box));
    return {
      index,
      bitmap: met.length > 0 ? bitmapOf(met, frame, worldWidth) : null,
      taken: met.filter((shape) => shape.blocksLabels).map(({ box }) => box),
    };
  });
}
