const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier");
const unusedImports = require("eslint-plugin-unused-imports");
const { defineConfig } = require("eslint/config");

// Each layer may import those after it, never those before.
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["providers"],
  ["services"],
  ["utils"],
  ["types"],
];
const APP_FOLDERS = LAYERS.flat();
const PURE_FOLDERS = ["utils", "types"];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: APP_FOLDERS, from: ["map-page", "tests", "bench", "scripts"] },
  {
    target: "map-page",
    from: [
      ...APP_FOLDERS.filter((folder) => !PURE_FOLDERS.includes(folder)),
      "tests",
      "bench",
    ],
  },
];

module.exports = defineConfig([
  { ignores: ["dist", "build", ".expo", "android", "ios", "expo-env.d.ts"] },
  expo,
  prettier,
  {
    plugins: { "unused-imports": unusedImports },
    rules: { "unused-imports/no-unused-imports": "error" },
  },
  {
    files: ["*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: [...APP_FOLDERS, "map-page"].map((folder) => `${folder}/**`),
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: importZones },
      ],
    },
  },
  {
    files: PURE_FOLDERS.map((folder) => `${folder}/**`),
    rules: {
      "no-restricted-globals": ["error", "window", "document", "navigator"],
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "@react*", "expo*", "@expo/*", "leaflet"] },
      ],
    },
  },
  {
    // Playwright's fixtures call a function named `use`, which is not React's.
    files: ["tests/browser/support/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
