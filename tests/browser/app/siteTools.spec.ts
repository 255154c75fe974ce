import { expect } from "@playwright/test";
import { test, type App } from "../support/app";
import { drawnAzimuth } from "../support/drawnSite";
import type { Fingers, Point } from "../support/fingers";
import { sampleProject, sampleSite } from "../../support/sampleSites";

const HIDDEN = { ...sampleSite().sectors.S1, visible: false };
/** Without lines, it opens at site scale, and every tap is a tool's. */
const BARE_SITE = sampleProject({
  sectors: { S1: HIDDEN, S2: HIDDEN, S3: HIDDEN },
});

const from = ({ x, y }: Point, east: number, south: number) => ({
  x: x + east,
  y: y + south,
});

async function restartAndOpen(app: App) {
  await app.save();
  await app.restart();
  await app.open(BARE_SITE.name);
}

async function addMarker(
  app: App,
  fingers: Fingers,
  type: string,
  at: Point,
  label: string,
) {
  await app.tap("Marker");
  await app.radio(type).tap();
  await fingers.tap(at);
  await app.type("Label", label);
  await app.tap("Done");
}

test("acceptance 4: from 0,0 to 0,1 is 90.0° and 111 km, and applies to S1", async ({
  app,
  fingers,
  page,
}) => {
  await app.start();
  await app.newSiteAt("0, 0");
  await app.tap("Measure");
  await fingers.tap(await app.pin());
  await expect(app.text(/same point|could make this any angle/)).toBeVisible();
  await app.search("0, 1");
  await app.tap("Set as point B");
  await expect(app.text("90.0° true · 111.2 km")).toBeVisible();

  await app.tap("Apply to S1");
  await expect(page.getByRole("alert")).toContainText("S1 not set → 90.0°");
  await expect(app.text("S1 points at B")).toBeVisible();
  await app.tap("Done");
  await expect(app.field("S1 azimuth")).toHaveValue("90.0");
  await app.tap("Fit site");
  await expect
    .poll(async () => drawnAzimuth(await app.map(), "S1"))
    .toBeCloseTo(90, 1);
});

test("the chips choose which point a tap sets, and the nearest sector is told from A", async ({
  app,
  fingers,
}) => {
  await app.startIn(sampleProject());
  const tip = await app.pin();
  await app.tap("Measure");
  await fingers.tap(from(tip, 0, 100));
  await expect(app.text(/^1(79|80)\.\d° true/)).toBeVisible();
  await fingers.tap(from(tip, -20, -100));
  await expect(app.text(/^S1 is 11\.\d° right of B/)).toBeVisible();

  await app.tap("Set point A");
  await fingers.tap(from(tip, -40, -100));
  await expect(app.text(/^90\.0° true · 7\d m/)).toBeVisible();
  await expect(
    app.text(/^Aimed from A, S2 is 30\.0° right of B/),
  ).toBeVisible();
  await expect(app.text("5 m of position error")).toBeVisible();
});

test("acceptance 5: offline, an address gets the offline message and coordinates still centre the map", async ({
  app,
  context,
}) => {
  await app.startIn(sampleProject());
  await app.search("10001");
  await expect(app.text("Address search needs the phone app")).toBeVisible();
  await context.setOffline(true);
  await expect(app.text("Offline – imagery unavailable")).toHaveCount(1);
  await app.search("10001");
  await expect(
    app.text("Address search needs internet; coordinates still work"),
  ).toBeVisible();

  await app.search("40.7128, -74.0060");
  await app.tap("Set as tower centre");
  await app.answer("Move anyway");
  const [tip, middle] = [await app.pin(), await app.mapMiddle()];
  expect(Math.hypot(tip.x - middle.x, tip.y - middle.y)).toBeLessThan(1.5);
  await expect(app.text("40.712800° N, 74.006000° W")).toBeVisible();
});

test("acceptance 8: a footprint reopens with its dragged corner, all offline", async ({
  app,
  context,
  fingers,
}) => {
  await app.start(BARE_SITE);
  await context.setOffline(true);
  await app.open(BARE_SITE.name);
  const corner = async (east: number, south: number) =>
    from(await app.pin(), east, south);
  await app.tap("Footprint");
  for (const [east, south] of [
    [-110, 30],
    [-30, 30],
    [-30, 110],
    [-110, 110],
  ] as const)
    await fingers.tap(await corner(east, south));
  await app.tap("Close");
  await app.pin();
  await fingers.drag(await corner(-30, 110), await corner(70, 130));
  await context.setOffline(false);
  await restartAndOpen(app);

  // Only the moved corner brings this point inside the shape.
  await fingers.tap(await corner(30, 112));
  await expect(app.button("Delete footprint")).toBeVisible();
  await fingers.hold(await corner(70, 130));
  await expect(app.text("Corner deleted")).toBeVisible();
  await fingers.hold(await corner(-110, 110));
  await expect(app.text("A footprint needs at least 3 corners")).toBeVisible();
});

test("acceptance 9: markers reopen with their labels, and a deleted one stays gone", async ({
  app,
  fingers,
}) => {
  const LABEL = "</script><img src=x onerror=alert(1)>";
  await app.startIn(BARE_SITE);
  const spot = async (east: number, south: number) =>
    from(await app.pin(), east, south);
  await addMarker(app, fingers, "Gate", await spot(-80, 60), "North gate");
  await addMarker(app, fingers, "Generator", await spot(60, 60), LABEL);
  await restartAndOpen(app);

  await fingers.tap(await spot(60, 60));
  await expect(app.field("Label")).toHaveValue(LABEL);
  await expect(app.radio("Generator")).toBeChecked();
  await fingers.drag(await spot(60, 60), await spot(60, 130));
  await fingers.tap(await spot(-80, 60));
  await expect(app.field("Label")).toHaveValue("North gate");
  await app.tap("Delete marker");
  await restartAndOpen(app);

  await fingers.tap(await spot(60, 130));
  await expect(app.field("Label")).toHaveValue(LABEL);
  await fingers.tap(await spot(-80, 60));
  await expect(app.field("S1 azimuth")).toBeVisible();
});
