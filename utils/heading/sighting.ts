import type {
  Attitude,
  HeadingGap,
  ScreenRotation,
  Sight,
  Vector,
} from "../../types/heading";
import { toRadians } from "../geo/angles";
import {
  attitudeOf,
  azimuthIn,
  CAMERA_AXIS,
  inScreenAxes,
  TOP_EDGE,
} from "./attitude";

const MAX_TILT_DEG = 60;
const MAX_ELEVATION_DEG = 80;

export type Sighting =
  | { gap: null; magneticDeg: number; attitude: Attitude }
  | { gap: HeadingGap; magneticDeg: null; attitude: null };

export const noSighting = (gap: HeadingGap): Sighting => ({
  gap,
  magneticDeg: null,
  attitude: null,
});

export const isFlatWithin = ({ up }: Attitude, tiltDeg: number) =>
  up.z >= Math.cos(toRadians(tiltDeg));

/** The magnetic heading of a sight. There is none near the vertical, where a tremor would swing it. */
export function sightingOf(
  sight: Sight,
  up: Vector,
  field: Vector,
  rotation: ScreenRotation | null,
): Sighting {
  if (rotation === null) return noSighting("unknownRotation");
  const attitude = attitudeOf(
    inScreenAxes(up, rotation),
    inScreenAxes(field, rotation),
  );
  if (!attitude) return noSighting("noField");

  const isCamera = sight === "camera";
  const isUsable = isCamera
    ? Math.abs(attitude.up.z) <= Math.sin(toRadians(MAX_ELEVATION_DEG))
    : isFlatWithin(attitude, MAX_TILT_DEG);
  const magneticDeg = azimuthIn(attitude, isCamera ? CAMERA_AXIS : TOP_EDGE);
  return isUsable && magneticDeg !== null
    ? { gap: null, magneticDeg, attitude }
    : noSighting(isCamera ? "tooSteep" : "notFlat");
}
