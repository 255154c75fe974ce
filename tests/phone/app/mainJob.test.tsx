import { act, fireEvent, screen } from "expo-router/testing-library";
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
  search,
  start,
  startIn,
  tapField,
  type,
  wait,
} from "../support/phone";
import { focus } from "../../doubles/textInput";

const TOWER = { lat: 55.78, lon: 37.55 };
const drawnAzimuths = () =>
  mapPage.drawn("site")?.sectors.map(({ azimuthDeg }) => azimuthDeg);

async function startNewSite() {
  await start();
  await press("New project");
  await mapPage.start();
  await mapPage.says({
    type: "mapTap",
    point: TOWER,
    sector: null,
    item: null,
  });
}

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
  await startNewSite();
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

const BY_NEXT = Object.entries({
  "S1 azimuth": "10",
  "S1 beamwidth": "65",
  "S1 length": "400",
  "S2 azimuth": "145",
  "S2 beamwidth": "33",
  "S2 length": "600",
  "S3 azimuth": "260",
  "S3 beamwidth": "90",
  "S3 length": "800",
});
const focusedName = () => focus.field()?.props["aria-label"];

test("all nine sector fields are typed by Next under one keyboard, saved and reopened", async () => {
  await startNewSite();
  await tapField("S1 azimuth");
  for (const [name, text] of BY_NEXT) {
    expect(focusedName()).toBe(name);
    expect(field(name)).toBeVisible();
    await type(name, text);
    await press(name === "S3 length" ? "Done" : "Next");
  }
  expect(focus.field()).toBeNull();
  await press("Save");
  await type("Project name", "Depot roof");
  await press("Save");

  await restart();
  await open("Depot roof");
  for (const [name, text] of BY_NEXT)
    expect(field(name)).toHaveDisplayValue(new RegExp(`^${text}(\\.0)?$`));
  expect(mapPage.drawn("site")).toMatchObject({
    centre: TOWER,
    sectors: [10, 145, 260].map((azimuthDeg) => ({ azimuthDeg })),
  });
});

test.each(["focus", "keyboard"] as const)(
  "no field is hidden for the one typed in before it, when the %s is reported first",
  async (first) => {
    await startIn(sampleProject());
    await tapField("Search", first);
    await search("55.78, 37.55");
    await act(focus.drop);
    await tapField("S2 azimuth", first);
    expect(field("S2 azimuth")).toBeVisible();
    await press("Done");

    await rotate(LANDSCAPE);
    await tapField("Search", first);
    expect(field("Search")).toBeVisible();
  },
);

test("a field that keeps the focus while its keyboard is away has Next when it returns", async () => {
  await startIn(sampleProject());
  await tapField("S1 azimuth");
  await keyboard("Hide");
  await keyboard("Show");
  await press("Next");
  expect(focusedName()).toBe("S1 beamwidth");
});
