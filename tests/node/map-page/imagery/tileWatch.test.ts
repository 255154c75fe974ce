import { TIMEOUT_MS } from "../../../../map-page/imagery/timeouts";
import { createTileWatch } from "../../../../map-page/imagery/tileWatch";

const ALMOST = TIMEOUT_MS.tile - 1;

beforeEach(() => void jest.useFakeTimers());

test("slow tiles are not a failure while they keep coming", () => {
  const tiles = createTileWatch(() => {});
  tiles.count({ ready: 0, total: 4 });
  expect(tiles.progress()).toBe("waiting");
  for (const ready of [1, 2, 3, 4]) {
    jest.advanceTimersByTime(ALMOST);
    expect(tiles.progress()).not.toBe("failed");
    tiles.count({ ready, total: 4 });
  }
  jest.runAllTimers();
  expect(tiles.progress()).toBe("done");
});

test("panning on to more missing tiles does not put off the failure", () => {
  const tiles = createTileWatch(() => {});
  tiles.count({ ready: 6, total: 8 });
  jest.advanceTimersByTime(ALMOST);
  tiles.count({ ready: 4, total: 10 });
  jest.advanceTimersByTime(1);
  expect(tiles.progress()).toBe("failed");
});

test("a failure lasts through a reload from the cache, until the screen is full", () => {
  const onChange = jest.fn();
  const tiles = createTileWatch(onChange);
  tiles.count({ ready: 6, total: 8 });
  jest.runAllTimers();
  tiles.count({ ready: 0, total: 0 });
  tiles.count({ ready: 0, total: 8 });
  tiles.count({ ready: 6, total: 8 });
  expect(tiles.progress()).toBe("failed");
  tiles.count({ ready: 8, total: 8 });
  expect(tiles.progress()).toBe("done");
  expect(onChange).toHaveBeenCalledTimes(2);
});
