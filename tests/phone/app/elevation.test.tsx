import { Asset } from "expo-asset";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import { importElevationFiles } from "../../../services/elevation/files";
import { listProjects } from "../../../services/storage/projects";
import type { LatLon } from "../../../types/geo";
import { documentPicker } from "../../doubles/documentPicker";
import { phoneDisk } from "../../doubles/fileSystem";
import {
  gzipped,
  named,
  readable,
  type NamedBytes,
} from "../../support/archives";
import { hgtBytes } from "../../support/elevationGrids";
import { sampleProject } from "../../support/sampleSites";
import {
  mapPage,
  press,
  restart,
  start,
  startIn,
  wait,
} from "../support/phone";

const SITE = sampleProject({
  mapLayer: "terrain",
  centre: { lat: 39.5, lon: -104.5 },
});
const IN_VOID = { lat: 39.95, lon: -104.5 };

/** Rises 12 m for each hundredth of a degree north. */
const slope = (metresAtSite: number) =>
  named(
    "N39W105.hgt",
    hgtBytes("N39W105", ({ lat }) =>
      lat > 39.9 ? null : metresAtSite + (lat - 39.5) * 1200,
    ),
  );
const SLOPE = slope(1600);

const filesOfApp = () =>
  phoneDisk.uris().filter((uri) => !uri.startsWith("content:"));

async function pick(...files: NamedBytes[]) {
  await press("Add elevation file");
  await act(() => documentPicker.pick(...files));
  await wait();
}

const lookAt = (centre: LatLon, zoom = 14) =>
  mapPage.says({
    type: "viewChanged",
    view: {
      centre,
      zoom,
      bounds: {
        south: centre.lat,
        north: centre.lat,
        west: centre.lon,
        east: centre.lon,
      },
      canZoomIn: true,
      canZoomOut: true,
    },
  });

const openSettings = async () =>
  fireEvent.press(await screen.findByLabelText("Settings"));

test("Terrain names the file that it needs, and with it the site and Measure give heights, but never a guess", async () => {
  await startIn(SITE);
  await lookAt(SITE.centre, 5);
  expect(screen.getByText("Zoom in for terrain")).toBeOnTheScreen();
  await lookAt(SITE.centre);
  expect(screen.getByText("Terrain needs N39W105.hgt")).toBeOnTheScreen();
  expect(screen.queryByText(/^Ground/)).toBeNull();

  await pick(gzipped(SLOPE));
  expect(await screen.findByText("Ground 1,600 m")).toBeOnTheScreen();
  expect(screen.queryByText(/Terrain needs/)).toBeNull();

  await lookAt(IN_VOID);
  expect(screen.getByText(/N39W105.hgt has a gap here/)).toBeOnTheScreen();
  await pick(slope(900));
  expect(await screen.findByText("Ground 900 m")).toBeOnTheScreen();

  await press("Unlock");
  const bytesRead = phoneDisk.bytesRead();
  const point = { lat: 39.6, lon: -104.5 };
  await mapPage.says({ type: "pinDrag", phase: "move", point });
  expect(screen.queryByText(/^Ground/)).toBeNull();
  expect(phoneDisk.bytesRead()).toBe(bytesRead);
  await mapPage.says({ type: "pinDrag", phase: "end", point });
  expect(await screen.findByText("Ground 1,020 m")).toBeOnTheScreen();

  await press("Measure");
  for (const [point, heights] of [
    [{ lat: 39.4, lon: -104.5 }, "Ground A 1,020 m · B 780 m"],
    [IN_VOID, "Ground A 1,020 m"],
    [{ lat: 38.4, lon: -104.5 }, "Ground A 1,020 m"],
  ] as const) {
    await mapPage.says({ type: "mapTap", point, sector: null, item: null });
    expect(await screen.findByText(heights)).toBeOnTheScreen();
  }
});

test("Settings adds and removes files, and a refused, cancelled or killed import leaves nothing", async () => {
  await start();
  await openSettings();
  await press("Add elevation file");
  await wait(1000);
  await press("Add elevation file");
  await act(() => documentPicker.cancel());
  await wait(1000);
  expect(screen.queryByText(/Nothing added/)).toBeNull();

  await pick(SLOPE, named("hills.hgt", SLOPE.buffer));
  expect(
    screen.getByText(/^Nothing added. hills.hgt has a name/),
  ).toBeOnTheScreen();
  expect(filesOfApp()).toEqual([]);

  const release = phoneDisk.holdWrites();
  await pick(SLOPE);
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  await press("Cancel");
  release();
  await wait();
  expect(filesOfApp()).toEqual([]);

  phoneDisk.killAfter(10);
  await pick(SLOPE);
  expect(filesOfApp()).not.toEqual([]);
  phoneDisk.restart();
  await restart();
  expect(filesOfApp()).toEqual([]);

  await openSettings();
  await pick(SLOPE);
  expect(screen.getByText("Added N39W105.hgt")).toBeOnTheScreen();
  expect(screen.getByText("2.9 MB · 3 arc-seconds")).toBeOnTheScreen();
  await press("Remove N39W105.hgt");
  await press("Remove");
  expect(screen.queryByText("N39W105.hgt")).toBeNull();
  expect(filesOfApp()).toEqual([]);
  // Android lends the user's own files, and none of those five may be touched.
  expect(phoneDisk.uris()).toHaveLength(Platform.OS === "ios" ? 0 : 5);
});

describe("the example site", () => {
  beforeEach(() => {
    jest
      .spyOn(Asset.prototype, "downloadAsync")
      .mockImplementation(async function (this: Asset) {
        this.localUri = "file:///app/cache/asset.gz";
        phoneDisk.put(this.localUri, readFileSync("assets/N36W085.hgt.gz"));
        return this;
      });
  });

  test("is made only by a tap, once however many, on its real summit", async () => {
    await start();
    expect(phoneDisk.uris()).toEqual([]);
    const button = screen.getByRole("button", { name: "Open an example site" });
    await fireEvent.press(button);
    await fireEvent.press(button);
    await mapPage.start();
    expect(await screen.findByText("Ground 1,076 m")).toBeOnTheScreen();
    expect((await listProjects()).projects).toHaveLength(1);
  });

  test("keeps the user's own file for its square", async () => {
    const own = named(
      "N36W085.hgt",
      hgtBytes("N36W085", () => 1077),
    );
    await importElevationFiles([readable(own)]);
    await start();
    await press("Open an example site");
    await mapPage.start();
    expect(await screen.findByText("Ground 1,077 m")).toBeOnTheScreen();
  });
});
