import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { listProjects, openProject } from "../../../services/storage/projects";
import { phoneStore } from "../../doubles/phoneStore";
import { sampleProject } from "../../support/sampleSites";
import {
  field,
  keyboard,
  LANDSCAPE,
  mapPage,
  open,
  PORTRAIT,
  press,
  pressHardwareBack,
  restart,
  rotate,
  start,
  startIn,
  type,
  wait,
} from "../support/phone";

const TOWER = { lat: 55.78, lon: 37.55 };
const drawnAzimuths = () =>
  mapPage.drawn("site")?.sectors.map(({ azimuthDeg }) => azimuthDeg);

test("place a tower, type its sectors, pick a layer, save, restart and reopen", async () => {
  await start();
  expect(screen.getByText("No site projects yet")).toBeOnTheScreen();
  await press("New project");
  await mapPage.start();
  await press("Save");
  expect(screen.getByText(/Not saved.*tower centre/)).toBeOnTheScreen();

  await mapPage.says({
    type: "mapTap",
    point: TOWER,
    sector: null,
    item: null,
  });
  await type("S1 azimuth", "0");
  await type("S3 azimuth", "240");
  await type("S2 azimuth", "400");
  expect(drawnAzimuths()).toEqual([0, 240]);
  await press("Save");
  expect(
    screen.getByText("Not saved. S2: Azimuth must be 0 to 360°"),
  ).toBeOnTheScreen();
  await type("S2 azimuth", "120");
  await press("Map layers");
  await press("Hybrid", "radio");

  await press("Save");
  await press("Save");
  expect(screen.getByText("Project name is required")).toBeOnTheScreen();
  await type("Project name", "Depot roof");
  await press("Save");
  expect(screen.queryByText(/unsaved/)).toBeNull();

  await restart();
  expect(screen.queryByText("Accuracy notice")).toBeNull();
  await open("Depot roof");
  expect(mapPage.drawn("site")).toMatchObject({ centre: TOWER, locked: true });
  expect(drawnAzimuths()).toEqual([0, 120, 240]);
  expect(mapPage.heard("setLayer")).toEqual([
    { type: "setLayer", layer: "hybrid" },
  ]);
  expect(mapPage.heard("fitSite")).toHaveLength(1);
});

test.each([
  ["portrait", PORTRAIT, 300],
  ["landscape", LANDSCAPE, 200],
])(
  "in %s the keyboard leaves the map, the active row, Next and Done",
  async (_, size, height) => {
    await startIn(sampleProject());
    await rotate(size);
    await fireEvent(screen.getByTestId("window"), "layout", {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, ...size } },
    });
    await type("S1 length", "750");
    await keyboard("Show", height);

    expect(screen.getByTestId("window")).toHaveStyle({ paddingBottom: height });
    expect(screen.getByTestId("map")).toBeVisible();
    expect(screen.getByLabelText("S1 length")).toBeVisible();
    expect(screen.queryByLabelText("S2 azimuth")).toBeNull();
    expect(screen.getByRole("button", { name: "Next" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Done" })).toBeVisible();

    await fireEvent(field("S1 length"), "blur");
    await keyboard("Hide");
    expect(screen.getByTestId("window")).toHaveStyle({ paddingBottom: 0 });
    expect(screen.getByLabelText("S2 azimuth")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
  },
);

test("a failed write says so and keeps the draft, which then saves", async () => {
  await startIn(sampleProject());
  await type("S1 azimuth", "33");
  await wait(1000);
  phoneStore.leaveRoom(0);
  await press("Save");
  expect(screen.getByText(/Not saved.*could not store/)).toBeOnTheScreen();
  expect(screen.getByText(/unsaved/)).toBeOnTheScreen();
  expect((await openProject("ridge-road"))?.sectors.S1.azimuthDeg).toBe(0);

  phoneStore.leaveRoom(Infinity);
  await press("Save");
  expect((await openProject("ridge-road"))?.sectors.S1.azimuthDeg).toBe(33);
});

test("leaving a new site asks, then asks for its name, then leaves", async () => {
  await start();
  await press("New project");
  await mapPage.start();
  await mapPage.says({
    type: "mapTap",
    point: TOWER,
    sector: null,
    item: null,
  });
  await (Platform.OS === "android" ? pressHardwareBack() : press("Back"));
  expect(screen.getByText("Unsaved changes")).toBeOnTheScreen();
  await press("Save");
  await type("Project name", "Mill Lane");
  await press("Save");

  expect(screen.getByText("Site projects")).toBeVisible();
  expect((await listProjects()).projects).toMatchObject([
    { name: "Mill Lane", centre: TOWER },
  ]);
});
