import type { BrowserContext } from "@playwright/test";

export const TOWERS_URL = "https://towers.test/api/interpreter";

export type TowerServer = Awaited<ReturnType<typeof serveTowers>>;

/** Answers the test build's tower server with whatever a test puts in `elements`. */
export async function serveTowers(context: BrowserContext) {
  const server = {
    elements: [] as object[],
    status: 200,
    queries: [] as string[],
  };
  await context.route(TOWERS_URL, (route) => {
    server.queries.push(route.request().postDataJSON().data);
    return route.fulfill({
      status: server.status,
      json: { elements: server.elements },
    });
  });
  return server;
}
