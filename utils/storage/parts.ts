import * as v from "valibot";
import type { Footprint } from "../../types/project";
import { fieldsSchema, migrate, type Fields } from "./migrate";

// A saved project and unsaved work are both stored as a small record that names its parts.

export type Entry = [key: string, value: string];

export interface PartIndex {
  format: number;
  /** By the field that each part holds. A part named "details" holds several. */
  partKeys: Record<string, string>;
}

/** Android writes a value of 1–2 MB without complaint, but cannot read it back. */
const MAX_VALUE_BYTES = 750_000;

/** A UTF-16 unit takes at most three bytes, so most values need no counting. */
const fitsInStore = (text: string) =>
  text.length * 3 <= MAX_VALUE_BYTES ||
  new TextEncoder().encode(text).length <= MAX_VALUE_BYTES;

const packCorners = (footprint: Footprint) => ({
  ...footprint,
  corners: footprint.corners.map(({ lat, lon }) => [lat, lon]),
});

type Packed = { corners: unknown[][] };

/** The site's schema checks what they unpack to. */
const packedFootprints = v.custom<Packed[]>(Array.isArray);

const unpackCorners = (footprint: Packed) => ({
  ...footprint,
  corners: footprint.corners.map((pair) => ({ lat: pair[0], lon: pair[1] })),
});

/** Throws if the value is too large to read back. */
export function encodePart(field: string, value: unknown) {
  const text = JSON.stringify(
    field === "footprints" ? (value as Footprint[]).map(packCorners) : value,
  );
  if (fitsInStore(text)) return text;
  throw new Error(`The project's ${field} are too large to store`);
}

/** The document that the parts make, in this version's format. Throws if one is missing or damaged. */
export function decodeParts(
  { format, partKeys }: PartIndex,
  values: ReadonlyMap<string, string>,
  document: Fields = {},
) {
  for (const [field, key] of Object.entries(partKeys)) {
    const value: unknown = JSON.parse(values.get(key) ?? "");
    if (field === "details")
      Object.assign(document, v.parse(fieldsSchema, value));
    else
      document[field] =
        field === "footprints"
          ? v.parse(packedFootprints, value).map(unpackCorners)
          : value;
  }
  return migrate(format, document);
}
