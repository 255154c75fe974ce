import * as v from "valibot";
import { MARKER_TYPES, SECTOR_LABELS } from "./project";

// Only what is drawn belongs here: a third party's script shares the map page.

export const finite = v.pipe(v.number(), v.finite());
const within = (min: number, max: number) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const latitude = within(-90, 90);
export const longitude = within(-180, 180);
export const azimuth = v.pipe(v.number(), v.minValue(0), v.ltValue(360));
export const latLon = v.object({ lat: latitude, lon: longitude });
export const sectorLabel = v.picklist(SECTOR_LABELS);

const sector = v.object({
  label: sectorLabel,
  azimuthDeg: azimuth,
  beamwidthDeg: v.nullable(within(1, 360)),
  lengthM: within(1, 100_000),
});

/** From the pin, so that the page moves antennas with a dragged pin. Null is at the pin. */
const antennaOffset = v.nullable(
  v.object({ azimuthDeg: azimuth, distanceM: finite }),
);

const site = v.object({
  centre: latLon,
  sectors: v.array(sector),
  antennas: v.exactOptional(
    v.object(v.entriesFromList(SECTOR_LABELS, antennaOffset)),
  ),
  /** The sector whose antenna a tap or a drag now moves. */
  movingAntenna: v.exactOptional(v.nullable(sectorLabel)),
  selected: v.nullable(sectorLabel),
  locked: v.boolean(),
});

const marker = v.object({
  id: v.string(),
  ...latLon.entries,
  type: v.picklist(MARKER_TYPES),
  label: v.string(),
});

const footprint = v.object({
  id: v.string(),
  highlighted: v.boolean(),
  corners: v.array(latLon),
});

const tower = v.object({
  id: v.string(),
  ...latLon.entries,
  kind: v.picklist(["saved", "public"]),
  label: v.string(),
});

/** Names one item of a many-item group. */
export const itemRef = v.object({
  group: v.picklist(["markers", "footprints", "towers"]),
  id: v.string(),
});

/** What a finger was near enough to mean. A sector's label stands for its antenna. */
export const snap = v.object({
  point: latLon,
  target: v.union([v.picklist(["pin", "corner", ...SECTOR_LABELS]), itemRef]),
});

/** Many-item groups travel as changes, so that an edit costs the same on a crowded site. */
const changesTo = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ put: v.array(item), remove: v.array(v.string()) });

/** A group that is left out stays as it is; null clears it. */
export const overlayEntries = {
  site: v.exactOptional(v.nullable(site)),
  /** The phone's position. */
  fix: v.exactOptional(
    v.nullable(v.object({ ...latLon.entries, accuracyM: v.nullable(finite) })),
  ),
  /** The place that a search found. */
  found: v.exactOptional(v.nullable(latLon)),
  measure: v.exactOptional(
    v.nullable(v.object({ from: v.nullable(latLon), to: v.nullable(latLon) })),
  ),
  /** The corners of a footprint that is still being drawn. */
  outline: v.exactOptional(v.nullable(v.array(latLon))),
  /** The item being edited is taken out of its group, and drawn with handles. */
  selectedMarker: v.exactOptional(v.nullable(marker)),
  selectedFootprint: v.exactOptional(v.nullable(footprint)),
  markers: v.exactOptional(changesTo(marker)),
  footprints: v.exactOptional(changesTo(footprint)),
  towers: v.exactOptional(changesTo(tower)),
};

export type SectorOverlay = v.InferOutput<typeof sector>;
export type SiteOverlay = v.InferOutput<typeof site>;
export type MarkerOverlay = v.InferOutput<typeof marker>;
export type FootprintOverlay = v.InferOutput<typeof footprint>;
export type TowerOverlay = v.InferOutput<typeof tower>;
export type ItemRef = v.InferOutput<typeof itemRef>;
export type Snap = v.InferOutput<typeof snap>;
export type Overlays = v.InferOutput<
  v.ObjectSchema<typeof overlayEntries, undefined>
>;

export interface Changes<Item> {
  put: Item[];
  remove: string[];
}
