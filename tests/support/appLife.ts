import { forgetCatalogue } from "../../services/storage/catalogue";
import { onFlushed } from "../../services/storage/commit";
import { phoneStore } from "../doubles/phoneStore";

/** Empties the phone's store and what the app remembers of it. */
export function reinstallApp() {
  phoneStore.reset();
  forgetCatalogue();
}

/** Keeps only what reached the disk. */
export function restartApp() {
  phoneStore.restart();
  onFlushed();
  forgetCatalogue();
}
