import { assert, double, jsonValue, property } from "fast-check";
import type { PublicTower } from "../../../../types/towers";
import { wrap180 } from "../../../../utils/geo/angles";
import {
  boundsOf,
  boxAround,
  cellAt,
  holds,
} from "../../../../utils/towers/cellBox";
import {
  isAnswered,
  MAX_CACHE_BYTES,
  readCache,
  towersNear,
  withLookup,
  type Lookup,
} from "../../../../utils/towers/towerCache";

const DAY_MS = 86_400_000;

const box = (west: number, size = 0.05) =>
  boxAround({
    south: 10.001,
    west,
    north: 10.001 + size,
    east: wrap180(west + size),
  });

const tower = (id: string, lon: number): PublicTower => ({
  id,
  lat: 10.02,
  lon,
  operator: null,
  radio: null,
  source: "test",
  fetchedAt: "",
});

const lookup = (
  west: number,
  towers: PublicTower[] = [],
  size?: number,
): Lookup => ({ box: box(west, size), timeMs: 0, towers });

const fullReply = (lon: number) =>
  Array.from({ length: 500 }, (_, index) => tower(`${lon}/${index}`, lon));

test("a box holds its corners and gives longitudes that a server accepts, anywhere", () => {
  assert(
    property(
      double({ min: -180, max: 180, noNaN: true }),
      double({ min: 0.001, max: 0.3, noNaN: true }),
      (west, size) => {
        const cells = box(west, size);
        expect(holds(cells, cellAt({ lat: 10.001, lon: west }))).toBe(true);
        expect(
          holds(
            cells,
            cellAt({ lat: 10.001 + size, lon: wrap180(west + size) }),
          ),
        ).toBe(true);
        expect(cells.columns).toBeLessThan(33);
        const bounds = boundsOf(cells);
        expect(
          Math.max(Math.abs(bounds.west), Math.abs(bounds.east)),
        ).toBeLessThanOrEqual(180);
      },
    ),
    {
      examples: [
        [179.99, 0.05],
        [180, 0.05],
        [-180, 0.05],
      ],
    },
  );
});

test("neighbouring replies together answer a view between them, for seven days", () => {
  const cache = [lookup(179.94), lookup(179.99)];
  expect(isAnswered(cache, box(179.97), 6.9 * DAY_MS)).toBe(true);
  expect(isAnswered(cache, box(179.97), 7 * DAY_MS)).toBe(false);
  expect(isAnswered(cache, box(-179.98), 0)).toBe(false);
});

test("a reply at the cap answers its own view, but not a closer look", () => {
  const cache = [lookup(20, fullReply(20.01), 0.1)];
  expect(isAnswered(cache, box(20, 0.1), 0)).toBe(true);
  expect(isAnswered(cache, box(20, 0.04), 0)).toBe(false);
});

test("a newer reply removes a tower that has gone, and leaves those outside its box", () => {
  const cache = [
    lookup(20, [tower("kept", 20.02)]),
    lookup(
      20,
      [tower("kept", 20.02), tower("gone", 20.03), tower("beyond", 20.09)],
      0.1,
    ),
  ];
  expect(towersNear(cache, box(20)).map(({ id }) => id)).toEqual([
    "kept",
    "beyond",
  ]);
});

test("at most 500 show, those in view first", () => {
  const near = towersNear(
    [lookup(20.07, fullReply(20.08)), lookup(20, [tower("in view", 20.02)])],
    box(20),
  );
  expect(near).toHaveLength(500);
  expect(near[0]?.id).toBe("in view");
});

test("the cache stays within its size by dropping old dense replies, not other sites', and reads back", () => {
  const sites = Array.from({ length: 100 }, (_, site) =>
    lookup(-site - 1, fullReply(-site - 0.99).slice(0, 8)),
  );
  let cache = sites;
  for (let west = 0; west < 30; west++)
    cache = withLookup(cache, lookup(west, fullReply(west)));
  expect(cache).toEqual(expect.arrayContaining(sites));
  const text = JSON.stringify(cache);
  expect(text.length).toBeLessThanOrEqual(MAX_CACHE_BYTES);
  expect([29, 24, 0].map((west) => isAnswered(cache, box(west), 0))).toEqual([
    true,
    true,
    false,
  ]);
  expect(readCache(text)).toEqual(cache);
});

test("a damaged cache is an empty one", () => {
  expect(readCache("[{")).toEqual([]);
  assert(
    property(
      jsonValue(),
      (value) => void expect(readCache(JSON.stringify(value))).toEqual([]),
    ),
  );
});
