import type { Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

export type Fingers = Awaited<ReturnType<typeof fingersOn>>;

const between = (from: Point, to: Point, share: number) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Real touch input, through the browser's own gesture recognition. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let held: Point[] = [];

  async function touch(
    type: "touchStart" | "touchMove" | "touchEnd",
    points: Point[],
  ) {
    held = points;
    await session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  /** Adds fingers to those already down. */
  const press = (...points: Point[]) =>
    touch("touchStart", [...held, ...points]);

  /** Slides each finger that is down to its target. */
  async function slide(targets: Point[], steps = 8) {
    const starts = held;
    for (let step = 1; step <= steps; step++) {
      await touch(
        "touchMove",
        starts.map((start, finger) =>
          between(start, targets[finger]!, step / steps),
        ),
      );
    }
  }

  /** Rests first, so that the map does not coast. */
  async function lift() {
    await page.waitForTimeout(80);
    await touch("touchEnd", []);
  }

  const across = ({ x, y }: Point, gap: number) => [
    { x: x - gap / 2, y },
    { x: x + gap / 2, y },
  ];

  return {
    press,
    slide,
    lift,
    tap: ({ x, y }: Point) => page.touchscreen.tap(x, y),
    async drag(from: Point, to: Point) {
      await press(from);
      await slide([to]);
      await lift();
    },
    async hold(at: Point, milliseconds = 900) {
      await press(at);
      await page.waitForTimeout(milliseconds);
      await lift();
    },
    async pinch(middle: Point, fromGap: number, toGap: number) {
      await press(...across(middle, fromGap));
      await slide(across(middle, toGap));
      await lift();
    },
  };
}
