import type { Frame, Page } from "@playwright/test";
import type { SectorLabel } from "../../types/project";
import type { Point } from "./fingers";

// What the map page really drew, in its own coordinates.

type MapFrame = Page | Frame;

/** The vertices of a polyline or polygon; empty if it is not drawn. */
export async function drawnPoints(
  frame: MapFrame,
  selector: string,
): Promise<Point[]> {
  const text = await frame.evaluate(
    (shape) => document.querySelector(shape)?.getAttribute("points"),
    selector,
  );
  return (text?.split(" ") ?? []).map((pair) => {
    const [x, y] = pair.split(",");
    return { x: Number(x), y: Number(y) };
  });
}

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
