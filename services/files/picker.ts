import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { ReadableFile } from "../../types/files";
import { newId } from "../../utils/newId";
import { phoneFile } from "./phoneFile";

const allCopies = () => new Directory(Paths.cache, "picked");

function removeIfThere(directory: Directory) {
  if (directory.exists) directory.delete();
}

/** Lets the user pick files, which can be read until `work` ends. Undefined if none was picked. */
export async function withPickedFiles<Result>(
  work: (files: ReadableFile[]) => Promise<Result>,
): Promise<Result | undefined> {
  // The picker would make its copy on the main thread, however large the file.
  const { assets } = await getDocumentAsync({
    multiple: true,
    copyToCacheDirectory: false,
  });
  if (!assets) return undefined;
  const copies = new Directory(allCopies(), newId());
  try {
    return await work(
      assets.map(({ uri, name }, index) => {
        const file = new File(uri);
        // Android lends the user's own file. iOS hands over a copy, in a folder that it may empty.
        if (Platform.OS === "ios") {
          copies.create({ intermediates: true, idempotent: true });
          file.moveSync(new File(copies, String(index)));
        }
        return phoneFile(file, name);
      }),
    );
  } finally {
    removeIfThere(copies);
  }
}

/** For those that were in use when the app was killed. */
export const removePickedCopies = async () => removeIfThere(allCopies());
