import { CRS, map as leafletMap } from "leaflet";
import "leaflet/dist/leaflet.css";
import type { LatLon } from "../../types/geo";
import { MAX_ZOOM, MIN_ZOOM } from "../../utils/geo/mapLimits";
import type { ScreenPoint, View } from "./view";

export interface Camera {
  view(): View;
  /** Each change of view, within the frame that shows it. */
  onFrame(listener: (view: View) => void): void;
  /** When a gesture, a jump or a resize has ended; the zoom is then whole. */
  onRest(listener: (view: View) => void): void;
  onTap(listener: (at: ScreenPoint) => void): void;
  moveTo(centre: LatLon, zoom: number): void;
  /** Stops the user zooming in past this level. It never moves a view that is already deeper. */
  limitZoom(deepest: number): void;
}

export function createCamera(element: HTMLElement): Camera {
  const map = leafletMap(element, {
    crs: CRS.EPSG3395,
    center: [0, 0],
    zoom: MIN_ZOOM,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    // Imagery cannot follow Leaflet's zoom animation.
    zoomAnimation: false,
    bounceAtZoomLimits: false,
    zoomControl: false,
    attributionControl: false,
  });

  function view(): View {
    const { x: left, y: top } = map
      .containerPointToLayerPoint([0, 0])
      .add(map.getPixelOrigin());
    const { x: width, y: height } = map.getSize();
    return { zoom: map.getZoom(), left, top, width, height };
  }

  return {
    view,
    onFrame: (listener) => map.on("move", () => listener(view())),
    onRest: (listener) => map.on("moveend", () => listener(view())),
    onTap: (listener) =>
      map.on("click", (event) => listener(event.containerPoint)),
    moveTo: ({ lat, lon }, zoom) =>
      map.setView([lat, lon], zoom, { animate: false }),
    limitZoom(deepest) {
      map.options.maxZoom = Math.max(deepest, map.getZoom());
    },
  };
}
