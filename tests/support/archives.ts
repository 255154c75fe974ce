import { Zip, ZipDeflate, ZipPassThrough, zipSync } from "fflate";
import { gzipSync } from "node:zlib";
import type { ReadableFile } from "../../types/files";

/** A file as a user would pick it. */
export interface NamedBytes {
  name: string;
  buffer: Buffer;
}

export const named = (name: string, bytes: Uint8Array | string) => ({
  name,
  buffer: Buffer.from(bytes),
});

export const gzipped = ({ name, buffer }: NamedBytes) =>
  named(`${name}.gz`, gzipSync(buffer, { level: 1 }));

export const zipped = (name: string, files: NamedBytes[], level: 0 | 1 = 1) =>
  named(
    name,
    zipSync(Object.fromEntries(files.map((file) => [file.name, file.buffer])), {
      level,
    }),
  );

/** As a Mac or a cloud drive zips: each entry's size and checksum follow its data. */
export function zippedAsStream(
  name: string,
  files: NamedBytes[],
  level: 0 | 1 = 1,
) {
  const parts: Uint8Array[] = [];
  const zip = new Zip((_, part) => parts.push(part));
  for (const file of files) {
    const entry = level
      ? new ZipDeflate(file.name, { level })
      : new ZipPassThrough(file.name);
    zip.add(entry);
    entry.push(file.buffer, true);
  }
  zip.end();
  return named(name, Buffer.concat(parts));
}

export const readable = ({ name, buffer }: NamedBytes): ReadableFile => ({
  name,
  size: buffer.length,
  read: async ({ offset, length }) =>
    new Uint8Array(buffer.subarray(offset, offset + length)),
});
