import { expect } from "@playwright/test";
import { destination } from "../../../utils/geo/geodesy";
import { test, type App } from "../support/app";
import { sampleProject } from "../../support/sampleSites";

const SITE = sampleProject();
const NEARBY = destination(SITE.centre, 60, 250);
const OPERATOR = "<img src=x onerror=alert(1)></script>";
const MAST = {
  type: "node",
  id: 1,
  ...NEARBY,
  tags: { operator: OPERATOR, "communication:mobile_phone": "lte" },
};
const CREDIT = "© OpenStreetMap contributors";

/** Brings the nearby tower to the middle of the map, and gives that point. */
async function centreOnNearby(app: App) {
  await app.search(`${NEARBY.lat}, ${NEARBY.lon}`);
  await app.tap("Close");
  await app.pin();
  return app.mapMiddle();
}

test("a public tower shows what is known as text, and can become the centre", async ({
  app,
  fingers,
  towers,
}) => {
  towers.elements = [MAST];
  await app.startIn(SITE);
  await expect(app.text(CREDIT)).toBeVisible();
  await fingers.tap(await centreOnNearby(app));
  await expect(app.text(`${OPERATOR} · LTE · OpenStreetMap`)).toBeVisible();
  await app.tap("Set as tower centre");
  await app.answer("Move anyway");
  await expect(app.text("39.743274° N, 104.985098° W")).toBeVisible();
  expect(towers.queries).toHaveLength(1);
});

test("another project's tower shows its name", async ({ app, fingers }) => {
  await app.startIn(
    SITE,
    sampleProject({ id: "depot", name: "Depot roof", centre: NEARBY }),
  );
  await fingers.tap(await centreOnNearby(app));
  await expect(app.text("Depot roof · saved project")).toBeVisible();
});

test("a cached area asks for nothing, until it is a week old; then a failure shows the old points", async ({
  app,
  fingers,
  page,
  towers,
}) => {
  towers.elements = [MAST];
  await app.startIn(SITE);
  await expect(app.text(CREDIT)).toBeVisible();
  await app.search("39.9, -104.9");
  await expect.poll(() => towers.queries).toHaveLength(2);
  await app.tap("Fit site");
  await app.restart();
  await app.open(SITE.name);
  await expect(app.text(CREDIT)).toBeVisible();
  await page.waitForTimeout(1200);
  expect(towers.queries).toHaveLength(2);

  towers.status = 504;
  await page.clock.setSystemTime(Date.now() + 8 * 86_400_000);
  await app.restart();
  await app.open(SITE.name);
  await expect(app.text("Tower data may be outdated")).toBeVisible();
  await fingers.tap(await centreOnNearby(app));
  await expect(app.text("LTE · OpenStreetMap")).toBeVisible();
});

test("nothing is requested with the project's switch off, or before zoom 13", async ({
  app,
  page,
  towers,
}) => {
  await app.startIn({ ...SITE, showPublicTowers: false, lineLengthM: 20_000 });
  await app.search("39.9, -104.9");
  await page.waitForTimeout(1200);
  await app.tap("Fit site");
  await app.pin();
  await app.tap("Map layers");
  await page.getByRole("switch", { name: "Public towers" }).tap();
  await page.waitForTimeout(1200);
  expect(towers.queries).toEqual([]);

  await app.search("39.9, -104.9");
  await expect.poll(() => towers.queries).toHaveLength(1);
});
