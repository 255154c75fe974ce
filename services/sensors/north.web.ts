import { magvar } from "magvar";
import type { LatLon } from "../../types/geo";
import type { NorthReport } from "../../types/heading";

/** A browser has no declination of its own, so this is the World Magnetic Model's, at the fix. */
export function watchNorth(
  fix: LatLon | null,
  report: (north: NorthReport) => void,
): () => void {
  if (fix) {
    report({
      declinationDeg: magvar(fix.lat, fix.lon),
      isLocal: true,
      accuracy: null,
      topEdgeDeg: null,
    });
  }
  return () => {};
}
