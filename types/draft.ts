import type { LatLon } from "./geo";
import type { Sector, SectorLabel, Site } from "./project";

/** The fields of a sector that are typed in. */
export type SectorField = {
  [Field in keyof Sector]: Sector[Field] extends string | number | null
    ? Field
    : never;
}[keyof Sector];

/** Every field of a site that is typed in. */
export type FieldKey =
  | "name"
  | "notes"
  | "lineLengthM"
  | `${SectorLabel}.${SectorField}`
  | `marker.${string}.${"label" | "note"}`;

export interface InvalidEntry {
  text: string;
  problem: string;
}

/** A site being edited: it may still lack a name and a centre, and hold text that breaks a rule. */
export interface Draft extends Omit<Site, "centre"> {
  centre: LatLon | null;
  /** The corners of a footprint that is not closed yet. */
  outline: LatLon[];
  invalid: Partial<Record<FieldKey, InvalidEntry>>;
}
