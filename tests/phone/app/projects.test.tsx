import { fireEvent, screen } from "expo-router/testing-library";
import { phoneStore } from "../../doubles/phoneStore";
import { sampleProject } from "../../support/sampleSites";
import {
  field,
  mapPage,
  open,
  press,
  restart,
  setAppState,
  start,
  startIn,
  type,
  wait,
} from "../support/phone";

const DEPOT = sampleProject({ id: "depot", name: "Dépôt roof" });
const keysWith = (text: string) =>
  Object.keys(phoneStore.contents()).filter((key) => key.includes(text));
const listed = () =>
  screen
    .queryAllByLabelText(/^Actions for/)
    .map(({ props }) =>
      String(props.accessibilityLabel).replace("Actions for ", ""),
    );
const tapMap = (lat: number) =>
  mapPage.says({
    type: "mapTap",
    point: { lat, lon: 2 },
    sector: null,
    item: null,
  });

test("search, rename, duplicate, delete and undo, with no needless reading of the list", async () => {
  await start(sampleProject(), DEPOT);
  const readAtStart = phoneStore.keysRead().length;
  await type("Search by name", "DEPOT");
  expect(listed()).toEqual([DEPOT.name]);
  await press("Clear");

  await fireEvent(screen.getByText(DEPOT.name), "longPress");
  await press("Rename");
  await type("Project name", "ridge road");
  phoneStore.leaveRoom(0);
  expect(phoneStore.keysRead()).toHaveLength(readAtStart);
  await press("Save");
  expect(screen.getByText(/could not store/)).toBeOnTheScreen();
  phoneStore.leaveRoom(Infinity);
  const readAfterFailure = phoneStore.keysRead().length;
  await press("Save");
  await press("Actions for ridge road (2)");
  await press("Duplicate");
  expect(listed()).toEqual(["ridge road (3)", "ridge road (2)", "Ridge Road"]);

  await press("Actions for ridge road (2)");
  await press("Delete");
  expect(keysWith("depot")).toHaveLength(5);
  const beforeDelete = phoneStore.contents();
  await press("Delete");
  expect(listed()).toEqual(["ridge road (3)", "Ridge Road"]);
  expect(keysWith("depot")).toEqual([]);
  expect(phoneStore.keysRead().slice(readAfterFailure)).not.toContain(
    "project:ridge-road",
  );

  await press("Undo");
  expect(listed()).toEqual(["ridge road (3)", "ridge road (2)", "Ridge Road"]);
  expect(phoneStore.contents()).toEqual(beforeDelete);
});

test("the list shows a new project whatever was searched, and dates it afresh each day", async () => {
  await start(DEPOT);
  jest.setSystemTime(new Date(2030, 5, 1, 23, 59));
  await setAppState("active");
  await type("Search by name", "depot");
  await press("New project");
  await mapPage.start();
  await tapMap(1);
  await press("Save");
  await type("Project name", "Hill");
  await fireEvent(field("Project name"), "submitEditing");
  await wait();
  await press("Back");
  expect(listed()).toEqual(["Hill", DEPOT.name]);
  expect(screen.getByText("Today, 23:59")).toBeOnTheScreen();

  await wait(120_000);
  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
  jest.setSystemTime(new Date(2030, 5, 5));
  await setAppState("active");
  expect(screen.getByText("1 Jun")).toBeOnTheScreen();
});

test("unreadable projects and work are reported, and go only on the user's word", async () => {
  phoneStore.seed([
    ["project:later", '{"format":99,"name":"Later"}'],
    ["project:torn", "{"],
    ["unsaved:torn", "{"],
  ]);
  await start();
  expect(screen.getByText("Unsaved work cannot be read")).toBeOnTheScreen();
  await press("Keep");
  expect(listed()).toEqual(["Unknown project", "Later"]);
  expect(keysWith("torn")).toHaveLength(2);
  await press(/data is damaged/);
  expect(screen.queryByText("Rename")).toBeNull();
  await press("Delete");
  await press("Delete");
  expect(listed()).toEqual(["Later"]);
  expect(keysWith("torn")).toEqual([]);
});

test("a new site with an invalid entry and an open outline survives a kill in the background", async () => {
  await start();
  await press("New project");
  await mapPage.start();
  await tapMap(1);
  await type("S1 azimuth", "400");
  await press("Footprint");
  await tapMap(1.001);
  await setAppState("background");
  // Nothing more reaches the disk.
  phoneStore.failWrite(1, "killed");
  await restart();

  await press("Restore");
  await mapPage.start();
  expect(mapPage.drawn("site")).toMatchObject({ centre: { lat: 1, lon: 2 } });
  await press("Done");
  await press(/^Discard/);
  expect(field("S1 azimuth")).toHaveDisplayValue("400");
});

test("restored changes sit over the saved project until they are saved or discarded", async () => {
  async function editAndRestart(azimuth: string) {
    await type("S1 azimuth", azimuth);
    await wait(500);
    phoneStore.failWrite(1, "killed");
    await restart();
    expect(screen.getByText(/changes to “Ridge Road”/)).toBeOnTheScreen();
  }
  await startIn(sampleProject());
  await editAndRestart("33");
  await press("Discard");
  expect(keysWith("unsaved")).toEqual([]);
  await open("Ridge Road");
  expect(field("S1 azimuth")).toHaveDisplayValue("0.0");

  await editAndRestart("44");
  await press("Restore");
  await mapPage.start();
  await type("S1 azimuth", "45");
  await press("Undo");
  expect(screen.queryByLabelText("Undo")).toBeNull();
  await wait(500);
  expect(field("S1 azimuth")).toHaveDisplayValue("44.0");
  expect(keysWith("unsaved")).not.toEqual([]);
  expect(screen.getByText("· unsaved")).toBeOnTheScreen();
  await press("Save");
  expect(keysWith("unsaved")).toEqual([]);

  await type("S1 azimuth", "55");
  await wait(500);
  await press("Back");
  await press("Discard");
  expect(keysWith("unsaved")).toEqual([]);
  expect(screen.queryByText("Restore")).toBeNull();
});

test("an invisible name is refused, and a cleared one leaves no part of itself as the heading", async () => {
  await start(sampleProject());
  await press("Actions for Ridge Road");
  await press("Rename");
  await type("Project name", "\u200b\u202e");
  await press("Save");
  expect(screen.getByText("Project name is required")).toBeOnTheScreen();
  await press("Cancel");

  await open("Ridge Road");
  await press("Details");
  await type("Project name", "R");
  await fireEvent.changeText(field("Project name"), "");
  await press("Back");
  expect(screen.getByText("Unnamed site")).toBeOnTheScreen();
});
