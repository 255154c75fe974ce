import pTimeout from "p-timeout";
import type { LatLon } from "../../types/geo";
import { MAX_ZOOM, MIN_ZOOM } from "../../utils/geo/mapLimits";
import type { MapType, Provider } from "./baseMap";
import { TIMEOUT_MS } from "./timeouts";

/** Coverage is asked once for each cell of about 100 m. */
const cellOf = (mapType: MapType, { lat, lon }: LatLon) =>
  `${mapType} ${lat.toFixed(3)} ${lon.toFixed(3)}`;

/** The deepest zoom that the provider has for each map type and place. MAX_ZOOM stands for no answer. */
export function createMaxZooms(onChange: () => void) {
  const asked = new Map<string, Promise<number>>();
  const answers = new Map<string, number>();
  const unanswered = new Set<string>();

  async function lookUp(answer: Promise<number>, cell: string) {
    const recorded = answer.then((zoom) => {
      answers.set(cell, Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM));
      onChange();
    });
    try {
      await pTimeout(recorded, { milliseconds: TIMEOUT_MS.zoomRange });
    } catch {
      unanswered.add(cell);
      onChange();
    }
    return answers.get(cell) ?? MAX_ZOOM;
  }

  /** Null while the answer is awaited. */
  function known(mapType: MapType, point: LatLon) {
    const cell = cellOf(mapType, point);
    return answers.get(cell) ?? (unanswered.has(cell) ? MAX_ZOOM : null);
  }

  return {
    known,
    async ask(provider: Provider, mapType: MapType, point: LatLon) {
      const cell = cellOf(mapType, point);
      if (!asked.has(cell)) {
        asked.set(cell, lookUp(provider.deepestZoom(mapType, point), cell));
      }
      return answers.get(cell) ?? asked.get(cell)!;
    },
    forgetFailures() {
      for (const cell of unanswered) if (!answers.has(cell)) asked.delete(cell);
    },
  };
}
