import AsyncStorage from "@react-native-async-storage/async-storage";
import { difference, groupBy, uniq } from "es-toolkit";
import type { Project } from "../../types/project";
import { FileProblem } from "../../utils/files/fileProblem";
import { inBatches, type Progress } from "../../utils/inBatches";
import { newId } from "../../utils/newId";
import type { Entry } from "../../utils/storage/parts";
import { decodeRecord, encodeProject } from "../../utils/storage/storedFormat";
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
export const onFlushed = () => (neededOnDisk = []);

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
  const unnamed: string[] = [];
  for (const [id, parts] of Object.entries(byProject)) {
    const named = id ? await namedParts(id) : null;
    if (named) unnamed.push(...difference(parts, named));
  }
  const orphans = difference(unnamed, neededOnDisk);
  if (orphans.length > 0)
    await AsyncStorage.multiRemove(orphans).catch(() => {});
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

const keysOf = (entries: Entry[]) => entries.map(([key]) => key);

/**
 * Commits many new projects as one: all their parts, then all their records in one write.
 * One commit each would show half an import after a kill, and iOS rewrites its whole index at every write.
 */
export async function commitNew(projects: Project[], progress: Progress) {
  const partKeys: string[] = [];
  let records: Entry[] = [];
  try {
    records = await inBatches(projects, progress, async (batch) => {
      const encoded = batch.map((project) => encodeProject(project, newId()));
      const parts = encoded.flatMap((project) => project.parts);
      partKeys.push(...keysOf(parts));
      await AsyncStorage.multiSet(parts).then(onFlushed);
      return encoded.map(({ record }) => record);
    });
    if (records.length > 0)
      await AsyncStorage.multiSet(records).then(onFlushed);
  } catch (cause) {
    if (records.length > 0)
      await AsyncStorage.multiRemove(keysOf(records)).catch(() => {
        neededOnDisk = neededOnDisk.concat(partKeys);
        throw new FileProblem(
          "The phone may have stored only some of the projects. Free some space, and import again to add the rest.",
        );
      });
    await removeOrphans(partKeys);
    if (progress.signal?.aborted) throw cause;
    throw new FileProblem(
      "The phone could not store the projects, so none was added. Free some space and try again.",
      { cause },
    );
  }
}
