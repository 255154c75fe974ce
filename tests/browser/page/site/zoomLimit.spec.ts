import { expect } from "@playwright/test";
import type { ToPage } from "../../../../types/mapMessages";
import { drawnWedge } from "../../support/drawnSite";
import { test, type MapPage } from "../../support/mapPage";
import { serveYandexStandIn } from "../../../doubles/yandex/standIn";
import {
  FIT,
  zoomBy,
  DENVER,
  lookAt,
  MIDDLE,
  moved,
  site,
  layout,
  viewOf,
} from "../../support/siteMessages";

const CONNECT: ToPage = {
  type: "connectImagery",
  key: "stand-in-key",
  paid: false,
  online: true,
};
const zoomOf = (map: MapPage) => async () => (await viewOf(map)).zoom;
const imageryOf = (map: MapPage) => async () =>
  (await map.latest("imageryChanged"))?.status.state;

test.describe("over imagery that ends at zoom 19", () => {
  test("a site that is framed before the imagery loads steps out to it", async ({
    context,
    map,
  }) => {
    await serveYandexStandIn(context);
    await map.send(CONNECT, site([0, 120, 240], { lengthM: 10 }), FIT);
    await expect.poll(zoomOf(map)).toBe(19);
  });

  test("a late answer never overrides a newer move", async ({
    context,
    map,
  }) => {
    const yandex = await serveYandexStandIn(context, { mode: "scriptHangs" });
    await map.send(CONNECT, {
      type: "setCenter",
      centre: DENVER,
      zoom: 21,
      exact: false,
    });
    await map.send(lookAt({ lat: 10, lon: 10 }, 20));
    await yandex.setMode("working");
    await expect.poll(imageryOf(map)).toBe("tooDeep");
    expect(await viewOf(map)).toMatchObject({
      zoom: 20,
      centre: { lat: expect.closeTo(10) },
    });
  });

  test("a pinch stops there but + goes on, and a deeper view is never pulled out", async ({
    context,
    map,
    fingers,
  }) => {
    await serveYandexStandIn(context);
    await map.send(CONNECT, lookAt(DENVER, 18));
    await expect.poll(imageryOf(map)).toBe("shown");
    await fingers.pinch(MIDDLE, 40, 320);
    expect(await viewOf(map)).toMatchObject({ zoom: 19, canZoomIn: true });
    await map.send(zoomBy(1), zoomBy(1));
    await expect.poll(imageryOf(map)).toBe("tooDeep");
    await fingers.drag(MIDDLE, moved(MIDDLE, 50, 0));
    expect((await viewOf(map)).zoom).toBe(21);
    await fingers.pinch(MIDDLE, 200, 100);
    expect((await viewOf(map)).zoom).toBe(20);
  });

  test("no overlay covers the credits", async ({ context, page, map }) => {
    await serveYandexStandIn(context);
    await map.send(CONNECT, layout(), lookAt(DENVER, 17));
    await expect.poll(imageryOf(map)).toBe("shown");
    const credits = () =>
      page.screenshot({ clip: { x: 0, y: 788, width: 390, height: 36 } });
    const bare = await credits();
    await map.send(site([180], { selected: "S1", lengthM: 400 }));
    expect((await drawnWedge(page, "S1")).some(({ y }) => y > 824)).toBe(true);
    expect((await credits()).equals(bare)).toBe(true);
  });
});
