import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import {
  createOverpassClient,
  RATE_LIMIT_PAUSE_MS,
} from "../../../../services/towers/overpassClient";

const BOX = { south: 10, west: 20, north: 10.5, east: 20.5 };

let answer: (response: ServerResponse) => void;
let requests: { query: string | null; headers: IncomingHttpHeaders }[];

const server = createServer(async (request, response) => {
  requests.push({
    query: new URLSearchParams(await text(request)).get("data"),
    headers: request.headers,
  });
  answer(response);
});

beforeAll(
  () =>
    new Promise<void>((listening) => server.listen(0, "127.0.0.1", listening)),
);
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
afterEach(() => jest.restoreAllMocks());

function clientOf(reply: typeof answer, timeoutMs = 20_000) {
  answer = reply;
  requests = [];
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/interpreter`;
  return createOverpassClient({
    url,
    userAgent: "CellSiteAzimuth/1",
    timeoutMs,
  });
}

const json = (body: object) => (response: ServerResponse) =>
  void response.end(JSON.stringify(body));
const errorPage = (status: number) => (response: ServerResponse) =>
  void response
    .writeHead(status, { "Content-Type": "text/html" })
    .end("<p><strong>Error</strong>: no</p>");

test("nodes and centred ways become towers, and what has no position is left out", async () => {
  const client = clientOf(
    json({
      elements: [
        {
          type: "node",
          id: 7,
          lat: 10.1,
          lon: 20.1,
          tags: {
            operator: "North; South",
            "communication:mobile_phone": "gsm;lte",
          },
        },
        {
          type: "way",
          id: 7,
          center: { lat: 10.2, lon: 20.2 },
          tags: { "communication:mobile_phone": "yes" },
        },
        { type: "node", id: 8, lat: 10.3, lon: 20.3 },
        { type: "way", id: 9, center: {} },
        { type: "relation", id: 10 },
        { type: "node", id: 11, lat: 95, lon: 20 },
        null,
      ],
    }),
  );
  const common = {
    source: "OpenStreetMap",
    fetchedAt: expect.stringMatching(/^\d{4}-.*Z$/),
  };
  expect(await client.fetchTowers(BOX)).toEqual([
    {
      ...common,
      id: "node/7",
      lat: 10.1,
      lon: 20.1,
      operator: "North, South",
      radio: "GSM, LTE",
    },
    {
      ...common,
      id: "way/7",
      lat: 10.2,
      lon: 20.2,
      operator: null,
      radio: null,
    },
    {
      ...common,
      id: "node/8",
      lat: 10.3,
      lon: 20.3,
      operator: null,
      radio: null,
    },
  ]);
  expect(requests).toMatchObject([
    {
      query: expect.stringMatching(
        /\[bbox:10,20,10.5,20.5\].*out center 500;$/,
      ),
      headers: { "user-agent": "CellSiteAzimuth/1" },
    },
  ]);
});

test("a box across the antimeridian goes as one request, with west greater than east", async () => {
  const client = clientOf(json({ elements: [] }));
  expect(
    await client.fetchTowers({
      south: -17,
      west: 179.98,
      north: -16.9,
      east: -179.97,
    }),
  ).toEqual([]);
  expect(requests.map(({ query }) => query)).toEqual([
    expect.stringContaining("[bbox:-17,179.98,-16.9,-179.97]"),
  ]);
});

test("a server that ignores the cap still gives 500", async () => {
  const elements = Array.from({ length: 600 }, (_, id) => ({
    type: "node",
    id,
    lat: 10,
    lon: 20,
  }));
  expect(await clientOf(json({ elements })).fetchTowers(BOX)).toHaveLength(500);
});

test.each([
  [
    "a time-out remark under HTTP 200",
    json({ elements: [], remark: "runtime error: Query timed out" }),
  ],
  ["JSON of another shape", json({ message: "hello" })],
  ["a hotspot's sign-in page", errorPage(200)],
  ["a bad request", errorPage(400)],
  ["a refused client", errorPage(406)],
  ["a busy server", errorPage(504)],
])(
  "%s is a failure, never 'no towers', and is not retried",
  async (_, reply) => {
    await expect(clientOf(reply).fetchTowers(BOX)).rejects.toThrow();
    expect(requests).toHaveLength(1);
  },
);

test.each([
  ["before its reply", () => {}],
  [
    "in mid-reply",
    (response: ServerResponse) => void response.write('{"elements":['),
  ],
])("a server that hangs %s is given up on", async (_, reply) => {
  await expect(clientOf(reply, 300).fetchTowers(BOX)).rejects.toThrow(
    /timed out/,
  );
});

test("after a 429 nothing is asked for 30 seconds, whatever the clock is set to", async () => {
  const client = clientOf(errorPage(429));
  await expect(client.fetchTowers(BOX)).rejects.toThrow("429");
  answer = json({ elements: [] });
  await expect(client.fetchTowers(BOX)).rejects.toThrow("pause");
  expect(requests).toHaveLength(1);

  jest.spyOn(Date, "now").mockReturnValue(0);
  jest
    .spyOn(performance, "now")
    .mockReturnValue(performance.now() + RATE_LIMIT_PAUSE_MS);
  expect(await client.fetchTowers(BOX)).toEqual([]);
});
