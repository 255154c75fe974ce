import { sumBy } from "es-toolkit";
import type { ByteRange, Folder } from "../../types/files";

const MOST_SPAN_BYTES = 4e6;

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** Each slice is a call to another process, which costs more than reading what lies between near ranges. */
async function readRanges(file: File, ranges: ByteRange[]) {
  const start = Math.min(...ranges.map(({ offset }) => offset));
  const end = Math.max(...ranges.map(({ offset, length }) => offset + length));
  if (ranges.length === 0 || end - start > MOST_SPAN_BYTES) {
    const parts = ranges.map(({ offset, length }) =>
      file.slice(offset, offset + length),
    );
    return bytesOf(new Blob(parts));
  }
  const span = await bytesOf(file.slice(start, end));
  const bytes = new Uint8Array(sumBy(ranges, ({ length }) => length));
  let filled = 0;
  for (const { offset, length } of ranges) {
    bytes.set(span.subarray(offset - start, offset - start + length), filled);
    filled += length;
  }
  return bytes;
}

/** In the browser's private file system for this origin. */
export function appFolder(folderName: string): Folder {
  const directory = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, {
      create: true,
    });
  const handle = async (name: string, create = false) =>
    (await directory()).getFileHandle(name, { create });
  const file = async (name: string) => (await handle(name)).getFile();
  return {
    async list() {
      const files: Promise<File>[] = [];
      for await (const entry of (await directory()).values()) {
        if (entry.kind === "file") files.push(entry.getFile());
      }
      return Promise.all(files);
    },
    read: async (name, ranges) => readRanges(await file(name), ranges),
    async write(name, fill) {
      const stream = await (await handle(name, true)).createWritable();
      try {
        await fill((bytes) => stream.write(bytes));
      } catch (error) {
        await stream.abort();
        throw error;
      }
      await stream.close();
    },
    remove: async (name) => (await directory()).removeEntry(name),
    async freeBytes() {
      const { quota = Infinity, usage = 0 } =
        await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
