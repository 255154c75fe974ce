import type { Draft } from "../../types/draft";
import type { MeasurePoint } from "../../types/editor";
import type { LatLon } from "../../types/geo";
import type { Snap } from "../../types/overlays";
import type { Units } from "../../types/settings";
import { formatAzimuth } from "../geo/angles";
import { antennaOf } from "../geo/antenna";
import { bearingDeg, distanceM } from "../geo/geodesy";
import { formatAccuracy, formatDistance } from "../geo/units";
import { markerName } from "../heading/targets";
import {
  describeOffset,
  doubtDeg,
  MAP_ERROR_M,
  nearestOf,
  sectorOffsets,
  SHORT_BASELINE_M,
  startName,
} from "./sectorOffset";

/** Over 100 m, it turns a bearing by less than the tenth that is shown. */
const SAME_PLACE_M = 0.1;

/** The point that a tap or a drag on the map means. */
export function measurePointAt(point: LatLon, snap?: Snap): MeasurePoint {
  if (!snap) return { kind: "place", point };
  const { target } = snap;
  if (target === "corner") return { kind: "place", point: snap.point };
  if (typeof target === "string") return { kind: "site", on: target };
  return target.group === "markers"
    ? { kind: "marker", id: target.id, point: snap.point }
    : { kind: "tower", point: snap.point };
}

const markerOf = (site: Draft, id: string) =>
  site.markers.find((marker) => marker.id === id);

export function positionOf(site: Draft, end: MeasurePoint): LatLon | null {
  if (end.kind === "site")
    return end.on === "pin" ? site.centre : antennaOf(site, end.on);
  // An Undo can move the marker, or take it away.
  const { lat, lon } =
    (end.kind === "marker" && markerOf(site, end.id)) || end.point;
  return { lat, lon };
}

/** What A or B is on, or null for bare map. */
function nameOf(site: Draft, end: MeasurePoint, units: Units) {
  switch (end.kind) {
    case "site":
      return startName(site, end.on === "pin" ? undefined : end.on);
    case "marker": {
      const marker = markerOf(site, end.id);
      return marker ? markerName(marker) : null;
    }
    case "tower":
      return "a tower icon";
    case "fix":
      return `GPS ${formatAccuracy(end.point.accuracyM, units)}`;
    case "place":
      return null;
  }
}

/** " (the pin)", to follow a point's letter. */
export function describeEnd(site: Draft, end: MeasurePoint, units: Units) {
  const name = nameOf(site, end, units);
  return name ? ` (${name})` : "";
}

/** Always from A, as the azimuth beside it is. It says so when the line starts elsewhere. */
function describeNearestSector(
  site: Draft,
  A: MeasurePoint,
  from: LatLon,
  to: LatLon,
) {
  const offsets = sectorOffsets(site, to, from);
  const startingAtA = offsets.filter(
    ({ label }) => distanceM(antennaOf(site, label) ?? to, from) < SAME_PLACE_M,
  );
  const isOnAntenna = A.kind === "site" && A.on !== "pin";
  const nearest = (isOnAntenna && nearestOf(startingAtA)) || nearestOf(offsets);
  if (!nearest || !site.centre) return null;
  const offset = describeOffset(nearest, "B");
  return startingAtA.includes(nearest)
    ? offset
    : `Aimed from A, ${offset}. Its line starts at ${startName(site, nearest.label)}`;
}

/** The fixes' own error, or null if neither end is one. */
function gpsErrorM(...ends: MeasurePoint[]) {
  const errors = ends.flatMap((end) =>
    end.kind === "fix" ? (end.point.accuracyM ?? Infinity) : [],
  );
  return errors.length > 0 ? errors.reduce((sum, error) => sum + error) : null;
}

function describeDoubt(metres: number, gpsM: number | null, units: Units) {
  if (gpsM === null && metres >= SHORT_BASELINE_M) return null;
  const doubt = doubtDeg(gpsM ?? MAP_ERROR_M, metres);
  const cause =
    gpsM === null
      ? `${formatDistance(MAP_ERROR_M, units)} of position error`
      : "GPS error";
  return doubt === null
    ? `${cause} could make this any angle`
    : `${cause} turns this by up to ${doubt.toFixed(1)}°`;
}

export interface Measurement {
  from: LatLon;
  to: LatLon;
  /** B is not a marker or a part of the site already. */
  canBeKept: boolean;
  /** "From A (the pin) to B (Water tower)". */
  ends: string;
  figures: string;
  /** Null where the ends support none. */
  azimuthDeg: number | null;
  sector: string | null;
  warning: string | null;
}

/** Null until both ends have a place. */
export function measure(
  site: Draft,
  ends: { A: MeasurePoint; B: MeasurePoint | null },
  units: Units,
): Measurement | null {
  const { A, B } = ends;
  const from = positionOf(site, A);
  const to = B && positionOf(site, B);
  if (!from || !B || !to) return null;

  const metres = distanceM(from, to);
  const bearing = bearingDeg(from, to);
  const gpsM = gpsErrorM(A, B);
  // Imagery's error moves both ends together, so only a fix's own can take the azimuth away.
  const azimuthDeg = metres > (gpsM ?? 0) ? bearing : null;
  const distance = formatDistance(metres, units);
  return {
    from,
    to,
    canBeKept: B.kind === "marker" ? !markerOf(site, B.id) : B.kind !== "site",
    ends: `From A${describeEnd(site, A, units)} to B${describeEnd(site, B, units)}`,
    figures:
      azimuthDeg === null
        ? distance
        : `${formatAzimuth(azimuthDeg)} true · ${distance}`,
    azimuthDeg,
    sector:
      metres > (gpsM ?? MAP_ERROR_M)
        ? describeNearestSector(site, A, from, to)
        : null,
    warning:
      bearing === null
        ? "A and B are the same point, so there is no azimuth."
        : describeDoubt(metres, gpsM, units),
  };
}
