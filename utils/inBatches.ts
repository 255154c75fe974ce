import { chunk, delay } from "es-toolkit";

export interface Progress {
  signal?: AbortSignal;
  /** Takes the share that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

const BATCH_SIZE = 100;

/** The progress of one of several equal stages, counted from 0. */
export const stageOf = (
  whole: Progress,
  stage: number,
  stages: number,
): Progress => ({
  ...whole,
  onProgress: (share) => whole.onProgress?.((stage + share) / stages),
});

/** Works through a long list, and lets the screen draw between batches. Rejects once cancelled. */
export async function inBatches<Item, Result>(
  items: Item[],
  progress: Progress,
  work: (batch: Item[]) => Result[] | Promise<Result[]>,
) {
  const batches = chunk(items, BATCH_SIZE);
  const results: Result[] = [];
  for (const [index, batch] of batches.entries()) {
    results.push(...(await work(batch)));
    progress.onProgress?.((index + 1) / batches.length);
    await delay(0, progress);
  }
  return results;
}
