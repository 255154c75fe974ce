import { expect, type Page } from "@playwright/test";
import type { ToPage } from "../../../../types/mapMessages";
import { wrap180 } from "../../../../utils/geo/angles";
import { destination } from "../../../../utils/geo/geodesy";
import {
  drawnAzimuth,
  drawnLine,
  drawnPoints,
  pinTip,
  screenDirection,
} from "../../support/drawnSite";
import type { Point } from "../../support/fingers";
import { test } from "../../support/mapPage";
import { worldPixels } from "../../support/mercator";
import {
  DENVER,
  expectAt,
  gap,
  gapToLine,
  lookAt,
  MIDDLE,
  moved,
  nextFrame,
  projectionOf,
  site,
  viewOf,
} from "../../support/siteMessages";

/** S1's vertices after each message, in one trip to the page. */
const linesAfter = (page: Page, messages: ToPage[]) =>
  page.evaluate(
    (texts) =>
      texts.map((data) => {
        window.dispatchEvent(new MessageEvent("message", { data }));
        const { points } = document.querySelector<SVGPolylineElement>(
          "[data-sector-line=S1]",
        )!;
        return Array.from(points, ({ x, y }) => ({ x, y }));
      }),
    messages.map((message) => JSON.stringify(message)),
  );

test("a 500 m line is within 0.05° of the exact projection at every azimuth and zoom", async ({
  page,
  map,
}) => {
  const azimuths = Array.from(
    { length: 360 },
    (_, whole) => whole + (whole % 10) / 10,
  );
  let worst = 0;
  for (const centre of [
    DENVER,
    { lat: -33.8688, lon: 151.2093 },
    { lat: 75, lon: 20 },
  ]) {
    for (let zoom = 14; zoom <= 21; zoom++) {
      await map.send(lookAt(centre, zoom));
      const lines = await linesAfter(
        page,
        azimuths.map((azimuth) => site([azimuth], { centre })),
      );
      const tower = worldPixels(centre, zoom);
      lines.forEach(([start, ...vertices], index) => {
        const at = (metres: number) =>
          worldPixels(destination(centre, azimuths[index]!, metres), zoom);
        const metresPerPixel = 500 / gap(tower, at(500));
        if (vertices.length === 0) worst = Infinity;
        for (const vertex of vertices) {
          const exact = screenDirection(
            tower,
            at(gap(start!, vertex) * metresPerPixel),
          );
          worst = Math.max(
            worst,
            Math.abs(wrap180(screenDirection(start!, vertex) - exact)),
          );
        }
      });
    }
  }
  test
    .info()
    .annotations.push({ type: "worst error", description: `${worst}°` });
  expect(worst).toBeLessThanOrEqual(0.05);
});

for (const lat of [0.05, 60, 75]) {
  test(`a 20 km line, its wedge and its dashes are exact at the deepest zoom, at ${lat}° N`, async ({
    page,
    map,
  }) => {
    const centre = { lat, lon: 10 };
    await map.send(site([100], { centre, lengthM: 20_000, selected: "S1" }));
    for (const [shape, azimuth, metres] of [
      ["line", 100, 7_321],
      ["line", 100, 19_990],
      ["extension", 100, 43_210],
      ["wedge", 67.5, 12_345],
      ["wedge", 111.1, 20_000],
    ] as const) {
      const landmark = destination(centre, azimuth, metres);
      await map.send(lookAt(landmark, 21));
      const drawn = await drawnPoints(page, `[data-sector-${shape}=S1]`);
      const place = (await projectionOf(map))(landmark);
      expect(gapToLine(place, [...drawn, drawn[0]!])).toBeLessThan(0.25);
      expect(drawn.length).toBeLessThan(30);
    }
  });
}

