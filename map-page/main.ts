import { receive, send } from "./bridge";
import { createCamera } from "./camera/camera";
import { createMoves } from "./camera/moves";
import { describeView } from "./camera/report";
import { fromScreen, type View } from "./camera/view";
import { createCrowd } from "./crowd/crowd";
import { addDiv } from "./dom";
import { createImagery } from "./imagery/imagery";
import "./page.css";
import { createSiteLayer } from "./site/siteLayer";
import { createGrid } from "./surround/grid";
import { BARE_SURROUND, creditsTop, type Surround } from "./surround/surround";
import { createToolLayer } from "./tools/toolLayer";

// From the bottom up.
const gridLayer = addDiv(document.body, "layer");
const imageryLayer = addDiv(document.body, "layer");
const overlayLayers = addDiv(document.body, "layer overlays");
const crowdLayer = addDiv(overlayLayers, "layer");
const siteLayer = addDiv(overlayLayers, "layer");
const toolLayer = addDiv(overlayLayers, "layer");
const camera = createCamera(addDiv(document.body, "layer"));

createGrid(gridLayer, camera);
let onImagerySettled: () => void;
const imagerySettled = new Promise<void>(
  (resolve) => (onImagerySettled = resolve),
);
const imagery = createImagery(imageryLayer, camera, (message) => {
  send(message);
  if (message.type === "imageryChanged" && message.status.state !== "loading")
    onImagerySettled();
});
const crowd = createCrowd(crowdLayer, camera);
// Before the site, so that a handle being edited wins over the pin beneath it.
const tools = createToolLayer(toolLayer, camera, send);
const site = createSiteLayer(siteLayer, camera, send);
// A project is framed as it opens, before the imagery can say how deep it goes.
const moves = createMoves(camera, (point) =>
  imagerySettled.then(() => imagery.deepestZoomAt(point)),
);

function setLayout(surround: Surround) {
  document.body.classList.toggle("dark", surround.dark);
  overlayLayers.style.setProperty("--credits", `${creditsTop(surround)}px`);
  imagery.setInsets(surround.insets);
  site.setLayout(surround);
}

function reportView(view: View) {
  send({ type: "viewChanged", view: describeView(view, camera.zoomLimit()) });
}

camera.onRest(reportView);
camera.onZoomLimit(reportView);
camera.onTap((at) => {
  const url = imagery.linkAt(at);
  if (url) return send({ type: "openLink", url });
  send({
    type: "mapTap",
    point: fromScreen(camera.view(), at),
    sector: site.sectorAt(at),
    item: tools.itemAt(at) ?? crowd.itemAt(at),
  });
});

receive((message) => {
  switch (message.type) {
    case "setCenter":
      if (message.exact) return moves.showExactly(message);
      return moves.showWithinImagery((deepest) => ({
        centre: message.centre,
        zoom: Math.min(message.zoom, deepest),
      }));
    case "fitSite":
      return moves.showWithinImagery(site.framing());
    case "zoomBy":
      return moves.zoomBy(message.levels);
    case "setOverlays":
      crowd.update(message);
      tools.update(message);
      return site.update(message);
    case "setLayer":
      return imagery.setLayer(message.layer);
    case "connectImagery":
      return imagery.connect(message);
    case "setLayout":
      return setLayout(message);
  }
});

setLayout(BARE_SURROUND);
send({ type: "ready" });
