import { CRS, point as leafletPoint } from "leaflet";
import type { LatLon } from "../../types/geo";
import { wrap180 } from "../../utils/geo/angles";

export interface ScreenPoint {
  x: number;
  y: number;
}

/** What the camera sees: `left` and `top` are world pixels at this zoom, which is fractional in a pinch. */
export interface View {
  zoom: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export const worldSize = (zoom: number) => 256 * 2 ** zoom;

/** Unrounded, and in the copy of the world nearest the camera. */
export function toScreen(view: View, { lat, lon }: LatLon): ScreenPoint {
  const world = CRS.EPSG3395.latLngToPoint({ lat, lng: lon }, view.zoom);
  const size = worldSize(view.zoom);
  const x = world.x - view.left;
  return {
    x: x - size * Math.round((x - view.width / 2) / size),
    y: world.y - view.top,
  };
}

export function fromScreen(view: View, { x, y }: ScreenPoint): LatLon {
  const { lat, lng } = CRS.EPSG3395.pointToLatLng(
    leafletPoint(view.left + x, view.top + y),
    view.zoom,
  );
  return { lat, lon: wrap180(lng) };
}

export const centreOf = (view: View) =>
  fromScreen(view, { x: view.width / 2, y: view.height / 2 });

/** The camera centre that shows a place at a given point of the screen. */
export function centreThatPuts(
  place: LatLon,
  at: ScreenPoint,
  { zoom, width, height }: Pick<View, "zoom" | "width" | "height">,
): LatLon {
  const world = { zoom, left: 0, top: 0, width, height };
  const { x, y } = toScreen(world, place);
  return centreOf({ ...world, left: x - at.x, top: y - at.y });
}
