import type { Fix } from "../../types/geo";
import type { Aim } from "../../types/heading";
import {
  SECTOR_LABELS,
  type Marker,
  type SectorLabel,
} from "../../types/project";
import { toDegrees } from "../geo/angles";
import { bearingDeg, distanceM } from "../geo/geodesy";
import { MARKER_LOOK } from "../markerLook";
import { aimOf, aimProblem } from "../editing/sectorAim";

/** A draft or a saved site. */
export type AimedSite = Parameters<typeof aimOf>[0];

export const noAim = (reason: string): Aim => ({ target: null, reason });

/** The sector to start with: the first that points somewhere. */
export const firstSector = (site: AimedSite): SectorLabel =>
  SECTOR_LABELS.find((label) => aimOf(site, label)) ?? "S1";

export function sectorAim(site: AimedSite, label: SectorLabel): Aim {
  const sector = aimOf(site, label);
  if (!sector) {
    const problem = aimProblem(site, label);
    return noAim(problem ? `${label}: ${problem}` : `${label} has no azimuth.`);
  }
  return {
    target: {
      name: label,
      sector: label,
      azimuthDeg: sector.azimuthDeg,
      distanceM: sector.lengthM,
      doubtDeg: 0,
    },
  };
}

export const markerName = ({ label, type }: Marker) =>
  label.trim() || MARKER_LOOK[type].name;

/** A marker as seen from the phone. Inside the fix's own error, it could lie in any direction. */
export function markerAim(marker: Marker, fix: Fix | null): Aim {
  if (!fix) return noAim("A marker needs a GPS fix.");
  const azimuthDeg = bearingDeg(fix, marker);
  const distance = distanceM(fix, marker);
  if (azimuthDeg === null || distance <= (fix.accuracyM ?? 0))
    return noAim("The marker is too close for GPS.");
  return {
    target: {
      name: markerName(marker),
      sector: null,
      azimuthDeg,
      distanceM: distance,
      doubtDeg:
        fix.accuracyM === null
          ? null
          : toDegrees(Math.asin(fix.accuracyM / distance)),
    },
  };
}
