import type { LatLon } from "../../types/geo";
import type { Overlays } from "../../types/overlays";
import { pathBetween } from "../../utils/geo/sectorShapes";
import { toScreen, type View } from "../viewport/view";
import { clipLine } from "../geometry/clip";
import { segmentsOf } from "../geometry/lines";
import { contains } from "../geometry/rects";
import { isOnMap, markPoint, projected } from "../site/shapes";
import {
  toolTransformAt,
  paintLine,
  paintName,
  paintRings,
  windowOf,
} from "./paint";

/** What a tool draws that no finger can move. */
export type Guide = (context: CanvasRenderingContext2D, view: View) => void;

export function measureGuide({
  from,
  to,
}: NonNullable<Overlays["measure"]>): Guide {
  const curve =
    from && to && isOnMap(from) && isOnMap(to)
      ? projected(from, pathBetween(from, to))
      : null;
  return (context, view) => {
    if (from && curve)
      paintLine(
        context,
        clipLine(curve(toolTransformAt(view, from)), windowOf(view)),
      );
    for (const [name, place] of [
      ["A", from],
      ["B", to],
    ] as const) {
      const at = place && markPoint(toolTransformAt(view, place));
      if (!at) continue;
      paintRings(context, [at]);
      paintName(context, name, at, 14);
    }
  };
}

export const outlineGuide =
  (corners: LatLon[]): Guide =>
  (context, view) => {
    const window = windowOf(view);
    const points = corners.map((corner) => toScreen(view, corner));
    for (const edge of segmentsOf(points))
      paintLine(context, clipLine([...edge], window));
    paintRings(
      context,
      points.filter((at) => contains(window, at)),
    );
  };
