import {
  importElevationFiles,
  listElevationFiles,
  removeElevationFile,
} from "../../../services/elevation/files";
import { readHeight } from "../../../services/elevation/readHeight";
import { readSamples } from "../../../services/elevation/readSamples";
import { phoneDisk } from "../../doubles/fileSystem";
import { named, readable, zipped } from "../../support/archives";
import { hgtBytes } from "../../support/elevationGrids";

/** A metre higher for each row north, and two for each column east. */
const slope = (name: string, south: number, west: number, base: number) =>
  named(
    `${name}.hgt`,
    hgtBytes(
      name,
      ({ lat, lon }) => base + (lat - south) * 1200 + (lon - west) * 2400,
    ),
  );

const OLD = slope("S34E150", -34, 150, -100);
const NEW = slope("S34E150", -34, 150, 500);
const OTHER = slope("N36W085", 36, -85, 0);
const CORNER = { lat: -34, lon: 150 };

const add = (...files: (typeof OLD)[]) =>
  importElevationFiles(files.map(readable));

/** What the user would find, and how many files lie on the disk. */
async function stored() {
  const files = await listElevationFiles();
  return {
    names: files.map(({ name }) => name),
    height: await readHeight(files.at(-1)!, CORNER),
    onDisk: phoneDisk.uris().length,
    openHandles: phoneDisk.openHandles(),
  };
}

const BEFORE = { names: ["S34E150"], height: -100, onDisk: 1, openHandles: 0 };
const AFTER = {
  ...BEFORE,
  names: ["N36W085", "S34E150"],
  height: 500,
  onDisk: 2,
};

beforeEach(() => add(OLD));

test("a window and a height are read from just their own rows", async () => {
  const file = (await listElevationFiles())[0]!;
  const corner = { row: 1190, column: 1180, rows: 2, columns: 3, stride: 10 };
  expect([...(await readSamples(file, corner))]).toEqual([
    2270, 2290, 2310, 2260, 2280, 2300,
  ]);
  expect(await readHeight(file, { lat: -33.4996, lon: 150.2501 })).toBeCloseTo(
    1100.72,
  );
  expect(phoneDisk.bytesRead()).toBeLessThan(100);

  const westEdge = { row: 0, column: 0, rows: 301, columns: 1, stride: 4 };
  expect([...(await readSamples(file, westEdge))]).toEqual(
    Array.from({ length: 301 }, (_, row) => 1100 - row * 4),
  );
  await expect(readSamples(file, { ...corner, columns: 4 })).rejects.toThrow(
    "outside",
  );
});

test("a replaced file has a new revision, even when the clock has gone back, and a removed one is gone", async () => {
  const [first] = await listElevationFiles();
  const clock = jest.spyOn(Date, "now").mockReturnValue(1000);
  await add(NEW, OTHER);
  clock.mockRestore();
  expect(await stored()).toEqual(AFTER);
  const [other, second] = await listElevationFiles();
  expect(second!.revision).toBeGreaterThan(first!.revision);

  await removeElevationFile(second!);
  expect(await listElevationFiles()).toEqual([other]);
  expect(phoneDisk.uris()).toHaveLength(1);
});

test("killed at any write, an import leaves the old files or all the new, and nothing else", async () => {
  let outcome = BEFORE;
  let changes = 0;
  for (; outcome.names.length === 1; changes++) {
    phoneDisk.killAfter(changes);
    await add(NEW, OTHER).catch(() => {});
    phoneDisk.restart();
    outcome = await stored();
    expect([BEFORE, AFTER]).toContainEqual(outcome);
  }
  expect(changes).toBeGreaterThan(40);
});

test("a checksum that fails in the last file undoes the first", async () => {
  const zip = zipped("two.zip", [NEW, OTHER], 0);
  zip.buffer[5_000_000]! ^= 1;
  await expect(add(zip)).rejects.toThrow("two.zip is damaged");
  expect(phoneDisk.uris()).toHaveLength(1);
  expect(await stored()).toEqual(BEFORE);
});

test("a disk that is too full, or fills meanwhile, is named and left as it was", async () => {
  phoneDisk.leaveFree(21e6);
  await expect(add(NEW)).rejects.toThrow("not enough storage. Free 1.9 MB");

  phoneDisk.leaveFree(1e9);
  const onProgress = (share: number) => share > 0.7 && phoneDisk.leaveFree(10);
  await expect(
    importElevationFiles([NEW, OTHER].map(readable), { onProgress }),
  ).rejects.toThrow("The storage is full");
  expect(phoneDisk.uris()).toHaveLength(1);
  expect(await stored()).toEqual(BEFORE);
});
