import { expect, type Page } from "@playwright/test";
import { html } from "../../../assets/generated/mapPage.json";
import type { FromPage, MessageOf, ToPage } from "../../../types/mapMessages";
import { fingersOn, type Fingers } from "./fingers";
import { test as base } from "./network";

const PAGE_URL = "http://127.0.0.1/map";

export type MapPage = Awaited<ReturnType<typeof openMapPage>>;

/** Items and outlines are painted by a worker, a little after the change. */
export const tilesPainted = (page: Page) =>
  page.waitForFunction("!document.querySelector('.tile-pane[aria-busy=true]')");

/** Opens the map page alone, hosted the way a phone's WebView hosts it. */
export async function openMapPage(
  page: Page,
  platform: "ios" | "android" = "android",
) {
  await page.route(PAGE_URL, (route) =>
    route.fulfill({ contentType: "text/html", body: html }),
  );
  await page.addInitScript(`
    window.sentToApp = [];
    window.ReactNativeWebView = { postMessage: (text) => sentToApp.push(text) };
  `);
  await page.goto(PAGE_URL);

  async function send(...messages: ToPage[]) {
    await page.evaluate(
      ([texts, onDocument]) => {
        for (const data of texts) {
          (onDocument ? document : window).dispatchEvent(
            new MessageEvent("message", { data }),
          );
        }
      },
      [
        messages.map((message) => JSON.stringify(message)),
        platform === "android",
      ] as const,
    );
    await tilesPainted(page);
  }

  async function received<Type extends FromPage["type"]>(
    type: Type,
  ): Promise<MessageOf<Type>[]> {
    const texts: string[] = await page.evaluate("sentToApp");
    return texts
      .map((text) => JSON.parse(text))
      .filter((message) => message.type === type);
  }

  await expect.poll(() => received("ready")).toHaveLength(1);
  return {
    send,
    received,
    latest: async <Type extends FromPage["type"]>(type: Type) =>
      (await received(type)).at(-1),
  };
}

export const test = base.extend<{ map: MapPage; fingers: Fingers }>({
  map: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await use(await openMapPage(page));
    expect(errors).toEqual([]);
  },
  fingers: async ({ page }, use) => use(await fingersOn(page)),
});
