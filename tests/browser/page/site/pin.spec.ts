import { expect, type Page } from "@playwright/test";
import { formatCoordinates } from "../../../../utils/geo/formatCoordinates";
import { destination } from "../../../../utils/geo/geodesy";
import { drawnAzimuth, drawnLine, pinTip } from "../../support/drawnSite";
import { test } from "../../support/mapPage";
import {
  DENVER,
  expectAt,
  lookAt,
  moved,
  nextFrame,
  projectionOf,
  site,
  viewOf,
} from "../../support/siteMessages";

const HANDLE = "[data-sector-handle]";
const AZIMUTHS = [0, 120, 240];

const pinHead = async (page: Page) => moved((await pinTip(page))!, 6, -30);

test.beforeEach(({ map }) =>
  map.send(lookAt(DENVER, 15), site(AZIMUTHS, { selected: "S2" })),
);

test.describe("the pin", () => {
  test("follows the finger without jumping to it, and carries its lines", async ({
    page,
    map,
    fingers,
  }) => {
    const tip = (await pinTip(page))!;
    const head = await pinHead(page);
    await fingers.press(head);
    for (const [right, down] of [
      [4, 3],
      [60, 90],
      [1, 0],
    ] as const) {
      await fingers.slide([moved(head, right, down)], 1);
      await nextFrame(page);
      expectAt(await pinTip(page), moved(tip, right, down));
      expectAt((await drawnLine(page, "S3"))[0], moved(tip, right, down));
      const readout = await page.locator("[data-pin-readout]").innerText();
      await expect
        .poll(async () => {
          const drag = await map.latest("pinDrag");
          return drag && formatCoordinates(drag.point);
        })
        .toBe(readout);
    }
    await fingers.slide([moved(head, -50, 70)]);
    await fingers.lift();

    const { phase, point } = (await map.latest("pinDrag"))!;
    expect(phase).toBe("end");
    expectAt((await projectionOf(map))(point), moved(tip, -50, 70));
    await expect(page.locator("[data-pin-readout]")).toHaveCount(0);
    expect(await map.received("viewChanged")).toHaveLength(1);
    expect(await map.received("mapTap")).toEqual([]);
  });

  test("can be taken anywhere in a 48 px target, also from below its tip", async ({
    page,
    map,
    fingers,
  }) => {
    const tip = (await pinTip(page))!;
    const corners = [
      [-24, -48],
      [24, -48],
      [-24, 20],
      [24, 20],
    ] as const;
    for (const [right, down] of corners) {
      const start = moved(tip, right, down);
      await fingers.press(start);
      await fingers.slide([moved(start, 20, 0)], 1);
      await fingers.slide([start], 1);
      await fingers.lift();
    }
    const drags = await map.received("pinDrag");
    expect(drags.filter(({ phase }) => phase === "end")).toHaveLength(4);
  });

  test("stays under the finger through a redraw, and the drag goes on", async ({
    page,
    map,
    fingers,
  }) => {
    const tip = (await pinTip(page))!;
    const head = await pinHead(page);
    await fingers.press(head);
    await fingers.slide([moved(head, 30, 0)]);
    await nextFrame(page);
    await map.send(
      site([10, 120, 240], { centre: destination(DENVER, 180, 300) }),
    );
    expectAt(await pinTip(page), moved(tip, 30, 0));
    expect(await drawnAzimuth(page, "S1")).toBeCloseTo(10, 0);
    await fingers.slide([moved(head, 80, 10)]);
    await nextFrame(page);
    expectAt(await pinTip(page), moved(tip, 80, 10));
  });

  test("gives way to a second finger, and the pinch zooms", async ({
    page,
    map,
    fingers,
  }) => {
    const head = await pinHead(page);
    await fingers.press(head);
    await fingers.slide([moved(head, -20, 0)]);
    await fingers.press(moved(head, 20, 0));
    await fingers.slide([moved(head, -80, 0), moved(head, 80, 0)]);
    await fingers.lift();
    expect(await map.latest("pinDrag")).toEqual({
      type: "pinDrag",
      phase: "cancel",
      point: DENVER,
    });
    expect((await viewOf(map)).zoom).toBe(17);
    const tip = (await projectionOf(map))(DENVER);
    expectAt(await pinTip(page), tip);

    await fingers.drag({ x: 60, y: 150 }, { x: 100, y: 150 });
    expectAt(await pinTip(page), moved(tip, 40, 0));
  });

  test("when locked says so once, pans the map and has no handle", async ({
    page,
    map,
    fingers,
  }) => {
    await map.send(site(AZIMUTHS, { selected: "S2", locked: true }));
    await expect(page.locator(HANDLE)).toHaveCount(0);
    const tip = (await pinTip(page))!;
    await fingers.tap(await pinHead(page));
    expect(await map.received("lockedDrag")).toEqual([]);
    await fingers.drag(await pinHead(page), moved(await pinHead(page), 50, 60));
    expect(await map.received("lockedDrag")).toHaveLength(1);
    expect(await map.received("pinDrag")).toEqual([]);
    expectAt((await projectionOf(map))(DENVER), moved(tip, 50, 60));
  });

  test("is dragged by a mouse too", async ({ page, map }) => {
    const tip = (await pinTip(page))!;
    await page.mouse.move(tip.x, tip.y - 20);
    await page.mouse.down();
    await page.mouse.move(tip.x + 40, tip.y + 10, { steps: 4 });
    await page.mouse.up();
    const { point } = (await map.latest("pinDrag"))!;
    expectAt((await projectionOf(map))(point), moved(tip, 40, 30));
  });
});
