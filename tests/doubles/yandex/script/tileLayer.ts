import type { MapType } from "../settings";
import { paintGround, TILE_PX } from "./ground";
import { live, styled } from "./live";

/** The part of the world in view, in world pixels. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
  zoom: number;
}

interface Tile {
  canvas: HTMLCanvasElement;
  isReady: boolean;
}

/** Plays the browser's HTTP cache, which routed requests bypass. */
const cached = new Set<string>();

async function download(url: string) {
  if (cached.has(url)) return;
  if (!navigator.onLine) throw new Error("Offline");
  await new Promise((onload, onerror) =>
    Object.assign(new Image(), { onload, onerror, src: url }),
  );
  cached.add(url);
}

const span = (start: number, length: number) => {
  const first = Math.floor(start / TILE_PX);
  const count = Math.ceil((start + length) / TILE_PX) - first;
  return Array.from({ length: count }, (_, index) => first + index);
};

export function createTileLayer(type: MapType) {
  const element = styled("div", "position:absolute;will-change:transform");
  element.dataset.yandexType = type;
  const tiles = new Map<string, Tile>();
  const listeners: ((event: { get(name: string): unknown }) => void)[] = [];
  let frame: Frame | null = null;
  /** Tiles are placed from here, since CSS lengths cannot hold world pixels exactly. */
  let origin: Frame | null = null;

  const getTileStatus = () => ({
    readyTileNumber: [...tiles.values()].filter((tile) => tile.isReady).length,
    totalTileNumber: tiles.size,
  });

  function announce() {
    const status: Record<string, number> = getTileStatus();
    for (const listener of listeners) listener({ get: (name) => status[name] });
  }

  function request(column: number, row: number, zoom: number): Tile {
    const canvas = styled(
      "canvas",
      `position:absolute;width:${TILE_PX}px;height:${TILE_PX}px`,
    );
    const tile = { canvas, isReady: false };
    const x = ((column % 2 ** zoom) + 2 ** zoom) % 2 ** zoom;
    const url = `https://core-sat.maps.yandex.net/tiles?l=${type.slice(7)}&x=${x}&y=${row}&z=${zoom}`;
    download(url).then(
      () => {
        if (![...tiles.values()].includes(tile)) return;
        paintGround(canvas, type, { x, y: row, zoom });
        element.append(canvas);
        tile.isReady = true;
        announce();
      },
      () => {
        // Whether Yandex counts a failed tile as ready is unknown, so both are played.
        tile.isReady = !["tilesFail", "layerTilesFail"].includes(live().mode);
        announce();
      },
    );
    return tile;
  }

  function drop(key: string) {
    tiles.get(key)?.canvas.remove();
    tiles.delete(key);
  }

  function draw(next: Frame) {
    frame = next;
    const { left, top, width, height, zoom } = next;
    if (
      origin?.zoom !== zoom ||
      Math.hypot(origin.left - left, origin.top - top) > 20_000
    ) {
      [...tiles.keys()].forEach(drop);
      origin = next;
    }
    element.style.transform = `translate(${origin.left - left}px, ${origin.top - top}px)`;
    const stale = new Set(tiles.keys());
    let hasNew = false;
    for (const row of span(top, height)) {
      if (row < 0 || row >= 2 ** zoom) continue;
      for (const column of span(left, width)) {
        const key = `${zoom}/${column}/${row}`;
        if (stale.delete(key)) continue;
        const tile = request(column, row, zoom);
        tile.canvas.style.left = `${column * TILE_PX - origin.left}px`;
        tile.canvas.style.top = `${row * TILE_PX - origin.top}px`;
        tiles.set(key, tile);
        hasNew = true;
      }
    }
    stale.forEach(drop);
    if (hasNew || stale.size > 0) announce();
  }

  const layer = {
    events: {
      add(name: string, listener: (typeof listeners)[number]) {
        if (name === "tileloadchange") listeners.push(listener);
      },
    },
    getTileStatus,
    update() {
      [...tiles.keys()].forEach(drop);
      if (frame) draw(frame);
    },
  };
  return { element, draw, layer };
}
