import pTimeout, { TimeoutError } from "p-timeout";
import type { View } from "../viewport/view";
import type { MapType, Provider } from "./baseMap";
import { createViewSync, positionOf, sizeTo } from "./viewSync";
import { TIMEOUT_MS } from "./timeouts";
import type { SessionFacts } from "./status";
import { createTileWatch } from "./tileWatch";

export type ImagerySession = ReturnType<typeof openImagerySession>;

interface SessionEvents {
  onChange(): void;
  onRefused(mapType: MapType): void;
}

/** One base map on the page, from opening to closing: a broken one is replaced, not mended. */
export function openImagerySession(
  element: HTMLElement,
  provider: Provider,
  view: View,
  { onChange, onRefused }: SessionEvents,
) {
  const pane = document.createElement("div");
  pane.className = "imagery-pane";
  sizeTo(pane, view);
  element.replaceChildren(pane);

  const tiles = createTileWatch(onChange);
  const baseMap = provider.open(pane, positionOf(view), tiles.count);
  const viewSync = createViewSync(pane, baseMap, view, onChange);

  let wanted: MapType | null = null;
  let shown: MapType | null = null;
  let isSwitching = false;
  let isStuck = false;
  let isClosed = false;

  /** One switch at a time, so that a slow one cannot land after a later choice. */
  async function switchMapType() {
    if (isSwitching || isClosed || !wanted || wanted === shown) return;
    const mapType = wanted;
    isSwitching = true;
    const switched = baseMap.show(mapType);
    pTimeout(switched, { milliseconds: TIMEOUT_MS.mapType }).catch((error) => {
      if (!(error instanceof TimeoutError)) return;
      isStuck = true;
      onChange();
    });
    try {
      await switched;
    } catch {
      if (!isClosed) onRefused(mapType);
      return;
    }
    shown = mapType;
    isSwitching = isStuck = false;
    viewSync.retry();
    void switchMapType();
    onChange();
  }

  return {
    follow: viewSync.follow,
    reloadTiles: baseMap.reloadTiles,
    isBlank: () => tiles.progress() === "failed" && !tiles.hasReadyTile(),
    show(mapType: MapType) {
      wanted = mapType;
      void switchMapType();
    },
    facts: (): SessionFacts => ({
      hasMapType: shown !== null,
      switching: isStuck ? "failed" : isSwitching ? "waiting" : "done",
      tiles: tiles.progress(),
      sync: viewSync.sync(),
    }),
    close() {
      isClosed = true;
      viewSync.stop();
      baseMap.close();
      tiles.stop();
      pane.remove();
    },
  };
}
