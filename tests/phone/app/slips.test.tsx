import { act, fireEvent, screen } from "expo-router/testing-library";
import type { LatLon } from "../../../types/geo";
import { destination } from "../../../utils/geo/geodesy";
import { location } from "../../doubles/location";
import { focus } from "../../doubles/textInput";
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
const azimuths = () => drawn().sectors.map(({ azimuthDeg }) => azimuthDeg);
const isShown = (text: string | RegExp) => screen.queryByText(text) !== null;
const focusedField = () => focus.field()?.props["aria-label"];
const undoInToast = () => fireEvent.press(screen.getByText("Undo"));

test("on a locked site only typing moves anything unasked, and each move of the pin says how far", async () => {
  await startIn(SITE);
  await type("S1 azimuth", "10");
  await press("Space evenly");
  expect(isShown(/S2 120.0° → 130.0°/)).toBe(true);
  await press("Cancel");
  await press("Measure");
  await tapMap(away(90, 200));
  await press("Apply to S1");
  expect(azimuths()).toEqual([10, 120, 240]);
  await press("Move anyway");
  expect(azimuths()).toEqual([90, 120, 240]);

  await search("40, -105");
  await press("Set as tower centre");
  await press("Cancel");
  for (const name of ["Tower", "Tower", "Tower"]) await press(name);
  await tapMap(away(135, 10));
  expect(isShown(/moves the tower centre 10 m SE/)).toBe(true);
  expect(drawn()).toMatchObject({ centre: SITE.centre, locked: true });
  await press("Move anyway");
  expect(isShown("Moved 10 m SE")).toBe(true);
  await undoInToast();
  expect(drawn()).toMatchObject({ centre: SITE.centre, locked: true });

  await mapPage.says({ type: "lockedDrag" });
  expect(isShown(/site is locked/)).toBe(true);
  await press("Unlock");
  expect(isShown(/site is locked/)).toBe(false);
  await mapPage.says({ type: "pinDrag", phase: "move", point: away(0, 20) });
  await mapPage.says({ type: "pinDrag", phase: "end", point: away(350, 25) });
  expect(isShown("Moved 25 m N")).toBe(true);
  await undoInToast();
  expect(drawn().centre).toEqual(SITE.centre);

  // A tap that puts something away is not also the tool's.
  await press("Tower");
  await search("91, 10");
  await tapMap(away(0, 50));
  expect(isShown(/Invalid coordinates/)).toBe(false);
  await press("Map layers");
  await tapMap(away(0, 50));
  await type("S1 azimuth", "10");
  await keyboard("Show");
  await tapMap(away(0, 50));
  await keyboard("Hide");
  expect(drawn().centre).toEqual(SITE.centre);
  await tapMap(away(0, 50));
  expect(isShown("Moved 50 m N")).toBe(true);
});

test("the rough-fix question takes the best fix that it has shown, and goes with the signal", async () => {
  await startIn(SITE);
  await press("Unlock");
  await press("GPS centre");
  const fix = (point: LatLon, accuracyM: number) =>
    act(() => location.fix(point, accuracyM));
  await fix(away(0, 100), 60);
  await press("Set as tower centre");
  await wait(60_000);
  expect(isShown("GPS signal lost")).toBe(true);
  await fix(away(0, 100), 60);
  expect(isShown("Use it")).toBe(false);

  await press("Set as tower centre");
  await fix(away(0, 45), 4);
  await fix(away(0, 200), 90);
  expect(isShown(/A better fix \(±4 m\)/)).toBe(true);
  await press("Use it");
  expect(drawn().centre).toEqual(away(0, 45));
  expect(isShown("Moved 45 m N")).toBe(true);
});

test("a footprint cannot be closed or dragged flat, and its first corner closes it", async () => {
  const flat = {
    id: "flat",
    highlighted: false,
    corners: Array<LatLon>(3).fill(away(0, 5)),
  };
  await startIn(sampleProject({ footprints: [flat] }));
  await mapPage.says({
    type: "viewChanged",
    view: {
      centre: SITE.centre,
      zoom: 18,
      bounds: { south: 39, north: 40, west: -105, east: -104 },
      canZoomIn: true,
      canZoomOut: true,
    },
  });
  await press("Footprint");
  for (const metres of [20, 20, 21]) await tapMap(away(90, metres));
  expect(screen.getByRole("button", { name: "Close" })).toBeDisabled();
  for (const metres of [40, 60]) await tapMap(away(90, metres));
  await press("Close");
  expect(isShown(/cannot all lie on one line/)).toBe(true);
  await tapMap(away(0, 40));
  expect(isShown(/cannot all lie on one line/)).toBe(false);
  await tapMap(away(90, 23));
  const closed = mapPage.drawn("selectedFootprint")!;
  expect(closed.corners).toHaveLength(4);

  const corner = { id: closed.id, index: 3 };
  await mapPage.says({ type: "cornerLongPress", ...corner });
  const told = mapPage.heard("setOverlays").length;
  await mapPage.says({ type: "cornerDrag", ...corner, point: away(90, 80) });
  expect(mapPage.heard("setOverlays").slice(told)).toMatchObject([
    { selectedFootprint: closed },
  ]);

  await mapPage.says({
    type: "mapTap",
    point: away(0, 5),
    sector: null,
    item: { group: "footprints", id: "flat" },
  });
  await mapPage.says({
    type: "cornerDrag",
    id: "flat",
    index: 0,
    point: away(0, 9),
  });
  expect(mapPage.drawn("selectedFootprint")?.corners[0]).toEqual(away(0, 9));
});

test("a refused Save leads to each field at fault, and its message goes when that is mended", async () => {
  await startIn(SITE);
  await press("Details");
  await press("Change sign of S1 mechanical tilt");
  expect(field("S1 mechanical tilt")).toHaveDisplayValue("-");
  expect(isShown(/tilt must be/)).toBe(false);
  await type("S3 electrical tilt", "21");
  await press("Back");
  await type("S2 beamwidth", "400");
  await press("Fold panel");

  for (const name of ["S3 electrical tilt", "S2 beamwidth"]) {
    await press("Save");
    await wait(600);
    expect(field(name)).toBeVisible();
    expect(focusedField()).toBe(name);
    expect(isShown(/^Not saved/)).toBe(true);
    await fireEvent.changeText(field(name), "12");
    expect(isShown(/^Not saved/)).toBe(false);
  }
  await press("Save");
  expect(isShown("Saved")).toBe(true);
});
