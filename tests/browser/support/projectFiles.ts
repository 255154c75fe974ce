import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { named, type NamedBytes } from "../../support/archives";

// By label, since the bench counts the page's time, and a search by role takes much of it.
const tap = (page: Page, name: string) =>
  page.locator(`[aria-label="${name}"]`).filter({ visible: true }).last().tap();

/** Taps an export button, and gives the file that the browser downloads. */
export async function exportWith(page: Page, button: string) {
  const downloading = page.waitForEvent("download");
  await tap(page, button);
  const download = await downloading;
  return named(
    download.suggestedFilename(),
    readFileSync(await download.path()),
  );
}

export async function importFile(page: Page, file: NamedBytes) {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "Import projects");
  await (await chooser).setFiles({ ...file, mimeType: "application/json" });
}
