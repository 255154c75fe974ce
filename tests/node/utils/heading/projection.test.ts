import * as fc from "fast-check";
import { vectorsIn, type Pose } from "../../../support/poses";
import { toRadians } from "../../../../utils/geo/angles";
import { attitudeOf } from "../../../../utils/heading/attitude";
import { lensFor, project } from "../../../../utils/heading/projection";

const LENS = lensFor({ width: 390, height: 844 }, false, 1);

function seen(pose: Pose, magneticDeg: number, elevationDeg = 0) {
  const { up, field } = vectorsIn({ pitchDeg: 90, ...pose });
  return project(attitudeOf(up, field)!, magneticDeg, elevationDeg, LENS);
}

const degrees = (min: number, max: number) => fc.integer({ min, max });

test("a pin that the camera points at is in the middle, at any pitch and roll", () => {
  fc.assert(
    fc.property(
      degrees(0, 359),
      degrees(-30, 70),
      degrees(-179, 179),
      (magneticDeg, elevation, rollDeg) => {
        const pose = { magneticDeg, pitchDeg: 90 + elevation, rollDeg };
        const { pin, leanDeg } = seen(pose, magneticDeg, elevation);
        expect(pin).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0) });
        expect(leanDeg).toBeCloseTo(rollDeg);
      },
    ),
  );
});

test("the pin holds its spot: it sinks as the camera lifts, and swings against a roll", () => {
  const tenDegrees = LENS.focalLength * Math.tan(toRadians(10));
  expect(seen({ magneticDeg: 70, pitchDeg: 100 }, 70).pin!.y).toBeCloseTo(
    tenDegrees,
  );
  expect(seen({ magneticDeg: 70 }, 80).pin!.x).toBeCloseTo(tenDegrees);
  expect(seen({ magneticDeg: 70, rollDeg: 90 }, 80).pin!.y).toBeCloseTo(
    tenDegrees,
  );
});

test("the line runs through the pin's tip", () => {
  fc.assert(
    fc.property(
      degrees(-10, 10),
      degrees(85, 105),
      degrees(-180, 180),
      (magneticDeg, pitchDeg, rollDeg) => {
        const { pin, line } = seen({ magneticDeg, pitchDeg, rollDeg }, 0, 5);
        const [foot, head] = line!;
        const apart = (a = foot, b = head) => Math.hypot(a.x - b.x, a.y - b.y);
        expect(apart(foot, pin!) + apart(pin!, head)).toBeCloseTo(apart());
      },
    ),
  );
});

test.each([
  [40, 1],
  [170, 1],
  [190, -1],
  [320, -1],
])("a target %s° round is out of view, towards side %s", (target, side) => {
  const { pin, line, towards } = seen({ magneticDeg: 0, pitchDeg: 70 }, target);
  expect([pin, line]).toEqual([null, null]);
  expect(towards.x * side).toBeGreaterThan(Math.abs(towards.y));
});

test("a view cut short by the menu crops the picture, and does not squeeze it", () => {
  const { focalLength } = lensFor({ width: 390, height: 300 }, false, 1);
  expect(focalLength).toBeCloseTo(260 / Math.tan(toRadians(33.5)));
});
