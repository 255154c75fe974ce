import * as v from "valibot";
import type { LatLon } from "./geo";
import { legible } from "./legible";

// What may be stored. Phones hold such data, so a limit here may widen but never narrow.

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
  "landmark",
  "other",
] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

export type Range = { min: number; max: number };

export const RANGES = {
  azimuthDeg: { min: 0, max: 360 },
  beamwidthDeg: { min: 1, max: 360 },
  lineLengthM: { min: 10, max: 20_000 },
  mechTiltDeg: { min: -20, max: 20 },
  elecTiltDeg: { min: 0, max: 20 },
  antennaDistanceM: { min: 0, max: 1000 },
};

/** In code points, so that an emoji is not two characters. */
export const MAX_LENGTHS = {
  name: 80,
  notes: 5000,
  antennaModel: 60,
  band: 30,
  label: 40,
  note: 300,
};

/** Shown for a site that has no name, or none that can be seen. */
export const UNNAMED = "Unnamed site";

export const MAX_MARKERS = 500;
export const MAX_CORNERS = 10_000;
export const MIN_CORNERS = 3;

export const countCorners = (footprints: { corners: LatLon[] }[]) =>
  footprints.reduce((sum, { corners }) => sum + corners.length, 0);

export const within = ({ min, max }: Range) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const text = (most: number) => v.pipe(v.string(), v.maxCodePoints(most));

/** Ids become part of storage keys, so they hold no separator. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** ISO 8601 in UTC. */
export const timeSchema = v.pipe(
  v.string(),
  v.check((time) => new Date(time).toJSON() === time),
);

export const pointSchema = v.object({
  lat: within({ min: -90, max: 90 }),
  lon: within({ min: -180, max: 180 }),
});

const azimuth = v.pipe(
  within(RANGES.azimuthDeg),
  v.transform((degrees) => degrees % 360),
);

const sector = v.object({
  azimuthDeg: v.nullable(azimuth),
  beamwidthDeg: v.nullable(within(RANGES.beamwidthDeg)),
  /** Null follows the project's line length. */
  lineLengthM: v.nullable(within(RANGES.lineLengthM)),
  visible: v.boolean(),
  antennaModel: text(MAX_LENGTHS.antennaModel),
  band: text(MAX_LENGTHS.band),
  mechTiltDeg: v.nullable(within(RANGES.mechTiltDeg)),
  elecTiltDeg: v.nullable(within(RANGES.elecTiltDeg)),
  /** From the pin, so that the antenna moves with it, and unrounded. Null is at the pin. */
  antennaOffset: v.nullable(
    v.object({
      azimuthDeg: azimuth,
      distanceM: within(RANGES.antennaDistanceM),
    }),
  ),
});

export const BLANK_SECTOR: Sector = {
  azimuthDeg: null,
  beamwidthDeg: null,
  lineLengthM: null,
  visible: true,
  antennaModel: "",
  band: "",
  mechTiltDeg: null,
  elecTiltDeg: null,
  antennaOffset: null,
};

const marker = v.object({
  id: idSchema,
  type: v.picklist(MARKER_TYPES),
  label: v.pipe(text(MAX_LENGTHS.label), v.transform(legible)),
  note: text(MAX_LENGTHS.note),
  ...pointSchema.entries,
});

const isPoint = (point: Partial<LatLon> | null) =>
  typeof point?.lat === "number" &&
  typeof point.lon === "number" &&
  Math.abs(point.lat) <= 90 &&
  Math.abs(point.lon) <= 180;

/** One plain loop: `pointSchema` would triple the time to open 10,000 corners. */
const corners = v.custom<LatLon[]>(
  (list) =>
    Array.isArray(list) && list.length >= MIN_CORNERS && list.every(isPoint),
);

const footprint = v.object({
  id: idSchema,
  highlighted: v.boolean(),
  corners,
});

/** All that a technician records about one site. */
export const siteSchema = v.object({
  name: v.pipe(
    text(MAX_LENGTHS.name),
    v.regex(/\S/),
    v.transform((name) => legible(name) || UNNAMED),
  ),
  centre: pointSchema,
  notes: text(MAX_LENGTHS.notes),
  mapLayer: v.picklist(MAP_LAYERS),
  showPublicTowers: v.boolean(),
  lineLengthM: within(RANGES.lineLengthM),
  sectors: v.object(v.entriesFromList(SECTOR_LABELS, sector)),
  markers: v.pipe(v.array(marker), v.maxLength(MAX_MARKERS)),
  footprints: v.pipe(
    v.array(footprint),
    v.check((footprints) => countCorners(footprints) <= MAX_CORNERS),
  ),
});

/** A saved site. */
export const projectSchema = v.object({
  ...siteSchema.entries,
  id: idSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export type Sector = v.InferOutput<typeof sector>;
export type Marker = v.InferOutput<typeof marker>;
export type Footprint = v.InferOutput<typeof footprint>;
export type Site = v.InferOutput<typeof siteSchema>;
export type Project = v.InferOutput<typeof projectSchema>;

export type ProjectSummary = Pick<
  Project,
  "id" | "name" | "centre" | "updatedAt"
>;
