import type { ElevationFile, SampleWindow } from "../../../types/elevation";
import { decodeSamples } from "../../../utils/elevation/sampleText";
import type { SamplesReply, SamplesRequest } from "../jobs";

/** About 6 MB, and several views' worth. */
const MOST_BLOCKS = 128;

/** Rejects if the file could not be read. */
export type ReadBlock = (
  file: ElevationFile,
  window: SampleWindow,
) => Promise<Int16Array>;

/** Asks the app for each block of samples once, and keeps those used last. */
export function createSampleBlocks(ask: (request: SamplesRequest) => void) {
  const blocks = new Map<string, ReturnType<ReadBlock>>();
  const awaited = new Map<string, (text: string | null) => void>();

  const read: ReadBlock = ({ name, revision }, window) => {
    const key = [name, revision, ...Object.values(window)].join();
    const block =
      blocks.get(key) ??
      new Promise((resolve, reject) => {
        awaited.set(key, (text) => {
          if (text === null) reject(new Error(`${name} cannot be read`));
          else resolve(decodeSamples(text));
        });
        ask({ type: "needSamples", key, name, window });
      });
    blocks.delete(key);
    blocks.set(key, block);
    for (const oldest of blocks.keys()) {
      if (blocks.size <= MOST_BLOCKS) break;
      if (!awaited.has(oldest)) blocks.delete(oldest);
    }
    return block;
  };

  function receive({ key, samples }: SamplesReply) {
    awaited.get(key)?.(samples);
    awaited.delete(key);
    if (samples === null) blocks.delete(key);
  }

  return { read, receive };
}
