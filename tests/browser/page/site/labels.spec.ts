import { expect, type Page } from "@playwright/test";
import { SECTOR_LABELS } from "../../../../types/project";
import { destination } from "../../../../utils/geo/geodesy";
import { drawnLine, drawnMark, drawnPoints } from "../../support/drawnSite";
import { test } from "../../support/mapPage";
import {
  boxAt,
  CONTROLS,
  DENVER,
  expectAt,
  gap,
  gapToLine,
  intersect,
  lookAt,
  middleAt,
  projectionOf,
  site,
  layout,
} from "../../support/siteMessages";

const CREDITS_TOP = 844 - 20 - 36;

async function expectClear(page: Page, selectors: string[]) {
  const boxes = await Promise.all(
    selectors.map((selector) => boxAt(page, selector)),
  );
  const others = [
    ...CONTROLS,
    (await boxAt(page, "[data-scale]"))!,
    await boxAt(page, "[data-pin]"),
  ];
  for (const box of boxes) {
    expect(box).not.toBeNull();
    const { x, y, width, height } = box!;
    expect([
      x >= 0,
      x + width <= 390,
      y >= 44,
      y + height <= CREDITS_TOP,
    ]).not.toContain(false);
    expect(others.filter((other) => other && intersect(box!, other))).toEqual(
      [],
    );
    others.push(box);
  }
}

const labelOf = (label: string) => `[data-sector-label=${label}]`;

test("labels keep clear of each other, the pin and the buttons, even on lines that coincide", async ({
  page,
  map,
}) => {
  await map.send(layout());
  for (const azimuths of [
    [0, 120, 240],
    [40, 41, 42],
    [90, 90, 90],
    [359.9, 180, 0.1],
  ]) {
    for (const zoom of [5, 13, 15, 18]) {
      await map.send(lookAt(DENVER, zoom), site(azimuths, { selected: "S2" }));
      await expectClear(page, SECTOR_LABELS.map(labelOf));
    }
  }
});

test("a label is never nearer another line than its own, nor over one", async ({
  page,
  map,
}) => {
  await map.send(layout());
  for (const azimuths of [
    [0, 120, 240],
    [230, 236, 240],
    [80, 95, 110],
    [10, 30, 200],
    [170, 180, 190],
  ]) {
    for (const zoom of [13, 14, 15]) {
      await map.send(lookAt(DENVER, zoom), site(azimuths));
      const lines = await Promise.all(
        SECTOR_LABELS.map((label) => drawnLine(page, label)),
      );
      for (const [index, label] of SECTOR_LABELS.entries()) {
        expect([
          azimuths,
          zoom,
          label,
          await boxAt(page, labelOf(label)),
        ]).not.toContain(null);
        const middle = await middleAt(page, labelOf(label));
        const gaps = lines.map((line) => gapToLine(middle, line));
        // Labels lie on whole pixels.
        expect(gaps[index]).toBeLessThan(Math.min(...gaps) + 1.5);
        if (gaps[index]! > 1) expect(Math.min(...gaps)).toBeGreaterThan(13);
      }
    }
  }
});

test("a label stays beside its line wherever the line crosses the screen, and leaves with it", async ({
  page,
  map,
}) => {
  await map.send(layout());
  for (const azimuth of [0, 45, 90, 200, 300]) {
    await map.send(site([azimuth], { lengthM: 20_000 }));
    const along = destination(DENVER, azimuth, 9000);
    for (const asideM of [-160, 0, 160]) {
      await map.send(lookAt(destination(along, azimuth + 90, asideM), 17));
      await expectClear(page, [labelOf("S1")]);
      const away = gapToLine(
        await middleAt(page, labelOf("S1")),
        await drawnLine(page, "S1"),
      );
      expect(away).toBeGreaterThan(15);
      expect(away).toBeLessThan(60);
    }
    await map.send(lookAt(destination(along, azimuth + 90, 900), 17));
    expect(await boxAt(page, labelOf("S1"))).toBeNull();
  }
});

test("the widest label and the longest coordinates fit their boxes", async ({
  page,
  map,
  fingers,
}) => {
  const centre = { lat: -38.888888, lon: -108.888888 };
  await map.send(lookAt(centre, 15), site([288.8], { centre }));
  await fingers.press({ x: 195, y: 400 });
  await fingers.slide([{ x: 20, y: 60 }]);
  for (const selector of [labelOf("S1"), "[data-pin-readout]"]) {
    const spare = await page.locator(selector).evaluate((label) => {
      const text = new Range();
      text.selectNodeContents(label);
      return label.clientWidth - text.getBoundingClientRect().width;
    });
    expect(spare).toBeGreaterThan(4);
  }
});

test("the scale bar is as long as it says, in metres or feet", async ({
  page,
  map,
}) => {
  for (const [units, zoom, text, metres] of [
    ["m", 15, "200 m", 200],
    ["m", 10, "5 km", 5000],
    ["ft", 18, "100 ft", 30.48],
    ["ft", 11, "2 mi", 3218.688],
  ] as const) {
    await map.send(layout({ units }), lookAt(DENVER, zoom));
    await expect(page.locator("[data-scale]")).toHaveText(`N${text}`);
    const project = await projectionOf(map);
    const length = gap(
      project(DENVER),
      project(destination(DENVER, 90, metres)),
    );
    expect((await boxAt(page, ".scale-bar"))!.width).toBeCloseTo(length, 0);
    const { y, height } = (await boxAt(page, "[data-scale]"))!;
    expect(y + height).toBeLessThanOrEqual(CREDITS_TOP);
  }
});

test("a fix has a circle of its true accuracy, and a found place its own mark", async ({
  page,
  map,
}) => {
  const found = destination(DENVER, 30, 60);
  await map.send(lookAt(DENVER, 18), {
    type: "setOverlays",
    fix: { ...DENVER, accuracyM: 35 },
    found,
  });
  const project = await projectionOf(map);
  expectAt(await drawnMark(page, "[data-fix]"), project(DENVER));
  expectAt(await drawnMark(page, "[data-found]"), project(found));
  const circle = await drawnPoints(page, "[data-fix-accuracy]");
  for (const azimuth of [10, 100, 235])
    expect(
      gapToLine(project(destination(DENVER, azimuth, 35)), circle),
    ).toBeLessThan(0.25);

  await map.send({ type: "setOverlays", fix: { ...DENVER, accuracyM: null } });
  await expect(
    page.locator("[data-fix], [data-fix-accuracy], [data-found]"),
  ).toHaveCount(2);
  await map.send({ type: "setOverlays", fix: null, found: null });
  await expect(page.locator("[data-fix], [data-found]")).toHaveCount(0);
});
