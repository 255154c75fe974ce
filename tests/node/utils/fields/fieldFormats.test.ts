import { assert, integer, property, string } from "fast-check";
import {
  lineLengthFormat,
  sectorFormats,
  siteFormats,
} from "../../../../utils/fields/fieldFormats";

const {
  azimuthDeg: azimuth,
  beamwidthDeg: beamwidth,
  mechTiltDeg,
  elecTiltDeg,
  antennaModel,
  band,
} = sectorFormats;

test.each([
  ["120,5", 120.5],
  [" 120 ", 120],
  ["120°", 120],
  ["120.5 º", 120.5],
  ["120 DEG", 120],
  ["045°T", 45],
  ["120.", 120],
  [",5", 0.5],
  ["\u200e120\u00a0", 120],
  ["١٢٠٫٥", 120.5],
  ["120.26", 120.3],
  ["359.94", 359.9],
  ["359.96", 0],
  ["360", 0],
  ["-0", 0],
  ["", null],
])("the azimuth %j reads as %p", (text, value) => {
  expect(azimuth.read(text, "m")).toEqual({ value });
});

test.each([
  "400",
  "360.01",
  "-0.01",
  "12 0",
  "1e2",
  "0x10",
  "120°30'",
  "120 M",
  "1,2,3",
  "-",
  "NaN",
  "9".repeat(100_000),
])(
  "azimuth text %#, which is out of range or no number, gives the rule",
  (text) =>
    expect(azimuth.read(text, "m")).toEqual({
      problem: "Azimuth must be 0 to 360°",
    }),
);

test.each([
  ["500", "m", 500],
  ["152,4", "m", 152.4],
  ["1,500", "m", 1500],
  ["20 000 M", "m", 20_000],
  ["1.5 km", "ft", 1500],
  ["1,250 km", "m", 1250],
  ["1.250km", "m", 1250],
  ["1000", "ft", 304.8],
  ["1000’", "m", 304.8],
  ["1,000.5 feet", "m", 304.9524],
] as const)("the length %j in %s reads as %p m", (text, units, metres) => {
  expect(lineLengthFormat.read(text, units)).toEqual({
    value: expect.closeTo(metres, 9),
  });
});

test("a length whose point may mark thousands is not guessed", () => {
  expect(lineLengthFormat.read("12.500", "m")).toEqual({
    problem: expect.stringContaining("thousands"),
  });
});

test.each([
  [
    beamwidth,
    "m",
    ["1", "360"],
    ["0.9", "360.1"],
    "Beamwidth must be 1 to 360°",
  ],
  [
    mechTiltDeg,
    "m",
    ["−20", "+20"],
    ["-20.1", "20.1"],
    "Mechanical tilt must be −20 to 20°",
  ],
  [
    elecTiltDeg,
    "m",
    ["0", "20"],
    ["-0.1", "20.1"],
    "Electrical tilt must be 0 to 20°",
  ],
  [
    lineLengthFormat,
    "m",
    ["10", "20000"],
    ["9.9", "20000.1"],
    "Length must be 10 to 20,000 m",
  ],
  [
    lineLengthFormat,
    "ft",
    ["33", "65616"],
    ["32", "65617"],
    "Length must be 33 to 65,616 ft",
  ],
  [
    antennaModel,
    "m",
    ["📡".repeat(60)],
    ["a".repeat(61)],
    "Antenna model can have at most 60 characters",
  ],
  [
    band,
    "m",
    ["a".repeat(30)],
    ["a".repeat(31)],
    "Band can have at most 30 characters",
  ],
  [
    siteFormats.notes,
    "m",
    ["", "a".repeat(5000)],
    ["a".repeat(5001)],
    "Notes can have at most 5,000 characters",
  ],
  [
    siteFormats.name,
    "m",
    ["a", ` ${"a".repeat(80)} `],
    ["a".repeat(81)],
    "Project name can have at most 80 characters",
  ],
  [siteFormats.name, "m", [], ["", "  "], "Project name is required"],
] as const)(
  "limit %# holds at its edges and names its rule",
  (format, units, inside, outside, problem) => {
    inside.forEach((text) =>
      expect(format.read(text, units)).toHaveProperty("value"),
    );
    outside.forEach((text) =>
      expect(format.read(text, units)).toEqual({ problem }),
    );
  },
);

test("every azimuth reads back from its own text", () => {
  assert(
    property(integer({ min: 0, max: 3599 }), (tenths) => {
      expect(azimuth.read(azimuth.write(tenths / 10, "m"), "m")).toEqual({
        value: tenths / 10,
      });
    }),
  );
});

test("any text gives an azimuth in range or a problem", () => {
  assert(
    property(string({ unit: "binary" }), (text) => {
      const reading = azimuth.read(text, "m");
      const value = "value" in reading ? (reading.value ?? 0) : 0;
      expect(value >= 0 && value < 360).toBe(true);
    }),
  );
});
