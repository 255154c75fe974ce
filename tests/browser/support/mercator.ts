import type { LatLon } from "../../../types/geo";
import type { Point } from "./fingers";

const ECCENTRICITY = 0.0818191908426215;

/** EPSG:3395 world pixels from the published formula, so that no test checks Leaflet against itself. */
export function worldPixels({ lat, lon }: LatLon, zoom: number): Point {
  const size = 2 ** (zoom + 8);
  const sine = Math.sin((lat * Math.PI) / 180);
  const northing =
    Math.atanh(sine) - ECCENTRICITY * Math.atanh(ECCENTRICITY * sine);
  return {
    x: size * (lon / 360 + 0.5),
    y: size * (0.5 - northing / (2 * Math.PI)),
  };
}
