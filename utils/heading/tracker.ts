import type {
  CompassReading,
  MotionEvent,
  NorthReport,
  RawHeading,
  ScreenRotation,
  Sight,
  Warning,
} from "../../types/heading";
import { wrap180, wrap360 } from "../geo/angles";
import { attitudeOf, azimuthIn, localFieldOf, TOP_EDGE } from "./attitude";
import { isFlatWithin, noSighting, sightingOf } from "./sighting";
import { isFresh, smooth, STALE_AFTER_MS, type Smoothed } from "./smoothing";
import {
  hasInterference,
  isOneTurn,
  isUnstable,
  needsCalibration,
  STABILITY_WINDOW_MS,
} from "./warnings";

/** The platform's heading is sound only near flat. There, ours must agree with it. */
const CROSS_CHECK = { tiltDeg: 20, apartDeg: 10 };

const UNKNOWN_NORTH: NorthReport = {
  declinationDeg: null,
  isLocal: false,
  accuracy: null,
  topEdgeDeg: null,
};

/** Turns sensor events into readings. Every `nowMs` is on one steady clock. */
export function createHeadingTracker(sight: Sight, startedMs: number) {
  let up: Smoothed | null = null;
  let field: Smoothed | null = null;
  let rotation: ScreenRotation | null = null;
  let hasSensors = true;
  let knowsStrength = true;
  let north = UNKNOWN_NORTH;
  let disagrees = false;
  /** Unsmoothed, or the filter would hide the shaking that it is kept to find. */
  let recent: RawHeading[] = [];

  const within = (nowMs: number) =>
    recent.filter(({ atMs }) => nowMs - atMs <= STABILITY_WINDOW_MS);
  const headingsAt = (nowMs: number) =>
    within(nowMs).map(({ degrees }) => degrees);

  function remember({ raw }: Smoothed, nowMs: number) {
    if (!isFresh(up, nowMs)) return;
    const { magneticDeg } = sightingOf(sight, up.raw, raw, rotation);
    recent = within(nowMs);
    if (magneticDeg === null) return;
    recent.push({
      atMs: nowMs,
      degrees: magneticDeg,
      field: knowsStrength ? localFieldOf(up.raw, raw) : null,
    });
  }

  function takeMotion(event: MotionEvent, nowMs: number) {
    if (event.kind === "noSensors") hasSensors = false;
    else if (event.kind === "rotation") rotation = event.rotation;
    else if (event.kind === "up") up = smooth(up, event, nowMs);
    else {
      const last = field;
      field = smooth(last, event, nowMs);
      hasSensors = true;
      knowsStrength = !event.directionOnly;
      if (field && field !== last) remember(field, nowMs);
    }
  }

  function contradicts(topEdgeDeg: number | null, nowMs: number) {
    if (topEdgeDeg === null || !isFresh(up, nowMs) || !isFresh(field, nowMs))
      return false;
    const attitude = attitudeOf(up.vector, field.vector);
    if (!attitude || !isFlatWithin(attitude, CROSS_CHECK.tiltDeg)) return false;
    const isApart = (ours: number | null) =>
      ours !== null &&
      Math.abs(wrap180(ours - topEdgeDeg)) > CROSS_CHECK.apartDeg;
    // The smoothed heading lags as a turn begins, so the latest sample must differ too.
    const latest = attitudeOf(up.raw, field.raw) ?? attitude;
    return (
      [attitude, latest].every((each) => isApart(azimuthIn(each, TOP_EDGE))) &&
      !isUnstable(headingsAt(nowMs))
    );
  }

  /** The platform is silent while the phone is still, so what it last said holds. */
  function takeNorth(report: NorthReport, nowMs: number) {
    disagrees = contradicts(report.topEdgeDeg, nowMs);
    const keptAccuracy = report.isAccuracyReset ? north.accuracy : null;
    north = {
      ...(report.declinationDeg === null ? north : report),
      accuracy: keptAccuracy ?? report.accuracy,
    };
  }

  function sighting(nowMs: number) {
    if (!hasSensors) return noSighting("noSensors");
    if (isFresh(up, nowMs) && isFresh(field, nowMs))
      return sightingOf(sight, up.vector, field.vector, rotation);
    return noSighting(
      nowMs - startedMs < STALE_AFTER_MS ? "starting" : "silent",
    );
  }

  function read(nowMs: number): CompassReading {
    const sighted = sighting(nowMs);
    const { gap, magneticDeg } = sighted;
    const { declinationDeg, accuracy } = north;
    const strength =
      knowsStrength && isFresh(field, nowMs) ? field.length : null;
    // iOS gives a field of zero until it is calibrated.
    const fieldUT = strength === 0 ? null : strength;
    const trueDeg =
      magneticDeg === null || declinationDeg === null
        ? null
        : wrap360(magneticDeg + declinationDeg);

    const headings = headingsAt(nowMs);
    const isUnsteady = gap === null && isUnstable(headings);
    const warnings: Warning[] = [];
    if (hasInterference(fieldUT)) warnings.push("interference");
    if (needsCalibration(accuracy) || gap === "noField" || disagrees)
      warnings.push("calibrate");
    if (isUnsteady) warnings.push("unstable");
    if (trueDeg !== null && !north.isLocal) warnings.push("oldDeclination");

    return {
      ...sighted,
      trueDeg,
      declinationDeg,
      sensedNorthDeg: declinationDeg,
      accuracy,
      fieldUT,
      warnings,
      isTurning: isUnsteady && isOneTurn(headings),
      recent,
    };
  }

  return { takeMotion, takeNorth, read };
}

export const NO_READING = createHeadingTracker("screenTop", 0).read(0);
