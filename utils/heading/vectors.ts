import type { Vector } from "../../types/heading";

export const dot = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.z * b.z;

export const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const lengthOf = (vector: Vector) => Math.sqrt(dot(vector, vector));

export const scaled = ({ x, y, z }: Vector, factor: number): Vector => ({
  x: x * factor,
  y: y * factor,
  z: z * factor,
});

/** `ofA` times `a`, plus `ofB` times `b`. */
export const blend = (
  a: Vector,
  ofA: number,
  b: Vector,
  ofB: number,
): Vector => ({
  x: a.x * ofA + b.x * ofB,
  y: a.y * ofA + b.y * ofB,
  z: a.z * ofA + b.z * ofB,
});

/** The unit vector `radians` from `from` towards `to`, which are unit and at right angles. */
export const swung = (from: Vector, to: Vector, radians: number) =>
  blend(from, Math.cos(radians), to, Math.sin(radians));
