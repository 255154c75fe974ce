import { clamp } from "es-toolkit";
import type { LatLon } from "../../types/geo";
import type { SectorOverlay, SiteOverlay } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import { onChange, svg, pointsWriter } from "../dom";
import { clipLine, clipOutline } from "../geometry/clip";
import type { CurveTransform } from "../geometry/curve";
import { pixelDistance, type Line } from "../geometry/lines";
import { type Size } from "../geometry/rects";
import { sectorShape, startOf } from "./shapes";
import type { SitePanes } from "./panes";

const FULL_TINT = 0.22;
const DASH_PX = 10;
const DASH_PERIOD_PX = 18;

/** What is on the screen of a sector's line, and of its dashed continuation. */
export interface ScreenSector {
  label: SectorLabel;
  line: Line;
  extension: Line;
}

interface DrawnSector extends ScreenSector {
  outline: Line;
}

interface SectorState {
  centre: LatLon;
  start: LatLon;
  given: SectorOverlay;
  isSelected: boolean;
  transform: CurveTransform;
  screenPx: number;
}

/** The fill goes as the wedge outgrows the screen, and as single roofs come into view. */
function tintOf(screensLong: number, zoom: number) {
  const strength = Math.min(1.5 - screensLong, (MAX_ZOOM - zoom) / 2);
  return Number((FULL_TINT * clamp(strength, 0, 1)).toFixed(2));
}

/** Works again only when the arguments' values change, so that an edit costs one sector. */
function rememberLast<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
) {
  let last: { key: string; result: Result } | null = null;
  return (...args: Args) => {
    const key = JSON.stringify(args);
    if (last?.key !== key) last = { key, result: work(...args) };
    return last.result;
  };
}

export function createSector(panes: SitePanes, label: SectorLabel) {
  const color = SECTOR_COLOURS[label];
  const wedge = svg("polygon", {
    class: "wedge",
    color,
    "data-sector-wedge": label,
  });
  const line = svg("polyline", {
    class: "line",
    color,
    "data-sector-line": label,
  });
  const dashes = {
    "stroke-dasharray": `${DASH_PX} ${DASH_PERIOD_PX - DASH_PX}`,
  };
  const extension = svg("polyline", {
    class: "extension",
    color,
    ...dashes,
    "data-sector-extension": label,
  });
  const extensionCasing = svg("polyline", {
    class: "extension-casing",
    ...dashes,
  });

  const traceWedge = pointsWriter(
    [panes.wedgeCasings, svg("polygon", { class: "wedge-casing" })],
    [panes.wedges, wedge],
  );
  const traceLine = pointsWriter(
    [panes.casings, svg("polyline", { class: "line-casing" })],
    [panes.lines, line],
  );
  const traceExtension = pointsWriter(
    [panes.casings, extensionCasing],
    [panes.lines, extension],
  );
  const setTint = onChange((tint: number) =>
    wedge.setAttribute("fill-opacity", String(tint)),
  );
  const slideDashes = onChange((offset: number) => {
    for (const dashed of [extension, extensionCasing])
      dashed.setAttribute("stroke-dashoffset", String(offset));
  });

  const erased = { label, line: [], extension: [], outline: [] };
  const shapeOf = rememberLast(sectorShape);

  const draw = rememberLast((sector: SectorState | null): DrawnSector => {
    if (!sector) {
      for (const trace of [traceWedge, traceLine, traceExtension]) trace([]);
      return erased;
    }
    const { centre, start, given, isSelected, transform, screenPx } = sector;
    const shape = shapeOf(centre, start, given);
    const whole = shape.line(transform);
    const end = whole[whole.length - 1]!;
    const visible = {
      label,
      line: clipLine(whole, transform.window),
      extension: isSelected
        ? clipLine(shape.extension(transform), transform.window)
        : [],
    };
    const corners = clipOutline(shape.wedge(transform), transform.window);
    traceWedge(corners);
    setTint(
      tintOf(
        pixelDistance(whole[0]!, end) / screenPx,
        Math.log2(transform.scale),
      ),
    );
    traceLine(visible.line);
    traceExtension(visible.extension);
    // Dashes are counted from the line's end, so that they keep to the ground.
    const cutOff = pixelDistance(end, visible.extension[0] ?? end);
    slideDashes(Math.round(cutOff + DASH_PX) % DASH_PERIOD_PX);
    return { ...visible, outline: [...corners, ...corners.slice(0, 1)] };
  });

  return (
    site: SiteOverlay | null,
    transform: CurveTransform | null,
    screen: Size,
  ) => {
    const given = site?.sectors.find((sector) => sector.label === label);
    if (!site || !given || !transform) return draw(null);
    return draw({
      centre: site.centre,
      start: startOf(site, label),
      given,
      isSelected: site.selected === label,
      transform,
      screenPx: Math.max(screen.width, screen.height, 1),
    });
  };
}
