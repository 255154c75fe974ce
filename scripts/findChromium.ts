import { chromium } from "@playwright/test";
import { Launcher } from "chrome-launcher";
import { existsSync } from "node:fs";

/** An installed Chrome or Chromium (`CHROME_PATH` first), or else Playwright's own copy. */
export function findChromium(): string | undefined {
  return [...Launcher.getInstallations(), chromium.executablePath()].find(
    (path) => existsSync(path),
  );
}
