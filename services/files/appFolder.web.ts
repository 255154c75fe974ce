import type { Folder } from "../../types/files";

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
    async read(name, ranges) {
      const whole = await file(name);
      const parts = ranges.map(({ offset, length }) =>
        whole.slice(offset, offset + length),
      );
      return new Uint8Array(await new Blob(parts).arrayBuffer());
    },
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
