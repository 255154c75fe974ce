import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/browser";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "build/test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions, screenshot: "only-on-failure" },
  projects: [
    { name: "page", testDir: "e2e/page" },
    { name: "app", testDir: "e2e/app" },
  ],
});
