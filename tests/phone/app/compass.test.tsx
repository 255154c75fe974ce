import { act, fireEvent, screen } from "expo-router/testing-library";
import { lightTheme } from "../../../components/ui/theme";
import { destination } from "../../../utils/geo/geodesy";
import storage from "../../doubles/phoneStore";
import {
  bannerColour,
  expectText,
  findNorth,
  hold,
  ORIENTATIONS,
  reportNorth,
  SITE,
  SPIRE,
  STEEL,
  styleOf,
  turnScreen,
} from "../support/aiming";
import { location } from "../../doubles/location";
import {
  field,
  open,
  press,
  restart,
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
    expectText(/^Interference: move/);
    expectFigure("Interference 90 µT");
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
  expectText("S1 at 100.0° true");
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
  expectFigure("True target 100.0°");
  expectText("Magnetic only: do not aim by it.");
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
  await press("Back-sight", "switch");
  expectText("Turn left 90°");
  expectText("S2 back-sight at 310.0° true");
  await press("Correct on landmark");
  expectText(/tap Keep as landmark/);
  await press("OK");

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
  await type("Search projects", "nowhere");
  expectText(/^No matching projects/);
  await type("Search projects", "RIDGE");
  await press(SITE.name, "radio");
  await findNorth();
  await hold(90);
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

  await press(/^Change project/);
  await press("Cancel");
  await press(/^Change project/);
  await press("None", "radio");
  expect(screen.queryByLabelText("Aim at S1")).toBeNull();
});

const CORRECTED = "Corrected −12.0° on Church spire";
const UPRIGHT = { ...STEEL, pitchDeg: 90 };

const everythingStored = async () =>
  storage.multiGet(await storage.getAllKeys());

async function correctOnSpire() {
  await press("Correct on landmark");
  await hold(35, STEEL);
  await press("Set correction");
}

async function goTo(name: string) {
  await press("Back");
  await press(name);
  await wait();
}

test("a correction holds in the compass, the camera and the tab, for its site alone, until the app closes", async () => {
  const other = { ...SITE, id: "other", name: "Mill Lane" };
  await startIn({ ...SITE, markers: [SPIRE] }, other);
  await press("Compass");
  await wait();
  await findNorth();
  await hold(100, STEEL);
  expectText("Turn left 12°");
  const stored = await everythingStored();

  await press("Correct on landmark");
  expectText("449 m at 35.0° from S1's antenna");
  expect(screen.queryByText(GUIDANCE)).toBeNull();
  await act(() => sensors.sample({ magneticDeg: 43 }, STEEL));
  await press("Set correction");
  expectText(/^Not steady/);
  await press("Cancel");
  await correctOnSpire();
  await correctOnSpire();
  expectText(CORRECTED);
  const chip = screen.getByLabelText("Aim at S1").props;
  await hold(100, STEEL);
  expect(screen.getByLabelText("Aim at S1").props).toBe(chip);
  for (const figure of [
    "True heading 100.0°",
    "Magnetic 108.0°",
    "Declination 8.0° W",
    "Difference 0.0°",
  ])
    expectFigure(figure);
  expect(bannerColour()).toBe(success);

  await goTo("Camera");
  await fireEvent(screen.getByTestId("viewfinder"), "layout", {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  await hold(100, UPRIGHT);
  expectText("Correction not confirmed at this spot");
  expect(bannerColour()).toBe(warning);
  await findNorth();
  await hold(100, UPRIGHT);
  expectText(CORRECTED);
  expectFigure("True 100.0°");
  expect(bannerColour()).toBe(success);
  expect(styleOf("target pin").transform[0].translateX).toBeCloseTo(0);

  await press("Back");
  await press("Back");
  await openTab("Compass");
  for (const [button, name, guidance] of [
    ["Choose a project", other.name, "Turn left 12°"],
    [/^Change project/, SITE.name, "Aligned"],
  ] as const) {
    await press(button);
    await press(name, "radio");
    await findNorth();
    await hold(100, STEEL);
    expectText(guidance);
  }
  expect(await everythingStored()).toEqual(stored);

  await restart();
  await open(SITE.name);
  await press("Compass");
  expect(screen.queryByText(/^Correct(ed|ion)/)).toBeNull();
});

test("a correction outlasts each declination, and ends with a reason that stays", async () => {
  const mast = {
    ...SPIRE,
    ...destination(SITE.centre, 0, 50),
    id: "mast",
    label: "Mast",
  };
  await startIn({ ...SITE, markers: [mast, SPIRE] });
  await press("Compass");
  await wait();
  async function correctOn(name: string) {
    await act(() => location.fix(SITE.centre));
    await press("Correct on landmark");
    await press(name);
    await hold(35, STEEL);
    await press("Set correction");
  }
  await correctOn("Mast");
  expectText(/too near/);
  await press("Cancel");
  await correctOn(SPIRE.label);
  expectText("Corrected on Church spire");
  for (const [trueHeading, size] of [
    [97, "−17.0°"],
    [92, "−12.0°"],
  ] as const) {
    await act(() =>
      location.heading({ magHeading: 100, trueHeading, accuracy: 3 }),
    );
    await hold(100, STEEL);
    expectFigure("True heading 100.0°");
    expectText(`Corrected ${size} on Church spire`);
  }

  await goTo("Compass");
  await act(() => location.fix(destination(SITE.centre, 90, 40)));
  await wait();
  await reportNorth();
  await hold(88, STEEL);
  expectText(/^Correction ended: you moved/);
  expectText("Aligned");
  expect(bannerColour()).toBe(warning);

  await correctOn(SPIRE.label);
  await hold(100, { ...STEEL, fieldUT: 56 });
  expectText(/^Correction ended: the magnetic field changed/);

  await correctOn(SPIRE.label);
  await press("Clear");
  expectFigure("True heading 47.0°");
  await press("Undo");
  expectFigure("True heading 35.0°");

  await correctOn(SPIRE.label);
  await setAppState("background");
  jest.setSystemTime(Date.now() + 5 * 60_000);
  await setAppState("active");
  await hold(100, STEEL);
  expectText(/^Correction ended: it is too old/);
  await press("Dismiss");
  expect(screen.queryByText(/^Correct(ed|ion)/)).toBeNull();
});
