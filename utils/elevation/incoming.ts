import type { Square } from "../../types/elevation";
import type { ByteSink, ReadableFile } from "../../types/files";
import { formatBytes } from "../files/bytes";
import { bareEntry, gzipEntry, unpack, type Entry } from "../files/entry";
import { HEAD_BYTES, kindOf, type FileKind } from "../files/fileKind";
import { FileProblem } from "../files/fileProblem";
import { baseName, listZip, zipEntry } from "../files/zip";
import { fileSize, samplesForSize, squareNamedIn } from "./hgt";

const MAX_FILES_AT_ONCE = 100;

const LARGEST = fileSize(3601);
/** Packing what cannot be compressed adds a little. */
const LARGEST_PACKED = LARGEST * 1.01;

/** An elevation file in what the user picked, not yet unpacked. */
export interface Incoming {
  square: Square;
  entry: Entry;
}

const NESTED = "holds another archive. Unpack it first.";
const WRONG_KIND: Record<FileKind, string> = {
  tiff: "is a GeoTIFF, which the app cannot read. Download the square as SRTM .hgt.",
  webPage: "is a web page. The download may have asked you to sign in.",
  zip: NESTED,
  gzip: NESTED,
};

const problem = ({ name, source }: Entry, cause: string) =>
  new FileProblem(
    `${name === source.name ? name : `${name} in ${source.name}`} ${cause}`,
  );

const wrongSize = (entry: Entry, size: string) =>
  problem(
    entry,
    `is the wrong size: ${size}. An .hgt file unpacks to 2,884,802 or 25,934,402 bytes.`,
  );

const exactly = (size: number) => `${size.toLocaleString("en-US")} bytes`;

/** Unpacks an entry, and stops as soon as it shows itself to be no elevation file. */
export async function unpackHeights(entry: Entry, sink: ByteSink) {
  let size = 0;
  await unpack(entry, async (bytes) => {
    const kind = size === 0 && kindOf(bytes);
    if (kind) throw problem(entry, WRONG_KIND[kind]);
    size += bytes.length;
    if (size > LARGEST) throw wrongSize(entry, `over ${formatBytes(LARGEST)}`);
    await sink(bytes);
  });
}

/** What it is explains more than its size does, so its start is unpacked to see. */
const refuseSize = (entry: Entry) =>
  unpackHeights(entry, async () => {
    const isTooLarge = entry.packed.length > LARGEST_PACKED;
    if (isTooLarge) throw wrongSize(entry, formatBytes(entry.packed.length));
    // A gzip ends with its size, so one that was cut short claims any size up to 4 GB.
    const isCredible = entry.size > 0 && entry.size < LARGEST;
    if (entry.packing !== "gzip" || isCredible)
      throw wrongSize(entry, exactly(entry.size));
    throw problem(
      entry,
      "is incomplete, or unpacks to the wrong size for an .hgt file. Download it again.",
    );
  });

async function checked(entry: Entry): Promise<Incoming> {
  if (!samplesForSize(entry.size) || entry.packed.length > LARGEST_PACKED) {
    await refuseSize(entry);
    throw problem(entry, "is empty. Download it again.");
  }
  const square = squareNamedIn(entry.name);
  if (square) return { square, entry };
  throw problem(
    entry,
    "has a name that does not say where it is. It needs its first name back, such as N39W105.hgt.",
  );
}

const tooMany = () =>
  new FileProblem(
    `That is more than ${MAX_FILES_AT_ONCE} elevation files. Add fewer at a time.`,
  );

/** A Mac adds a "._" twin of each file that it zips. */
const HGT_IN_ZIP = /^(?!\._).*\.hgt( \(\d+\))?(\.gz|\.zip)?$/i;
const REFUSED_IN_ZIP = /^(?!\._).*\.(tiff?|zip|gz)$/i;

async function entriesOfZip(zip: ReadableFile): Promise<Entry[]> {
  const records = await listZip(zip);
  const named = (pattern: RegExp) =>
    records.filter((record) => pattern.test(baseName(record)));
  const heights = named(HGT_IN_ZIP);
  if (heights.length > MAX_FILES_AT_ONCE) throw tooMany();
  // With no .hgt, what the user took for one is checked, so that the refusal can name it.
  const wanted =
    heights.length > 0 ? heights : named(REFUSED_IN_ZIP).slice(0, 1);
  if (wanted.length === 0) {
    throw new FileProblem(`${zip.name} holds no .hgt file.`);
  }
  return Promise.all(wanted.map((record) => zipEntry(zip, record)));
}

async function entriesOf(file: ReadableFile): Promise<Entry[]> {
  const kind = kindOf(await file.read({ offset: 0, length: HEAD_BYTES }));
  if (kind === "zip") return entriesOfZip(file);
  return [kind === "gzip" ? await gzipEntry(file) : bareEntry(file)];
}

/**
 * The elevation files among those picked, the finest for each square. It reads little,
 * so that nearly every refusal comes before the slow unpacking.
 */
export async function findIncoming(files: ReadableFile[]): Promise<Incoming[]> {
  const bySquare = new Map<string, Incoming>();
  for (const file of files) {
    for (const entry of await entriesOf(file)) {
      const incoming = await checked(entry);
      const rival = bySquare.get(incoming.square.name);
      if (!rival || rival.entry.size < entry.size) {
        bySquare.set(incoming.square.name, incoming);
      }
    }
    if (bySquare.size > MAX_FILES_AT_ONCE) throw tooMany();
  }
  return [...bySquare.values()];
}
