import { chromium, type LaunchOptions } from "@playwright/test";
import { findChromium } from "../../../scripts/findChromium";

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

export const PHONE = {
  viewport: PORTRAIT,
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
};

export const launchOptions: LaunchOptions = {
  executablePath: findChromium() ?? chromium.executablePath(),
  args: [
    // Whatever slips past the tests' routes still resolves no name.
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    "--use-fake-device-for-media-stream",
    // The map's frame stays in the app's process. Across two, Chromium drops simulated taps
    // that come in quick succession, and a benchmark would count only one of them.
    "--disable-site-isolation-trials",
  ],
};
