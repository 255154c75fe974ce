import type { LatLon } from "../../types/geo";
import type { SectorOverlay, SiteOverlay } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";
import { wrap180 } from "../../utils/geo/angles";
import { lineStart } from "../../utils/geo/antenna";
import { MAX_MAP_LATITUDE } from "../../utils/geo/mapLimits";
import {
  centreLine,
  extensionLine,
  wedgeOutline,
  type Track,
} from "../../utils/geo/sectorShapes";
import { toWorld } from "../viewport/projection";
import { toScreen } from "../viewport/view";
import {
  curveThrough,
  type Curve,
  type CurveTransform,
} from "../geometry/curve";
import { contains, grown } from "../geometry/rects";
import type { DrawArea } from "./slidingPane";

const LARGEST_MARK_PX = 48;

export const isOnMap = ({ lat }: LatLon) => Math.abs(lat) <= MAX_MAP_LATITUDE;

/** In pixels of zoom 0 from `anchor`, which keeps a shape whole across the antimeridian. */
export function projected(anchor: LatLon, track: Track): Curve {
  const project = ({ lat, lon }: LatLon) =>
    toWorld({ lat, lon: wrap180(lon - anchor.lon) }, 0);
  const origin = project(anchor);
  return curveThrough((share) => project(track(share)).subtract(origin));
}

/** Shows the curves that were projected from `anchor`. */
export const transformAt = (
  { view, overdrawPx }: DrawArea,
  anchor: LatLon,
): CurveTransform => ({
  origin: toScreen(view, anchor),
  scale: 2 ** view.zoom,
  window: grown(
    { x: 0, y: 0, width: view.width, height: view.height },
    overdrawPx,
  ),
});

/** Where a mark at the transform's anchor goes, or null if none of it would show. */
export const markPoint = (transform: CurveTransform | null) =>
  transform &&
  contains(grown(transform.window, LARGEST_MARK_PX), transform.origin)
    ? transform.origin
    : null;

export const startOf = (site: SiteOverlay, label: SectorLabel) =>
  lineStart(site.centre, site.antennas?.[label]);

export interface SectorShape {
  line: Curve;
  extension: Curve;
  wedge: Curve;
}

/** Projected from the centre, as the pin is, wherever the line starts. */
export function sectorShape(
  centre: LatLon,
  start: LatLon,
  sector: SectorOverlay,
): SectorShape {
  const outline = wedgeOutline(start, sector).map((track) =>
    projected(centre, track),
  );
  return {
    line: projected(centre, centreLine(start, sector)),
    extension: projected(centre, extensionLine(start, sector)),
    wedge: (transform) => outline.flatMap((part) => part(transform)),
  };
}
