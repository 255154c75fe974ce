import { startWorker } from "../startWorker";
import type { ItemChange, PaintedShapes, ShapeJob } from "./shapeJobs";

/** The bundle of worker/main.ts, which the build puts here. */
declare const SHAPE_WORKER_SCRIPT: string;

export type ShapeWorker = ReturnType<typeof startShapeWorker>;

/** Starts the worker that paints items and outlines, so that no frame waits for a crowd. */
export function startShapeWorker(onFailure: () => void) {
  const worker = startWorker(SHAPE_WORKER_SCRIPT);
  /** Jobs are answered in the order that they were given. */
  const awaited: ((painted: PaintedShapes[]) => void)[] = [];
  worker.onmessage = ({ data }) => awaited.shift()!(data);
  worker.onerror = onFailure;

  return {
    change: (change: ItemChange) => worker.postMessage(change),
    paint(job: ShapeJob, onPainted: (painted: PaintedShapes[]) => void) {
      awaited.push(onPainted);
      worker.postMessage(job);
    },
  };
}
