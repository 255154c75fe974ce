import { screen } from "expo-router/testing-library";
import { openProject } from "../../../services/storage/projects";
import { phoneStore } from "../../doubles/phoneStore";
import { sampleProject } from "../../support/sampleSites";
import {
  mapPage,
  press,
  setOnline,
  startIn,
  type,
  wait,
} from "../support/phone";

jest.mock("../../../services/buildSettings", () => ({
  buildSettings: {
    yandexKey: null,
    yandexPaid: false,
    towersUrl: "https://towers.test/api/interpreter",
  },
}));

const fetch = jest.fn<Promise<unknown>, [Request]>();
const replyWith = (...elements: object[]) =>
  new Response(JSON.stringify({ elements }));

async function lookAt(lon: number) {
  const bounds = {
    south: 39.73,
    west: lon - 0.01,
    north: 39.75,
    east: lon + 0.01,
  };
  await mapPage.says({
    type: "viewChanged",
    view: {
      centre: { lat: 39.74, lon },
      zoom: 13,
      bounds,
      canZoomIn: true,
      canZoomOut: true,
    },
  });
}

beforeEach(async () => {
  fetch
    .mockReset()
    .mockImplementation(async () =>
      replyWith({ type: "node", id: 1, lat: 39.74, lon: -105 }),
    );
  Object.assign(globalThis, { fetch });
  await startIn(sampleProject());
});

test("towers are asked for once the map rests, and show even if the cache cannot be written", async () => {
  for (const lon of [-103, -104, -105]) await lookAt(lon);
  phoneStore.failWrite(1);
  await wait(1000);
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(fetch.mock.lastCall![0].headers.get("User-Agent")).toMatch(
    /^CellSiteAzimuth\/\d/,
  );
  expect(mapPage.drawn("towers")?.put).toMatchObject([
    { id: "node/1", kind: "public" },
  ]);
  expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});

test("a hanging server gets one request at a time, and holds up no save", async () => {
  fetch.mockImplementationOnce(() => new Promise(() => {}));
  for (const lon of [-104, -105]) {
    await lookAt(lon);
    await wait(1000);
  }
  await type("S1 azimuth", "33");
  await press("Save");
  expect((await openProject("ridge-road"))?.sectors.S1.azimuthDeg).toBe(33);
  expect(fetch).toHaveBeenCalledTimes(1);

  await wait(40_000);
  expect(fetch).toHaveBeenCalledTimes(1);
  await wait(5000);
  expect(mapPage.drawn("towers")?.put).toHaveLength(1);
});

test("while the server hangs, the notice stays through retries and pans, and says whether any towers are known", async () => {
  await lookAt(-105);
  await wait(1000);
  fetch.mockImplementation(() => new Promise(() => {}));
  await lookAt(-104.99);
  await wait(46_000);
  for (let round = 0; round < 4; round++) {
    expect(screen.getByText("Tower data may be outdated")).toBeOnTheScreen();
    await wait(20_000);
  }
  await lookAt(-100);
  expect(screen.getByText("No tower data could be loaded")).toBeOnTheScreen();
  await lookAt(-105);
  expect(screen.queryByText(/tower data/i)).toBeNull();
});

test("offline nothing is asked, and cached towers near an unasked area come with a warning", async () => {
  await lookAt(-105);
  await wait(1000);
  await setOnline(false);
  expect(screen.queryByText("Tower data may be outdated")).toBeNull();
  await lookAt(-104.99);
  await wait(1000);
  expect(screen.getByText("Tower data may be outdated")).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledTimes(1);
});
