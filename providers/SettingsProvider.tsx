import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { loadSettings, saveSettings } from "../services/storage/settings";
import { toasts } from "../services/toasts";
import type { Settings } from "../types/settings";

interface SettingsState {
  settings: Settings;
  changeSettings(change: Partial<Settings>): void;
}

const createSettingsStore = (stored: Settings) =>
  createStore<SettingsState>((set, get) => ({
    settings: stored,
    changeSettings(change) {
      const settings = { ...get().settings, ...change };
      set({ settings });
      saveSettings(settings).catch(() =>
        toasts.warn(
          "Settings could not be stored, so they last only until the app closes",
        ),
      );
    },
  }));

type SettingsStore = ReturnType<typeof createSettingsStore>;

const SettingsContext = createContext<SettingsStore | null>(null);

export function SettingsProvider({ children }: { children: ReactNode }) {
  const [store, setStore] = useState<SettingsStore | null>(null);
  useEffect(() => {
    void loadSettings().then((stored) => setStore(createSettingsStore(stored)));
  }, []);
  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSettings(): SettingsState {
  const store = use(SettingsContext);
  if (!store) throw new Error("useSettings needs a SettingsProvider");
  return useStore(store);
}
