import * as v from "valibot";
import { settingsSchema, type Settings } from "../../types/settings";
import { SETTINGS_KEY } from "../../utils/storage/storedKeys";
import { loadFields, saveFields } from "./smallRecord";

/** Never rejects: each field that is missing or damaged takes its default. */
export const loadSettings = async (): Promise<Settings> =>
  v.parse(settingsSchema, await loadFields(SETTINGS_KEY));

export const saveSettings = (settings: Settings): Promise<void> =>
  saveFields(SETTINGS_KEY, settings);
