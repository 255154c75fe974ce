import { buf as crc32 } from "crc-32";
import { Gunzip, Inflate } from "fflate";
import type { ByteRange, ByteSink, ReadableFile } from "../../types/files";
import { joinBytes, viewOf } from "./bytes";
import { damaged } from "./fileProblem";

/** One file's content, as it lies in a bare file, a gzip or a zip. */
export interface Entry {
  name: string;
  /** Unpacked, as the archive claims. A gzip that was cut short claims nonsense. */
  size: number;
  source: ReadableFile;
  packed: ByteRange;
  packing: "none" | "gzip" | "deflate";
  crc?: number;
}

export const bareEntry = (source: ReadableFile): Entry => ({
  name: source.name,
  size: source.size,
  source,
  packed: { offset: 0, length: source.size },
  packing: "none",
});

const GZIP_TRAILER_BYTES = 8;

export async function gzipEntry(source: ReadableFile): Promise<Entry> {
  const offset = source.size - GZIP_TRAILER_BYTES;
  if (offset < 0) throw damaged(source.name);
  const trailer = viewOf(
    await source.read({ offset, length: GZIP_TRAILER_BYTES }),
  );
  return {
    ...bareEntry(source),
    packing: "gzip",
    crc: trailer.getInt32(0, true),
    size: trailer.getUint32(4, true),
  };
}

const READ_BYTES = 256 * 1024;
/** fflate unpacks all that it is given at once, and a byte can unpack to a thousand. */
const PUSH_BYTES = 512;
/** The screen has its turn while a piece is written. */
const PIECE_BYTES = 128 * 1024;

/** Deflate's longest block that yields nothing until it ends is half of this. */
const MAX_BYTES_WITHOUT_OUTPUT = 128 * 1024;

type Decode = (bytes: Uint8Array, isLast: boolean) => void;

function decoderFor(entry: Entry, emit: (bytes: Uint8Array) => void): Decode {
  if (entry.packing === "none") return emit;
  let withoutOutput = 0;
  const stream = new (entry.packing === "gzip" ? Gunzip : Inflate)((bytes) => {
    if (bytes.length > 0) withoutOutput = 0;
    emit(bytes);
  });
  return (bytes, isLast) => {
    // Where damage ends the stream early, fflate keeps the rest, and copies it all at each push.
    withoutOutput += bytes.length;
    if (withoutOutput > MAX_BYTES_WITHOUT_OUTPUT)
      throw damaged(entry.source.name);
    try {
      stream.push(bytes, isLast);
    } catch {
      throw damaged(entry.source.name);
    }
  };
}

/**
 * Gives the content to `sink` in pieces, and the sink may throw to stop it.
 * fflate checks neither size nor checksum, so both are checked here, at the end.
 */
export async function unpack(entry: Entry, sink: ByteSink) {
  const { source, packed } = entry;
  const step = entry.packing === "none" ? PIECE_BYTES : PUSH_BYTES;
  let parts: Uint8Array[] = [];
  let size = 0;
  let sizeGiven = 0;
  let crc = 0;
  const decode = decoderFor(entry, (bytes) => {
    parts.push(bytes);
    size += bytes.length;
  });

  for (let done = 0; done < packed.length;) {
    const length = Math.min(READ_BYTES, packed.length - done);
    const block = await source.read({ offset: packed.offset + done, length });
    if (block.length !== length) throw damaged(source.name);
    for (let start = 0; start < length; start += step) {
      const bytes = block.subarray(start, start + step);
      done += bytes.length;
      const isLast = done === packed.length;
      decode(bytes, isLast);
      if (size - sizeGiven < PIECE_BYTES && !isLast) continue;
      const piece = joinBytes(parts);
      parts = [];
      sizeGiven = size;
      if (entry.crc !== undefined) crc = crc32(piece, crc);
      await sink(piece);
    }
  }
  if (size !== entry.size || crc !== (entry.crc ?? 0)) {
    throw damaged(source.name);
  }
}
