import { useEffect, useEffectEvent, useRef } from "react";
import {
  watchHeading,
  type HeadingWatch,
} from "../../services/sensors/heading";
import type { Fix } from "../../types/geo";
import type { CompassReading, Sight } from "../../types/heading";
import { renewsDeclination } from "../../utils/heading/declination";
import { NO_READING } from "../../utils/heading/tracker";
import { useInFront, useLocationAccess } from "../device/usePosition";

/** Runs the sensors while the screen is in front. Readings go to `onReading`, and render nothing. */
export function useHeadingWatch(
  sight: Sight,
  fix: Fix | null,
  onReading: (reading: CompassReading) => void,
) {
  const isInFront = useInFront();
  const { isAllowed } = useLocationAccess();
  const report = useEffectEvent(onReading);
  const running = useRef<{ watch: HeadingWatch; at: Fix | null }>(null);

  useEffect(() => {
    if (!isInFront) return undefined;
    const watch = watchHeading(sight, (reading) => report(reading));
    if (isAllowed) watch.findNorth(null);
    running.current = { watch, at: null };
    return () => {
      running.current = null;
      watch.stop();
      report(NO_READING);
    };
  }, [sight, isInFront, isAllowed]);

  useEffect(() => {
    const run = running.current;
    if (!run || !fix || !isAllowed) return;
    if (run.at && !renewsDeclination(run.at, fix)) return;
    run.at = fix;
    run.watch.findNorth(fix);
  }, [fix, isAllowed]);
}
