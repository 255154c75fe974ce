import { CRS, point } from "leaflet";
import type { LatLon } from "../../types/geo";
import { wrap180 } from "../../utils/geo/angles";

/** Elliptical Mercator, which Yandex draws in. */
export const PROJECTION = CRS.EPSG3395;

export const worldSize = (zoom: number) => 256 * 2 ** zoom;

/** Unrounded pixels from the world's top left corner. */
export const toWorld = ({ lat, lon }: LatLon, zoom: number) =>
  PROJECTION.latLngToPoint({ lat, lng: lon }, zoom);

export function fromWorld(x: number, y: number, zoom: number): LatLon {
  const { lat, lng } = PROJECTION.pointToLatLng(point(x, y), zoom);
  return { lat, lon: wrap180(lng) };
}
