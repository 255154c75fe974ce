import { chooseInterval } from "../../../../map-page/terrain/worker/interval";

test.each([
  // Metres of height for each pixel, zoom, and the intervals in metres and feet.
  ["plains", 0.01, 15, 2, 5],
  ["plains from afar", 0.3, 10, 20, 100],
  ["hills", 1.3, 15, 10, 40],
  ["high mountains", 25, 12, 100, 500],
  ["high mountains from afar", 500, 8, 1000, 2000],
  ["a cliff close up", 0.06, 21, 5, 20],
])("the interval suits %s", (_, steepness, level, metres, feet) => {
  expect(chooseInterval([steepness], level, "m", null)).toBe(metres);
  expect(chooseInterval([steepness], level, "ft", null)).toBe(feet);
});

test("a small pan keeps the interval, and other country changes it", () => {
  expect(chooseInterval([1.5], 15, "m", null)).toBe(20);
  expect(chooseInterval([1.5], 15, "m", 10)).toBe(10);
  expect(chooseInterval([2.5], 15, "m", 10)).toBe(20);
  expect(chooseInterval([0.1], 15, "m", 10)).toBe(2);
});

test("tiles with no elevation have no say", () => {
  expect(chooseInterval([NaN, NaN, NaN, NaN, 1.3], 15, "m", null)).toBe(10);
  expect(chooseInterval([NaN], 15, "m", 10)).toBeNull();
});
