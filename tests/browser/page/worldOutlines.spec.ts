import { expect, type Page } from "@playwright/test";
import type { LatLon } from "../../../types/geo";
import { test } from "../support/mapPage";
import { lookAt, MIDDLE } from "../support/siteMessages";

/** Whether the outlines paint the screen's middle as land, which is lighter than a lake. */
const isLandAtMiddle = (page: Page) =>
  page.locator(".world canvas").evaluateAll(
    (tiles, { x, y }) =>
      tiles.some((tile) => {
        const { left, top, width } = tile.getBoundingClientRect();
        const probe = new OffscreenCanvas(1, 1).getContext("2d")!;
        probe.drawImage(
          tile as HTMLCanvasElement,
          left - x,
          top - y,
          width,
          width,
        );
        return probe.getImageData(0, 0, 1, 1).data[0]! > 230;
      }),
    MIDDLE,
  );

test("land and water lie where they are, in every hemisphere, and fade before they could mislead", async ({
  page,
  map,
}) => {
  await expect(page.locator(".world canvas")).toHaveCount(0);
  const places: [LatLon, isLand: boolean][] = [
    [{ lat: 39.74, lon: -104.99 }, true],
    [{ lat: -39.74, lon: -104.99 }, false],
    [{ lat: 55.78, lon: 37.55 }, true],
    [{ lat: 42, lon: 50.5 }, false],
    [{ lat: 0, lon: 20 }, true],
    [{ lat: -25, lon: 133 }, true],
    [{ lat: 47.6, lon: -87.3 }, false],
    [{ lat: 67, lon: -177 }, true],
    [{ lat: 58, lon: -177 }, false],
    [{ lat: -80, lon: 100 }, true],
  ];
  for (const [place, isLand] of places) {
    await map.send(lookAt(place, 5));
    expect([place, await isLandAtMiddle(page)]).toEqual([place, isLand]);
  }
  await map.send(lookAt({ lat: 39.74, lon: -104.99 }, 8));
  await expect(page.locator(".world canvas")).toHaveCount(0);
});
