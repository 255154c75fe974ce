import type { MapView } from "../../types/mapMessages";
import { MAX_ZOOM, MIN_ZOOM } from "../../utils/geo/mapLimits";
import { worldSize } from "./projection";
import { centreOf, fromScreen, type View } from "./view";

/** The view as the app knows it. */
export function describeView(view: View): MapView {
  const northWest = fromScreen(view, { x: 0, y: 0 });
  const southEast = fromScreen(view, { x: view.width, y: view.height });
  const spansWorld = view.width >= worldSize(view.zoom);
  return {
    centre: centreOf(view),
    zoom: view.zoom,
    bounds: {
      south: southEast.lat,
      west: spansWorld ? -180 : northWest.lon,
      north: northWest.lat,
      east: spansWorld ? 180 : southEast.lon,
    },
    canZoomIn: view.zoom < MAX_ZOOM,
    canZoomOut: view.zoom > MIN_ZOOM,
  };
}
