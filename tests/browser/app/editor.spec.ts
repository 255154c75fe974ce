import { expect } from "@playwright/test";
import { test } from "../support/app";
import { LANDSCAPE, PORTRAIT } from "../support/browser";
import { drawnAzimuth, drawnLine, drawnMark } from "../support/drawnSite";
import { middleOf } from "../support/middleOf";
import { sampleProject } from "../../support/sampleSites";

const SAVED_PLACE = "39.742150° N, 104.987630° W";

test("a saved site opens locked; unlocked, a drag moves the pin in one undo step", async ({
  app,
  fingers,
  page,
}) => {
  await app.startIn(sampleProject());
  const dragPin = async () => {
    const { x, y } = await app.pin();
    await fingers.drag({ x, y: y - 25 }, { x: x + 40, y: y + 5 });
  };
  await dragPin();
  await expect(app.text("Tap Unlock")).toBeVisible();
  await expect(app.text(SAVED_PLACE)).toBeVisible();

  await app.tap("Unlock");
  const before = await app.pin();
  await dragPin();
  await expect(app.text(SAVED_PLACE)).toHaveCount(0);
  const after = await app.pin();
  expect(after.x).toBeGreaterThan(before.x + 25);

  await expect(app.text(/^Moved \d+ m SE$/)).toBeVisible();
  await page.getByRole("alert").getByRole("button", { name: "Undo" }).tap();
  await expect(app.button("Undo")).toHaveCount(0);
  expect(await app.pin()).toEqual(before);
  await app.tap("Redo");
  expect(await app.pin()).toEqual(after);
});

test("the handle turns the selected sector, and its field follows while the finger is down", async ({
  app,
  fingers,
}) => {
  await app.startIn(sampleProject());
  await app.tap("Unlock");
  await app.type("S2 azimuth", "120,");
  await expect(app.field("S2 azimuth")).toHaveValue("120,");
  const map = await app.map();
  const tip = await app.pin();

  await fingers.press(await middleOf(map.locator("[data-sector-handle]")));
  await fingers.slide([{ x: tip.x, y: tip.y + 110 }]);
  await expect
    .poll(async () => Number(await app.field("S2 azimuth").inputValue()))
    .toBeGreaterThan(170);
  await fingers.lift();
  await expect
    .poll(
      async () =>
        Number(await app.field("S2 azimuth").inputValue()) -
        (await drawnAzimuth(map, "S2"))!,
    )
    .toBeCloseTo(0, 0);

  await app.tap("Undo");
  await expect(app.field("S2 azimuth")).toHaveValue("120.0");
});

test("Space evenly shows old and new, with an Undo that goes once it is out of date", async ({
  app,
  page,
}) => {
  await app.startIn(sampleProject());
  await app.tap("Unlock");
  await app.type("S1 azimuth", "200");
  await app.tap("Space evenly");
  const toast = page.getByRole("alert").filter({ hasText: "→" });
  await expect(toast).toContainText("S2 120.0° → 320.0°");
  await expect(toast).toContainText("S3 240.0° → 80.0°");
  await toast.getByRole("button", { name: "Undo" }).tap();
  await expect(app.field("S3 azimuth")).toHaveValue("240.0");
  await expect(app.field("S1 azimuth")).toHaveValue("200.0");

  await app.tap("Space evenly");
  await app.tap("Hide S3");
  await expect(toast).toHaveCount(0, { timeout: 3000 });
  await expect.poll(async () => drawnLine(await app.map(), "S3")).toEqual([]);
});

test("typed coordinates show their hemispheres before they are set, and bad ones their reason", async ({
  app,
}) => {
  await app.startIn(sampleProject());
  await app.tap("Unlock");
  await app.search("91, 10");
  await expect(app.text(/Invalid coordinates.*atitude/)).toBeVisible();
  await app.search("41°52’37.4”N 87°38’9.2”W");
  await expect(app.text("41.877056° N, 87.635889° W")).toBeVisible();
  await expect(app.text(SAVED_PLACE)).toBeVisible();
  await app.tap("Set as tower centre");
  await expect(app.text(SAVED_PLACE)).toHaveCount(0);

  await app.search("89.5, 10");
  await app.tap("Set as tower centre");
  await expect(app.text("89.500000° N, 10.000000° E")).toBeVisible();
  await expect(app.text("cannot show a site beyond 85°")).toBeVisible();
});

