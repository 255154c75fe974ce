import type { Page } from "@playwright/test";
import { setTimeout as sleep } from "node:timers/promises";
import {
  DOUBLE_TAP_MS,
  isSamePlace,
  isSecondTap,
  type Touch,
} from "../../../utils/doubleTap";

export interface Point {
  x: number;
  y: number;
}

export type Fingers = Awaited<ReturnType<typeof fingersOn>>;

const between = (from: Point, to: Point, share: number) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/**
 * Real touch input, through the browser's own gesture recognition. A touch waits only if it would be
 * the second of a double tap. A locator's `tap` does so by itself, since the app covers that place.
 */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let held: Point[] = [];
  let pressedAt: Point | undefined;
  let lastTap: Touch | null = null;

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

  async function avoidDoubleTap(at: Point) {
    if (isSecondTap(lastTap, { ...at, timeMs: Date.now() }))
      await sleep(DOUBLE_TAP_MS);
    const isCovered = () =>
      page.evaluate(
        ({ x, y }) =>
          document.elementFromPoint(x, y)?.matches("[data-testid=tap-cover]"),
        at,
      );
    while (await isCovered()) await sleep(50);
  }

  /** Taps each point in turn, without waiting for the app to take one up. */
  async function tapInTurn(points: Point[], gapMs: number) {
    await avoidDoubleTap(points[0]!);
    const sent = [];
    for (const [index, point] of points.entries()) {
      if (index > 0) await sleep(gapMs);
      sent.push(touch("touchStart", [point]), touch("touchEnd", []));
    }
    await Promise.all(sent);
    lastTap = { ...points.at(-1)!, timeMs: Date.now() };
  }

  /** Adds fingers to those already down. */
  async function press(...points: Point[]) {
    pressedAt = points[0]!;
    if (held.length === 0) await avoidDoubleTap(pressedAt);
    await touch("touchStart", [...held, ...points]);
  }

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
    const [at] = held;
    await page.waitForTimeout(80);
    await touch("touchEnd", []);
    if (at && pressedAt && isSamePlace(at, pressedAt))
      lastTap = { ...at, timeMs: Date.now() };
  }

  const across = ({ x, y }: Point, gap: number) => [
    { x: x - gap / 2, y },
    { x: x + gap / 2, y },
  ];

  return {
    press,
    slide,
    lift,
    tapInTurn,
    tap: (at: Point) => tapInTurn([at], 0),
    /** The second tap lands a little off, as a glove's does. */
    doubleTap: (at: Point, gapMs = 150) =>
      tapInTurn([at, { x: at.x + 6, y: at.y - 5 }], gapMs),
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
