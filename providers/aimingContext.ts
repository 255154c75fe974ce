import { createContext, use } from "react";
import { useStore, type StoreApi } from "zustand";
import type { PositionState } from "../services/position";
import type { CompassReading } from "../types/heading";
import type { AimingMemory } from "./AimingMemoryProvider";

export const AimingContext = createContext<{
  readings: StoreApi<CompassReading>;
  memory: StoreApi<AimingMemory>;
} | null>(null);
export const PositionContext = createContext<PositionState>({
  state: "searching",
});

export const fixOf = (position: PositionState) =>
  position.state === "fixed" ? position.fix : null;

function useAiming() {
  const aiming = use(AimingContext);
  if (!aiming) throw new Error("An aiming screen needs AimingSensors");
  return aiming;
}

export const useReadingStore = () => useAiming().readings;

/** What is remembered of the site that is being aimed at. */
export function useAimingMemory() {
  const { memory } = useAiming();
  return { ...useStore(memory), remember: memory.setState };
}

/** Redraws when the selected part changes, which may be 30 times a second: use it in small leaves. */
export const useReading = <Part>(select: (reading: CompassReading) => Part) =>
  useStore(useReadingStore(), select);

export const useAimingPosition = () => use(PositionContext);
