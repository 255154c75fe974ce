import { act } from "expo-router/testing-library";
import { importElevationFiles } from "../../../services/elevation/files";
import { VOID } from "../../../utils/elevation/hgt";
import { decodeSamples } from "../../../utils/elevation/sampleText";
import { documentPicker } from "../../doubles/documentPicker";
import { named, readable } from "../../support/archives";
import { hgtBytes, hills, type Ground } from "../../support/elevationGrids";
import { samplesOf, storedFile } from "../../support/groundFiles";
import { sampleProject } from "../../support/sampleSites";
import { mapPage, press, startIn, wait } from "../support/phone";

const name = "N39W105";
const WINDOW = { row: 598, column: 0, rows: 151, columns: 151, stride: 4 };
const withVoid: Ground = (point) =>
  point.lon < -104.9 ? null : hills(point)! - 800;

const fileOf = (ground: Ground) => named(`${name}.hgt`, hgtBytes(name, ground));
const drawnFiles = () => mapPage.heard("setTerrain").at(-1)!.files;

async function ask(key: string, file = name, window = WINDOW) {
  await mapPage.says({ type: "needSamples", key, name: file, window });
  const reply = mapPage.heard("setSamples").at(-1)!;
  expect(reply.key).toBe(key);
  return reply.samples === null ? null : decodeSamples(reply.samples);
}

async function chooseLayer(layer: string) {
  await press("Map layers");
  await press(layer, "radio");
}

test("the page is told of the files on Terrain or while it may be chosen, and gets the samples that it asks for", async () => {
  await importElevationFiles([readable(fileOf(withVoid))]);
  await startIn(sampleProject({ mapLayer: "street" }));
  expect(drawnFiles()).toEqual([]);

  await press("Map layers");
  const whileChoosing = mapPage.heard("setTerrain").at(-1);
  await press("Terrain", "radio");
  const [file] = drawnFiles();
  expect(file).toMatchObject({ name, south: 39, west: -105, samples: 1201 });
  expect(whileChoosing).toMatchObject({ files: [file], hidden: true });
  const samples = await ask("a block");
  expect(samples).toContain(VOID);
  expect(samples).toEqual(
    samplesOf(storedFile({ name, ground: withVoid }, 1), WINDOW),
  );
  expect(await ask("no such file", "N40W105")).toBeNull();
  expect(await ask("past the edge", name, { ...WINDOW, row: 1200 })).toBeNull();

  const told = mapPage.heard("setTerrain").length;
  await mapPage.says({ type: "ready" });
  expect(mapPage.heard("setTerrain").slice(told)).toEqual([
    { type: "setTerrain", files: [file], hidden: false },
  ]);

  // A view of the next square makes Terrain offer to add a file.
  const centre = { lat: 40.5, lon: -104.5 };
  const bounds = { south: 40.4, north: 40.6, west: -104.6, east: -104.4 };
  await mapPage.says({
    type: "viewChanged",
    view: { centre, bounds, zoom: 12, canZoomIn: true, canZoomOut: true },
  });
  await press("Add elevation file");
  await act(() => documentPicker.pick(fileOf(() => 7)));
  await wait();
  expect(drawnFiles()[0]!.revision).not.toBe(file!.revision);
  expect(new Set(await ask("replaced"))).toEqual(new Set([7]));

  await chooseLayer("Satellite");
  expect(drawnFiles()).toEqual([]);
});
