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
}

export interface UnreadableProject {
  id: string;
  name: string | null;
  reason: "damaged" | "newer";
}

const storedRecord = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    format: knownFormat,
    ...v.pick(projectSchema, ["name", "createdAt", "updatedAt"]).entries,
    ...pointSchema.entries,
    revision: idSchema,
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

export function encodeProject(project: Project, revision: string) {
  const { id, name, centre, createdAt, updatedAt, ...content } = project;
  const { sectors, markers, footprints, ...details } = content;
  const keys = revisionKeys(id, revision);
  const head = { format: FORMAT, name, ...centre, createdAt, updatedAt };
  const record: Entry = [recordKey(id), JSON.stringify({ ...head, revision })];
  const parts = Object.entries({ details, sectors, markers, footprints }).map(
    ([part, value]): Entry => [
      keys[part as keyof typeof keys],
      encodePart(part, value),
    ],
  );
  return { record, parts };
}

export function decodeRecord(
  id: string,
  text: string,
): ProjectRecord | UnreadableProject {
  const record = v.safeParse(storedRecord, text);
  if (record.success) {
    const { lat, lon, revision, ...fields } = record.output;
    const partKeys = revisionKeys(id, revision);
    return { ...fields, id, centre: { lat, lon }, partKeys };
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
