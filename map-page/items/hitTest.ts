import type { Snap } from "../../types/overlays";
import { distanceToLine } from "../geometry/distance";
import { worldSize } from "../viewport/projection";
import { type ScreenPoint, type View } from "../viewport/view";
import type { ScreenRect } from "../../types/mapMessages";
import { squareAround } from "../geometry/rects";
import { overlapWrapped, shiftTowards } from "../geometry/worldWrap";
import type { Item, FootprintItem } from "./items";

const TOUCH_TARGET = 48;
const WORLD = worldSize(0);

/** A fingertip, in world pixels at zoom 0. */
interface Touch extends ScreenPoint {
  reach: number;
  box: ScreenRect;
}

export function touchAt(view: View, at: ScreenPoint): Touch {
  const scale = 2 ** view.zoom;
  const x = (view.left + at.x) / scale;
  const y = (view.top + at.y) / scale;
  const reach = TOUCH_TARGET / 2 / scale;
  return { x, y, reach, box: squareAround({ x, y }, reach) };
}

/** Lower is better: inside beats beside, and then the nearest edge wins, which picks the inner of two. */
function footprintRank(
  { corners }: FootprintItem,
  at: ScreenPoint,
  reach: number,
) {
  let isInside = false;

  corners.forEach((a, index) => {
    const b = corners[(index + 1) % corners.length]!;
    const crossingX = a.x + ((at.y - a.y) * (b.x - a.x)) / (b.y - a.y);
    if (a.y > at.y !== b.y > at.y && at.x < crossingX) isInside = !isInside;
  });
  const toEdge = distanceToLine(at, [...corners, corners[0]!]);
  if (isInside) return toEdge;
  return toEdge <= reach ? WORLD + toEdge : Infinity;
}

function rank(item: Item, touch: Touch) {
  const box =
    item.group === "footprints" ? item.bounds : squareAround(item.at, 0);
  if (!overlapWrapped(box, touch.box, WORLD)) return Infinity;
  const at = { x: touch.x - shiftTowards(box, touch.box, WORLD), y: touch.y };
  return item.group === "footprints"
    ? footprintRank(item, at, touch.reach)
    : Math.hypot(item.at.x - at.x, item.at.y - at.y);
}

/** The items under a touch, the likeliest first. Of equals that is the last, which is drawn on top. */
export const touchedItems = (items: Iterable<Item>, touch: Touch) =>
  [...items]
    .reverse()
    .map((item) => ({ item, rank: rank(item, touch) }))
    .filter((each) => each.rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);

/** The icons and corners under a touch. It runs in each frame of a drag, so it allocates only for those. */
export function touchedPoints(items: Iterable<Item>, touch: Touch): Snap[] {
  const found: Snap[] = [];
  const isNear = ({ x, y }: ScreenPoint) =>
    Math.abs(y - touch.y) <= touch.reach &&
    Math.abs(x - touch.x - WORLD * Math.round((x - touch.x) / WORLD)) <=
      touch.reach;
  for (const item of items) {
    if (item.group !== "footprints") {
      if (!isNear(item.at)) continue;
      const { group, id, place } = item;
      const point = { lat: place.lat, lon: place.lon };
      found.push({ point, target: { group, id } });
    } else if (overlapWrapped(item.bounds, touch.box, WORLD)) {
      item.corners.forEach((corner, index) => {
        if (isNear(corner))
          found.push({ point: item.places[index]!, target: "corner" });
      });
    }
  }
  return found;
}
