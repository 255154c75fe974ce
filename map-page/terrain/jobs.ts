import type { ElevationFile, SampleWindow } from "../../types/elevation";
import type { Units } from "../../types/settings";
import type { LookName } from "./looks";

// What the page and its worker say to each other.

/** The ground under a tile. Longitudes run on past ±180. */
export interface TileGround {
  west: number;
  east: number;
  /** At its top, middle and bottom. */
  latitudes: [number, number, number];
}

/** All that decides how a tile is painted, but for its place and the contour interval. */
export interface TerrainStyle {
  files: ElevationFile[];
  look: LookName;
  units: Units;
  pixelRatio: number;
}

export interface JobTile {
  ground: TileGround;
  /** Undefined unless it is already painted. */
  steepness: number | undefined;
  /** Only these have a say in the interval. */
  isInView: boolean;
}

export interface PaintJob {
  type: "paint";
  level: number;
  style: TerrainStyle;
  tiles: JobTile[];
  /** That of the painted tiles, in the user's units. Null if there is none yet. */
  interval: number | null;
  mayChangeInterval: boolean;
}

/** A stretch of contour that could carry its height. `x` and `y` are its middle. */
export interface LabelPosition {
  x: number;
  y: number;
  text: string;
  width: number;
  /** Radians clockwise, and never upside down. */
  angle: number;
  isIndex: boolean;
  /** The lower, the better the position. */
  cost: number;
  /** The colour of the relief there, with which a label covers its line. */
  ground: string;
}

export interface PaintedTile {
  /** Its place among the job's tiles. */
  index: number;
  /** Metres of height for each pixel, or NaN where there is no elevation. */
  steepness: number;
  bitmap: ImageBitmap | null;
  /** In the tile's pixels. */
  labelPositions: LabelPosition[];
}

export interface PaintResult {
  type: "painted";
  /** Null if no tile in view has elevation. */
  interval: number | null;
  tiles: PaintedTile[];
}

/** A job fails if a file cannot be read, or if its painting throws. */
export type PaintOutcome = PaintResult | { type: "failed" };

export interface SamplesRequest {
  type: "needSamples";
  key: string;
  name: string;
  window: SampleWindow;
}

export interface SamplesReply {
  type: "setSamples";
  key: string;
  samples: string | null;
}

export type ToWorker = PaintJob | SamplesReply;
export type FromWorker = PaintOutcome | SamplesRequest;
