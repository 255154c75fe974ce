import { expect, type Page } from "@playwright/test";
import { drawnLine, drawnMark, pinTip } from "../support/drawnSite";
import {
  inkNear,
  put,
  square,
  viewOf as groundAt,
} from "../support/itemPixels";
import type { Point } from "../support/fingers";
import { test } from "../support/mapPage";
import {
  boxAt,
  CONTROLS,
  DENVER,
  expectAt,
  FIT,
  gapToLine,
  layout,
  lookAt,
  MIDDLE,
  middleAt,
  moved,
  site,
  viewOf,
  zoomBy,
} from "../support/siteMessages";

const ground = groundAt(DENVER, 19);
const CARD = { x: 10, y: 380, width: 310, height: 400 };

test("a found place is centred in the clear, though its card opens afterwards, until the user pans", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(
    layout(),
    { type: "setOverlays", found: DENVER },
    { type: "setCenter", centre: DENVER, zoom: 17, exact: false },
  );
  expectAt(await drawnMark(page, "[data-found]"), MIDDLE, 1);
  await map.send(layout({ covered: [...CONTROLS, CARD] }));
  const clear = (await drawnMark(page, "[data-found]"))!;
  expect(clear.y).toBeLessThan(CARD.y - 60);

  await fingers.drag(clear, moved(clear, 0, 200));
  const view = await viewOf(map);
  await map.send(layout({ covered: [CARD] }));
  expect(await viewOf(map)).toEqual(view);
});

test("on the smallest map, under a notice, each fitted line has its label", async ({
  page,
  map,
}) => {
  await page.setViewportSize({ width: 252, height: 320 });
  const covered = [
    { x: 8, y: 8, width: 236, height: 48 },
    { x: 196, y: 64, width: 48, height: 208 },
    { x: 8, y: 64, width: 166, height: 28 },
    { x: 8, y: 100, width: 48, height: 48 },
  ];
  await map.send(
    layout({ covered, insets: { top: 0, right: 0, bottom: 0, left: 0 } }),
    site([0, 120, 240], { lengthM: 2000 }),
    FIT,
  );
  await expect(page.locator("[data-sector-label]")).toHaveCount(3);
  const label = await middleAt(page, '[data-sector-label="S3"]');
  expect(gapToLine(label, await drawnLine(page, "S3"))).toBeGreaterThan(17);
});

test("reveal pans only to what cannot be seen", async ({ page, map }) => {
  await map.send(layout(), ground.show, site([]), {
    type: "reveal",
    point: ground.placeAt({ x: 100, y: 600 }),
  });
  expectAt(await pinTip(page), MIDDLE, 1);
  await map.send({
    type: "reveal",
    point: ground.placeAt(moved(MIDDLE, 0, -400)),
  });
  expectAt(await pinTip(page), moved(MIDDLE, 0, 400), 1.5);
});

test("+ and − keep a pin that is in view on its spot", async ({
  page,
  map,
}) => {
  const tip = { x: 90, y: 650 };
  await map.send(
    layout(),
    groundAt(DENVER, 15).show,
    site([], { centre: groundAt(DENVER, 15).placeAt(tip) }),
  );
  for (const levels of [1, 1, 1, 1, -1]) await map.send(zoomBy(levels));
  expect((await viewOf(map)).zoom).toBe(18);
  expectAt(await pinTip(page), tip, 2);
});

test("a selected line that runs under a card still has a handle, which turns it without a jump", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(
    layout({ covered: [{ x: 0, y: 440, width: 390, height: 404 }] }),
    lookAt(DENVER, 15),
    site([170], { selected: "S1" }),
  );
  const handle = await middleAt(page, "[data-sector-handle]");
  expect(handle.y).toBeLessThan(440 - 20);
  await fingers.press(handle);
  await fingers.slide([moved(handle, 30, 0)]);
  await fingers.slide([handle]);
  await fingers.lift();
  expect(await map.latest("azimuthDrag")).toMatchObject({
    phase: "end",
    azimuthDeg: 170,
  });
});

