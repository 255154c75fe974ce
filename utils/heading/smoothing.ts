import type { Vector } from "../../types/heading";
import { blend, lengthOf } from "./vectors";

/** Cuts noise at 30 Hz to under a third, and leaves under 1% of a turn after a second. */
const TIME_CONSTANT_S = 0.2;

export const STALE_AFTER_MS = 1000;

export interface Smoothed {
  raw: Vector;
  vector: Vector;
  /** Smoothed by itself, since a smoothed vector shrinks in a turn. */
  length: number;
  timeS: number;
  arrivedMs: number;
}

export const isFresh = (
  sensor: Smoothed | null,
  nowMs: number,
): sensor is Smoothed =>
  sensor !== null && nowMs - sensor.arrivedMs < STALE_AFTER_MS;

/** A low-pass filter for any sample rate. Gives `last` itself for a sample that is no news. */
export function smooth(
  last: Smoothed | null,
  { vector, timeS }: { vector: Vector; timeS: number },
  nowMs: number,
): Smoothed | null {
  const length = lengthOf(vector);
  // Android resends its cached values after a sensor has stopped.
  if (!Number.isFinite(length + timeS) || timeS === last?.timeS) return last;
  const sample = { raw: vector, vector, length, timeS, arrivedMs: nowMs };
  if (!isFresh(last, nowMs) || length === 0 || last.length === 0) return sample;
  if (timeS < last.timeS) return last;

  const kept = Math.exp((last.timeS - timeS) / TIME_CONSTANT_S);
  return {
    ...sample,
    vector: blend(last.vector, kept, vector, 1 - kept),
    length: last.length * kept + length * (1 - kept),
  };
}
