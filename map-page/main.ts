import { debounce } from "es-toolkit";
import type { SiteOverlay } from "../types/overlays";
import { receive, send } from "./bridge";
import { createViewport } from "./viewport/viewport";
import { createMoves } from "./viewport/moves";
import { describeView } from "./viewport/describeView";
import { createSnapFinder } from "./snapping";
import { createTapReader } from "./taps";
import { createItemLayer } from "./items/itemLayer";
import { addDiv } from "./dom";
import { createImagery } from "./imagery/imagery";
import "./page.css";
import { createSiteLayer } from "./site/siteLayer";
import { createGrid } from "./background/grid";
import { createWorldOutlines } from "./background/worldOutlines";
import { BARE_LAYOUT, creditsTop, type Layout } from "./layout/layout";
import { createTerrainLayer } from "./terrain/terrainLayer";
import { createShapeWorker } from "./tiles/shapeWorker";
import { createToolLayer } from "./tools/toolLayer";

// From the bottom up.
const gridLayer = addDiv(document.body, "layer");
const imageryLayer = addDiv(document.body, "layer");
const overlayLayers = addDiv(document.body, "layer overlays");
const terrainLayer = addDiv(overlayLayers, "layer");
const itemLayer = addDiv(overlayLayers, "layer");
const siteLayer = addDiv(overlayLayers, "layer");
const toolLayer = addDiv(overlayLayers, "layer");
const viewport = createViewport(addDiv(document.body, "layer"));

const shapeWorker = createShapeWorker(() => send({ type: "failed" }));

createGrid(gridLayer, viewport);
createWorldOutlines(gridLayer, viewport, shapeWorker);
let onImagerySettled: () => void;
const imagerySettled = new Promise<void>(
  (resolve) => (onImagerySettled = resolve),
);
const imagery = createImagery(
  imageryLayer,
  viewport,
  (message) => {
    send(message);
    if (message.type !== "imageryChanged" || message.status.state === "loading")
      return;
    onImagerySettled();
    terrain.configure({ hasStreets: message.status.state === "shown" });
  },
  (mayShow) => site.keepOffCredits(mayShow),
);
const items = createItemLayer(itemLayer, viewport, shapeWorker);
const snapAt = createSnapFinder(viewport, items, (): SiteOverlay | null =>
  site.current(),
);
// Before the site, so that a handle being edited wins over the pin beneath it.
const tools = createToolLayer(
  toolLayer,
  viewport,
  snapAt,
  send,
  items.whenPainted,
);
const site = createSiteLayer(siteLayer, viewport, snapAt, send);
const terrain = createTerrainLayer(terrainLayer, viewport, {
  send,
  isClear: (rect) => site.isClear(rect) && items.isClear(rect),
  showInterval: site.setContourInterval,
});
const moves = createMoves(viewport, {
  // A project is fitted as it opens, before the imagery can say how deep it goes.
  deepestZoomAt: (point) =>
    imagerySettled.then(() => imagery.deepestZoomAt(point)),
  freeSpace: site.freeSpace,
  onFollowEnded: () => send({ type: "followEnded" }),
});
const readTap = createTapReader(viewport, { site, tools, items, snapAt });

function moveLabelsOffLines() {
  items.avoidLines(site.lines());
  items.whenPainted(terrain.placeLabelsSoon);
}
// Not for each key or each frame of a drag, which would then cost more on a crowded site.
const moveLabelsAfterPause = debounce(moveLabelsOffLines, 250);
viewport.onRest(moveLabelsOffLines);

function setLayout(layout: Layout) {
  document.body.classList.toggle("dark", layout.dark);
  overlayLayers.style.setProperty("--credits", `${creditsTop(layout)}px`);
  imagery.setInsets(layout.insets);
  site.setLayout(layout);
  moves.uncover();
  terrain.configure({ dark: layout.dark, units: layout.units });
  terrain.placeLabelsSoon();
}

viewport.onRest((view) =>
  send({ type: "viewChanged", view: describeView(view) }),
);
viewport.onTap((at) => {
  const url = imagery.linkAt(at);
  if (url) return send({ type: "openLink", url });
  const tap = readTap(at);
  // Selecting it may unfold the panel or open a card.
  if (tap.item) moves.keepInView(tap.point);
  send(tap);
});

receive((message) => {
  switch (message.type) {
    case "setCenter":
      return message.exact
        ? moves.showExactly(message)
        : moves.showPlace(message);
    case "reveal":
      if (message.orLine && site.showsLine(message.orLine)) return;
      return moves.reveal(message.point);
    case "followFix":
      return moves.follow(site.fix);
    case "fitSite":
      return moves.showSite({ choose: site.fit, isCovered: site.isCovered });
    case "zoomBy":
      return moves.zoomBy(message.levels, site.centreInView());
    case "setOverlays":
      if (message.site !== undefined) {
        moves.endFit();
        moveLabelsAfterPause();
      }
      items.update(message);
      tools.update(message);
      items.whenPainted(terrain.placeLabelsSoon);
      site.update(message);
      return message.fix && moves.keepUp();
    case "setLayer":
      return imagery.setLayer(message.layer);
    case "setTerrain":
      return terrain.setFiles(message.files, message.hidden ?? false);
    case "setSamples":
      return terrain.giveSamples(message);
    case "connectImagery":
      return imagery.connect(message);
    case "setLayout":
      return setLayout(message);
  }
});

setLayout(BARE_LAYOUT);
send({ type: "ready" });
