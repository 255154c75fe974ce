import { act, screen } from "expo-router/testing-library";
import { openProject } from "../../../services/storage/projects";
import type { LatLon } from "../../../types/geo";
import { destination } from "../../../utils/geo/geodesy";
import { location } from "../../doubles/location";
import { webView } from "../../doubles/webView";
import { sampleProject } from "../../support/sampleSites";
import {
  field,
  keyboard,
  mapPage,
  press,
  search,
  startIn,
  type,
  wait,
} from "../support/phone";

const SITE = sampleProject();
const away = (azimuthDeg: number, metres: number) =>
  destination(SITE.centre, azimuthDeg, metres);
const tapMap = (point: LatLon) =>
  mapPage.says({ type: "mapTap", point, sector: null, item: null });
const drawn = () => mapPage.drawn("site")!;
const expectText = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

test("an antenna moves within its limit, goes back, and is held by the lock", async () => {
  await startIn(SITE);
  await press("Unlock");
  await press("Select S1");
  await press("Move S1 antenna");
  await tapMap(away(45, 1001));
  expectText(/^An antenna can be at most 1,000 m/);
  await tapMap(away(45, 15));
  expectText("S1 antenna 15 m NE of the pin");
  await press("Back to pin");
  expect(drawn().antennas?.S1).toBeNull();
  await press("Undo this move");
  expect(mapPage.heard("reveal").at(-1)?.point.lat).toBeCloseTo(
    away(45, 15).lat,
    8,
  );

  await press("Use GPS");
  await act(() => location.fix(away(180, 20), 40));
  await press("Set as S1 antenna");
  expectText(/S1’s line would be off by as much/);
  await press("Wait");
  await press("Done");

  const drag = (point: LatLon) =>
    mapPage.says({ type: "antennaDrag", label: "S1", point });
  await drag(away(90, 12));
  expectText("S1 antenna 12 m E of the pin");
  await press("Lock");
  await drag(away(0, 30));
  expectText("This site is locked");
  await press("Cancel");

  await press("Measure");
  await tapMap(away(0, 300));
  expectText("From A (S1’s antenna) to B");
  await press("Save");
  expect((await openProject(SITE.id))?.sectors.S1.antennaOffset).toEqual({
    azimuthDeg: expect.closeTo(90),
    distanceM: expect.closeTo(12),
  });
});

test("GPS and search place a marker, and GPS stays on until its button is pressed", async () => {
  await startIn(SITE);
  await press("Marker");
  await press("GPS centre");
  await wait();
  await act(() => location.fix(away(5, 200), 4));
  await press("Place marker here");
  expectText("From the pin: 5.0°, 200 m. S1 is 5.0° left of it");
  expect(mapPage.drawn("selectedMarker")).toMatchObject(away(5, 200));
  await search("39.74215, -104.98");
  await press("Move marker here");
  expectText(/^From the pin: 90.0°, 652 m. S2 is 30.0° right/);
  await press("Done");

  const earlier = webView.messages.length;
  await act(() => location.fix(away(4, 200), 5));
  expect(webView.messages.slice(earlier)).toEqual([
    { type: "setOverlays", fix: { ...away(4, 200), accuracyM: 5 } },
  ]);
  await mapPage.says({ type: "followEnded" });
  await press("GPS centre");
  expect(mapPage.heard("followFix")).toHaveLength(2);
  expectText(/^Tower 200 m at 184° 14 m right of S1 \(4.0°\)/);
  await press("Switch GPS off");
  expect(mapPage.drawn("fix")).toBeNull();
  expect(screen.queryByText(/^Your position/)).toBeNull();
});

test("an empty beamwidth offers S1's, and the project's length serves the sectors without their own", async () => {
  await startIn(SITE);
  await type("S1 length", "900");
  await type("S3 beamwidth", "");
  await keyboard("Show");
  await press("Use S1’s 65° beamwidth for S3");
  expect(field("S3 beamwidth")).toHaveDisplayValue("65");
  await keyboard("Hide");

  await press("Details");
  expect(screen.getAllByText(/down is positive/)).toHaveLength(3);
  const lengths = () => drawn().sectors.map(({ lengthM }) => lengthM);
  await type("Project line length", "30000");
  expect(lengths()).toEqual([900]);
  await type("Project line length", "1,2 km");
  expect(lengths()).toEqual([900, 1200, 1200]);
  await press("Save");
  expect((await openProject(SITE.id))?.lineLengthM).toBe(1200);
});
