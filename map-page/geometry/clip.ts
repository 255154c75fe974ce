import { bounds, LineUtil, point, PolyUtil } from "leaflet";
import type { ScreenRect } from "../../types/mapMessages";
import type { ScreenPoint } from "../viewport/view";
import { segmentsOf, type Line } from "./lines";

// Leaflet's clipping, unrounded: a browser draws coordinates far off the screen inexactly.

const toPoint = ({ x, y }: ScreenPoint) => point(x, y);

export const toBounds = ({ x, y, width, height }: ScreenRect) =>
  bounds(point(x, y), point(x + width, y + height));

export function clipLine(line: Line, rect: ScreenRect): Line {
  const window = toBounds(rect);
  const inside: Line = [];
  for (const [from, to] of segmentsOf(line)) {
    const part = LineUtil.clipSegment(toPoint(from), toPoint(to), window);
    if (!part) continue;
    if (inside.length === 0) inside.push(part[0]);
    inside.push(part[1]);
  }
  return inside;
}

export const clipOutline = (outline: Line, rect: ScreenRect): Line =>
  PolyUtil.clipPolygon(outline.map(toPoint), toBounds(rect));
