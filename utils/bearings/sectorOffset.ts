import { minBy } from "es-toolkit";
import type { Draft } from "../../types/draft";
import type { LatLon } from "../../types/geo";
import type { SectorLabel } from "../../types/project";
import { drawnSectors } from "../editing/sectorAim";
import { toDegrees } from "../geo/angles";
import { antennaOf } from "../geo/antenna";
import { bearingDeg } from "../geo/geodesy";
import { differenceDeg } from "../heading/guidance";

/** What a tap on imagery is usually off by. */
export const MAP_ERROR_M = 5;
/** Under this, that error is worth a warning. */
export const SHORT_BASELINE_M = 100;

/** How far a position error can turn a bearing. Null if it could be any angle. */
export const doubtDeg = (errorM: number, baselineM: number) =>
  baselineM > errorM ? toDegrees(Math.asin(errorM / baselineM)) : null;

export interface SectorOffset {
  label: SectorLabel;
  origin: LatLon;
  /** Looking from the origin at the target, how far to the right the sector points. */
  rightDeg: number;
}

/** Each drawn sector against a target, from where its own line starts, or else all `from` one place. */
export const sectorOffsets = (site: Draft, target: LatLon, from?: LatLon) =>
  drawnSectors(site).flatMap(({ label, azimuthDeg }): SectorOffset[] => {
    const origin = from ?? antennaOf(site, label);
    const bearing = origin && bearingDeg(origin, target);
    return !origin || bearing === null
      ? []
      : [{ label, origin, rightDeg: differenceDeg(azimuthDeg, bearing) }];
  });

export const nearestOf = (offsets: SectorOffset[]) =>
  minBy(offsets, ({ rightDeg }) => Math.abs(rightDeg));

/** "S1 is 5.1° right of B". */
export const describeOffset = (
  { label, rightDeg }: SectorOffset,
  target: string,
) =>
  rightDeg === 0
    ? `${label} points at ${target}`
    : `${label} is ${Math.abs(rightDeg).toFixed(1)}° ${rightDeg > 0 ? "right" : "left"} of ${target}`;

/** Where a sector's line starts: "the pin" or "S1’s antenna". */
export const startName = (site: Draft, label: SectorLabel | undefined) =>
  label && site.sectors[label].antennaOffset ? `${label}’s antenna` : "the pin";
