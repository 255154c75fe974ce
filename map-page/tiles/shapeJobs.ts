// What passes between the page and the worker that paints items and outlines.

import type { ScreenRect } from "../../types/mapMessages";
import type { ItemRef } from "../../types/overlays";
import type { AvoidedLines } from "../items/avoidedLines";
import type { Item } from "../items/items";

export type SceneName = "items" | "outlines";

/** Asks for those of the page's tiles that are new, or that a change has touched since the last job. */
export interface ShapeJob {
  type: "paint";
  scene: SceneName;
  level: number;
  /** Frames are in world pixels at that level. */
  tiles: { frame: ScreenRect; isPainted: boolean }[];
}

export type ItemChange =
  | { type: "changeItems"; put: Item[]; remove: ItemRef[] }
  /** In world pixels at zoom 0. */
  | { type: "avoidLines"; lines: AvoidedLines };

/** Whole steps east and north, each from the corner before. */
export interface WorldOutlines {
  stepsPerDegree: number;
  lines: Record<"land" | "lakes" | "states" | "countries", number[][]>;
}

export type ToShapeWorker =
  | ShapeJob
  | ItemChange
  /** `WorldOutlines`, before the first job for them. */
  | { type: "setOutlines"; json: string };

export interface PaintedShapes {
  /** In the job's tiles. */
  index: number;
  /** Null when nothing lies in the tile. */
  bitmap: ImageBitmap | null;
  /** What other labels should keep off, in world pixels. */
  taken: ScreenRect[];
}
