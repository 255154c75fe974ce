import { expect } from "@playwright/test";
import { drawnLine } from "../../support/drawnSite";
import { openMapPage, test } from "../../support/mapPage";
import {
  DENVER,
  expectAt,
  lookAt,
  MIDDLE,
  middleAt,
  moved,
  projectionOf,
  site,
  viewOf,
} from "../../support/siteMessages";

for (const platform of ["ios", "android"] as const) {
  test(`the page answers each message once, sent the ${platform} way`, async ({
    page,
  }) => {
    const map = await openMapPage(page, platform);
    await map.send(lookAt(DENVER, 15), site([120]), {
      type: "zoomBy",
      levels: 1,
    });
    await expect(page.locator("[data-sector-label=S1]")).toHaveText(
      "S1 120.0°",
    );
    const views = await map.received("viewChanged");
    expect(views.map(({ view }) => view.zoom)).toEqual([15, 16]);
  });
}

test("quick taps all arrive at their places, a double tap arrives once, and none zooms", async ({
  map,
  fingers,
}) => {
  await map.send(lookAt({ lat: 55.78, lon: 37.55 }, 18));
  const taps = [
    MIDDLE,
    moved(MIDDLE, 32, 0),
    moved(MIDDLE, 32, 32),
    { x: 3, y: 3 },
    { x: 386, y: 840 },
  ];
  await fingers.tapInTurn([MIDDLE, moved(MIDDLE, 6, 4), ...taps], 50);
  const received = await map.received("mapTap");
  expect(received).toHaveLength(taps.length);
  const project = await projectionOf(map);
  received.forEach(({ point }, index) =>
    expectAt(project(point), taps[index]!),
  );
  expect(received[0]!.point.lat).toBeCloseTo(55.78, 4);
  expect((await viewOf(map)).zoom).toBe(18);
});

test("a slow, wobbly tap is a tap, and a pan or a pinch is not", async ({
  map,
  fingers,
}) => {
  await map.send(lookAt(DENVER, 15));
  await fingers.drag(MIDDLE, moved(MIDDLE, 4, 4));
  await fingers.hold(MIDDLE);
  expect(await map.received("mapTap")).toHaveLength(2);
  expect(await map.received("viewChanged")).toHaveLength(1);
  await fingers.drag(MIDDLE, moved(MIDDLE, 40, 0));
  await fingers.pinch(MIDDLE, 80, 160);
  expect(await map.received("mapTap")).toHaveLength(2);
});

test("a tap names the line or label under the finger", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(lookAt(DENVER, 15), site([0, 120, 240]));
  const taps = [
    moved((await drawnLine(page, "S1")).at(-1)!, -18, 10),
    await middleAt(page, "[data-sector-label=S3]"),
    MIDDLE,
    { x: 40, y: 100 },
  ];
  for (const tap of taps) await fingers.tap(tap);
  const received = await map.received("mapTap");
  expect(received.map(({ sector }) => sector)).toEqual([
    "S1",
    "S3",
    null,
    null,
  ]);
});

test("taps and bounds past the antimeridian stay within ±180°", async ({
  map,
  fingers,
}) => {
  await map.send(lookAt({ lat: -16.8, lon: 179.999 }, 12));
  await fingers.drag(MIDDLE, moved(MIDDLE, -60, 0));
  await fingers.tap(moved(MIDDLE, 100, 0));
  const { centre, bounds } = await viewOf(map);
  expect(centre.lon).toBeCloseTo(-179.98, 2);
  expect(bounds.west).toBeCloseTo(179.95, 2);
  expect(bounds.east).toBeCloseTo(-179.91, 2);
  expect((await map.latest("mapTap"))!.point.lon).toBeCloseTo(-179.946, 3);
});
