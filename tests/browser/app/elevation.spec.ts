import { expect } from "@playwright/test";
import { gzipSync } from "node:zlib";
import { hgtBytes, hills } from "../../support/elevationGrids";
import { test } from "../support/app";
import { addElevation } from "../support/elevation";

test("files persist", async ({ app, page }) => {
  await app.start();
  await addElevation(page, {
    name: "N36W085.hgt.gz",
    buffer: gzipSync(hgtBytes("N36W085", hills)),
  });
  await app.restart();
  await page.getByRole("tab", { name: "Settings" }).tap();
  await expect(app.text("N36W085.hgt")).toBeVisible();
});
