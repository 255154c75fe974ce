import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { lightTheme } from "../../../components/ui/theme";
import { location } from "../../doubles/location";
import {
  bannerColour,
  expectText,
  findNorth,
  hold,
  reportNorth,
  SITE,
} from "../support/aiming";
import {
  press,
  restart,
  open,
  setAppState,
  startIn,
  wait,
} from "../support/phone";

const isAndroid = Platform.OS === "android";
const { success, warning } = lightTheme.colors;

/** Long enough for a dialog that restarts its own cause to come round many times. */
async function settle() {
  for (let round = 0; round < 5; round++) await wait();
}

async function visitSettings(change: Partial<typeof location>) {
  await setAppState("background");
  Object.assign(location, change);
  await setAppState("active");
  await settle();
}

test("a GPS-only phone gets its fix, and the switch is reported, with no dialog", async () => {
  location.hasNetworkProvider = false;
  await startIn(SITE);
  await press("GPS centre");
  await settle();
  expect(location.settingsDialogs).toBe(0);
  await act(() => location.fix(SITE.centre));
  expectText(/^Your position/);

  await visitSettings({ isSwitchedOn: false });
  expectText("Location is switched off");
  expect(location.settingsDialogs).toBe(0);
  await visitSettings({ isSwitchedOn: true });
  await act(() => location.fix(SITE.centre));
  expectText(/^Your position/);
});

test("after a journey, Aligned is green only on this place's declination", async () => {
  location.lastGpsDeclinationDeg = 12;
  await startIn(SITE);
  await press("Compass");
  await settle();
  await act(() => location.wifiFix(SITE.centre));
  await wait();
  await reportNorth();
  // Android is 20° out here, and iOS is right.
  await hold(isAndroid ? 80 : 100);
  expectText("Aligned");
  expect(bannerColour()).toBe(isAndroid ? warning : success);

  // A GPS fix too rough to tell from Wi-Fi mends the declination, and the warning stays.
  await act(() => location.fix(SITE.centre, 25));
  await hold(100);
  await hold(100);
  await reportNorth();
  await hold(100);
  expectText("Aligned");
  expect(bannerColour()).toBe(isAndroid ? warning : success);

  await findNorth();
  await hold(100);
  expect(bannerColour()).toBe(success);
});

test("approximate location is named on each screen, with the way to change it", async () => {
  location.isPrecise = false;
  await startIn(SITE);
  await press("GPS centre");
  await settle();
  await act(() => location.wifiFix(SITE.centre, 3000));
  await wait(31_000);
  expectText("Precise location is off");
  expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();

  await press("Camera");
  await settle();
  expectText(/^Precise location is off/);
  await visitSettings({ isPrecise: true });
  expect(screen.queryByText(/Precise location/)).toBeNull();
});

test("an expired “Only this time” is asked again, and a refusal is not", async () => {
  await startIn(SITE);
  await press("Compass");
  await settle();
  location.expire();
  location.answer = "denied";
  await restart();
  await open(SITE.name);
  await press("Compass");
  await settle();
  expect(location.permissionDialogs).toBe(2);

  await visitSettings({});
  expectText("Open settings");
  expect(location.permissionDialogs).toBe(2);
});
