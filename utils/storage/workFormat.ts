import { mapValues } from "es-toolkit";
import * as v from "valibot";
import type { Draft } from "../../types/draft";
import {
  idSchema,
  pointSchema,
  SECTOR_LABELS,
  siteSchema,
  timeSchema,
} from "../../types/project";
import { clipText } from "../clipText";
import { sectorFormats, siteFormats } from "../fields/fieldFormats";
import { FORMAT, knownFormat } from "./migrate";
import { decodeParts, encodePart, type PartIndex } from "./parts";
import { workPartKey } from "./storedKeys";

// Unsaved work has one part for each field of the draft that differs from the saved project.

/** Far past every field's limit, and short enough that one huge paste cannot keep the rest from being stored. */
const MAX_INVALID_TEXT = 20_000;

const FIELD_KEY = new RegExp(
  `^(${Object.keys(siteFormats).join("|")}|(${SECTOR_LABELS.join("|")})\\.(${Object.keys(sectorFormats).join("|")})|marker\\.[\\w-]+\\.(label|note))$`,
);

const draftFields = {
  ...siteSchema.entries,
  name: v.union([v.literal(""), siteSchema.entries.name]),
  centre: v.nullable(pointSchema),
  outline: v.array(pointSchema),
  invalid: v.record(
    v.pipe(v.string(), v.regex(FIELD_KEY)),
    v.object({ text: v.string(), problem: v.string() }),
  ),
} satisfies Record<keyof Draft, unknown>;

export const DRAFT_FIELDS = Object.keys(draftFields) as (keyof Draft)[];

const storedRecord = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    format: knownFormat,
    editedAt: timeSchema,
    revisions: v.record(v.picklist(DRAFT_FIELDS), idSchema),
  }),
);

const storedChanges = v.partial(v.object(draftFields));

const clipped = (invalid: Draft["invalid"]) =>
  mapValues(invalid, (entry) => ({
    ...entry,
    text: clipText(entry?.text ?? "", MAX_INVALID_TEXT),
  }));

export const encodeWorkPart = (draft: Draft, field: keyof Draft) =>
  encodePart(
    field,
    field === "invalid" ? clipped(draft.invalid) : draft[field],
  );

export const encodeWorkRecord = (revisions: object, editedAt: string) =>
  JSON.stringify({ format: FORMAT, editedAt, revisions });

/** Null if the record is damaged or from a newer version. */
export function decodeWorkRecord(id: string, text: string | undefined) {
  const { success, output } = v.safeParse(storedRecord, text);
  if (!success) return null;
  const partKeys = mapValues(
    output.revisions as Record<string, string>,
    (revision, field) => workPartKey(id, revision, field),
  );
  return { ...output, partKeys };
}

/** Null if a part is missing or damaged. */
export function decodeChanges(record: PartIndex, values: Map<string, string>) {
  try {
    return v.parse(
      storedChanges,
      decodeParts(record, values),
    ) as Partial<Draft>;
  } catch {
    return null;
  }
}
