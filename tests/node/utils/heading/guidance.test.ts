import * as fc from "fast-check";
import { differenceDeg, guidanceFor } from "../../../../utils/heading/guidance";

test.each([
  [100, 90, 2, "Turn right 10°"],
  [100, 105, 2, "Turn left 5°"],
  [10, 350, 2, "Turn right 20°"],
  [0, 180, 2, "Turn left 180°"],
  [0.3, 358.3, 2, "Aligned"],
  [0.3, 358.2, 2, "Turn right 2°"],
  [100, 100.5, 0.5, "Aligned"],
  [100, 100.6, 0.5, "Turn left 1°"],
])("target %s, heading %s, tolerance %s: %s", (target, heading, within, text) =>
  expect(guidanceFor(differenceDeg(target, heading), within).text).toBe(text),
);

test("the difference is the short turn, and no turn is ever of 0°", () => {
  const tenths = fc.integer({ min: 0, max: 3599 });
  fc.assert(
    fc.property(tenths, tenths, (target, heading) => {
      const difference = differenceDeg(target / 10, heading / 10);
      expect(difference * 10).toBeCloseTo(
        ((target - heading + 5400) % 3600) - 1800,
      );
      expect(guidanceFor(difference, 0.5).text).not.toMatch(/ 0°/);
    }),
    { numRuns: 2000 },
  );
});
