import type { LatLon } from "../../types/geo";
import type { Overlays, Snap } from "../../types/overlays";
import { pathBetween } from "../../utils/geo/sectorShapes";
import type { Send } from "../bridge";
import { clipLine } from "../geometry/clip";
import type { Curve } from "../geometry/curve";
import { isOnMap, markPoint, projected } from "../site/shapes";
import type { ToolShape } from "./toolShape";
import {
  paintLine,
  paintName,
  paintRings,
  toolTransformAt,
  windowOf,
} from "./paint";

/** Wider than a fingertip, so that a snap shows round it. */
const SNAP_RING_RADIUS = 34;

function targetName({ target }: Snap) {
  if (typeof target !== "string")
    return target.group === "markers" ? "the marker" : "the tower icon";
  return target === "pin" ? "the pin" : `${target}’s antenna`;
}

/** A, B and the great circle between them. */
export function measureLine(
  { from, to }: NonNullable<Overlays["measure"]>,
  send: Send,
): ToolShape {
  const ends = (
    [
      { name: "A", point: from },
      { name: "B", point: to },
    ] as const
  ).flatMap(({ name, point }) => (point ? [{ name, point }] : []));
  let traced: { a: LatLon; b: LatLon; curve: Curve } | undefined;

  return {
    points: ends.map(({ point }) => point),
    snaps: true,
    paint(context, view, places, dragged) {
      const [a, b] = places;
      if (a && b && isOnMap(a) && isOnMap(b)) {
        if (traced?.a !== a || traced.b !== b)
          traced = { a, b, curve: projected(a, pathBetween(a, b)) };
        const line = traced.curve(toolTransformAt(view, a));
        paintLine(context, clipLine(line, windowOf(view)));
      }
      ends.forEach(({ name }, index) => {
        const at = markPoint(toolTransformAt(view, places[index]!));
        if (!at) return;
        paintRings(context, [at]);
        paintName(context, name, at, 14);
        if (dragged?.index !== index || !dragged.snap) return;
        paintRings(context, [at], SNAP_RING_RADIUS);
        const words = `${name} on ${targetName(dragged.snap)}`;
        paintName(context, words, at, -SNAP_RING_RADIUS - 24);
      });
    },
    onDrop: ({ index, point, snap }) =>
      send({ type: "measureDrag", end: ends[index]!.name, point, snap }),
  };
}
