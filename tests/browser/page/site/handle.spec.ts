import { expect } from "@playwright/test";
import { formatAzimuth } from "../../../../utils/geo/angles";
import { bearingDeg, destination } from "../../../../utils/geo/geodesy";
import { drawnAzimuth, drawnLine } from "../../support/drawnSite";
import { test } from "../../support/mapPage";
import {
  boxAt,
  DENVER,
  expectAt,
  gapToLine,
  lookAt,
  MIDDLE,
  middleAt,
  moved,
  nextFrame,
  projectionOf,
  site,
  layout,
} from "../../support/siteMessages";

const HANDLE = "[data-sector-handle]";
const AZIMUTHS = [0, 120, 240];

test.beforeEach(({ map }) =>
  map.send(lookAt(DENVER, 15), site(AZIMUTHS, { selected: "S2" })),
);

test.describe("the handle", () => {
  test("turns the selected sector live, across north", async ({
    page,
    map,
    fingers,
  }) => {
    const box = (await boxAt(page, HANDLE))!;
    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(48);
    const knob = await middleAt(page, HANDLE);
    expectAt(knob, (await drawnLine(page, "S2")).at(-1)!);

    // Held off its middle, it still aims by its middle.
    const project = await projectionOf(map);
    await fingers.press(moved(knob, 20, -20));
    for (const azimuthDeg of [45.5, 0, 351.2]) {
      const target = project(destination(DENVER, azimuthDeg, 700));
      await fingers.slide([moved(target, 20, -20)], 3);
      await nextFrame(page);
      await map.send(site(AZIMUTHS, { selected: "S2" }));
      await expect
        .poll(() => map.latest("azimuthDrag"))
        .toMatchObject({
          phase: "move",
          label: "S2",
          azimuthDeg,
        });
      await expect(page.locator("[data-sector-label=S2]")).toHaveText(
        `S2 ${formatAzimuth(azimuthDeg)}`,
      );
      expectAt(await middleAt(page, HANDLE), target);
    }
    await fingers.lift();
    expect(await map.latest("azimuthDrag")).toMatchObject({
      phase: "end",
      azimuthDeg: 351.2,
    });
  });

  test("is on the visible part of a long line, and aims it at a far landmark", async ({
    page,
    map,
    fingers,
  }) => {
    const landmark = destination(DENVER, 120.7, 9000);
    await map.send(
      layout(),
      site(AZIMUTHS, { selected: "S2", lengthM: 20_000 }),
      lookAt(landmark, 16),
    );
    const knob = await middleAt(page, HANDLE);
    expect(gapToLine(knob, await drawnLine(page, "S2"))).toBeLessThan(0.2);
    await fingers.drag(knob, MIDDLE);
    expect((await map.latest("azimuthDrag"))!.azimuthDeg).toBeCloseTo(
      bearingDeg(DENVER, landmark)!,
    );
  });

  test("keeps clear of the pin when its line is a stub", async ({
    page,
    map,
  }) => {
    await map.send(lookAt(DENVER, 10));
    expect(
      gapToLine(await middleAt(page, HANDLE), [MIDDLE, moved(MIDDLE, 0, -44)]),
    ).toBeGreaterThan(70);
  });

  test("gives its azimuth back to a second finger", async ({
    page,
    map,
    fingers,
  }) => {
    const knob = await middleAt(page, HANDLE);
    await fingers.press(knob);
    await fingers.slide([moved(knob, 0, 80)]);
    await fingers.press(MIDDLE);
    await fingers.lift();
    expect(await map.latest("azimuthDrag")).toMatchObject({
      phase: "cancel",
      azimuthDeg: 120,
    });
    expect(await drawnAzimuth(page, "S2")).toBeCloseTo(120, 0);
  });

  test("is the only way to turn a line: a drag on any other pans the map", async ({
    page,
    map,
    fingers,
  }) => {
    const end = (await drawnLine(page, "S3")).at(-1)!;
    await fingers.drag(end, moved(end, 0, 60));
    expect(await map.received("azimuthDrag")).toEqual([]);
    expectAt((await drawnLine(page, "S3")).at(-1), moved(end, 0, 60));
  });
});
