export const SETTINGS_KEY = "settings";
export const LAST_VIEW_KEY = "last-view";

const RECORD_PREFIX = "project:";
const PART_PREFIX = "revision:";

const PARTS = ["details", "sectors", "markers", "footprints"] as const;
export type Part = (typeof PARTS)[number];

export const recordKey = (id: string) => RECORD_PREFIX + id;

export const partKey = (id: string, revision: string, part: Part) =>
  `${PART_PREFIX}${id}:${revision}:${part}`;

export const revisionKeys = (id: string, revision: string) =>
  PARTS.map((part) => partKey(id, revision, part));

/** The project whose record this key holds, or null for any other key. */
export const idOfRecordKey = (key: string) =>
  key.startsWith(RECORD_PREFIX) ? key.slice(RECORD_PREFIX.length) : null;

/** The project that this part of a revision belongs to, or null for any other key. */
export const idOfPartKey = (key: string) =>
  key.startsWith(PART_PREFIX)
    ? key.slice(PART_PREFIX.length, key.indexOf(":", PART_PREFIX.length))
    : null;

const WORK_PREFIX = "unsaved:";

export const workKey = (id: string) => WORK_PREFIX + id;

export const workPartKey = (id: string, revision: string, field: string) =>
  `${workKey(id)}:${revision}:${field}`;

/** The project whose unsaved work this key holds a record or a part of, or null for any other key. */
export const idOfWorkKey = (key: string) =>
  key.startsWith(WORK_PREFIX) ? (key.split(":")[1] ?? null) : null;
