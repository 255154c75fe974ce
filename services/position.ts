import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from "expo-location";
import type { Fix } from "../types/geo";

const FRESH_FOR_MS = 30_000;

export type LocationAccess = "granted" | "unasked" | "refused";

export type Position =
  | { state: "fixed"; fix: Fix }
  /** `lost` follows a fix that has grown old; `off` is the phone's location switch. */
  | { state: "searching" | "lost" | "off" };

export type PositionState = Position | { state: "refused" };

const ACCESS: Record<PermissionStatus, LocationAccess> = {
  [PermissionStatus.GRANTED]: "granted",
  [PermissionStatus.UNDETERMINED]: "unasked",
  [PermissionStatus.DENIED]: "refused",
};

export const readLocationAccess = async () =>
  ACCESS[(await getForegroundPermissionsAsync()).status];
export const askLocationAccess = async () =>
  ACCESS[(await requestForegroundPermissionsAsync()).status];

/** Reports only current fixes: phones begin a watch with the last one they had, however old. */
export function watchPosition(
  report: (position: Position) => void,
): () => void {
  let stopped = false;
  let previousTime = -Infinity;
  let expiry: ReturnType<typeof setTimeout> | undefined;

  function onLocation({ coords, timestamp }: LocationObject) {
    // A run of fixes is live even when the phone's clock disagrees with the satellites'.
    const continuesRun =
      timestamp > previousTime && timestamp - previousTime < FRESH_FOR_MS;
    const ageMs = continuesRun ? 0 : Math.max(0, Date.now() - timestamp);
    previousTime = timestamp;
    if (stopped || ageMs >= FRESH_FOR_MS) return;

    clearTimeout(expiry);
    expiry = setTimeout(() => report({ state: "lost" }), FRESH_FOR_MS - ageMs);
    const accuracyM =
      coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
    report({
      state: "fixed",
      fix: { lat: coords.latitude, lon: coords.longitude, accuracyM },
    });
  }

  const watch = watchPositionAsync(
    { accuracy: Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 },
    onLocation,
  ).catch(() => null);

  void Promise.all([watch, hasServicesEnabledAsync()]).then(
    ([started, enabled]) => {
      if (!stopped && !expiry && !(started && enabled))
        report({ state: "off" });
    },
  );

  return () => {
    stopped = true;
    clearTimeout(expiry);
    void watch.then((subscription) => subscription?.remove());
  };
}
