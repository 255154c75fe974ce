import { fireEvent, screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import type { ImageryStatus } from "../../../types/mapMessages";
import { sampleProject, sampleSite } from "../../support/sampleSites";
import {
  mapPage,
  press,
  setAppState,
  setOnline,
  startIn,
  type,
  wait,
} from "../support/phone";
import { webView } from "../../doubles/webView";

const VIEW = {
  centre: { lat: 39.75, lon: -104.99 },
  zoom: 20,
  bounds: { south: 39.74, west: -105, north: 39.76, east: -104.98 },
  canZoomIn: false,
  canZoomOut: true,
};
const GATE = {
  id: "gate",
  type: "gate",
  label: "North gate",
  note: "Code 4471",
  lat: 39.7425,
  lon: -104.9877,
} as const;

test("a killed WebView comes back with the same view and draft", async () => {
  await startIn(sampleProject({ markers: [GATE] }));
  await type("S1 azimuth", "77");
  await mapPage.says({ type: "viewChanged", view: VIEW });
  const { mounts } = webView;

  await fireEvent(
    mapPage.host(),
    Platform.OS === "ios" ? "contentProcessDidTerminate" : "renderProcessGone",
  );
  expect(webView.mounts).toBe(mounts + 1);
  await mapPage.start();

  expect(mapPage.heard("setCenter")).toEqual([
    { type: "setCenter", centre: VIEW.centre, zoom: 20, exact: true },
  ]);
  expect(mapPage.heard("fitSite")).toEqual([]);
  expect(mapPage.drawn("site")?.sectors[0]?.azimuthDeg).toBe(77);
  expect(mapPage.drawn("markers")?.put).toHaveLength(1);
  expect(mapPage.heard("setLayer")).toHaveLength(1);
  expect(mapPage.heard("connectImagery")).toHaveLength(1);
});

test("a page that never starts, however often it is killed, or that throws, offers Retry", async () => {
  await startIn(sampleProject());
  for (let kills = 0; kills < 3; kills++) {
    expect(screen.queryByText("The map stopped")).toBeNull();
    await fireEvent(mapPage.host(), "renderProcessGone");
    await wait(4000);
  }
  const { mounts } = webView;
  await press("Retry");
  expect(webView.mounts).toBe(mounts + 1);
  await mapPage.start();
  await wait(20_000);
  expect(screen.queryByText("The map stopped")).toBeNull();
  await mapPage.says({ type: "failed" });
  expect(screen.getByText("The map stopped")).toBeOnTheScreen();
});

test("the page is sent only what is drawn, and only what changed", async () => {
  const { sectors } = sampleSite();
  const S1 = { ...sectors.S1, antennaModel: "Panel 9", band: "n78" };
  await startIn(
    sampleProject({
      notes: "Key is with the farmer",
      markers: [GATE],
      sectors: { ...sectors, S1 },
    }),
  );
  expect(JSON.stringify(webView.messages)).not.toMatch(
    /farmer|4471|Panel 9|n78/,
  );

  const { source } = mapPage.host().props;
  webView.messages = [];
  await type("S1 azimuth", "5");
  expect(new Set(webView.messages.flatMap(Object.keys))).toEqual(
    new Set(["type", "site"]),
  );
  expect(mapPage.host().props.source).toBe(source);
});

test("the page cannot navigate away, and only its web links reach the system browser", async () => {
  await startIn(sampleProject());
  const { source, onShouldStartLoadWithRequest: allows } = mapPage.host().props;
  expect(source.baseUrl).toBe("http://app.cellsiteazimuth.ymapapp/");
  expect(allows({ url: source.baseUrl })).toBe(true);
  const frame = "https://api-maps.yandex.ru/frame";
  expect([
    allows({ url: frame, isTopFrame: false }),
    allows({ url: frame, isTopFrame: true }),
    allows({ url: "https://elsewhere.test/", isTopFrame: false }),
  ]).toEqual([true, false, false]);
  expect(mapPage.host().props.autoManageStatusBarEnabled).toBe(false);

  const { mounts } = webView;
  await fireEvent(mapPage.host(), "loadStart", {
    nativeEvent: { url: source.baseUrl },
  });
  expect(webView.mounts).toBe(mounts);
  await fireEvent(mapPage.host(), "loadStart", {
    nativeEvent: { url: "https://elsewhere.test/" },
  });
  expect(webView.mounts).toBe(mounts + 1);

  await mapPage.says({ type: "openLink", url: "tel:5550100" });
  await mapPage.says({ type: "openLink", url: "https://terms.test/" });
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    ["https://terms.test/"],
  ]);
});

test("imagery is retried on reconnecting and on return to the foreground", async () => {
  await startIn(sampleProject());
  await setOnline(false);
  expect(screen.getByText("Offline – imagery unavailable")).toBeOnTheScreen();
  expect(screen.queryByText(/Yandex is not answering/)).toBeNull();
  await setOnline(true);
  await mapPage.says({
    type: "imageryChanged",
    status: { state: "unavailable" },
  });
  expect(screen.getByText(/Yandex is not answering/)).toBeOnTheScreen();
  await mapPage.says({
    type: "hostBlocked",
    host: "a.test",
    directive: "img-src",
  });
  expect(screen.getByText(/a\.test \(img-src\)/)).toBeOnTheScreen();
  await setAppState("background");
  await setAppState("active");
  expect(mapPage.heard("connectImagery").map(({ online }) => online)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test("each state of the imagery has its own message", async () => {
  await startIn(sampleProject());
  const messages: [ImageryStatus, string][] = [
    [{ state: "noKey" }, "No imagery – no Yandex Maps key"],
    [{ state: "unavailable" }, "Offline – imagery unavailable"],
    [{ state: "layerRefused" }, "No Satellite; showing Street"],
    [{ state: "outOfStep" }, "Imagery hidden"],
    [{ state: "tooDeep", deepestZoom: 18 }, "No Satellite imagery this close"],
  ];
  for (const [status, text] of messages) {
    await mapPage.says({ type: "imageryChanged", status });
    expect(
      messages
        .map(([, other]) => other)
        .filter((other) => screen.queryByText(other)),
    ).toEqual([text]);
  }
  await mapPage.says({ type: "viewChanged", view: VIEW });
  await press("Step out");
  expect(mapPage.heard("setCenter").at(-1)).toMatchObject({
    centre: VIEW.centre,
    zoom: 18,
  });
});
