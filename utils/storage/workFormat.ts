import type { Draft, InvalidEntry } from "../../types/draft";
import { checkedPoint, SITE_CHECKS } from "./checkedSite";
import {
  asChoice,
  asFields,
  asId,
  asList,
  asTime,
  checkedFields,
  ensure,
  type Checks,
} from "./checkedValues";
import { sectorFormats } from "../fields/fieldFormats";
import { encodePart, packFootprints, unpackFootprints } from "./storedFormat";

// The stored form of unsaved work: one part for each field of the draft that differs from the saved project.
const FORMAT = 1;

/** Far past every field's limit, and short enough that one huge paste cannot keep the rest from being stored. */
const MAX_INVALID_TEXT = 20_000;

const FIELD_KEY = new RegExp(
  `^(name|notes|S[123]\\.(${Object.keys(sectorFormats).join("|")})|marker\\.[\\w-]+\\.(label|note))$`,
);

export type DraftKey = keyof Draft;

export interface WorkRecord {
  editedAt: string;
  revisions: [field: DraftKey, revision: string][];
}

function asText(value: unknown) {
  ensure(typeof value === "string", "A text is missing");
  return value;
}

function checkedInvalid(value: unknown): Draft["invalid"] {
  const entries = Object.entries(asFields(value)).map(([key, entry]) => {
    ensure(FIELD_KEY.test(key), "An entry belongs to no field");
    return [
      key,
      checkedFields<InvalidEntry>({ text: asText, problem: asText }, entry),
    ];
  });
  return Object.fromEntries(entries);
}

const DRAFT_CHECKS: Checks<Draft> = {
  ...SITE_CHECKS,
  name: (value) => (value === "" ? value : SITE_CHECKS.name(value)),
  centre: (value) => (value === null ? value : checkedPoint(value)),
  footprints: (value) => SITE_CHECKS.footprints(unpackFootprints(value)),
  outline: (value) => asList(value).map(checkedPoint),
  invalid: checkedInvalid,
};

const DRAFT_FIELDS = Object.keys(DRAFT_CHECKS) as DraftKey[];

/** By identity, which an edit keeps for all that it leaves alone. */
export const changedFields = (saved: Draft, draft: Draft) =>
  DRAFT_FIELDS.filter((field) => draft[field] !== saved[field]);

const clipped = (invalid: Draft["invalid"]) =>
  Object.fromEntries(
    Object.entries(invalid).map(([key, entry]) => [
      key,
      { ...entry, text: entry?.text.slice(0, MAX_INVALID_TEXT) },
    ]),
  );

export function encodeWorkPart(draft: Draft, field: DraftKey) {
  if (field === "footprints")
    return encodePart(field, packFootprints(draft.footprints));
  return encodePart(
    field,
    field === "invalid" ? clipped(draft.invalid) : draft[field],
  );
}

/** Throws if the part is damaged. */
export const decodeWorkPart = (field: DraftKey, text: string) =>
  DRAFT_CHECKS[field](JSON.parse(text));

export const encodeWorkRecord = ({ editedAt, revisions }: WorkRecord) =>
  JSON.stringify({
    format: FORMAT,
    editedAt,
    revisions: Object.fromEntries(revisions),
  });

/** Null if the record is damaged or from a newer version. */
export function decodeWorkRecord(text: string): WorkRecord | null {
  try {
    const stored = asFields(JSON.parse(text));
    ensure(stored.format === FORMAT, "Unknown format");
    return {
      editedAt: asTime(stored.editedAt),
      revisions: Object.entries(asFields(stored.revisions)).map(
        ([field, revision]) => [asChoice(DRAFT_FIELDS, field), asId(revision)],
      ),
    };
  } catch {
    return null;
  }
}
