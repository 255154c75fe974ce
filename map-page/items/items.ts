import { clamp } from "es-toolkit";
import type { LatLon } from "../../types/geo";
import type {
  FootprintOverlay,
  MarkerOverlay,
  TowerOverlay,
} from "../../types/overlays";
import { MAX_MAP_LATITUDE } from "../../utils/geo/mapLimits";
import { toWorld, worldSize } from "../viewport/projection";
import { type ScreenPoint } from "../viewport/view";
import type { ScreenRect } from "../../types/mapMessages";
import { boundingRect } from "../geometry/rects";
import type { IconName } from "./icons";

// Items are projected once, to world pixels at zoom 0. Any other zoom is then a multiplication.

export interface PointItem {
  group: "markers" | "towers";
  id: string;
  at: ScreenPoint;
  place: LatLon;
  icon: IconName;
  /** Empty when there is none to draw. */
  label: string;
}

export interface FootprintItem {
  group: "footprints";
  id: string;
  corners: ScreenPoint[];
  places: LatLon[];
  bounds: ScreenRect;
  highlighted: boolean;
}

export type Item = PointItem | FootprintItem;

/** Past the map's edge, yet short of the poles, which project to infinity. */
const FARTHEST_LATITUDE = MAX_MAP_LATITUDE + 4;

const project = ({ lat, lon }: LatLon): ScreenPoint =>
  toWorld({ lat: clamp(lat, -FARTHEST_LATITUDE, FARTHEST_LATITUDE), lon }, 0);

export const markerItem = (marker: MarkerOverlay): PointItem => ({
  group: "markers",
  id: marker.id,
  at: project(marker),
  place: marker,
  icon: marker.type,
  label: marker.label.trim(),
});

/** Public towers come in hundreds, so they keep their names until tapped. */
export const towerItem = (tower: TowerOverlay): PointItem => ({
  group: "towers",
  id: tower.id,
  at: project(tower),
  place: tower,
  icon: tower.kind,
  label: tower.kind === "saved" ? tower.label.trim() : "",
});

export function footprintItem(footprint: FootprintOverlay): FootprintItem {
  const corners = footprint.corners.map(project);
  const world = worldSize(0);
  for (const corner of corners) {
    // Keeps a footprint on the antimeridian in one piece.
    corner.x -= world * Math.round((corner.x - corners[0]!.x) / world);
  }
  const { id, highlighted } = footprint;
  return {
    group: "footprints",
    id,
    corners,
    places: footprint.corners,
    bounds: boundingRect(corners),
    highlighted,
  };
}
