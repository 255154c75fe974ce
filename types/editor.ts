import type { LatLon } from "./geo";
import type { MarkerType } from "./project";

export interface MeasureMode {
  kind: "measure";
  /** Null follows the tower centre. */
  A: LatLon | null;
  B: LatLon | null;
  next: "A" | "B";
}

/** The active tool, which decides what the next tap on the map will do. */
export type Mode =
  | { kind: "idle" }
  | { kind: "placeTower" }
  | MeasureMode
  | { kind: "placeMarker"; markerType: MarkerType }
  | { kind: "editMarker"; id: string }
  | { kind: "drawFootprint" }
  | { kind: "editFootprint"; id: string };

/** The place whose card is open over the map. */
export type Callout =
  | { kind: "place"; point: LatLon; title: string }
  | { kind: "tower"; id: string }
  | { kind: "fix" };
