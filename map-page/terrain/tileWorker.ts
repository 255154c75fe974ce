import type { Send } from "../bridge";
import { startWorker } from "../startWorker";
import type { FromWorker, PaintJob, PaintOutcome, SamplesReply } from "./jobs";

export type TileWorker = ReturnType<typeof startTileWorker>;

/** Starts the worker that paints tiles, one job at a time. Its requests for samples go on to the app. */
export function startTileWorker(send: Send, onCrash: () => void) {
  const worker = startWorker("terrain-worker");
  let finish: ((outcome: PaintOutcome) => void) | null = null;

  worker.onerror = onCrash;
  worker.onmessage = ({ data }: MessageEvent<FromWorker>) => {
    if (data.type === "needSamples") return send(data);
    const onPainted = finish;
    finish = null;
    onPainted?.(data);
  };

  return {
    isBusy: () => finish !== null,
    paint(job: PaintJob, onPainted: (outcome: PaintOutcome) => void) {
      finish = onPainted;
      worker.postMessage(job);
    },
    giveSamples: (reply: SamplesReply) => worker.postMessage(reply),
    stop() {
      finish = null;
      worker.terminate();
    },
  };
}
