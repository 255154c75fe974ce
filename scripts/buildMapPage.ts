import { buildSync } from "esbuild";
import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import type { EmbeddedName } from "../map-page/embedded";
import { contentPolicy } from "../map-page/imagery/contentPolicy";
import { API_HOSTS } from "../map-page/imagery/yandex";
import { worldOutlines } from "./worldOutlines";

const bundle = (entry: string, leafletParts: "map" | "geometry") =>
  buildSync({
    entryPoints: [entry],
    outdir: "page",
    bundle: true,
    minify: true,
    write: false,
    // The oldest WebViews that the Expo SDK supports.
    target: ["safari16.4", "chrome90"],
    // An alias covers the paths below it too, unless they have their own.
    alias: {
      leaflet: `./map-page/leaflet/${leafletParts}.ts`,
      "leaflet/src": "./node_modules/leaflet/src",
    },
    // Leaflet's source looks for a window, and a worker has none.
    define: leafletParts === "geometry" ? { window: "self" } : {},
  }).outputFiles;

const workerScript = (entry: string) => bundle(entry, "geometry")[0]!.text;

const embedded: Record<EmbeddedName, string> = {
  "shape-worker": workerScript("map-page/tiles/worker/main.ts"),
  "terrain-worker": workerScript("map-page/terrain/worker/main.ts"),
  "world-outlines": JSON.stringify(worldOutlines()),
};
const dataBlocks = Object.entries(embedded)
  .map(([id, text]) => `<script type="text/plain" id="${id}">${text}</script>`)
  .join("");

const outputFiles = bundle("map-page/main.ts", "map");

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
<body>${dataBlocks}<script>${script}</script></body>
</html>`;

mkdirSync("assets/generated", { recursive: true });
writeFileSync(
  "assets/generated/mapPage.json",
  JSON.stringify({ html, frameHosts: API_HOSTS }),
);
