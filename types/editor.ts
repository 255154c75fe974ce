import type { LatLon } from "./geo";

/** What the next tap on the map will do. */
export type Mode = { kind: "idle" } | { kind: "placeTower" };

/** A place that the editor offers as the tower centre. */
export type Offer =
  { kind: "place"; point: LatLon; title: string } | { kind: "fix" };
