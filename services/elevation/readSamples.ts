import { chunk, range } from "es-toolkit";
import type { ElevationFile, SampleWindow } from "../../types/elevation";
import { BYTES_PER_SAMPLE } from "../../utils/elevation/hgt";
import { folder, storedName } from "./folder";

/** Under 1 MB, however wide the rows. */
const ROWS_PER_READ = 128;

/** Metres or `VOID`, row by row. Rejects if the file has since been replaced or removed. */
export async function readSamples(
  file: ElevationFile,
  { row, column, rows, columns, stride }: SampleWindow,
): Promise<Int16Array> {
  const fits = (first: number, count: number) =>
    first >= 0 && first + (count - 1) * stride < file.samples;
  if (!fits(row, rows) || !fits(column, columns)) {
    throw new RangeError(`The window reaches outside ${file.name}`);
  }
  const step = stride * BYTES_PER_SAMPLE;
  const length = (columns - 1) * step + BYTES_PER_SAMPLE;
  const rowRanges = range(rows).map((index) => ({
    offset: ((row + index * stride) * file.samples + column) * BYTES_PER_SAMPLE,
    length,
  }));

  const samples = new Int16Array(rows * columns);
  let next = 0;
  for (const ranges of chunk(rowRanges, ROWS_PER_READ)) {
    const bytes = await folder.read(storedName(file, file.revision), ranges);
    for (let end = length; end <= ranges.length * length; end += length) {
      for (let at = end - length; at < end; at += step) {
        samples[next++] = (bytes[at]! << 8) | bytes[at + 1]!;
      }
    }
  }
  return samples;
}
