import { expect } from "@playwright/test";
import {
  crowdOverlays,
  SITE_CENTRE,
} from "../../../../bench/support/crowdedSite";
import { test } from "../../support/mapPage";
import {
  inkNear,
  MIDDLE,
  missAt,
  put,
  square,
  viewOf,
} from "../../support/itemPixels";

const CORNERS = [
  { x: 30.3, y: 40.6 },
  { x: 359.5, y: 41.2 },
  { x: 31.7, y: 700.4 },
  { x: 358.1, y: 699.9 },
];
const apart = (gap: number) =>
  [-1, 1].map((side) => ({ x: MIDDLE.x + (side * gap) / 2, y: MIDDLE.y }));

for (const [name, centre, zoom] of [
  ["at zoom 21", SITE_CENTRE, 21],
  ["at 75° N", { lat: 75, lon: 20 }, 14],
  ["across the antimeridian", { lat: -16.8, lon: 179.9999 }, 17],
  ["on a view of the world", { lat: 0, lon: -170 }, 3],
] as const) {
  test(`markers stand on their places ${name}`, async ({ page, map }) => {
    const view = viewOf(centre, zoom);
    const markers = put(...CORNERS.map((at, n) => view.marker(`${n}`, at)));
    await map.send(view.show, { type: "setOverlays", markers });
    // Coasts are dark too.
    await page.locator(".world").evaluate((world) => world.remove());
    for (const at of CORNERS) expect(await missAt(page, at)).toBeLessThan(1);
  });
}

test("a long pan shows what it uncovers, with the finger still down", async ({
  page,
  map,
  fingers,
}) => {
  const view = viewOf(SITE_CENTRE, 18);
  const markers = put(view.marker("far", { x: -200, y: -600 }));
  await map.send(view.show, { type: "setOverlays", markers });
  await fingers.press({ x: 20, y: 40 });
  await fingers.slide([{ x: 370, y: 740 }]);
  expect(await missAt(page, { x: 150, y: 100 })).toBeLessThan(2);
  await fingers.lift();
  expect(await missAt(page, { x: 150, y: 100 })).toBeLessThan(1);
});

for (const [way, fromGap, toGap] of [
  ["in", 40, 350],
  ["out", 340, 60],
  ["a little", 200, 270],
] as const) {
  test(`a pinch ${way} keeps markers in place, in view and near their size`, async ({
    page,
    map,
    fingers,
  }) => {
    // The camera starts on a whole pixel. A start between two would be magnified by the pinch.
    const view = viewOf({ lat: 0, lon: -90 }, 17);
    const scale = toGap / fromGap;
    const markers = CORNERS.map(({ x, y }, n) =>
      view.marker(`${n}`, {
        x: MIDDLE.x + (x - MIDDLE.x) / scale,
        y: MIDDLE.y + (y - MIDDLE.y) / scale,
      }),
    );
    await map.send(view.show, {
      type: "setOverlays",
      markers: put(...markers),
    });
    await fingers.press(...apart(fromGap));
    await fingers.slide(apart(toGap));
    await expect.poll(() => missAt(page, CORNERS[0]!)).toBeLessThan(2);
    for (const at of CORNERS) expect(await missAt(page, at)).toBeLessThan(2);
    const { width } = (await inkNear(page, "casing", CORNERS[0]!))!;
    expect(width).toBeGreaterThan(16);
    expect(width).toBeLessThan(41);
  });
}

test("an edge is exact at zoom 21, though its corners are kilometres away", async ({
  page,
  map,
}) => {
  const view = viewOf(SITE_CENTRE, 21);
  const far = 400_000;
  const corners = [
    { x: MIDDLE.x - far, y: MIDDLE.y - far },
    { x: MIDDLE.x + far, y: MIDDLE.y + far },
    { x: MIDDLE.x - far, y: MIDDLE.y + far },
  ];
  const footprints = put(view.footprint("vast", corners, true));
  await map.send(view.show, { type: "setOverlays", footprints });
  // The edge cuts the same triangle off this square only if it runs where it should.
  const inside = await inkNear(page, "casing", { x: 205, y: 412 }, 20);
  expect(Math.abs(inside!.x - 196.5)).toBeLessThan(1);
  expect(await inkNear(page, "highlight", { x: 60, y: 650 })).not.toBeNull();
  expect(await inkNear(page, "highlight", { x: 330, y: 200 })).toBeNull();
  // Where the outline is cut to fit a canvas, no false edge shows.
  expect(await inkNear(page, "casing", { x: 135, y: 640 }, 135)).toBeNull();
});

test("a footprint of 10,000 corners is drawn true", async ({ page, map }) => {
  const view = viewOf(SITE_CENTRE, 21);
  const ring = Array.from({ length: 10_000 }, (_, n) => ({
    x: MIDDLE.x + 100 * Math.cos((n * Math.PI) / 5000),
    y: MIDDLE.y + 100 * Math.sin((n * Math.PI) / 5000),
  }));
  const footprints = put(view.footprint("ring", ring));
  await map.send(view.show, { type: "setOverlays", footprints });
  expect(await missAt(page, MIDDLE, 110)).toBeLessThan(1);
  const { width } = (await inkNear(page, "casing", MIDDLE, 110))!;
  expect(Math.abs(width - 204.5)).toBeLessThan(1);
});

test("a footprint on the antimeridian stays in one piece", async ({
  page,
  map,
}) => {
  const view = viewOf({ lat: -16.8, lon: -180 }, 18);
  const footprints = put(view.footprint("hut", square(MIDDLE, 40), true));
  await map.send(view.show, { type: "setOverlays", footprints });
  expect(await missAt(page, MIDDLE, 70)).toBeLessThan(1);
  const { width } = (await inkNear(page, "highlight", MIDDLE, 70))!;
  expect(Math.abs(width - 82)).toBeLessThan(1.5);
});

test.describe("at pixel ratio 3", () => {
  test.use({ deviceScaleFactor: 3 });

  test("gestures reuse their canvases, which stay under 80 MB", async ({
    page,
    map,
    fingers,
  }) => {
    await page.evaluate(`window.painted = new Set();
      const { prototype } = ImageBitmapRenderingContext;
      const show = prototype.transferFromImageBitmap;
      prototype.transferFromImageBitmap = function (bitmap) {
        painted.add(this.canvas);
        show.call(this, bitmap);
      }; 0`);
    await map.send(viewOf(SITE_CENTRE, 18).show, {
      type: "setOverlays",
      ...crowdOverlays(),
    });
    for (let turn = 0; turn < 2; turn++) {
      await fingers.pinch(MIDDLE, 320, 80);
      await fingers.pinch(MIDDLE, 80, 320);
      await fingers.drag({ x: 200, y: 200 }, { x: 200, y: 600 });
    }
    const bytes: number = await page.evaluate(
      "[...painted].reduce((sum, { width, height }) => sum + 4 * width * height, 0)",
    );
    expect(bytes).toBeGreaterThan(20e6);
    expect(bytes).toBeLessThan(80e6);
  });
});
