import type { Vector } from "../../types/heading";

// A phone in the Earth's field, by quaternions, so that it shares no maths with the app.

/** Pitch 0 is flat and 90 upright. Roll is anticlockwise about the screen, so 90 is a landscape. */
export interface Pose {
  magneticDeg: number;
  pitchDeg?: number;
  rollDeg?: number;
}

type Quaternion = Vector & { w: number };

const times = (a: Quaternion, b: Quaternion): Quaternion => ({
  x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
  y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
  z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
});

function about(axis: "x" | "z", degrees: number): Quaternion {
  const half = (degrees * Math.PI) / 360;
  return { x: 0, y: 0, z: 0, [axis]: Math.sin(half), w: Math.cos(half) };
}

/** Takes device axes to east, north and up. */
export const quaternionOf = ({ magneticDeg, pitchDeg, rollDeg }: Pose) =>
  [
    about("z", -magneticDeg),
    about("x", pitchDeg ?? 0),
    about("z", rollDeg ?? 0),
  ].reduce(times);

/** The unit up vector and the field, which dips as in middle northern latitudes. Steel may pull it east. */
export function vectorsIn(
  pose: Pose,
  fieldUT = Math.hypot(20, 45),
  sidewaysUT = 0,
) {
  const turn = quaternionOf(pose);
  const back = { x: -turn.x, y: -turn.y, z: -turn.z, w: turn.w };
  function inDevice(north: number, up: number, east = 0): Vector {
    const { x, y, z } = [back, { x: east, y: north, z: up, w: 0 }, turn].reduce(
      times,
    );
    return { x, y, z };
  }
  const scale = fieldUT / Math.hypot(20, 45);
  return {
    up: inDevice(0, 1),
    field: inDevice(20 * scale, -45 * scale, sidewaysUT),
  };
}

/** The size of the angle between two headings. Infinite when the first is missing. */
export const degreesApart = (a: number | null, b: number) =>
  a === null ? Infinity : Math.abs(((((a - b) % 360) + 540) % 360) - 180);
