import { expect } from "@playwright/test";
import {
  TIMEOUT_MS,
  RETRY_DELAYS_MS,
} from "../../../../map-page/imagery/timeouts";
import { test } from "../../support/imageryPage";

const SATELLITE = "yandex#satellite";
const FIRST_RETRY_MS = RETRY_DELAYS_MS[0]!;
const TILES = "[data-yandex-type] canvas";

test("with no key nothing is requested, and the map still takes taps", async ({
  open,
  page,
  fingers,
}) => {
  const hosts = new Set<string>();
  page.on("request", (request) => hosts.add(new URL(request.url()).host));
  const map = await open({ connection: { key: null } });
  await fingers.tap({ x: 100, y: 300 });
  await expect.poll(() => map.received("mapTap")).toHaveLength(1);
  await map.connect({ key: null });
  expect(await map.states()).toEqual(["noKey"]);
  expect([...hosts]).toEqual(["127.0.0.1"]);
});

test("a start offline tries the script once, and recovers on reconnecting", async ({
  open,
}) => {
  const map = await open({ connection: { online: false }, fakeClock: true });
  await expect.poll(map.yandex.scriptRequests).toHaveLength(1);
  await map.wait(3_600_000);
  await map.expectState("unavailable", null);
  expect(map.yandex.scriptRequests()).toHaveLength(1);
  await map.connect();
  await map.expectState("shown", SATELLITE);
  expect(map.yandex.scriptLoads()).toBe(1);
});

test("a cached script starts offline, and its tiles come on reconnecting", async ({
  open,
  page,
}) => {
  const map = await open({ scriptCached: true, connection: { online: false } });
  await expect(page.locator("[data-yandex-credits]")).toBeVisible();
  expect(await map.states()).toEqual(["unavailable"]);
  await map.connect();
  await map.expectState("shown", SATELLITE);
  expect(map.yandex.scriptRequests()).toHaveLength(1);
});

test("loaded imagery stays in view offline, and the gaps fill on reconnecting", async ({
  open,
  page,
  fingers,
}) => {
  const map = await open();
  const isCovered = (y: number) =>
    page
      .locator(TILES)
      .evaluateAll(
        (tiles, row) =>
          tiles
            .map((tile) => tile.getBoundingClientRect())
            .some(({ top, bottom }) => top <= row && row < bottom),
        y,
      );
  await expect.poll(() => isCovered(300)).toBe(true);
  await map.connect({ online: false });
  await fingers.drag({ x: 200, y: 200 }, { x: 200, y: 650 });
  await map.expectState("unavailable", SATELLITE);
  expect([await isCovered(10), await isCovered(750)]).toEqual([false, true]);

  await map.connect();
  await expect.poll(() => isCovered(10)).toBe(true);
  await map.expectState("shown", SATELLITE);
  expect(map.yandex.scriptRequests()).toHaveLength(1);
});

test("a return to the foreground leaves working imagery alone", async ({
  open,
  page,
}) => {
  const map = await open();
  await map.expectState("shown", SATELLITE);
  const tile = await page.locator(TILES).first().elementHandle();
  const before = await map.states();
  await map.connect();
  expect(await tile!.evaluate(({ isConnected }) => isConnected)).toBe(true);
  expect(await map.states()).toEqual(before);
  expect(map.yandex.scriptRequests()).toHaveLength(1);
});

for (const mode of ["tilesFail", "tilesHang", "layerHangs"] as const) {
  test(`${mode} is reported, and mended by itself`, async ({ open, page }) => {
    const map = await open({ mode, fakeClock: true });
    const type = mode === "layerHangs" ? "yandex#map" : SATELLITE;
    await page
      .locator(`[data-yandex-type="${type}"]`)
      .waitFor({ state: "attached" });
    await map.expectState("loading", null);
    await map.wait(Math.max(TIMEOUT_MS.tile, TIMEOUT_MS.mapType));
    if (mode !== "layerHangs") {
      await page
        .locator(`[data-yandex-type="yandex#map"]`)
        .waitFor({ state: "attached" });
      expect(await map.states()).not.toContain("unavailable");
      await map.wait(TIMEOUT_MS.tile);
    }
    await map.expectState("unavailable", null);
    await map.yandex.setMode("working");
    await map.wait(FIRST_RETRY_MS + RETRY_DELAYS_MS[1]!);
    await map.expectState("shown", SATELLITE);
    expect(map.yandex.scriptRequests()).toHaveLength(1);
  });
}

test("a layer whose tiles alone fail gives way to Street, until it is asked for again", async ({
  open,
  page,
}) => {
  const map = await open({ mode: "layerTilesFail", fakeClock: true });
  await page
    .locator(`[data-yandex-type="${SATELLITE}"]`)
    .waitFor({ state: "attached" });
  await map.wait(TIMEOUT_MS.tile);
  await map.expectState("layerRefused", "yandex#map");
  expect(await map.states()).not.toContain("unavailable");
  await map.yandex.setMode("working");
  await map.send({ type: "setLayer", layer: "satellite" });
  await map.expectState("shown", SATELLITE);
});

for (const mode of ["layerRefused", "layerThrows"] as const) {
  test(`${mode} shows Street, and the choice returns once it is allowed`, async ({
    open,
  }) => {
    const map = await open({ mode, layer: "hybrid" });
    await map.expectState("layerRefused", "yandex#map");
    await map.send({ type: "setLayer", layer: "street" });
    await map.expectState("shown", "yandex#map");
    await map.send({ type: "setLayer", layer: "satellite" });
    await map.expectState("layerRefused", "yandex#map");
    await map.yandex.setMode("working");
    await map.connect();
    await map.expectState("shown", SATELLITE);
    expect(map.yandex.scriptRequests()).toHaveLength(1);
  });
}

test("imagery at the wrong scale is never shown", async ({ open }) => {
  const map = await open({ mode: "wrongZoom" });
  await map.expectState("outOfStep", null);
  expect(await map.states()).not.toContain("shown");
  await map.yandex.setMode("working");
  await map.connect();
  await map.expectState("shown", SATELLITE);
  expect((await map.view()).zoom).toBe(17);
});

test("imagery that stops following is hidden, then replaced", async ({
  open,
  fingers,
}) => {
  const map = await open({ fakeClock: true });
  await map.expectState("shown", SATELLITE);
  await map.yandex.setMode("frozen");
  await fingers.drag({ x: 200, y: 300 }, { x: 120, y: 500 });
  await map.wait(TIMEOUT_MS.move);
  await map.expectState("outOfStep", null);
  await map.yandex.setMode("working");
  await map.wait(FIRST_RETRY_MS);
  await map.expectState("shown", SATELLITE);
});
