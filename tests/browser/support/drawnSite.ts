import type { Frame, Page } from "@playwright/test";
import type { SectorLabel } from "../../../types/project";
import type { Point } from "./fingers";

// What the map page really drew, in its own coordinates.

type MapFrame = Page | Frame;

/** The vertices of a polyline or polygon; empty if it is not drawn. */
export const drawnPoints = (frame: MapFrame, selector: string) =>
  frame.evaluate((wanted): Point[] => {
    const shape = document.querySelector<SVGPolylineElement>(wanted);
    // In mid-pan, shapes slide as a whole.
    const slide = shape?.getScreenCTM();
    if (!shape || !slide) return [];
    return Array.from(shape.points, ({ x, y }) => ({
      x: x + slide.e,
      y: y + slide.f,
    }));
  }, selector);

export const drawnLine = (frame: MapFrame, label: SectorLabel) =>
  drawnPoints(frame, `[data-sector-line="${label}"]`);

export const drawnWedge = (frame: MapFrame, label: SectorLabel) =>
  drawnPoints(frame, `[data-sector-wedge="${label}"]`);

/** Degrees clockwise from up. */
export const screenDirection = (from: Point, to: Point) =>
  ((Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI + 360) % 360;

/** To a thousandth of a degree, so that a line straight up is 0 and never 359.9999. */
export async function drawnAzimuth(frame: MapFrame, label: SectorLabel) {
  const line = await drawnLine(frame, label);
  const [from, to] = [line[0], line.at(-1)];
  if (!from || !to) return null;
  return Number(screenDirection(from, to).toFixed(3)) % 360;
}

/** Where the origin of an SVG mark is; null if it is not drawn. */
export const drawnMark = (frame: MapFrame, selector: string) =>
  frame.evaluate((mark): Point | null => {
    const matrix = document
      .querySelector<SVGGraphicsElement>(mark)
      ?.getScreenCTM();
    return matrix ? { x: matrix.e, y: matrix.f } : null;
  }, selector);

export const pinTip = (frame: MapFrame) => drawnMark(frame, "[data-pin]");
