import { expect } from "@playwright/test";
import { gzipped, named, zipped } from "../../support/archives";
import { hgtBytes } from "../../support/elevationGrids";
import { sampleProject } from "../../support/sampleSites";
import { test } from "../support/app";
import { pickElevation } from "../support/elevation";

const PLATEAU = hgtBytes("N39W105", () => 1609);

test("Terrain takes the file that it asks for, which outlasts a restart and can be removed", async ({
  app,
  page,
}) => {
  await app.startIn(sampleProject({ mapLayer: "terrain" }));
  await expect(app.text("Terrain needs N39W105.hgt")).toBeVisible();

  const mapMiddle = await app.mapMiddle();

  const damaged = zipped("a.zip", [named("N39W105.hgt", PLATEAU)], 0);
  damaged.buffer[2e6]! ^= 1;
  await pickElevation(page, damaged);
  await expect(app.text("Nothing added. a.zip is damaged")).toBeVisible();
  await pickElevation(page, gzipped(named("n39w105 (1).hgt", PLATEAU)));
  await expect(app.text("Ground 1,609 m")).toBeVisible();
  await expect(app.text("Terrain needs")).toHaveCount(0);
  expect(await app.mapMiddle()).toEqual(mapMiddle);

  await app.restart();
  await page.getByRole("tab", { name: "Settings" }).tap();
  await expect(app.text("2.9 MB · 3 arc-seconds")).toBeVisible();
  await app.tap("Remove N39W105.hgt");
  await app.answer("Remove");
  await expect(app.button("Remove N39W105.hgt")).toHaveCount(0);
});

test("a long import shows its progress, and neither Cancel nor closing the page leaves anything", async ({
  app,
  page,
}) => {
  const { buffer } = gzipped(named("", Buffer.alloc(25_934_402)));
  const many = Array.from({ length: 15 }, (_, index) =>
    named(`N${10 + index}E010.hgt.gz`, buffer),
  );
  const storedNames = () =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      return Array.fromAsync(
        (await root.getDirectoryHandle("elevation")).keys(),
      );
    });
  await app.start();
  await page.getByRole("tab", { name: "Settings" }).tap();

  for (const stop of [() => app.tap("Cancel"), app.restart]) {
    await pickElevation(page, ...many);
    await expect(app.text(/Adding… [1-9]/)).toBeVisible();
    await stop();
    await expect.poll(storedNames).toEqual([]);
  }
});

test("offline, a double tap opens one example site, on its terrain", async ({
  app,
  page,
  context,
}) => {
  const fetched = page.waitForEvent("requestfinished", (request) =>
    request.url().endsWith(".gz"),
  );
  await app.start();
  await fetched;
  await context.setOffline(true);
  await app.button("Open an example site").dblclick();
  await expect(app.text("Ground 1,076 m")).toBeVisible();
  const map = await app.map();
  await expect(
    map.locator(".terrain[aria-busy=false] canvas").first(),
  ).toBeVisible();
  await app.tap("Back");
  await expect(app.text("Cross Mountain example")).toHaveCount(1);
});
