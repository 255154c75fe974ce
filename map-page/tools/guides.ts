import type { LatLon } from "../../types/geo";
import { toScreen, type View } from "../viewport/view";
import { clipLine } from "../geometry/clip";
import { segmentsOf } from "../geometry/lines";
import { contains } from "../geometry/rects";
import { paintLine, paintRings, windowOf } from "./paint";

/** What a tool draws that no finger can move. */
export type Guide = (context: CanvasRenderingContext2D, view: View) => void;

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
