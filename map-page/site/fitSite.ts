import type { SiteOverlay } from "../../types/overlays";
import { MIN_ZOOM, SITE_ZOOM } from "../../utils/geo/mapLimits";
import type { ViewTarget } from "../viewport/moves";
import { centreThatPuts } from "../viewport/view";
import { shifted, pointsAlong } from "../geometry/lines";
import {
  boundingRect,
  middleOf,
  rectAround,
  type FreeSpace,
  type Size,
} from "../geometry/rects";
import { shiftIntoFreeSpace } from "../geometry/shiftIntoFreeSpace";
import { pinBox } from "./pin";
import { isOnMap, sectorShape, startOf } from "./shapes";

/** The widest that fits is kept, which draws the site away from the controls. */
const MARGINS_PX = [64, 40, 24, 14, 6];
const TOWER = { x: 0, y: 0 };
const EVERYWHERE = rectAround(TOWER, { width: 1e12, height: 1e12 });

function pinFigure() {
  const { x, y, width } = pinBox(TOWER);
  return [TOWER, { x, y }, { x: x + width, y }];
}

/** The deepest view that has the pin, lines and wedges in the clear. */
export function fitSite(
  site: SiteOverlay,
  { width, height }: Size,
  space: FreeSpace,
  deepestZoom: number,
): ViewTarget {
  const { centre, sectors } = site;
  const closeUp = { centre, zoom: Math.min(SITE_ZOOM, deepestZoom) };
  if (!isOnMap(centre)) return closeUp;

  const curves = sectors
    .map((sector) => sectorShape(centre, startOf(site, sector.label), sector))
    .flatMap(({ line, wedge }) => [line, wedge]);
  const linesAt = (zoom: number) =>
    curves.map((curve) =>
      curve({ origin: TOWER, scale: 2 ** zoom, window: EVERYWHERE }),
    );
  const middle = { x: width / 2, y: height / 2 };

  function fitAt(zoom: number, within: FreeSpace): ViewTarget | null {
    const lines = linesAt(zoom);
    const corners = [...pinFigure(), ...lines.flat()];
    const box = boundingRect(corners);
    if (box.width > width || box.height > height) return null;

    const figure = [
      ...corners,
      ...lines.flatMap((line) => [...pointsAlong(line, 0)]),
    ];
    // A pin alone has its tip in the middle, like any other place that the map is centred on.
    const wanted =
      curves.length > 0 ? shifted(middle, middleOf(box), -1) : middle;
    for (const margin of MARGINS_PX) {
      const tip = shiftIntoFreeSpace(figure, wanted, within, margin);
      if (tip)
        return {
          centre: centreThatPuts(centre, tip, { zoom, width, height }),
          zoom,
        };
    }
    return null;
  }

  /** Tracing is dearer the deeper it is, so the zooms at which the site outgrows the screen are ruled out from afar. */
  function zoomThatFills() {
    const box = boundingRect([TOWER, ...linesAt(MIN_ZOOM).flat()]);
    const room = Math.min(width / box.width, height / box.height);
    return MIN_ZOOM + Math.floor(Math.log2(room));
  }

  // Where the controls leave no space at all, the site goes under them.
  const wholeMap = { area: { x: 0, y: 0, width, height }, taken: [] };
  const deepest =
    curves.length > 0 ? Math.min(deepestZoom, zoomThatFills()) : closeUp.zoom;
  for (const within of [space, wholeMap]) {
    for (let zoom = deepest; zoom >= MIN_ZOOM; zoom--) {
      const target = fitAt(zoom, within);
      if (target) return target;
    }
  }
  return closeUp;
}
