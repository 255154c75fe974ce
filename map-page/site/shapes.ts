import { CRS } from "leaflet";
import type { LatLon } from "../../types/geo";
import type { SectorOverlay } from "../../types/overlays";
import { wrap180 } from "../../utils/geo/angles";
import { MAX_MAP_LATITUDE } from "../../utils/geo/mapLimits";
import {
  centreLine,
  sightLine,
  wedgeOutline,
  type Track,
} from "../../utils/geo/sectorShapes";
import { toScreen } from "../camera/view";
import { curveThrough, type Curve, type Lens } from "../plane/curve";
import { contains, grown } from "../plane/rects";
import type { Tracing } from "./sheet";

const LARGEST_MARK_PX = 48;

export const isOnMap = ({ lat }: LatLon) => Math.abs(lat) <= MAX_MAP_LATITUDE;

/** In pixels of zoom 0 from `anchor`, which keeps a shape whole across the antimeridian. */
export function projected(anchor: LatLon, track: Track): Curve {
  const project = ({ lat, lon }: LatLon) =>
    CRS.EPSG3395.latLngToPoint({ lat, lng: wrap180(lon - anchor.lon) }, 0);
  const origin = project(anchor);
  return curveThrough((share) => project(track(share)).subtract(origin));
}

/** Shows the curves that were projected from `anchor`. */
export const lensOn = (
  { view, overdrawPx }: Tracing,
  anchor: LatLon,
): Lens => ({
  origin: toScreen(view, anchor),
  scale: 2 ** view.zoom,
  window: grown(
    { x: 0, y: 0, width: view.width, height: view.height },
    overdrawPx,
  ),
});

/** Where a mark at the lens's anchor goes, or null if none of it would show. */
export const markPoint = (lens: Lens | null) =>
  lens && contains(grown(lens.window, LARGEST_MARK_PX), lens.origin)
    ? lens.origin
    : null;

export interface SectorShape {
  line: Curve;
  sight: Curve;
  wedge: Curve;
}

export function sectorShape(
  centre: LatLon,
  sector: SectorOverlay,
): SectorShape {
  const outline = wedgeOutline(centre, sector).map((track) =>
    projected(centre, track),
  );
  return {
    line: projected(centre, centreLine(centre, sector)),
    sight: projected(centre, sightLine(centre, sector)),
    wedge: (lens) => outline.flatMap((part) => part(lens)),
  };
}
