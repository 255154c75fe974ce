import type { Draft } from "../../types/draft";
import type { Fix, LatLon } from "../../types/geo";
import type { Aim } from "../../types/heading";
import {
  SECTOR_LABELS,
  type Marker,
  type SectorLabel,
} from "../../types/project";
import type { Units } from "../../types/settings";
import { formatAzimuth, toDegrees, wrap360 } from "../geo/angles";
import { antennaOf } from "../geo/antenna";
import { bearingDeg, distanceM } from "../geo/geodesy";
import { formatDistance } from "../geo/units";
import { MARKER_LOOK } from "../markerLook";
import { aimOf, aimProblem } from "../editing/sectorAim";

/** A fix that is rougher than this cannot tell where on a site the user is. */
const SITE_ACCURACY_M = 30;

/** A draft or a saved site. */
export type AimedSite = Parameters<typeof aimOf>[0] &
  Pick<Draft, "centre" | "markers">;

/** What the camera can aim at besides a sector. */
export type AimPoint = Omit<Marker, "note">;

export const isSharp = (fix: Fix | null): fix is Fix & { accuracyM: number } =>
  fix !== null && fix.accuracyM !== null && fix.accuracyM <= SITE_ACCURACY_M;

export const noAim = (reason: string): Aim => ({ target: null, reason });

/** The sector to start with: the first that points somewhere. */
export const firstSector = (site: AimedSite): SectorLabel =>
  SECTOR_LABELS.find((label) => aimOf(site, label)) ?? "S1";

const TILTS = [
  ["mechTiltDeg", "mech"],
  ["elecTiltDeg", "elec"],
] as const;

function tiltsOf({ sectors, invalid }: AimedSite, label: SectorLabel) {
  const tilts = TILTS.flatMap(([field, kind]) => {
    const degrees = sectors[label][field];
    return degrees === null || invalid?.[`${label}.${field}`]
      ? []
      : `${String(degrees).replace("-", "−")}°\u00A0${kind}`;
  });
  return tilts.length > 0 ? `tilt ${tilts.join(", ")}` : null;
}

/** A back-sight looks along the sector's line from the ground, towards the antenna. */
export function sectorAim(
  site: AimedSite,
  label: SectorLabel,
  isBackSight: boolean,
  fix: Fix | null,
): Aim {
  const sector = aimOf(site, label);
  if (!sector) {
    const problem = aimProblem(site, label);
    return noAim(problem ? `${label}: ${problem}` : `${label} has no azimuth.`);
  }
  const antenna = isBackSight ? antennaOf(site, label) : null;
  return {
    target: {
      name: isBackSight ? `${label} back-sight` : label,
      sector: label,
      isBackSight,
      azimuthDeg: wrap360(sector.azimuthDeg + (isBackSight ? 180 : 0)),
      distanceM:
        antenna && isSharp(fix) ? distanceM(fix, antenna) : sector.lengthM,
      tilts: tiltsOf(site, label),
      doubtDeg: 0,
    },
  };
}

export const markerName = ({ label, type }: AimPoint) =>
  label.trim() || MARKER_LOOK[type].name;

/** No marker's id holds a colon. */
const TOWER_ID = ":tower";

export const aimPointsOf = ({ centre, markers }: AimedSite): AimPoint[] =>
  centre
    ? [{ ...centre, id: TOWER_ID, type: "tower", label: "" }, ...markers]
    : markers;

/** How far a position's error could turn an azimuth. Inside that error, it could be any. */
export const doubtDeg = (errorM: number, distance: number) =>
  distance > errorM ? toDegrees(Math.asin(errorM / distance)) : 180;

/** A marker or the tower, as seen from the phone. */
export function pointAim(point: AimPoint, fix: Fix | null): Aim {
  const what = point.id === TOWER_ID ? "The tower" : "The marker";
  if (!fix) return noAim(`${what} needs a GPS fix.`);
  const azimuthDeg = bearingDeg(fix, point);
  const distance = distanceM(fix, point);
  const errorM = fix.accuracyM ?? 0;
  if (azimuthDeg === null || distance <= errorM) {
    return noAim(
      errorM > SITE_ACCURACY_M
        ? "The GPS fix is too rough."
        : `${what} is too close for GPS.`,
    );
  }
  return {
    target: {
      name: markerName(point),
      sector: null,
      isBackSight: false,
      azimuthDeg,
      distanceM: distance,
      tilts: null,
      doubtDeg: fix.accuracyM === null ? null : doubtDeg(errorM, distance),
    },
  };
}

/** "106 m at 34.9° from you", or from the tower where the fix cannot say. */
export function describePlace(
  point: LatLon,
  fix: Fix | null,
  tower: LatLon | null,
  units: Units,
) {
  const isFromFix = fix && distanceM(fix, point) > (fix.accuracyM ?? 0);
  const from = isFromFix ? fix : tower;
  const azimuthDeg = from && bearingDeg(from, point);
  if (!from || azimuthDeg === null) return undefined;
  const distance = formatDistance(distanceM(from, point), units);
  return `${distance} at ${formatAzimuth(azimuthDeg)} from ${isFromFix ? "you" : "the tower"}`;
}
