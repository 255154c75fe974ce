import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { phoneFile } from "./phoneFile";

/** A file that ships in the app. Android's "download" is a copy out of the app's package. */
export async function bundledFile(module: number | string, name: string) {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return phoneFile(new File(localUri ?? uri), name);
}
