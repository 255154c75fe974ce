import { Asset } from "expo-asset";
import ky from "ky";
import { browserFile } from "./browserFile";

export const bundledFile = async (module: number | string, name: string) =>
  browserFile(await ky(Asset.fromModule(module).uri).blob(), name);
