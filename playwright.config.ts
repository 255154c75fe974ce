import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./tests/browser/support/browser";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "build/test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "100%",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions, screenshot: "only-on-failure" },
  projects: [
    { name: "page", testDir: "tests/browser/page" },
    { name: "app", testDir: "tests/browser/app" },
    { name: "walk", testDir: "tests/browser/walk" },
  ],
});
