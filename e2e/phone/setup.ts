import "react-native-gesture-handler/jestSetup";
import { reinstallApp } from "../support/appLife";
import "../support/seed";
import { camera } from "./camera";
import { location } from "./location";
import { sensors } from "./sensors";

// What only a phone provides. Each stand-in is beside this file.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("../support/phoneStore"),
);
jest.mock("expo-network", () => jest.requireActual("./network"));
jest.mock("expo-sensors", () => jest.requireActual("./sensors"));
jest.mock("expo-screen-orientation", () => jest.requireActual("./sensors"));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  ...jest.requireActual("./location"),
}));
jest.mock("expo-camera", () => jest.requireActual("./camera"));
jest.mock("react-native-webview", () => jest.requireActual("./webView"));
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo/config-plugins", () => ({
  withGradleProperties: (config: object) => config,
}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: jest.requireActual("../../app.config").default },
}));

beforeEach(() => {
  reinstallApp();
  for (const part of [camera, location, sensors]) part.reset();
});
