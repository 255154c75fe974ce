const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULES = "ky|nanoid|p-limit|p-timeout|yocto-queue|geodesy";

const common = {
  modulePathIgnorePatterns: ["<rootDir>/(build|dist)/"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
  ),
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Without this resolver, Reanimated silently loads as an empty object.
  resolver: "react-native-reanimated/jest/resolver",
  // These use real sockets or processes, which the phone presets replace.
  testPathIgnorePatterns: ["/node_modules/", "\\.node\\.test\\.ts$"],
  setupFilesAfterEnv: ["<rootDir>/e2e/phone/setup.ts"],
  testMatch: [
    "<rootDir>/{components,hooks,providers,services,e2e/phone}/**/*.test.{ts,tsx}",
  ],
});

module.exports = {
  // The first test to mount the router compiles the whole app.
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: "pure",
      setupFiles: ["<rootDir>/e2e/support/seed.ts"],
      testMatch: [
        "<rootDir>/{utils,types,map-page,scripts}/**/*.test.ts",
        "<rootDir>/**/*.node.test.ts",
      ],
    },
    phone("ios"),
    phone("android"),
  ],
};
