import type { Fix, LatLon } from "./geo";
import type { Marker, SectorLabel } from "./project";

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
  "interference" | "calibrate" | "unstable" | "oldDeclination" | "unconfirmed";

/** The field along the ground and upward, in µT. Turning the phone changes neither. */
export interface LocalField {
  levelUT: number;
  upUT: number;
}

/** A magnetic heading as sensed: never smoothed or corrected. */
export interface RawHeading {
  atMs: number;
  degrees: number;
  /** Null where only the field's direction is known. */
  field: LocalField | null;
}

export interface CompassReading {
  gap: HeadingGap | null;
  magneticDeg: number | null;
  trueDeg: number | null;
  /** True minus magnetic: east is positive. */
  declinationDeg: number | null;
  /** The true azimuth of the north that is sensed: the declination, plus any correction. */
  sensedNorthDeg: number | null;
  accuracy: number | null;
  fieldUT: number | null;
  /** The most serious first. */
  warnings: Warning[];
  /** Whether the heading is unstable only because the user is turning. */
  isTurning: boolean;
  /** The stability window, oldest first. */
  recent: RawHeading[];
  /** As sensed, and in screen axes, so that y is the top of what is drawn. */
  attitude: Attitude | null;
}

/** A landmark's true azimuth from where the user stands. */
export interface LandmarkBearing {
  landmark: Marker;
  azimuthDeg: number;
  distanceM: number;
  fix: Fix;
  /** Null when the azimuth is taken from the fix. */
  antenna: { sector: SectorLabel; at: LatLon } | null;
}

export interface Correction {
  bearing: LandmarkBearing;
  /** Holds the declination too, so that a later one changes no true heading. */
  sensedNorthDeg: number;
  /** Stands in until a newly opened screen has its own. */
  declinationDeg: number | null;
  field: LocalField | null;
  /** By the calendar, since the steady clock may stop while the phone sleeps. */
  madeAtMs: number;
}

export type CorrectionEnd = "expired" | "moved" | "fieldChanged" | "edited";

export interface Target {
  name: string;
  /** Null for a marker or the tower. */
  sector: SectorLabel | null;
  isBackSight: boolean;
  azimuthDeg: number;
  distanceM: number;
  /** In words. Null when it has none. */
  tilts: string | null;
  /** How far GPS error could turn the azimuth. Null when the phone does not say. */
  doubtDeg: number | null;
}

/** What to say in place of guidance while a landmark is being sighted. */
export interface SightingPrompt {
  title: string;
  hints: string[];
  refusal: string | null;
}

/** A target, or what to tell the user in its place. */
export type Aim =
  | { target: Target }
  | { target: null; reason: string }
  | { target: null; prompt: SightingPrompt };
