import { expect, type Page } from "@playwright/test";
import { LANDSCAPE, PORTRAIT } from "../../support/browser";
import {
  cornerPlaces,
  siteOn,
  watchAlignment,
} from "../../support/imageryAlignment";
import { MOSCOW, test, type ImageryPage } from "../../support/imageryPage";
import type { StandInOptions } from "../../../doubles/yandex/standIn";

const MIDDLE = { x: 195, y: 422 };
const AT_REST_PX = 1;
const MID_GESTURE_PX = 2;

const PAINTERS: Record<string, StandInOptions> = {
  "paints at once but answers late": { promiseKept: "afterPaint" },
  "paints three frames late": { lateFrames: 3 },
  "answers at once but paints late": { lateFrames: 3, promiseKept: "atOnce" },
};

async function startMeasuring(
  page: Page,
  map: ImageryPage,
  marks: Parameters<typeof siteOn>[0],
) {
  await map.send({ type: "setOverlays", site: siteOn(marks) });
  await map.expectState("shown", "yandex#satellite");
  const watch = await watchAlignment(page);
  const note = (type: string, gaps: number[]) =>
    test
      .info()
      .annotations.push({ type, description: Math.max(...gaps).toFixed(2) });

  return {
    /** Once the imagery has caught up, and so fills the screen with its credits in place. */
    async expectAtRest(marksInView: number) {
      await expect(async () => {
        const pane = (await page.locator(".imagery-pane").boundingBox())!;
        const { bottom } = await page.evaluate(() => ({ bottom: innerHeight }));
        expect(Math.abs(pane.y)).toBeLessThan(1);
        expect(bottom - pane.height).toBeLessThan(35);
        const gaps = await watch.evaluate(({ gapsNow }) => gapsNow());
        expect(gaps.length).toBeGreaterThanOrEqual(marksInView);
        expect(Math.max(...gaps)).toBeLessThanOrEqual(AT_REST_PX);
        note("px at rest", gaps);
      }).toPass({ timeout: 10_000, intervals: [100] });
    },
    async expectInEveryFrame() {
      const gaps = await watch.evaluate(({ gapsSoFar }) => gapsSoFar);
      expect(gaps.length).toBeGreaterThan(20);
      expect(Math.max(...gaps)).toBeLessThanOrEqual(MID_GESTURE_PX);
      note("px in any frame", gaps);
    },
  };
}

for (const [painter, options] of Object.entries(PAINTERS)) {
  test.describe(`over imagery that ${painter}`, () => {
    test("overlays keep to the ground in pans and pinches", async ({
      open,
      page,
      fingers,
    }) => {
      const marks = cornerPlaces(MOSCOW, 17, PORTRAIT);
      const map = await open({ ...options, marks });
      const alignment = await startMeasuring(page, map, marks);
      await alignment.expectAtRest(4);

      await fingers.press(MIDDLE);
      await fingers.slide([{ x: 320, y: 640 }], 12);
      await fingers.slide([{ x: 60, y: 250 }], 12);
      await fingers.slide([MIDDLE], 12);
      await fingers.lift();
      await alignment.expectAtRest(1);

      await fingers.pinch({ x: 180, y: 400 }, 300, 130);
      await expect.poll(map.view).toMatchObject({ zoom: 16 });
      await alignment.expectAtRest(4);
      await fingers.pinch({ x: 180, y: 400 }, 130, 300);
      await expect.poll(map.view).toMatchObject({ zoom: 17 });
      await alignment.expectAtRest(1);
      await alignment.expectInEveryFrame();
    });

    test("overlays keep to the ground through rotation and panel moves", async ({
      open,
      page,
    }) => {
      const marks = cornerPlaces(MOSCOW, 17, LANDSCAPE);
      const map = await open({ ...options, marks });
      const alignment = await startMeasuring(page, map, marks);
      await page.setViewportSize(LANDSCAPE);
      await alignment.expectAtRest(4);
      expect(
        await page.locator(".imagery-pane > div").boundingBox(),
      ).toMatchObject(LANDSCAPE);

      await map.setInsets({ top: 0, right: 20, bottom: 21, left: 47 });
      await alignment.expectAtRest(4);
      for (const width of [831, 700, 523, 777, 844]) {
        await page.setViewportSize({ width, height: 391 });
      }
      await alignment.expectAtRest(4);
      await alignment.expectInEveryFrame();
    });
  });
}

for (const [name, centre, zoom] of [
  ["in the southern hemisphere", { lat: -33.8688, lon: 151.2093 }, 19],
  ["at 75° N", { lat: 75, lon: -42 }, 14],
  ["across the antimeridian", { lat: -16.8, lon: 179.9995 }, 17],
] as const) {
  test(`overlays keep to the ground ${name}`, async ({
    open,
    page,
    fingers,
  }) => {
    const marks = cornerPlaces(centre, zoom, PORTRAIT);
    const map = await open({ centre, zoom, marks, lateFrames: 2 });
    const alignment = await startMeasuring(page, map, marks);
    await alignment.expectAtRest(4);
    await fingers.drag({ x: 300, y: 400 }, { x: 80, y: 400 });
    await alignment.expectAtRest(2);
    await alignment.expectInEveryFrame();
  });
}

test("imagery keeps filling in under a finger that is still down", async ({
  open,
  page,
  fingers,
}) => {
  const map = await open({ lateFrames: 3 });
  await map.expectState("shown", "yandex#satellite");
  await fingers.press({ x: 200, y: 60 });
  await fingers.slide([{ x: 200, y: 780 }], 12);
  const tiles = page.locator("[data-yandex-type] canvas");
  await expect
    .poll(() =>
      tiles.evaluateAll((all) =>
        Math.min(...all.map((tile) => tile.getBoundingClientRect().top)),
      ),
    )
    .toBeLessThanOrEqual(0);
  await fingers.lift();
});
