import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Draft } from "../../types/draft";
import { newId } from "../../utils/newId";
import type { Entry } from "../../utils/storage/storedFormat";
import {
  idOfWorkKey,
  workKey,
  workPartKey,
} from "../../utils/storage/storedKeys";
import {
  changedFields,
  decodeWorkPart,
  decodeWorkRecord,
  encodeWorkPart,
  encodeWorkRecord,
  type DraftKey,
  type WorkRecord,
} from "../../utils/storage/workFormat";
import { inTurn } from "./inTurn";
import { readValues } from "./readValues";

export interface UnsavedWork {
  editedAt: string;
  /** The fields that differ from the saved project, or from a blank one. */
  changes: Partial<Draft>;
}

const partKeysOf = (id: string, revisions: WorkRecord["revisions"]) =>
  revisions.map(([field, revision]) => workPartKey(id, revision, field));

async function readRecord(id: string) {
  const text = (await readValues([workKey(id)])).get(workKey(id));
  return text === undefined ? null : decodeWorkRecord(text);
}

/** What fails to go is found by the next listing. */
async function sweep(keys: string[]) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(() => {});
}

/** Null if there is none, or if it cannot be read. */
export const loadUnsavedWork = (id: string): Promise<UnsavedWork | null> =>
  inTurn(async () => {
    const record = await readRecord(id);
    if (!record) return null;
    const parts = await readValues(partKeysOf(id, record.revisions));
    try {
      const changes = record.revisions.map(([field, revision]) => [
        field,
        decodeWorkPart(
          field,
          parts.get(workPartKey(id, revision, field)) ?? "",
        ),
      ]);
      return {
        editedAt: record.editedAt,
        changes: Object.fromEntries(changes),
      };
    } catch {
      return null;
    }
  });

/** The projects that have unsaved work, readable or not. Removes the parts that no record names. */
export const listUnsavedWork = (): Promise<string[]> =>
  inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter(idOfWorkKey);
    const ids = [...new Set(keys.map((key) => idOfWorkKey(key) ?? ""))];
    const recorded = ids.filter((id) => keys.includes(workKey(id)));
    const wanted = new Set(recorded.map(workKey));
    for (const id of recorded) {
      const record = await readRecord(id);
      const parts = record
        ? partKeysOf(id, record.revisions)
        : keys.filter((key) => idOfWorkKey(key) === id);
      for (const key of parts) wanted.add(key);
    }
    await sweep(keys.filter((key) => !wanted.has(key)));
    return recorded;
  });

export const discardUnsavedWork = (id: string): Promise<void> =>
  inTurn(async () => {
    await AsyncStorage.removeItem(workKey(id));
    const keys = await AsyncStorage.getAllKeys();
    await sweep(keys.filter((key) => idOfWorkKey(key) === id));
  });

/**
 * Gives the function that stores one open project's changes, or clears them when there are none.
 * Like a save, it writes new parts and then the record that names them, so a kill leaves one whole version.
 */
export function unsavedWorkWriter(id: string) {
  let written: { draft: Draft; revisions: Map<DraftKey, string> } | undefined;
  /** Every part that a record on disk may name. */
  let known: string[] | undefined;

  return (saved: Draft, draft: Draft): Promise<void> =>
    inTurn(async () => {
      known ??= partKeysOf(id, (await readRecord(id))?.revisions ?? []);
      const fresh: Entry[] = [];
      const revisions: WorkRecord["revisions"] = [];
      for (const field of changedFields(saved, draft)) {
        let revision =
          written?.draft[field] === draft[field] &&
          written.revisions.get(field);
        if (!revision) {
          revision = newId();
          fresh.push([
            workPartKey(id, revision, field),
            encodeWorkPart(draft, field),
          ]);
        }
        revisions.push([field, revision]);
      }
      known.push(...fresh.map(([key]) => key));

      if (fresh.length > 0) await AsyncStorage.multiSet(fresh);
      const editedAt = new Date().toISOString();
      await (revisions.length > 0
        ? AsyncStorage.setItem(
            workKey(id),
            encodeWorkRecord({ editedAt, revisions }),
          )
        : AsyncStorage.removeItem(workKey(id)));

      const named = partKeysOf(id, revisions);
      await sweep(known.filter((key) => !named.includes(key)));
      known = named;
      written = { draft, revisions: new Map(revisions) };
    });
}
