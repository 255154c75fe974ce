import { memoize } from "es-toolkit";
import { embeddedText, type EmbeddedName } from "./embedded";

const urlOf = memoize((name: EmbeddedName) =>
  URL.createObjectURL(
    new Blob(
      // A worker cannot see the screen.
      [`self.devicePixelRatio=${devicePixelRatio};`, embeddedText(name)],
      { type: "text/javascript" },
    ),
  ),
);

/** Runs a script that the build has put in the page. */
export const startWorker = (name: EmbeddedName) => new Worker(urlOf(name));
