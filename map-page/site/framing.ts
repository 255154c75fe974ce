import type { LatLon } from "../../types/geo";
import type { SiteOverlay } from "../../types/overlays";
import { MIN_ZOOM, SITE_ZOOM } from "../../utils/geo/mapLimits";
import type { Shot } from "../camera/moves";
import { fromScreen, toScreen, type ScreenPoint } from "../camera/view";
import { shifted } from "../plane/lines";
import {
  boxOf,
  grown,
  middleOf,
  nearestFit,
  rectAround,
  type Room,
  type Size,
} from "../plane/rects";
import { pinBox } from "./pin";
import { isOnMap, sectorShape } from "./shapes";

/** The widest that fits is kept, which draws the site away from the controls. */
const MARGINS_PX = [96, 64, 40, 24, 12];
const TOWER = { x: 0, y: 0 };
const EVERYWHERE = { x: -1e12, y: -1e12, width: 2e12, height: 2e12 };

function centreThatPuts(
  tower: LatLon,
  at: ScreenPoint,
  zoom: number,
  size: Size,
) {
  const world = { zoom, left: 0, top: 0, width: 0, height: 0 };
  const toMiddle = { x: size.width / 2 - at.x, y: size.height / 2 - at.y };
  return fromScreen(world, shifted(toScreen(world, tower), toMiddle));
}

/** The deepest view that has the pin, lines and wedges in the clear. */
export function frameSite(
  { centre, sectors }: SiteOverlay,
  size: Size,
  room: Room,
  deepestZoom: number,
): Shot {
  const closeUp = { centre, zoom: Math.min(SITE_ZOOM, deepestZoom) };
  if (!isOnMap(centre)) return closeUp;

  const lens = { origin: TOWER, scale: 2 ** SITE_ZOOM, window: EVERYWHERE };
  const reach = boxOf([
    TOWER,
    ...sectors
      .map((sector) => sectorShape(centre, sector))
      .flatMap(({ line, wedge }) => [...line(lens), ...wedge(lens)]),
  ]);
  const pin = pinBox(TOWER);
  const middle = { x: size.width / 2, y: size.height / 2 };

  function fitAt(zoom: number, within: Room): Shot | null {
    const scale = 2 ** (zoom - SITE_ZOOM);
    const box = boxOf([
      shifted(TOWER, reach, scale),
      shifted(
        TOWER,
        { x: reach.x + reach.width, y: reach.y + reach.height },
        scale,
      ),
      pin,
      { x: pin.x + pin.width, y: pin.y },
    ]);
    // A pin alone has its tip in the middle, like any other place that the map is centred on.
    const focus = sectors.length > 0 ? middleOf(box) : TOWER;
    const centred = rectAround(
      shifted(shifted(middle, middleOf(box)), focus, -1),
      box,
    );
    for (const margin of MARGINS_PX) {
      const place = nearestFit(grown(centred, margin), within);
      if (!place) continue;
      const tip = shifted(middleOf(place), middleOf(box), -1);
      return { centre: centreThatPuts(centre, tip, zoom, size), zoom };
    }
    return null;
  }

  // Where the controls leave no room at all, the site goes under them.
  const wholeMap = { area: rectAround(middle, size), taken: [] };
  for (const within of [room, wholeMap]) {
    const deepest = sectors.length > 0 ? deepestZoom : closeUp.zoom;
    for (let zoom = deepest; zoom >= MIN_ZOOM; zoom--) {
      const shot = fitAt(zoom, within);
      if (shot) return shot;
    }
  }
  return closeUp;
}
