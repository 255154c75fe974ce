import type { Draft } from "../../types/draft";
import type { SectorLabel } from "../../types/project";
import { formatAzimuth } from "../geo/angles";

export function describeAzimuth(draft: Draft, label: SectorLabel): string {
  if (draft.invalid[`${label}.azimuthDeg`]) return "invalid";
  const { azimuthDeg } = draft.sectors[label];
  return azimuthDeg === null ? "not set" : formatAzimuth(azimuthDeg);
}

/** One line a sector: "S2 145.0° → 140.0°". */
export const describeTurns = (
  before: Draft,
  after: Draft,
  labels: SectorLabel[],
) =>
  labels
    .map(
      (label) =>
        `${label} ${describeAzimuth(before, label)} → ${describeAzimuth(after, label)}`,
    )
    .join("\n");
