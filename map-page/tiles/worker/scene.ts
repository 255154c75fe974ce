import type { ScreenRect } from "../../../types/mapMessages";
import type { Context } from "../pixelRatio";

/** Something to paint, in world pixels at one whole zoom. */
export interface Shape {
  box: ScreenRect;
  /** Higher layers cover lower ones. */
  layer: number;
  blocksLabels?: boolean;
  /** `frame` is the part of the world that the canvas shows. */
  paint(context: Context, frame: ScreenRect): void;
}

export interface SceneLevel {
  shapes: Shape[];
  /** The boxes of what has come or gone since the last call for this level. */
  changed: ScreenRect[];
}

export type Scene = (level: number) => SceneLevel;
