import { expect, type Page } from "@playwright/test";
import { meanBy } from "es-toolkit";
import type { ScreenRect } from "../../../../types/mapMessages";
import { hills, type Ground } from "../../../support/elevationGrids";
import { PORTRAIT } from "../../support/browser";
import { test as imageryTest } from "../../support/imageryPage";
import { put, viewOf } from "../../support/itemPixels";
import { test } from "../../support/mapPage";
import {
  CONTROLS,
  DENVER,
  intersect,
  layout,
  lookAt,
  MIDDLE,
  site,
} from "../../support/siteMessages";
import { serveTerrain } from "../../support/terrainPage";
import {
  contourLabels,
  intervalNote,
  pixelsIn,
} from "../../support/terrainPixels";

const HILLS = { name: "N39W105", ground: hills };
const NO_KEY = {
  type: "connectImagery",
  key: null,
  paid: false,
  online: true,
} as const;
const EAST = { x: 260, y: 420, width: 100, height: 100 };
const WEST = { ...EAST, x: 30 };

const tiles = (page: Page) => page.locator(".terrain canvas");
const shotOf = (page: Page, clip: ScreenRect) => page.screenshot({ clip });
const brightnessOf = async (page: Page, clip: ScreenRect) =>
  meanBy(await pixelsIn(page, clip), ({ brightness }) => brightness);

test("follows the files, the units and the theme, and leaves nothing behind", async ({
  page,
  map,
}) => {
  const terrain = await serveTerrain(page, map);
  await map.send(NO_KEY, layout(), lookAt(DENVER, 14));
  const [bareEast, bareWest] = [
    await shotOf(page, EAST),
    await shotOf(page, WEST),
  ];
  expect(page.workers()).toHaveLength(0);

  await terrain.setFiles(HILLS);
  await expect(intervalNote(page)).toHaveText(/^Contours every \d+ m$/);
  expect(await shotOf(page, EAST)).not.toEqual(bareEast);
  expect(await brightnessOf(page, EAST)).toBeGreaterThan(150);

  await map.send(layout({ units: "ft", dark: true }));
  await terrain.drawn();
  await expect(intervalNote(page)).toHaveText(/^Contours every \d+ ft$/);
  expect(await brightnessOf(page, EAST)).toBeLessThan(90);
  const view = viewOf(DENVER, 14);
  const labels = await contourLabels(page);
  expect(labels.length).toBeGreaterThan(3);
  for (const { value, middle } of labels)
    expect(
      Math.abs(value * 0.3048 - hills(view.placeAt(middle))!),
    ).toBeLessThan(15);

  const voidToTheEast: Ground = (point) =>
    point.lon > DENVER.lon ? null : hills(point);
  await map.send(layout());
  await terrain.setFiles({ ...HILLS, ground: voidToTheEast });
  expect(await shotOf(page, EAST)).toEqual(bareEast);
  expect(await shotOf(page, WEST)).not.toEqual(bareWest);

  await terrain.setFiles();
  expect(await shotOf(page, WEST)).toEqual(bareWest);
  await expect(intervalNote(page)).toHaveCount(0);
  await expect(page.locator(".contour-label")).toHaveCount(0);
  await expect.poll(() => page.workers()).toHaveLength(0);
});

test("heights are whole on the screen, and clear of each other, the controls and the site", async ({
  page,
  map,
}) => {
  const terrain = await serveTerrain(page, map);
  await map.send(NO_KEY, layout(), lookAt(DENVER, 15), site([20, 140, 260]));
  await terrain.setFiles(HILLS);

  const labels = (await contourLabels(page)).map(({ box }) => box);
  const others = await page
    .locator("[data-pin], [data-sector-label], .scale")
    .evaluateAll((all) =>
      all.map((each): ScreenRect => each.getBoundingClientRect().toJSON()),
    );
  expect(labels.length).toBeGreaterThan(4);
  for (const box of labels) {
    expect(
      Math.min(
        box.x,
        box.y,
        PORTRAIT.width - box.x - box.width,
        PORTRAIT.height - box.y - box.height,
      ),
    ).toBeGreaterThan(0);
    expect(
      [...labels, ...others, ...CONTROLS].filter((other) =>
        intersect(box, other),
      ),
    ).toEqual([box]);
  }

  const { middle } = (await contourLabels(page))[0]!;
  await map.send({
    type: "setOverlays",
    markers: put(viewOf(DENVER, 15).marker("m", middle)),
  });
  await expect
    .poll(async () => (await contourLabels(page)).map((label) => label.middle))
    .not.toContainEqual(middle);
});

