import { strFromU8 } from "fflate";
import type { ByteRange, ReadableFile } from "../../types/files";
import { viewOf } from "./bytes";
import type { Entry } from "./entry";
import { damaged, FileProblem } from "./fileProblem";

// Reads the directory at a zip's end (PKWARE's APPNOTE, 4.3). fflate reads it only with the whole
// zip in memory. Streaming, it gives no checksums, and guesses where an entry ends.

const MAX_ZIP_ENTRIES = 2000;
const MAX_RECORD_BYTES = 2000;

const END = { signature: 0x06054b50, bytes: 22, maxComment: 0xffff };
const END64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const END64_BYTES = 56;
const RECORD = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
/** In a field whose value is in the entry's Zip64 extra field. */
const SEE_ZIP64 = 0xffffffff;
const PACKINGS: Record<number, Entry["packing"]> = { 0: "none", 8: "deflate" };

export interface ZipRecord {
  /** With its folders. */
  path: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  headerOffset: number;
}

/** Little-endian fields. One that lies past the end means that the zip is damaged. */
async function readFields(zip: ReadableFile, range: ByteRange) {
  if (range.offset + range.length > zip.size) throw damaged(zip.name);
  const bytes = await zip.read(range);
  const view = viewOf(bytes);
  const u16 = (at: number) => {
    if (at < 0 || at + 2 > bytes.length) throw damaged(zip.name);
    return view.getUint16(at, true);
  };
  const u32 = (at: number) => u16(at) + u16(at + 2) * 2 ** 16;
  const u64 = (at: number) => u32(at) + u32(at + 4) * 2 ** 32;
  return { bytes, u16, u32, u64 };
}

type Fields = Awaited<ReturnType<typeof readFields>>;

async function findDirectory(zip: ReadableFile) {
  const length = Math.min(
    zip.size,
    END64_LOCATOR.bytes + END.bytes + END.maxComment,
  );
  const tail = await readFields(zip, { offset: zip.size - length, length });
  let at = length - END.bytes;
  while (tail.u32(at) !== END.signature) at--;

  const locator = at - END64_LOCATOR.bytes;
  if (locator < 0 || tail.u32(locator) !== END64_LOCATOR.signature) {
    const { u16, u32 } = tail;
    return { count: u16(at + 10), length: u32(at + 12), offset: u32(at + 16) };
  }
  const { u64 } = await readFields(zip, {
    offset: tail.u64(locator + 8),
    length: END64_BYTES,
  });
  return { count: u64(32), length: u64(40), offset: u64(48) };
}

function recordAt({ bytes, u16, u32, u64 }: Fields, at: number) {
  const nameStart = at + RECORD.bytes;
  const nameEnd = nameStart + u16(at + 28);
  const extrasEnd = nameEnd + u16(at + 30);

  let extra = nameEnd;
  while (extra + 4 <= extrasEnd && u16(extra) !== 1)
    extra += 4 + u16(extra + 2);
  let widened = 0;
  const wide = (value: number) =>
    value === SEE_ZIP64 ? u64(extra + 4 + 8 * widened++) : value;

  const flags = u16(at + 8);
  const isLatin1 = (flags & 0x800) === 0;
  const record: ZipRecord = {
    path: strFromU8(bytes.subarray(nameStart, nameEnd), isLatin1),
    isEncrypted: (flags & 1) !== 0,
    method: u16(at + 10),
    crc: u32(at + 16) | 0,
    // In the order of the Zip64 extra field.
    size: wide(u32(at + 24)),
    packedSize: wide(u32(at + 20)),
    headerOffset: wide(u32(at + 42)),
  };
  return { record, next: extrasEnd + u16(at + 32) };
}

export async function listZip(zip: ReadableFile): Promise<ZipRecord[]> {
  const { count, ...range } = await findDirectory(zip);
  if (count > MAX_ZIP_ENTRIES) {
    throw new FileProblem(
      `${zip.name} holds more than ${MAX_ZIP_ENTRIES.toLocaleString("en-US")} files. Unzip it, and pick those that you need.`,
    );
  }
  if (range.length > count * MAX_RECORD_BYTES) throw damaged(zip.name);
  const directory = await readFields(zip, range);
  let at = 0;
  return Array.from({ length: count }, () => {
    if (directory.u32(at) !== RECORD.signature) throw damaged(zip.name);
    const { record, next } = recordAt(directory, at);
    at = next;
    return record;
  });
}

/** Without its folders, which some Windows programs separate with backslashes. */
export const baseName = ({ path }: ZipRecord) => path.replace(/^.*[/\\]/, "");

export async function zipEntry(
  zip: ReadableFile,
  record: ZipRecord,
): Promise<Entry> {
  const packing = PACKINGS[record.method];
  if (record.isEncrypted || !packing) {
    const cause = record.isEncrypted
      ? "needs a password"
      : "is compressed in a way that the app cannot read";
    throw new FileProblem(`${zip.name} ${cause}. Unzip it first.`);
  }
  const { headerOffset, size, crc } = record;
  const { u16, u32 } = await readFields(zip, {
    offset: headerOffset,
    length: LOCAL_HEADER.bytes,
  });
  if (u32(0) !== LOCAL_HEADER.signature) throw damaged(zip.name);
  const offset = headerOffset + LOCAL_HEADER.bytes + u16(26) + u16(28);
  const packed = { offset, length: record.packedSize };
  return { name: baseName(record), size, crc, source: zip, packed, packing };
}
