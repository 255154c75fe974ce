import type { LatLon } from "../../types/geo";
import type { ItemRef, Snap } from "../../types/overlays";
import type { View } from "../viewport/view";

export interface DraggedPoint {
  index: number;
  point: LatLon;
  snap: Snap | undefined;
}

/** The measurement, or the marker or footprint being edited, as points that a finger can move. */
export interface ToolShape {
  ref?: ItemRef;
  points: LatLon[];
  snaps?: true;
  /** `places` are the points, with the dragged one where the finger has it. */
  paint(
    context: CanvasRenderingContext2D,
    view: View,
    places: LatLon[],
    dragged: DraggedPoint | null,
  ): void;
  onDrop(dropped: DraggedPoint): void;
  onLongPress?(index: number): void;
}
