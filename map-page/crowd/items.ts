import { CRS } from "leaflet";
import type { LatLon } from "../../types/geo";
import type {
  FootprintOverlay,
  MarkerOverlay,
  TowerOverlay,
} from "../../types/overlays";
import { MAX_MAP_LATITUDE } from "../../utils/geo/mapLimits";
import { worldSize, type ScreenPoint } from "../camera/view";
import { boxAround, union, type Box } from "./boxes";
import type { IconName } from "./icons";

// Items are projected once, to world pixels at zoom 0. Any other zoom is then a multiplication.

export interface Spot {
  group: "markers" | "towers";
  id: string;
  at: ScreenPoint;
  icon: IconName;
  /** Empty when there is none to draw. */
  label: string;
}

export interface Outline {
  group: "footprints";
  id: string;
  corners: ScreenPoint[];
  bounds: Box;
  highlighted: boolean;
}

export type Item = Spot | Outline;

/** Past the map's edge, yet short of the poles, which project to infinity. */
const FARTHEST_LATITUDE = MAX_MAP_LATITUDE + 4;

const project = ({ lat, lon }: LatLon): ScreenPoint =>
  CRS.EPSG3395.latLngToPoint(
    {
      lat: Math.max(-FARTHEST_LATITUDE, Math.min(FARTHEST_LATITUDE, lat)),
      lng: lon,
    },
    0,
  );

export const markerItem = (marker: MarkerOverlay): Spot => ({
  group: "markers",
  id: marker.id,
  at: project(marker),
  icon: marker.type,
  label: marker.label.trim(),
});

/** Public towers come in hundreds, so they keep their names until tapped. */
export const towerItem = (tower: TowerOverlay): Spot => ({
  group: "towers",
  id: tower.id,
  at: project(tower),
  icon: tower.kind,
  label: tower.kind === "saved" ? tower.label.trim() : "",
});

const NOWHERE: Box = {
  left: Infinity,
  top: Infinity,
  right: -Infinity,
  bottom: -Infinity,
};

export function footprintItem(footprint: FootprintOverlay): Outline {
  const corners = footprint.corners.map(project);
  const world = worldSize(0);
  let bounds = NOWHERE;
  for (const corner of corners) {
    // Keeps a footprint on the antimeridian in one piece.
    corner.x -= world * Math.round((corner.x - corners[0]!.x) / world);
    bounds = union(bounds, boxAround(corner, 0));
  }
  const { id, highlighted } = footprint;
  return { group: "footprints", id, corners, bounds, highlighted };
}
