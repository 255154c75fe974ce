import * as fc from "fast-check";
import { legible } from "../../types/legible";
import {
  BLANK_SECTOR,
  MAP_LAYERS,
  MARKER_TYPES,
  type Footprint,
  type Marker,
  type Project,
  type Sector,
  type Site,
} from "../../types/project";
import type { Entry } from "../../utils/storage/parts";
import { encodeProject } from "../../utils/storage/storedFormat";

const sectorAt = (azimuthDeg: number): Sector => ({
  ...BLANK_SECTOR,
  azimuthDeg,
  beamwidthDeg: 65,
});

export const sampleSite = (overrides: Partial<Site> = {}): Site => ({
  name: "Ridge Road",
  centre: { lat: 39.74215, lon: -104.98763 },
  notes: "",
  mapLayer: "satellite",
  showPublicTowers: true,
  lineLengthM: 500,
  sectors: { S1: sectorAt(0), S2: sectorAt(120), S3: sectorAt(240) },
  markers: [],
  footprints: [],
  ...overrides,
});

export const sampleMarker = (overrides: Partial<Marker> = {}): Marker => ({
  id: "main-gate",
  type: "gate",
  label: "Main gate",
  note: "",
  lat: 39.742,
  lon: -104.9878,
  ...overrides,
});

export const sampleFootprint = (
  overrides: Partial<Footprint> = {},
): Footprint => ({
  id: "shelter-roof",
  highlighted: false,
  corners: [
    { lat: 39.7422, lon: -104.9875 },
    { lat: 39.7423, lon: -104.9875 },
    { lat: 39.7423, lon: -104.9873 },
    { lat: 39.7422, lon: -104.9873 },
  ],
  ...overrides,
});

export const sampleProject = (overrides: Partial<Project> = {}): Project => ({
  ...sampleSite(),
  id: "ridge-road",
  createdAt: "2026-03-02T09:00:00.000Z",
  updatedAt: "2026-03-04T15:30:00.000Z",
  ...overrides,
});

/** What a save leaves in the store, for seeding localStorage or the phone's stand-in. */
export function storedEntries(project: Project): Entry[] {
  const { record, parts } = encodeProject(project, "seeded");
  return [...parts, record];
}

const AWKWARD_TEXT = [
  ..."\"'`\\/:{}[], \n\t\0\u2028\u202e\u200f",
  "\ud83d",
  "📡",
  "👷🏽‍♀️",
  "برج الاتصالات",
  "אנטנה",
  "Вышка",
  "e\u0301",
  "“Gate”",
  "</script>",
  "<b onclick='x'>",
  "&amp;",
  "${name}",
  "__proto__",
  "null",
];

const anyText = (most: number) =>
  fc
    .array(
      fc.oneof(
        fc.constantFrom(...AWKWARD_TEXT),
        fc.string({ unit: "binary", maxLength: 4 }),
      ),
      { maxLength: 24, size: "max" },
    )
    .map((pieces) => Array.from(pieces.join("")).slice(0, most).join(""));

// Adding 0 turns −0 into 0, as JSON does.
const between = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const record = <Value>(fields: {
  [Field in keyof Value]: fc.Arbitrary<Value[Field]>;
}) => fc.record(fields, { noNullPrototype: true }) as fc.Arbitrary<Value>;

const position = { lat: between(-90, 90), lon: between(-180, 180) };
const anyId = fc.stringMatching(/^[a-z0-9]{16}$/);

const anySector = record<Sector>({
  azimuthDeg: fc.option(fc.nat(3599).map((tenths) => tenths / 10)),
  beamwidthDeg: fc.option(between(1, 360)),
  lineLengthM: fc.option(between(10, 20_000)),
  visible: fc.boolean(),
  antennaModel: anyText(60),
  band: anyText(30),
  mechTiltDeg: fc.option(between(-20, 20)),
  elecTiltDeg: fc.option(between(0, 20)),
  antennaOffset: fc.option(
    record({ azimuthDeg: between(0, 359.999), distanceM: between(0, 1000) }),
  ),
});

/** Any valid site, with awkward text in every text field. */
export const anySite = record<Site>({
  name: anyText(80)
    .map((name) => legible(name).trim())
    .filter((name) => name !== ""),
  centre: record(position),
  notes: anyText(5000),
  mapLayer: fc.constantFrom(...MAP_LAYERS),
  showPublicTowers: fc.boolean(),
  lineLengthM: between(10, 20_000),
  sectors: record({ S1: anySector, S2: anySector, S3: anySector }),
  markers: fc.array(
    record({
      id: anyId,
      type: fc.constantFrom(...MARKER_TYPES),
      label: anyText(40).map(legible),
      note: anyText(300),
      ...position,
    }),
    { maxLength: 5 },
  ),
  footprints: fc.array(
    record({
      id: anyId,
      highlighted: fc.boolean(),
      corners: fc.array(record(position), { minLength: 3, maxLength: 8 }),
    }),
    { maxLength: 3 },
  ),
});
