import { omit } from "es-toolkit";
import * as v from "valibot";
import {
  idSchema,
  pointSchema,
  projectSchema,
  type Project,
  type ProjectSummary,
} from "../../types/project";
import { FORMAT, knownFormat, newerFormat } from "./migrate";
import { decodeParts, encodePart, type Entry, type PartIndex } from "./parts";
import { recordKey, revisionKeys } from "./storedKeys";

export interface ProjectRecord extends ProjectSummary, PartIndex {
  createdAt: string;
  /** Rises with every save, even when the clock has been set back. */
  saveOrder: number;
}

export interface UnreadableProject {
  id: string;
  name: string | null;
  reason: "damaged" | "newer";
}

const LARGE_FIELDS = ["notes", "markers", "footprints"] as const;

const storedRecord = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    format: knownFormat,
    ...v.pick(projectSchema, ["name", "createdAt", "updatedAt"]).entries,
    ...pointSchema.entries,
    revision: idSchema,
    saveOrder: v.optional(v.number()),
    reused: v.optional(v.record(v.picklist(LARGE_FIELDS), v.string())),
  }),
);

/** Every format keeps these two fields. */
const unreadableRecord = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    format: v.optional(v.unknown()),
    name: v.fallback(v.nullable(projectSchema.entries.name), null),
  }),
);

/** A copy that holds a project's fields and no others. Throws, naming the first field at fault. */
export function parseProject(document: unknown): Project {
  const result = v.safeParse(projectSchema, document, { abortEarly: true });
  if (result.success) return result.output;
  const field = v.getDotPath(result.issues[0]) ?? "data";
  throw new Error(`The project's ${field} is missing or not valid`);
}

/** `storedParts` gives, by their text, the keys of parts that need not be written a second time. */
export function encodeProject(
  project: Project,
  revision: string,
  saveOrder?: number,
  storedParts?: ReadonlyMap<string, string>,
) {
  const reused: Record<string, string> = {};
  for (const field of LARGE_FIELDS) {
    const key = storedParts?.get(encodePart(field, project[field]));
    if (key) reused[field] = key;
  }
  const { id, name, centre, createdAt, updatedAt, ...content } = project;
  const { sectors, markers, footprints, ...rest } = content;
  const details = reused.notes ? omit(rest, ["notes"]) : rest;
  const keys = revisionKeys(id, revision);
  const parts = Object.entries({ details, sectors, markers, footprints })
    .filter(([part]) => !reused[part])
    .map(([part, value]): Entry => [
      keys[part as keyof typeof keys],
      encodePart(part, value),
    ]);
  const head = { format: FORMAT, name, ...centre, createdAt, updatedAt };
  const record: Entry = [
    recordKey(id),
    JSON.stringify({
      ...head,
      revision,
      saveOrder,
      reused: storedParts && reused,
    }),
  ];
  return { record, parts };
}

export function decodeRecord(
  id: string,
  text: string,
): ProjectRecord | UnreadableProject {
  const record = v.safeParse(storedRecord, text);
  if (record.success) {
    const { lat, lon, revision, reused, saveOrder, ...fields } = record.output;
    return {
      ...fields,
      id,
      centre: { lat, lon },
      saveOrder: saveOrder ?? Date.parse(fields.updatedAt),
      partKeys: { ...revisionKeys(id, revision), ...reused },
    };
  }
  const { success, output } = v.safeParse(unreadableRecord, text);
  const isNewer = success && v.is(newerFormat, output.format);
  const name = success ? output.name : null;
  return { id, name, reason: isNewer ? "newer" : "damaged" };
}

/** A part that is missing is damage, never an empty list. */
export function decodeProject(
  record: ProjectRecord,
  values: ReadonlyMap<string, string>,
): Project | UnreadableProject {
  try {
    return parseProject(decodeParts(record, values, { ...record }));
  } catch {
    return { id: record.id, name: record.name, reason: "damaged" };
  }
}
