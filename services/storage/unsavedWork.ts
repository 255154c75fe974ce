import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Draft } from "../../types/draft";
import { newId } from "../../utils/newId";
import type { Entry } from "../../utils/storage/parts";
import {
  idOfWorkKey,
  workKey,
  workPartKey,
} from "../../utils/storage/storedKeys";
import {
  decodeChanges,
  decodeWorkRecord,
  DRAFT_FIELDS,
  encodeWorkPart,
  encodeWorkRecord,
} from "../../utils/storage/workFormat";
import { commit } from "./commit";
import { inTurn } from "./inTurn";
import { makingRoom } from "./makeRoom";
import { readValue, readValues } from "./readValues";

const readRecord = async (id: string) =>
  decodeWorkRecord(id, await readValue(workKey(id)));

/** The fields that differ from the saved project, or from a blank one. Null if there are none, or they cannot be read. */
export const loadUnsavedWork = (id: string) =>
  inTurn(async () => {
    const record = await readRecord(id);
    if (!record) return null;
    const values = await readValues(Object.values(record.partKeys));
    const changes = decodeChanges(record, values);
    return changes && { editedAt: record.editedAt, changes };
  });

/** The projects that have unsaved work, readable or not. */
export const listUnsavedWork = (): Promise<string[]> =>
  inTurn(async () =>
    (await AsyncStorage.getAllKeys()).flatMap((key) => idOfWorkKey(key) ?? []),
  );

export const discardUnsavedWork = (id: string): Promise<void> =>
  inTurn(() => commit(id, [workKey(id), null]));

/** Gives the function that stores one open project's changes, or clears them when there are none. */
export function unsavedWorkWriter(id: string) {
  const written = new Map<string, { value: unknown; revision: string }>();

  return (saved: Draft, draft: Draft): Promise<void> =>
    inTurn(async () => {
      // By identity, which an edit keeps for all that it leaves alone.
      const changed = DRAFT_FIELDS.filter((key) => draft[key] !== saved[key]);
      if (changed.length === 0) return commit(id, [workKey(id), null]);

      const stored = (await readRecord(id))?.revisions;
      const parts: Entry[] = [];
      const revisions: Record<string, string> = {};
      for (const field of changed) {
        const value = draft[field];
        let part = written.get(field);
        if (part?.value !== value || part.revision !== stored?.[field]) {
          part = { value, revision: newId() };
          written.set(field, part);
          const key = workPartKey(id, part.revision, field);
          parts.push([key, encodeWorkPart(draft, field)]);
        }
        revisions[field] = part.revision;
      }
      const record = encodeWorkRecord(revisions, new Date().toISOString());
      await makingRoom(() => commit(id, [workKey(id), record], parts));
    });
}
