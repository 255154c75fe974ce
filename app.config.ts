import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";
import { version } from "./package.json";

const APP_ID = "app.cellsiteazimuth";
const BLUE = "#006699";

/** Android allows 6 MB by default, which a few crowded sites would fill. */
const STORAGE_CAP_MB = 512;

const android = (...permissions: string[]) =>
  permissions.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: "Cell Site Azimuth",
  slug: "cell-site-azimuth-tool",
  version,
  scheme: "cellsiteazimuth",
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/emblem.png",
      backgroundColor: BLUE,
    },
    // Without it, Android 12 and later give five sensor samples a second.
    permissions: android("HIGH_SAMPLING_RATE_SENSORS"),
    blockedPermissions: android(
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ),
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    // A browser that has gone offline could not fetch a screen's own bundle.
    ["expo-router", { asyncRoutes: false, sitemap: false }],
    "expo-font",
    [
      "expo-splash-screen",
      {
        image: "./assets/emblem.png",
        imageWidth: 240,
        backgroundColor: BLUE,
        dark: { backgroundColor: "#0C3C54" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your location centres the map on the site, and turns the magnetic heading into a true one.",
        locationFullAccuracyPermission:
          "A precise location puts the tower pin where you stand.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission:
          "The camera shows the target direction over the live view. Nothing is recorded.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-sensors",
      {
        motionPermission:
          "The motion sensors tell which way the phone is pointing.",
      },
    ],
  ],
};

export default withGradleProperties(config, (gradle) => ({
  ...gradle,
  modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradle.modResults,
    "AsyncStorage_db_size_in_MB",
    String(STORAGE_CAP_MB),
  ),
}));
