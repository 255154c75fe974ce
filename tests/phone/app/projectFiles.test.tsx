import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { encodeProjectFile } from "../../../utils/export/projectFile";
import { documentPicker } from "../../doubles/documentPicker";
import { folderPicker, phoneDisk } from "../../doubles/fileSystem";
import { phoneStore } from "../../doubles/phoneStore";
import { named, type NamedBytes } from "../../support/archives";
import { sampleProject } from "../../support/sampleSites";
import { press, start, wait } from "../support/phone";

const RIDGE = sampleProject();
const MILL = sampleProject({ id: "mill", name: "Mill A/B" });

const openTab = async (name: string) =>
  fireEvent.press(await screen.findByLabelText(name));

async function exportWith(button: string, answer = folderPicker.pick) {
  await press(button);
  await act(answer);
  await wait();
}

async function importFile(file: NamedBytes) {
  await press("Import projects");
  await act(() => documentPicker.pick(file));
  await wait();
}

const fileNames = () =>
  folderPicker.files().map(({ name }) => name.replace(/ [\d-]{10}/, ""));

test("a project is exported beside what the folder holds, and only a written file is reported", async () => {
  await start(MILL);
  const exportMill = async (button: string, answer?: () => void) => {
    await press("Actions for Mill A/B");
    await exportWith(button, answer);
  };
  await exportMill("Export", folderPicker.cancel);
  expect(screen.queryByText(/export/i)).toBeNull();

  phoneDisk.leaveFree(100);
  await exportMill("Export");
  expect(screen.getByText(/could not be written/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Exported/)).toBeNull();
  expect(fileNames()).toEqual([]);
  await press("OK");

  phoneDisk.leaveFree(1e9);
  await exportMill("Export");
  expect(screen.getByText("Exported “Mill A/B”")).toBeOnTheScreen();
  await exportMill("Export");
  await exportMill("Export for Google Earth");
  expect(fileNames()).toEqual([
    "Mill A B.json",
    `Mill A B (${Platform.OS === "ios" ? 2 : 1}).json`,
    "Mill A B.kml",
  ]);
  const [json, , kml] = folderPicker.files().map(({ buffer }) => `${buffer}`);
  expect(JSON.parse(json!).projects).toEqual([MILL]);
  expect(kml).toContain("<name>S2 120.0°</name>");
});

test("Export all names what it cannot read, and its file restores a deleted project", async () => {
  phoneStore.seed([["project:next", '{"format":99,"name":"Water tower"}']]);
  await start(RIDGE, MILL);
  await openTab("Settings");
  await press("Export all projects");
  // Either picker refuses a second call while it is open, which would show as a failure.
  await press("Import projects");
  expect(documentPicker.isOpen()).toBe(false);
  await exportWith("Export all projects");
  expect(screen.getByText("Exported 2 projects")).toBeOnTheScreen();
  expect(screen.getByText(/left out: “Water tower”/)).toBeOnTheScreen();
  await press("OK");

  await openTab("Projects");
  await press("Actions for Ridge Road");
  await press("Delete");
  await press("Delete");
  await openTab("Settings");
  await importFile(folderPicker.files()[0]!);
  expect(screen.getByText("Imported “Ridge Road”")).toBeOnTheScreen();
  expect(screen.getByText(/1 project was already here/)).toBeOnTheScreen();
  expect(screen.queryByText("Undo")).toBeNull();
  await press("OK");
  await openTab("Projects");
  expect(await screen.findByText("Ridge Road")).toBeOnTheScreen();
});

test("the empty list imports a file, after a cancelled picker and a refusal have changed nothing", async () => {
  await start();
  const [bytes] = await Promise.all([encodeProjectFile([RIDGE, MILL]), wait()]);
  const before = phoneStore.contents();
  await press("Import projects");
  await press("Import projects");
  await act(documentPicker.cancel);
  await wait();
  expect(screen.queryByText("Could not import")).toBeNull();
  await importFile(named("sites.json", bytes.subarray(0, 900)));
  expect(screen.getByText(/^sites.json is cut short/)).toBeOnTheScreen();
  await press("OK");
  expect(phoneStore.contents()).toEqual(before);

  await importFile(named("attachment.dat", bytes));
  expect(screen.getByText("Imported 2 projects")).toBeOnTheScreen();
  expect(screen.getByText("Mill A/B")).toBeOnTheScreen();
  expect(phoneDisk.uris().filter((uri) => uri.startsWith("file:"))).toEqual([]);
});
