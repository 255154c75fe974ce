import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from "expo-screen-orientation";
import {
  Accelerometer,
  DeviceMotion,
  Magnetometer,
  type DeviceMotionMeasurement,
} from "expo-sensors";
import { Dimensions, Platform } from "react-native";
import type { MotionEvent, ScreenRotation, Vector } from "../../types/heading";
import { wrap360 } from "../../utils/geo/angles";
import { createRotationCheck } from "../../utils/heading/rotationCheck";
import { blend, scaled } from "../../utils/heading/vectors";

const INTERVAL_MS = 33;

const IOS_ROTATIONS: Partial<Record<Orientation, ScreenRotation>> = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Gives gravity, the magnetic field and the screen's rotation, with one meaning on both phones. */
export function watchMotion(report: (event: MotionEvent) => void): () => void {
  const isIos = Platform.OS === "ios";
  const subscriptions: { remove(): void }[] = [];
  const iosRotation = createRotationCheck(
    Platform.OS === "ios" && Platform.isPad,
  );
  let stopped = false;

  function onUp(vector: Vector, timeS: number) {
    if (isIos) {
      const { width, height } = Dimensions.get("screen");
      const rotation = iosRotation.rotationAt(vector, timeS, width > height);
      report({ kind: "rotation", rotation });
    }
    report({ kind: "up", vector, timeS });
  }

  // Despite its type, Android leaves out what it has not measured.
  function onDeviceMotion(motion: Partial<DeviceMotionMeasurement>) {
    const { acceleration, accelerationIncludingGravity: total } = motion;
    // On iOS this is how the phone is held, which reads 0 whenever it is flat.
    if (!isIos && motion.orientation !== undefined) {
      const rotation = wrap360(motion.orientation) as ScreenRotation;
      report({ kind: "rotation", rotation });
    }
    if (acceleration && total) {
      const timeS = Math.min(acceleration.timestamp, total.timestamp);
      onUp(blend(acceleration, 1, total, -1), timeS);
    }
  }

  const onIosOrientation = (orientation: Orientation) =>
    iosRotation.announce(IOS_ROTATIONS[orientation] ?? null);

  async function start() {
    const [hasField, hasGyro, hasAccelerometer, orientation] =
      await Promise.all([
        Magnetometer.isAvailableAsync(),
        DeviceMotion.isAvailableAsync(),
        Accelerometer.isAvailableAsync(),
        isIos ? getOrientationAsync() : null,
      ]);
    if (stopped) return;
    if (!hasField || !hasAccelerometer) return report({ kind: "noSensors" });

    for (const sensor of [Magnetometer, DeviceMotion, Accelerometer])
      sensor.setUpdateInterval(INTERVAL_MS);
    subscriptions.push(
      DeviceMotion.addListener(onDeviceMotion),
      Magnetometer.addListener(({ timestamp, ...vector }) =>
        report({ kind: "field", vector, timeS: timestamp }),
      ),
    );
    if (!hasGyro) {
      subscriptions.push(
        Accelerometer.addListener(({ timestamp, ...measured }) =>
          onUp(scaled(measured, isIos ? -1 : 1), timestamp),
        ),
      );
    }
    if (orientation !== null) {
      onIosOrientation(orientation);
      subscriptions.push(
        addOrientationChangeListener(({ orientationInfo }) =>
          onIosOrientation(orientationInfo.orientation),
        ),
      );
    }
  }

  void start();
  return () => {
    stopped = true;
    for (const subscription of subscriptions) subscription.remove();
  };
}
