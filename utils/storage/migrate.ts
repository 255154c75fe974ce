import { mapValues } from "es-toolkit";
import * as v from "valibot";

/** Stored fields that no schema has checked yet: a site's, some of a draft's, or the settings. */
export type Fields = Record<string, unknown>;

export const fieldsSchema = v.record(v.string(), v.unknown());

const addToSectors = (added: Fields) => (document: Fields) => {
  if (!("sectors" in document)) return document;
  const older = v.parse(v.record(v.string(), fieldsSchema), document.sectors);
  const sectors = mapValues(older, (sector) => ({ ...sector, ...added }));
  return { ...document, sectors };
};

/** The first takes format 1 to 2, and so on. Each leaves alone a document that lacks its fields. */
const MIGRATIONS: ((document: Fields) => Fields)[] = [
  // Format 2 also has the marker type "landmark".
  addToSectors({ antennaOffset: null }),
];

/** The format that this version writes. */
export const FORMAT = MIGRATIONS.length + 1;

const anyFormat = v.pipe(v.number(), v.integer(), v.minValue(1));
export const knownFormat = v.pipe(anyFormat, v.maxValue(FORMAT));
export const newerFormat = v.pipe(anyFormat, v.gtValue(FORMAT));

/** Brings a document in a known format up to this version's. Throws if it is too damaged for that. */
export const migrate = (format: number, document: Fields) =>
  MIGRATIONS.slice(format - 1).reduce((older, step) => step(older), document);
