// What passes between the page and the worker that paints items and outlines.

import type { ScreenRect } from "../../types/mapMessages";
import type { ItemRef } from "../../types/overlays";
import type { Line } from "../geometry/lines";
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
  | { type: "avoidLines"; lines: Line[] };

export interface PaintedShapes {
  /** In the job's tiles. */
  index: number;
  /** Null when nothing lies in the tile. */
  bitmap: ImageBitmap | null;
  /** What other labels should keep off, in world pixels. */
  taken: ScreenRect[];
}