test("lines stay whole and true in mid-pinch", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(lookAt(DENVER, 17), site([90], { lengthM: 20_000 }));
  await fingers.press(moved(MIDDLE, -150, 0), moved(MIDDLE, 150, 0));
  await fingers.slide([moved(MIDDLE, -30, 0), moved(MIDDLE, 30, 0)]);
  await nextFrame(page);
  expect((await viewOf(map)).zoom).toBe(17);
  const line = await drawnLine(page, "S1");
  expectAt(line[0], (await pinTip(page))!);
  expect(line.at(-1)!.x).toBeGreaterThanOrEqual(390);
  expect(await drawnAzimuth(page, "S1")).toBeCloseTo(90, 1);
});

test("lines stay whole and on their ground, and labels in view, all through a long pan", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(lookAt(DENVER, 17), site([0], { lengthM: 20_000 }));
  const { x } = (await pinTip(page))!;
  await fingers.press({ x: 100, y: 20 });
  for (const down of [20, 170, 190, 500, 800]) {
    await fingers.slide([{ x: 100 + down / 10, y: 20 + down }], 1);
    await nextFrame(page);
    const end = (await drawnLine(page, "S1")).at(-1)!;
    expect(end.x).toBeCloseTo(x + down / 10, 1);
    expect(end.y).toBeLessThan(0);
    await expect(page.locator("[data-sector-label=S1]")).toBeInViewport({
      ratio: 1,
    });
  }
});

test("a line pointing north passes over the pin", async ({ page, map }) => {
  await map.send(lookAt(DENVER, 16), site([0]));
  await page.addStyleTag({
    content:
      ".site-svg * { pointer-events: painted } .leaflet-container { pointer-events: none }",
  });
  const topmost = (point: Point) =>
    page.evaluate(({ x, y }) => {
      const part = document
        .elementFromPoint(x, y)
        ?.closest("[data-pin], [data-sector-line]");
      return part?.getAttributeNames().find((name) => name.startsWith("data-"));
    }, point);
  const tip = (await pinTip(page))!;
  expect(await topmost(moved(tip, 0, -28))).toBe("data-sector-line");
  expect(await topmost(moved(tip, 9, -28))).toBe("data-pin");
});

test("the wedge's fill fades on zooming in, and its outline stays", async ({
  page,
  map,
}) => {
  const tints = [];
  for (const zoom of [15, 17, 19]) {
    await map.send(lookAt(DENVER, zoom), site([90]));
    tints.push(
      Number(
        await page
          .locator("[data-sector-wedge=S1]")
          .getAttribute("fill-opacity"),
      ),
    );
  }
  expect(tints[0]).toBeGreaterThan(tints[1]!);
  expect(tints[1]).toBeGreaterThan(0);
  expect(tints[2]).toBe(0);
});

test("only the selected sector continues to the screen's edge", async ({
  page,
  map,
}) => {
  await map.send(lookAt(DENVER, 14), site([0, 270], { selected: "S2" }));
  await expect(page.locator("[data-sector-extension]")).toHaveCount(1);
  const extension = await drawnPoints(page, "[data-sector-extension=S2]");
  expectAt(extension[0], (await drawnLine(page, "S2")).at(-1)!);
  expect(extension.at(-1)!.x).toBeLessThanOrEqual(0);
});

test("what the site no longer has is no longer drawn", async ({
  page,
  map,
}) => {
  const parts = page.locator(
    "[data-pin], [data-sector-line], [data-sector-wedge], [data-sector-label], [data-sector-handle]",
  );
  await map.send(lookAt(DENVER, 15), site([0, 120, 240], { selected: "S3" }));
  await expect(parts).toHaveCount(11);
  await map.send(site([0], { beamwidthDeg: null, selected: "S3" }));
  await expect(parts).toHaveCount(3);
  await map.send({ type: "setOverlays", found: null });
  await expect(parts).toHaveCount(3);
  await map.send({ type: "setOverlays", site: null });
  await expect(parts).toHaveCount(0);
  const polar = { lat: 89.99, lon: 0 };
  await map.send(site([0], { centre: polar }), { type: "fitSite" });
  await expect(parts).toHaveCount(0);
  expect((await viewOf(map)).centre.lat).toBeCloseTo(85, 3);
});
