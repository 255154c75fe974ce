import * as fc from "fast-check";
import { gzipSync } from "node:zlib";
import {
  findIncoming,
  unpackHeights,
} from "../../../../utils/elevation/incoming";
import { FileProblem } from "../../../../utils/files/fileProblem";
import { listZip } from "../../../../utils/files/zip";
import {
  gzipped,
  named,
  readable,
  zipped,
  zippedAsStream,
  type NamedBytes,
} from "../../../support/archives";
import { hgtBytes } from "../../../support/elevationGrids";

const HEIGHTS = hgtBytes("N44W072", ({ lat, lon }) => lat * 30 + lon * 11);
// Heights that happen to spell a zip's headers, which a reader that scans for them would trip on.
HEIGHTS.write("PK\x07\x08PK\x03\x04PK\x01\x02", 100_000, "latin1");

const hgt = (name = "N44W072.hgt") => named(name, HEIGHTS);
const GZIP = gzipped(hgt());
const ZIP = zipped("N44W072.SRTMGL3.hgt.zip", [hgt()]);
const TIFF = Buffer.concat([Buffer.from("II*\0"), Buffer.alloc(5000)]);
const FLAT_1_ARC_SECOND = Buffer.alloc(25_934_402);

const find = (...files: NamedBytes[]) => findIncoming(files.map(readable));

/** Each square's unpacked pieces. */
async function unpackAll(...files: NamedBytes[]) {
  const squares: Record<string, Uint8Array[]> = {};
  for (const { square, entry } of await find(...files)) {
    const pieces: Uint8Array[] = (squares[square.name] = []);
    await unpackHeights(entry, async (piece) => void pieces.push(piece));
  }
  return squares;
}

function altered({ name, buffer }: NamedBytes, alter: (bytes: Buffer) => void) {
  const copy = named(name, buffer);
  alter(copy.buffer);
  return copy;
}

const cut = ({ name, buffer }: NamedBytes, end: number) =>
  named(name, buffer.subarray(0, end));

const recordIn = (zip: Buffer) => zip.lastIndexOf("PK\x01\x02");

/** The same one-file zip, with its sizes and offsets in Zip64's fields. */
function asZip64({ name, buffer }: NamedBytes) {
  const start = recordIn(buffer);
  const record = Buffer.from(buffer.subarray(start, -22));
  const end = Buffer.from(buffer.subarray(-22)).fill(0xff, 8, 20);
  const extra = Buffer.alloc(28);
  extra.writeUInt16LE(1, 0);
  extra.writeUInt16LE(24, 2);
  [24, 20, 42].forEach((field, index) => {
    extra.writeUInt32LE(record.readUInt32LE(field), 4 + 8 * index);
    record.fill(0xff, field, field + 4);
  });
  record.writeUInt16LE(extra.length, 30);
  const length = record.length + extra.length;
  const end64 = Buffer.alloc(56 + 20);
  end64.write("PK\x06\x06");
  end64.writeUInt32LE(1, 32);
  end64.writeUInt32LE(length, 40);
  end64.writeUInt32LE(start, 48);
  end64.write("PK\x06\x07", 56);
  end64.writeUInt32LE(start + length, 64);
  const data = buffer.subarray(0, start);
  return named(name, Buffer.concat([data, record, extra, end64, end]));
}

test.each<[string, NamedBytes]>([
  ["bare", hgt("n44w072 (1).HGT")],
  ["unpacked under a .gz name", hgt("N44W072.hgt.gz")],
  ["gzipped", GZIP],
  ["gzipped under a bare name", named("N44W072.hgt", GZIP.buffer)],
  [
    "gzipped without compression",
    named(GZIP.name, gzipSync(HEIGHTS, { level: 0 })),
  ],
  ["zipped", ZIP],
  ["zipped under any name", named("download", ZIP.buffer)],
  ["zipped with Zip64", asZip64(ZIP)],
  ["stored in a zip", zipped("a.zip", [hgt("L19\\N44W072.hgt")], 0)],
  ["zipped with data descriptors", zippedAsStream("a.zip", [hgt()])],
  ["stored with data descriptors", zippedAsStream("a.zip", [hgt()], 0)],
])("takes a file that is %s", async (_, file) => {
  const squares = await unpackAll(file);
  expect(Object.keys(squares)).toEqual(["N44W072"]);
  expect(Buffer.concat(squares.N44W072!).equals(HEIGHTS)).toBe(true);
});

test("takes several files and a zip's folders, skips what is not heights, and prefers the finer of two", async () => {
  const found = await find(
    zipped("L19.zip", [
      named("L19/", ""),
      hgt("L19/N44W072.hgt"),
      hgt("L19/deeper/s34e150.hgt"),
      hgt("L19/n44w073.err"),
      named("L19/readme.txt", "Hello"),
      named("__MACOSX/L19/._N44W072.hgt", "resource fork"),
    ]),
    named("N44W072.hgt", FLAT_1_ARC_SECOND),
    GZIP,
  );
  expect(found.map(({ square, entry }) => [square.name, entry.size])).toEqual([
    ["N44W072", 25_934_402],
    ["S34E150", 2_884_802],
  ]);
});

