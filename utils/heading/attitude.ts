import type {
  Attitude,
  LocalField,
  ScreenRotation,
  Vector,
} from "../../types/heading";
import { toDegrees, wrap360 } from "../geo/angles";
import { cross, dot, lengthOf, scaled } from "./vectors";

export const TOP_EDGE: Vector = { x: 0, y: 1, z: 0 };
export const CAMERA_AXIS: Vector = { x: 0, y: 0, z: -1 };

/** The sine of the angle below which two directions count as one. */
const PARALLEL = 1e-6;

/** Null when either vector is zero or not a number, or the field is vertical. */
export function attitudeOf(up: Vector, field: Vector): Attitude | null {
  const eastward = cross(field, up);
  const size = lengthOf(eastward);
  if (!(size > PARALLEL * lengthOf(field) * lengthOf(up))) return null;
  const east = scaled(eastward, 1 / size);
  const unitUp = scaled(up, 1 / lengthOf(up));
  return { east, north: cross(unitUp, east), up: unitUp };
}

export const localFieldOf = (up: Vector, field: Vector): LocalField => ({
  levelUT: lengthOf(cross(field, up)) / lengthOf(up),
  upUT: dot(field, up) / lengthOf(up),
});

/** Where `axis` points, clockwise from magnetic north, 0 to under 360. Null if it is vertical. */
export function azimuthIn({ east, north }: Attitude, axis: Vector) {
  const eastward = dot(axis, east);
  const northward = dot(axis, north);
  if (!(Math.hypot(eastward, northward) > PARALLEL * lengthOf(axis)))
    return null;
  return wrap360(toDegrees(Math.atan2(eastward, northward)));
}

/**
 * The magnetic azimuth of a direction fixed in the phone, in any pose. Null when there is none.
 * Flat with its top to the east, up is (0, 0, 1), the field is (−20, 0, −45), and +y gives 90.
 */
export function magneticAzimuthDeg(
  up: Vector,
  field: Vector,
  axis: Vector,
): number | null {
  const attitude = attitudeOf(up, field);
  return attitude && azimuthIn(attitude, axis);
}

/** Sensors keep the device's axes when the screen rotates. At 90, the device's +x is the screen's top. */
export function inScreenAxes(
  { x, y, z }: Vector,
  rotation: ScreenRotation,
): Vector {
  switch (rotation) {
    case 0:
      return { x, y, z };
    case 90:
      return { x: -y, y: x, z };
    case 180:
      return { x: -x, y: -y, z };
    case 270:
      return { x: y, y: -x, z };
  }
}
