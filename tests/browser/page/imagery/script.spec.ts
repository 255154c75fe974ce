import { expect } from "@playwright/test";
import {
  TIMEOUT_MS,
  RETRY_DELAYS_MS,
} from "../../../../map-page/imagery/timeouts";
import { test } from "../../support/imageryPage";

const SATELLITE = "yandex#satellite";
const FIRST_RETRY_MS = RETRY_DELAYS_MS[0]!;

for (const [mode, loads] of [
  ["scriptFails", 1],
  ["modulesFail", 2],
  ["modulesHang", 2],
  ["mapThrows", 1],
] as const) {
  test(`recovers by itself once ${mode} has passed`, async ({ open, page }) => {
    const map = await open({ mode, fakeClock: true });
    if (mode === "modulesHang") {
      await expect(page.locator("html")).toHaveAttribute("data-yandex-runs");
      await map.wait(TIMEOUT_MS.script);
    }
    await map.expectState("unavailable", null);
    await map.yandex.setMode("working");
    await map.wait(FIRST_RETRY_MS + RETRY_DELAYS_MS[1]!);
    await map.expectState("shown", SATELLITE);
    expect(map.yandex.scriptLoads()).toBe(loads);
  });
}

test("a script that keeps failing is given up on, until the app returns to the foreground", async ({
  open,
  page,
}) => {
  const map = await open({ mode: "scriptFails", fakeClock: true });
  for (let round = 0; round < RETRY_DELAYS_MS.length + 3; round++) {
    await expect(page.locator("script[src]")).toHaveCount(0);
    await map.wait(3_600_000);
  }
  expect(map.yandex.scriptRequests()).toHaveLength(RETRY_DELAYS_MS.length + 1);
  expect(await map.states()).toEqual(["loading", "unavailable"]);
  await map.yandex.setMode("working");
  await map.connect();
  await map.expectState("shown", SATELLITE);
});

test("a hung script is reported, and works when it arrives late", async ({
  open,
  page,
}) => {
  const map = await open({ mode: "scriptHangs", fakeClock: true });
  await map.connect();
  await map.expectState("loading", null);
  // Paused, so that no retry can be what succeeds.
  await page.clock.pauseAt(
    (await page.evaluate(() => Date.now())) + TIMEOUT_MS.script,
  );
  await map.expectState("unavailable", null);
  await map.yandex.setMode("working");
  await page.locator(".imagery-pane").waitFor({ state: "attached" });
  await page.clock.resume();
  await map.expectState("shown", SATELLITE);
  expect(map.yandex.scriptRequests()).toHaveLength(1);
});

test("a retry overtakes a hung script, which then never runs", async ({
  open,
  page,
}) => {
  const map = await open({ mode: "scriptHangs", fakeClock: true });
  await expect.poll(map.yandex.scriptRequests).toHaveLength(1);
  await map.yandex.setMode("working", { keepHanging: true });
  await map.wait(TIMEOUT_MS.script);
  await map.wait(FIRST_RETRY_MS);
  await map.expectState("shown", SATELLITE);

  const late = page.waitForEvent("requestfinished", (request) =>
    request.url().includes("apikey"),
  );
  await map.yandex.setMode("working");
  await late;
  await map.send({ type: "setLayer", layer: "hybrid" });
  await map.expectState("shown", "yandex#hybrid");
  await expect(page.locator("html")).toHaveAttribute("data-yandex-runs", "1");
});