test("a tap on the coordinates copies them", async ({ app, context, page }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.startIn(sampleProject());
  await app.text(SAVED_PLACE).tap();
  await expect(app.text("Coordinates copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    SAVED_PLACE,
  );
});

test("GPS centring offers the fix, and asks first above 15 m", async ({
  app,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({
    latitude: 48.1,
    longitude: -1.6,
    accuracy: 16,
  });
  await app.startIn(sampleProject());
  await app.tap("Unlock");
  await app.tap("GPS centre");
  await expect(app.text("Your position, ±16 m")).toBeVisible();
  await expect
    .poll(async () => (await drawnMark(await app.map(), "[data-fix]"))?.x)
    .toBeCloseTo(195, -1);
  await app.tap("Set as tower centre");
  await app.tap("Wait");
  await expect(app.text(SAVED_PLACE)).toBeVisible();

  await context.setGeolocation({
    latitude: 48.1001,
    longitude: -1.6,
    accuracy: 15,
  });
  await expect(app.text("Your position, ±15 m")).toBeVisible();
  await app.tap("Set as tower centre");
  await expect(app.text(SAVED_PLACE)).toHaveCount(0);
  await expect(app.text("48.100100° N, 1.600000° W")).toBeVisible();
});

test("refused location is explained, and the tower can still be placed by hand", async ({
  app,
  context,
  fingers,
}) => {
  await context.grantPermissions([]);
  await app.startIn(sampleProject());
  await app.tap("GPS centre (location refused)");
  await expect(app.text("GPS centring needs location")).toBeVisible();
  await app.tap("Tower");
  await fingers.tap({ x: 150, y: 200 });
  await app.answer("Move anyway");
  expect(await app.pin()).toEqual({
    x: expect.closeTo(150, 0),
    y: expect.closeTo(200, 0),
  });
});

test("with the keyboard up, Next walks through the fields and Done lets go", async ({
  app,
  page,
}) => {
  await app.startIn(sampleProject());
  await app.field("S1 length").tap();
  await page.setViewportSize({ ...PORTRAIT, height: 520 });
  await expect(app.button("Tower")).toHaveCount(0);
  await app.tap("Next");
  await expect(app.field("S2 azimuth")).toBeFocused();
  await page.keyboard.type("99");
  await expect
    .poll(async () => drawnAzimuth(await app.map(), "S2"))
    .toBeCloseTo(99, 0);
  expect(
    (await page.getByTitle("Site map").boundingBox())!.height,
  ).toBeGreaterThan(380);
  await app.tap("Done");
  await expect(page.locator("input:focus")).toHaveCount(0);
});

test("a swipe on its grip folds the panel", async ({ app, fingers }) => {
  await app.startIn(sampleProject());
  const { x, y } = await middleOf(app.button("Fold panel"));
  await fingers.drag({ x, y }, { x, y: y + 100 });
  await expect(app.button("Select S2 120.0°")).toBeVisible();
});

for (const size of [PORTRAIT, LANDSCAPE, { width: 320, height: 568 }]) {
  test(`at ${size.width}×${size.height} no button covers a label or Yandex's credits`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(size);
    await app.startIn(sampleProject());
    await app.tap("Zoom in");
    await app.pin();
    const map = await app.map();
    const labels = await map.locator("[data-sector-label]").all();
    expect(labels).toHaveLength(3);
    const area = (await page.getByTitle("Site map").boundingBox())!;
    const credits = {
      x: 0,
      y: area.height - 36,
      width: area.width,
      height: 36,
    };
    const kept = [
      credits,
      ...(await Promise.all(
        labels.map(async (label) => (await label.boundingBox())!),
      )),
    ];

    for (const button of await page.getByRole("button").all()) {
      const box = (await button.boundingBox())!;
      expect(box.x + box.width).toBeLessThanOrEqual(size.width);
      const covered = kept.filter(
        ({ x, y, width, height }) =>
          x < box.x + box.width &&
          box.x < x + width &&
          y < box.y + box.height &&
          box.y < y + height,
      );
      expect(covered).toEqual([]);
    }
  });
}
