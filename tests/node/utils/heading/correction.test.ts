import { noisyCompass } from "../../../doubles/noisyCompass";
import { sampleMarker, sampleSite } from "../../../support/sampleSites";
import type { LandmarkBearing } from "../../../../types/heading";
import { destination } from "../../../../utils/geo/geodesy";
import {
  applyCorrection,
  correctionFrom,
  endOf,
  isEditedSince,
} from "../../../../utils/heading/correction";
import { bearingOfLandmark } from "../../../../utils/heading/landmark";

const { centre, sectors } = sampleSite();
const landmarkAt = (metres: number) =>
  sampleMarker({ ...destination(centre, 0, metres), type: "landmark" });
const SPIRE = landmarkAt(1000);
/** S2's antenna is 30 m east of the pin. */
const SITE = sampleSite({
  markers: [SPIRE],
  sectors: {
    ...sectors,
    S2: { ...sectors.S2, antennaOffset: { azimuthDeg: 90, distanceM: 30 } },
  },
});
const fixAt = (eastM: number, accuracyM: number | null = 4) => ({
  ...destination(centre, 90, eastM),
  accuracyM,
});
const S1 = { site: SITE, sector: "S1" } as const;
const BEARING = bearingOfLandmark(SPIRE, S1, fixAt(0), 2) as LandmarkBearing;

test.each([
  ["S1", 8, 4, "S1", 360],
  ["S1", 25, 15, "S1", 360],
  ["S2", 24, 4, "S2", 358.28],
  ["S1", 30, 4, undefined, 358.28],
  ["S1", 10, 32, undefined, 359.43],
] as const)(
  "with %s chosen and a fix %s m east, ±%s m, the azimuth is from antenna %s",
  (sector, eastM, accuracyM, from, azimuthDeg) => {
    const fix = fixAt(eastM, accuracyM);
    const found = bearingOfLandmark(SPIRE, { site: SITE, sector }, fix, 2);
    const { antenna, azimuthDeg: actual } = found as LandmarkBearing;
    expect(antenna?.sector).toBe(from);
    expect(actual || 360).toBeCloseTo(azimuthDeg, 1);
  },
);

test.each([
  [1000, null, 2, /needs a GPS fix/],
  [1000, fixAt(0, null), 2, /accuracy is unknown/],
  [1000, fixAt(0, 2000), 2, /too rough/],
  [80, fixAt(0), 2, /too near/],
  [300, fixAt(0), 0.5, /too near/],
  [300, fixAt(40, 20), 2, /too near/],
  [0, fixAt(0), 10, /too near/],
])(
  "a landmark at %s m with fix %j and tolerance %s is refused",
  (metres, fix, tolerance, why) => {
    expect(bearingOfLandmark(landmarkAt(metres), S1, fix, tolerance)).toEqual({
      refusal: expect.stringMatching(why),
    });
  },
);

test.each([
  ["a still phone", 3, () => 0, true],
  ["a slight tremor", 3, (timeS: number) => Math.sin(timeS * 20), true],
  ["a first glance", 1, () => 0, false],
  ["a slow pan", 3, (timeS: number) => 2.5 * timeS, false],
  ["a shake", 3, (timeS: number) => 9 * Math.sin(timeS * 4 * Math.PI), false],
])("%s for %s s", (_, seconds, headingAt, isAccepted) => {
  const compass = noisyCompass();
  const readings = Array.from({ length: seconds * 30 }, (_, count) =>
    compass.sample({ magneticDeg: headingAt(count / 30) }),
  );
  expect(correctionFrom(readings.at(-1)!, BEARING, 0) !== null).toBe(
    isAccepted,
  );
});

function corrected() {
  const compass = noisyCompass({ sidewaysUT: 10 });
  const hold = (seconds: number, fieldUT?: number, magneticDeg = 0) =>
    compass.hold({ magneticDeg }, seconds, fieldUT).at(-1)!;
  return { hold, correction: correctionFrom(hold(2), BEARING, 0)! };
}

test.each([
  [fixAt(9), 0, null, []],
  [fixAt(11), 0, "moved", []],
  [fixAt(20, 20), 0, null, []],
  [fixAt(300, 900), 0, null, ["unconfirmed"]],
  [fixAt(300, null), 0, null, ["unconfirmed"]],
  [null, 299_000, null, ["unconfirmed"]],
  [fixAt(0), 300_000, "expired", []],
  [fixAt(0), -3_600_000, "expired", []],
])(
  "at %j after %s ms, the end is %s, with warnings %j",
  (fix, nowMs, end, warnings) => {
    const { hold, correction } = corrected();
    const reading = hold(1);
    expect(endOf(correction, reading, fix, nowMs)).toBe(end);
    expect(applyCorrection(reading, correction, fix).warnings).toEqual(
      warnings,
    );
  },
);

test("a changed field ends it after a second, and neither a turn nor a jolt does", () => {
  const { hold, correction } = corrected();
  const endAfter = (...held: Parameters<typeof hold>) =>
    endOf(correction, hold(...held), fixAt(0), 0);
  expect(endAfter(1.5, undefined, 180)).toBeNull();
  expect(endAfter(0.5, 60)).toBeNull();
  expect(endAfter(2, 51)).toBeNull();
  expect(endAfter(1.2, 55)).toBe("fieldChanged");
});

test("on return to another field it warns from the first sample, beside the other warnings", () => {
  const { correction } = corrected();
  const first = noisyCompass().sample({ magneticDeg: 0 }, 90);
  expect(applyCorrection(first, correction, fixAt(0)).warnings).toEqual([
    "interference",
    "unconfirmed",
  ]);
});

test("moving the landmark or the antenna on the map outdates it, and other edits do not", () => {
  const { correction } = corrected();
  const edits = [
    { markers: [landmarkAt(990)] },
    { centre: destination(centre, 90, 5) },
    { markers: [{ ...SPIRE, label: "Spire" }] },
    { markers: [] },
  ];
  expect(
    edits.map((edit) => isEditedSince(correction, { ...SITE, ...edit })),
  ).toEqual([true, true, false, false]);
});
