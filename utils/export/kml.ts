import { escape, range } from "es-toolkit";
import XMLBuilder from "fast-xml-builder";
import type { LatLon } from "../../types/geo";
import {
  SECTOR_LABELS,
  type Footprint,
  type Marker,
  type SectorLabel,
  type Site,
} from "../../types/project";
import type { Units } from "../../types/settings";
import { aimOf } from "../editing/sectorAim";
import { formatAzimuth } from "../geo/angles";
import { antennaOf } from "../geo/antenna";
import { centreLine, wedgeOutline, type Track } from "../geo/sectorShapes";
import { formatDistance } from "../geo/units";
import { MARKER_LOOK } from "../markerLook";
import { FOOTPRINT_LOOK, SECTOR_COLOURS, TOWER_PIN } from "../siteLook";

const STEPS_PER_TRACK = 60;
const WEDGE_OPACITY = "40";

/** XML cannot hold these, even escaped. */
const NOT_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** "#RRGGBB" or "#RRGGBBAA" in KML's order, AABBGGRR. */
const kmlColour = (css: string) =>
  css.slice(1).padEnd(8, "F").match(/../g)!.reverse().join("");

/** Google Earth shows a description as HTML, after replacing each `$[field]` in it. */
const asHtml = (text: string) =>
  escape(text).replaceAll("$", "&#36;").replace(/\r?\n/g, "<br>");

const placemark = (
  name: string,
  details: (string | false)[],
  { line, fill }: { line: string; fill?: string | null },
  geometry: object,
  isVisible = true,
) => ({
  name,
  visibility: Number(isVisible),
  description: asHtml([name, ...details].filter(Boolean).join("\n")),
  Style: {
    IconStyle: { color: kmlColour(line) },
    LineStyle: { color: kmlColour(line), width: 2 },
    PolyStyle: fill ? { color: kmlColour(fill) } : { fill: 0 },
    // The default balloon would show the name as HTML too.
    BalloonStyle: { text: "$[description]" },
  },
  ...geometry,
});

/** Longitudes run on past ±180° from the pin, so that no shape goes the long way round the world. */
const coordinates = (site: Site, points: LatLon[]) => ({
  coordinates: points
    .map(({ lat, lon }) => {
      const turns = Math.round((site.centre.lon - lon) / 360);
      return `${(lon + 360 * turns).toFixed(8)},${lat.toFixed(8)}`;
    })
    .join(" "),
});

const polygon = (site: Site, corners: LatLon[]) => ({
  Polygon: {
    tessellate: 1,
    outerBoundaryIs: {
      LinearRing: coordinates(site, [...corners, corners[0]!]),
    },
  },
});

/** Without the track's end, which is the next one's start. */
const pointsAlong = (track: Track) =>
  range(STEPS_PER_TRACK).map((step) => track(step / STEPS_PER_TRACK));

function sectorPlacemarks(site: Site, label: SectorLabel, units: Units) {
  const aim = aimOf(site, label);
  const start = antennaOf(site, label);
  if (!aim || !start) return [];
  const { antennaModel, band, mechTiltDeg, elecTiltDeg, visible } =
    site.sectors[label];
  const azimuth = formatAzimuth(aim.azimuthDeg);
  const details = [
    `Azimuth: ${azimuth} true`,
    aim.beamwidthDeg !== null && `Beamwidth: ${aim.beamwidthDeg}°`,
    `Length: ${formatDistance(aim.lengthM, units)}`,
    antennaModel && `Antenna model: ${antennaModel}`,
    band && `Band: ${band}`,
    mechTiltDeg !== null && `Mechanical tilt: ${mechTiltDeg}°`,
    elecTiltDeg !== null && `Electrical tilt: ${elecTiltDeg}°`,
  ];
  const colour = SECTOR_COLOURS[label];
  const look = { line: colour, fill: colour + WEDGE_OPACITY };
  const shape = (name: string, geometry: object) =>
    placemark(`${label} ${name}`, details, look, geometry, visible);

  const track = centreLine(start, aim);
  const path = coordinates(site, [...pointsAlong(track), track(1)]);
  const line = shape(azimuth, { LineString: { tessellate: 1, ...path } });
  // KML's outlines run anticlockwise.
  const outline = wedgeOutline(start, aim).flatMap(pointsAlong).reverse();
  return outline.length > 0
    ? [line, shape("wedge", polygon(site, outline))]
    : [line];
}

function markerPlacemark(site: Site, marker: Marker) {
  const kind = MARKER_LOOK[marker.type].name;
  return placemark(
    marker.label || kind,
    [marker.label && kind, marker.note],
    { line: "#FFFFFF" },
    { Point: coordinates(site, [marker]) },
  );
}

const footprintPlacemark = (site: Site, footprint: Footprint, index: number) =>
  placemark(
    `Footprint ${index + 1}`,
    [],
    FOOTPRINT_LOOK[footprint.highlighted ? "highlighted" : "plain"],
    polygon(site, footprint.corners),
  );

/** A site for Google Earth. A hidden sector is there, but switched off. */
export function siteAsKml(site: Site, units: Units) {
  const pin = { Point: coordinates(site, [site.centre]) };
  const Placemark = [
    placemark(site.name, [site.notes], { line: TOWER_PIN.fill }, pin),
    ...SECTOR_LABELS.flatMap((label) => sectorPlacemarks(site, label, units)),
    ...site.markers.map((marker) => markerPlacemark(site, marker)),
    ...site.footprints.map((each, at) => footprintPlacemark(site, each, at)),
  ];
  return new XMLBuilder({ format: true, ignoreAttributes: false })
    .build({
      "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
      kml: {
        "@_xmlns": "http://www.opengis.net/kml/2.2",
        Document: { name: site.name, Placemark },
      },
    })
    .replace(NOT_XML, "");
}
