// Proves that the map page loads, draws and drags in WebKit, the iPhone's engine.
// Needs Debian's webkit2gtk-driver and xvfb. It gives no key, so nothing is requested.

import { expect } from "@playwright/test";
import { createServer } from "node:http";
import { html } from "../../assets/generated/mapPage.json";
import type { FromPage, ToPage } from "../../types/mapMessages";
import { SECTOR_LABELS } from "../../types/project";
import { encodeSamples } from "../../utils/elevation/sampleText";
import { destination } from "../../utils/geo/geodesy";
import { screenDirection } from "../browser/support/drawnSite";
import type { Point } from "../browser/support/fingers";
import { worldPixels } from "../browser/support/mercator";
import { hills } from "../support/elevationGrids";
import { samplesOf, storedFile } from "../support/groundFiles";
import { listenOnLoopback, startWebKit } from "./webDriver";

const TOWER = { lat: 41.8771, lon: -87.6298 };
const ZOOM = 17;

/** The host's side of the bridge goes in ahead of the page's policy, as a WebView's does. */
const hosted = html.replace(
  "<head>",
  `<head><script>
    sentToApp = []; errors = [];
    ReactNativeWebView = { postMessage: (text) => sentToApp.push(JSON.parse(text)) };
    onerror = (message) => errors.push(message);
  </script>`,
);

type WebKit = Awaited<ReturnType<typeof startWebKit>>;

async function checkPage(webKit: WebKit) {
  const sentToApp = () => webKit.run<FromPage[]>("return sentToApp");
  const send = (message: ToPage) =>
    webKit.run(
      "dispatchEvent(new MessageEvent('message', { data: arguments[0] }))",
      JSON.stringify(message),
    );
  const pinTip = () =>
    webKit.run<Point>(`
      const { e, f } = document.querySelector("[data-pin]").getScreenCTM();
      return { x: e, y: f };`);
  const lineEnd = (label: string) =>
    webKit.run<Point>(`
      const { x, y } = [...document.querySelector('[data-sector-line="${label}"]').points].at(-1);
      return { x, y };`);

  async function expectLinesFrom(tip: Point) {
    const drawn = await pinTip();
    expect(Math.hypot(drawn.x - tip.x, drawn.y - tip.y)).toBeLessThan(1);
    for (const [index, label] of SECTOR_LABELS.entries()) {
      const direction = screenDirection(drawn, await lineEnd(label));
      // Bearings are spherical and the projection is not, which is worth up to 0.2°.
      expect(Math.abs(direction - (10 + 120 * index))).toBeLessThan(0.2);
    }
  }

  async function expectInkOn(tiles: string) {
    const hasInk = `return [...document.querySelectorAll("${tiles}")].some((tile) => {
      const copy = new OffscreenCanvas(tile.width, tile.height).getContext("2d");
      copy.drawImage(tile, 0, 0);
      return copy.getImageData(0, 0, tile.width, tile.height).data.some(Boolean);
    })`;
    expect(await webKit.run(hasInk)).toBe(true);
  }

  async function step(name: string, assertion: () => Promise<void>) {
    await expect(assertion).toPass({ timeout: 10_000 });
    console.log(`ok  ${name}`);
  }

  await send({ type: "connectImagery", key: null, paid: false, online: true });
  await step("loads and answers", async () => {
    expect(await sentToApp()).toEqual(
      expect.arrayContaining([
        { type: "ready" },
        { type: "imageryChanged", status: { state: "noKey" } },
      ]),
    );
  });

  await send({ type: "setCenter", centre: TOWER, zoom: ZOOM, exact: true });
  const sectors = SECTOR_LABELS.map((label, index) => ({
    label,
    azimuthDeg: 10 + 120 * index,
    beamwidthDeg: 65,
    lengthM: 150,
  }));
  await send({
    type: "setOverlays",
    site: { centre: TOWER, sectors, selected: null, locked: false },
  });
  const middle = await webKit.run<Point>(
    "return { x: innerWidth / 2, y: innerHeight / 2 }",
  );
  await step("draws the pin and sectors", () => expectLinesFrom(middle));

  const start = await pinTip();
  await webKit.drag({ x: 80, y: 80 }, { x: 60, y: 40 });
  const panned = { x: start.x + 60, y: start.y + 40 };
  await step("pans the map", () => expectLinesFrom(panned));

  await webKit.drag({ x: panned.x, y: panned.y - 20 }, { x: -120, y: -80 });
  await step("drags the pin", async () => {
    const drag = (await sentToApp()).filter((m) => m.type === "pinDrag").at(-1);
    expect(drag?.phase).toBe("end");
    const from = worldPixels(TOWER, ZOOM);
    const to = worldPixels(drag!.point, ZOOM);
    const moved = { x: to.x - from.x, y: to.y - from.y };
    expect(Math.hypot(moved.x + 120, moved.y + 80)).toBeLessThan(1);
    await expectLinesFrom({ x: panned.x + moved.x, y: panned.y + moved.y });
  });

  const gate = {
    id: "gate",
    type: "gate",
    label: "Gate",
    ...destination(TOWER, 200, 60),
  } as const;
  await send({ type: "setOverlays", markers: { put: [gate], remove: [] } });
  await step("paints the items", () => expectInkOn(".items canvas"));

  await send({ type: "setOverlays", selectedMarker: { ...gate, ...TOWER } });
  await webKit.drag(panned, { x: 50, y: 0 });
  await step("drags a marker", async () => {
    const drag = (await sentToApp()).find((m) => m.type === "markerDrag");
    expect(
      worldPixels(drag!.point, ZOOM).x - worldPixels(TOWER, ZOOM).x,
    ).toBeCloseTo(50, 0);
  });

  const file = storedFile({ name: "N41W088", ground: hills }, 1);
  await send({ type: "setTerrain", files: [file] });
  await step("paints terrain in a worker", async () => {
    for (const message of await sentToApp()) {
      if (message.type !== "needSamples") continue;
      const samples = encodeSamples(samplesOf(file, message.window));
      await send({ type: "setSamples", key: message.key, samples });
    }
    await expectInkOn(".terrain canvas");
    const labels = "return document.querySelectorAll('.contour-label').length";
    expect(await webKit.run(labels)).toBeGreaterThan(0);
  });

  await step("throws nothing and requests nothing", async () => {
    expect(await webKit.run("return errors")).toEqual([]);
    const requests = "return performance.getEntriesByType('resource').length";
    expect(await webKit.run(requests)).toBe(0);
  });
}

async function main() {
  const server = createServer((_, response) =>
    response.setHeader("Content-Type", "text/html").end(hosted),
  );
  const port = await listenOnLoopback(server.unref());
  const webKit = await startWebKit();
  try {
    console.log(`WebKitGTK ${webKit.version}`);
    await webKit.open(`http://127.0.0.1:${port}/`);
    await checkPage(webKit);
  } finally {
    await webKit.quit();
  }
}

void main();
