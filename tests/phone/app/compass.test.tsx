import { fireEvent, screen } from "expo-router/testing-library";
import { lightTheme } from "../../../components/ui/theme";
import {
  bannerColour,
  expectText,
  findNorth,
  hold,
  ORIENTATIONS,
  reportNorth,
  SITE,
  turnScreen,
} from "../support/aiming";
import { location } from "../../doubles/location";
import {
  field,
  open,
  press,
  setAppState,
  start,
  startIn,
  type,
  wait,
} from "../support/phone";
import { sensors } from "../../doubles/sensors";
import { webView } from "../../doubles/webView";

let mockStaysAwake = false;
jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    jest.requireActual("react").useEffect(() => {
      mockStaysAwake = true;
      return () => (mockStaysAwake = false);
    }, []),
}));

const { success, warning } = lightTheme.colors;
const GUIDANCE = /^(Turn (left|right)|Aligned)/;

const expectFigure = (label: string) =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();

async function openCompass() {
  await startIn(SITE);
  await press("Compass");
  await wait();
}

describe.each(ORIENTATIONS)("in $name", (orientation) => {
  beforeEach(async () => {
    await openCompass();
    await turnScreen(orientation);
    await findNorth();
  });

  test("acceptance 6: target 100 is right 10° from heading 90, and left 5° from 105", async () => {
    const messagesToMap = webView.messages.length;
    await hold(90);
    expectText("Turn right 10°");
    expectFigure("True heading 90.0°");
    expectFigure("Magnetic 98.0°");
    expectFigure("Declination 8.0° W");
    expectFigure("Difference +10.0°");
    await hold(105);
    expectText("Turn left 5°");
    expectText(/Verify with approved equipment/);
    expect(webView.messages).toHaveLength(messagesToMap);
  });

  test("acceptance 7: a field of 90 µT warns of interference and turns Aligned amber", async () => {
    await hold(100);
    expectText("Aligned");
    expect(bannerColour()).toBe(success);
    await hold(100, { fieldUT: 90 });
    expectText(/^Interference/);
    expectFigure("Field 90 µT");
    expectText("Aligned");
    expect(bannerColour()).toBe(warning);
  });
});

test("poor accuracy asks for a figure-eight, and silent sensors withdraw Aligned", async () => {
  await openCompass();
  await findNorth();
  await reportNorth(1);
  await hold(100);
  expectText(/figure-eight/);
  expect(bannerColour()).toBe(warning);
  await wait(1300);
  expectText("No compass reading");
  expect(screen.queryByText(GUIDANCE)).toBeNull();
  expectFigure("True heading unknown");
});

test("without location the heading is magnetic only, until it is granted with the screen open", async () => {
  location.answer = "denied";
  await openCompass();
  await hold(92);
  expectText("True heading needs location");
  expectFigure("Magnetic heading 100.0°");
  expect(screen.queryByText(GUIDANCE)).toBeNull();

  await setAppState("background");
  location.status = "granted";
  await setAppState("active");
  await wait();
  await hold(92);
  expectText("Finding true north…");
  await reportNorth();
  await hold(100);
  expectText(/declination may be old/);
  expect(bannerColour()).toBe(warning);
  await findNorth();
  await hold(100);
  expect(bannerColour()).toBe(success);
});

test("a phone without a magnetometer says so", async () => {
  sensors.hasMagnetometer = false;
  await openCompass();
  await wait(300);
  expectText("No compass on this device");
});

test("it aims at the unsaved draft, stops off screen, and leaves the draft intact", async () => {
  await startIn(SITE);
  await type("S1 azimuth", "400");
  await type("S2 azimuth", "130");
  await press("Compass");
  await wait();
  await findNorth();
  await press("Aim at S1");
  await hold(40);
  expectText("S1: Azimuth must be 0 to 360°");
  await press("Aim at S2");
  expectText("Turn right 90°");

  expect(mockStaysAwake).toBe(true);
  await setAppState("background");
  expect(mockStaysAwake).toBe(false);
  expect(sensors.areRunning()).toBe(false);
  expect(location.watches()).toEqual({ gps: 0, heading: 0 });
  await setAppState("active");
  expect(sensors.areRunning()).toBe(true);
  expect(screen.queryByText(GUIDANCE)).toBeNull();

  await press("Back");
  expect(sensors.areRunning()).toBe(false);
  expect(location.watches()).toEqual({ gps: 0, heading: 0 });
  expect(field("S2 azimuth")).toHaveDisplayValue(/^130/);
});

async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(name));
  await wait();
}

test("the tab aims at a saved project, and follows its next save", async () => {
  await start(SITE);
  await openTab("Compass");
  await wait();
  await findNorth();
  await hold(90);
  expectText("No target");
  await press("Choose a project");
  await press(SITE.name, "radio");
  await wait();
  expectText("Turn right 10°");

  await openTab("Projects");
  expect(sensors.areRunning()).toBe(false);
  await open(SITE.name);
  await type("S1 azimuth", "70");
  await press("Save");
  await press("Back");
  await openTab("Compass");
  await findNorth();
  await hold(90);
  expectText("Turn left 20°");
});
