import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import type { AimingMemory } from "../../providers/AimingMemoryProvider";
import type { Fix } from "../../types/geo";
import type { CompassReading, Sight } from "../../types/heading";
import {
  applyCorrection,
  endOf,
  isEditedSince,
} from "../../utils/heading/correction";
import type { AimedSite } from "../../utils/heading/targets";
import { NO_READING } from "../../utils/heading/tracker";
import { useHeadingWatch } from "./useHeadingWatch";

/** The readings that a screen shows. This is the one place where a correction is applied, or found to have ended. */
export function useReadings(
  sight: Sight,
  fix: Fix | null,
  site: AimedSite | undefined,
  memory: StoreApi<AimingMemory>,
) {
  const [readings] = useState(() => createStore(() => NO_READING));
  const lastSensed = useRef(NO_READING);
  const correction = useStore(memory, (state) => state.correction);
  const isEdited = useMemo(
    () => !!correction && !!site && isEditedSince(correction, site),
    [correction, site],
  );

  function publish(sensed: CompassReading) {
    lastSensed.current = sensed;
    // A screen that is not in front judges nothing: the tab's saved site may lag the open one.
    if (!correction || sensed === NO_READING) return readings.setState(sensed);
    const ended = isEdited
      ? "edited"
      : endOf(correction, sensed, fix, Date.now());
    readings.setState(
      ended ? sensed : applyCorrection(sensed, correction, fix),
    );
    if (ended && memory.getState().correction === correction)
      memory.setState({ correction: null, ended });
  }

  useHeadingWatch(sight, fix, publish);
  const republish = useEffectEvent(() => publish(lastSensed.current));
  useEffect(() => republish(), [correction, fix]);
  return readings;
}