test("another tap on one spot takes the next thing there, and a tap on the pin is the pin's until the compound shows", async ({
  map,
  fingers,
}) => {
  const at = moved(MIDDLE, 100, 5);
  const [marker, footprint] = [
    ground.marker("m", at),
    ground.footprint("f", square(at, 12)),
  ];
  await map.send(ground.show, site([90]), {
    type: "setOverlays",
    markers: put(marker),
    footprints: put(footprint),
  });
  async function tap(point = at) {
    await fingers.tap(point);
    const { item, sector, isOnPin } = (await map.latest("mapTap"))!;
    return item?.id ?? sector ?? isOnPin;
  }
  expect([await tap(), await tap()]).toEqual(["m", "m"]);
  await map.send({ type: "setOverlays", selectedMarker: marker });
  expect(await tap()).toBe("S1");
  await map.send(
    { type: "setOverlays", selectedMarker: null },
    site([90], { selected: "S1" }),
  );
  expect(await tap()).toBe("f");
  await map.send({ type: "setOverlays", selectedFootprint: footprint });
  expect(await tap(moved(at, 0, 1))).toBe("m");

  await map.send({ type: "setOverlays", selectedFootprint: null });
  expect(await tap(moved(MIDDLE, 0, -20))).not.toBe(true);
  await map.send(lookAt(DENVER, 16));
  expect(await tap(moved(MIDDLE, 0, -20))).toBe(true);
});

async function labelledSides(page: Page, icon: Point) {
  const hasInk = async (right: number) =>
    (await inkNear(page, "casing", moved(icon, right, 0), 6)) !== null;
  return { left: await hasInk(-25), right: await hasInk(25) };
}

const generatorAt = (at: Point) =>
  ({
    type: "setOverlays",
    markers: put(ground.marker("m", at, "Generator")),
  }) as const;

const ON_THE_LEFT = { left: true, right: false };
const ON_THE_RIGHT = { left: false, right: true };

for (const [obstacle, at, beamwidthDeg] of [
  ["line", moved(MIDDLE, -40, 150), null],
  ["wedge's edge", moved(MIDDLE, -110, 100), 65],
] as const)
  test(`a marker's label leaves a ${obstacle} that turns through it`, async ({
    page,
    map,
  }) => {
    await map.send(ground.show, site([0], { beamwidthDeg }), generatorAt(at));
    expect(await labelledSides(page, at)).toEqual(ON_THE_RIGHT);
    await map.send(site([180], { beamwidthDeg }));
    await expect.poll(() => labelledSides(page, at)).toEqual(ON_THE_LEFT);
  });

test("a marker's label keeps out from under a sector's label", async ({
  page,
  map,
}) => {
  await map.send(ground.show, site([80], { beamwidthDeg: null }));
  const { x, y, height } = (await boxAt(page, '[data-sector-label="S1"]'))!;
  const at = { x: x - 45, y: y + height + 5 };
  await map.send(generatorAt(at));
  await expect.poll(() => labelledSides(page, at)).toEqual(ON_THE_LEFT);
});

test("holding a corner shows that it will go, through a wobble", async ({
  page,
  map,
  fingers,
}) => {
  const corners = square(MIDDLE, 90);
  const corner = corners[0]!;
  await map.send(ground.show, {
    type: "setOverlays",
    selectedFootprint: ground.footprint("f", corners),
  });
  const isWarned = async () =>
    (await inkNear(page, "casing", moved(corner, 0, -59), 6)) !== null;
  await fingers.press(corner);
  await fingers.slide([moved(corner, 3, 3)]);
  await expect.poll(isWarned).toBe(true);
  await fingers.slide([moved(corner, -3, 3)]);
  await fingers.lift();
  expect(await map.received("cornerLongPress")).toMatchObject([{ index: 0 }]);
  expect(await map.received("cornerDrag")).toEqual([]);
  expect(await isWarned()).toBe(false);
});
