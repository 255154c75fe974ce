import { destination } from "../../../../utils/geo/geodesy";
import {
  describeNearestSector,
  describeShortBaseline,
} from "../../../../utils/geo/measurement";

const TOWER = { lat: 48, lon: 2 };
const SECTORS = [
  { label: "S1", azimuthDeg: 5, beamwidthDeg: null, lengthM: 500 } as const,
  { label: "S2", azimuthDeg: 120, beamwidthDeg: null, lengthM: 500 } as const,
];

test.each([
  [352.6, "S1 is 12.4° right of B"],
  [130, "S2 is 10.0° left of B"],
  [120.04, "S2 points at B"],
])("a landmark at %p° reads %j", (azimuth, text) => {
  expect(
    describeNearestSector(TOWER, SECTORS, destination(TOWER, azimuth, 300)),
  ).toBe(text);
});

test("there is no nearest sector without sectors, or from the tower itself", () => {
  expect(describeNearestSector(TOWER, [], { lat: 49, lon: 2 })).toBeNull();
  expect(describeNearestSector(TOWER, SECTORS, TOWER)).toBeNull();
});

test.each([
  [100, "m", null],
  [10, "m", "5 m of position error turns this by up to 30.0°"],
  [4, "ft", "16 ft of position error could make this any angle"],
] as const)(
  "over %p m, shown in %s, the warning is %j",
  (metres, units, text) => {
    expect(describeShortBaseline(metres, units)).toBe(text);
  },
);
