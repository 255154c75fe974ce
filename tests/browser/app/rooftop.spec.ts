import { expect, type Page } from "@playwright/test";
import Reference from "geodesy/latlon-spherical.js";
import type { LatLon } from "../../../types/geo";
import { SECTOR_LABELS, type SectorLabel } from "../../../types/project";
import {
  sampleFootprint,
  sampleMarker,
  sampleProject,
  sampleSite,
} from "../../support/sampleSites";
import { test, type App } from "../support/app";
import { drawnLine, drawnMark, screenDirection } from "../support/drawnSite";
import type { Point } from "../support/fingers";
import { worldPixels } from "../support/mercator";
import { middleOf } from "../support/middleOf";
import { expectAt, moved } from "../support/siteMessages";

// Every expected figure comes from the geodesy package, and none from the app's own code.

const { centre, sectors } = sampleSite();
const PIN = new Reference(centre.lat, centre.lon);
const plain = ({ lat, lon }: LatLon) => ({ lat, lon });
const typed = ({ lat, lon }: LatLon) => `${lat.toFixed(8)}, ${lon.toFixed(8)}`;

const AZIMUTHS = { S1: 40, S2: 160, S3: 280 };
const CORNERS = {
  S1: PIN.destinationPoint(15, 60),
  S2: PIN.destinationPoint(15, 120),
  S3: PIN.destinationPoint(15, 240),
};
const LANDMARKS = {
  S1: { name: "Water tower", at: PIN.destinationPoint(460, 36) },
  S2: { name: "Church", at: PIN.destinationPoint(380, 166) },
  S3: { name: "Chimney", at: PIN.destinationPoint(300, 271) },
};

const ROOF = sampleProject({
  sectors: {
    S1: { ...sectors.S1, azimuthDeg: AZIMUTHS.S1 },
    S2: { ...sectors.S2, azimuthDeg: AZIMUTHS.S2 },
    S3: { ...sectors.S3, azimuthDeg: AZIMUTHS.S3 },
  },
  footprints: [
    sampleFootprint({
      corners: [...Object.values(CORNERS), PIN.destinationPoint(15, 300)].map(
        plain,
      ),
    }),
  ],
});

function sight(label: SectorLabel, from: Reference, to: Reference) {
  const bearing = from.initialBearingTo(to);
  const right = AZIMUTHS[label] - bearing;
  return {
    azimuth: `${bearing.toFixed(1)}°`,
    distance: `${from.distanceTo(to).toFixed(0)} m`,
    offset: `${label} is ${Math.abs(right).toFixed(1)}° ${right > 0 ? "right" : "left"}`,
  };
}

/** Where a place is on the screen at this zoom, going by the pin. */
async function onScreen(app: App, place: LatLon, zoom: number) {
  const [at, pin] = [worldPixels(place, zoom), worldPixels(PIN, zoom)];
  return moved(await app.pin(), at.x - pin.x, at.y - pin.y);
}

const standAt = (page: Page, { lat, lon }: LatLon, accuracy: number) =>
  page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });

const markOf = async (app: App, selector: string) =>
  drawnMark(await app.map(), selector);

const isMapAt = (page: Page, point: Point | null) =>
  point &&
  page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y)?.tagName === "IFRAME",
    point,
  );

