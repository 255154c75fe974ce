import type { LocationHeadingObject, LocationOptions } from "expo-location";
import { Platform } from "react-native";
import type { LatLon } from "../../types/geo";
import { wrap360 } from "../../utils/geo/angles";
import { pauseForSystemDialog } from "./appState";

// Stands in for expo-location's permission and its two watches, after LocationModule.kt,
// PermissionsService.kt and EXForegroundPermissionRequester.m.

type Status = "granted" | "undetermined" | "denied";
type Listener = (event: object) => void;

const isAndroid = Platform.OS === "android";
const positionWatches = new Set<Listener>();
const headingWatches = new Set<Listener>();

function watch(watches: Set<Listener>, listener: Listener) {
  watches.add(listener);
  return { remove: () => watches.delete(listener) };
}

const NEW_PHONE = {
  status: "undetermined" as Status,
  /** What the user says when asked. */
  answer: "granted" as Status,
  isPrecise: true,
  /** iOS asks no more after one refusal, and Android after two. */
  refusals: 0,
  isSwitchedOn: true,
  /** Android's "Location Accuracy", which adds Wi-Fi and cells to the GPS. */
  hasNetworkProvider: true,
  /** Where the phone is, and where its GPS last had a fix. */
  declinationDeg: -8,
  lastGpsDeclinationDeg: -8,
  /** Android works it out once, as a heading watch starts. */
  watchDeclinationDeg: 0,
  headingStarts: 0,
  permissionDialogs: 0,
  settingsDialogs: 0,
};

export const location = {
  ...NEW_PHONE,
  reset() {
    Object.assign(location, NEW_PHONE);
    positionWatches.clear();
    headingWatches.clear();
  },
  watches: () => ({ gps: positionWatches.size, heading: headingWatches.size }),
  /** "Only this time" runs out. Android remembers that it has asked. */
  expire() {
    location.status = isAndroid ? "denied" : "undetermined";
  },
  wifiFix({ lat, lon }: LatLon, accuracy = 20) {
    const coords = { latitude: lat, longitude: lon, accuracy };
    positionWatches.forEach((tell) => tell({ coords, timestamp: Date.now() }));
  },
  fix(point: LatLon, accuracy = 4) {
    location.lastGpsDeclinationDeg = location.declinationDeg;
    location.wifiFix(point, accuracy);
  },
  heading: (heading: LocationHeadingObject) =>
    headingWatches.forEach((tell) => tell(heading)),
  /** The platform's own compass speaks, with the declination that it has. */
  north(magHeading: number, accuracy: number) {
    const trueHeading = isAndroid
      ? (magHeading + location.watchDeclinationDeg) % 360
      : wrap360(magHeading + location.declinationDeg);
    location.heading({ magHeading, trueHeading, accuracy });
  },
};

export const hasServicesEnabledAsync = async () => location.isSwitchedOn;

export async function getForegroundPermissionsAsync() {
  const { isPrecise, isSwitchedOn, refusals } = location;
  // iOS reports the phone's switch as a refusal.
  const status = isAndroid || isSwitchedOn ? location.status : "denied";
  const granted = status === "granted";
  const level = isPrecise ? "fine" : "coarse";
  return {
    status,
    granted,
    canAskAgain: status !== "denied" || (isAndroid && refusals < 2),
    ...(isAndroid
      ? { android: { accuracy: granted ? level : "none" } }
      : { ios: { accuracy: isPrecise ? "full" : "reduced" } }),
  };
}

export async function requestForegroundPermissionsAsync() {
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (!granted && canAskAgain) {
    location.permissionDialogs++;
    await pauseForSystemDialog();
    location.status = location.answer;
    if (location.answer === "denied") location.refusals++;
  }
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(
  { mayShowUserSettingsDialog = true }: LocationOptions,
  listener: Listener,
) {
  if (location.status !== "granted") throw new Error("Not authorized");
  const hasNetwork = location.isSwitchedOn && location.hasNetworkProvider;
  if (isAndroid && !hasNetwork && mayShowUserSettingsDialog) {
    location.settingsDialogs++;
    await pauseForSystemDialog();
    throw new Error("Unsatisfied device settings");
  }
  return watch(positionWatches, listener);
}

export async function watchHeadingAsync(listener: Listener) {
  location.headingStarts++;
  location.watchDeclinationDeg = location.lastGpsDeclinationDeg;
  if (isAndroid) headingWatches.clear();
  if (location.status === "granted") return watch(headingWatches, listener);
  if (!isAndroid) throw new Error("Not authorized");
  return { remove() {} };
}
