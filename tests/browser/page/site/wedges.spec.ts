import { expect, type Page } from "@playwright/test";
import { destination } from "../../../../utils/geo/geodesy";
import { drawnLine, drawnWedge, pinTip } from "../../support/drawnSite";
import type { Point } from "../../support/fingers";
import { test } from "../../support/mapPage";
import {
  DENVER,
  expectAt,
  gap,
  gapToLine,
  lookAt,
  projectionOf,
  site,
} from "../../support/siteMessages";

const isInWedge = (page: Page, point: Point) =>
  page.evaluate(
    ({ x, y }) =>
      document
        .querySelector<SVGPolygonElement>("[data-sector-wedge=S1]")!
        .isPointInFill(new DOMPoint(x, y)),
    point,
  );

test("a wedge across north lies on the north side, and reaches both its edges", async ({
  page,
  map,
}) => {
  await map.send(lookAt(DENVER, 15), site([350], { beamwidthDeg: 65.5 }));
  const project = await projectionOf(map);
  const at = (azimuth: number, metres = 400) =>
    project(destination(DENVER, azimuth, metres));
  for (const azimuth of [317.6, 350, 0, 22.4])
    expect(await isInWedge(page, at(azimuth))).toBe(true);
  for (const azimuth of [316.9, 23.1, 170])
    expect(await isInWedge(page, at(azimuth))).toBe(false);
  const wedge = await drawnWedge(page, "S1");
  for (const edge of [317.25, 22.75])
    expect(
      Math.min(...wedge.map((vertex) => gap(vertex, at(edge, 500)))),
    ).toBeLessThan(0.1);
});

test("360° is a disc with no spoke, and 1° a sliver", async ({ page, map }) => {
  await map.send(lookAt(DENVER, 15), site([40], { beamwidthDeg: 360 }));
  const project = await projectionOf(map);
  const at = (azimuth: number) => project(destination(DENVER, azimuth, 490));
  for (const azimuth of [0, 90, 220, 300])
    expect(await isInWedge(page, at(azimuth))).toBe(true);
  expect(
    gapToLine(project(DENVER), await drawnWedge(page, "S1")),
  ).toBeGreaterThan(130);

  await map.send(site([40], { beamwidthDeg: 1 }));
  expect(await isInWedge(page, at(40.4))).toBe(true);
  expect(await isInWedge(page, at(40.6))).toBe(false);
});

for (const [name, centre, lengthM, zoom] of [
  ["at 75° N", { lat: 75, lon: 20 }, 500, 13],
  ["across the antimeridian eastwards", { lat: -16.8, lon: 179.99 }, 5000, 12],
  ["across the antimeridian westwards", { lat: -16.8, lon: -179.99 }, 5000, 12],
  ["10 m long", DENVER, 10, 21],
  [
    "where latitude and longitude could be swapped",
    { lat: 55.78, lon: 37.55 },
    500,
    14,
  ],
] as const) {
  test(`lines and wedges end where they should ${name}`, async ({
    page,
    map,
  }) => {
    // The camera is east of the tower, and so beyond the antimeridian from one of them.
    await map.send(
      lookAt(destination(centre, 90, Math.min(lengthM / 4, 1500) - 2), zoom),
      site([80, 280], { centre, lengthM }),
    );
    const project = await projectionOf(map);
    expectAt(await pinTip(page), project(centre));
    for (const [label, azimuth] of [
      ["S1", 80],
      ["S2", 280],
    ] as const) {
      const end = (turn: number) =>
        project(destination(centre, azimuth + turn, lengthM));
      expectAt((await drawnLine(page, label)).at(-1), end(0));
      const wedge = await drawnWedge(page, label);
      for (const turn of [-32.5, -11, 20, 32.5])
        expect(gapToLine(end(turn), wedge)).toBeLessThan(0.25);
      const reach = Math.max(
        ...wedge.map((vertex) => gap(vertex, project(centre))),
      );
      expect(reach).toBeLessThan(1.01 * gap(end(0), project(centre)));
    }
  });
}
