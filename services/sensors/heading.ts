import type { Fix } from "../../types/geo";
import type { CompassReading, Sight } from "../../types/heading";
import { createHeadingTracker } from "../../utils/heading/tracker";
import { watchMotion } from "./motion";
import { watchNorth } from "./north";

/** How soon a sensor that has gone silent is noticed. */
const WATCHDOG_MS = 200;

export type HeadingWatch = ReturnType<typeof watchHeading>;

/** The one source of headings. It is magnetic only until `findNorth`. */
export function watchHeading(
  sight: Sight,
  report: (reading: CompassReading) => void,
) {
  const tracker = createHeadingTracker(sight, performance.now());
  let reportedMs = -Infinity;
  let stopNorth: (() => void) | undefined;

  function publish() {
    reportedMs = performance.now();
    report(tracker.read(reportedMs));
  }

  const stopMotion = watchMotion((event) => {
    tracker.takeMotion(event, performance.now());
    if (event.kind === "field") publish();
  });
  const watchdog = setInterval(() => {
    if (performance.now() - reportedMs >= WATCHDOG_MS) publish();
  }, WATCHDOG_MS);

  return {
    /** Call it once location is allowed, and again with each fix that renews the declination. */
    findNorth(fix: Fix | null) {
      stopNorth?.();
      stopNorth = watchNorth(fix, (north) =>
        tracker.takeNorth(north, performance.now()),
      );
    },
    stop() {
      clearInterval(watchdog);
      stopMotion();
      stopNorth?.();
    },
  };
}
