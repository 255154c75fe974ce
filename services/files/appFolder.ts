import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { Folder } from "../../types/files";
import { joinBytes } from "../../utils/files/bytes";
import { withHandle } from "./phoneFile";

export function appFolder(folderName: string): Folder {
  const directory = () => new Directory(Paths.document, folderName);
  const file = (name: string) => new File(directory(), name);
  return {
    async list() {
      const entries = directory().exists ? directory().list() : [];
      return entries.map(({ name, size }) => ({ name, size: size ?? 0 }));
    },
    // Each range is short, and reading it takes less than a trip to another thread would.
    read: (name, ranges) =>
      withHandle(file(name), FileMode.ReadOnly, async (handle) =>
        joinBytes(
          ranges.map(({ offset, length }) => {
            handle.offset = offset;
            return handle.readBytesSync(length);
          }),
        ),
      ),
    async write(name, fill) {
      file(name).create({ intermediates: true });
      await withHandle(file(name), FileMode.WriteOnly, (handle) =>
        fill((bytes) => handle.writeBytes(bytes)),
      );
    },
    remove: async (name) => file(name).delete(),
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
