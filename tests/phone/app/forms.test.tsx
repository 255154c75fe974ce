import { fireEvent, screen } from "expo-router/testing-library";
import { ScrollView, View } from "react-native";
import { openProject } from "../../../services/storage/projects";
import { loadSettings } from "../../../services/storage/settings";
import { DEFAULT_SETTINGS } from "../../../types/settings";
import { sampleProject } from "../../support/sampleSites";
import {
  field,
  mapPage,
  press,
  restart,
  start,
  startIn,
  type,
} from "../support/phone";

const openTab = async (name: string) =>
  fireEvent.press(await screen.findByLabelText(name));

test("details edit the map's draft, take a negative tilt with no minus key, and block a bad save", async () => {
  await startIn(sampleProject());
  await type("S1 azimuth", "15");
  await press("Details");
  await type("Notes", "Key at the gate");
  await type("S2 antenna model", "APXV18");
  await type("S2 mechanical tilt", "2,5");
  await press("Change sign of S2 mechanical tilt");
  await type("S3 electrical tilt", "21");
  await press("Save");
  expect(
    screen.getByText("Not saved. S3: Electrical tilt must be 0 to 20°"),
  ).toBeOnTheScreen();
  await type("S3 electrical tilt", "20");
  await press("Save");
  expect(await openProject("ridge-road")).toMatchObject({
    notes: "Key at the gate",
    sectors: {
      S1: { azimuthDeg: 15 },
      S2: { antennaModel: "APXV18", mechTiltDeg: -2.5 },
      S3: { elecTiltDeg: 20 },
    },
  });
});

test("a form that the keyboard shortens scrolls to its focused field", async () => {
  await start();
  await openTab("Settings");
  const { measureLayout } = jest.mocked(
    View.prototype as { measureLayout: (...args: never[]) => void },
  );
  const { scrollTo } = jest.mocked(
    ScrollView.prototype as { scrollTo: () => void },
  );
  measureLayout.mockImplementation(
    (_: never, report: (...box: number[]) => void) => report(0, 500, 300, 60),
  );
  const resize = (height: number) =>
    fireEvent(screen.getByTestId("form"), "layout", {
      nativeEvent: { layout: { height } },
    });
  scrollTo.mockClear();
  await resize(700);
  await fireEvent(field("Default line length"), "focus");
  expect(scrollTo).not.toHaveBeenCalled();
  await resize(400);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 172, animated: false });
  measureLayout.mockReset();
});

test("settings are stored as they change, and shape the next new project", async () => {
  await start();
  await openTab("Settings");
  expect(screen.getByText(/this build has no tower server/)).toBeOnTheScreen();
  await type("Default line length", "30000");
  expect(screen.getByText("Length must be 10 to 20,000 m")).toBeOnTheScreen();
  expect((await loadSettings()).defaultLineLengthM).toBe(500);
  for (const choice of ["Dark", "Feet", "Hybrid"]) await press(choice, "radio");
  expect(field("Default line length")).toHaveDisplayValue("1640");
  await type("Default line length", "1000");
  await press("Increase line thickness");
  await press("Increase pin size");
  for (let step = 0; step < 4; step++)
    await press("Decrease guidance tolerance");
  await press("Read the accuracy notice");
  await press("I understand");

  await restart();
  expect(await loadSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    theme: "dark",
    units: "ft",
    defaultLayer: "hybrid",
    defaultLineLengthM: 304.8,
    arLineThicknessPx: 4,
    arPinSize: 56,
    alignToleranceDeg: 0.5,
    noticeAcknowledged: true,
  });
  await press("New project");
  await mapPage.start();
  expect(mapPage.heard("setLayer").at(-1)?.layer).toBe("hybrid");
  await mapPage.says({
    type: "mapTap",
    point: { lat: 1, lon: 2 },
    sector: null,
    item: null,
  });
  expect(field("S1 length")).toHaveDisplayValue("1000");
});
