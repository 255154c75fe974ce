import type { LocationHeadingObject } from "expo-location";
import { Platform } from "react-native";
import type { LatLon } from "../../types/geo";

// Stands in for expo-location's permission and its two watches.

type Status = "granted" | "undetermined" | "denied";
type Listener = (event: object) => void;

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
  headingStarts: 0,
};

export const location = {
  ...NEW_PHONE,
  reset() {
    Object.assign(location, NEW_PHONE);
    positionWatches.clear();
    headingWatches.clear();
  },
  watches: () => ({ gps: positionWatches.size, heading: headingWatches.size }),
  fix({ lat, lon }: LatLon, accuracy = 4) {
    const coords = { latitude: lat, longitude: lon, accuracy };
    positionWatches.forEach((tell) => tell({ coords, timestamp: Date.now() }));
  },
  heading: (heading: LocationHeadingObject) =>
    headingWatches.forEach((tell) => tell(heading)),
};

export const hasServicesEnabledAsync = async () => true;

export const getForegroundPermissionsAsync = async () => ({
  status: location.status,
});

export async function requestForegroundPermissionsAsync() {
  if (location.status === "undetermined") location.status = location.answer;
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(_: object, listener: Listener) {
  if (location.status !== "granted") throw new Error("Not authorized");
  return watch(positionWatches, listener);
}

export async function watchHeadingAsync(listener: Listener) {
  location.headingStarts++;
  if (Platform.OS === "android") headingWatches.clear();
  if (location.status === "granted") return watch(headingWatches, listener);
  if (Platform.OS === "ios") throw new Error("Not authorized");
  return { remove() {} };
}
