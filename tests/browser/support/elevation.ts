import { expect, type Page } from "@playwright/test";
import type { NamedBytes } from "../../support/archives";

/** Taps "Add elevation file" on the open screen, and picks these files. */
export async function pickElevation(page: Page, ...files: NamedBytes[]) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add elevation file" }).tap();
  const mimeType = "application/octet-stream";
  await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType })));
}

/** From the list of projects, through Settings, and back to the list. */
export async function addElevation(page: Page, ...files: NamedBytes[]) {
  await page.getByRole("tab", { name: "Settings" }).tap();
  await pickElevation(page, ...files);
  await expect(page.getByText(/^Added /)).toBeVisible({ timeout: 60_000 });
  await page.getByRole("tab", { name: "Projects" }).tap();
}
