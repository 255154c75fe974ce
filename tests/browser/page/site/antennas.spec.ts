import { expect } from "@playwright/test";
import type { SiteOverlay } from "../../../../types/overlays";
import { SECTOR_LABELS } from "../../../../types/project";
import { destination } from "../../../../utils/geo/geodesy";
import {
  drawnLine,
  drawnMark,
  drawnWedge,
  pinTip,
} from "../../support/drawnSite";
import { test } from "../../support/mapPage";
import {
  DENVER,
  expectAt,
  FIT,
  layout,
  lookAt,
  MIDDLE,
  middleAt,
  moved,
  nextFrame,
  projectionOf,
  site,
} from "../../support/siteMessages";

const ANTENNA = destination(DENVER, 90, 40);
const MARK = "[data-antenna=S1]";
const roof = (changes: Partial<SiteOverlay> = {}, distanceM = 40) =>
  site([0, 120, 240], {
    antennas: { S1: { azimuthDeg: 90, distanceM }, S2: null, S3: null },
    selected: "S1",
    lengthM: 60,
    ...changes,
  });

test("a line and its wedge start at the antenna, turn about it, and move with the pin", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(lookAt(DENVER, 18), roof());
  const project = await projectionOf(map);
  const starts = async () => [
    await drawnMark(page, MARK),
    (await drawnLine(page, "S1"))[0],
    (await drawnWedge(page, "S1"))[0],
  ];
  for (const start of await starts()) expectAt(start, project(ANTENNA));
  expectAt((await drawnLine(page, "S2"))[0], project(DENVER));

  await fingers.press(moved(MIDDLE, 0, -20));
  await fingers.slide([moved(MIDDLE, -50, 40)]);
  await nextFrame(page);
  for (const start of await starts())
    expectAt(start, moved(project(ANTENNA), -50, 60));
  await fingers.slide([moved(MIDDLE, 0, -20)]);
  await fingers.lift();

  await fingers.drag(
    await middleAt(page, "[data-sector-handle]"),
    project(destination(ANTENNA, 330, 70)),
  );
  expect((await map.latest("azimuthDrag"))?.azimuthDeg).toBeCloseTo(330, 0);
});

test("the selected antenna drags unless locked, snaps to the pin, and is reported once", async ({
  page,
  map,
  fingers,
}) => {
  await map.send(lookAt(DENVER, 18), roof({ locked: true }));
  const mark = async () => (await drawnMark(page, MARK))!;
  await fingers.drag(await mark(), moved(await mark(), -30, 30));
  expect(await map.received("antennaDrag")).toEqual([]);

  await map.send(lookAt(DENVER, 18), roof());
  await fingers.drag(await mark(), moved(MIDDLE, 6, 6));
  expect(await map.received("antennaDrag")).toMatchObject([
    { label: "S1", point: DENVER, snap: { target: "pin" } },
  ]);
  expect(await map.received("pinDrag")).toEqual([]);
});

test("Fit site holds a line that starts far from the pin", async ({
  page,
  map,
}) => {
  await map.send(layout(), roof({ selected: null }, 900), FIT);
  expect(await drawnMark(page, MARK)).not.toBeNull();
  for (const label of SECTOR_LABELS) {
    await expect(page.locator(`[data-sector-label=${label}]`)).toBeVisible();
    for (const { x } of await drawnWedge(page, label)) {
      expect(x).toBeGreaterThan(0);
      expect(x).toBeLessThan(2 * MIDDLE.x);
    }
  }
});

test("A and B snap to what they are tapped or dropped near, and to nothing else", async ({
  map,
  page,
  fingers,
}) => {
  const tower = destination(DENVER, 200, 90);
  await map.send(lookAt(DENVER, 18), roof(), {
    type: "setOverlays",
    measure: { from: DENVER, to: null },
    towers: {
      put: [{ id: "t", kind: "public", label: "", ...tower }],
      remove: [],
    },
  });
  const project = await projectionOf(map);
  const snaps = [];
  for (const at of [
    moved(project(tower), 8, 0),
    moved(MIDDLE, 0, -34),
    moved(project(tower), 0, 45),
  ]) {
    await fingers.tap(at);
    await nextFrame(page);
    snaps.push((await map.latest("mapTap"))?.snap);
  }
  expect(snaps).toEqual([
    { point: tower, target: { group: "towers", id: "t" } },
    { point: DENVER, target: "pin" },
    undefined,
  ]);

  await fingers.drag(MIDDLE, moved(project(ANTENNA), 7, -7));
  expect(await map.received("measureDrag")).toMatchObject([
    { end: "A", snap: { target: "S1" } },
  ]);
});

test("the map follows the fix through a zoom, until a finger pans it", async ({
  page,
  map,
  fingers,
}) => {
  const fixAt = (metres: number, accuracyM: number) =>
    map.send({
      type: "setOverlays",
      fix: { ...destination(DENVER, 45, metres), accuracyM },
    });
  const dot = () => drawnMark(page, "[data-fix]");
  await map.send(lookAt(DENVER, 10), { type: "followFix" });
  await fixAt(800, 900);
  await fixAt(0, 5);
  expectAt(await dot(), MIDDLE, 1);
  await map.send({ type: "zoomBy", levels: 1 });
  await fixAt(60, 5);
  expectAt(await dot(), MIDDLE, 1);
  expect((await map.latest("viewChanged"))?.view.zoom).toBe(18);
  expect(await map.received("followEnded")).toEqual([]);

  await fingers.drag(moved(MIDDLE, 60, 60), moved(MIDDLE, 100, 60));
  await fixAt(900, 5);
  expect(await dot()).toBeNull();
  expect(await map.received("followEnded")).toHaveLength(1);
});

test("a turned line is revealed only when none of it shows", async ({
  page,
  map,
}) => {
  await map.send(lookAt(destination(DENVER, 0, 400), 19), site([0, 120]));
  await map.send({ type: "reveal", point: DENVER, orLine: "S1" });
  expect(await pinTip(page)).toBeNull();
  await map.send({ type: "reveal", point: DENVER, orLine: "S2" });
  expectAt(await pinTip(page), MIDDLE, 1);
});
