import { Dimensions, Platform } from "react-native";
import type { ScreenRotation, Vector } from "../../types/heading";
import { vectorsIn, type Pose } from "../support/poses";

// Stands in for expo-sensors and expo-screen-orientation, with each platform's own signs and units.

const G = 9.80665;
/** The hand's own push, which the app must not take for gravity. */
const PUSH = { x: 0.7, y: -1.1, z: 0.4 };

function emitter(isAvailable: () => boolean) {
  const listeners = new Set<(event: object) => void>();
  return {
    listeners,
    emit: (event: object) => listeners.forEach((listener) => listener(event)),
    isAvailableAsync: async () => isAvailable(),
    setUpdateInterval() {},
    addListener(listener: (event: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

export const Magnetometer = emitter(() => sensors.hasMagnetometer);
export const DeviceMotion = emitter(() => sensors.hasGyro);
export const Accelerometer = emitter(() => true);
const screen = emitter(() => true);
const ALL = [Magnetometer, DeviceMotion, Accelerometer, screen];

export const Orientation = {
  UNKNOWN: 0,
  PORTRAIT_UP: 1,
  PORTRAIT_DOWN: 2,
  LANDSCAPE_LEFT: 3,
  LANDSCAPE_RIGHT: 4,
};
const IOS_ORIENTATION = { 0: 1, 90: 4, 180: 2, 270: 3 };
const ANDROID_ORIENTATION = { 0: 0, 90: 90, 180: 180, 270: -90 };

export const getOrientationAsync = async () => sensors.iosOrientation;
export const addOrientationChangeListener = screen.addListener;

const NEW_PHONE = {
  hasMagnetometer: true,
  hasGyro: true,
  rotation: 0 as ScreenRotation,
  /** The library's own record, which only an event corrects. */
  iosOrientation: Orientation.PORTRAIT_UP,
};

export const sensors = {
  ...NEW_PHONE,
  reset() {
    Object.assign(sensors, NEW_PHONE);
    for (const { listeners } of ALL) listeners.clear();
    sensors.rotateUnannounced(0);
  },
  areRunning: () => ALL.some(({ listeners }) => listeners.size > 0),

  rotateScreen(rotation: ScreenRotation) {
    sensors.rotateUnannounced(rotation);
    sensors.announce(IOS_ORIENTATION[rotation]);
  },
  /** The screen turns, and iOS's event is lost. */
  rotateUnannounced(rotation: ScreenRotation) {
    sensors.rotation = rotation;
    const { width, height, ...rest } = Dimensions.get("screen");
    if (width > height === (rotation % 180 !== 0)) return;
    const turned = { ...rest, width: height, height: width };
    Dimensions.set({ window: turned, screen: turned });
  },
  announce(orientation: number) {
    sensors.iosOrientation = orientation;
    screen.emit({ orientationInfo: { orientation } });
  },

  /** One sample from each sensor. */
  sample(
    pose: Pose,
    {
      fieldUT,
      sidewaysUT,
      noiseUT = () => 0,
      timestamp = performance.now() / 1000,
    }: SampleOptions = {},
  ) {
    const { up, field } = vectorsIn(pose, fieldUT, sidewaysUT);
    const isIos = Platform.OS === "ios";
    const each = (value: (axis: keyof Vector) => number) => ({
      x: value("x"),
      y: value("y"),
      z: value("z"),
      timestamp,
    });
    DeviceMotion.emit({
      orientation: isIos ? 0 : ANDROID_ORIENTATION[sensors.rotation],
      ...(sensors.hasGyro && {
        acceleration: each((axis) => PUSH[axis]),
        accelerationIncludingGravity: each((axis) => PUSH[axis] - G * up[axis]),
      }),
    });
    Accelerometer.emit(each((axis) => (isIos ? -up[axis] : up[axis])));
    Magnetometer.emit(each((axis) => field[axis] + noiseUT()));
  },
};

export interface SampleOptions {
  fieldUT?: number;
  sidewaysUT?: number;
  noiseUT?: () => number;
  /** In seconds. */
  timestamp?: number;
}
