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
  ensure,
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
} from "./rules";

function checkedPoint(value: unknown) {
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

/** A copy that holds a site's fields and no others. Throws the first rule that is broken. */
export function checkedSite(value: unknown): Site {
  const site = asFields(value);
  const sectors = asFields(site.sectors);
  const markers = asList(site.markers);
  ensure(markers.length <= MAX_MARKERS, LIMIT_MESSAGES.markers);
  const footprints = asList(site.footprints).map(checkedFootprint);
  ensure(countCorners(footprints) <= MAX_CORNERS, LIMIT_MESSAGES.corners);
  return {
    name: byRule(nameRule, site.name),
    centre: checkedPoint(site.centre),
    notes: byRule(notesRule, site.notes),
    mapLayer: asChoice(MAP_LAYERS, site.mapLayer),
    showPublicTowers: asFlag(site.showPublicTowers),
    lineLengthM: byRule(lineLengthRule, site.lineLengthM),
    sectors: {
      S1: checkedSector(sectors.S1),
      S2: checkedSector(sectors.S2),
      S3: checkedSector(sectors.S3),
    },
    markers: markers.map(checkedMarker),
    footprints,
  };
}
