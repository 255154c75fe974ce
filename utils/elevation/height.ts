import type { ElevationFile, SampleWindow } from "../../types/elevation";
import type { LatLon } from "../../types/geo";
import type { Units } from "../../types/settings";
import { wrap360 } from "../geo/angles";
import { inUnits } from "../geo/units";
import { VOID } from "./hgt";

/** Neighbours share their edge, so either may hold a point on it. */
export const fileHolding = (files: ElevationFile[], { lat, lon }: LatLon) =>
  files.find(
    ({ south, west }) =>
      lat >= south && lat <= south + 1 && wrap360(lon - west) <= 1,
  );

/** The 2 × 2 samples around a point, and how far it lies from the first towards the others. */
export function cellAround(file: ElevationFile, { lat, lon }: LatLon) {
  const cells = file.samples - 1;
  const y = (file.south + 1 - lat) * cells;
  const x = wrap360(lon - file.west) * cells;
  const row = Math.min(Math.floor(y), cells - 1);
  const column = Math.min(Math.floor(x), cells - 1);
  const samples: SampleWindow = { row, column, rows: 2, columns: 2, stride: 1 };
  return { samples, down: y - row, across: x - column };
}

/** Bilinear, in metres. Null beside a void, where any height would be a guess. */
export function heightInCell(
  corners: Int16Array,
  { down, across }: { down: number; across: number },
): number | null {
  if (corners.includes(VOID)) return null;
  const along = (first: number) =>
    corners[first]! * (1 - across) + corners[first + 1]! * across;
  return along(0) * (1 - down) + along(2) * down;
}

/** "1,076 m", "−282 ft". */
export function formatHeight(metres: number, units: Units) {
  const whole = Math.round(inUnits(metres, units));
  const figure = Math.abs(whole).toLocaleString("en-US");
  return `${whole < 0 ? "−" : ""}${figure} ${units}`;
}
