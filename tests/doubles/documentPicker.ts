import type {
  DocumentPickerOptions,
  DocumentPickerResult,
} from "expo-document-picker";
import { Platform } from "react-native";
import type { NamedBytes } from "../support/archives";
import { Paths, phoneDisk } from "./fileSystem";

// Stands in for expo-document-picker, after its Swift and Kotlin sources:
// - iOS always copies a picked file to the app's inbox. Android gives the user's own, by an opaque URI.
// - By default both then make a copy in the cache, which nothing removes.
// - A second call while the picker is open is refused.

let answer: ((files: NamedBytes[] | null) => void) | undefined;
let count = 0;

export const documentPicker = {
  reset: () => (answer = undefined),
  isOpen: () => answer !== undefined,
  pick: (...files: NamedBytes[]) => answer!(files),
  cancel: () => answer!(null),
};

export async function getDocumentAsync({
  copyToCacheDirectory = true,
  multiple = false,
}: DocumentPickerOptions = {}): Promise<DocumentPickerResult> {
  if (answer) throw new Error("Different document picking in progress");
  const picked = await new Promise<NamedBytes[] | null>((resolve) => {
    answer = resolve;
  });
  answer = undefined;
  if (!picked) return { canceled: true, assets: null };
  const assets = picked.slice(0, multiple ? undefined : 1).map((file) => {
    const { name, buffer } = file;
    let uri =
      Platform.OS === "ios"
        ? `file:///app/tmp/Inbox/${encodeURIComponent(name)}`
        : `content://downloads/document/msf%3A${++count}`;
    phoneDisk.put(uri, buffer);
    if (copyToCacheDirectory) {
      uri = `${Paths.cache.uri}/DocumentPicker/${++count}`;
      phoneDisk.put(uri, buffer);
    }
    return { name, uri, size: buffer.length, lastModified: 0 };
  });
  return { canceled: false, assets };
}
