import type { LatLon } from "../../types/geo";
import type { Overlays } from "../../types/overlays";
import { pathBetween } from "../../utils/geo/sectorShapes";
import { toScreen, type View } from "../camera/view";
import { clipLine } from "../plane/clip";
import { segmentsOf } from "../plane/lines";
import { contains } from "../plane/rects";
import { isOnMap, markPoint, projected } from "../site/shapes";
import { lensAt, paintLine, paintName, paintRings, windowOf } from "./marks";

/** What a tool draws that no finger can move. */
export type Sketch = (context: CanvasRenderingContext2D, view: View) => void;

export function measureSketch({
  from,
  to,
}: NonNullable<Overlays["measure"]>): Sketch {
  const curve =
    from && to && isOnMap(from) && isOnMap(to)
      ? projected(from, pathBetween(from, to))
      : null;
  return (context, view) => {
    if (from && curve)
      paintLine(context, clipLine(curve(lensAt(view, from)), windowOf(view)));
    for (const [name, place] of [
      ["A", from],
      ["B", to],
    ] as const) {
      const at = place && markPoint(lensAt(view, place));
      if (!at) continue;
      paintRings(context, [at]);
      paintName(context, name, at, 14);
    }
  };
}

export const outlineSketch =
  (corners: LatLon[]): Sketch =>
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
