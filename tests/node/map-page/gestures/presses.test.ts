import {
  trackPresses,
  type DragTarget,
} from "../../../../map-page/gestures/presses";

function setUp(changes: DragTarget = {}) {
  const log: string[] = [];
  let frame: (() => void)[] = [];
  const dragTarget: DragTarget = {
    onStart: () => log.push("start"),
    onMove: ({ x, y }) => log.push(`move ${x},${y}`),
    onDrop: ({ x, y }) => log.push(`drop ${x},${y}`),
    onCancel: () => log.push("cancel"),
    ...changes,
  };
  const presses = trackPresses({
    dragTargetAt: () => dragTarget,
    onTap: ({ x, y }) => log.push(`tap ${x},${y}`),
    nextFrame: (run) => frame.push(run),
  });
  function showFrame() {
    const due = frame;
    frame = [];
    due.forEach((run) => run());
  }
  presses.land(finger(100, 0));
  return { log, presses, showFrame };
}

const finger = (x: number, timeMs: number, id = 1) => ({
  id,
  x,
  y: 50,
  timeMs,
});

test("a drag reports its latest travel once a frame, and nothing after its drop", () => {
  const { log, presses, showFrame } = setUp();
  for (const x of [110, 120, 130]) presses.move(finger(x, 10));
  showFrame();
  showFrame();
  presses.move(finger(140, 30));
  presses.lift(finger(140, 40));
  showFrame();
  expect(log).toEqual(["start", "move 30,0", "drop 40,0"]);
});

test("a wobble is a tap where the finger landed, however long it lasts", () => {
  const { log, presses, showFrame } = setUp();
  presses.move(finger(103, 10));
  showFrame();
  presses.lift(finger(103, 2000));
  expect(log).toEqual(["tap 100,50"]);
});

test("a burst of taps on one place is one tap, and its wobble drags nothing", () => {
  const { log, presses } = setUp();
  presses.lift(finger(100, 50));
  for (const [from, to, timeMs] of [
    [110, 125, 300],
    [105, 105, 600],
    [105, 105, 1100],
    [110, 160, 1300],
  ] as const) {
    presses.land(finger(from, timeMs));
    presses.move(finger(to, timeMs + 20));
    presses.lift(finger(to, timeMs + 50));
  }
  expect(log).toEqual(["tap 100,50", "tap 105,50", "start", "drop 50,0"]);
});

test("a cancelled drag reports nothing more", () => {
  const { log, presses, showFrame } = setUp();
  presses.move(finger(130, 10));
  presses.cancel();
  showFrame();
  presses.move(finger(160, 20));
  presses.lift(finger(160, 30));
  expect(log).toEqual(["start", "cancel"]);
});

test("another pointer neither moves nor ends a press", () => {
  const { log, presses } = setUp();
  presses.move(finger(300, 10, 2));
  presses.lift(finger(300, 20, 2));
  expect(log).toEqual([]);
  expect(presses.blocksPan()).toBe(true);
});

describe("a dragTarget with a long press", () => {
  test.each([
    ["a hold is a long press", 100, 700, 1, []],
    ["a short press is a tap", 100, 200, 0, ["tap 100,50"]],
    [
      "a hold and then a drag is only a drag",
      130,
      2000,
      0,
      ["start", "drop 30,0"],
    ],
  ])("%s", (_, x, timeMs, longPresses, expected) => {
    const onLongPress = jest.fn();
    const { log, presses } = setUp({ onLongPress });
    presses.move(finger(x, timeMs));
    presses.lift(finger(x, timeMs));
    expect(onLongPress).toHaveBeenCalledTimes(longPresses);
    expect(log).toEqual(expected);
  });
});
