import { expect } from "@playwright/test";
import { SECTOR_LABELS } from "../../../types/project";
import { test } from "../support/app";
import { drawnAzimuth, drawnLine } from "../support/drawnSite";
import { sampleProject } from "../../support/sampleSites";
import { shownType } from "../../doubles/yandex/standIn";

test("acceptance 1: a fresh install shows the notice once, then the empty list", async ({
  app,
  page,
}) => {
  await page.goto(app.url);
  await expect(
    page.getByRole("dialog", { name: "Accuracy notice" }),
  ).toContainText("Imagery comes from Yandex");
  await app.tap("I understand");
  await expect(app.text("No site projects yet")).toBeVisible();

  await app.restart();
  await expect(app.button("New project")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("acceptance 2: three lines are drawn at the typed azimuths", async ({
  app,
  fingers,
}) => {
  await app.start();
  await app.tap("New project");
  await expect(app.text("Search, use GPS or zoom in")).toBeVisible();
  const map = await app.map();
  await expect.poll(() => shownType(map)).toBe("yandex#satellite");
  await fingers.tap({ x: 195, y: 280 });
  await app.pin();

  for (const [index, label] of SECTOR_LABELS.entries())
    await app.type(`${label} azimuth`, `${120 * index}`);

  for (const [index, label] of SECTOR_LABELS.entries()) {
    await expect(map.locator(`[data-sector-label="${label}"]`)).toHaveText(
      `${label} ${120 * index}.0°`,
    );
    // A spherical bearing is up to 0.19° from its direction on an elliptical map.
    expect(
      Math.abs((await drawnAzimuth(map, label))! - 120 * index),
    ).toBeLessThan(0.2);
  }
});

test("acceptance 3: 400 is an error that blocks Save, and 360 saves as 0", async ({
  app,
  page,
}) => {
  await app.startIn(sampleProject());
  const map = await app.map();
  await app.type("S2 azimuth", "40");
  await expect.poll(() => drawnAzimuth(map, "S2")).toBeCloseTo(40, 0);
  await page.keyboard.type("0");
  await expect(app.text("Azimuth must be 0 to 360°")).toBeVisible();
  await expect.poll(() => drawnLine(map, "S2")).toEqual([]);

  await app.tap("Fold panel");
  await app.tap("Save");
  await expect(
    app.text("Not saved. S2: Azimuth must be 0 to 360°"),
  ).toBeVisible();
  await expect(app.field("S2 azimuth")).toHaveValue("400");

  await app.type("S2 azimuth", "360");
  await app.save();
  await app.restart();
  await app.open("Ridge Road");
  await expect(app.field("S2 azimuth")).toHaveValue("0.0");
});

for (const [layer, type] of [
  ["Satellite", "yandex#satellite"],
  ["Hybrid", "yandex#hybrid"],
  ["Street", "yandex#map"],
  ["Terrain", "yandex#map"],
] as const) {
  test(`${layer} reaches Yandex as ${type}, and is still chosen after a restart`, async ({
    app,
    page,
    yandex,
  }) => {
    await app.startIn(
      sampleProject({ mapLayer: layer === "Hybrid" ? "street" : "hybrid" }),
    );
    const tip = await app.pin();
    await app.chooseLayer(layer);
    await expect.poll(() => shownType(page)).toBe(type);
    await expect(app.text("Terrain needs N39W105.hgt")).toHaveCount(
      layer === "Terrain" ? 1 : 0,
    );
    expect(await app.pin()).toEqual(tip);
    expect(yandex.scriptLoads()).toBe(1);

    await app.save();
    await app.restart();
    await app.open("Ridge Road");
    await expect.poll(() => shownType(page)).toBe(type);
    await app.tap("Map layers");
    await expect(page.getByRole("radio", { name: layer })).toBeChecked();
  });
}

test("a new site is named on its first save, listed first, and reopens in view", async ({
  app,
  page,
}) => {
  await app.start(sampleProject());
  await app.newSiteAt("55.78, 37.55");
  await app.type("S1 azimuth", "120,5°");
  await app.save(" ridge road ");
  await expect(app.text("Saved as “ridge road (2)”")).toBeVisible();
  await app.tap("Back");

  const cards = page.getByRole("button", { name: /^ridge road/i });
  await expect(cards).toHaveText([
    /ridge road \(2\).*Today.*55\.780000° N, 37\.550000° E/,
    /^Ridge Road/,
  ]);
  await app.open("ridge road (2)");
  const area = (await page.getByTitle("Site map").boundingBox())!;
  const line = await drawnLine(await app.map(), "S1");
  expect(line.length).toBeGreaterThan(1);
  for (const { x, y } of line) {
    expect(Math.min(x, y, area.width - x, area.height - y)).toBeGreaterThan(0);
  }
  await expect(app.field("S1 azimuth")).toHaveValue("120.5");
});

test("a new project opens where the user last looked", async ({
  app,
  fingers,
}) => {
  await app.startIn(sampleProject());
  await app.tap("Back");
  await app.tap("New project");
  const map = await app.map();
  await expect.poll(() => shownType(map)).not.toBeNull();
  await fingers.tap({ x: 195, y: 280 });
  await expect(app.text(/^39\.7\d+° N, 104\.9\d+° W/)).toBeVisible();
});

test("leaving with unsaved changes asks first", async ({ app }) => {
  await app.startIn(sampleProject());
  await app.type("S1 azimuth", "15");
  await app.tap("Back");
  await app.tap("Keep editing");
  await expect(app.field("S1 azimuth")).toHaveValue("15.0");

  await app.tap("Back");
  await app.tap("Discard");
  await app.open("Ridge Road");
  await expect(app.field("S1 azimuth")).toHaveValue("0.0");

  await app.type("S1 azimuth", "25");
  await app.tap("Back");
  await app.answer("Save");
  await expect(app.button("New project")).toBeVisible();
  await app.open("Ridge Road");
  await expect(app.field("S1 azimuth")).toHaveValue("25.0");
});
