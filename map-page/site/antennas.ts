import type { SiteOverlay } from "../../types/overlays";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import { pointsWriter, positionWriter, svg } from "../dom";
import { clipLine } from "../geometry/clip";
import { pixelDistance } from "../geometry/lines";
import { toScreen, type ScreenPoint } from "../viewport/view";
import type { SitePanes } from "./panes";
import { markPoint, startOf, transformAt } from "./shapes";
import type { DrawArea } from "./slidingPane";

export const ANTENNA_RADIUS = 9;
export const ANTENNA_RING_RADIUS = 22;

/** Nearer than this, an antenna's mark would hide the pin's tip, so it has none. */
export const isApartFromPin = (at: ScreenPoint, tip: ScreenPoint) =>
  pixelDistance(at, tip) >= 12;

export interface ScreenAntenna {
  label: SectorLabel;
  at: ScreenPoint;
}

/** A numbered disc where a sector's line starts, tied to the pin by dots. The one being moved has a ring. */
function createAntenna(panes: SitePanes, label: SectorLabel) {
  const color = SECTOR_COLOURS[label];
  const number = svg("text", { y: 4.3 });
  number.textContent = label.slice(1);
  const putMark = positionWriter(
    panes.tip,
    svg(
      "g",
      { class: "antenna", color, "data-antenna": label },
      svg("circle", { r: ANTENNA_RADIUS }),
      number,
    ),
  );
  const putRing = positionWriter(
    panes.tip,
    svg(
      "g",
      { "data-antenna-ring": label },
      svg("circle", { r: ANTENNA_RING_RADIUS, class: "hair-casing" }),
      svg("circle", { r: ANTENNA_RING_RADIUS, class: "extension", color }),
    ),
  );
  const traceTie = pointsWriter(
    [panes.wedges, svg("polyline", { class: "tie hair-casing" })],
    [panes.places, svg("polyline", { class: "tie hair" })],
  );

  function locate(site: SiteOverlay | null, drawArea: DrawArea) {
    const isMoving = site?.movingAntenna === label;
    if (!site || !(isMoving || site.antennas?.[label])) return null;
    const tip = toScreen(drawArea.view, site.centre);
    const transform = transformAt(drawArea, startOf(site, label));
    if (!isMoving && !isApartFromPin(transform.origin, tip)) return null;
    const tie = clipLine([tip, transform.origin], transform.window);
    return { at: markPoint(transform), tie, isMoving };
  }

  return (site: SiteOverlay | null, drawArea: DrawArea): ScreenAntenna[] => {
    const { at = null, tie = [], isMoving } = locate(site, drawArea) ?? {};
    putMark(at);
    putRing(isMoving ? at : null);
    traceTie(tie);
    return at ? [{ label, at }] : [];
  };
}

export function createAntennas(panes: SitePanes) {
  const antennas = SECTOR_LABELS.map((label) => createAntenna(panes, label));
  return (site: SiteOverlay | null, drawArea: DrawArea) =>
    antennas.flatMap((draw) => draw(site, drawArea));
}
