import { range } from "es-toolkit";
import { traceContours } from "../../../../map-page/terrain/worker/contours";
import type { ReadBlock } from "../../../../map-page/terrain/worker/sampleBlocks";
import {
  MARGIN_PX,
  surfaceOf,
} from "../../../../map-page/terrain/worker/surface";
import type { LatLon } from "../../../../types/geo";
import { hills, type Ground } from "../../../support/elevationGrids";
import {
  samplesOf,
  storedFile,
  type GroundFile,
} from "../../../support/groundFiles";

/** A tile with this north-west corner, as square as it is on the equator. */
async function tileAt(corner: LatLon, level: number, ...files: GroundFile[]) {
  const span = 360 / 2 ** level;
  const stored = files.map((file) => storedFile(file, 1));
  const read: ReadBlock = async (wanted, window) =>
    samplesOf(
      stored.find(({ name }) => name === wanted.name)!,
      window,
    );
  const surface = await surfaceOf(
    {
      west: corner.lon,
      east: corner.lon + span,
      latitudes: [corner.lat, corner.lat - span / 2, corner.lat - span],
    },
    level,
    stored,
    read,
  );
  const { cellPx, heights } = surface!;
  const cell = (px: number) => Math.floor((px + MARGIN_PX) / cellPx);
  const index = (x: number, y: number) => cell(y) * heights.width + cell(x);
  return {
    surface: surface!,
    east: { ...corner, lon: corner.lon + span },
    heightAt: (x: number, y: number) => surface!.heights.values[index(x, y)]!,
    coverageAt: (x: number, y: number) =>
      surface!.coverage.values[index(x, y)]!,
    placeAt: (x: number, y: number) => ({
      lat: corner.lat - (y / 256) * span,
      lon: corner.lon + (x / 256) * span,
    }),
  };
}

const largest = (values: number[]) => Math.max(...values.map(Math.abs));
/** The middles of 2 px cells. */
const ACROSS = range(1, 256, 2);
const CORNER = { lat: 0.5, lon: 0.5 };

test("the surface passes through the samples, summits included", async () => {
  const tile = await tileAt(CORNER, 14, { name: "N00E000", ground: hills });
  const misses = ACROSS.map(
    (at) => tile.heightAt(at, at) - hills(tile.placeAt(at, at))!,
  );
  expect(largest(misses)).toBeLessThan(1);
});

test.each([9, 15, 20])(
  "neighbouring tiles agree at zoom %i, where a fine file meets a coarse one on the antimeridian",
  async (level) => {
    const files: GroundFile[] = [
      { name: "N00E179", ground: hills, samples: 3601 },
      {
        name: "N00W180",
        ground: ({ lat, lon }) => hills({ lat, lon: lon + 360 }),
      },
    ];
    const west = await tileAt(
      { lat: 0.9, lon: 180 - 360 / 2 ** level },
      level,
      ...files,
    );
    const east = await tileAt({ lat: 0.9, lon: -180 }, level, ...files);
    for (const x of [-MARGIN_PX, 0, MARGIN_PX - 1]) {
      expect(
        largest(
          ACROSS.map((y) => west.heightAt(256 + x, y) - east.heightAt(x, y)),
        ),
      ).toBeLessThan(0.001);
      expect(east.coverageAt(x, 128)).toBeCloseTo(1);
    }
  },
);

test("files that disagree by 4 m meet in a slope, not a step", async () => {
  const tile = await tileAt(
    { lat: 0.5, lon: 0.994 },
    15,
    { name: "N00E000", ground: () => 100, samples: 3601 },
    { name: "N00E001", ground: () => 104 },
  );
  const rises = ACROSS.map(
    (x) => tile.heightAt(x + 2, 128) - tile.heightAt(x, 128),
  );
  expect([tile.heightAt(0, 128), tile.heightAt(255, 128)]).toEqual([
    expect.closeTo(100),
    expect.closeTo(104, 0),
  ]);
  // A step of one fine sample would rise 1.2 m in a cell.
  expect(largest(rises)).toBeLessThan(0.5);
});

