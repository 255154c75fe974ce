import type { BrowserContext, Frame, Page, Route } from "@playwright/test";
import { buildSync } from "esbuild";
import { DEFAULT_SETTINGS, type Mode, type Settings } from "./settings";

const SCRIPT_URL = /^https:\/\/(enterprise\.)?api-maps\.yandex\.ru\/2\.1\/\?/;
const TILE_URL = /^https:\/\/[\w-]+\.maps\.yandex\.net\//;

const OTHER_URL =
  /^https:\/\/(yastatic\.net\/|\w+\.api-maps\.yandex\.ru\/|api-maps\.yandex\.ru\/frame)/;

/** Only says that the tile has arrived: the stand-in paints the ground itself. */
const TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>`;

let bundle: string | undefined;
const script = () =>
  (bundle ??= buildSync({
    entryPoints: ["tests/doubles/yandex/script/main.ts"],
    bundle: true,
    write: false,
  }).outputFiles[0]!.text);

export type YandexStandIn = Awaited<ReturnType<typeof serveYandexStandIn>>;
export type StandInOptions = Partial<Settings> & {
  /** The script is in the HTTP cache, so it loads even offline. */
  scriptCached?: boolean;
};

/** Answers Yandex's URLs with a stand-in written from its documentation. Nothing reaches Yandex. */
export async function serveYandexStandIn(
  context: BrowserContext,
  { scriptCached = false, ...options }: StandInOptions = {},
) {
  const settings = { ...DEFAULT_SETTINGS, ...options };
  const publish = () => `window.standInSettings = ${JSON.stringify(settings)};`;
  const scriptRequests: URL[] = [];
  let scriptLoads = 0;
  let held: (() => Promise<void>)[] = [];

  // Playwright answers a routed request even when the context is offline.
  const isOffline = (route: Route) =>
    route
      .request()
      .frame()
      .page()
      .evaluate(() => !navigator.onLine)
      .catch(() => true);

  async function answerScript(route: Route) {
    if (settings.mode === "scriptHangs") {
      held.push(() => answerScript(route));
    } else if (
      settings.mode === "scriptFails" ||
      (!scriptCached && (await isOffline(route)))
    ) {
      await route.abort();
    } else {
      scriptLoads++;
      const body = publish() + script();
      await route.fulfill({ contentType: "text/javascript", body });
    }
  }

  async function answerTile(route: Route) {
    const isStreet = route.request().url().includes("l=map");
    if (settings.mode === "tilesHang") held.push(() => answerTile(route));
    else if (
      settings.mode === "tilesFail" ||
      (settings.mode === "layerTilesFail" && !isStreet)
    )
      await route.abort();
    else await route.fulfill({ contentType: "image/svg+xml", body: TILE });
  }

  await context.route(OTHER_URL, (route) =>
    route.fulfill({
      contentType: "text/html",
      headers: { "Access-Control-Allow-Origin": "*" },
      body: `<script>parent.postMessage("frame", "*")</script>`,
    }),
  );
  await context.route(TILE_URL, answerTile);
  await context.route(SCRIPT_URL, (route) => {
    scriptRequests.push(new URL(route.request().url()));
    return answerScript(route);
  });

  async function release() {
    const answers = held;
    held = [];
    for (const answer of answers) await answer();
  }

  return {
    /** Every request for the script, answered or not. */
    scriptRequests: () => [...scriptRequests],
    scriptLoads: () => scriptLoads,
    /** Requests that were held back now arrive late, unless `keepHanging`. */
    async setMode(mode: Mode, { keepHanging = false } = {}) {
      settings.mode = mode;
      const frames = context.pages().flatMap((page) => page.frames());
      await Promise.all(frames.map((frame) => frame.evaluate(publish())));
      if (!keepHanging) await release();
    },
  };
}

/** The type whose tiles can be seen, such as "yandex#hybrid". A page's iframes are searched too. */
export async function shownType(where: Page | Frame): Promise<string | null> {
  for (const frame of "frames" in where ? where.frames() : [where]) {
    const type = await frame.evaluate(() => {
      const tile = document.querySelector("[data-yandex-type] canvas");
      return tile?.checkVisibility({ visibilityProperty: true })
        ? tile.parentElement!.dataset.yandexType
        : null;
    });
    if (type) return type;
  }
  return null;
}
