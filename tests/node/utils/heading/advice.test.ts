import { noisyCompass } from "../../../doubles/noisyCompass";
import { sampleSite } from "../../../support/sampleSites";
import type { Aim } from "../../../../types/heading";
import { destination } from "../../../../utils/geo/geodesy";
import { adviceFor } from "../../../../utils/heading/advice";
import { sectorAim } from "../../../../utils/heading/targets";

const SITE = sampleSite();
const S2 = sectorAim(SITE, "S2", false, null);
const HOLD_STILL = "Unstable: hold still";

/** What is said during two seconds of movement. */
function adviceDuring(headingAt: (timeS: number) => number, aim: Aim = S2) {
  const compass = noisyCompass();
  compass.hearPlatform(0);
  return Array.from({ length: 60 }, (_, count) =>
    adviceFor(compass.sample({ magneticDeg: headingAt(count / 30) }), aim, {
      toleranceDeg: 2,
      hasLocation: true,
      ended: null,
    }),
  );
}

test.each([
  ["a turn through north", (timeS: number) => 330 + 45 * timeS],
  ["a slow turn", (timeS: number) => 10 * timeS],
  ["an overshoot", (timeS: number) => 60 * Math.sin(timeS * 1.3)],
])("%s is never told to hold still", (_, headingAt) => {
  expect(adviceDuring(headingAt).flatMap(({ cautions }) => cautions)).toEqual(
    [],
  );
});

test("a shake is told to hold still, and so is a turn that has only just arrived", () => {
  expect(
    adviceDuring((timeS) => 12 * Math.sin(timeS * 8)).at(-1),
  ).toMatchObject({
    details: ["S2 at 120.0° true"],
    cautions: [HOLD_STILL],
  });
  expect(
    adviceDuring((timeS) => Math.min(120, 90 + 45 * timeS)).at(-1),
  ).toMatchObject({
    title: "Aligned",
    cautions: [HOLD_STILL],
  });
});

test("a sector's tilts stand beside its azimuth, unless one is being mistyped", () => {
  const S3 = { ...SITE.sectors.S3, mechTiltDeg: -2.5, elecTiltDeg: 0 };
  const site = { ...SITE, sectors: { ...SITE.sectors, S3 } };
  const invalid = { "S3.elecTiltDeg": { text: "40", problem: "Too steep" } };
  const detailOf = (aim: Aim) => adviceDuring(() => 0, aim)[0]?.details;
  expect(detailOf(sectorAim(site, "S3", false, null))).toEqual([
    "S3 at 240.0° true, tilt −2.5°\u00A0mech, 0°\u00A0elec",
  ]);
  expect(detailOf(sectorAim({ ...site, invalid }, "S3", true, null))).toEqual([
    "S3 back-sight at 60.0° true, tilt −2.5°\u00A0mech",
  ]);
});

test("a back-sight's pin stands as far off as the antenna", () => {
  const fix = { ...destination(SITE.centre, 120, 80), accuracyM: 4 };
  expect(sectorAim(SITE, "S2", true, fix).target).toMatchObject({
    azimuthDeg: 300,
    distanceM: expect.closeTo(80),
  });
});
