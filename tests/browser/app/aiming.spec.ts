import { expect, type Locator, type Page } from "@playwright/test";
import { handOn, ORIENTATIONS, SENSORS, SITE, SPIRE } from "../support/aiming";
import { test } from "../support/app";
import { middleOf } from "../support/middleOf";

const UPRIGHT = 90;
const SMALL_SCREENS = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 640, height: 360 },
] as const;

const figure = (page: Page, name: string | RegExp) =>
  page.getByRole("group", { name, exact: true });
const widthOf = async (locator: Locator) =>
  (await locator.boundingBox())!.width;
const dialDeg = async (page: Page) =>
  Number(
    /rotate\((.+)deg/.exec(
      (await page.getByTestId("dial").getAttribute("style")) ?? "",
    )?.[1],
  );

test.describe("with permission", () => {
  test.use({ permissions: [...SENSORS, "geolocation", "camera"] });

  test("acceptance 6: target 100 is right 10° from heading 90, and left 5° from 105, in both orientations", async ({
    app,
    page,
  }) => {
    const hand = await handOn(page);
    await app.startIn(SITE);
    await app.tap("Compass");
    for (const orientation of ORIENTATIONS) {
      await hand.rotate(orientation);
      await hand.point(90);
      // Chromium rounds its angles to a tenth of a degree.
      await expect(
        figure(page, /^True heading (89\.9|90\.[01])°/),
      ).toBeInViewport();
      await expect(app.text("Turn right 10°")).toBeInViewport();
      await hand.point(105);
      await expect(
        figure(page, /^Difference −(4\.9|5\.[01])°/),
      ).toBeInViewport();
      await expect(app.text("Turn left 5°")).toBeInViewport();
    }
    await hand.point(105, UPRIGHT);
    await expect(app.text("Hold the phone flat")).toBeVisible();
  });

  test("the dial crosses north the short way", async ({ app, page }) => {
    const hand = await handOn(page);
    await app.startIn(SITE);
    await app.tap("Compass");
    await hand.point(10);
    await expect.poll(() => dialDeg(page)).toBeCloseTo(-10, 0);
    await hand.point(350);
    await expect.poll(() => dialDeg(page)).toBeCloseTo(10, 0);
  });

  test("a double tap sets one correction, which turns the dial and the pin, and leaves small screens their room", async ({
    app,
    page,
    fingers,
  }) => {
    const hand = await handOn(page);
    const label = "The old spire of St Mary Magdalene, left";
    await app.startIn({ ...SITE, markers: [{ ...SPIRE, label }] });
    await app.tap("Compass");
    // Steel adds 12° to what the phone senses.
    await hand.point(47);
    await app.tap("Correct on landmark");
    await expect(app.text(/from S1's antenna/)).toBeVisible();
    await page.waitForTimeout(2000);
    await fingers.doubleTap(await middleOf(app.button("Set correction")));
    await expect(
      app.text(/^Corrected −(11\.9|12\.[01])° on The/),
    ).toBeVisible();
    await expect.poll(() => dialDeg(page)).toBeCloseTo(-35, 0);
    for (const size of SMALL_SCREENS) {
      await hand.resize(size);
      await expect(figure(page, /^Stability/)).toBeInViewport({ ratio: 1 });
      const dial = page.getByTestId("dial");
      await expect
        .poll(() => dial.evaluate(({ clientWidth }) => clientWidth))
        .toBeGreaterThan(Math.min(size.width, size.height) / 2);
    }

    await app.tap("Back");
    await app.tap("Camera");
    await app.tap("Menu");
    await app.radio(label).tap();
    await app.tap("Close menu");
    for (const size of SMALL_SCREENS) {
      await hand.resize(size);
      await hand.point(47, UPRIGHT);
      // An arrow stands in for the pin while the phone swings round.
      await expect(async () => {
        const { x } = await middleOf(page.getByTestId("target pin"));
        expect(x).toBeCloseTo(size.width / 2, -1);
      }).toPass({ timeout: 10_000 });
      await hand.point(38, UPRIGHT);
      await expect(app.text("Turn right 9°")).toBeVisible();
      await expect(
        page.getByTestId("pin label").getByText(label),
      ).toBeInViewport({ ratio: 1 });
    }
    // The pin would be behind the lower cards.
    await hand.resize(SMALL_SCREENS[0]);
    await hand.point(47, UPRIGHT + 25);
    await expect(async () => {
      const cards = await page.getByTestId("bottomRight cards").boundingBox();
      const { y } = await middleOf(page.getByTestId("edge arrow"));
      expect(y).toBeCloseTo(cards!.y - 32, 0);
    }).toPass({ timeout: 10_000 });
  });

  test("acceptance 11: the menu is a sheet in the camera view, and the map is not shown, in both orientations", async ({
    app,
    page,
  }) => {
    const hand = await handOn(page);
    await app.startIn(SITE);
    await app.tap("Camera");
    for (const orientation of ORIENTATIONS) {
      await hand.rotate(orientation);
      await hand.point(110, UPRIGHT);
      await app.tap("Menu");
      await app.tap("Aim at S2");
      await expect(app.text("Turn right 10°")).toBeInViewport();
      await expect(page.locator("video")).toHaveJSProperty("paused", false);
      await expect(page.getByTitle("Site map")).toBeHidden();
      await app.tap("Close menu");
    }
    await app.tap("Back");
    await expect(page.locator("video")).toHaveCount(0);
    await expect(app.field("S1 azimuth")).toHaveValue(/^100/);
  });

  test("acceptance 12: the line grows to 8 px, the controls are dark, and the panels work in both orientations", async ({
    app,
    page,
    fingers,
  }) => {
    const hand = await handOn(page);
    await app.start(SITE);
    await page.getByRole("tab", { name: "Settings" }).tap();
    await app.radio("Dark").tap();
    await page.getByRole("tab", { name: "Projects" }).tap();
    await app.open(SITE.name);
    await app.tap("Camera");
    await hand.point(95, UPRIGHT);
    const stroke = page.getByTestId("target stroke");
    await expect.poll(() => widthOf(stroke)).toBeCloseTo(3, 0);
    await app.tap("Menu");
    for (let px = 3; px < 8; px++) await app.tap("Increase line thickness");
    await app.tap("Close menu");

    const panel = (name: string) =>
      page.getByRole("button", { name: `${name} panel` });
    for (const orientation of ORIENTATIONS) {
      await hand.rotate(orientation);
      await hand.point(95, UPRIGHT);
      await expect(app.text("Turn right 5°")).toBeInViewport();
      await expect.poll(() => widthOf(stroke)).toBeCloseTo(8, 0);
      await expect(page.getByTestId("guidance")).toHaveCSS(
        "background-color",
        "rgb(27, 31, 35)",
      );

      await panel("GPS").tap();
      await expect(app.text(/GPS fix, ±4 m/)).toBeInViewport({ ratio: 1 });
      await panel("Pin height").tap();
      const level = await middleOf(page.getByTestId("target pin"));
      await app.tap("Raise pin");
      const raised = await middleOf(page.getByTestId("target pin"));
      expect(level.y - raised.y).toBeCloseTo(6.4, 0);

      await panel("Zoom").tap();
      await app.tap("Zoom in");
      await expect(panel("Zoom")).toContainText("+1");
      await expect(app.text("Approximate: S1")).toBeVisible();
      await fingers.pinch(await middleOf(page.locator("video")), 200, 50);
      await expect(panel("Zoom")).toContainText("1×");
      await panel("Zoom").tap();
      await expect(app.button("Zoom in")).toBeHidden();
    }
  });
});

test("acceptance 10: a refused camera is explained, and the compass is offered, in both orientations", async ({
  app,
  page,
  context,
}) => {
  // Whatever is not granted is refused.
  await context.grantPermissions(SENSORS);
  const hand = await handOn(page);
  await app.startIn(SITE);
  for (const orientation of ORIENTATIONS) {
    await hand.rotate(orientation);
    await app.tap("Camera");
    await expect(app.text(/so it needs the camera/)).toBeInViewport();
    await app.tap("Use compass instead");
    await hand.point(100);
    await expect(app.text("True heading needs location")).toBeInViewport();
    await expect(figure(page, "Declination unknown")).toBeVisible();
    await expect(figure(page, /^Stability/)).toBeInViewport({ ratio: 1 });
    await app.tap("Back");
  }
});
