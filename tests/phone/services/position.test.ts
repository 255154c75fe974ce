import {
  hasServicesEnabledAsync,
  watchPositionAsync,
  type LocationObject,
} from "expo-location";
import { watchPosition, type Position } from "../../../services/position";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

async function watch({ enabled = true } = {}) {
  const remove = jest.fn();
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(enabled);
  jest.mocked(watchPositionAsync).mockResolvedValue({ remove });
  const reports: Position[] = [];
  const stop = watchPosition((position) => reports.push(position));
  await jest.advanceTimersByTimeAsync(0);
  const deliver = (ageMs: number, accuracy: number | null = 4) =>
    jest.mocked(watchPositionAsync).mock.lastCall![1]({
      timestamp: Date.now() - ageMs,
      coords: { latitude: 1, longitude: 2, accuracy },
    } as LocationObject);
  return { reports, deliver, stop, remove };
}

const FIXED = { state: "fixed", fix: { lat: 1, lon: 2, accuracyM: 4 } };

test("an old fix is never passed off as current, and a fix that grows old is withdrawn", async () => {
  const { reports, deliver } = await watch();
  deliver(600_000);
  deliver(600_000);
  expect(reports).toEqual([]);
  deliver(500);
  expect(reports).toEqual([FIXED]);
  jest.advanceTimersByTime(30_000);
  expect(reports.at(-1)).toEqual({ state: "lost" });
});

test("a run of fixes counts even when the phone's clock is minutes fast", async () => {
  const { reports, deliver } = await watch();
  deliver(300_000);
  jest.advanceTimersByTime(1000);
  deliver(300_000);
  expect(reports).toEqual([FIXED]);
});

test("Android's accuracy of 0 means unknown, not perfect", async () => {
  const { reports, deliver } = await watch();
  deliver(0, 0);
  expect(reports).toMatchObject([{ fix: { accuracyM: null } }]);
});

test("fixes that stop because location was switched off are not a lost signal", async () => {
  const { reports, deliver } = await watch();
  deliver(0);
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(false);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(reports.at(-1)).toEqual({ state: "off" });
});

test("the location switch is reported, and stopping ends the watch", async () => {
  const { reports, deliver, stop, remove } = await watch({ enabled: false });
  stop();
  deliver(0);
  await jest.advanceTimersByTimeAsync(0);
  expect(reports).toEqual([{ state: "off" }]);
  expect(remove).toHaveBeenCalledTimes(1);
});
