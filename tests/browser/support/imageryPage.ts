import { expect, type Page } from "@playwright/test";
import type { LatLon } from "../../../types/geo";
import type { ImageryStatus, MessageOf } from "../../../types/mapMessages";
import type { MapLayer } from "../../../types/project";
import { openMapPage, test as base } from "./mapPage";
import {
  serveYandexStandIn,
  shownType,
  type StandInOptions,
} from "../../doubles/yandex/standIn";

/** Latitude and longitude are both valid the other way round. */
export const MOSCOW = { lat: 55.78, lon: 37.55 };

export const ONLINE: MessageOf<"connectImagery"> = {
  type: "connectImagery",
  key: "stand-in-key",
  paid: false,
  online: true,
};

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface Scene extends StandInOptions {
  centre?: LatLon;
  zoom?: number;
  layer?: MapLayer;
  connection?: Partial<typeof ONLINE>;
  /** Lets `wait` skip time. */
  fakeClock?: boolean;
}

async function openScene(page: Page, scene: Scene) {
  const { centre = MOSCOW, zoom = 17, layer = "satellite", ...rest } = scene;
  const { connection, fakeClock, ...options } = rest;
  const context = page.context();
  const yandex = await serveYandexStandIn(context, options);
  if (fakeClock) await page.clock.install();
  const map = await openMapPage(page);

  async function connect(changes: Partial<typeof ONLINE> = {}) {
    await context.setOffline(changes.online === false);
    await map.send({ ...ONLINE, ...changes });
  }

  const statuses = async () =>
    (await map.received("imageryChanged")).map(({ status }) => status);

  await map.send(
    { type: "setCenter", centre, zoom, exact: true },
    { type: "setLayer", layer },
  );
  await connect(connection);

  return {
    ...map,
    yandex,
    connect,
    statuses,
    states: async () => (await statuses()).map(({ state }) => state),
    view: async () => (await map.latest("viewChanged"))!.view,
    wait: (milliseconds: number) => page.clock.fastForward(milliseconds),
    setInsets: (insets: typeof NO_INSETS) =>
      map.send({
        type: "setLayout",
        dark: false,
        units: "m",
        covered: [],
        insets,
      }),
    /** Waits for what the app is told and what the user sees. */
    expectState: (state: ImageryStatus["state"], type: string | null) =>
      expect
        .poll(
          async () => [(await statuses()).at(-1)?.state, await shownType(page)],
          { intervals: [50, 100, 250] },
        )
        .toEqual([state, type]),
  };
}

export type ImageryPage = Awaited<ReturnType<typeof openScene>>;

/** `open` gives the map page over the stand-in, connected as the app connects it. */
export const test = base.extend<{
  open: (scene?: Scene) => Promise<ImageryPage>;
}>({
  open: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await provide((scene = {}) => openScene(page, scene));
    expect(errors).toEqual([]);
  },
});
