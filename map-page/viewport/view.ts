import { clamp } from "es-toolkit";
import type { LatLon } from "../../types/geo";
import { MAX_MAP_LATITUDE } from "../../utils/geo/mapLimits";
import { fromWorld, toWorld, worldSize } from "./projection";

export interface ScreenPoint {
  x: number;
  y: number;
}

/** What the map shows: `left` and `top` are world pixels at this zoom, which is fractional in a pinch. */
export interface View {
  zoom: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export const withinMap = ({ lat, lon }: LatLon): LatLon => ({
  lat: clamp(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE),
  lon,
});

/** Unrounded, and in the copy of the world nearest the viewport. */
export function toScreen(view: View, place: LatLon): ScreenPoint {
  const world = toWorld(place, view.zoom);
  const size = worldSize(view.zoom);
  const x = world.x - view.left;
  return {
    x: x - size * Math.round((x - view.width / 2) / size),
    y: world.y - view.top,
  };
}

export const fromScreen = (view: View, { x, y }: ScreenPoint) =>
  fromWorld(view.left + x, view.top + y, view.zoom);

export const centreOf = (view: View) =>
  fromScreen(view, { x: view.width / 2, y: view.height / 2 });

/** The viewport centre that shows a place at a given point of the screen. */
export function centreThatPuts(
  place: LatLon,
  at: ScreenPoint,
  { zoom, width, height }: Pick<View, "zoom" | "width" | "height">,
): LatLon {
  const world = { zoom, left: 0, top: 0, width, height };
  const { x, y } = toScreen(world, place);
  return centreOf({ ...world, left: x - at.x, top: y - at.y });
}
