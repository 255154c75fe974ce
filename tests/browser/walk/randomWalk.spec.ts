import { expect, type Page } from "@playwright/test";
import type { Overlays } from "../../../types/overlays";
import { SECTOR_LABELS, type Project } from "../../../types/project";
import { wrap180 } from "../../../utils/geo/angles";
import {
  footprintOverlay,
  markerOverlay,
} from "../../../utils/editing/itemOverlays";
import { drawnAntennas, drawnSectors } from "../../../utils/editing/sectorAim";
import {
  decodeProject,
  decodeRecord,
} from "../../../utils/storage/storedFormat";
import { recordKey } from "../../../utils/storage/storedKeys";
import { test, type App } from "../support/app";
import { PORTRAIT } from "../support/browser";
import { drawnAzimuth } from "../support/drawnSite";
import { barWaysOut, failWrites, monkeyOn } from "../support/monkey";
import { sampleProject } from "../../support/sampleSites";
import { expectLockHeld, tellActsToMap } from "./lockWatch";

const ACTIONS = Number(process.env.WALK_ACTIONS ?? 2000);
const CHECK_EVERY = 250;
const { sectors: SECTORS } = sampleProject();
const SITE = sampleProject({
  sectors: {
    ...SECTORS,
    S2: { ...SECTORS.S2, antennaOffset: { azimuthDeg: 100, distanceM: 150 } },
  },
});

/** Gets out of whatever the walk got into, the way a user would, until Save goes through. */
async function mendAndSave(app: App, page: Page) {
  await failWrites(page, false);
  await page.setViewportSize(PORTRAIT);
  await expect(async () => {
    for (const name of ["Cancel", "Discard", "Unfold panel"])
      if (await app.button(name).count()) await app.tap(name);
    if (await app.field("Label").count())
      await app.field("Label").fill("Mended");
    if (await app.button("Done").count()) await app.tap("Done");
    for (const field of await page
      .getByRole("textbox", { name: /^S\d / })
      .all()) {
      const text = await field.inputValue();
      if (!(Number(text) >= 10 && Number(text) <= 360)) await field.fill("200");
    }
    await app.button("Save").tap({ timeout: 1000 });
    await expect(app.text(/^Saved$/)).toBeVisible({ timeout: 500 });
    await expect(app.text("unsaved")).toHaveCount(0, { timeout: 500 });
    await expect(app.field("S1 azimuth")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
}

async function storedProject(page: Page) {
  const values = new Map(
    await page.evaluate(() => Object.entries<string>(localStorage)),
  );
  const record = decodeRecord(SITE.id, values.get(recordKey(SITE.id))!);
  if ("reason" in record) throw new Error(`The project is ${record.reason}`);
  return decodeProject(record, values) as Project;
}

/** Adds up all that the page has been told to draw. */
function drawingOf(messages: Overlays[]) {
  const itemsOf = (group: "markers" | "footprints") => {
    const items = new Map<string, object>();
    for (const { [group]: changes } of messages) {
      changes?.remove.forEach((id) => items.delete(id));
      changes?.put.forEach((item) => items.set(item.id, item));
    }
    return new Set(items.values());
  };
  const { site, outline, selectedMarker, selectedFootprint }: Overlays =
    Object.assign({}, ...messages);
  return {
    centre: site?.centre,
    sectors: site?.sectors,
    antennas: site?.antennas,
    markers: itemsOf("markers"),
    footprints: itemsOf("footprints"),
    leftByTools: outline ?? selectedMarker ?? selectedFootprint ?? null,
  };
}

// Painting takes most of the time, and this test is not about looks.
test.use({ deviceScaleFactor: 1 });

test("after 2,000 random actions, with double taps, rotation, failed writes and lost network, the lock has held and what is drawn is what is stored", async ({
  app,
  fingers,
  page,
}) => {
  test.setTimeout(900_000);
  await page.addInitScript(
    `window.heard = []; addEventListener("message", ({ data }) => window !== top && heard.push(JSON.parse(data)))`,
  );
  // A stray tap on one of Yandex's links would put the app in a background tab.
  await page.addInitScript("window.open = () => null");
  await app.startIn(SITE);
  await barWaysOut(page);
  await tellActsToMap(page);
  const map = await app.map();
  const act = monkeyOn(page, fingers, ACTIONS);

  for (let done = 1; done <= ACTIONS; done++) {
    await act();
    if (done % CHECK_EVERY > 0) continue;

    await mendAndSave(app, page);
    await expectLockHeld(map);
    const stored = await storedProject(page);
    const sectors = drawnSectors(stored);
    await expect
      .poll(async () => drawingOf(await map.evaluate("heard")))
      .toEqual({
        centre: stored.centre,
        sectors,
        antennas: drawnAntennas(stored, null),
        markers: new Set(stored.markers.map(markerOverlay)),
        footprints: new Set(stored.footprints.map(footprintOverlay)),
        leftByTools: null,
      });

    await app.tap("Fit site");
    await app.pin();
    for (const label of SECTOR_LABELS) {
      const sector = sectors.find((each) => each.label === label);
      const drawn = await drawnAzimuth(map, label);
      // A 20 km great circle at 75° N bends by a third of a degree.
      if (sector)
        expect(Math.abs(wrap180(drawn! - sector.azimuthDeg))).toBeLessThan(0.6);
      else expect(drawn).toBeNull();
    }
  }
  const { markers, footprints } = await storedProject(page);
  expect(markers.length + footprints.length).toBeGreaterThan(0);
  expect(await expectLockHeld(map)).toEqual(
    expect.arrayContaining(["Move anyway", expect.stringMatching(/^type/)]),
  );
});
