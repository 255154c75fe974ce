import type { SamplesPerSide, SampleWindow } from "../../types/elevation";
import { squareNamedIn, VOID } from "../../utils/elevation/hgt";
import type { Ground } from "./elevationGrids";

/** An elevation file whose samples are worked out as they are asked for. */
export interface GroundFile {
  name: string;
  ground: Ground;
  samples?: SamplesPerSide;
}

export type StoredGroundFile = ReturnType<typeof storedFile>;

export const storedFile = (
  { name, ground, samples = 1201 }: GroundFile,
  revision: number,
) => ({ ...squareNamedIn(name)!, samples, revision, ground });

export function samplesOf(
  { south, west, samples, ground }: StoredGroundFile,
  { row, column, rows, columns, stride }: SampleWindow,
) {
  const last = Math.max(
    row + (rows - 1) * stride,
    column + (columns - 1) * stride,
  );
  if (last >= samples) throw new RangeError("The window leaves its file");
  const { floor, round } = Math;
  return Int16Array.from({ length: rows * columns }, (_, index) => {
    const metres = ground({
      lat: south + 1 - (row + floor(index / columns) * stride) / (samples - 1),
      lon: west + (column + (index % columns) * stride) / (samples - 1),
    });
    return metres === null ? VOID : round(metres);
  });
}
