import { buildSync, type BuildOptions } from "esbuild";
import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { contentPolicy } from "../map-page/imagery/contentPolicy";
import { API_HOSTS } from "../map-page/imagery/yandex";
import { worldOutlines } from "./worldOutlines";

mkdirSync("assets/generated", { recursive: true });
writeFileSync(
  "assets/generated/worldOutlines.json",
  JSON.stringify(worldOutlines()),
);

const bundle = (entry: string, options: BuildOptions = {}) =>
  buildSync({
    entryPoints: [entry],
    outdir: "page",
    bundle: true,
    minify: true,
    write: false,
    // The oldest WebViews that the Expo SDK supports.
    target: ["safari16.4", "chrome90"],
    // Leaflet's stylesheet names icons for controls that the page does not use.
    loader: { ".png": "empty" },
    ...options,
  }).outputFiles;

const workerScript = (entry: string, options?: BuildOptions) =>
  JSON.stringify(bundle(entry, options)[0]!.text);

const outputFiles = bundle("map-page/main.ts", {
  define: {
    TERRAIN_WORKER_SCRIPT: workerScript("map-page/terrain/worker/main.ts"),
    SHAPE_WORKER_SCRIPT: workerScript("map-page/tiles/worker/main.ts", {
      // An alias covers the paths below it too, unless they have their own.
      alias: {
        leaflet: "./map-page/tiles/worker/leaflet.ts",
        "leaflet/src": "./node_modules/leaflet/src",
      },
      define: { window: "self" },
    }),
  },
});

const bundled = (extension: string) =>
  outputFiles
    .filter(({ path }) => path.endsWith(extension))
    .map(({ text }) => text)
    .join("");

const script = bundled(".js");
const scriptHash = createHash("sha256").update(script).digest("base64");

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentPolicy(scriptHash)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<title>Site map</title>
<style>${bundled(".css")}</style>
</head>
<body><script>${script}</script></body>
</html>`;

writeFileSync(
  "assets/generated/mapPage.json",
  JSON.stringify({ html, frameHosts: API_HOSTS }),
);
