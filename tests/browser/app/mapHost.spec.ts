import { expect } from "@playwright/test";
import { test } from "../support/app";
import { drawnAzimuth } from "../support/drawnSite";
import { middleOf } from "../support/middleOf";
import { sampleProject } from "../../support/sampleSites";
import { shownType } from "../../doubles/yandex/standIn";

const OFFLINE = "Offline – imagery unavailable";

test("offline from the start, editing works, and imagery comes by itself on reconnecting", async ({
  app,
  context,
  page,
}) => {
  await app.start(sampleProject());
  await context.setOffline(true);
  await app.open("Ridge Road");
  await expect(app.text(OFFLINE)).toBeVisible();
  await app.type("S1 azimuth", "90");
  await expect
    .poll(async () => drawnAzimuth(await app.map(), "S1"))
    .toBeCloseTo(90, 0);
  expect(await shownType(page)).toBeNull();
  const tip = await app.pin();

  await context.setOffline(false);
  await expect.poll(() => shownType(page)).toBe("yandex#satellite");
  await expect(app.text(OFFLINE)).toHaveCount(0);
  expect(await app.pin()).toEqual(tip);
});

test("a page that tries to navigate away asks for nothing and comes back as it was", async ({
  app,
  page,
}) => {
  await app.startIn(sampleProject());
  await app.tap("Zoom in");
  const tip = await app.pin();
  const frame = await app.map();
  const elsewhere = `${app.url}/elsewhere`;
  const requested: string[] = [];
  await page.route(elsewhere, (route) => {
    requested.push(route.request().url());
    return route.abort();
  });
  page.removeAllListeners("console");

  await frame.evaluate(
    (url) => void setTimeout(() => location.assign(url)),
    elsewhere,
  );
  await expect.poll(() => frame.isDetached()).toBe(true);
  expect(await app.pin()).toEqual(tip);
  expect(requested).toEqual([]);
});

test("in the sandbox, a script that needs storage, a frame and a worker runs, and cannot reach stored projects", async ({
  app,
  page,
  yandex,
}) => {
  await yandex.setMode("needsMore");
  await app.startIn(sampleProject());
  await expect.poll(() => shownType(page)).toBe("yandex#satellite");
  const frame = await app.map();
  expect(
    await frame.evaluate(() => [localStorage.length, localStorage.key(0)]),
  ).toEqual([1, "seen"]);
  await expect(frame.evaluate(() => parent.localStorage)).rejects.toThrow(
    /SecurityError/,
  );
});

test("a tap on Yandex's terms opens them outside the app", async ({
  app,
  context,
  fingers,
  page,
}) => {
  await app.startIn(sampleProject());
  const terms = (await app.map()).getByText("Terms of use");

  const request = context.waitForEvent("request", (each) =>
    each.isNavigationRequest(),
  );
  await fingers.tap(await middleOf(terms));
  expect((await request).url()).toBe(await terms.getAttribute("href"));
  expect(page.url()).toContain("/project/");
});
