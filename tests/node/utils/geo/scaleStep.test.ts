import { scaleStep } from "../../../../utils/geo/scaleStep";

test.each([
  [0.35, "m", "0.2 m", 0.2],
  [260, "m", "200 m", 200],
  [999, "m", "500 m", 500],
  [1000, "m", "1 km", 1000],
  [2_700_000, "m", "2000 km", 2_000_000],
  [20, "ft", "50 ft", 15.24],
  [1600, "ft", "5000 ft", 1524],
  [1610, "ft", "1 mi", 1609.344],
] as const)("%d m in %s is %s", (mostM, units, text, metres) => {
  expect(scaleStep(mostM, units)).toEqual({
    text,
    metres: expect.closeTo(metres),
  });
});
