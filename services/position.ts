import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from "expo-location";
import type { Fix } from "../types/geo";

const FRESH_FOR_MS = 30_000;

/** `unasked` includes a permission for "Only this time" that has run out. */
export type LocationAccess = "granted" | "unasked" | Obstacle;

/** What only the system's settings can change. `off` is the phone's location switch. */
type Obstacle = "approximate" | "refused" | "off";

export type Position =
  | { state: "fixed"; fix: Fix }
  /** `lost` follows a fix that has grown old. */
  | { state: "searching" | "lost" | "off" };

export type PositionState = Position | { state: Obstacle };

async function accessOf(
  { status, canAskAgain, ios, android }: LocationPermissionResponse,
  wasRefused: () => boolean,
): Promise<LocationAccess> {
  if (status === PermissionStatus.UNDETERMINED) return "unasked";
  if (status === PermissionStatus.GRANTED) {
    const isRough =
      ios?.accuracy === "reduced" || android?.accuracy === "coarse";
    return isRough ? "approximate" : "granted";
  }
  // Android reports an expired permission just as it does a first refusal.
  if (android) return canAskAgain && !wasRefused() ? "unasked" : "refused";
  // iOS reports the switch as a refusal.
  return (await hasServicesEnabledAsync()) ? "refused" : "off";
}

/** `wasRefused` says whether the user has refused since the app started. */
export const readLocationAccess = async (wasRefused: () => boolean) =>
  accessOf(await getForegroundPermissionsAsync(), wasRefused);
export const askLocationAccess = async () =>
  accessOf(await requestForegroundPermissionsAsync(), () => true);

/** Reports only current fixes: phones begin a watch with the last one they had, however old. */
export function watchPosition(
  report: (position: Position) => void,
): () => void {
  let stopped = false;
  let previousTime = -Infinity;
  let expiry: ReturnType<typeof setTimeout> | undefined;

  async function onExpiry() {
    const expired = expiry;
    report({ state: "lost" });
    if (!(await hasServicesEnabledAsync()) && !stopped && expiry === expired)
      report({ state: "off" });
  }

  function onLocation({ coords, timestamp }: LocationObject) {
    // A run of fixes is live even when the phone's clock disagrees with the satellites'.
    const continuesRun =
      timestamp > previousTime && timestamp - previousTime < FRESH_FOR_MS;
    const ageMs = continuesRun ? 0 : Math.max(0, Date.now() - timestamp);
    previousTime = timestamp;
    if (stopped || ageMs >= FRESH_FOR_MS) return;

    clearTimeout(expiry);
    expiry = setTimeout(onExpiry, FRESH_FOR_MS - ageMs);
    const accuracyM =
      coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
    report({
      state: "fixed",
      fix: { lat: coords.latitude, lon: coords.longitude, accuracyM },
    });
  }

  const watch = watchPositionAsync(
    {
      accuracy: Accuracy.Highest,
      timeInterval: 1000,
      distanceInterval: 0,
      // Android's dialog pauses the app, which restarts the watch, which would ask again.
      mayShowUserSettingsDialog: false,
    },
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
