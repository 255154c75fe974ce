import { expect } from "@playwright/test";
import { bearingDeg, destination, distanceM } from "../../../utils/geo/geodesy";
import { test } from "../support/mapPage";
import { MIDDLE, missAt, square, viewOf } from "../support/itemPixels";
import { DENVER, expectAt, moved, projectionOf } from "../support/siteMessages";

const VIEW = viewOf(DENVER, 19);
const CORNERS = square(MIDDLE, 80);
const CORNER = CORNERS[2]!;
const HOLD_FOOTPRINT = {
  type: "setOverlays",
  selectedFootprint: VIEW.footprint("shed", CORNERS),
} as const;
const HOLD_MARKER = {
  type: "setOverlays",
  selectedMarker: VIEW.marker("gate", MIDDLE),
} as const;

test("a hold deletes a corner, but a hold that turns into a drag only moves it", async ({
  map,
  fingers,
  page,
}) => {
  await map.send(VIEW.show, HOLD_FOOTPRINT);
  await fingers.press(moved(CORNER, 12, 12));
  await page.waitForTimeout(900);
  await fingers.slide([moved(CORNER, 52, 72)]);
  await fingers.lift();
  await expect
    .poll(() => map.received("cornerDrag"))
    .toMatchObject([{ id: "shed", index: 2 }]);
  expectAt(
    (await projectionOf(map))((await map.latest("cornerDrag"))!.point),
    moved(CORNER, 40, 60),
    1,
  );
  expect(await map.received("cornerLongPress")).toEqual([]);

  await fingers.hold(CORNERS[0]!);
  await expect
    .poll(() => map.received("cornerLongPress"))
    .toMatchObject([{ id: "shed", index: 0 }]);
  expect(await map.received("mapTap")).toEqual([]);
});

test("a dragged marker stays under the finger when the app redraws it", async ({
  map,
  fingers,
  page,
}) => {
  await map.send(VIEW.show, HOLD_MARKER);
  const target = moved(MIDDLE, -90, 120);
  await fingers.press(MIDDLE);
  await fingers.slide([target]);
  await map.send(HOLD_MARKER);
  await expect.poll(() => missAt(page, target, 30)).toBeLessThan(1);
  expect(await missAt(page, MIDDLE, 30)).toBe(Infinity);
  await fingers.lift();
  await expect
    .poll(() => map.received("markerDrag"))
    .toMatchObject([{ id: "gate" }]);
});

test("a second finger gives the drag up for a pinch", async ({
  map,
  fingers,
}) => {
  await map.send(VIEW.show, HOLD_MARKER);
  await fingers.press(MIDDLE);
  await fingers.slide([moved(MIDDLE, -20, 0)]);
  await fingers.press(moved(MIDDLE, 40, 0));
  await fingers.slide([moved(MIDDLE, -50, 0), moved(MIDDLE, 70, 0)]);
  await fingers.lift();
  await expect
    .poll(async () => (await map.latest("viewChanged"))?.view.zoom)
    .toBe(20);
  expect(await map.received("markerDrag")).toEqual([]);
});

test("a long measure line follows the great circle across the antimeridian", async ({
  map,
  page,
}) => {
  const from = { lat: 60, lon: 179.5 };
  const to = { lat: 60, lon: -179.3 };
  const halfway = destination(
    from,
    bearingDeg(from, to)!,
    distanceM(from, to) / 2,
  );
  await map.send(viewOf(halfway, 19).show, {
    type: "setOverlays",
    measure: { from, to },
  });
  expect(await missAt(page, MIDDLE)).toBeLessThan(1);
  await map.send({ type: "setOverlays", measure: null });
  expect(await missAt(page, MIDDLE)).toBe(Infinity);
});