const photograph = (page: Page, name: string) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`) });

test("a rooftop visit, offline: three antennas, a landmark for each, and a back-sight by GPS", async ({
  app,
  context,
  fingers,
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 360, height: 640 });
  await context.grantPermissions(["geolocation"]);
  await app.start(ROOF);
  await context.setOffline(true);
  await app.open(ROOF.name, { folded: true });

  await app.tap("Select S1 40.0°");
  await expect(app.button("Move S1 antenna")).toHaveCount(0);
  await app.tap("Unlock");
  await app.button("Move S1 antenna").waitFor();
  await photograph(page, "01 selected");
  await app.tap("Move S1 antenna");

  // One by a tap, one by a drag and one by GPS. The first two land off their corners.
  await fingers.tap(moved(await onScreen(app, CORNERS.S1, 19), 6, -5));
  await expect(
    app.text("S1 antenna 15 m NE of the pin, on a corner"),
  ).toBeVisible();
  await photograph(page, "02 tapped");
  await app.tap("Move S2 antenna");
  const corner = await onScreen(app, CORNERS.S2, 19);
  await fingers.press(await app.pin());
  await fingers.slide([moved(corner, -5, 6)]);
  await photograph(page, "03 dragging");
  await fingers.lift();
  await expect(app.text("S2 antenna 15 m SE of the pin")).toBeVisible();
  await app.tap("Move S3 antenna");
  await standAt(page, CORNERS.S3, 3);
  await app.tap("Use GPS");
  await app.button("Set as S3 antenna").waitFor();
  await photograph(page, "04 by GPS");
  await app.tap("Set as S3 antenna");
  await expect(app.text("S3 antenna 15 m SW of the pin")).toBeVisible();
  await app.tap("Done");

  for (const label of SECTOR_LABELS) {
    const line = await drawnLine(await app.map(), label);
    expectAt(line[0], await onScreen(app, CORNERS[label], 19));
    // The screen's projection is of the ellipsoid, which turns a line by up to 0.12° here.
    expect(
      Math.abs(screenDirection(line[0]!, line.at(-1)!) - AZIMUTHS[label]),
    ).toBeLessThan(0.15);
  }
  await app.tap("Lock");
  await photograph(page, "05 antennas");

  for (const label of SECTOR_LABELS) {
    const { name, at } = LANDMARKS[label];
    const { azimuth, distance, offset } = sight(label, CORNERS[label], at);
    await app.search(typed(PIN));
    await app.tap("Close");
    await app.tap("Measure");
    await app.tap("Set point A");
    const antenna = (await markOf(app, `[data-antenna=${label}]`))!;
    await fingers.tap(moved(antenna, 5, 6));
    await app.search(typed(at));
    await app.tap("Set as point B");
    await expect(app.text(`From A (${label}’s antenna) to B`)).toBeVisible();
    await expect(app.text(`${azimuth} true · ${distance}`)).toBeVisible();
    await expect(app.text(`${offset} of B`)).toHaveText(`${offset} of B`);
    await photograph(page, `06 measuring ${label}`);

    await app.tap("Keep as landmark");
    await expect(app.radio("Landmark")).toBeChecked();
    await app.type("Label", name);
    await expect(
      app.text(`From ${label}’s antenna: ${azimuth}, ${distance}. ${offset}`),
    ).toBeVisible();
    await photograph(page, `07 landmark ${label}`);
    await app.tap("Done");
  }
  await app.save();
  await context.setOffline(false);
  await app.restart();
  await app.button("New project").waitFor();
  await context.setOffline(true);
  await app.open(ROOF.name, { folded: true });

  // A rough fix far off gives no angle, and the map follows it as it improves.
  const here = CORNERS.S1.destinationPoint(200, 44);
  await standAt(page, here.destinationPoint(500, 10), 900);
  await app.tap("GPS centre");
  const card = page.getByRole("status").filter({ hasText: "Your position" });
  await expect(card).toHaveText(/±900\sm[^°]+within GPS error$/);
  await standAt(page, here, 4);
  const back = here.initialBearingTo(CORNERS.S1).toFixed(0);
  const across = here.crossTrackDistanceTo(
    CORNERS.S1,
    CORNERS.S1.destinationPoint(500, AZIMUTHS.S1),
  );
  await expect(card).toContainText(`S1 antenna 200 m at ${back}°`);
  await expect(card).toContainText(`${across.toFixed(0)} m right of S1 (4.0°)`);
  await expect
    .poll(async () => isMapAt(page, await markOf(app, "[data-fix]")))
    .toBe(true);
  await photograph(page, "08 back-sight");

  await app.tap("Measure");
  await app.tap("Set point A");
  await app.tap("Set as point A");
  await app.search(typed(LANDMARKS.S1.at));
  await app.button("Set as point B").waitFor();
  await page.waitForTimeout(300);
  const landmark = (await markOf(app, "[data-found]"))!;
  await app.tap("Close");
  await fingers.tap(moved(landmark, 40, 60));
  await app.button("Keep as landmark").waitFor();
  await fingers.drag(moved(landmark, 40, 60), moved(landmark, 6, 5));
  const { azimuth, distance, offset } = sight("S1", here, LANDMARKS.S1.at);
  await expect(app.text("From A (GPS ±4 m) to B (Water tower)")).toBeVisible();
  await expect(app.text(`${azimuth} true · ${distance}`)).toBeVisible();
  await expect(
    app.text(`Aimed from A, ${offset} of B. Its line starts at S1’s antenna`),
  ).toBeVisible();
  await photograph(page, "09 from GPS");

  await app.tap("GPS centre");
  await app.tap("Close");
  expect(await markOf(app, "[data-fix]")).not.toBeNull();
  await app.tap("Switch GPS off");
  await expect.poll(() => markOf(app, "[data-fix]")).toBeNull();
});

for (const [width, height, colorScheme] of [
  [320, 568, "light"],
  [360, 640, "dark"],
  [568, 320, "dark"],
  [640, 360, "light"],
] as const) {
  test(`on site at ${width}×${height}, in feet, each card leaves its subject and Undo within reach`, async ({
    app,
    context,
    fingers,
    page,
  }) => {
    const site = {
      ...ROOF,
      markers: [sampleMarker(plain(PIN.destinationPoint(60, 60)))],
    };
    const expectOnMap = (selector: string) =>
      expect
        .poll(async () => isMapAt(page, await markOf(app, selector)))
        .toBe(true);
    const mapHeight = async () =>
      (await page.getByTitle("Site map").boundingBox())!.height;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await context.grantPermissions(["geolocation"]);
    await standAt(page, PIN.destinationPoint(200, 44), 4);
    await app.start(site);
    await page.getByRole("tab", { name: "Settings" }).tap();
    await app.radio("Feet").tap();
    await page.getByRole("tab", { name: "Projects" }).tap();
    await context.setOffline(true);
    await app.open(site.name, { folded: true });

    await app.tap("GPS centre");
    await expect(app.text("Tower 656 ft at 224°")).toBeVisible();
    await expect(app.text("46 ft right of S1 (4.0°)")).toBeVisible();
    await expectOnMap("[data-fix]");
    await photograph(page, "1 standing");
    await app.tap("Unlock");
    await expectOnMap("[data-fix]");
    await photograph(page, "2 unlocked");
    await app.tap("Close");

    await app.field("S2 beamwidth").fill("");
    await app.button("Move S2 antenna").waitFor();
    await photograph(page, "3 selected");
    await app.tap("Use S1’s 65° beamwidth for S2");
    await expect(app.field("S2 beamwidth")).toHaveValue("65");
    const openHeight = await mapHeight();
    await app.tap("Move S2 antenna");
    await expectOnMap("[data-antenna=S2]");
    await expect(app.button("Back to pin")).toBeInViewport({ ratio: 0.99 });
    const tip = await app.pin();
    await fingers.drag(tip, moved(tip, 10, 40));
    await expect(app.text(/^S2 antenna \d+ ft S of the pin/)).toBeVisible();
    await photograph(page, "4 antenna");
    expect(await mapHeight()).toBe(openHeight);
    await app.tap("Done");

    await app.tap("Select S2");
    await app.tap("Measure");
    await app.search(typed(site.markers[0]!));
    await expectOnMap("[data-found]");
    await photograph(page, "5 found");
    await app.tap("Set as point B");
    await expect(app.text("60.0° true · 197 ft")).toBeVisible();
    await photograph(page, "6 measure");
    expect(await mapHeight()).toBe(openHeight);
    await app.tap("Keep as landmark");
    await expect(app.text("From the pin: 60.0° ±5°, 197 ft")).toBeVisible();
    await photograph(page, "7 landmark");
    expect(await mapHeight()).toBe(openHeight);

    // GPS is still on. The second Undo takes back the antenna, which is off the screen.
    for (let undo = 0; undo < 2; undo++)
      await fingers.tap(await middleOf(app.button("Undo").first()));
    await expectOnMap("[data-pin]");
  });
}
