import type { LatLon } from "../../types/geo";
import type { SectorOverlay, SiteOverlay } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import { onChange, svg, tracer } from "../dom";
import { clipLine, clipOutline } from "../plane/clip";
import type { Lens } from "../plane/curve";
import { gapBetween, type Line } from "../plane/lines";
import { clamp, type Size } from "../plane/rects";
import { sectorShape } from "./shapes";
import type { Stage } from "./stage";

const FULL_TINT = 0.22;
const DASH_PX = 10;
const DASH_PERIOD_PX = 18;

/** What is on the screen of a sector's line, and of its dashed continuation. */
export interface SeenSector {
  label: SectorLabel;
  line: Line;
  sight: Line;
}

interface Sketch {
  centre: LatLon;
  given: SectorOverlay;
  isSelected: boolean;
  lens: Lens;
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

export function createSector(stage: Stage, label: SectorLabel) {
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
  const sight = svg("polyline", {
    class: "sight",
    color,
    ...dashes,
    "data-sector-sight": label,
  });
  const sightCasing = svg("polyline", { class: "sight-casing", ...dashes });

  const traceWedge = tracer(
    [stage.wedgeCasings, svg("polygon", { class: "wedge-casing" })],
    [stage.wedges, wedge],
  );
  const traceLine = tracer(
    [stage.casings, svg("polyline", { class: "line-casing" })],
    [stage.lines, line],
  );
  const traceSight = tracer([stage.casings, sightCasing], [stage.lines, sight]);
  const setTint = onChange((tint: number) =>
    wedge.setAttribute("fill-opacity", String(tint)),
  );
  const slideDashes = onChange((offset: number) => {
    for (const dashed of [sight, sightCasing])
      dashed.setAttribute("stroke-dashoffset", String(offset));
  });

  const erased = { label, line: [], sight: [] };
  const shapeOf = rememberLast(sectorShape);

  const draw = rememberLast((sector: Sketch | null): SeenSector => {
    if (!sector) {
      for (const trace of [traceWedge, traceLine, traceSight]) trace([]);
      return erased;
    }
    const { centre, given, isSelected, lens, screenPx } = sector;
    const shape = shapeOf(centre, given);
    const whole = shape.line(lens);
    const end = whole.at(-1)!;
    const seen = {
      label,
      line: clipLine(whole, lens.window),
      sight: isSelected ? clipLine(shape.sight(lens), lens.window) : [],
    };
    traceWedge(clipOutline(shape.wedge(lens), lens.window));
    setTint(
      tintOf(gapBetween(lens.origin, end) / screenPx, Math.log2(lens.scale)),
    );
    traceLine(seen.line);
    traceSight(seen.sight);
    // Dashes are counted from the line's end, so that they keep to the ground.
    const cutOff = gapBetween(end, seen.sight[0] ?? end);
    slideDashes(Math.round(cutOff + DASH_PX) % DASH_PERIOD_PX);
    return seen;
  });

  return (site: SiteOverlay | null, lens: Lens | null, screen: Size) => {
    const given = site?.sectors.find((sector) => sector.label === label);
    if (!site || !given || !lens) return draw(null);
    return draw({
      centre: site.centre,
      given,
      isSelected: site.selected === label,
      lens,
      screenPx: Math.max(screen.width, screen.height, 1),
    });
  };
}
