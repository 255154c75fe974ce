import type { SectorLabel } from "./project";

/** In device axes unless said otherwise: x to the right, y to the top, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Unit vectors along magnetic east, magnetic north and up, as the phone sees them. */
export interface Attitude {
  east: Vector;
  north: Vector;
  up: Vector;
}

/** What the user points: the top of a flat screen, or the back camera. */
export type Sight = "screenTop" | "camera";

/** How far the phone is turned anticlockwise from its natural way up. */
export type ScreenRotation = 0 | 90 | 180 | 270;

/** What every platform's sensors are reduced to. Times are on the sensor's own clock. */
export type MotionEvent =
  /** Away from the Earth, of any length. */
  | { kind: "up"; vector: Vector; timeS: number }
  /** In µT, unless only its direction is known. */
  | { kind: "field"; vector: Vector; timeS: number; directionOnly?: true }
  | { kind: "rotation"; rotation: ScreenRotation | null }
  | { kind: "noSensors" };

/** A word from the platform's own compass. Null is what it does not know. */
export interface NorthReport {
  declinationDeg: number | null;
  /** Whether the declination was worked out after a current fix. */
  isLocal: boolean;
  /** 0 (none) to 3 (high). */
  accuracy: number | null;
  /** Set when the accuracy may be a starting value, which must not replace a measured one. */
  isAccuracyReset?: boolean;
  /** The magnetic azimuth of the device's +y. */
  topEdgeDeg: number | null;
}

/** Why there is no heading. */
export type HeadingGap =
  | "starting"
  | "noSensors"
  | "silent"
  | "noField"
  | "unknownRotation"
  | "notFlat"
  | "tooSteep";

export type Warning =
  "interference" | "calibrate" | "unstable" | "oldDeclination";

export interface CompassReading {
  gap: HeadingGap | null;
  magneticDeg: number | null;
  trueDeg: number | null;
  /** True minus magnetic: east is positive. */
  declinationDeg: number | null;
  accuracy: number | null;
  fieldUT: number | null;
  /** The most serious first. */
  warnings: Warning[];
  /** In screen axes, so that y is the top of what is drawn. */
  attitude: Attitude | null;
}

export interface Target {
  name: string;
  /** Null for a marker. */
  sector: SectorLabel | null;
  azimuthDeg: number;
  distanceM: number;
  /** How far GPS error could turn the azimuth. Null when the phone does not say. */
  doubtDeg: number | null;
}

/** A target, or what to tell the user in its place. */
export type Aim = { target: Target } | { target: null; reason: string };
