import type { Send } from "../bridge";
import type { FromWorker, PaintJob, PaintResult, SamplesReply } from "./jobs";

/** The bundle of worker/main.ts, which the build puts here. */
declare const TERRAIN_WORKER_SCRIPT: string;

let scriptUrl: string | undefined;

export type TileWorker = ReturnType<typeof startTileWorker>;

/** Starts the worker that paints tiles, one job at a time. Its requests for samples go on to the app. */
export function startTileWorker(send: Send) {
  scriptUrl ??= URL.createObjectURL(
    new Blob([TERRAIN_WORKER_SCRIPT], { type: "text/javascript" }),
  );
  const worker = new Worker(scriptUrl);
  let finish: ((result: PaintResult) => void) | null = null;

  worker.onmessage = ({ data }: MessageEvent<FromWorker>) => {
    if (data.type === "needSamples") return send(data);
    const onPainted = finish;
    finish = null;
    onPainted?.(data);
  };

  return {
    isBusy: () => finish !== null,
    paint(job: PaintJob, onPainted: (result: PaintResult) => void) {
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
