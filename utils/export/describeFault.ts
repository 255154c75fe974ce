import type { BaseIssue } from "valibot";
import type { LatLon } from "../../types/geo";
import type { Footprint, Marker, Project, Sector } from "../../types/project";

type Field =
  | keyof (Project & Sector & Marker & Footprint & LatLon)
  | keyof NonNullable<Sector["antennaOffset"]>;

const FIELD_NAMES: Record<Field, string> = {
  id: "id",
  name: "name",
  centre: "tower centre",
  lat: "latitude",
  lon: "longitude",
  notes: "notes",
  mapLayer: "map layer",
  showPublicTowers: "public towers switch",
  lineLengthM: "line length",
  createdAt: "date created",
  updatedAt: "date edited",
  sectors: "sector",
  azimuthDeg: "azimuth",
  beamwidthDeg: "beamwidth",
  visible: "visibility",
  antennaModel: "antenna model",
  band: "band",
  mechTiltDeg: "mechanical tilt",
  elecTiltDeg: "electrical tilt",
  antennaOffset: "antenna position",
  distanceM: "distance",
  markers: "marker",
  type: "type",
  label: "label",
  note: "note",
  footprints: "footprint",
  highlighted: "highlight",
  corners: "corners",
};

const RULES: Record<string, string> = {
  min_value: "must be at least",
  max_value: "must be at most",
  max_code_points: "must have no more characters than",
  max_length: "count must be at most",
};

const wordsFor = (key: unknown) =>
  typeof key === "number" ? key + 1 : (FIELD_NAMES[key as Field] ?? key);

/** What the project's schema refused, in the user's words: "sector S2 azimuth must be at most 360". */
export function describeFault({ path, type, requirement }: BaseIssue<unknown>) {
  const field = path?.map(({ key }) => wordsFor(key)).join(" ");
  const rule = RULES[type];
  return `${field} ${rule ? `${rule} ${requirement}` : "must be present and valid"}`;
}
