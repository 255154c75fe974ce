import type { ElevationFile } from "../../types/elevation";
import type { LatLon } from "../../types/geo";
import { cellAround, heightInCell } from "../../utils/elevation/height";
import { readSamples } from "./readSamples";

/** Metres above sea level at a point that the file holds, or null in a void. */
export async function readHeight(file: ElevationFile, point: LatLon) {
  const cell = cellAround(file, point);
  return heightInCell(await readSamples(file, cell.samples), cell);
}
