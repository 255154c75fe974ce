import { expect, type Page, type Worker } from "@playwright/test";
import {
  CROWD_ZOOM,
  crowdOverlays,
  SITE_CENTRE,
} from "../../../../bench/support/crowdedSite";
import type { Overlays } from "../../../../types/overlays";
import { MARKER_TYPES } from "../../../../types/project";
import { test, type MapPage } from "../../support/mapPage";
import {
  inkNear,
  MIDDLE,
  put,
  shotAround,
  square,
  viewOf,
} from "../../support/itemPixels";

const view = viewOf(SITE_CENTRE, CROWD_ZOOM);
const draw = (overlays: Overlays) =>
  ({ type: "setOverlays", ...overlays }) as const;
const beside = (x: number, y = 0) => ({ x: MIDDLE.x + x, y: MIDDLE.y + y });

/** Gives the first argument of each call of a method from now on, as text. */
async function watchCalls(scope: Page | Worker, owner: string, method: string) {
  const run = (script: string) => (scope as Worker).evaluate<string[]>(script);
  await run(`{
    const { prototype } = ${owner};
    const original = prototype.${method};
    self.calls = [];
    prototype.${method} = function (...call) {
      calls.push(String(call[0]));
      original.apply(this, call);
    };
  } 0`);
  return () => run("calls.splice(0)");
}

/** The worker starts with the first change of items. */
async function workerOf(page: Page, map: MapPage) {
  await map.send(draw({ markers: put() }));
  await expect.poll(() => page.workers()).toHaveLength(1);
  return page.workers()[0]!;
}

async function watchTexts(page: Page, map: MapPage) {
  const texts = await watchCalls(
    await workerOf(page, map),
    "OffscreenCanvasRenderingContext2D",
    "fillText",
  );
  return async () => new Set(await texts());
}

test.beforeEach(({ map }) => map.send(view.show));

test("each type of marker and each kind of tower has its own look", async ({
  page,
  map,
}) => {
  const spot = view.marker("one", MIDDLE);
  const looks = new Set<string>();
  const look = async () =>
    looks.add((await shotAround(page, MIDDLE, 16)).toString("base64"));
  await look();
  for (const kind of ["public", "saved"] as const) {
    await map.send(draw({ towers: put({ ...spot, kind }) }));
    await look();
  }
  for (const type of MARKER_TYPES) {
    await map.send(draw({ markers: put({ ...spot, type }) }));
    await look();
  }
  expect(looks.size).toBe(3 + MARKER_TYPES.length);
});

test("a footprint is filled only while highlighted, and goes when removed", async ({
  page,
  map,
}) => {
  for (const highlighted of [true, false]) {
    const hut = view.footprint("hut", square(MIDDLE, 40), highlighted);
    await map.send(draw({ footprints: put(hut) }));
    expect(Boolean(await inkNear(page, "highlight", MIDDLE))).toBe(highlighted);
    expect(await inkNear(page, "casing", MIDDLE, 50)).not.toBeNull();
  }
  await map.send(draw({ footprints: { put: [], remove: ["hut", "unknown"] } }));
  expect(await inkNear(page, "casing", MIDDLE, 50)).toBeNull();
});

test("a label is drawn as typed, and a long one is shortened", async ({
  page,
  map,
}) => {
  const painted = await watchTexts(page, map);
  const markers = put(
    view.marker("markup", beside(-150), "<img src=x></script>"),
    view.marker("long", beside(-150, 60), "W".repeat(40)),
  );
  await map.send(draw({ markers }));
  expect(await painted()).toEqual(
    new Set(["<img src=x></script>", expect.stringMatching(/^W{8,20}…$/)]),
  );
  await expect(page.locator("img")).toHaveCount(0);
});

test("labels give way to each other, and return when there is room", async ({
  page,
  map,
}) => {
  const ids = [..."abcdefghi"];
  const painted = await watchTexts(page, map);
  const markers = ids.map((id) => view.marker(id, MIDDLE, id));
  await map.send(draw({ markers: put(...markers) }));
  // An icon has eight places, and the marker that came last is sure of one.
  expect(await painted()).toEqual(new Set("bcdefghi"));
  await map.send(draw({ markers: { put: [], remove: ["i"] } }));
  expect(await painted()).toContain("a");
});

