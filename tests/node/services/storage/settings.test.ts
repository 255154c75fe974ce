import { reinstallApp, restartApp } from "../../../support/appLife";
import { phoneStore } from "../../../doubles/phoneStore";
import { DEFAULT_SETTINGS, type Settings } from "../../../../types/settings";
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

test.each<[keyof Settings, number, number]>([
  ["defaultLineLengthM", 10, 20_000],
  ["arLineThicknessPx", 1, 10],
  ["arPinSize", 24, 96],
  ["alignToleranceDeg", 0.5, 10],
])("%s is read from %d to %d", async (field, min, max) => {
  const read = [];
  for (const value of [min - 1, min, max, max + 1]) {
    await saveSettings({ ...CHANGED, [field]: value });
    read.push((await loadSettings())[field]);
  }
  const fallback = DEFAULT_SETTINGS[field];
  expect(read).toEqual([fallback, min, max, fallback]);
});

test("a failed write of the settings is reported", async () => {
  phoneStore.failWrite(1);
  await expect(saveSettings(CHANGED)).rejects.toThrow();
});
