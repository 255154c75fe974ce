import { memoize } from "es-toolkit";
import { createContext, use, useState, type ReactNode } from "react";
import { createStore } from "zustand";
import type { Correction, CorrectionEnd } from "../types/heading";

/** What a site's aiming screens share until the app closes. None of it is stored. */
export interface AimingMemory {
  correction: Correction | null;
  /** Why the last correction ended, until the user has dismissed that. */
  ended: CorrectionEnd | null;
  isBackSight: boolean;
  /** The camera's target, when that is not a sector. */
  pointId: string | null;
  pinHeightM: number;
}

const BLANK: AimingMemory = {
  correction: null,
  ended: null,
  isBackSight: false,
  pointId: null,
  pinHeightM: 0,
};

const createMemories = () =>
  memoize((_projectId: string | undefined) => createStore(() => BLANK));

const MemoriesContext = createContext<ReturnType<typeof createMemories> | null>(
  null,
);

/** Above the navigator, since the Compass tab is outside the open project. */
export function AimingMemoryProvider({ children }: { children: ReactNode }) {
  const [memoryOf] = useState(createMemories);
  return <MemoriesContext value={memoryOf}>{children}</MemoriesContext>;
}

export function useSiteMemory(projectId: string | undefined) {
  const memoryOf = use(MemoriesContext);
  if (!memoryOf) throw new Error("Aiming needs an AimingMemoryProvider");
  return memoryOf(projectId);
}
