import { meanBy, partition, takeRightWhile } from "es-toolkit";
import type { Fix, LatLon } from "../../types/geo";
import type {
  CompassReading,
  Correction,
  CorrectionEnd,
  LandmarkBearing,
  LocalField,
  RawHeading,
} from "../../types/heading";
import { roundToTenth, wrap180, wrap360 } from "../geo/angles";
import { antennaOf } from "../geo/antenna";
import { distanceM } from "../geo/geodesy";
import { formatDifference } from "./guidance";
import { GPS_WANDER_M } from "./landmark";
import { isSharp, markerName, type AimedSite } from "./targets";
import { meanDeg } from "./warnings";

// Steel that stays put turns the sensed north by one angle, whichever way the phone points.
// A sighting of a known landmark measures that angle, at that spot.

const LASTS_MS = 5 * 60_000;
/** The mean of the last second is the sighting. It must agree with the mean before it. */
const STEADY = { meanMs: 1000, heldMs: 1500, driftDeg: 1.5 };
/** Sideways, this much would turn the heading by 8°. It must last, since a jolt tips gravity too. */
const FIELD_CHANGE = { sizeUT: 3, lastsMs: 1000 };
/** Storing a position may round it by less than this. */
const SAME_PLACE_M = 0.1;

const spanMs = (samples: RawHeading[]) =>
  (samples.at(-1)?.atMs ?? 0) - (samples[0]?.atMs ?? 0);

const meanHeading = (samples: RawHeading[]) =>
  meanDeg(samples.map(({ degrees }) => degrees));

function meanField(samples: RawHeading[]): LocalField | null {
  const fields = samples.flatMap(({ field }) => field ?? []);
  if (fields.length === 0) return null;
  return {
    levelUT: meanBy(fields, ({ levelUT }) => levelUT),
    upUT: meanBy(fields, ({ upUT }) => upUT),
  };
}

/** Null unless the phone is held steady. It reads only raw headings, so no correction adds to another. */
export function correctionFrom(
  { gap, warnings, recent, declinationDeg }: CompassReading,
  bearing: LandmarkBearing,
  nowMs: number,
): Correction | null {
  if (gap || warnings.includes("unstable") || spanMs(recent) < STEADY.heldMs)
    return null;
  const fromMs = (recent.at(-1)?.atMs ?? 0) - STEADY.meanMs;
  const [latest, earlier] = partition(recent, ({ atMs }) => atMs > fromMs);
  const sensedDeg = meanHeading(latest);
  if (Math.abs(wrap180(sensedDeg - meanHeading(earlier))) > STEADY.driftDeg)
    return null;
  return {
    bearing,
    sensedNorthDeg: wrap180(bearing.azimuthDeg - sensedDeg),
    declinationDeg,
    field: meanField(latest),
    madeAtMs: nowMs,
  };
}

/** Whether the landmark or the antenna that the azimuth came from has been moved on the map. */
export function isEditedSince({ bearing }: Correction, site: AimedSite) {
  const { landmark, antenna } = bearing;
  const isMoved = (before: LatLon, now: LatLon | null | undefined) =>
    !!now && distanceM(before, now) > SAME_PLACE_M;
  return (
    isMoved(
      landmark,
      site.markers.find(({ id }) => id === landmark.id),
    ) ||
    (antenna !== null && isMoved(antenna.at, antennaOf(site, antenna.sector)))
  );
}

/** The latest samples, as far back as each has a field unlike the correction's. */
const changedRun = ({ field: made }: Correction, recent: RawHeading[]) =>
  takeRightWhile(
    recent,
    ({ field }) =>
      made !== null &&
      field !== null &&
      Math.hypot(field.levelUT - made.levelUT, field.upUT - made.upUT) >
        FIELD_CHANGE.sizeUT,
  );

/** Farther apart than their errors can explain. A fix of unknown accuracy proves nothing. */
const areApart = (a: Fix, b: Fix) =>
  distanceM(a, b) >
  Math.max(GPS_WANDER_M, (a.accuracyM ?? Infinity) + (b.accuracyM ?? Infinity));

/** Why a correction no longer holds, or null while nothing says so. */
export function endOf(
  correction: Correction,
  { recent }: CompassReading,
  fix: Fix | null,
  nowMs: number,
): CorrectionEnd | null {
  // A clock that was set back counts too.
  if (Math.abs(nowMs - correction.madeAtMs) >= LASTS_MS) return "expired";
  if (fix && areApart(fix, correction.bearing.fix)) return "moved";
  const changedMs = spanMs(changedRun(correction, recent));
  return changedMs >= FIELD_CHANGE.lastsMs ? "fieldChanged" : null;
}

function splitNorth(correction: Correction, reading: CompassReading) {
  const declinationDeg = reading.declinationDeg ?? correction.declinationDeg;
  const correctionDeg =
    declinationDeg === null
      ? null
      : wrap180(correction.sensedNorthDeg - declinationDeg);
  return { declinationDeg, correctionDeg };
}

/** A sensed reading with its correction. It warns until GPS and the field both agree that this is the spot. */
export function applyCorrection(
  sensed: CompassReading,
  correction: Correction,
  fix: Fix | null,
): CompassReading {
  const { gap, magneticDeg, recent, warnings } = sensed;
  const { sensedNorthDeg } = correction;
  const { declinationDeg, correctionDeg } = splitNorth(correction, sensed);
  const turnedBy = (degrees: number | null) =>
    magneticDeg === null || degrees === null
      ? null
      : wrap360(magneticDeg + degrees);
  const isConfirmed =
    isSharp(fix) &&
    isSharp(correction.bearing.fix) &&
    changedRun(correction, recent).length < recent.length;
  return {
    ...sensed,
    magneticDeg: turnedBy(correctionDeg),
    trueDeg: turnedBy(sensedNorthDeg),
    declinationDeg,
    sensedNorthDeg,
    warnings: [
      // The true heading no longer rests on the declination.
      ...warnings.filter((warning) => warning !== "oldDeclination"),
      ...(gap || isConfirmed ? [] : (["unconfirmed"] as const)),
    ],
  };
}

/** "Corrected −12.3° on Church spire". The figure waits for a declination. */
export function describeCorrection(
  correction: Correction,
  reading: CompassReading,
) {
  const { correctionDeg } = splitNorth(correction, reading);
  const size =
    correctionDeg === null
      ? ""
      : ` ${formatDifference(roundToTenth(correctionDeg))}`;
  return `Corrected${size} on ${markerName(correction.bearing.landmark)}`;
}
