import { FileMode, type File, type FileHandle } from "expo-file-system";
import type { ReadableFile } from "../../types/files";

export async function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Promise<Result>,
) {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

/** The name is given apart, since the end of a file's URI can be an opaque id. */
export const phoneFile = (file: File, name: string): ReadableFile => ({
  name,
  size: file.size,
  read: ({ offset, length }) =>
    withHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
});
