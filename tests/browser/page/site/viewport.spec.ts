import { expect, type Page } from "@playwright/test";
import { SECTOR_LABELS } from "../../../../types/project";
import { LANDSCAPE, PORTRAIT } from "../../support/browser";
import { drawnWedge, pinTip } from "../../support/drawnSite";
import { test } from "../../support/mapPage";
import {
  boxAt,
  CONTROLS,
  FIT,
  zoomBy,
  DENVER,
  expectAt,
  intersect,
  lookAt,
  MIDDLE,
  moved,
  nextFrame,
  projectionOf,
  site,
  layout,
  viewOf,
} from "../../support/siteMessages";

async function isSiteInTheClear(page: Page) {
  const wedges = await Promise.all(
    SECTOR_LABELS.map((label) => drawnWedge(page, label)),
  );
  return wedges
    .flat()
    .every(
      ({ x, y }) =>
        x > 0 &&
        x < 390 &&
        y > 44 &&
        y < 788 &&
        !CONTROLS.some((control) =>
          intersect(control, { x, y, width: 1, height: 1 }),
        ),
    );
}

test("fitSite, straight after ready, takes the deepest zoom that clears the controls", async ({
  page,
  map,
}) => {
  for (const lengthM of [10, 500, 700, 20_000]) {
    await map.send(layout(), site([20, 145, 262.5], { lengthM }), FIT);
    await expect(page.locator("[data-sector-wedge]")).toHaveCount(3);
    expect(await isSiteInTheClear(page)).toBe(true);
    if ((await viewOf(map)).canZoomIn) {
      await map.send(zoomBy(1));
      expect(await isSiteInTheClear(page)).toBe(false);
    }
  }
});

test("fitSite shows a pin alone at site scale, clear of a panel", async ({
  page,
  map,
}) => {
  await map.send(layout(), site([]), FIT);
  expect((await viewOf(map)).zoom).toBe(17);
  expectAt(await pinTip(page), MIDDLE, 1);
  await map.send(
    layout({ covered: [{ x: 0, y: 350, width: 390, height: 494 }] }),
    FIT,
  );
  expect((await pinTip(page))!.y).toBeLessThan(330);
});

test("fitSite waits for a map that has no size yet", async ({ page, map }) => {
  await page.evaluate(
    "document.body.style.cssText = 'position: relative; height: 0'",
  );
  await map.send(layout(), site([20, 145, 262.5]), FIT);
  await page.evaluate("document.body.style.cssText = ''");
  await expect
    .poll(() => map.latest("viewChanged"))
    .toMatchObject({ view: { zoom: 15 } });
  expect(await isSiteInTheClear(page)).toBe(true);
});

test("the centre survives rotation and a panel's moves", async ({
  page,
  map,
}) => {
  await map.send(lookAt(DENVER, 18), site([]));
  for (const size of [
    LANDSCAPE,
    { width: 390, height: 517 },
    { width: 321, height: 300 },
    PORTRAIT,
  ]) {
    await page.setViewportSize(size);
    await nextFrame(page);
    expectAt(
      await pinTip(page),
      { x: size.width / 2, y: size.height / 2 },
      1.5,
    );
  }
  await expect
    .poll(async () => (await map.received("viewChanged")).length)
    .toBeGreaterThan(1);
  expectAt((await projectionOf(map))(DENVER), MIDDLE, 0.75);
});

test("a pinch lands on a whole zoom with its target still between the fingers", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(lookAt(DENVER, 15), site([]));
  await fingers.drag({ x: 100, y: 600 }, { x: 160, y: 330 });
  const tip = (await pinTip(page))!;
  await fingers.pinch(tip, 80, 210);
  expect((await viewOf(map)).zoom).toBe(16);
  expectAt(await pinTip(page), tip, 1);
});

test("the grid pans and stretches with the ground, in the theme's grey", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(lookAt(DENVER, 15), site([]));
  const cellsToPin = async () => {
    const [tip, pane] = [(await pinTip(page))!, (await boxAt(page, ".grid"))!];
    const cell = (64 * pane.width) / (390 + 64);
    return [((tip.x - pane.x) / cell) % 1, ((tip.y - pane.y) / cell) % 1].map(
      (share) => share.toFixed(2),
    );
  };
  const before = await cellsToPin();
  await fingers.drag({ x: 100, y: 600 }, { x: 137, y: 509 });
  expect(await cellsToPin()).toEqual(before);
  await fingers.press({ x: 100, y: 600 }, { x: 200, y: 600 });
  await fingers.slide([
    { x: 85, y: 600 },
    { x: 215, y: 600 },
  ]);
  await nextFrame(page);
  expect(await cellsToPin()).toEqual(before);

  await map.send(layout({ dark: true }));
  await expect(page.locator("body")).toHaveCSS(
    "background-color",
    "rgb(58, 63, 67)",
  );
});

test("the camera stays within the world and its zooms", async ({
  map,
  fingers,
}) => {
  await map.send(lookAt({ lat: -90, lon: 0 }, 30));
  expect(await viewOf(map)).toMatchObject({
    zoom: 21,
    canZoomIn: false,
    canZoomOut: true,
  });
  await map.send(zoomBy(-40));
  expect(await viewOf(map)).toMatchObject({
    zoom: 2,
    canZoomIn: true,
    canZoomOut: false,
  });
  await fingers.drag(MIDDLE, moved(MIDDLE, 0, -300));
  expect((await viewOf(map)).centre.lat).toBeCloseTo(-85, 1);
});

test("a move from the app ends a pan that is under way", async ({
  map,
  fingers,
}) => {
  await map.send(lookAt({ lat: 10, lon: 10 }, 15));
  await fingers.press(MIDDLE);
  await fingers.slide([moved(MIDDLE, 100, 0)]);
  await map.send(lookAt(DENVER, 17));
  await fingers.slide([moved(MIDDLE, 120, 0)]);
  await fingers.lift();
  expectAt((await projectionOf(map))(DENVER), MIDDLE, 0.75);
});
