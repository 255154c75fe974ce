import type { Settings } from "../../types/settings";
import {
  DEFAULT_SETTINGS,
  settingsRules,
} from "../../utils/fields/settingsRules";
import { SETTINGS_KEY } from "../../utils/storage/storedKeys";
import { loadFields, saveFields } from "./smallRecord";

const FIELDS = Object.keys(settingsRules) as (keyof Settings)[];

/** Never rejects: each field that is missing or breaks its rule takes its default. */
export async function loadSettings(): Promise<Settings> {
  const stored = await loadFields(SETTINGS_KEY);
  const sound = FIELDS.filter(
    (field) =>
      // Yup would print a nested value in its message, however large.
      typeof stored[field] !== "object" &&
      settingsRules[field].isValidSync(stored[field], { strict: true }),
  ).map((field) => [field, stored[field]]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(sound) };
}

/** Rejects a value that breaks its rule, since it would silently come back as the default. */
export async function saveSettings(settings: Settings): Promise<void> {
  const checked = FIELDS.map((field) => [
    field,
    settingsRules[field].validateSync(settings[field], { strict: true }),
  ]);
  await saveFields(SETTINGS_KEY, Object.fromEntries(checked));
}
