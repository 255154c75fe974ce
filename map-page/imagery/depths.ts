import pTimeout from "p-timeout";
import type { LatLon } from "../../types/geo";
import { MAX_ZOOM, MIN_ZOOM } from "../../utils/geo/mapLimits";
import type { Picture, Provider } from "./backdrop";
import { PATIENCE_MS } from "./patience";

/** Coverage is asked once for each cell of about 100 m. */
const cellOf = (picture: Picture, { lat, lon }: LatLon) =>
  `${picture} ${lat.toFixed(3)} ${lon.toFixed(3)}`;

/** The deepest zoom that the provider has for each picture and place. MAX_ZOOM stands for no answer. */
export function createDepths(onChange: () => void) {
  const asked = new Map<string, Promise<number>>();
  const answers = new Map<string, number>();
  const unanswered = new Set<string>();

  async function lookUp(answer: Promise<number>, cell: string) {
    const recorded = answer.then((zoom) => {
      answers.set(cell, Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM));
      onChange();
    });
    try {
      await pTimeout(recorded, { milliseconds: PATIENCE_MS.zoomRange });
    } catch {
      unanswered.add(cell);
      onChange();
    }
    return answers.get(cell) ?? MAX_ZOOM;
  }

  /** Null while the answer is awaited. */
  function known(picture: Picture, point: LatLon) {
    const cell = cellOf(picture, point);
    return answers.get(cell) ?? (unanswered.has(cell) ? MAX_ZOOM : null);
  }

  return {
    known,
    async ask(provider: Provider, picture: Picture, point: LatLon) {
      const cell = cellOf(picture, point);
      if (!asked.has(cell)) {
        asked.set(cell, lookUp(provider.deepestZoom(picture, point), cell));
      }
      return answers.get(cell) ?? asked.get(cell)!;
    },
    forgetFailures() {
      for (const cell of unanswered) if (!answers.has(cell)) asked.delete(cell);
    },
  };
}
