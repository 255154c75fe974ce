import { memoize } from "es-toolkit";

const urlOf = memoize((script: string) =>
  URL.createObjectURL(
    // A worker cannot see the screen.
    new Blob([`self.devicePixelRatio=${devicePixelRatio};`, script], {
      type: "text/javascript",
    }),
  ),
);

/** Runs a script that the build has put in the page. */
export const startWorker = (script: string) => new Worker(urlOf(script));
