import type { LatLon } from "../../../types/geo";

export type MapType = "yandex#map" | "yandex#satellite" | "yandex#hybrid";

export type Mode =
  | "working"
  | "scriptFails"
  /** The script is held back until the mode changes. */
  | "scriptHangs"
  /** The script loads, but `ymaps.ready` of that load rejects for good. */
  | "modulesFail"
  | "modulesHang"
  /** The script also uses storage, cookies, a frame, a worker, a font and a subdomain. */
  | "needsMore"
  | "mapThrows"
  | "tilesFail"
  /** Tiles are held back until the mode changes. */
  | "tilesHang"
  /** Any type but the street map is rejected, and leaves the map blank for good. */
  | "layerRefused"
  | "layerThrows"
  /** `setType` succeeds, but only street tiles arrive. */
  | "layerTilesFail"
  | "layerHangs"
  | "zoomRangeHangs"
  /** The map stays one zoom level short of what it is asked for. */
  | "wrongZoom"
  /** The map ignores `setCenter`, and never answers it. */
  | "frozen";

export interface Settings {
  mode: Mode;
  /** Frames between `setCenter` and its paint. */
  lateFrames: number;
  /** When the promise of `setCenter` is kept, which Yandex does not document. */
  promiseKept: "onPaint" | "atOnce" | "afterPaint";
  /** Milliseconds that `setType` takes. */
  switchMs: Partial<Record<MapType, number>>;
  /** North of `SPARSE_LATITUDE`, photographs end at `SPARSE_ZOOM` instead. */
  deepestZoom: Record<MapType, number>;
  /** Each is painted as a `[data-ground-mark]` centred on its place. */
  marks: LatLon[];
}

export const SPARSE_LATITUDE = 70;
export const SPARSE_ZOOM = 14;

export const DEFAULT_SETTINGS: Settings = {
  mode: "working",
  lateFrames: 0,
  promiseKept: "onPaint",
  switchMs: {},
  deepestZoom: {
    "yandex#map": 21,
    "yandex#satellite": 19,
    "yandex#hybrid": 19,
  },
  marks: [],
};

export const TERMS_URL = "https://yandex.com/legal/maps_termsofuse/";
export const MAPS_URL = "https://yandex.com/maps/";
