import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  decodeRecord,
  type ProjectRecord,
  type UnreadableProject,
} from "../../utils/storage/storedFormat";
import {
  idOfPartKey,
  idOfRecordKey,
  recordKey,
  revisionKeys,
} from "../../utils/storage/storedKeys";
import { TakenNames } from "../../utils/storage/uniqueName";
import { readValues } from "./readValues";

type AnyRecord = ProjectRecord | UnreadableProject;

/** What a save must know of the other projects, kept in memory so that it reads none of them. */
interface Catalogue {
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
  const ids = keys.map(idOfRecordKey).filter((id) => id !== null);
  const values = await readValues(ids.map(recordKey));
  const records = ids.map((id) =>
    decodeRecord(id, values.get(recordKey(id)) ?? ""),
  );
  const names = new TakenNames();
  for (const { id, name } of records) {
    if (name !== null) names.give(id, name);
  }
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
