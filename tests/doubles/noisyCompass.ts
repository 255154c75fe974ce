import type { Sight } from "../../types/heading";
import { createHeadingTracker } from "../../utils/heading/tracker";
import { vectorsIn, type Pose } from "../support/poses";

/** Seeded normal noise: a Lehmer generator through the Box–Muller transform. */
export function normalNoise(seed: number) {
  const uniform = () => (seed = (seed * 48_271) % 0x7fffffff) / 0x7fffffff;
  return () =>
    Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** A tracker fed by sensors with this much noise on each axis of the field. */
export function noisyCompass({
  sight = "screenTop" as Sight,
  hz = 30,
  noiseUT = 0.5,
  sidewaysUT = 0,
} = {}) {
  const tracker = createHeadingTracker(sight, 0);
  const noise = normalNoise(120_240);
  let nowMs = 0;
  tracker.takeMotion({ kind: "rotation", rotation: 0 }, nowMs);

  function sample(pose: Pose, fieldUT?: number) {
    nowMs += 1000 / hz;
    const timeS = nowMs / 1000;
    const { up, field } = vectorsIn(pose, fieldUT, sidewaysUT);
    for (const axis of ["x", "y", "z"] as const)
      field[axis] += noiseUT * noise();
    tracker.takeMotion({ kind: "up", vector: up, timeS }, nowMs);
    tracker.takeMotion({ kind: "field", vector: field, timeS }, nowMs);
    return tracker.read(nowMs);
  }

  return {
    sample,
    hold: (pose: Pose, seconds: number, fieldUT?: number) =>
      Array.from({ length: seconds * hz }, () => sample(pose, fieldUT)),
    hearPlatform: (topEdgeDeg: number, declinationDeg = 0) =>
      tracker.takeNorth(
        { declinationDeg, isLocal: true, accuracy: 3, topEdgeDeg },
        nowMs,
      ),
  };
}
