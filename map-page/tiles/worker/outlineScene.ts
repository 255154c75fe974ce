import { boundingRect, grown, rectAt } from "../../geometry/rects";
import { toWorld, worldSize } from "../../viewport/projection";
import type { ScreenPoint } from "../../viewport/view";
import type { WorldOutlines } from "../shapeJobs";
import type { Scene, Shape } from "./scene";

const SOUTH_EDGE = -86;

/** From the bottom up. */
const LOOKS = {
  land: { fill: "#f4f2eacc", stroke: "#66747f", width: 1 },
  lakes: { fill: "#cfd3d7", stroke: "#66747f", width: 0.6 },
  states: { fill: null, stroke: "#a5a9ab", width: 0.75 },
  countries: { fill: null, stroke: "#6d6a70", width: 1.25 },
};
type Kind = keyof typeof LOOKS;

/** In world pixels at zoom 0. */
function unpack(steps: number[], stepsPerDegree: number): ScreenPoint[] {
  const corners = [];
  let [lon, lat] = [0, 0];
  for (let at = 0; at < steps.length; at += 2) {
    lon += steps[at]! / stepsPerDegree;
    lat += steps[at + 1]! / stepsPerDegree;
    corners.push(toWorld({ lat: Math.max(lat, SOUTH_EDGE), lon }, 0));
  }
  return corners;
}

const pathsOf = ({ lines, stepsPerDegree }: WorldOutlines) =>
  (Object.keys(LOOKS) as Kind[]).flatMap((kind, layer) =>
    lines[kind].map((steps) => {
      const corners = unpack(steps, stepsPerDegree);
      const [first, last] = [corners[0]!, corners[corners.length - 1]!];
      // Antarctica's coast goes right round the world, so it is closed below the map's foot.
      const foot = worldSize(0) + 16;
      if (Math.abs(first.x - last.x) > worldSize(0) / 2)
        corners.push({ x: last.x, y: foot }, { x: first.x, y: foot });
      const path = new Path2D();
      for (const { x, y } of corners) path.lineTo(x, y);
      return { path, layer, look: LOOKS[kind], bounds: boundingRect(corners) };
    }),
  );

type Paths = ReturnType<typeof pathsOf>;

const shapesAt = (paths: Paths, scale: number) =>
  paths.map(
    ({ path, layer, look, bounds: { x, y, width, height } }): Shape => ({
      layer,
      box: grown(
        rectAt(x * scale, y * scale, width * scale, height * scale),
        look.width,
      ),
      paint(context, frame) {
        context.save();
        context.transform(scale, 0, 0, scale, -frame.x, -frame.y);
        if (look.fill) {
          context.fillStyle = look.fill;
          context.fill(path);
        }
        context.strokeStyle = look.stroke;
        context.lineWidth = look.width / scale;
        context.lineJoin = "bevel";
        context.stroke(path);
        context.restore();
      },
    }),
  );

/** Coasts, lakes and borders. */
export function createOutlineScene() {
  let paths: Paths = [];
  const scene: Scene = (level) => ({
    shapes: shapesAt(paths, 2 ** level),
    changed: [],
  });
  return {
    scene,
    set(outlines: WorldOutlines) {
      paths = pathsOf(outlines);
    },
  };
}
