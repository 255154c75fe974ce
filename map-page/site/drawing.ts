import type { SiteOverlay } from "../../types/overlays";
import { SECTOR_LABELS } from "../../types/project";
import type { ScreenPoint } from "../camera/view";
import { createPin } from "./pin";
import { createSector, type SeenSector } from "./sector";
import { lensOn, markPoint } from "./shapes";
import type { Tracing } from "./sheet";
import type { Stage } from "./stage";

export interface Drawn {
  tip: ScreenPoint | null;
  sectors: SeenSector[];
}

/** Draws what is fixed to the ground: the pin, and each sector's wedge, line and dashes. */
export function createDrawing(stage: Stage) {
  const drawPin = createPin(stage);
  const sectors = SECTOR_LABELS.map((label) => createSector(stage, label));

  return (
    site: SiteOverlay | null,
    isCarried: boolean,
    tracing: Tracing,
  ): Drawn => {
    const lens = site && lensOn(tracing, site.centre);
    const seen = sectors.map((draw) => draw(site, lens, tracing.view));
    const tip = markPoint(lens);
    const hasLines = seen.some(({ line }) => line.length > 0);
    drawPin(tip, { hasLines, isCarried });
    return { tip, sectors: seen };
  };
}
