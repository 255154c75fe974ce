import { mean } from "es-toolkit";
import * as fc from "fast-check";
import { Platform } from "react-native";
import { location } from "../../../doubles/location";
import { normalNoise } from "../../../doubles/noisyCompass";
import { sensors, type SampleOptions } from "../../../doubles/sensors";
import { degreesApart, type Pose } from "../../../support/poses";
import type { Sight } from "../../../../types/heading";
import { sampleMarker } from "../../../support/sampleSites";
import { wrap180 } from "../../../../utils/geo/angles";
import {
  applyCorrection,
  correctionFrom,
  endOf,
} from "../../../../utils/heading/correction";
import { NO_READING } from "../../../../utils/heading/tracker";
import {
  watchHeading,
  type HeadingWatch,
} from "../../../../services/sensors/heading";

// Raw samples, in this platform's signs and units, through the whole service.

jest.useFakeTimers();

const running: HeadingWatch[] = [];
afterEach(async () => {
  for (const watch of running.splice(0)) watch.stop();
  await jest.advanceTimersByTimeAsync(0);
});

const isIos = Platform.OS === "ios";
const HERE = { lat: 40, lon: -74, accuracyM: 4 };
const ROTATIONS = [0, 90, 180, 270] as const;

const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((n) => n / 100);

async function start(sight: Sight = "screenTop") {
  location.status = "granted";
  const compass = { reading: NO_READING };
  const watch = watchHeading(sight, (reading) => (compass.reading = reading));
  running.push(watch);
  watch.findNorth(HERE);
  await jest.advanceTimersByTimeAsync(0);
  return Object.assign(compass, watch);
}

function hold(pose: Pose, seconds: number, options?: SampleOptions, hz = 30) {
  for (let count = 0; count < seconds * hz; count++) {
    jest.advanceTimersByTime(1000 / hz);
    sensors.sample(pose, options);
  }
}

/** After a pause this long, the filter starts afresh. */
function jumpTo(pose: Pose) {
  jest.advanceTimersByTime(1000);
  sensors.sample(pose);
}

describe.each([true, false])("with a gyro: %s", (hasGyro) => {
  test("compass and camera are within 0.1° of one bearing, in 10,000 poses", async () => {
    sensors.hasGyro = hasGyro;
    const compass = await start("screenTop");
    const camera = await start("camera");
    const cases = fc.record({
      magneticDeg: between(0, 360),
      rotation: fc.constantFrom(...ROTATIONS),
      tiltDeg: between(-55, 55),
      pitchDeg: between(60, 150),
      rollDeg: between(-180, 180),
    });
    let worst = 0;
    for (const each of fc.sample(cases, 5000)) {
      const { magneticDeg, rotation, tiltDeg } = each;
      sensors.rotateScreen(rotation);
      jumpTo({ magneticDeg, pitchDeg: tiltDeg, rollDeg: rotation });
      const flat = degreesApart(compass.reading.magneticDeg, magneticDeg);
      jumpTo(each);
      const upright = degreesApart(camera.reading.magneticDeg, magneticDeg);
      worst = Math.max(worst, flat, upright);
    }
    expect(worst).toBeLessThan(0.1);
  });
});

test("beside steel, one correction by either sight leads both to within 1° of the sector", async () => {
  const sights = [await start("screenTop"), await start("camera")];
  const noise = normalNoise(449);
  const way = fc.record({
    magneticDeg: between(0, 360),
    sight: fc.constantFrom(0, 1),
    tiltDeg: between(-30, 30),
    rotation: fc.constantFrom(...ROTATIONS),
  });
  const cases = fc.record({
    pullUT: between(5, 15),
    side: fc.constantFrom(-1, 1),
    declinationDeg: between(-20, 20),
    landmark: way,
    sector: way,
  });

  const errors = fc.sample(cases, 100).map((each) => {
    const { pullUT, side, declinationDeg, landmark, sector } = each;
    const steel = { sidewaysUT: side * pullUT, noiseUT: () => 0.5 * noise() };
    function point({ magneticDeg, sight, tiltDeg, rotation }: typeof sector) {
      sensors.rotateScreen(rotation);
      const pose = {
        magneticDeg,
        pitchDeg: 90 * sight + tiltDeg,
        rollDeg: rotation,
      };
      hold(pose, 2.1, steel);
      return () => {
        hold(pose, 1 / 30, steel);
        return sights[sight]!.reading;
      };
    }
    location.heading({
      magHeading: 90,
      trueHeading: 90 + declinationDeg,
      accuracy: 3,
    });
    const bearing = {
      landmark: sampleMarker(),
      azimuthDeg: landmark.magneticDeg + declinationDeg,
      distanceM: 449,
      fix: HERE,
      antenna: null,
    };
    const correction = correctionFrom(point(landmark)(), bearing, 0)!;

    const next = point(sector);
    const sectorDeg = sector.magneticDeg + declinationDeg;
    expect(degreesApart(next().trueDeg, sectorDeg)).toBeGreaterThan(12);
    expect(endOf(correction, next(), HERE, 0)).toBeNull();
    // What the user steers by: the heading that is shown, over a second.
    const shown = Array.from(
      { length: 30 },
      () => applyCorrection(next(), correction, HERE).trueDeg!,
    );
    return Math.abs(mean(shown.map((degrees) => wrap180(degrees - sectorDeg))));
  });
  expect(Math.max(...errors)).toBeLessThan(1);
});

