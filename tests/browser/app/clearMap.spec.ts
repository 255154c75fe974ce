import { expect, type Locator, type Page } from "@playwright/test";
import type { ScreenRect } from "../../../types/mapMessages";
import { SECTOR_LABELS } from "../../../types/project";
import { sampleProject } from "../../support/sampleSites";
import { test, type App } from "../support/app";
import { drawnLine, drawnMark } from "../support/drawnSite";
import type { Point } from "../support/fingers";
import { middleOf } from "../support/middleOf";
import {
  expectAt,
  gap,
  gapToLine,
  intersect,
  moved,
} from "../support/siteMessages";

const SITE = sampleProject({ lineLengthM: 2000 });
const OFFLINE = "Offline – imagery unavailable";

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

const isMapAt = (page: Page, point: Point) =>
  page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y)?.tagName === "IFRAME",
    point,
  );

/** Of the screen, the part that is map and under no control, notice or scale. */
async function clearShare(app: App, page: Page) {
  const others = [
    await boxOf((await app.map()).locator("[data-scale]")),
    await boxOf(page.getByRole("status").first()),
  ];
  return page.evaluate((boxes: ScreenRect[]) => {
    let [clear, all] = [0, 0];
    for (let y = 2; y < innerHeight; y += 4)
      for (let x = 2; x < innerWidth; x += 4, all++) {
        const isUnder = boxes.some(
          (box) =>
            x >= box.x &&
            x < box.x + box.width &&
            y >= box.y &&
            y < box.y + box.height,
        );
        if (!isUnder && document.elementFromPoint(x, y)?.tagName === "IFRAME")
          clear++;
      }
    return clear / all;
  }, others);
}

/** A browser has no text size of its own, so this does what a phone's largest does to capped text. */
const enlargeText = (page: Page) =>
  page
    .locator("div[dir=auto]")
    .evaluateAll((texts) =>
      texts.forEach((text) => ((text as HTMLElement).style.zoom = "1.2")),
    );

async function expectInSightOrCued(page: Page, control: Locator) {
  if ((await page.getByTestId("more below").count()) === 0)
    await expect(control).toBeInViewport({ ratio: 0.99 });
}

test("a saved site opens folded, with most of the screen clear map", async ({
  app,
  context,
  page,
}) => {
  await app.start(SITE);
  await context.setOffline(true);
  await app.open(SITE.name, { folded: true });
  await expect(app.button("Select S3 240.0°")).toBeVisible();
  const shares = [await clearShare(app, page)];
  await page.setViewportSize({ width: 360, height: 640 });
  await app.pin();
  shares.push(await clearShare(app, page));
  test
    .info()
    .annotations.push({ type: "clear map", description: String(shares) });
  expect(shares[0]).toBeGreaterThanOrEqual(0.68);
  expect(shares[1]).toBeGreaterThanOrEqual(0.57);
  await app.tap("Unlock");
  await expect(app.field("S1 azimuth")).toBeVisible();
});

// 592 is 640 less a navigation bar at the side.
for (const [width, height] of [
  [320, 568],
  [360, 640],
  [375, 667],
  [568, 320],
  [592, 360],
] as const) {
  for (const isOffline of [false, true]) {
    test(`the map is clear at ${width}×${height}, ${isOffline ? "offline, in feet and large text" : "with imagery"}`, async ({
      app,
      context,
      page,
    }) => {
      await page.setViewportSize({ width, height });
      await app.start(SITE);
      if (isOffline) {
        await page.getByRole("tab", { name: "Settings" }).tap();
        await app.radio("Feet").tap();
        await page.getByRole("tab", { name: "Projects" }).tap();
        await context.setOffline(true);
      }
      await app.open(SITE.name, { folded: true });
      const map = await app.map();
      if (isOffline)
        expect((await boxOf(app.text(OFFLINE))).height).toBeLessThan(20);
      await expect(app.button("Undo")).toHaveCount(0);
      const saveColour = () =>
        app
          .button("Save")
          .evaluate((button) => getComputedStyle(button).backgroundColor);
      const savedColour = await saveColour();

      const lines = await Promise.all(
        SECTOR_LABELS.map((label) => drawnLine(map, label)),
      );
      for (const [index, label] of SECTOR_LABELS.entries()) {
        const line = lines[index]!;
        expect(gap(line[0]!, line.at(-1)!)).toBeGreaterThan(30);
        expect(await isMapAt(page, line.at(-1)!)).toBe(true);
        const middle = await middleOf(
          map.locator(`[data-sector-label=${label}]`),
        );
        expect(gapToLine(middle, line)).toBeLessThan(
          Math.min(...lines.map((each) => gapToLine(middle, each))) + 1,
        );
      }

      const tip = await app.pin();
      for (let press = 0; press < 4; press++) await app.tap("Zoom in");
      expectAt(await app.pin(), tip, 2);

      await app.tap("Unlock");
      await app.field("S1 azimuth").waitFor();
      if (isOffline) await enlargeText(page);
      await app.tap("Fit site");
      expectAt(
        await middleOf(app.button("Zoom out")),
        moved(await middleOf(app.button("Zoom in")), 0, 48),
      );
      await expectInSightOrCued(page, app.field("S3 length"));
      await expect(app.button("Details")).toBeInViewport({ ratio: 0.99 });
      for (const label of SECTOR_LABELS) {
        await app.tap(`Select ${label}`);
        await expect
          .poll(async () =>
            isMapAt(
              page,
              await middleOf(map.locator(`[data-sector-handle=${label}]`)),
            ),
          )
          .toBe(true);
      }

      await app.field("S1 azimuth").fill("359.9");
      await app.field("S1 length").fill(isOffline ? "65616" : "19999.5");
      const cut = await page
        .getByRole("textbox", { name: /^S\d/ })
        .evaluateAll((fields) =>
          fields
            .filter((field) => field.scrollWidth > field.clientWidth)
            .map(({ ariaLabel }) => ariaLabel),
        );
      expect(cut).toEqual([]);
      expect(await saveColour()).not.toBe(savedColour);

      await app.tap("Space evenly");
      if (isOffline)
        expect(
          intersect(
            await boxOf(page.getByRole("alert")),
            await boxOf(app.text(OFFLINE)),
          ),
        ).toBe(false);
      await app.tap("Map layers");
      await expect(app.radio("Terrain")).toBeInViewport({ ratio: 0.99 });

      await app.search("39.8, -104.9");
      await app.button("Set as tower centre").waitFor();
      await expect
        .poll(async () => {
          const found = await drawnMark(map, "[data-found]");
          return found && (await isMapAt(page, found));
        })
        .toBe(true);
    });
  }
}

test("a rough first tap keeps the tool for the next, and a tap on the pin goes to the compound", async ({
  app,
  context,
  fingers,
}) => {
  await app.start();
  await context.setOffline(true);
  await app.tap("New project");
  await expect(app.text("Search, use GPS or zoom in")).toBeVisible();
  await (await app.map()).locator(".world canvas").first().waitFor();
  await fingers.tap(await app.mapMiddle());
  await expect(app.text("Tap the base of the tower")).toBeVisible();
  const refined = moved(await app.pin(), 60, 50);
  await fingers.tap(refined);
  await expect(app.text("Tap the base of the tower")).toHaveCount(0);
  expectAt(await app.pin(), refined, 1);

  await fingers.tap(moved(refined, 0, -25));
  await expect((await app.map()).locator("[data-scale]")).toHaveText("N5 m");
});
