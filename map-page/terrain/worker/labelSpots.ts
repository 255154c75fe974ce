import { pixelDistance } from "../../geometry/lines";
import { contains, rectAt } from "../../geometry/rects";
import { TILE_SIZE } from "../../tiles/tileCanvas";
import type { LabelSpot } from "../jobs";
import type { Contour } from "./contours";

const TILE = rectAt(0, 0, TILE_SIZE, TILE_SIZE);
/** Between a tile's spots, so that the page gets few, all over it. */
const SPACING_PX = 44;
/** A line that strays farther from a label's baseline does not seem to run through it. */
const MOST_BEND_PX = 2.5;
/** More than any index contour's spot can cost. */
const PLAIN_CONTOUR_COST = 10;
const CHARACTER_PX = 6.4;
const PADDING_PX = 2;

type Stretch = Omit<LabelSpot, "ground">;

/** Made once, since making one is slow. */
const HEIGHT_FORMAT = new Intl.NumberFormat("en-US");

function straightStretches({ points, height, isIndex }: Contour) {
  const text = HEIGHT_FORMAT.format(height).replace("-", "−");
  const width = text.length * CHARACTER_PX + 2 * PADDING_PX;
  const stretches: Stretch[] = [];
  for (let start = 0; start < points.length; start += 4) {
    const from = points[start]!;
    let end = start;
    while (end < points.length && pixelDistance(from, points[end]!) < width)
      end++;
    const to = points[end];
    if (!to) break;

    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const offsets = points
      .slice(start, end)
      .map(({ x, y }) => Math.abs((x - from.x) * dy - (y - from.y) * dx));
    const bend = Math.max(...offsets) / pixelDistance(from, to);
    const middle = { x: from.x + dx / 2, y: from.y + dy / 2 };
    if (bend > MOST_BEND_PX || !contains(TILE, middle)) continue;

    const angle = Math.atan(dy / dx);
    const cost = bend + Math.abs(angle) + (isIndex ? 0 : PLAIN_CONTOUR_COST);
    stretches.push({ ...middle, text, width, angle, isIndex, cost });
  }
  return stretches;
}

/** The best places on a tile for contours' heights: straight and level stretches, of index contours first. */
export function findLabelSpots(contours: Contour[]) {
  const spots: Stretch[] = [];
  const stretches = contours.flatMap(straightStretches);
  for (const stretch of stretches.sort((a, b) => a.cost - b.cost)) {
    if (spots.every((spot) => pixelDistance(spot, stretch) >= SPACING_PX))
      spots.push(stretch);
  }
  return spots;
}
