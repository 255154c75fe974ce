import { noisyCompass } from "../../../doubles/noisyCompass";
import { degreesApart } from "../../../support/poses";
import { deviationDeg } from "../../../../utils/heading/warnings";

test("at 30 Hz with 0.5 µT of noise, a phone at north is steady to 0.5° and never unstable", () => {
  const readings = noisyCompass().hold({ magneticDeg: 0 }, 60);
  const headings = readings.map(({ magneticDeg }) => magneticDeg!);
  expect(headings.some((heading) => heading > 359)).toBe(true);
  expect(deviationDeg(headings)).toBeLessThanOrEqual(0.5);
  expect(readings.flatMap(({ warnings }) => warnings)).toEqual([]);
});

test.each([
  { hz: 30, noiseUT: 0.5 },
  { hz: 5, noiseUT: 0.1 },
])("at $hz Hz it is within 2° a second after each 90° turn", (sensors) => {
  const compass = noisyCompass(sensors);
  for (let magneticDeg = 15; magneticDeg < 9000; magneticDeg += 90) {
    const readings = compass.hold({ magneticDeg }, 1);
    expect(
      degreesApart(readings.at(-1)!.magneticDeg, magneticDeg),
    ).toBeLessThan(2);
    expect(readings.flatMap(({ warnings }) => warnings)).not.toContain(
      "interference",
    );
  }
});

test.each([
  [4.9, []],
  [5.1, ["unstable"]],
])(
  "a tremor of ±%s°, which the filter hides, warns of %j",
  (size, warnings) => {
    const compass = noisyCompass({ noiseUT: 0 });
    const shaken = Array.from({ length: 90 }, (_, count) =>
      compass.sample({ magneticDeg: count % 2 ? size : -size }),
    );
    expect(shaken.at(-1)!.warnings).toEqual(warnings);
    expect(compass.hold({ magneticDeg: 0 }, 2).at(-1)!.warnings).toEqual([]);
  },
);

test.each([
  [24.9, ["interference"]],
  [25.1, []],
  [64.9, []],
  [65.1, ["interference"]],
])("a field of %s µT warns of %j", (fieldUT, warnings) => {
  const compass = noisyCompass({ noiseUT: 0 });
  expect(compass.sample({ magneticDeg: 40 }, fieldUT).warnings).toEqual(
    warnings,
  );
});

test.each([
  ["screenTop", 59, null],
  ["screenTop", 61, "notFlat"],
  ["screenTop", 180, "notFlat"],
  ["camera", 11, null],
  ["camera", 9, "tooSteep"],
  ["camera", 171, "tooSteep"],
] as const)("sighting by %s at a pitch of %s°: %s", (sight, pitchDeg, gap) => {
  const reading = noisyCompass({ sight }).sample({ magneticDeg: 40, pitchDeg });
  expect(reading.gap).toBe(gap);
  expect(reading.magneticDeg === null).toBe(gap !== null);
});

test.each([
  [0, 48, []],
  [0, 55, ["calibrate"]],
  [45, 55, []],
])(
  "at a pitch of %s°, a platform heading of %s° against our 40° warns of %j",
  (pitchDeg, platformDeg, warnings) => {
    const compass = noisyCompass({ noiseUT: 0 });
    const pose = { magneticDeg: 40, pitchDeg };
    compass.hold(pose, 1);
    compass.hearPlatform(platformDeg);
    expect(compass.sample(pose).warnings).toEqual(warnings);
  },
);

test("a sample that is not a number is dropped, and spoils none after it", () => {
  const compass = noisyCompass({ noiseUT: 0 });
  compass.sample({ magneticDeg: 40 });
  compass.sample({ magneticDeg: NaN });
  expect(compass.sample({ magneticDeg: 40 }).magneticDeg).toBeCloseTo(40);
});
