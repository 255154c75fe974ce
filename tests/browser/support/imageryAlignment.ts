import type { Page } from "@playwright/test";
import type { LatLon } from "../../../types/geo";
import type { SiteOverlay } from "../../../types/overlays";
import { SECTOR_LABELS } from "../../../types/project";
import { wrap180 } from "../../../utils/geo/angles";
import { bearingDeg, distanceM } from "../../../utils/geo/geodesy";
import { worldPixels } from "./mercator";

const CORNER_MARGIN_PX = 12;

/** The places just inside the four corners of a view. */
export function cornerPlaces(
  centre: LatLon,
  zoom: number,
  screen: { width: number; height: number },
): LatLon[] {
  const nudged = { lat: centre.lat + 1e-4, lon: centre.lon + 1e-4 };
  const [from, to] = [worldPixels(centre, zoom), worldPixels(nudged, zoom)];
  const across = screen.width / 2 - CORNER_MARGIN_PX;
  const down = screen.height / 2 - CORNER_MARGIN_PX;
  return [-down, down].flatMap((y) =>
    [-across, across].map((x) => ({
      lat: centre.lat + (1e-4 * y) / (to.y - from.y),
      lon: wrap180(centre.lon + (1e-4 * x) / (to.x - from.x)),
    })),
  );
}

/** The pin stands on the first place, and a sector line ends on each of the others. */
export const siteOn = ([centre, ...ends]: LatLon[]): SiteOverlay => ({
  centre: centre!,
  sectors: ends.map((end, index) => ({
    label: SECTOR_LABELS[index]!,
    azimuthDeg: bearingDeg(centre!, end)!,
    beamwidthDeg: null,
    lengthM: distanceM(centre!, end),
  })),
  selected: null,
  locked: true,
});

/** Measures each ground mark on the screen against the overlay that belongs on it, in every frame. */
export const watchAlignment = (page: Page) =>
  page.evaluateHandle(() => {
    function overlayOn(index: number) {
      if (index === 0) {
        const pin = document.querySelector<SVGGElement>("[data-pin]");
        const matrix = pin?.getScreenCTM();
        return matrix && { x: matrix.e, y: matrix.f };
      }
      const line = document.querySelector<SVGPolylineElement>(
        `[data-sector-line="S${index}"]`,
      );
      const end = line && [...line.points].at(-1);
      return end?.matrixTransform(line!.getScreenCTM()!);
    }

    function gapsNow() {
      const marks = [...document.querySelectorAll("[data-ground-mark]")];
      return marks.flatMap((mark, index) => {
        const box = mark.getBoundingClientRect();
        const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
        const isInView = x > 0 && x < innerWidth && y > 0 && y < innerHeight;
        const overlay = isInView && overlayOn(index);
        return overlay ? [Math.hypot(overlay.x - x, overlay.y - y)] : [];
      });
    }

    // A resize observer runs after every animation callback and just before the paint.
    const gapsSoFar: number[] = [];
    const ticker = document.body.appendChild(document.createElement("div"));
    new ResizeObserver(() => gapsSoFar.push(...gapsNow())).observe(ticker);
    let frames = 0;
    (function tick() {
      ticker.style.width = `${1 + (frames++ % 2)}px`;
      requestAnimationFrame(tick);
    })();

    return { gapsNow, gapsSoFar };
  });
