import type { TileCount } from "./baseMap";
import { TIMEOUT_MS } from "./timeouts";
import type { Progress } from "./status";

/** Tells tiles that are slow from tiles that have stopped coming. */
export function createTileWatch(onChange: () => void) {
  let progress: Progress = "done";
  let last: TileCount = { ready: 0, total: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function become(next: Progress) {
    if (next === progress) return;
    progress = next;
    onChange();
  }

  function stop() {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    progress: () => progress,
    hasReadyTile: () => last.ready > 0,
    stop,
    count({ ready, total }: TileCount) {
      const isComplete = ready >= total;
      const hasAdvanced = total === last.total && ready > last.ready;
      last = { ready, total };
      if (isComplete || hasAdvanced) stop();
      if (!isComplete) {
        timer ??= setTimeout(() => become("failed"), TIMEOUT_MS.tile);
      }
      // Tiles from the cache also advance the count, so only a full screen ends a failure.
      if (progress === "failed" && (!isComplete || total === 0)) return;
      become(ready === 0 && total > 0 ? "waiting" : "done");
    },
  };
}
