import { expect, type Locator, type Page } from "@playwright/test";
import { sampleProject } from "../../support/sampleSites";
import { appOn, test as base, type App } from "../support/app";
import type { Point } from "../support/fingers";

const SITE = sampleProject();
const DEPOT = sampleProject({ id: "depot", name: "Depot" });

/** Each control is hit at its right end, where a dialog's main button tends to appear. */
const test = base.extend<{
  doubleTap: (target: Locator | Point, gapMs?: number) => Promise<void>;
}>({
  doubleTap: async ({ fingers, page }, provide) =>
    provide(async (target, gapMs) => {
      await fingers.doubleTap(
        "x" in target ? target : await rightEndOf(target),
        gapMs,
      );
      await expect(page.getByTestId("tap-cover")).toHaveCount(0);
    }),
});

async function rightEndOf(control: Locator) {
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width - 20, y: y + height / 2 };
}

const inDialog = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true });

async function expectAzimuths(app: App, ...azimuths: string[]) {
  for (const [index, azimuth] of azimuths.entries())
    await expect(app.field(`S${index + 1} azimuth`)).toHaveValue(azimuth);
}

test("in the list a double tap deletes nothing, opens nothing and discards one site's work", async ({
  app,
  doubleTap,
  page,
}) => {
  await app.start(SITE, DEPOT);
  await doubleTap(app.button("Actions for Depot"));
  await doubleTap(inDialog(page, "Delete"), 250);
  await expect(app.text("Delete “Depot”?")).toBeVisible();
  await app.answer("Cancel");
  await app.tap("Actions for Depot");
  await doubleTap(inDialog(page, "Duplicate"));
  await expect(app.button("Actions for Depot (2)")).toBeVisible();

  const hasUnsavedNote = (note: string) =>
    page.evaluate((text) => JSON.stringify(localStorage).includes(text), note);
  // A second window leaves unsaved work too, which the first would ask about as it starts.
  const other = appOn(await page.context().newPage(), app.url);
  await other.restart();
  for (const [each, { id, name }] of [
    [other, DEPOT],
    [app, SITE],
  ] as const) {
    await each.open(name);
    await each.tap("Details");
    await each.field("Notes").fill(`Note on ${id}`);
    await expect.poll(() => hasUnsavedNote(`Note on ${id}`)).toBe(true);
  }
  await app.restart();
  await doubleTap(inDialog(page, "Discard"));
  await app.answer("Restore");
  await app.tap("Details");
  await expect(app.field("Notes")).toHaveValue(/^Note on/);
});

test("in the editor a double tap is one action, and repeats and taps elsewhere stay quick", async ({
  app,
  doubleTap,
  fingers,
  page,
}) => {
  await app.start();
  await app.newSiteAt("39.74215, -104.98763");
  for (const [index, azimuth] of ["10", "145", "260"].entries())
    await app.field(`S${index + 1} azimuth`).fill(azimuth);
  await doubleTap(app.button("Save"));
  await app.field("Project name").fill("Mast");
  await doubleTap(inDialog(page, "Save"));
  await doubleTap(app.button("Lock"));

  await doubleTap(app.button("Marker"));
  await doubleTap({ x: 100, y: 420 });
  await doubleTap(app.button("Delete marker"));
  await app.tap("Footprint");
  await doubleTap({ x: 100, y: 300 });
  await fingers.tapInTurn(
    [
      { x: 140, y: 300 },
      { x: 140, y: 340 },
      { x: 100, y: 340 },
    ],
    30,
  );
  await expect(app.text("Corners so far: 4.")).toBeVisible();
  await fingers.doubleTap(await rightEndOf(app.button("Undo")), 50);
  await expect(app.text("Corners so far: 2.")).toBeVisible();
  await app.tap("Redo");
  await doubleTap(app.button("Close"));
  await doubleTap(app.button("Delete footprint"));
  await app.tap("Measure");
  await doubleTap(app.button("Done"));
  await expect(app.button("Unlock")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expectAzimuths(app, "10.0", "145.0", "260.0");

  // The question appears under the finger, and then the map does.
  await app.tap("Tower");
  await doubleTap({ x: 100, y: 200 });
  await doubleTap(inDialog(page, "Cancel"));
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await app.tap("Details");
  await app.field("Notes").waitFor();
  await doubleTap(app.button("Back"));
  await expect(app.button("Unlock")).toBeVisible();
  await app.button("Unlock").focus();
  for (const name of ["Lock", "Unlock"]) {
    await page.keyboard.press("Enter");
    await expect(app.button(name)).toBeVisible();
  }
});

test("after a slow render the second tap still reaches neither the map nor a button", async ({
  app,
  doubleTap,
  page,
}) => {
  await app.startIn(SITE);
  await page.evaluate(() =>
    addEventListener(
      "click",
      () => {
        const until = performance.now() + 600;
        while (performance.now() < until);
      },
      { capture: true },
    ),
  );
  await doubleTap(app.button("Unlock"));
  await expect(app.button("Lock")).toBeVisible();
  await app.tap("Marker");
  await app.search("40, -105");
  await doubleTap(app.button("Close"));
  await expect(app.text("Tap the map to place a marker")).toBeVisible();
  await expect(app.text("unsaved")).toHaveCount(0);
});
