import type { FromWorker, ToWorker } from "../jobs";
import { runPaintJob } from "./paintJob";
import { createSampleBlocks } from "./sampleBlocks";

const post = (message: FromWorker, transfer: Transferable[] = []) =>
  self.postMessage(message, { transfer });

const blocks = createSampleBlocks(post);

self.onmessage = async ({ data }: MessageEvent<ToWorker>) => {
  if (data.type === "setSamples") return blocks.receive(data);
  try {
    const result = await runPaintJob(data, blocks.read);
    post(
      result,
      result.tiles.flatMap(({ bitmap }) => bitmap ?? []),
    );
  } catch {
    post({ type: "failed" });
  }
};
