import type { Page } from "@playwright/test";
import type { LatLon } from "../../../types/geo";
import type { MarkerOverlay } from "../../../types/overlays";
import { wrap180 } from "../../../utils/geo/angles";
import { PHONE, PORTRAIT } from "./browser";
import type { Point } from "./fingers";
import { tilesPainted } from "./mapPage";
import { worldPixels } from "./mercator";

export const MIDDLE = { x: PORTRAIT.width / 2, y: PORTRAIT.height / 2 };

export const put = <Item>(...items: Item[]) => ({ put: items, remove: [] });

/** A view, and the places that lie at its screen points by the published projection. */
export function viewOf(centre: LatLon, zoom: number) {
  const origin = worldPixels(centre, zoom);

  function placeAt({ x, y }: Point): LatLon {
    let lat = 0;
    for (let step = 45; step > 1e-12; step /= 2) {
      const seenY = worldPixels({ lat, lon: 0 }, zoom).y - origin.y + MIDDLE.y;
      lat += seenY > y ? step : -step;
    }
    const degreesEast = ((x - MIDDLE.x) * 360) / 2 ** (zoom + 8);
    return { lat, lon: wrap180(centre.lon + degreesEast) };
  }

  return {
    show: { type: "setCenter", centre, zoom, exact: true } as const,
    placeAt,
    marker: (id: string, at: Point, label = ""): MarkerOverlay => ({
      id,
      ...placeAt(at),
      type: "gate",
      label,
    }),
    footprint: (id: string, corners: Point[], highlighted = false) => ({
      id,
      highlighted,
      corners: corners.map(placeAt),
    }),
  };
}

export const square = ({ x, y }: Point, reach: number) => [
  { x: x - reach, y: y - reach },
  { x: x + reach, y: y - reach },
  { x: x + reach, y: y + reach },
  { x: x - reach, y: y + reach },
];

export async function shotAround(page: Page, { x, y }: Point, reach: number) {
  const [left, top] = [x - reach, y - reach].map(Math.round) as [
    number,
    number,
  ];
  await tilesPainted(page);
  return page.screenshot({
    clip: { x: left, y: top, width: 2 * reach, height: 2 * reach },
  });
}

/** Where the screen shows one kind of ink near a point, in CSS pixels; null if it shows none. */
export async function inkNear(
  page: Page,
  ink: "casing" | "highlight",
  at: Point,
  reach = 24,
) {
  const shot = await shotAround(page, at, reach);
  const pixels = await page.evaluate(
    async ([bytes, wanted]) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext("2d")!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      return Array.from({ length: width * height }, (_, index) => index)
        .filter((index) => {
          const [red, green] = [data[4 * index]!, data[4 * index + 1]!];
          return wanted === "casing" ? green < 120 : green - red > 40;
        })
        .map((index) => ({ x: index % width, y: Math.floor(index / width) }));
    },
    [[...shot], ink] as const,
  );
  if (pixels.length === 0) return null;

  const [across, down] = (["x", "y"] as const).map((axis) => {
    const values = pixels.map((pixel) => pixel[axis]);
    const from = Math.min(...values) / PHONE.deviceScaleFactor;
    const to = (Math.max(...values) + 1) / PHONE.deviceScaleFactor;
    const middle = Math.round(at[axis] - reach) + (from + to) / 2;
    return { middle, size: to - from };
  });
  return { x: across!.middle, y: down!.middle, width: across!.size };
}

/** How far the middle of the cased thing near a point is from that point. */
export async function missAt(page: Page, at: Point, reach?: number) {
  const ink = await inkNear(page, "casing", at, reach);
  return ink ? Math.hypot(ink.x - at.x, ink.y - at.y) : Infinity;
}
