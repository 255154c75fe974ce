import {
  watchHeadingAsync,
  type LocationHeadingObject,
  type LocationSubscription,
} from "expo-location";
import pLimit from "p-limit";
import { Platform } from "react-native";
import type { Fix } from "../../types/geo";
import type { NorthReport } from "../../types/heading";
import { wrap180 } from "../../utils/geo/angles";
import { isFromSatellites } from "../../utils/heading/declination";

const RETRY_MS = 4000;

// Android has one heading watch for the whole app, so each must end before the next begins.
const inTurn = pLimit(1);

function declinationOf({ trueHeading, magHeading }: LocationHeadingObject) {
  // Android adds a western declination without wrapping, so only −1 means missing there.
  const isMissing =
    Platform.OS === "android" ? trueHeading === -1 : trueHeading < 0;
  return isMissing || magHeading < 0 ? null : wrap180(trueHeading - magHeading);
}

/**
 * Takes the declination and accuracy from the platform's compass, whose heading is wrong for an
 * upright phone. It needs location permission. Android works the declination out once, from its last
 * GPS position however old, which a Wi-Fi fix does not replace.
 */
export function watchNorth(
  fix: Fix | null,
  report: (north: NorthReport) => void,
): () => void {
  const mayBeOld = Platform.OS === "android" && !(fix && isFromSatellites(fix));
  let watch: LocationSubscription | null = null;
  let stopped = false;
  let hasDeclination = false;
  let isFirst = true;

  function onHeading(heading: LocationHeadingObject) {
    if (stopped) return;
    const declinationDeg = declinationOf(heading);
    hasDeclination = declinationDeg !== null;
    report({
      declinationDeg,
      isLocal: fix !== null && !mayBeOld,
      accuracy: heading.accuracy,
      // Android's starts again from 0 with each watch.
      isAccuracyReset:
        Platform.OS === "android" && isFirst && heading.accuracy === 0,
      topEdgeDeg: heading.magHeading < 0 ? null : heading.magHeading,
    });
    isFirst = false;
  }

  const restart = () =>
    inTurn(async () => {
      watch?.remove();
      watch = null;
      if (stopped) return;
      isFirst = true;
      // iOS ends the watch on an error, which the next retry makes good.
      const onError = () => (hasDeclination = false);
      watch = await watchHeadingAsync(onHeading, onError).catch(() => null);
    });

  void restart();
  const timer = setInterval(() => {
    if (!hasDeclination || mayBeOld) void restart();
  }, RETRY_MS);
  return () => {
    stopped = true;
    clearInterval(timer);
    void restart();
  };
}
