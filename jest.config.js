const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULES =
  "ky|nanoid|p-limit|p-timeout|yocto-queue|geodesy|d3-contour|d3-array|internmap";

const common = (platform) => ({
  transform: {
    "\\.m?[jt]sx?$": ["<rootDir>/tests/support/transform.js", { platform }],
  },
  // Each use of a global is a slow call out of Jest's sandbox.
  sandboxInjectedGlobals: ["Array", "Math", "Object"],
  modulePathIgnorePatterns: ["<rootDir>/(build|dist)/"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
  ),
});

const phone = (platform) => ({
  ...common(platform),
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Without this resolver, Reanimated silently loads as an empty object.
  resolver: "react-native-reanimated/jest/resolver",
  setupFilesAfterEnv: ["setupSpeed", "setup", "setupViews"].map(
    (name) => `<rootDir>/tests/phone/support/${name}.ts`,
  ),
  testMatch: ["<rootDir>/tests/phone/**/*.test.{ts,tsx}"],
});

module.exports = {
  maxWorkers: "100%",
  // The first test to mount the router compiles the whole app.
  testTimeout: 120_000,
  projects: [
    {
      ...common("ios"),
      displayName: "node",
      setupFiles: ["<rootDir>/tests/node/setup.ts"],
      testMatch: ["<rootDir>/tests/node/**/*.test.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