const tiny = (count: number, extension: string) =>
  Array.from({ length: count }, (_, index) =>
    named(`${index}.${extension}`, ""),
  );

test.each<[NamedBytes, string]>([
  [hgt("hills.hgt"), "hills.hgt has a name that does not say where it is"],
  [cut(hgt(), 1_000_000), "N44W072.hgt is the wrong size: 1,000,000 bytes"],
  [
    gzipped(cut(hgt(), 500_000)),
    "N44W072.hgt.gz is the wrong size: 500,000 bytes",
  ],
  [named("N44W072.hgt", ""), "N44W072.hgt is empty"],
  [
    named("film.mp4", Buffer.alloc(30e6)),
    "film.mp4 is the wrong size: 30.0 MB",
  ],
  [named("N44W072.hgt", TIFF), "N44W072.hgt is a GeoTIFF"],
  [gzipped(named("n44_w072.tif", TIFF)), "n44_w072.tif.gz is a GeoTIFF"],
  [
    zipped("srtm.zip", [named("srtm_22_04.tif", TIFF)]),
    "srtm_22_04.tif in srtm.zip is a GeoTIFF",
  ],
  [named("N44W072.hgt.zip", "\n<!DOCTYPE html>"), "is a web page"],
  [zipped("a.zip", [GZIP]), "N44W072.hgt.gz in a.zip holds another archive"],
  [zipped("a.zip", [named("a.txt", "a")]), "a.zip holds no .hgt file"],
  [zipped("a.zip", []), "a.zip holds no .hgt file"],
  [zipped("a.zip", tiny(101, "hgt")), "more than 100 elevation files"],
  [zipped("a.zip", tiny(2001, "txt")), "a.zip holds more than 2,000 files"],
  [cut(ZIP, -30), "N44W072.SRTMGL3.hgt.zip is damaged or incomplete"],
  [cut(GZIP, -3000), "N44W072.hgt.gz is incomplete"],
  [cut(GZIP, 5), "N44W072.hgt.gz is damaged or incomplete"],
  [altered(ZIP, (zip) => (zip[recordIn(zip) + 8] = 1)), "needs a password"],
  [
    altered(ZIP, (zip) => (zip[recordIn(zip) + 10] = 12)),
    "is compressed in a way that the app cannot read",
  ],
])("refusal %#, before any unpacking, names its cause", async (file, cause) => {
  await expect(find(hgt("N10E010.hgt"), file)).rejects.toThrow(cause);
});

test.each<[string, NamedBytes]>([
  ["a gzip", named(GZIP.name, gzipSync(HEIGHTS, { level: 0 }))],
  ["a zip", zipped("a.zip", [hgt()], 0)],
])("one wrong bit in %s fails its checksum", async (_, file) => {
  const wrong = altered(file, (bytes) => (bytes[5000]! ^= 1));
  await expect(unpackAll(wrong)).rejects.toThrow("is damaged");
});

test("a stream that damage has ended early is given up there", async () => {
  const zip = altered(zipped("a.zip", [hgt()], 0), (bytes) => {
    bytes[recordIn(bytes) + 10] = 8;
    // Deflate's empty last block.
    bytes.set([3, 0], 30 + "N44W072.hgt".length);
  });
  const { entry } = (await find(zip))[0]!;
  const read = jest.spyOn(entry.source, "read");
  await expect(unpackHeights(entry, async () => {})).rejects.toThrow(
    "is damaged",
  );
  expect(read).toHaveBeenCalledTimes(1);
});

test("an archive that hides its size is stopped at the largest file's, a small piece at a time", async () => {
  const bomb = named("N44W072.hgt.gz", gzipSync(Buffer.alloc(60e6)));
  bomb.buffer.writeUInt32LE(HEIGHTS.length, bomb.buffer.length - 4);
  const { entry } = (await find(bomb))[0]!;
  let largest = 0;
  await expect(
    unpackHeights(entry, async ({ length }) => {
      largest = Math.max(largest, length);
    }),
  ).rejects.toThrow("is the wrong size: over 25.9 MB");
  expect(largest).toBeLessThan(700_000);
});

test("whatever is wrong in a zip's directory, it is read or refused in words", async () => {
  const zip = asZip64(zipped("a.zip", [named("N44W072.hgt", "heights")]));
  await fc.assert(
    fc.asyncProperty(
      fc.nat(zip.buffer.length - 1),
      fc.nat(255),
      async (at, byte) => {
        const wrong = altered(zip, (bytes) => (bytes[at] = byte));
        const outcome = await listZip(readable(wrong)).catch((error) => error);
        expect(Array.isArray(outcome) || outcome instanceof FileProblem).toBe(
          true,
        );
      },
    ),
    { numRuns: 500 },
  );
});
