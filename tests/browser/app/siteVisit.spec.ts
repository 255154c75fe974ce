import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, type Request } from "@playwright/test";
import { handOn, SENSORS, SITE } from "../support/aiming";
import { test } from "../support/app";
import { LANDSCAPE, PORTRAIT } from "../support/browser";
import { isLoopback } from "../support/network";

const ALLOWED_HOST =
  /^((log\.)?api-maps\.yandex\.ru|[\w-]+\.maps\.yandex\.net|towers\.test)$/;

/** Every text that the visit types holds this word. */
const PRIVATE = "Quillon";

const VISITS = [
  {
    name: "online",
    viewport: PORTRAIT,
    theme: "Light",
    units: "Metres",
    length: "500",
    offline: false,
  },
  {
    name: "offline, in landscape, dark and in feet",
    viewport: LANDSCAPE,
    theme: "Dark",
    units: "Feet",
    length: "1640",
    offline: true,
  },
  {
    name: "at 320 px",
    viewport: { width: 320, height: 568 },
    theme: "Dark",
    units: "Metres",
    length: "500",
    offline: false,
  },
];

async function expectAccessible(page: Page, screen: string) {
  // Contrast cannot be judged while a panel is still fading in.
  await page.waitForTimeout(300);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join("\n")}`,
    );
  expect.soft(serious, screen).toEqual([]);
}

for (const { name, viewport, theme, units, length, offline } of VISITS) {
  test.describe(name, () => {
    test.use({ viewport, permissions: ["geolocation", "camera", ...SENSORS] });

    test("a whole site visit is accessible, survives a restart, and sends none of the project's text", async ({
      app,
      context,
      fingers,
      page,
    }) => {
      test.slow();
      const requests: Request[] = [];
      context.on("request", (request) => requests.push(request));
      const hand = await handOn(page);

      await page.goto(app.url);
      await app.button("I understand").waitFor();
      if (viewport === LANDSCAPE) await hand.rotate("landscape");
      await hand.point(90);
      await expectAccessible(page, "notice");
      await app.tap("I understand");
      await context.setOffline(offline);
      await page.getByRole("tab", { name: "Settings" }).tap();
      for (const choice of [theme, units]) await app.radio(choice).tap();
      await expectAccessible(page, "settings");
      await page.getByRole("tab", { name: "Projects" }).tap();

      await app.newSiteAt(`${SITE.centre.lat}, ${SITE.centre.lon}`);
      await app.search(`${PRIVATE} Road`);
      await app.tap("Clear");
      await app.type("S1 azimuth", "100");
      await app.type("S1 beamwidth", "65");
      await app.tap("Space evenly");
      await expect(app.field("S3 length")).toHaveValue(length);
      await app.tap("Map layers");
      await expectAccessible(page, "map");
      await app.radio("Hybrid").tap();

      const tip = await app.pin();
      const near = (east: number, south: number) =>
        fingers.tap({ x: tip.x + east, y: tip.y + south });
      await app.tap("Measure");
      await near(-50, 50);
      await expect(app.text(/^22\d\.\d° true/)).toBeVisible();
      await expectAccessible(page, "measure");
      await app.tap("Footprint");
      for (const [east, south] of [
        [-70, 20],
        [-30, 20],
        [-30, 60],
      ] as const)
        await near(east, south);
      await app.tap("Close");
      await expectAccessible(page, "footprint");
      await app.tap("Marker");
      await near(20, 55);
      await app.type("Label", `${PRIVATE} hut`);
      await app.type("Note", `${PRIVATE} key`);
      await expectAccessible(page, "marker");
      await app.tap("Done");

      await app.tap("Details");
      for (const field of ["Project name", "Notes", "S1 antenna model"])
        await app.field(field).fill(PRIVATE);
      await expectAccessible(page, "details");
      await app.tap("Back");

      // The browser's fix keeps the time it was set at, and by now may have expired.
      await hand.renewFix();
      await app.tap("Compass");
      await expect(app.text("Turn right 10°")).toBeVisible();
      await expectAccessible(page, "compass");
      await app.tap("Back");
      await hand.point(95, 90);
      await hand.renewFix();
      await app.tap("Camera");
      await expect(app.text("Turn right 5°")).toBeVisible();
      await expectAccessible(page, "camera");
      await app.tap("Menu");
      await expectAccessible(page, "menu");
      await app.tap("Back");

      expect(await app.pin()).toEqual(tip);
      await app.save();
      await context.setOffline(false);
      await app.restart();
      await expect(app.text(PRIVATE)).toBeVisible();
      await expectAccessible(page, "list");
      await app.open(PRIVATE);
      await expect(app.field("S3 azimuth")).toHaveValue("340.0");
      await app.tap("Details");
      await expect(app.field("S1 antenna model")).toHaveValue(PRIVATE);

      const outward = requests.filter(
        (request) =>
          request.url().startsWith("http") &&
          !isLoopback(new URL(request.url())),
      );
      // The policy stops Yandex's click counter before it leaves the page.
      const sent = outward.filter(
        (request) => request.failure()?.errorText !== "csp",
      );
      expect(sent.length).toBeGreaterThan(0);
      for (const request of sent) {
        expect(new URL(request.url()).hostname).toMatch(ALLOWED_HOST);
        expect(
          JSON.stringify([
            request.url(),
            request.postData(),
            request.headers(),
          ]),
        ).not.toContain(PRIVATE);
      }
    });
  });
}
