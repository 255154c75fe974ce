import type { LatLon } from "../../types/geo";
import type { SectorOverlay } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";
import { formatAzimuth } from "../../utils/geo/angles";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import { html, onChange, placer, svg, tracer } from "../dom";
import { clipLine, clipOutline } from "../plane/clip";
import type { Lens } from "../plane/curve";
import { gapBetween, type Line } from "../plane/lines";
import { clamp } from "../plane/rects";
import { LABEL_SIZE } from "./labels";
import { sectorShape, type SectorShape } from "./shapes";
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

/** The fill goes as the wedge outgrows the screen, and as single roofs come into view. */
function tintOf(lengthPx: number, { window, scale }: Lens) {
  const screens = lengthPx / Math.max(window.width, window.height);
  const strength = Math.min(1.5 - screens, (21 - Math.log2(scale)) / 2);
  return Number((FULL_TINT * clamp(strength, 0, 1)).toFixed(2));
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
  const tag = html("div", {
    class: "tag sector-label",
    "data-sector-label": label,
  });
  Object.assign(tag.style, {
    width: `${LABEL_SIZE.width}px`,
    height: `${LABEL_SIZE.height}px`,
  });
  tag.style.setProperty("--sector", color);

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
  const setText = onChange((text: string) => (tag.textContent = text));
  const setSelected = onChange((isSelected: boolean) =>
    tag.classList.toggle("selected", isSelected),
  );

  let shape: SectorShape | null = null;
  let shapeKey = "";
  let isSelected = false;

  function erase() {
    for (const trace of [traceWedge, traceLine, traceSight]) trace([]);
  }

  return {
    label,
    placeLabel: placer(stage.tags, tag),

    set(centre: LatLon, sector: SectorOverlay, selected: boolean) {
      isSelected = selected;
      setSelected(selected);
      const key = JSON.stringify([centre, sector]);
      if (key === shapeKey) return;
      shapeKey = key;
      shape = sectorShape(centre, sector);
      setText(`${label} ${formatAzimuth(sector.azimuthDeg)}`);
    },

    clear() {
      shape = null;
      shapeKey = "";
      erase();
    },

    draw(lens: Lens): SeenSector {
      if (!shape) return { label, line: [], sight: [] };
      const whole = shape.line(lens);
      const end = whole.at(-1)!;
      const seen = {
        label,
        line: clipLine(whole, lens.window),
        sight: isSelected ? clipLine(shape.sight(lens), lens.window) : [],
      };
      traceWedge(clipOutline(shape.wedge(lens), lens.window));
      setTint(tintOf(gapBetween(lens.origin, end), lens));
      traceLine(seen.line);
      traceSight(seen.sight);
      // Dashes are counted from the line's end, so that they keep to the ground in a pan.
      const cutOff = gapBetween(end, seen.sight[0] ?? end);
      slideDashes(Math.round(cutOff + DASH_PX) % DASH_PERIOD_PX);
      return seen;
    },
  };
}
