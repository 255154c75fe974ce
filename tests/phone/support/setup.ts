import "react-native-gesture-handler/jestSetup";
import { View } from "react-native";
import { reinstallApp } from "../../support/appLife";
import "../../support/seed";
import { camera } from "../../doubles/camera";
import { documentPicker } from "../../doubles/documentPicker";
import { phoneDisk } from "../../doubles/fileSystem";
import { location } from "../../doubles/location";
import { sensors } from "../../doubles/sensors";

// What only a phone provides. Each stand-in is beside this file.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("../../doubles/phoneStore"),
);
jest.mock("expo-file-system", () =>
  jest.requireActual("../../doubles/fileSystem"),
);
jest.mock("expo-document-picker", () =>
  jest.requireActual("../../doubles/documentPicker"),
);
jest.mock(
  "../../../assets/N36W085.hgt.gz",
  () => "file:///app/bundle/N36W085.hgt.gz",
);
jest.mock("expo-network", () => jest.requireActual("../../doubles/network"));
jest.mock("expo-sensors", () => jest.requireActual("../../doubles/sensors"));
jest.mock("expo-screen-orientation", () =>
  jest.requireActual("../../doubles/sensors"),
);
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  ...jest.requireActual("../../doubles/location"),
}));
jest.mock("expo-camera", () => jest.requireActual("../../doubles/camera"));
jest.mock("react-native-webview", () =>
  jest.requireActual("../../doubles/webView"),
);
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
  default: { expoConfig: jest.requireActual("../../../app.config").default },
}));

// A phone's views have this, and the preset's lack it.
Object.assign(View.prototype, {
  getBoundingClientRect: () => ({ x: 0, y: 0, width: 0, height: 0 }),
});

beforeEach(() => {
  reinstallApp();
  for (const part of [camera, documentPicker, location, phoneDisk, sensors])
    part.reset();
});
