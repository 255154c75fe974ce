import type { FileToSave } from "../../types/files";
import type * as Phone from "./saveFile";

/** Long enough for the browser to begin reading it. */
const URL_LIFE_MS = 60_000;

async function download({ stem, extension, mimeType, bytes }: FileToSave) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = `${stem}.${extension}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFE_MS);
}

export const pickDestination: typeof Phone.pickDestination = async () =>
  download;

/** A page is not told whether a download was saved. */
export const describeSaved: typeof Phone.describeSaved = (what) =>
  `Sent ${what} to the browser’s downloads`;
