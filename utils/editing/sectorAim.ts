import { mapValues } from "es-toolkit";
import type { Draft } from "../../types/draft";
import type { SectorOverlay } from "../../types/overlays";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";

export const AIM_FIELDS = [
  "azimuthDeg",
  "beamwidthDeg",
  "lineLengthM",
] as const;
export type AimField = (typeof AIM_FIELDS)[number];

export interface AimCell {
  label: SectorLabel;
  field: AimField;
}

/** In the order that Next visits them. */
export const AIM_CELLS: AimCell[] = SECTOR_LABELS.flatMap((label) =>
  AIM_FIELDS.map((field) => ({ label, field })),
);

/** A draft, or a saved site, which has no invalid text. */
type Sectors = Pick<Draft, "sectors" | "lineLengthM"> &
  Partial<Pick<Draft, "invalid">>;

/** The first rule that a sector's azimuth, beamwidth or length breaks, be that the project's length. */
export const aimProblem = (site: Sectors, label: SectorLabel) =>
  AIM_FIELDS.map((field) => site.invalid?.[`${label}.${field}`]?.problem).find(
    Boolean,
  ) ??
  (site.sectors[label].lineLengthM === null
    ? site.invalid?.lineLengthM?.problem
    : undefined);

/** Where a sector points. None while a field is invalid: typing 400 passes through 40. */
export function aimOf(site: Sectors, label: SectorLabel): SectorOverlay | null {
  const { azimuthDeg, beamwidthDeg, lineLengthM } = site.sectors[label];
  if (azimuthDeg === null || aimProblem(site, label)) return null;
  return {
    label,
    azimuthDeg,
    beamwidthDeg,
    lengthM: lineLengthM ?? site.lineLengthM,
  };
}

export const drawnSectors = (site: Sectors): SectorOverlay[] =>
  SECTOR_LABELS.flatMap(
    (label) => (site.sectors[label].visible && aimOf(site, label)) || [],
  );

/** A hidden sector's antenna shows only while it is being moved. */
export const drawnAntennas = (site: Sectors, moving: SectorLabel | null) =>
  mapValues(site.sectors, ({ visible, antennaOffset }, label) =>
    visible || label === moving ? antennaOffset : null,
  );

/** The beamwidth that a sector with none is offered, which is S1's. */
export const offeredBeamwidth = (site: Sectors, label: SectorLabel) =>
  site.sectors[label].beamwidthDeg === null &&
  !site.invalid?.["S1.beamwidthDeg"]
    ? site.sectors.S1.beamwidthDeg
    : null;
