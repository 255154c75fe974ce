import { reinstallApp, restartApp } from "../../../support/appLife";
import { phoneStore } from "../../../doubles/phoneStore";
import type { Settings } from "../../../../types/settings";
import { DEFAULT_SETTINGS } from "../../../../utils/fields/settingsRules";
import {
  loadLastView,
  saveLastView,
} from "../../../../services/storage/lastView";
import {
  loadSettings,
  saveSettings,
} from "../../../../services/storage/settings";

beforeEach(reinstallApp);

const CHANGED: Settings = {
  theme: "dark",
  units: "ft",
  defaultLayer: "hybrid",
  defaultLineLengthM: 304.8,
  arLineThicknessPx: 8,
  arPinSize: 64,
  alignToleranceDeg: 0.5,
  showPublicTowers: false,
  noticeAcknowledged: true,
};

test("settings and the last view survive a restart", async () => {
  expect(await loadSettings()).toEqual(DEFAULT_SETTINGS);
  expect(await loadLastView()).toBeNull();
  const view = { centre: { lat: -33.9, lon: 151.1 }, zoom: 17.25 };
  await saveSettings(CHANGED);
  await saveLastView(view);
  restartApp();
  expect(await loadSettings()).toEqual(CHANGED);
  expect(await loadLastView()).toEqual(view);
});

test.each(Object.keys(CHANGED) as (keyof Settings)[])(
  "a damaged %s alone falls back",
  async (field) => {
    for (const damage of [undefined, null, "5", -1, [], {}]) {
      const text = JSON.stringify({ ...CHANGED, [field]: damage });
      phoneStore.seed([["settings", text]]);
      expect(await loadSettings()).toEqual({
        ...CHANGED,
        [field]: DEFAULT_SETTINGS[field],
      });
    }
  },
);

test.each([
  ["cut", '{"theme":"da'],
  ["null", "null"],
  ["off the globe", '{"lat":91,"lon":0,"zoom":10}'],
  ["at no real zoom", '{"lat":0,"lon":0,"zoom":99}'],
  ["too large to read", " ".repeat(2_000_000)],
])("a value that is %s never blocks start-up", async (_, text) => {
  phoneStore.seed([
    ["settings", text],
    ["last-view", text],
  ]);
  expect(await loadSettings()).toEqual(DEFAULT_SETTINGS);
  expect(await loadLastView()).toBeNull();
});

test.each([
  ["defaultLineLengthM", 10, 20_000, "Length must be 10 to 20,000 m"],
  ["arLineThicknessPx", 1, 10, "Line thickness must be 1 to 10 px"],
  ["arPinSize", 24, 96, "Pin size must be 24 to 96"],
  ["alignToleranceDeg", 0.5, 10, "Guidance tolerance must be 0.5 to 10°"],
])("%s is saved from %d to %d", async (field, min, max, rule) => {
  const save = (value: number) => saveSettings({ ...CHANGED, [field]: value });
  await save(min);
  await save(max);
  await expect(save(min - 1)).rejects.toThrow(rule);
  await expect(save(max + 1)).rejects.toThrow(rule);
  expect(await loadSettings()).toEqual({ ...CHANGED, [field]: max });
});

test("a failed write of the settings is reported", async () => {
  phoneStore.failWrite(1);
  await expect(saveSettings(CHANGED)).rejects.toThrow();
});