test("an edit on a crowded site repaints only its own tiles, and leaves no trace", async ({
  page,
  map,
}) => {
  const { towers, footprints } = crowdOverlays();
  const unlabelled = towers.put.filter(({ kind }) => kind === "public");
  await map.send(draw({ towers: put(...unlabelled), footprints }));
  const before = await shotAround(page, MIDDLE, 190);
  const repaints = await watchCalls(
    page,
    "ImageBitmapRenderingContext",
    "transferFromImageBitmap",
  );

  for (const at of [beside(-120, -100), beside(3.3, 0.7), beside(90, 130)]) {
    await map.send(draw({ markers: put(view.marker("new", at, "Gate")) }));
    expect((await shotAround(page, MIDDLE, 190)).equals(before)).toBe(false);
    await map.send(draw({ markers: { put: [], remove: ["new"] } }));
    // Each of the two edits, on at most two tiles of the screen's eight or more.
    expect([2, 4]).toContain((await repaints()).length);
  }
  expect((await shotAround(page, MIDDLE, 190)).equals(before)).toBe(true);
});

test("a marker does not blink as it goes from the tool back to the tiles", async ({
  page,
  map,
}) => {
  const marker = view.marker("gate", MIDDLE);
  await map.send(draw({ selectedMarker: marker }));
  await page.evaluate(`window.counts = [];
    new MutationObserver(() => counts.push(document.querySelectorAll("canvas").length))
      .observe(document.body, { subtree: true, childList: true })`);
  await map.send(draw({ selectedMarker: null, markers: put(marker) }));
  expect(await page.evaluate("counts")).not.toContain(0);
  await expect(page.locator(".layer > canvas")).toHaveCount(0);
  expect(await inkNear(page, "casing", MIDDLE)).not.toBeNull();
});

test("a worker that throws is reported, since the items may be missing", async ({
  page,
  map,
}) => {
  page.removeAllListeners("pageerror");
  await (
    await workerOf(page, map)
  ).evaluate("OffscreenCanvas.prototype.transferToImageBitmap = null");
  void map
    .send(draw({ markers: put(view.marker("gate", MIDDLE)) }))
    .catch(() => {});
  await expect.poll(() => map.received("failed")).toHaveLength(1);
});

test("a tap finds a marker before a tower, and a tower before a footprint", async ({
  map,
  fingers,
}) => {
  await map.send(
    draw({
      markers: put(
        view.marker("gate", MIDDLE),
        view.marker("next", beside(-30)),
      ),
      towers: put({ ...view.marker("mast", beside(20)), kind: "public" }),
      footprints: put(
        view.footprint("hut", square(beside(0, 70), 20)),
        view.footprint("yard", square(MIDDLE, 130)),
      ),
    }),
  );
  const taps = [
    [beside(22), { group: "markers", id: "gate" }],
    [beside(-18), { group: "markers", id: "next" }],
    [beside(27), { group: "towers", id: "mast" }],
    [beside(0, 70), { group: "footprints", id: "hut" }],
    [beside(0, -27), { group: "footprints", id: "yard" }],
    [beside(0, -150), { group: "footprints", id: "yard" }],
    [beside(0, -160), null],
  ] as const;
  for (const [index, [at, item]] of taps.entries()) {
    await fingers.tap(at);
    await expect.poll(() => map.received("mapTap")).toHaveLength(index + 1);
    expect((await map.latest("mapTap"))!.item).toEqual(item);
  }
});

test("a tap finds a marker on the far side of the antimeridian", async ({
  map,
  fingers,
}) => {
  const fiji = viewOf({ lat: -16.8, lon: 179.9999 }, 17);
  const markers = put(fiji.marker("gate", beside(100)));
  await map.send(fiji.show, draw({ markers }));
  await fingers.tap(beside(100));
  await expect
    .poll(async () => (await map.latest("mapTap"))?.item?.id)
    .toBe("gate");
});
