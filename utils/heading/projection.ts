import type { Attitude, Vector } from "../../types/heading";
import { toDegrees, toRadians } from "../geo/angles";
import { CAMERA_AXIS } from "./attitude";
import { cross, dot, scaled, swung } from "./vectors";

// No platform tells the field of view. This is a usual main camera, with a 4:3 sensor.
const LONG_SIDE_DEG = 67;
const SENSOR_ASPECT = 4 / 3;

/** From the middle of the view, in points: x to the right and y down. */
export interface Offset {
  x: number;
  y: number;
}

export interface Lens {
  width: number;
  height: number;
  /** In points. */
  focalLength: number;
}

export interface Projection {
  /** The pin's tip. Null when it is out of view. */
  pin: Offset | null;
  /** Which way to look for the pin, of any length. */
  towards: Offset;
  /** Every point at the target's azimuth, from its foot to its head. Null when none is in view. */
  line: [Offset, Offset] | null;
  /** How far the world's vertical leans clockwise on screen. */
  leanDeg: number;
}

/** The picture fills the view and is cropped about its middle. Its long side follows the screen's. */
export function lensFor(
  { width, height }: { width: number; height: number },
  isLandscape: boolean,
  zoomFactor: number,
): Lens {
  const [along, across] = isLandscape ? [width, height] : [height, width];
  const longSide = Math.max(along, across * SENSOR_ASPECT);
  const focalLength =
    (zoomFactor * longSide) / 2 / Math.tan(toRadians(LONG_SIDE_DEG / 2));
  return { width, height, focalLength };
}

/** The pin's angle above the horizon: 50 m high and 500 m away is 5.7. */
export const elevationDeg = (heightM: number, distanceM: number) =>
  toDegrees(Math.atan2(heightM, distanceM));

const flatten = ({ x, y }: Vector): Offset => ({ x, y: -y });

const throughPinhole = (direction: Vector, { focalLength }: Lens) =>
  flatten(scaled(direction, focalLength / -direction.z));

function lineOf(level: Vector, up: Vector, lens: Lens): Projection["line"] {
  const reach = Math.atan2(
    Math.hypot(lens.width, lens.height) / 2,
    lens.focalLength,
  );
  if (Math.hypot(level.z, up.z) < Math.cos(reach)) return null;
  const nearest = Math.atan2(-up.z, -level.z);
  // Past straight up or down, the same line is the opposite azimuth.
  const foot = Math.max(-Math.PI / 2, nearest - reach);
  const head = Math.min(Math.PI / 2, nearest + reach);
  const at = (radians: number) =>
    throughPinhole(swung(level, up, radians), lens);
  return foot < head ? [at(foot), at(head)] : null;
}

/** Where a direction in the world appears. The attitude is in screen axes. */
export function project(
  { east, north, up }: Attitude,
  magneticDeg: number,
  elevation: number,
  lens: Lens,
): Projection {
  const level = swung(north, east, toRadians(magneticDeg));
  const direction = swung(level, up, toRadians(elevation));
  const tip = direction.z < 0 ? throughPinhole(direction, lens) : null;
  const isInView =
    tip !== null &&
    Math.abs(tip.x) <= lens.width / 2 &&
    Math.abs(tip.y) <= lens.height / 2;

  // A target behind is found by turning, though the shortest way may be overhead or underfoot.
  const right = cross(CAMERA_AXIS, up);
  const isBehind = dot(level, cross(up, right)) < 0;
  const turn = scaled(right, dot(level, right) > 0 ? 1 : -1);

  return {
    pin: isInView ? tip : null,
    towards: flatten(isBehind ? turn : direction),
    line: lineOf(level, up, lens),
    leanDeg: toDegrees(Math.atan2(up.x, up.y)),
  };
}

/** Clockwise from the top of the screen. */
export const screenAngleDeg = ({ x, y }: Offset) =>
  toDegrees(Math.atan2(x, -y));
