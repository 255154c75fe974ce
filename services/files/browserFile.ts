import type { ReadableFile } from "../../types/files";

export const browserFile = (blob: Blob, name: string): ReadableFile => ({
  name,
  size: blob.size,
  read: async ({ offset, length }) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});
