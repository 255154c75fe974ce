import { expect } from "@playwright/test";
import { groupBy, median, memoize, range, sumBy } from "es-toolkit";
import type { LatLon } from "../../../../types/geo";
import { squareAt } from "../../../../utils/elevation/hgt";
import { wrap180 } from "../../../../utils/geo/angles";
import { PORTRAIT } from "../../support/browser";
import type { Point } from "../../support/fingers";
import { viewOf } from "../../support/itemPixels";
import { test } from "../../support/mapPage";
import { serveTerrain } from "../../support/terrainPage";
import {
  contourLabels,
  intervalNote,
  pixelsIn,
} from "../../support/terrainPixels";

const PATCH = 96;
const PATCHES = [
  ...[0, PORTRAIT.width - PATCH].flatMap((x) =>
    [0, PORTRAIT.height - PATCH].map((y) => ({ x, y })),
  ),
  // The files' edges cross here.
  { x: (PORTRAIT.width - PATCH) / 2, y: (PORTRAIT.height - PATCH) / 2 },
].map((corner) => ({ ...corner, width: PATCH, height: PATCH }));

/** Each view is on the corner of four files. `rise` is in metres for each 3 arc-seconds. */
const VIEWS = [
  { lat: 61, lon: -150, zoom: 8, rise: 1, files: "coarse" },
  { lat: 36, lon: -84, zoom: 12, rise: 1, files: "coarse" },
  { lat: 47, lon: 11, zoom: 15, rise: 3, files: "mixed" },
  { lat: -17, lon: 180, zoom: 17, rise: 12, files: "mixed" },
  { lat: -33, lon: -70, zoom: 21, rise: 48, files: "fine" },
] as const;

for (const { zoom, rise, files, ...centre } of VIEWS) {
  test(`contours lie within a pixel of the data at ${centre.lat}, ${centre.lon}, zoom ${zoom}`, async ({
    page,
    map,
  }) => {
    const terrain = await serveTerrain(page, map);
    const view = viewOf(centre, zoom);
    const latAt = memoize((y: number) => view.placeAt({ x: 0, y }).lat);
    const lonAt = memoize((x: number) => view.placeAt({ x, y: 0 }).lon);
    await map.send(
      { type: "connectImagery", key: null, paid: false, online: true },
      view.show,
    );
    await page.addStyleTag({
      content: ".contour-label, .scale { visibility: hidden }",
    });

    let worst = 0;
    // Planes whose samples are whole metres, so that the data is exact. Two of them fix both axes.
    for (const eastward of [1, -1]) {
      const ground = ({ lat, lon }: LatLon) =>
        1001 +
        rise * 1200 * (lat - centre.lat + eastward * wrap180(lon - centre.lon));
      const heightAt = ({ x, y }: Point) =>
        ground({ lat: latAt(y), lon: lonAt(x) });
      const slopeAt = ({ x, y }: Point) =>
        Math.hypot(
          heightAt({ x: x + 1, y }) - heightAt({ x, y }),
          heightAt({ x, y: y + 1 }) - heightAt({ x, y }),
        );
      await terrain.setFiles(
        ...range(-2, 2).flatMap((north) =>
          range(-2, 2).map((east) => {
            const isFine =
              files === "fine" || (files === "mixed" && (north + east) % 2);
            return {
              name: squareAt({
                lat: centre.lat + north,
                lon: centre.lon + east,
              }).name,
              samples: isFine ? (3601 as const) : (1201 as const),
              ground,
            };
          }),
        ),
      );
      const note = await intervalNote(page).textContent();
      const interval = Number(/\d+/.exec(note!)![0]);

      for (const patch of PATCHES) {
        const pixels = await pixelsIn(page, patch);
        const paper = median(pixels.map(({ brightness }) => brightness));
        const inked = pixels.filter(
          ({ brightness }) => brightness < paper - 20,
        );
        const lines = Object.entries(
          groupBy(inked, (pixel) => Math.round(heightAt(pixel) / interval)),
        ).filter(([, line]) => line.length > 40);
        expect(lines.length).toBeGreaterThan(0);
        for (const [count, line] of lines) {
          const offsets = line.map(
            (pixel) =>
              (heightAt(pixel) - Number(count) * interval) / slopeAt(pixel),
          );
          const middle = sumBy(offsets, Number) / offsets.length;
          worst = Math.max(worst, Math.abs(middle));
          // No part of the line strays: an index contour's own half width is 0.63 px.
          expect(Math.max(...offsets.map(Math.abs))).toBeLessThan(1.63);
        }
      }

      // A line that was a whole interval out would pass the above, but not this.
      const labels = await contourLabels(page);
      expect(labels.length).toBeGreaterThan(1);
      for (const { value, middle } of labels)
        expect(
          Math.abs(heightAt(middle) - value) / slopeAt(middle),
        ).toBeLessThan(1);
    }
    test.info().annotations.push({
      type: "worst",
      description: `${worst.toFixed(2)} px`,
    });
    expect(worst).toBeLessThanOrEqual(1);
  });
}
