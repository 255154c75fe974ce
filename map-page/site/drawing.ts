import type { SiteOverlay } from "../../types/overlays";
import { SECTOR_LABELS } from "../../types/project";
import type { Line } from "../geometry/lines";
import type { ScreenPoint } from "../viewport/view";
import { createAntennas, type ScreenAntenna } from "./antennas";
import { createPin } from "./pin";
import { createSector, type ScreenSector } from "./sector";
import { transformAt, markPoint } from "./shapes";
import type { DrawArea } from "./slidingPane";
import type { SitePanes } from "./panes";

export interface Drawn {
  tip: ScreenPoint | null;
  sectors: ScreenSector[];
  antennas: ScreenAntenna[];
}

export interface DrawnSite extends Drawn {
  wedgeOutlines: Line[];
}

/** Draws what is fixed to the ground: the pin, and each sector's antenna, wedge, line and dashes. */
export function createDrawing(panes: SitePanes) {
  const drawPin = createPin(panes);
  const drawAntennas = createAntennas(panes);
  const sectors = SECTOR_LABELS.map((label) => createSector(panes, label));

  return (
    site: SiteOverlay | null,
    isDragged: boolean,
    drawArea: DrawArea,
  ): DrawnSite => {
    const transform = site && transformAt(drawArea, site.centre);
    const visible = sectors.map((draw) => draw(site, transform, drawArea.view));
    const tip = markPoint(transform);
    const hasLines = visible.some(({ line }) => line.length > 0);
    drawPin(tip, { hasLines, isDragged });
    return {
      tip,
      sectors: visible,
      antennas: drawAntennas(site, drawArea),
      wedgeOutlines: visible.map(({ outline }) => outline),
    };
  };
}
