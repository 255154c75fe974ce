import * as fc from "fast-check";
import { SaxesParser } from "saxes";
import { BLANK_SECTOR, type Site } from "../../../../types/project";
import { siteAsKml } from "../../../../utils/export/kml";
import { bearingDeg, distanceM } from "../../../../utils/geo/geodesy";
import {
  anySite,
  sampleFootprint,
  sampleMarker,
  sampleSite,
} from "../../../support/sampleSites";

/** Each placemark's texts by "parent/element", from a parser that refuses whatever is not XML. */
function placemarksOf(site: Site) {
  const placemarks: Record<string, string>[] = [];
  const path: string[] = [];
  const parser = new SaxesParser();
  parser.on("opentag", ({ name }) => {
    path.push(name);
    if (name === "Placemark") placemarks.push({});
  });
  parser.on("closetag", () => path.pop());
  parser.on("text", (text) => {
    if (path.includes("Placemark"))
      placemarks.at(-1)![path.slice(-2).join("/")] = text;
  });
  parser.write(siteAsKml(site, "m")).close();
  return placemarks;
}

const pointsIn = (coordinates = "") =>
  coordinates.split(" ").map((pair) => {
    const [lon, lat] = pair.split(",").map(Number) as [number, number];
    return { lat, lon };
  });

test("the pin, lines, wedges, markers and footprints are there, with their colours and details", () => {
  const { sectors, centre } = sampleSite();
  const S1 = {
    ...sectors.S1,
    azimuthDeg: 45.5,
    antennaModel: "APX-16",
    band: "n78",
    mechTiltDeg: 0,
    antennaOffset: { azimuthDeg: 90, distanceM: 12 },
  };
  const S2 = { ...sectors.S2, beamwidthDeg: null, visible: false };
  const placemarks = placemarksOf(
    sampleSite({
      sectors: { S1, S2, S3: BLANK_SECTOR },
      markers: [sampleMarker()],
      footprints: [sampleFootprint({ highlighted: true })],
    }),
  );
  const shown = placemarks.map((each) => [
    each["Placemark/name"],
    each["Placemark/visibility"],
    each["LineStyle/color"],
    each["PolyStyle/color"],
  ]);
  expect(shown).toEqual([
    ["Ridge Road", "1", "FF2222CA", undefined],
    ["S1 45.5°", "1", "FF00D4FF", "4000D4FF"],
    ["S1 wedge", "1", "FF00D4FF", "4000D4FF"],
    ["S2 120.0°", "0", "FFFFE500", "40FFE500"],
    ["Main gate", "1", "FFFFFFFF", undefined],
    ["Footprint 1", "1", "FF7AFF6B", "6655DC3D"],
  ]);
  const [, line, wedge] = placemarks;
  expect(line!["Placemark/description"]).toBe(
    "S1 45.5°<br>Azimuth: 45.5° true<br>Beamwidth: 65°<br>Length: 500 m<br>Antenna model: APX-16<br>Band: n78<br>Mechanical tilt: 0°",
  );
  const path = pointsIn(line!["LineString/coordinates"]);
  const [antenna, end] = [path[0]!, path.at(-1)!];
  expect(distanceM(centre, antenna)).toBeCloseTo(12, 2);
  expect(distanceM(antenna, end)).toBeCloseTo(500, 2);
  expect(bearingDeg(antenna, end)).toBeCloseTo(45.5, 3);
  const ring = pointsIn(wedge!["LinearRing/coordinates"]);
  expect(ring.at(-1)).toEqual(ring[0]);
  expect(ring).toContainEqual(antenna);
  expect(bearingDeg(antenna, ring[0]!)).toBeCloseTo(45.5 + 65 / 2, 1);
});

test.each([179.999, -179.999])("a site at %d° stays in one piece", (lon) => {
  const placemarks = placemarksOf(
    sampleSite({
      centre: { lat: -16.8, lon },
      markers: [sampleMarker({ lat: -16.8, lon: -lon })],
    }),
  );
  const offsets = placemarks
    .flatMap((placemark) => Object.entries(placemark))
    .filter(([element]) => element.endsWith("/coordinates"))
    .flatMap(([, text]) => pointsIn(text))
    .map((point) => Math.abs(point.lon - lon));
  expect(Math.max(...offsets)).toBeCloseTo(0.0047, 4);
});

test("users' text stays text, in the XML and in the description's HTML", () => {
  const name = "AT&T <b>]]>";
  const notes = "<img src=x>\n$[name]\0\uffff\ud83d 📡";
  const [pin] = placemarksOf(sampleSite({ name, notes }));
  expect(pin).toMatchObject({
    "Placemark/name": name,
    "Placemark/description":
      "AT&amp;T &lt;b&gt;]]&gt;<br>&lt;img src=x&gt;<br>&#36;[name] 📡",
    "BalloonStyle/text": "$[description]",
  });
  fc.assert(
    fc.property(anySite, (site) => {
      for (const each of placemarksOf(site))
        expect(each["Placemark/description"] ?? "").not.toMatch(/<(?!br>)/);
    }),
    { numRuns: 30 },
  );
});
