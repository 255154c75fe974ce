import type { MeasurePoint } from "../../../../types/editor";
import type { LatLon } from "../../../../types/geo";
import { describeMarkerBearing } from "../../../../utils/bearings/markerBearing";
import { measure } from "../../../../utils/bearings/measurement";
import { describeStanding } from "../../../../utils/bearings/standing";
import { applyEdit } from "../../../../utils/editing/edits";
import { draftFrom } from "../../../../utils/editing/newDraft";
import { destination } from "../../../../utils/geo/geodesy";
import { sampleSite } from "../../../support/sampleSites";

const PIN = sampleSite().centre;
const ANTENNA = destination(PIN, 130, 15);
const MAST = applyEdit(draftFrom(sampleSite()), {
  type: "aimSector",
  label: "S1",
  azimuthDeg: 40,
});
const ROOF = applyEdit(MAST, { type: "moveAntenna", label: "S1", to: ANTENNA });

const ON_PIN: MeasurePoint = { kind: "site", on: "pin" };
const place = (point: LatLon): MeasurePoint => ({ kind: "place", point });

describe("Measure", () => {
  const B = place(destination(PIN, 40, 300));

  test.each<[string, typeof MAST, MeasurePoint, string, string]>([
    ["the pin", MAST, ON_PIN, "40.0°", "S1 points at B"],
    [
      "an antenna",
      ROOF,
      { kind: "site", on: "S1" },
      "37.1°",
      "S1 is 2.9° right of B",
    ],
    [
      "beside the pin",
      MAST,
      place(ANTENNA),
      "37.1°",
      "Aimed from A, S1 is 2.9° right of B. Its line starts at the pin",
    ],
    [
      "the pin of a roof",
      ROOF,
      ON_PIN,
      "40.0°",
      "Aimed from A, S1 points at B. Its line starts at S1’s antenna",
    ],
  ])(
    "from %s, the azimuth and the offset add up",
    (_name, site, A, azimuth, sector) => {
      expect(measure(site, { A, B }, "m")).toMatchObject({
        figures: `${azimuth} true · 300 m`,
        sector,
        warning: null,
      });
    },
  );

  test("the nearest sector is found across north", () => {
    const site = draftFrom(sampleSite());
    const ends = { A: ON_PIN, B: place(destination(PIN, 347.6, 300)) };
    expect(measure(site, ends, "m")?.sector).toBe("S1 is 12.4° right of B");
  });

  test.each([
    [10, "m", "5 m of position error turns this by up to 30.0°"],
    [4, "ft", "16 ft of position error could make this any angle"],
  ] as const)("over %p m, in %s, it warns %j", (metres, units, warning) => {
    const ends = { A: ON_PIN, B: place(destination(PIN, 0, metres)) };
    expect(measure(MAST, ends, units)?.warning).toBe(warning);
  });

  test.each([
    [30, 40, "GPS error turns this by up to 5.7°"],
    [400, null, "GPS error could make this any angle"],
    [null, null, "GPS error could make this any angle"],
  ])(
    "from a fix of ±%p m the azimuth is %p",
    (accuracyM, azimuthDeg, warning) => {
      const A: MeasurePoint = { kind: "fix", point: { ...PIN, accuracyM } };
      expect(measure(MAST, { A, B }, "m")).toMatchObject({
        azimuthDeg: azimuthDeg && expect.closeTo(azimuthDeg),
        sector: azimuthDeg && "S1 points at B",
        warning,
      });
    },
  );
});

test.each([
  [MAST, PIN, 34.9, 449, "From the pin: 34.9°, 449 m. S1 is 5.1° right of it"],
  [
    ROOF,
    ANTENNA,
    45.1,
    449,
    "From S1’s antenna: 45.1°, 449 m. S1 is 5.1° left of it",
  ],
  [ROOF, PIN, 240, 449, "From the pin: 240.0°, 449 m. S3 points at it"],
  [MAST, PIN, 45, 30, "From the pin: 45.0° ±10°, 30 m. S1 is within that"],
  [MAST, PIN, 45, 3, "From the pin: 3 m, too close for an azimuth"],
])("a marker's card, case %#", (site, from, azimuthDeg, metres, text) => {
  const marker = destination(from, azimuthDeg, metres);
  expect(describeMarkerBearing(site, marker, "m")).toBe(text);
});

test.each([
  [
    44,
    200,
    5,
    "Tower 200 m at 224°\n14 m right of S1 (4.0°),\nfacing the way S1 points",
  ],
  [
    230,
    200,
    5,
    "Tower 200 m at 50°\n35 m left of S3 (10.0°),\nfacing the way S3 points",
  ],
  [41, 200, 5, "Tower 200 m at 221°\nOn S1’s line, within GPS error"],
  [60, 200, 30, "Tower 200 m SW\n68 m right of S1,\nfacing the way S1 points"],
  [44, 200, 120, "Tower 200 m away"],
  [44, 200, null, "Tower 200 m away"],
  [44, 200, 900, "Tower within GPS error"],
])(
  "standing at %p°, %p m out, ±%p m",
  (azimuthDeg, metres, accuracyM, text) => {
    const fix = { ...destination(PIN, azimuthDeg, metres), accuracyM };
    expect(describeStanding(MAST, fix, "m")).toBe(text);
  },
);
