import { lightFormat } from "date-fns/lightFormat";
import { clipText } from "../clipText";

/** What a path, a URI or Windows gives a meaning to. */
const UNSAFE = /[\\/:*?"<>|%#\p{C}\s]+/gu;

/** At four bytes each, within the 255 that a name may have. */
const MAX_CHARACTERS = 50;

/** A file's name without its extension: "Ridge Road 2026-03-04". */
export function fileStem(title: string, day: Date) {
  // A leading dot would hide the file.
  const safe = title.replace(UNSAFE, " ").replace(/^[. ]+/, "");
  const words = clipText(safe, MAX_CHARACTERS).trim() || "Site";
  return `${words} ${lightFormat(day, "yyyy-MM-dd")}`;
}
