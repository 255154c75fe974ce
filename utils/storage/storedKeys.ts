export const SETTINGS_KEY = "settings";
export const LAST_VIEW_KEY = "last-view";
export const TOWER_CACHE_KEY = "towerCache";

export const recordKey = (id: string) => `project:${id}`;
export const workKey = (id: string) => `unsaved:${id}`;

export const revisionKeys = (id: string, revision: string) => ({
  details: `revision:${id}:${revision}:details`,
  sectors: `revision:${id}:${revision}:sectors`,
  markers: `revision:${id}:${revision}:markers`,
  footprints: `revision:${id}:${revision}:footprints`,
});

export const workPartKey = (id: string, revision: string, field: string) =>
  `${workKey(id)}:${revision}:${field}`;

// Each gives the project that a key of its kind belongs to, and nothing for any other key.
export const idOfRecordKey = (key: string) => /^project:(.*)/.exec(key)?.[1];
export const idOfWorkKey = (key: string) => /^unsaved:([^:]*)$/.exec(key)?.[1];
export const idOfPartKey = (key: string) =>
  /^(?:revision|unsaved):([^:]*):/.exec(key)?.[1];
