import { expect } from "@playwright/test";
import { pinTip } from "../../support/drawnSite";
import { MOSCOW, test } from "../../support/imageryPage";
import { SPARSE_ZOOM } from "../../../doubles/yandex/settings";

const MIDDLE = { x: 195, y: 422 };
const TROMSO_NORTH = { lat: 70.66, lon: 23.68 };

test("each layer reaches Yandex as its type, with one script load and the same view", async ({
  open,
}) => {
  const map = await open();
  await map.expectState("shown", "yandex#satellite");
  const before = await map.view();
  for (const [layer, type] of [
    ["street", "yandex#map"],
    ["hybrid", "yandex#hybrid"],
    ["terrain", "yandex#map"],
    ["satellite", "yandex#satellite"],
  ] as const) {
    await map.send({ type: "setLayer", layer });
    await map.expectState("shown", type);
  }
  expect(await map.view()).toEqual(before);
  expect(map.yandex.scriptRequests().map(String)).toEqual([
    "https://api-maps.yandex.ru/2.1/?apikey=stand-in-key&lang=en_US&coordorder=latlong",
  ]);
  const states = await map.states();
  expect(states.filter((state, i) => state === states[i - 1])).toEqual([]);
});

test("a paid key goes to the paid host, and stays one parameter", async ({
  open,
}) => {
  const map = await open({ connection: { paid: true, key: "a&lang=ru #b" } });
  await map.expectState("shown", "yandex#satellite");
  const [url] = map.yandex.scriptRequests();
  expect(url?.host).toBe("enterprise.api-maps.yandex.ru");
  expect(url?.searchParams.get("apikey")).toBe("a&lang=ru #b");
});

test("rapid switching ends on the last choice, though an earlier one is slower", async ({
  open,
  page,
}) => {
  const map = await open({
    switchMs: { "yandex#hybrid": 400 },
    fakeClock: true,
  });
  await map.expectState("shown", "yandex#satellite");
  await map.send(
    { type: "setLayer", layer: "hybrid" },
    { type: "setLayer", layer: "satellite" },
    { type: "setLayer", layer: "street" },
  );
  await page.clock.runFor(500);
  await map.expectState("shown", "yandex#map");
});

test("a switch leaves a pin drag under way", async ({
  open,
  page,
  fingers,
}) => {
  const map = await open();
  await map.send({
    type: "setOverlays",
    site: { centre: MOSCOW, sectors: [], selected: null, locked: false },
  });
  await fingers.press({ x: 195, y: 400 });
  await fingers.slide([{ x: 235, y: 400 }]);
  await map.send({ type: "setLayer", layer: "hybrid" });
  await map.expectState("shown", "yandex#hybrid");
  const halfWay = (await pinTip(page))!;
  await fingers.slide([{ x: 295, y: 400 }]);
  await fingers.lift();
  expect((await pinTip(page))!.x - halfWay.x).toBeCloseTo(60, 0);
  expect((await map.latest("pinDrag"))?.phase).toBe("end");
});

test("a pinch stops at the layer's deepest level", async ({
  open,
  fingers,
}) => {
  const map = await open({ zoom: 18 });
  await map.expectState("shown", "yandex#satellite");
  await fingers.pinch(MIDDLE, 40, 340);
  await expect.poll(map.view).toMatchObject({ zoom: 19, canZoomIn: true });

  await map.send({ type: "setLayer", layer: "street" });
  await map.expectState("shown", "yandex#map");
  await fingers.pinch(MIDDLE, 40, 340);
  await expect.poll(map.view).toMatchObject({ zoom: 21 });
  await map.expectState("shown", "yandex#map");
});

test("a jump stops at the deepest level of the place that it reaches", async ({
  open,
}) => {
  const map = await open();
  await map.expectState("shown", "yandex#satellite");
  const jump = { type: "setCenter", zoom: 17, exact: false } as const;
  await map.send({ ...jump, centre: TROMSO_NORTH });
  await expect.poll(map.view).toMatchObject({ zoom: SPARSE_ZOOM });
  await map.expectState("shown", "yandex#satellite");
  await map.send({ ...jump, centre: { lat: 41.88, lon: -87.63 } });
  await map.expectState("shown", "yandex#satellite");
  expect((await map.view()).zoom).toBe(17);
  expect(await map.states()).not.toContain("outOfStep");
});

test("a switch that finds the view too deep keeps the zoom, and either way out works", async ({
  open,
  fingers,
}) => {
  const map = await open({ layer: "street", zoom: 21 });
  await map.expectState("shown", "yandex#map");
  await map.send({ type: "setLayer", layer: "hybrid" });
  await map.expectState("tooDeep", null);
  await fingers.drag(MIDDLE, { x: 100, y: 300 });
  expect((await map.statuses()).at(-1)).toEqual({
    state: "tooDeep",
    deepestZoom: 19,
  });
  expect((await map.view()).zoom).toBe(21);

  await map.send({ type: "setLayer", layer: "street" });
  await map.expectState("shown", "yandex#map");
  await map.send({ type: "setLayer", layer: "hybrid" });
  await map.expectState("tooDeep", null);
  await map.send({ type: "setCenter", centre: MOSCOW, zoom: 19, exact: true });
  await map.expectState("shown", "yandex#hybrid");
  expect(await map.states()).not.toContain("outOfStep");
});

test("the bare grid goes to 21, and a reconnect leaves it there", async ({
  open,
  fingers,
}) => {
  const map = await open({ zoom: 19, connection: { online: false } });
  await map.expectState("unavailable", null);
  await fingers.pinch(MIDDLE, 40, 340);
  await expect.poll(map.view).toMatchObject({ zoom: 21 });
  await map.connect();
  await map.expectState("tooDeep", null);
  expect((await map.view()).zoom).toBe(21);
});

test("imagery shows and jumps work when the deepest level is never told", async ({
  open,
}) => {
  const map = await open({ mode: "zoomRangeHangs" });
  await map.expectState("shown", "yandex#satellite");
  await map.send({ type: "setCenter", centre: MOSCOW, zoom: 18, exact: false });
  await expect.poll(map.view).toMatchObject({ zoom: 18 });

  await map.yandex.setMode("working");
  await map.send({ type: "zoomBy", levels: 2 });
  await expect(async () => {
    await map.connect();
    expect((await map.states()).at(-1)).toBe("tooDeep");
  }).toPass({ timeout: 10_000 });
});
