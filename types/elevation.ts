/** One square degree, named for its south-west corner: "N36W085" has south 36 and west −85. */
export interface Square {
  name: string;
  south: number;
  west: number;
}

/** Along each side, at 3 or 1 arc-seconds. The first and last lie on the square's edges. */
export type SamplesPerSide = 1201 | 3601;

export interface ElevationFile extends Square {
  samples: SamplesPerSide;
  /** Grows whenever the square's file is added anew. */
  revision: number;
}

/**
 * `rows` × `columns` samples, `stride` apart, all within one file.
 * Row 0 is its north edge, and column 0 its west edge.
 */
export interface SampleWindow {
  row: number;
  column: number;
  rows: number;
  columns: number;
  stride: number;
}

/** The map page asks for windows of at most this many samples a side, which divides a file evenly at most strides. */
export const BLOCK_SIDE = 151;
