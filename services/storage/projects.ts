import AsyncStorage from "@react-native-async-storage/async-storage";
import { partition } from "es-toolkit";
import type { Project, ProjectSummary, Site } from "../../types/project";
import { newId } from "../../utils/newId";
import type { Entry } from "../../utils/storage/parts";
import {
  decodeProject,
  decodeRecord,
  encodeProject,
  parseProject,
  type UnreadableProject,
} from "../../utils/storage/storedFormat";
import {
  idOfPartKey,
  recordKey,
  workKey,
} from "../../utils/storage/storedKeys";
import { currentCatalogue, forgetCatalogue, surveyStore } from "./catalogue";
import { commit, namedParts, removeOrphans } from "./commit";
import { inTurn } from "./inTurn";
import { makingRoom } from "./makeRoom";
import { readValue, readValues } from "./readValues";

export type { UnreadableProject };

export interface ProjectList {
  projects: ProjectSummary[];
  unreadable: UnreadableProject[];
}

const WHY_UNREADABLE = {
  damaged: "This project's data is damaged. It has been left as it is.",
  newer:
    "This project was saved by a newer version. Update the app to open it.",
};

async function readProject(id: string): Promise<Project | null> {
  const text = await readValue(recordKey(id));
  if (text === undefined) return null;
  const record = decodeRecord(id, text);
  if ("reason" in record) throw new Error(WHY_UNREADABLE[record.reason]);
  const parts = await readValues(Object.values(record.partKeys));
  const project = decodeProject(record, parts);
  if ("reason" in project) throw new Error(WHY_UNREADABLE[project.reason]);
  return project;
}

async function readExisting(id: string) {
  const project = await readProject(id);
  if (!project) throw new Error("This project no longer exists.");
  return project;
}

const failWith = (problem: string) => (cause: unknown) => {
  forgetCatalogue();
  throw new Error(problem, { cause });
};

const NO_ROOM =
  "The phone could not store the project. Free some space and try again.";

/** A shorter part costs less to write again than to name. */
const MIN_REUSED_LENGTH = 200;

async function storedPartsByText(id: string) {
  const parts = await readValues((await namedParts(id)) ?? []);
  return new Map(
    [...parts]
      .filter(([, text]) => text.length >= MIN_REUSED_LENGTH)
      .map(([key, text]) => [text, key]),
  );
}

async function store(id: string, site: Site, createdAt?: string) {
  const { names, lastSaveOrder } = await currentCatalogue();
  const saveOrder = Math.max(Date.now(), lastSaveOrder + 1);
  const now = new Date().toISOString();
  const project = parseProject({
    ...site,
    id,
    name: names.uniqueFor(id, site.name),
    createdAt: createdAt ?? now,
    updatedAt: now,
  });
  const { record, parts } = encodeProject(project, newId(), saveOrder);
  // The unsaved copy cannot be removed to make room, but the save can take over its parts.
  async function commitWithStoredParts() {
    const stored = await storedPartsByText(id);
    const lean = encodeProject(project, newId(), saveOrder, stored);
    await commit(id, lean.record, lean.parts);
  }
  await commit(id, record, parts)
    .catch(() => makingRoom(commitWithStoredParts))
    .catch(failWith(NO_ROOM));
  const catalogue = await currentCatalogue();
  catalogue.names.give(id, project.name);
  catalogue.lastSaveOrder = saveOrder;
  return project;
}

// localeCompare is slow on Hermes.
const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? 1 : -1);

/** Last saved first. Reads project records only, so damage to a part shows on opening. */
export const listProjects = (): Promise<ProjectList> =>
  inTurn(async () => {
    const { records } = await surveyStore();
    return {
      projects: records
        .filter((record) => "saveOrder" in record)
        .sort((a, b) => b.saveOrder - a.saveOrder || byId(a, b))
        .map(({ id, name, centre, updatedAt }) => ({
          id,
          name,
          centre,
          updatedAt,
        })),
      unreadable: records.filter((record) => "reason" in record).sort(byId),
    };
  });

/** Null when there is no such project. Rejects when it is damaged or from a newer version. */
export const openProject = (id: string): Promise<Project | null> =>
  inTurn(() => readProject(id));

/** Creates or updates. The result holds the name as stored, which may have gained a suffix. */
export const saveProject = (id: string, site: Site): Promise<Project> =>
  inTurn(async () => store(id, site, (await readProject(id))?.createdAt));

export const renameProject = (id: string, name: string): Promise<Project> =>
  inTurn(async () => {
    const project = await readExisting(id);
    return store(id, { ...project, name }, project.createdAt);
  });

const withNewId = <Item>(item: Item) => ({ ...item, id: newId() });

export const duplicateProject = (id: string): Promise<Project> =>
  inTurn(async () => {
    const project = await readExisting(id);
    const markers = project.markers.map(withNewId);
    const footprints = project.footprints.map(withNewId);
    return store(newId(), { ...project, markers, footprints });
  });

/** Removes a project and its unsaved work, readable or not. Gives what `undeleteProject` needs. */
export const deleteProject = (id: string): Promise<Entry[]> =>
  inTurn(async () => {
    const { names } = await currentCatalogue();
    const keys = await AsyncStorage.getAllKeys();
    const parts = keys.filter((key) => idOfPartKey(key) === id);
    const removed = await readValues([...parts, recordKey(id), workKey(id)]);
    // Work goes first, so that changes never outlive the project that they change.
    for (const key of [workKey(id), recordKey(id)])
      if (removed.has(key))
        await commit(id, [key, null]).catch(
          failWith("The phone could not delete the project. Try again."),
        );
    names.release(id);
    await removeOrphans(parts);
    return [...removed];
  });

/** Puts back exactly what a delete removed. */
export const undeleteProject = (removed: Entry[]): Promise<void> =>
  inTurn(async () => {
    const [parts, records] = partition(removed, ([key]) => !!idOfPartKey(key));
    await makingRoom(async () => {
      if (parts.length > 0) await AsyncStorage.multiSet(parts);
      await AsyncStorage.multiSet(records);
    }).catch(failWith(NO_ROOM));
    forgetCatalogue();
  });
