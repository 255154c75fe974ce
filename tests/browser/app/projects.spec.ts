import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { test } from "../support/app";
import { LANDSCAPE, PORTRAIT } from "../support/browser";
import { middleOf } from "../support/middleOf";
import { sampleProject } from "../../support/sampleSites";

const SITE = sampleProject();
const LONG_NAMED = sampleProject({
  id: "long",
  name: "Château d’eau de Saint-Rémy, north compound, second mast behind the depot",
});
const NARROW = { width: 320, height: 568 };

const tab = (page: Page, name: string) => page.getByRole("tab", { name }).tap();

test("a long press duplicates, renames and deletes, and search finds by plain letters", async ({
  app,
  fingers,
}) => {
  await app.start(SITE, LONG_NAMED);
  await fingers.hold(await middleOf(app.text(SITE.name)));
  await app.tap("Duplicate");
  await app.tap("Actions for Ridge Road (2)");
  await app.tap("Rename");
  await app.field("Project name").fill("Rémy east");
  await app.tap("Save");
  await app.tap("Actions for Ridge Road");
  await app.tap("Delete");
  await expect(app.text("You can undo this")).toBeVisible();
  await app.tap("Delete");

  await app.restart();
  await app.type("Search by name", "REMY");
  await expect(app.text("Rémy")).toHaveText(["Rémy east", LONG_NAMED.name]);
  await app.type("Search by name", "ridge");
  await expect(app.text("No matching projects")).toBeVisible();
});

test("a long name with no spaces stays inside its card, dialog and toast", async ({
  app,
  page,
}) => {
  const name = "W".repeat(80);
  await page.setViewportSize(NARROW);
  await app.start(sampleProject({ name }));
  const expectInside = () =>
    expect
      .poll(() =>
        app
          .text(name)
          .evaluateAll((texts) =>
            texts.map(
              (text) =>
                text.scrollWidth <= text.clientWidth &&
                text.getBoundingClientRect().right < innerWidth,
            ),
          ),
      )
      .toEqual(expect.not.arrayContaining([false]));
  await expect(app.text(name)).toBeVisible();
  await expectInside();
  await app.tap(`Actions for ${name}`);
  await app.tap("Delete");
  await expectInside();
  await app.tap("Delete");
  await expect(app.button("Undo")).toBeInViewport({ ratio: 1 });
  await expectInside();
  await app.tap("Undo");
  await expect(app.button(`Actions for ${name}`)).toBeVisible();
});

test("a search shows its first result however far the list was scrolled", async ({
  app,
  fingers,
}) => {
  await app.start(
    ...Array.from({ length: 40 }, (_, n) =>
      sampleProject({ id: `p${99 - n}`, name: `Mast ${n}` }),
    ),
  );
  await expect(app.text("Mast 0")).toBeInViewport();
  await fingers.drag({ x: 100, y: 700 }, { x: 100, y: 200 });
  await expect(app.text("Mast 0")).not.toBeInViewport();
  await app.type("Search by name", "mast");
  await expect(app.text("Mast 0")).toBeInViewport();
});

test("details typed above a keyboard survive a restart unsaved, then save", async ({
  app,
  page,
}) => {
  await app.startIn(SITE);
  await app.tap("Details");
  await app.tap("Change sign of S3 mechanical tilt");
  await page.setViewportSize({ ...PORTRAIT, height: 400 });
  await page.keyboard.type("25");
  await expect(app.text("must be −20 to 20°")).toBeInViewport({ ratio: 1 });
  await expect(app.field("S3 mechanical tilt")).toBeInViewport({ ratio: 1 });
  await page.keyboard.press("Backspace");
  await page.setViewportSize(PORTRAIT);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('mechTiltDeg\\":-2,');

  await app.restart();
  await app.tap("Restore");
  await app.tap("Details");
  await expect(app.field("S3 mechanical tilt")).toHaveValue("-2");
  await app.save();
  await app.tap("Back");
  await expect(app.field("S1 azimuth")).toBeVisible();
});

