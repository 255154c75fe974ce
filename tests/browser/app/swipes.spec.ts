import { expect } from "@playwright/test";
import { sampleProject } from "../../support/sampleSites";
import { test } from "../support/app";

test("a swipe across the controls or the panel stays on the map", async ({
  app,
  fingers,
  page,
}) => {
  await app.startIn(sampleProject());
  const mapUrl = page.url();
  for (const y of [30, 700]) {
    await fingers.drag({ x: 30, y }, { x: 330, y });
    // The browser goes back only after its own animation.
    await page.waitForTimeout(1200);
    expect(page.url()).toBe(mapUrl);
  }
});
