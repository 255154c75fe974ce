import { getDocumentAsync } from "expo-document-picker";
import type * as Phone from "./picker";
import { browserFile } from "./browserFile";

export const withPickedFiles: typeof Phone.withPickedFiles = async (work) => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  if (!assets) return undefined;
  return work(
    assets.flatMap(({ file, name }) => (file ? browserFile(file, name) : [])),
  );
};

/** A browser makes none. */
export const removePickedCopies = async () => {};
