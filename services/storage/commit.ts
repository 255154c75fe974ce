import AsyncStorage from "@react-native-async-storage/async-storage";
import { difference, groupBy, uniq } from "es-toolkit";
import type { Entry } from "../../utils/storage/parts";
import { decodeRecord } from "../../utils/storage/storedFormat";
import {
  idOfPartKey,
  recordKey,
  workKey,
} from "../../utils/storage/storedKeys";
import { decodeWorkRecord } from "../../utils/storage/workFormat";
import { readValues } from "./readValues";

/** On iOS a failed write shows in memory before it reaches the disk, where the older record still needs these parts. */
let neededOnDisk: string[] = [];

/** A write that succeeds takes every earlier one to the disk. */
const onFlushed = () => (neededOnDisk = []);

/** The parts that a project's two records name. Null if either cannot be read, since it may name any. */
export async function namedParts(id: string) {
  const named: string[] = [];
  for (const [key, text] of await readValues([recordKey(id), workKey(id)])) {
    const decode = key === workKey(id) ? decodeWorkRecord : decodeRecord;
    const record = decode(id, text);
    if (!record || "reason" in record) return null;
    named.push(...Object.values(record.partKeys));
  }
  return named;
}

/** Removes those of these parts that no record names. What fails to go is found by the next listing. */
export async function removeOrphans(keys: string[]) {
  const byProject = groupBy(uniq(keys), (key) => idOfPartKey(key) ?? "");
  for (const [id, parts] of Object.entries(byProject)) {
    const named = id ? await namedParts(id) : null;
    const orphans = named ? difference(parts, [...named, ...neededOnDisk]) : [];
    if (orphans.length > 0)
      await AsyncStorage.multiRemove(orphans).catch(() => {});
  }
}

/**
 * Writes new parts, then the record that names them (null removes it), then removes what is left over.
 * The record is one small write, so a failure or a kill leaves one whole version.
 */
export async function commit(
  id: string,
  [key, record]: [key: string, value: string | null],
  parts: Entry[] = [],
) {
  const before = (await namedParts(id)) ?? [];
  const touched = [...before, ...parts.map(([key]) => key), ...neededOnDisk];
  try {
    if (parts.length > 0) await AsyncStorage.multiSet(parts).then(onFlushed);
    if (record === null) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, record).then(onFlushed);
  } catch (error) {
    neededOnDisk.push(...difference(before, (await namedParts(id)) ?? []));
    throw error;
  } finally {
    await removeOrphans(touched);
  }
}
