import {
  MAP_LAYERS,
  MARKER_TYPES,
  type Footprint,
  type Marker,
  type Sector,
  type Site,
} from "../../types/project";
import {
  asChoice,
  asFields,
  asFlag,
  asId,
  asList,
  asPoint,
  byRule,
  checkedFields,
  ensure,
  type Checks,
} from "./checkedValues";
import {
  countCorners,
  LIMIT_MESSAGES,
  lineLengthRule,
  markerRules,
  MAX_CORNERS,
  MAX_MARKERS,
  MIN_CORNERS,
  nameRule,
  notesRule,
  sectorRules,
} from "../fields/rules";

export function checkedPoint(value: unknown) {
  const { lat, lon } = asFields(value);
  return asPoint(lat, lon);
}

function checkedSector(value: unknown): Sector {
  const sector = asFields(value);
  const numberAt = (field: keyof Sector & `${string}${"Deg" | "M"}`) =>
    byRule(sectorRules[field].defined(), sector[field]);
  const azimuthDeg = numberAt("azimuthDeg");
  return {
    azimuthDeg: azimuthDeg === 360 ? 0 : azimuthDeg,
    beamwidthDeg: numberAt("beamwidthDeg"),
    lineLengthM: numberAt("lineLengthM"),
    visible: asFlag(sector.visible),
    antennaModel: byRule(sectorRules.antennaModel, sector.antennaModel),
    band: byRule(sectorRules.band, sector.band),
    mechTiltDeg: numberAt("mechTiltDeg"),
    elecTiltDeg: numberAt("elecTiltDeg"),
  };
}

function checkedMarker(value: unknown): Marker {
  const { id, type, label, note } = asFields(value);
  return {
    id: asId(id),
    type: asChoice(MARKER_TYPES, type),
    label: byRule(markerRules.label, label),
    note: byRule(markerRules.note, note),
    ...checkedPoint(value),
  };
}

function checkedFootprint(value: unknown): Footprint {
  const footprint = asFields(value);
  const corners = asList(footprint.corners).map(checkedPoint);
  ensure(corners.length >= MIN_CORNERS, LIMIT_MESSAGES.footprint);
  return {
    id: asId(footprint.id),
    highlighted: asFlag(footprint.highlighted),
    corners,
  };
}

/** One check for each field of a site. Each gives a clean copy, or throws the first rule that is broken. */
export const SITE_CHECKS = {
  name: (value) => byRule(nameRule, value),
  centre: checkedPoint,
  notes: (value) => byRule(notesRule, value),
  mapLayer: (value) => asChoice(MAP_LAYERS, value),
  showPublicTowers: asFlag,
  lineLengthM: (value) => byRule(lineLengthRule, value),
  sectors(value) {
    const { S1, S2, S3 } = asFields(value);
    return {
      S1: checkedSector(S1),
      S2: checkedSector(S2),
      S3: checkedSector(S3),
    };
  },
  markers(value) {
    const markers = asList(value);
    ensure(markers.length <= MAX_MARKERS, LIMIT_MESSAGES.markers);
    return markers.map(checkedMarker);
  },
  footprints(value) {
    const footprints = asList(value).map(checkedFootprint);
    ensure(countCorners(footprints) <= MAX_CORNERS, LIMIT_MESSAGES.corners);
    return footprints;
  },
} satisfies Checks<Site>;

/** A copy that holds a site's fields and no others. Throws the first rule that is broken. */
export const checkedSite = (value: unknown) =>
  checkedFields<Site>(SITE_CHECKS, value);