test("whole metres leave no terraces on a gentle slope", async () => {
  const ground: Ground = ({ lon }) => lon * 600;
  const tile = await tileAt(CORNER, 14, {
    name: "N00E000",
    ground,
    samples: 3601,
  });
  const rise = ground(tile.placeAt(2, 0))! - ground(tile.placeAt(0, 0))!;
  const errors = ACROSS.map(
    (x) => (tile.heightAt(x + 2, 9) - tile.heightAt(x, 9)) / rise - 1,
  );
  expect(largest(errors)).toBeLessThan(0.1);
});

test("a lake at exactly a contour's height has no lines on it", async () => {
  const ground: Ground = ({ lat, lon }) =>
    100 +
    Math.max(
      0,
      (lon - 0.51 + 0.002 * Math.sin(lat * 700)) *
        20_000 *
        (1.1 + Math.sin(lat * 450)),
    );
  const { surface } = await tileAt(CORNER, 14, { name: "N00E000", ground });
  const heights = traceContours(surface, 10, "m").map(({ height }) => height);
  expect(Math.min(...heights)).toBe(110);
});

test("nothing is drawn in a void or past the last file, and no contour runs along their borders", async () => {
  const hole = { lat: 0.49, lon: 0.99 };
  const isVoid = ({ lat, lon }: LatLon) =>
    Math.hypot(lat - hole.lat, lon - hole.lon) < 0.004;
  const slope = ({ lat }: LatLon) => lat * 6000;
  const tile = await tileAt({ lat: 0.5, lon: 0.982 }, 14, {
    name: "N00E000",
    ground: (point) => (isVoid(point) ? null : slope(point)),
  });
  const isUnknown = (place: LatLon) => isVoid(place) || place.lon > 1.0001;

  const shaded = ACROSS.flatMap((y) =>
    ACROSS.filter((x) => tile.coverageAt(x, y) > 0).map((x) =>
      tile.placeAt(x, y),
    ),
  );
  expect(shaded.length).toBeGreaterThan(10_000);
  expect(shaded.filter(isUnknown)).toEqual([]);

  const misses = traceContours(tile.surface, 10, "m").flatMap(
    ({ height, points }) =>
      points.map(({ x, y }) =>
        isUnknown(tile.placeAt(x, y))
          ? Infinity
          : slope(tile.placeAt(x, y)) - height,
      ),
  );
  expect(misses.length).toBeGreaterThan(500);
  expect(largest(misses)).toBeLessThan(0.1);
});

test("every contour is found, at its own height, on a cliff and below sea level", async () => {
  const ground: Ground = ({ lon }) => 400 * Math.tanh((lon - 0.511) * 400) + 5;
  const tile = await tileAt(CORNER, 14, {
    name: "N00E000",
    ground,
    samples: 3601,
  });
  const lines = traceContours(tile.surface, 20, "m").sort(
    (a, b) => a.points[0]!.x - b.points[0]!.x,
  );
  expect(lines.map(({ height }) => height)).toEqual(range(-380, 401, 20));
  expect(
    lines.filter(({ isIndex }) => isIndex).map(({ height }) => height),
  ).toEqual(range(-300, 401, 100));
});

test("a spike in a file draws no blot, and spoils no contour around it", async () => {
  const isSpike = ({ lat, lon }: LatLon) =>
    Math.hypot(lat - 0.49, lon - 0.51) < 1e-6;
  const ground: Ground = (point) =>
    isSpike(point) ? 30_000 : point.lat * 1200;
  const tile = await tileAt(CORNER, 14, { name: "N00E000", ground });
  const heights = traceContours(tile.surface, 5, "m").map(
    ({ height }) => height,
  );
  expect(heights.length).toBeLessThan(300);
  expect(heights).toEqual(expect.arrayContaining([575, 580, 595, 600]));
});
