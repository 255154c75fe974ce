import {
  isPinClear,
  placeArrow,
  placeLabel,
} from "../../../../utils/heading/pinLayout";

/** Clear from 100 above the middle to 100 below, and down the middle 40. */
const VIEW = {
  width: 640,
  height: 360,
  sideInset: 0,
  covers: {
    topLeft: { width: 300, height: 80 },
    bottomRight: { width: 300, height: 80 },
  },
};
const pinAt = (x: number, y: number) => ({
  tip: { x, y },
  leanDeg: 0,
  size: 40,
});

test.each([
  [0, 170, true],
  [100, 100, true],
  [100, 101, false],
  [-100, 170, true],
  [-100, -61, false],
  [0, -70, true],
  [100, -141, false],
  [310, 0, false],
])("a pin whose tip is at %s, %s is clear: %s", (x, y, isClear) => {
  expect(isPinClear(pinAt(x, y), VIEW)).toBe(isClear);
});

test("a long label stays on screen, and goes below a pin that is just under a card", () => {
  const label = { width: 240, height: 24 };
  expect(placeLabel(pinAt(290, 0), label, VIEW)).toEqual({ x: 200, y: -56 });
  expect(placeLabel(pinAt(-100, -55), label, VIEW)).toEqual({
    x: -100,
    y: -39,
  });
});

test.each([
  [{ x: 100, y: 150 }, { x: 0.2, y: 0.3 }, { x: 100, y: 68 }, 180],
  [null, { x: 0, y: -1 }, { x: 0, y: -68 }, 0],
  [null, { x: -1, y: 0 }, { x: -288, y: 0 }, -90],
])(
  "for a pin at %j, towards %j, the arrow is at %j",
  (pin, towards, at, angleDeg) => {
    expect(placeArrow({ pin, towards }, 48, VIEW)).toEqual({ at, angleDeg });
  },
);
