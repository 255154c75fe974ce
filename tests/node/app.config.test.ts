import { execSync } from "node:child_process";

type Attributes = { $: Record<string, string> };

const { android, ios } = JSON.parse(
  execSync("npx expo config --type introspect --json", {
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  }),
)._internal.modResults;
const { manifest } = android.manifest;

test("Android asks only for the network, the location, the camera and fast sensors", () => {
  const permissions = (removed: boolean) =>
    manifest["uses-permission"]
      .filter(({ $ }: Attributes) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }: Attributes) =>
        $["android:name"]!.replace("android.permission.", ""),
      )
      .sort();
  expect(permissions(false)).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "HIGH_SAMPLING_RATE_SENSORS",
    "INTERNET",
  ]);
  // The libraries' own manifests would add these when they are merged.
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
});

test("Android keeps projects out of the cloud, has room for them, and rotates", () => {
  const [application] = manifest.application;
  expect(application.$["android:allowBackup"]).toBe("false");
  expect(application.activity[0].$["android:screenOrientation"]).toBe(
    "unspecified",
  );
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "512",
  });
});

test("iOS asks only for the camera, the location and motion, in our own words, and rotates", () => {
  const usages = Object.entries(ios.infoPlist).filter(([key]) =>
    key.includes("UsageDescription"),
  );
  expect(usages.map(([key]) => key).sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocationTemporaryUsageDescriptionDictionary",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
  ]);
  expect(JSON.stringify(usages)).not.toContain("PRODUCT_NAME");
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