test("a still phone keeps its declination through the platform's silence", async () => {
  const compass = await start();
  location.heading({ magHeading: 90, trueHeading: 102, accuracy: 3 });
  hold({ magneticDeg: 90 }, 60, {}, 5);
  await jest.advanceTimersByTimeAsync(0);
  expect(compass.reading.trueDeg).toBeCloseTo(102);
  expect(compass.reading.warnings).toEqual([]);
  expect(location.headingStarts).toBe(1);
});

test("a true heading of −8 is real on Android only, and −1 is missing on both", async () => {
  const compass = await start();
  location.heading({ magHeading: 5, trueHeading: -1, accuracy: 3 });
  hold({ magneticDeg: 5 }, 1);
  expect(compass.reading.trueDeg).toBeNull();
  location.heading({ magHeading: 5, trueHeading: -8, accuracy: 3 });
  hold({ magneticDeg: 5 }, 1);
  expect(compass.reading.trueDeg).toEqual(isIos ? null : expect.closeTo(352));
});

test("the platform's watch starts again until it has a declination, and ends with ours", async () => {
  const compass = await start();
  await jest.advanceTimersByTimeAsync(9000);
  expect(location.headingStarts).toBe(3);
  expect(location.watches().heading).toBe(1);
  compass.findNorth(HERE);
  compass.stop();
  await jest.advanceTimersByTimeAsync(9000);
  expect(location.watches().heading).toBe(0);
  expect(sensors.areRunning()).toBe(false);
});

test("a watch stopped before it has started leaves nothing running", async () => {
  watchHeading("camera", () => {}).stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(sensors.areRunning()).toBe(false);
});

test("an accuracy of 0 warns, unless it is only Android starting again", async () => {
  const compass = await start();
  function warningsAt(accuracy: number) {
    location.heading({ magHeading: 90, trueHeading: 95, accuracy });
    hold({ magneticDeg: 90 }, 0.1);
    return compass.reading.warnings;
  }
  expect(warningsAt(0)).toEqual(["calibrate"]);
  expect(warningsAt(2)).toEqual([]);
  compass.findNorth(HERE);
  await jest.advanceTimersByTimeAsync(0);
  expect(warningsAt(0)).toEqual(isIos ? ["calibrate"] : []);
  expect(warningsAt(0)).toEqual(["calibrate"]);
});

test("an all-zero field asks for calibration, and does not bend the heading that follows", async () => {
  const compass = await start();
  hold({ magneticDeg: 70 }, 1, { fieldUT: 0 });
  expect(compass.reading).toMatchObject({
    magneticDeg: null,
    warnings: ["calibrate"],
  });
  hold({ magneticDeg: 70 }, 1 / 30);
  expect(compass.reading.magneticDeg).toBeCloseTo(70);
  expect(compass.reading.warnings).toEqual([]);
});

test("values that are only resent are no reading", async () => {
  const compass = await start();
  hold({ magneticDeg: 70 }, 0.9, { timestamp: 12 });
  expect(compass.reading.gap).toBeNull();
  hold({ magneticDeg: 70 }, 0.3, { timestamp: 12 });
  expect(compass.reading).toMatchObject({ gap: "silent", magneticDeg: null });
});

test.each([
  ["a launch in landscape", 0, 270],
  ["a lost turn to landscape", 1, 90],
] as const)(
  "after %s, iOS has no heading until the phone is tipped up",
  async (_, orientation, rollDeg) => {
    sensors.iosOrientation = orientation;
    sensors.rotateUnannounced(rollDeg);
    const compass = await start();
    hold({ magneticDeg: 70, rollDeg }, 1);
    expect(compass.reading.magneticDeg).toEqual(
      isIos ? null : expect.closeTo(70),
    );
    hold({ magneticDeg: 70, rollDeg, pitchDeg: 80 }, 1);
    hold({ magneticDeg: 70, rollDeg }, 3);
    expect(compass.reading.magneticDeg).toBeCloseTo(70);
  },
);

test.each([
  [90, 270],
  [270, 90],
  [90, 0],
] as const)(
  "a turn from %i to %i whose event is lost leaves the heading right",
  async (from, rollDeg) => {
    sensors.rotateScreen(from);
    const compass = await start();
    hold({ magneticDeg: 70, rollDeg: from, pitchDeg: 80 }, 1);
    sensors.rotateUnannounced(rollDeg);
    hold({ magneticDeg: 70, rollDeg, pitchDeg: 80 }, 1);
    hold({ magneticDeg: 70, rollDeg }, 3);
    expect(compass.reading.magneticDeg).toBeCloseTo(70);
  },
);

test("neither a jolt nor a dip of the top edge is taken for a turn", async () => {
  sensors.rotateScreen(90);
  const compass = await start();
  hold({ magneticDeg: 70, rollDeg: 90, pitchDeg: -80 }, 0.2);
  hold({ magneticDeg: 70, rollDeg: 90, pitchDeg: -35 }, 3);
  expect(compass.reading.magneticDeg).toBeCloseTo(70);
});