test("a pinch only stretches the tiles, a pan paints more, and their number stays bounded", async ({
  page,
  map,
  fingers,
}) => {
  const terrain = await serveTerrain(page, map);
  const centre = { lat: 39.5, lon: -104.5 };
  await map.send(NO_KEY, lookAt(centre, 14));
  await terrain.setFiles({ ...HILLS, samples: 3601 });
  const requests = async () => (await map.received("needSamples")).length;
  // The tiles around the view follow those in it.
  await expect.poll(() => tiles(page).count()).toBeGreaterThan(15);
  await terrain.drawn();
  const [asked, painted] = [await requests(), await tiles(page).count()];
  // The file has 576 blocks.
  expect(asked).toBeLessThanOrEqual(20);

  const apart = (gap: number) =>
    [-gap, gap].map((side) => ({ x: MIDDLE.x + side / 2, y: MIDDLE.y }));
  await fingers.press(...apart(300));
  await fingers.slide(apart(80));
  expect([await requests(), await tiles(page).count()]).toEqual([
    asked,
    painted,
  ]);
  await fingers.lift();
  await expect.poll(requests).toBeGreaterThan(asked);
  await terrain.drawn();
  await expect(page.locator(".terrain .tile-pane")).toHaveCount(1);

  await map.send(lookAt(centre, 16));
  await terrain.drawn();
  await fingers.press({ x: 200, y: 800 });
  await fingers.slide([{ x: 200, y: 100 }]);
  await terrain.drawn();
  const bottom = await tiles(page).evaluateAll((all) =>
    Math.max(...all.map((tile) => tile.getBoundingClientRect().bottom)),
  );
  expect(bottom).toBeGreaterThan(PORTRAIT.height);
  await fingers.lift();
  expect(await tiles(page).count()).toBeLessThanOrEqual(35);

  await map.send(lookAt(centre, 7));
  await expect(tiles(page)).toHaveCount(0);
});

test("hidden terrain is painted unseen, and shows without more painting", async ({
  page,
  map,
}) => {
  await map.send(NO_KEY, layout(), lookAt(DENVER, 15));
  const bare = await shotOf(page, EAST);
  const terrain = await serveTerrain(page, map);
  await terrain.prepare(HILLS);
  expect(await tiles(page).count()).toBeGreaterThan(5);
  expect(await shotOf(page, EAST)).toEqual(bare);
  await expect(intervalNote(page)).toHaveCount(0);

  await page.workers()[0]!.evaluate("self.onmessage = null");
  await terrain.reveal();
  expect(await shotOf(page, EAST)).not.toEqual(bare);
  await expect(intervalNote(page)).toHaveCount(1);
  expect((await contourLabels(page)).length).toBeGreaterThan(3);
});

test("tells the app when a file cannot be read or painting throws, unless it is hidden", async ({
  page,
  map,
}) => {
  const terrain = await serveTerrain(page, map);
  const failures = async () => (await map.received("failed")).length;
  await map.send(NO_KEY, layout(), lookAt(DENVER, 15));
  await terrain.prepare({
    ...HILLS,
    ground: () => {
      throw new Error("Unreadable");
    },
  });
  expect(await failures()).toBe(0);
  await terrain.reveal();
  await terrain.drawn();
  expect(await failures()).toBe(1);

  await terrain.setFiles(HILLS);
  await expect(intervalNote(page)).toHaveCount(1);
  await expect.poll(() => page.workers()).toHaveLength(1);
  await page.workers()[0]!.evaluate("self.ImageData = null");
  await map.send(lookAt(DENVER, 16));
  await terrain.drawn();
  expect(await failures()).toBe(2);
  await expect(tiles(page)).toHaveCount(0);
});

imageryTest(
  "lets the streets through, keeps off their credits, and stands alone once they fail",
  async ({ page, open }) => {
    const map = await open({ centre: DENVER, zoom: 16, layer: "terrain" });
    const terrain = await serveTerrain(page, map);
    await map.expectState("shown", "yandex#map");
    const credits = {
      x: 0,
      y: PORTRAIT.height - 36,
      width: PORTRAIT.width,
      height: 36,
    };
    const bareCredits = await shotOf(page, credits);
    const opacities = () =>
      tiles(page)
        .first()
        .evaluate((tile: HTMLCanvasElement) => {
          const context = new OffscreenCanvas(8, 8).getContext("2d")!;
          context.drawImage(tile, 0, 0, 8, 8);
          return [
            ...context
              .getImageData(0, 0, 8, 8)
              .data.filter((_, index) => index % 4 === 3),
          ];
        });

    await terrain.setFiles(HILLS);
    expect(meanBy(await opacities(), Number)).toBeLessThan(100);
    expect(await shotOf(page, credits)).toEqual(bareCredits);

    await map.connect({ online: false });
    await terrain.drawn();
    expect(Math.min(...(await opacities()))).toBe(255);
  },
);
