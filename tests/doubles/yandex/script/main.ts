import type { MapType } from "../settings";
import { live, never } from "./live";
import { deepestZoom, StandInMap, type LatLong } from "./map";

const runs = document.documentElement.dataset;
runs.yandexRuns = String(Number(runs.yandexRuns ?? 0) + 1);

// Yandex's script needs eval, and reports to these two hosts.
new Function("")();
new Image().src = "https://log.api-maps.yandex.ru/services/logging/watch";
new Image().src = "https://yandex.ru/clck/counter";

const ymaps = {
  Map: StandInMap,
  async ready() {
    if (live().mode === "modulesFail") throw new Error("Failed to load");
  },
  async getZoomRange(type: MapType, point: LatLong) {
    if (live().mode === "zoomRangeHangs") return never();
    if (!navigator.onLine) throw new Error("Offline");
    return [0, deepestZoom(type, point)];
  },
};

Object.assign(window, { ymaps });
