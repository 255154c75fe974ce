import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  decodeRecord,
  type ProjectRecord,
  type UnreadableProject,
} from "../../utils/project/storedFormat";
import {
  idOfPartKey,
  idOfRecordKey,
  revisionKeys,
} from "../../utils/project/storedKeys";
import { TakenNames } from "../../utils/project/uniqueName";
import { readValues } from "./readValues";

type AnyRecord = ProjectRecord | UnreadableProject;

/** What a save must know of the other projects, kept in memory so that it reads none of them. */
export interface Catalogue {
  names: TakenNames;
  /** Keys of revisions that no record names. */
  leftovers: string[];
}

let remembered: Catalogue | null = null;

function findLeftovers(keys: string[], records: AnyRecord[]) {
  const unclaimed = new Set(keys);
  // Any revision of a project that cannot be read may be the one that could restore it.
  const untouchable = new Set<string>();
  for (const record of records) {
    const isWhole =
      "revision" in record &&
      revisionKeys(record.id, record.revision).every((key) =>
        unclaimed.delete(key),
      );
    if (!isWhole) untouchable.add(record.id);
  }
  return [...unclaimed].filter((key) => {
    const id = idOfPartKey(key);
    return id !== null && !untouchable.has(id);
  });
}

/** Reads every project record, and renews the catalogue from them. */
export async function surveyStore() {
  const keys = [...(await AsyncStorage.getAllKeys())];
  const values = await readValues(
    keys.filter((key) => idOfRecordKey(key) !== null),
  );
  const records: AnyRecord[] = [];
  const names = new TakenNames();
  values.forEach((text, key) => {
    const record = decodeRecord(idOfRecordKey(key) ?? "", text);
    records.push(record);
    if (record.name !== null) names.give(record.id, record.name);
  });
  const catalogue = { names, leftovers: findLeftovers(keys, records) };
  remembered = catalogue;
  return { records, catalogue };
}

export const currentCatalogue = async (): Promise<Catalogue> =>
  remembered ?? (await surveyStore()).catalogue;

/** For when the store may hold something else than was thought. */
export function forgetCatalogue() {
  remembered = null;
}
