import AsyncStorage from "@react-native-async-storage/async-storage";
import { decodeRecord } from "../../utils/storage/storedFormat";
import {
  idOfPartKey,
  idOfRecordKey,
  recordKey,
} from "../../utils/storage/storedKeys";
import { TakenNames } from "../../utils/storage/uniqueName";
import { removeOrphans } from "./commit";
import { readValues } from "./readValues";

/** What a save must know of the other projects, kept in memory so that it reads none of them. */
let remembered: { names: TakenNames; lastSaveOrder: number } | null = null;

/** Reads every project record, renews the catalogue, and removes what interrupted writes left. */
export async function surveyStore() {
  const keys = new Set(await AsyncStorage.getAllKeys());
  const ids = [...keys].flatMap((key) => idOfRecordKey(key) ?? []);
  const values = await readValues(ids.map(recordKey));
  const records = ids.map((id) =>
    decodeRecord(id, values.get(recordKey(id)) ?? ""),
  );
  const catalogue = { names: new TakenNames(), lastSaveOrder: 0 };
  // Any part of a project that cannot be read may be the one that could restore it.
  const damaged = new Set<string | undefined>();
  for (const record of records) {
    if (record.name !== null) catalogue.names.give(record.id, record.name);
    if ("saveOrder" in record)
      catalogue.lastSaveOrder = Math.max(
        catalogue.lastSaveOrder,
        record.saveOrder,
      );
    const isWhole =
      "partKeys" in record &&
      Object.values(record.partKeys).every((key) => keys.delete(key));
    if (!isWhole) damaged.add(record.id);
  }
  await removeOrphans(
    [...keys].filter((key) => !damaged.has(idOfPartKey(key))),
  );
  remembered = catalogue;
  return { records, catalogue };
}

export const currentCatalogue = async () =>
  remembered ?? (await surveyStore()).catalogue;

/** For when the store may hold something else than was thought. */
export function forgetCatalogue() {
  remembered = null;
}
