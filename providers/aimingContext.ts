import { createContext, use } from "react";
import { useStore, type StoreApi } from "zustand";
import type { PositionState } from "../services/position";
import type { CompassReading } from "../types/heading";

export const ReadingContext = createContext<StoreApi<CompassReading> | null>(
  null,
);
export const PositionContext = createContext<PositionState>({
  state: "searching",
});

export const fixOf = (position: PositionState) =>
  position.state === "fixed" ? position.fix : null;

export function useReadingStore() {
  const store = use(ReadingContext);
  if (!store) throw new Error("A compass reading needs AimingSensors");
  return store;
}

/** Redraws when the selected part changes, which may be 30 times a second: use it in small leaves. */
export const useReading = <Part>(select: (reading: CompassReading) => Part) =>
  useStore(useReadingStore(), select);

export const useAimingPosition = () => use(PositionContext);
