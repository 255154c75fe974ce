import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { openProject } from "../../../services/storage/projects";
import type { ItemRef } from "../../../types/overlays";
import type { Marker } from "../../../types/project";
import { sampleProject } from "../../support/sampleSites";
import {
  mapPage,
  open,
  press,
  pressHardwareBack,
  restart,
  startIn,
  type,
} from "../support/phone";

const near = (step: number) => ({
  lat: 39.742 + step / 1e5,
  lon: -104.987 + (step % 2) / 1e4,
});
const tapMap = (step: number, item: ItemRef | null = null) =>
  mapPage.says({ type: "mapTap", point: near(step), sector: null, item });
const leaveTool = () =>
  Platform.OS === "android" ? pressHardwareBack() : press("Done");
const gate = (step: number): Marker => ({
  id: `m${step}`,
  type: "gate",
  label: "",
  note: "n".repeat(300),
  ...near(step),
});

test("an unfinished outline is never dropped silently, and Back leaves the tool before the screen", async () => {
  await startIn(sampleProject());
  await press("Footprint");
  for (const step of [1, 2]) await tapMap(step);
  expect(screen.getByRole("button", { name: "Close" })).toBeDisabled();
  await press("Save");
  expect(screen.getByText(/Not saved.*unfinished footprint/)).toBeOnTheScreen();

  await leaveTool();
  await press("Keep drawing");
  await tapMap(3);
  await press("Measure");
  await press("Discard");
  expect(screen.getByText("Tap the map to set B")).toBeOnTheScreen();
  expect(mapPage.drawn("outline")).toBeNull();

  await press("Undo");
  expect(mapPage.drawn("outline")).toHaveLength(3);
  await press("Close");
  await leaveTool();
  expect(mapPage.drawn("footprints")?.put).toMatchObject([
    { corners: [near(1), near(2), near(3)] },
  ]);
  expect(screen.getByLabelText("S1 azimuth")).toBeVisible();
});

test("a marker's overlong label blocks Save, which opens that marker", async () => {
  await startIn(sampleProject({ markers: [gate(1)] }));
  await tapMap(1, { group: "markers", id: "m1" });
  await type("Label", "g".repeat(41));
  await press("Done");
  await press("Save");
  expect(
    screen.getByText("Not saved. Label can have at most 40 characters"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("g".repeat(41));

  await press("Delete marker");
  await press("Save");
  expect((await openProject("ridge-road"))?.markers).toEqual([]);
});

test("a project at the limits refuses one more, and saves, reopens and can be edited", async () => {
  const markers = Array.from({ length: 499 }, (_, step) => gate(step));
  const corners = Array.from({ length: 9997 }, (_, step) => near(step));
  await startIn(
    sampleProject({
      markers,
      footprints: [{ id: "f", highlighted: false, corners }],
    }),
  );
  for (const step of [1, 2]) {
    await press("Marker");
    await tapMap(step);
  }
  expect(
    screen.getByText("A project can have at most 500 markers"),
  ).toBeOnTheScreen();
  await press("Footprint");
  for (const step of [1, 2, 3, 4]) await tapMap(step);
  expect(
    screen.getByText("A project can have at most 10,000 footprint corners"),
  ).toBeOnTheScreen();
  await press("Close");
  await mapPage.says({
    type: "cornerLongPress",
    id: mapPage.drawn("selectedFootprint")!.id,
    index: 0,
  });
  expect(
    screen.getByText("A footprint needs at least 3 corners"),
  ).toBeOnTheScreen();
  await press("Save");

  await restart();
  await open("Ridge Road");
  expect(mapPage.drawn("markers")?.put).toHaveLength(500);
  await tapMap(0, { group: "footprints", id: "f" });
  await mapPage.says({
    type: "cornerDrag",
    id: "f",
    index: 9996,
    point: near(-5),
  });
  await press("Save");
  const footprints = (await openProject("ridge-road"))?.footprints;
  expect(footprints?.map((each) => each.corners.at(-1))).toEqual([
    near(-5),
    near(3),
  ]);
});
