import { expect } from "@playwright/test";
import { range } from "es-toolkit";
import { encodeProjectFile } from "../../../utils/export/projectFile";
import { named } from "../../support/archives";
import { sampleProject } from "../../support/sampleSites";
import { test } from "../support/app";
import { exportWith, importFile } from "../support/projectFiles";

test("a downloaded project comes back after it is deleted, offline, from a small empty list", async ({
  app,
  page,
  context,
}) => {
  await app.start(sampleProject());
  await context.setOffline(true);
  await app.tap("Actions for Ridge Road");
  const kml = await exportWith(page, "Export for Google Earth");
  expect(kml.name).toMatch(/^Ridge Road [\d-]+\.kml$/);
  await app.tap("Actions for Ridge Road");
  const file = await exportWith(page, "Export");
  await app.tap("Actions for Ridge Road");
  await app.answer("Delete");
  await app.answer("Delete");

  for (const [width, height] of [
    [320, 568],
    [640, 360],
  ] as const) {
    await page.setViewportSize({ width, height });
    for (const name of [
      "New project",
      "Open an example site",
      "Import projects",
    ])
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  }
  await importFile(page, kml);
  await expect(app.text("is not a project file")).toBeVisible();
  await app.answer("OK");
  await importFile(page, file);
  await expect(app.text("Imported “Ridge Road”")).toBeVisible();
  await expect(app.button("Actions for Ridge Road")).toBeVisible();
});

test("a long import shows its progress, and Cancel adds nothing", async ({
  app,
  page,
}) => {
  const projects = range(2000).map((n) =>
    sampleProject({ id: `p${n}`, name: `Site ${n}` }),
  );
  const file = named("sites.json", await encodeProjectFile(projects));
  await app.start();
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: 8 });
  await importFile(page, file);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await app.answer("Cancel");
  await session.send("Emulation.setCPUThrottlingRate", { rate: 1 });
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(app.text("No site projects yet")).toBeVisible();

  await importFile(page, file);
  await expect(app.text("Imported 2,000 projects")).toBeVisible();
});