test("feet show everywhere and public towers off requests nothing, at once and after a restart", async ({
  app,
  page,
  towers,
}) => {
  await app.start(SITE);
  await tab(page, "Settings");
  await app.radio("Feet").tap();
  await page.getByRole("switch", { name: "Show public towers" }).tap();

  for (const goToList of [() => tab(page, "Projects"), app.restart]) {
    await goToList();
    await app.open(SITE.name);
    await expect(app.field("S1 length")).toHaveValue("1640");
    await expect((await app.map()).locator("[data-scale]")).toHaveText(
      /\d ft$/,
    );
    await app.tap("Measure");
    await app.search("39.74315, -104.98763");
    await app.tap("Set as point B");
    await expect(app.text("0.0° true · 365 ft")).toBeVisible();
    await page.waitForTimeout(1200);
    expect(towers.queries).toEqual([]);
    await app.tap("Back");
    await tab(page, "Settings");
    await expect(app.field("Default line length")).toHaveValue("1640");
  }

  await page.getByRole("switch", { name: "Show public towers" }).tap();
  await tab(page, "Projects");
  await app.open(SITE.name);
  await expect.poll(() => towers.queries).not.toEqual([]);
});

/** Every control can be scrolled wholly into view, uncovered and large enough, at each size. */
async function expectUsable(page: Page) {
  const controls = page
    .locator(
      "input, textarea, [role=button], [role=radio], [role=switch], [role=tab]",
    )
    .filter({ visible: true })
    .and(
      page.locator(
        ":not([inert] *, [aria-hidden=true] *, [aria-disabled=true])",
      ),
    );
  for (const size of [LANDSCAPE, NARROW]) {
    await page.setViewportSize(size);
    await expect
      .poll(() =>
        controls.evaluateAll((elements) =>
          elements.length === 0
            ? ["no controls"]
            : elements
                .filter((element) => {
                  element.scrollIntoView({ block: "center" });
                  const box = element.getBoundingClientRect();
                  const hit = document.elementFromPoint(
                    box.x + box.width / 2,
                    box.y + box.height / 2,
                  );
                  const fits =
                    box.left >= 0 &&
                    box.top >= 0 &&
                    box.right <= innerWidth &&
                    box.bottom <= innerHeight;
                  return (
                    !fits ||
                    !element.contains(hit) ||
                    Math.min(box.width, box.height) < 44
                  );
                })
                .map((element) => element.ariaLabel ?? element.textContent),
        ),
      )
      .toEqual([]);
  }
  const { violations } = await new AxeBuilder({ page })
    .exclude("iframe")
    .withRules([
      "color-contrast",
      "label",
      "aria-command-name",
      "nested-interactive",
    ])
    .analyze();
  expect(violations).toEqual([]);
}

test("acceptance 12 (theme and landscape): the list, details and settings turn dark and stay usable", async ({
  app,
  page,
}) => {
  const DARK_TEXT = "rgb(242, 242, 242)";
  await app.start(SITE, LONG_NAMED);
  await tab(page, "Settings");
  await expect(app.text("Theme")).not.toHaveCSS("color", DARK_TEXT);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(app.text("Theme")).toHaveCSS("color", DARK_TEXT);
  await app.radio("Light").tap();
  await expect(app.text("Theme")).not.toHaveCSS("color", DARK_TEXT);
  await expectUsable(page);
  await page.emulateMedia({ colorScheme: "light" });
  await app.radio("Dark").tap();
  await expect(app.text("Theme")).toHaveCSS("color", DARK_TEXT);
  await expectUsable(page);

  await app.restart();
  await expect(app.text(SITE.name)).toHaveCSS("color", DARK_TEXT);
  await expectUsable(page);
  await app.open(SITE.name);
  await app.tap("Details");
  await expect(app.text("S1 antenna")).toHaveCSS("color", DARK_TEXT);
  await expectUsable(page);
});
