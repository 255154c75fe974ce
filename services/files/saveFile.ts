import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import type { FileToSave } from "../../types/files";

const CANCELLED = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

function createIn(folder: Directory, file: FileToSave) {
  const { stem, extension, mimeType } = file;
  let name = `${stem}.${extension}`;
  // iOS refuses a name that is taken. Android picks another, and cannot look one up.
  if (Platform.OS === "ios") {
    for (let copy = 2; new File(folder, name).exists; copy++)
      name = `${stem} (${copy}).${extension}`;
  }
  return folder.createFile(name, mimeType);
}

async function saveIn(folder: Directory, file: FileToSave) {
  const created = createIn(folder, file);
  try {
    await created.write(file.bytes);
  } catch (error) {
    // Half a file could be taken for a backup.
    created.delete();
    throw error;
  }
}

/** Lets the user pick a folder, and gives the function that saves a new file there. Undefined if none was picked. */
export async function pickDestination() {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return (file: FileToSave) => saveIn(folder, file);
  } catch (error) {
    if (CANCELLED.includes((error as { code: string }).code)) return undefined;
    throw error;
  }
}

export const describeSaved = (what: string) => `Exported ${what}`;
