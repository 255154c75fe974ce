import type { LatLon } from "./geo";

export interface PublicTower extends LatLon {
  id: string;
  operator: string | null;
  radio: string | null;
  source: string;
  /** ISO 8601. */
  fetchedAt: string;
}
