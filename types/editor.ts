import type { Fix, LatLon } from "./geo";
import type { MarkerType, SectorLabel } from "./project";

/** The pin, or a sector's antenna. */
export type SitePoint = "pin" | SectorLabel;

/** A or B. One that is on the pin or an antenna goes where that goes. */
export type MeasurePoint =
  | { kind: "site"; on: SitePoint }
  | { kind: "marker"; id: string; point: LatLon }
  | { kind: "place" | "tower"; point: LatLon }
  | { kind: "fix"; point: Fix };

export interface MeasureMode {
  kind: "measure";
  A: MeasurePoint;
  B: MeasurePoint | null;
  next: "A" | "B";
}

/** The active tool, which decides what the next tap on the map will do. */
export type Mode =
  | { kind: "idle" }
  | { kind: "placeTower" }
  | { kind: "moveAntenna"; label: SectorLabel }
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
