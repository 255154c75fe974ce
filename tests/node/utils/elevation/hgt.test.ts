import * as fc from "fast-check";
import type { ElevationFile } from "../../../../types/elevation";
import {
  cellAround,
  fileHolding,
  formatHeight,
  heightInCell,
} from "../../../../utils/elevation/height";
import { squareAt, squareNamedIn, VOID } from "../../../../utils/elevation/hgt";

test.each([
  [39.7, -104.99, "N39W105"],
  [-33.86, 151.2, "S34E151"],
  [-0.1, -0.1, "S01W001"],
  [0, 0, "N00E000"],
  [36, -85, "N36W085"],
  [90, 180, "N89W180"],
])("%d, %d is in %s", (lat, lon, name) => {
  expect(squareAt({ lat, lon }).name).toBe(name);
});

test.each([
  "N44W072.hgt",
  "n44w072.HGT",
  "N44W072.SRTMGL1.hgt.zip",
  "N44W072.hgt (1).gz",
  "N44W072 2.hgt",
  "NASADEM_HGT_n44w072.zip",
  "Copy of N44W072.hgt",
])("%s names its square", (name) => {
  expect(squareNamedIn(name)).toEqual({
    name: "N44W072",
    south: 44,
    west: -72,
  });
});

test.each([
  "hills.hgt",
  "N4W072",
  "N44W0721",
  "N90E000",
  "S91E000",
  "N44E180",
  "N44W181",
  "S00E010",
])("%s names no square", (name) => expect(squareNamedIn(name)).toBeUndefined());

const fileOf = (name: string): ElevationFile => ({
  ...squareNamedIn(name)!,
  samples: 1201,
  revision: 1,
});

test("every point is in the file that it asks for, between that file's samples", () => {
  const degrees = (most: number) =>
    fc.oneof(
      fc.integer({ min: -most, max: most }),
      fc.double({ min: -most, max: most, noNaN: true }),
    );
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const file = fileOf(squareAt({ lat, lon }).name);
      expect(fileHolding([file], { lat, lon })).toBe(file);
      const { samples, down, across } = cellAround(file, { lat, lon });
      for (const share of [
        samples.row / 1199,
        samples.column / 1199,
        down,
        across,
      ]) {
        expect(share).toBeGreaterThanOrEqual(0);
        expect(share).toBeLessThanOrEqual(1);
      }
    }),
  );
});

test("a file holds its far edges, and nothing beyond them", () => {
  const file = fileOf("S17E179");
  expect(fileHolding([file], { lat: -16, lon: -180 })).toBe(file);
  expect(fileHolding([file], { lat: -15.9999, lon: 179.5 })).toBeUndefined();
  expect(fileHolding([file], { lat: -16.5, lon: -179.9999 })).toBeUndefined();
  expect(fileHolding([file], { lat: -16.5, lon: 178.9999 })).toBeUndefined();
});

test("a height is bilinear, and there is none beside a void", () => {
  const place = { down: 0.25, across: 0.5 };
  expect(heightInCell(Int16Array.of(100, 200, 300, 800), place)).toBe(250);
  expect(heightInCell(Int16Array.of(100, 200, 300, VOID), place)).toBeNull();
});

test("heights read as whole metres or feet", () => {
  expect(formatHeight(1076.2, "m")).toBe("1,076 m");
  expect(formatHeight(-86, "ft")).toBe("−282 ft");
  expect(formatHeight(-0.2, "m")).toBe("0 m");
});
