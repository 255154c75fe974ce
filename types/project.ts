import type { LatLon } from "./geo";

export const SECTOR_LABELS = ["S1", "S2", "S3"] as const;
export type SectorLabel = (typeof SECTOR_LABELS)[number];

export const MAP_LAYERS = ["satellite", "hybrid", "street", "terrain"] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export const MARKER_TYPES = [
  "tower",
  "shelter",
  "generator",
  "gate",
  "cabinet",
  "other",
] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

export interface Sector {
  azimuthDeg: number | null;
  beamwidthDeg: number | null;
  /** Null follows the project's line length. */
  lineLengthM: number | null;
  visible: boolean;
  antennaModel: string;
  band: string;
  mechTiltDeg: number | null;
  elecTiltDeg: number | null;
}

export interface Marker extends LatLon {
  id: string;
  type: MarkerType;
  label: string;
  note: string;
}

export interface Footprint {
  id: string;
  highlighted: boolean;
  corners: LatLon[];
}

/** All that a technician records about one site. */
export interface Site {
  name: string;
  centre: LatLon;
  notes: string;
  mapLayer: MapLayer;
  showPublicTowers: boolean;
  lineLengthM: number;
  sectors: Record<SectorLabel, Sector>;
  markers: Marker[];
  footprints: Footprint[];
}

/** A saved site. Times are ISO 8601. */
export interface Project extends Site {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export type ProjectSummary = Pick<
  Project,
  "id" | "name" | "centre" | "updatedAt"
>;
