import type { MapType } from "../settings";
import { live, never } from "./live";
import { deepestZoom, StandInMap, type LatLong } from "./map";

const runs = document.documentElement.dataset;
runs.yandexRuns = String(Number(runs.yandexRuns ?? 0) + 1);

// Yandex's script needs eval, and reports to these two hosts.
new Function("")();
new Image().src = "https://log.api-maps.yandex.ru/services/logging/watch";
new Image().src = "https://yandex.ru/clck/counter";

const { mode } = live();

async function loadTheRest() {
  localStorage.setItem(
    "seen",
    sessionStorage.getItem("seen") ?? document.cookie,
  );
  document.cookie = "seen=1";
  const font = new FontFace("Map", "url(https://yastatic.net/font.woff2)");
  const worker = new Worker(URL.createObjectURL(new Blob(["postMessage(1)"])));
  const frame = Object.assign(document.createElement("iframe"), {
    src: "https://api-maps.yandex.ru/frame",
    hidden: true,
  });
  document.body.append(frame);
  await Promise.all([
    // What arrives is no font: only a block by the policy matters.
    font.load().catch(() => {}),
    fetch("https://front.api-maps.yandex.ru/config"),
    new Promise((answered) => (worker.onmessage = answered)),
    new Promise((answered) =>
      addEventListener(
        "message",
        ({ data }) => data === "frame" && answered(data),
      ),
    ),
  ]);
}

const ymaps = {
  Map: StandInMap,
  async ready() {
    if (mode === "modulesFail") throw new Error("Failed to load");
    if (mode === "modulesHang") await never();
    if (mode === "needsMore") await loadTheRest();
  },
  async getZoomRange(type: MapType, point: LatLong) {
    if (live().mode === "zoomRangeHangs") return never();
    if (!navigator.onLine) throw new Error("Offline");
    return [0, deepestZoom(type, point)];
  },
};

// A second load leaves a first one's API in place.
if (!Reflect.get(window, "ymaps")) Object.assign(window, { ymaps });
