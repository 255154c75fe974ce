import { once } from "es-toolkit";
import { embeddedText } from "../embedded";
import { startWorker } from "../startWorker";
import type {
  ItemChange,
  PaintedShapes,
  ShapeJob,
  ToShapeWorker,
} from "./shapeJobs";

export type ShapeWorker = ReturnType<typeof createShapeWorker>;

/** The worker that paints items and outlines, so that no frame waits for a crowd. It starts when there are some. */
export function createShapeWorker(onFailure: () => void) {
  let worker: Worker | null = null;
  let linesToAvoid: ItemChange | null = null;
  /** Jobs are answered in the order that they were given. */
  const awaited: ((painted: PaintedShapes[]) => void)[] = [];

  function post(message: ToShapeWorker) {
    if (!worker) {
      worker = startWorker("shape-worker");
      worker.onmessage = ({ data }) => awaited.shift()!(data);
      worker.onerror = onFailure;
      if (linesToAvoid) worker.postMessage(linesToAvoid);
    }
    worker.postMessage(message);
  }

  const giveOutlines = once(() =>
    post({ type: "setOutlines", json: embeddedText("world-outlines") }),
  );

  return {
    change(change: ItemChange) {
      if (!worker && change.type === "avoidLines") linesToAvoid = change;
      else post(change);
    },
    paint(job: ShapeJob, onPainted: (painted: PaintedShapes[]) => void) {
      if (job.scene === "outlines") giveOutlines();
      awaited.push(onPainted);
      post(job);
    },
  };
}
