import type { Page } from "@playwright/test";
import type { ScreenRect } from "../../../types/mapMessages";
import { PHONE } from "./browser";
import type { Point } from "./fingers";

export interface Pixel extends Point {
  /** From 0 to 255. */
  brightness: number;
}

/** The device pixels of a part of the screen, each at its middle in CSS pixels. */
export async function pixelsIn(page: Page, clip: ScreenRect): Promise<Pixel[]> {
  const shot = (await page.screenshot({ clip })).toString("base64");
  const greens = await page.evaluate(async (text) => {
    const bytes = Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext("2d")!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    return data.filter((_, index) => index % 4 === 1).join();
  }, shot);
  const ratio = PHONE.deviceScaleFactor;
  const width = clip.width * ratio;
  return greens.split(",").map((green, index) => ({
    x: clip.x + ((index % width) + 0.5) / ratio,
    y: clip.y + (Math.floor(index / width) + 0.5) / ratio,
    brightness: Number(green),
  }));
}

/** The heights that are written on the contours. */
export const contourLabels = (page: Page) =>
  page.locator(".contour-label").evaluateAll((labels) =>
    labels.map((label) => {
      const { x, y, width, height } = label.getBoundingClientRect();
      return {
        value: Number(label.textContent.replace(",", "").replace("−", "-")),
        box: { x, y, width, height },
        middle: { x: x + width / 2, y: y + height / 2 },
      };
    }),
  );

export const intervalNote = (page: Page) =>
  page.locator("[data-contour-interval]");
