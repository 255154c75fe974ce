import { partition } from "es-toolkit";
import { pixelDistance } from "../../geometry/lines";
import { contains, rectAt } from "../../geometry/rects";
import { TILE_SIZE } from "../../tiles/tileCanvas";
import type { LabelPosition } from "../jobs";
import type { Contour } from "./contours";

const TILE = rectAt(0, 0, TILE_SIZE, TILE_SIZE);
/** Between a tile's positions, so that the page gets few, all over it. */
const SPACING_PX = 44;
/** A line that strays farther from a label's baseline does not seem to run through it. */
const MOST_BEND_PX = 2.5;
/** More than any index contour's position can cost. */
const PLAIN_CONTOUR_COST = 10;
const ENOUGH = 5;
const CHARACTER_PX = 6.4;
const PADDING_PX = 2;

type Stretch = Omit<LabelPosition, "ground">;

/** "1,200" or "−40". Intl would take longer to start than a view takes to label. */
const heightText = (height: number) =>
  String(height)
    .replace(/\B(?=\d{3}$)/, ",")
    .replace("-", "−");

function straightStretches({ points, height, isIndex }: Contour) {
  const text = heightText(height);
  const width = text.length * CHARACTER_PX + 2 * PADDING_PX;
  const stretches: Stretch[] = [];
  for (let start = 0; start < points.length; start += 3) {
    const from = points[start]!;
    let end = start;
    while (end < points.length && pixelDistance(from, points[end]!) < width)
      end++;
    const to = points[end];
    if (!to) break;

    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const middle = { x: from.x + dx / 2, y: from.y + dy / 2 };
    if (!contains(TILE, middle)) continue;
    let widest = 0;
    for (let at = start; at < end; at++) {
      const { x, y } = points[at]!;
      widest = Math.max(
        widest,
        Math.abs((x - from.x) * dy - (y - from.y) * dx),
      );
    }
    const bend = widest / pixelDistance(from, to);
    if (bend > MOST_BEND_PX) continue;

    const angle = Math.atan(dy / dx);
    const cost = bend + Math.abs(angle) + (isIndex ? 0 : PLAIN_CONTOUR_COST);
    stretches.push({
      x: middle.x,
      y: middle.y,
      text,
      width,
      angle,
      isIndex,
      cost,
    });
  }
  return stretches;
}

/** The best places on a tile for contours' heights: straight and level stretches, of index contours if it has enough. */
export function findLabelPositions(contours: Contour[]) {
  const positions: Stretch[] = [];
  for (const lines of partition(contours, ({ isIndex }) => isIndex)) {
    if (positions.length >= ENOUGH) break;
    const stretches = lines.flatMap(straightStretches);
    for (const stretch of stretches.sort((a, b) => a.cost - b.cost)) {
      if (
        positions.every((other) => pixelDistance(other, stretch) >= SPACING_PX)
      )
        positions.push(stretch);
    }
  }
  return positions;
}
