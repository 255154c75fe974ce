import { act, fireEvent, screen } from "expo-router/testing-library";
import { Dimensions, Platform } from "react-native";
import { lightTheme } from "../../../components/ui/theme";
import {
  bannerColour,
  expectText,
  findNorth,
  hold,
  ORIENTATIONS,
  SITE,
  styleOf,
  turnScreen,
} from "../support/aiming";
import { camera } from "../../doubles/camera";
import { location } from "../../doubles/location";
import {
  press,
  pressHardwareBack,
  setAppState,
  startIn,
  type,
  wait,
} from "../support/phone";
import { sensors } from "../../doubles/sensors";

const UPRIGHT = { pitchDeg: 90 };

const feed = () => screen.queryByTestId("camera");

function pinOffset() {
  const [{ translateX }, { translateY }] = styleOf("target pin").transform;
  return { x: translateX as number, y: translateY as number };
}

async function openCamera(orientation = ORIENTATIONS.at(0)!) {
  await startIn(SITE);
  await press("Camera");
  await wait();
  await turnScreen(orientation);
}

async function startAiming(orientation = ORIENTATIONS.at(0)!) {
  await openCamera(orientation);
  await fireEvent(screen.getByTestId("viewfinder"), "layout", {
    nativeEvent: { layout: Dimensions.get("window") },
  });
  await wait();
  await findNorth();
}

describe.each(ORIENTATIONS)("in $name", (orientation) => {
  test("acceptance 10: refused permission is explained, with the compass offered instead", async () => {
    camera.answer = "denied";
    await openCamera(orientation);
    expectText(/so it needs the camera/);
    expectText("Open settings");
    expect(feed()).toBeNull();
    await press("Use compass instead");
    expect(screen.getByLabelText(/^Declination/)).toBeOnTheScreen();
  });

  test("acceptance 11: the menu is a sheet in the camera view, and the map is not shown", async () => {
    await startAiming(orientation);
    await press("Menu");
    expectText("Line thickness");
    expect(feed()).toBeOnTheScreen();
    expect(screen.queryByTestId("map")).toBeNull();
    if (Platform.OS === "android") await pressHardwareBack();
    else await press("Close menu");
    expect(screen.queryByText("Line thickness")).toBeNull();
    expect(feed()).toBeOnTheScreen();
  });

  test("the pin stands on the side to turn to, and samples never redraw the camera", async () => {
    await startAiming(orientation);
    const { renders } = camera;
    await hold(90, UPRIGHT);
    expectText("Turn right 10°");
    expect(pinOffset().x).toBeCloseTo(112.4, 0);
    expect(pinOffset().y).toBeCloseTo(0);
    await hold(200, UPRIGHT);
    expect(screen.queryByTestId("target pin")).toBeNull();
    expect(styleOf("edge arrow").transform[0].translateX).toBeLessThan(-100);
    expect(camera.renders).toBe(renders);
  });
});

test("pin height lifts the pin, and zoom makes it approximate off centre", async () => {
  await startAiming();
  await hold(100, UPRIGHT);
  await press(/^Pin height panel/);
  await type("Pin height (m)", "50,0");
  expect(pinOffset().y).toBeCloseTo(-63.8, 0);
  await type("Pin height (m)", "201");
  expectText("Pin height must be 0 to 200 m");
  expect(pinOffset().y).toBeCloseTo(0);
  await type("Pin height (m)", "250");
  await press("Lower pin");
  expectText("200 m");
  await type("Pin height (m)", "0");

  await press("Zoom panel, 1×");
  await press("Zoom in");
  expectText("+1");
  expect(feed()).toHaveProp("zoom", Platform.OS === "ios" ? 0.15 : 0.3);
  expect(screen.queryByText(/^Approximate/)).toBeNull();
  await hold(96, UPRIGHT);
  expectText("Approximate: S1");
  expectText("Turn right 4°");
});

test("a marker is aimed at from the phone's position, as surely as GPS allows", async () => {
  await startAiming();
  await press("Menu");
  await press("Main gate", "radio");
  await act(() => location.fix(SITE.centre, 2));
  await hold(0, UPRIGHT);
  expectText("Aligned");
  expect(bannerColour()).toBe(lightTheme.colors.success);
  await act(() => location.fix(SITE.centre, 30));
  expectText("GPS error: the target may be 16° out");
  expect(bannerColour()).toBe(lightTheme.colors.warning);
  await act(() => location.fix(SITE.markers[0]!));
  expectText("The marker is too close for GPS.");
  await act(() => location.fix(SITE.centre, 2000));
  expectText("The GPS fix is too rough.");
  expectText("111 m at 0.0° from the tower");

  await press("Tower", "radio");
  await press("Close menu");
  await press(/^Pin height panel/);
  await type("Pin height (m)", "30");
  await press("Back");
  await press("Camera");
  await wait();
  await act(() => location.fix(SITE.markers[0]!));
  expectText("Tower at 180.0° true");
  expectText("30 m");
});

test("permission given in the system's settings starts the camera, and the background stops it", async () => {
  camera.status = "denied";
  await openCamera();
  await setAppState("background");
  camera.status = "granted";
  await setAppState("active");
  await wait();
  expect(feed()).toBeOnTheScreen();
  await setAppState("background");
  expect(feed()).toBeNull();
  expect(sensors.areRunning()).toBe(false);
  await setAppState("active");

  await fireEvent(feed()!, "mountError", { message: "In use" });
  expectText("The camera did not start");
  await press("Try again");
  expect(feed()).toBeOnTheScreen();
});
