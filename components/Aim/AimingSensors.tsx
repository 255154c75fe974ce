import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactNode } from "react";
import { createStore } from "zustand";
import { useHeadingWatch } from "../../hooks/aiming/useHeadingWatch";
import {
  useInFront,
  useLocationAccess,
  usePosition,
} from "../../hooks/device/usePosition";
import {
  fixOf,
  PositionContext,
  ReadingContext,
} from "../../providers/aimingContext";
import type { Sight } from "../../types/heading";
import { NO_READING } from "../../utils/heading/tracker";

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Runs the sensors and the GPS for one aiming screen, and asks for location on the first visit. */
export function AimingSensors({
  sight,
  children,
}: {
  sight: Sight;
  children: ReactNode;
}) {
  const [store] = useState(() => createStore(() => NO_READING));
  const position = usePosition();
  useHeadingWatch(sight, fixOf(position), store.setState);

  const { access, isPending, ask } = useLocationAccess();
  const mustAsk = access === "unasked" && !isPending;
  useEffect(() => {
    if (mustAsk) void ask();
  }, [mustAsk, ask]);

  return (
    <ReadingContext value={store}>
      {useInFront() && <StayAwake />}
      <PositionContext value={position}>{children}</PositionContext>
    </ReadingContext>
  );
}
