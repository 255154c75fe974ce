import { map as leafletMap, point } from "leaflet";
import type { LatLon } from "../../types/geo";
import {
  MAX_MAP_LATITUDE,
  MAX_ZOOM,
  MIN_ZOOM,
} from "../../utils/geo/mapLimits";
import { watchGestures, type DragTargetFinder } from "../gestures/gestures";
import { watchPinch } from "../gestures/pinch";
import { leafletView } from "./leafletView";
import { PROJECTION } from "./projection";
import {
  centreOf,
  centreThatPuts,
  withinMap,
  type ScreenPoint,
  type View,
} from "./view";

/** What a layer needs in order to follow the map. */
export interface Viewport {
  view(): View;
  /** False until the app has said where to look. */
  isPlaced(): boolean;
  /** Each change of view, within the frame that shows it. */
  onFrame(listener: (view: View) => void): void;
  /** When a gesture, a jump or a resize has ended; the zoom is then whole. */
  onRest(listener: (view: View) => void): void;
  onTap(listener: (at: ScreenPoint) => void): void;
  moveTo(centre: LatLon, zoom: number): void;
  /** Stops a pinch past this level. It never moves a view that is already deeper. */
  limitZoom(deepest: number): void;
  zoomLimit(): number;
}

export interface ViewportControls extends Viewport {
  /** Takes up a change of size now, without waiting to be told of it. */
  measure(): void;
  addDragTargets(finder: DragTargetFinder): void;
  onTouch(listener: () => void): void;
}

/** Without `reset`, Leaflet makes a short jump as a pan, which can end a pixel off. */
const JUMP = { animate: false, reset: true };

/** A pan that ends past this has left the world. It allows for a pixel's rounding at any zoom. */
const LOST_LATITUDE = MAX_MAP_LATITUDE + 0.05;

export function createViewport(element: HTMLElement): ViewportControls {
  const map = leafletMap(element, {
    crs: PROJECTION,
    center: [0, 0],
    zoom: MIN_ZOOM,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    // Imagery cannot follow Leaflet's zoom animation.
    zoomAnimation: false,
    bounceAtZoomLimits: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    // Two quick taps are two taps.
    doubleClickZoom: false,
    tapHold: false,
    boxZoom: false,
  });
  // The map fills the page. Leaflet's own would measure it, for each finger in each frame.
  map.mouseEventToContainerPoint = ({ clientX, clientY }) =>
    point(clientX, clientY);
  let deepestZoom = MAX_ZOOM;
  let restZoom = MIN_ZOOM;
  let isMoving = false;
  let isPlaced = false;

  const view = () => leafletView(map);
  const on = (event: string) => (listener: (view: View) => void) =>
    void map.on(event, () => listener(view()));

  // Leaflet's own setMaxZoom would pull a deeper view out.
  function applyZoomLimit() {
    const reached = Math.max(restZoom, Math.round(map.getZoom()));
    map.options.maxZoom = Math.max(deepestZoom, reached);
  }

  function moveTo(centre: LatLon, zoom: number) {
    isPlaced = true;
    // A pan under way would carry on from where the map used to be.
    if (map.dragging.enabled()) map.dragging.disable().enable();
    map.options.maxZoom = MAX_ZOOM;
    const { lat, lon } = withinMap(centre);
    map.setView([lat, lon], zoom, JUMP);
  }

  function measure() {
    const { x, y } = map.getSize();
    if (x === element.clientWidth && y === element.clientHeight) return;
    map.invalidateSize({ debounceMoveend: true });
  }

  function settle() {
    const { zoom } = view();
    // The end of a resize can be announced in mid-pinch.
    if (!Number.isInteger(zoom)) return;

    // Leaflet ends a pinch on a whole zoom about the screen's middle, which throws the fingers' target aside.
    const anchor = pinch.takeAnchor();
    if (anchor)
      return moveTo(centreThatPuts(anchor.ground, anchor.at, view()), zoom);

    const centre = centreOf(view());
    if (Math.abs(centre.lat) > LOST_LATITUDE) return moveTo(centre, zoom);

    restZoom = zoom;
    applyZoomLimit();
    map.fire("rest");
    isMoving = false;
  }

  const pinch = watchPinch(element, view);
  map.on("movestart", () => (isMoving = true));
  map.on("move", () => pinch.isReleased() || map.fire("frame"));
  map.on("moveend", settle);
  new ResizeObserver(measure).observe(element);

  return {
    ...watchGestures(map, () => isMoving),
    view,
    isPlaced: () => isPlaced,
    onFrame: on("frame"),
    onRest: on("rest"),

    moveTo,
    measure,

    zoomLimit: () => deepestZoom,
    limitZoom(deepest) {
      if (deepest === deepestZoom) return;
      deepestZoom = deepest;
      applyZoomLimit();
    },
  };
}
