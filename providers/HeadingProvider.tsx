import { useKeepAwake } from "expo-keep-awake";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { useHeadingWatch } from "../hooks/useHeadingWatch";
import {
  useInFront,
  useLocationAccess,
  usePosition,
  type PositionState,
} from "../hooks/usePosition";
import type { CompassReading, Sight } from "../types/heading";
import { NO_READING } from "../utils/heading/tracker";

const ReadingContext = createContext<StoreApi<CompassReading> | null>(null);
const PositionContext = createContext<PositionState>({ state: "searching" });

export const fixOf = (position: PositionState) =>
  position.state === "fixed" ? position.fix : null;

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Runs the sensors and the GPS for one aiming screen, and asks for location on the first visit. */
export function HeadingProvider({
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

export function useReadingStore() {
  const store = use(ReadingContext);
  if (!store) throw new Error("A compass reading needs a HeadingProvider");
  return store;
}

/** Redraws when the selected part changes, which may be 30 times a second: use it in small leaves. */
export const useReading = <Part,>(select: (reading: CompassReading) => Part) =>
  useStore(useReadingStore(), select);

export const useAimingPosition = () => use(PositionContext);
