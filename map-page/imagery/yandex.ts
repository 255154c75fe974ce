// All that the page knows of Yandex Maps JS API 2.1: yandex.com/dev/jsapi-v2-1/doc/en/

import type { BaseMap, MapType, Provider, TileCount } from "./baseMap";

type LatLong = [lat: number, lon: number];

interface TileLayer {
  events: { add(type: "tileloadchange", listener: () => void): void };
  getTileStatus(): { readyTileNumber: number; totalTileNumber: number };
  update(): void;
}

interface LayerCollection {
  each(visit: (layer: LayerCollection | TileLayer | object) => void): void;
}

interface YandexMap {
  setCenter(centre: LatLong, zoom: number): PromiseLike<void>;
  getCenter(): LatLong;
  getZoom(): number;
  setType(type: string): PromiseLike<void>;
  destroy(): void;
  container: { fitToViewport(): void };
  layers: LayerCollection;
}

interface Ymaps {
  ready(): PromiseLike<unknown>;
  getZoomRange(type: string, point: LatLong): PromiseLike<[number, number]>;
  Map: new (element: HTMLElement, state: object, options: object) => YandexMap;
}

const FREE_HOST = "api-maps.yandex.ru";
const PAID_HOST = "enterprise.api-maps.yandex.ru";

export const API_HOSTS = [FREE_HOST, PAID_HOST];
export const PROVIDER_HOSTS = [
  FREE_HOST,
  `*.${FREE_HOST}`,
  "yastatic.net",
  "*.maps.yandex.net",
];
/** It only counts clicks, so it stays blocked. */
export const TELEMETRY_HOST = "yandex.ru";

const TYPES: Record<MapType, string> = {
  satellite: "yandex#satellite",
  hybrid: "yandex#hybrid",
  street: "yandex#map",
};

export function scriptUrl(key: string, paid: boolean) {
  const query = new URLSearchParams({
    apikey: key,
    lang: "en_US",
    coordorder: "latlong",
  });
  return `https://${paid ? PAID_HOST : FREE_HOST}/2.1/?${query}`;
}

function tileLayersIn(collection: LayerCollection): TileLayer[] {
  const found: TileLayer[] = [];
  collection.each((layer) => {
    if ("each" in layer) found.push(...tileLayersIn(layer));
    else if ("getTileStatus" in layer) found.push(layer);
  });
  return found;
}

function asBaseMap(
  map: YandexMap,
  onTiles: (count: TileCount) => void,
): BaseMap {
  const watched = new WeakSet<TileLayer>();
  let layers: TileLayer[] = [];

  function countTiles() {
    const count = { ready: 0, total: 0 };
    for (const layer of layers) {
      const { readyTileNumber, totalTileNumber } = layer.getTileStatus();
      count.ready += readyTileNumber;
      count.total += totalTileNumber;
    }
    onTiles(count);
  }

  return {
    async moveTo({ centre, zoom }) {
      await map.setCenter([centre.lat, centre.lon], zoom);
    },
    position() {
      const [lat, lon] = map.getCenter();
      return { centre: { lat, lon }, zoom: map.getZoom() };
    },
    refit: () => map.container.fitToViewport(),
    async show(mapType) {
      await map.setType(TYPES[mapType]);
      // Each type brings its own layers.
      layers = tileLayersIn(map.layers);
      for (const layer of layers.filter((each) => !watched.has(each))) {
        watched.add(layer);
        layer.events.add("tileloadchange", countTiles);
      }
      countTiles();
    },
    reloadTiles: () => layers.forEach((layer) => layer.update()),
    close() {
      layers = [];
      map.destroy();
    },
  };
}

/** Null until Yandex's script has run. Its promise waits for the modules that the script goes on to load. */
export function startProvider(): Promise<Provider> | null {
  const { ymaps } = window as { ymaps?: Ymaps };
  return ymaps ? whenReady(ymaps) : null;
}

/** A script whose modules failed to load may never become ready, so it makes way for a new one. */
export const forgetProvider = () =>
  void Object.assign(window, { ymaps: undefined });

async function whenReady(ymaps: Ymaps): Promise<Provider> {
  await ymaps.ready();
  return {
    open: (element, { centre, zoom }, onTiles) =>
      asBaseMap(
        new ymaps.Map(
          element,
          {
            center: [centre.lat, centre.lon],
            zoom,
            type: TYPES.street,
            behaviors: [],
            controls: [],
          },
          { yandexMapDisablePoiInteractivity: true, autoFitToViewport: "none" },
        ),
        onTiles,
      ),
    deepestZoom: async (mapType, { lat, lon }) =>
      Math.max(...(await ymaps.getZoomRange(TYPES[mapType], [lat, lon]))),
  };
}
