import type { ScreenRotation, Vector } from "../../types/heading";
import { lengthOf } from "./vectors";

/** A phone raised on its long edge by this much, for this long, has turned its screen. */
const RAISED = { sine: Math.SQRT1_2, seconds: 0.5 };

const isSideways = (rotation: ScreenRotation | null) =>
  rotation === 90 || rotation === 270;

function raisedSide(up: Vector) {
  if (Math.abs(up.x) <= RAISED.sine * lengthOf(up)) return null;
  return up.x > 0 ? 90 : 270;
}

/**
 * Checks the rotation that iOS announces, which can be unknown or stale, against the screen's shape
 * and gravity. Where the screen can be locked sideways, gravity only casts doubt on it.
 */
export function createRotationCheck(locksSideways: boolean) {
  let announced: ScreenRotation | null = null;
  let byGravity: ScreenRotation | null = null;
  let raised: { side: ScreenRotation | null; sinceS: number } | null = null;

  function announce(rotation: ScreenRotation | null) {
    announced = rotation;
    if (rotation !== null) byGravity = raised = null;
  }

  /** Null when a wide screen could be either way up. */
  function rotationAt(up: Vector, timeS: number, isWide: boolean) {
    if (!isWide) {
      byGravity = raised = null;
      return announced === 180 ? 180 : 0;
    }
    const side = raisedSide(up);
    if (raised?.side !== side) raised = { side, sinceS: timeS };
    if (side && timeS - raised.sinceS >= RAISED.seconds) byGravity = side;

    if (!isSideways(announced)) return byGravity;
    if (byGravity === null || byGravity === announced) return announced;
    return locksSideways ? null : byGravity;
  }

  return { announce, rotationAt };
}
