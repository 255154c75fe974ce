import { expect, type Page } from "@playwright/test";
import type { LatLon } from "../../../types/geo";
import type { ScreenRect, ToPage } from "../../../types/mapMessages";
import type { SectorOverlay, SiteOverlay } from "../../../types/overlays";
import { SECTOR_LABELS } from "../../../types/project";
import { PORTRAIT } from "./browser";
import type { Point } from "./fingers";
import type { MapPage } from "./mapPage";
import { worldPixels } from "./mercator";

export const DENVER = { lat: 39.74215, lon: -104.98763 };
export const MIDDLE = { x: PORTRAIT.width / 2, y: PORTRAIT.height / 2 };

/** A search bar and two columns of buttons. */
export const CONTROLS: ScreenRect[] = [
  { x: 10, y: 50, width: 370, height: 48 },
  { x: 10, y: 108, width: 48, height: 104 },
  { x: 332, y: 108, width: 48, height: 280 },
];

export const layout = (
  changes: Partial<Extract<ToPage, { type: "setLayout" }>> = {},
): ToPage => ({
  type: "setLayout",
  dark: false,
  units: "m",
  covered: CONTROLS,
  insets: { top: 44, right: 0, bottom: 20, left: 0 },
  ...changes,
});

/** S1 onwards at these azimuths. */
export function site(
  azimuths: number[],
  changes: Partial<
    SiteOverlay & Pick<SectorOverlay, "beamwidthDeg" | "lengthM">
  > = {},
): ToPage {
  const { beamwidthDeg = 65, lengthM = 500, ...rest } = changes;
  const sectors = azimuths.map((azimuthDeg, index) => ({
    label: SECTOR_LABELS[index]!,
    azimuthDeg,
    beamwidthDeg,
    lengthM,
  }));
  return {
    type: "setOverlays",
    site: { centre: DENVER, sectors, selected: null, locked: false, ...rest },
  };
}

export const lookAt = (centre: LatLon, zoom: number): ToPage => ({
  type: "setCenter",
  centre,
  zoom,
  exact: true,
});

export const FIT: ToPage = { type: "fitSite" };
export const zoomBy = (levels: number): ToPage => ({ type: "zoomBy", levels });

export const viewOf = async (map: MapPage) =>
  (await map.latest("viewChanged"))!.view;

/** Where places belong on the screen, by the published projection and the view that the page reports. */
export async function projectionOf(map: MapPage, middle = MIDDLE) {
  const { centre, zoom } = await viewOf(map);
  const origin = worldPixels(centre, zoom);
  const world = 2 ** (zoom + 8);
  return (place: LatLon): Point => {
    const { x, y } = worldPixels(place, zoom);
    const east = x - origin.x - world * Math.round((x - origin.x) / world);
    return { x: middle.x + east, y: middle.y + y - origin.y };
  };
}

export const gap = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export const moved = ({ x, y }: Point, right: number, down: number) => ({
  x: x + right,
  y: y + down,
});

export function expectAt(
  point: Point | null | undefined,
  place: Point,
  within = 0.2,
) {
  expect(point).toBeTruthy();
  expect(gap(point!, place)).toBeLessThanOrEqual(within);
}

/** The shortest distance from a point to a chain of segments. */
export const gapToLine = (point: Point, line: Point[]) =>
  Math.min(
    ...line.slice(1).map((to, index) => {
      const from = line[index]!;
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      const along =
        ((point.x - from.x) * dx + (point.y - from.y) * dy) /
        (dx * dx + dy * dy || 1);
      const share = Math.min(1, Math.max(0, along));
      return gap(point, moved(from, dx * share, dy * share));
    }),
  );

export const boxAt = (page: Page, selector: string) =>
  page.evaluate((wanted): ScreenRect | null => {
    const box = document.querySelector(wanted)?.getBoundingClientRect();
    return box ? box.toJSON() : null;
  }, selector);

export async function middleAt(page: Page, selector: string) {
  const box = (await boxAt(page, selector))!;
  return moved(box, box.width / 2, box.height / 2);
}

export const intersect = (a: ScreenRect, b: ScreenRect) =>
  Math.min(a.x + a.width, b.x + b.width) > Math.max(a.x, b.x) &&
  Math.min(a.y + a.height, b.y + b.height) > Math.max(a.y, b.y);

export const nextFrame = (page: Page) =>
  page.evaluate(
    "new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))",
  );
