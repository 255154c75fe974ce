import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Project, ProjectSummary, Site } from "../../types/project";
import { checkedSite } from "../../utils/storage/checkedSite";
import { newId } from "../../utils/newId";
import {
  decodeProject,
  decodeRecord,
  encodeProject,
  type UnreadableProject,
} from "../../utils/storage/storedFormat";
import {
  idOfPartKey,
  idOfWorkKey,
  recordKey,
  revisionKeys,
  workKey,
} from "../../utils/storage/storedKeys";
import { currentCatalogue, forgetCatalogue, surveyStore } from "./catalogue";
import { inTurn } from "./inTurn";
import { readValues } from "./readValues";

export type { UnreadableProject };

export interface ProjectList {
  projects: ProjectSummary[];
  unreadable: UnreadableProject[];
}

interface Stored {
  project: Project;
  revision: string;
}

const WHY_UNREADABLE = {
  damaged: "This project's data is damaged. It has been left as it is.",
  newer:
    "This project was saved by a newer version. Update the app to open it.",
};

async function readStored(id: string): Promise<Stored | null> {
  const text = (await readValues([recordKey(id)])).get(recordKey(id));
  if (text === undefined) return null;
  const record = decodeRecord(id, text);
  if ("reason" in record) throw new Error(WHY_UNREADABLE[record.reason]);
  const { revision } = record;
  const parts = await readValues(revisionKeys(id, revision));
  const project = decodeProject(record, parts);
  if ("reason" in project) throw new Error(WHY_UNREADABLE[project.reason]);
  return { project, revision };
}

async function readExisting(id: string) {
  const stored = await readStored(id);
  if (!stored) throw new Error("This project no longer exists.");
  return stored;
}

/** A write that failed on iOS may still reach the disk, so nothing is undone after one. */
async function commit(write: () => Promise<void>, problem: string) {
  try {
    await write();
  } catch (cause) {
    forgetCatalogue();
    throw new Error(problem, { cause });
  }
}

/** The commit before it stands either way, and the next survey finds what is left. */
async function sweep(keys: string[]) {
  if (keys.length > 0)
    await AsyncStorage.multiRemove(keys).catch(forgetCatalogue);
}

async function store(id: string, site: Site, previous: Stored | null) {
  const catalogue = await currentCatalogue();
  const now = new Date().toISOString();
  const project: Project = {
    ...site,
    id,
    name: catalogue.names.uniqueFor(id, site.name),
    createdAt: previous?.project.createdAt ?? now,
    updatedAt: now,
  };
  const { record, parts } = encodeProject(project, newId());
  await commit(async () => {
    await AsyncStorage.multiSet(parts);
    await AsyncStorage.setItem(...record);
  }, "The phone could not store the project. Free some space and try again.");
  catalogue.names.give(id, project.name);
  // Only now are the records on disk surely those that the leftovers were judged by.
  await sweep([
    ...catalogue.leftovers.splice(0),
    ...(previous ? revisionKeys(id, previous.revision) : []),
  ]);
  return project;
}

const readyToStore = (site: Site, name = site.name) =>
  checkedSite({ ...site, name: name.trim() });

// ISO times sort as plain text, and localeCompare is slow on Hermes.
const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);

/** Newest first. Reads project records only, so damage to a revision shows on opening. */
export const listProjects = (): Promise<ProjectList> =>
  inTurn(async () => {
    const list: ProjectList = { projects: [], unreadable: [] };
    for (const record of (await surveyStore()).records) {
      if ("reason" in record) {
        list.unreadable.push(record);
      } else {
        const { id, name, centre, updatedAt } = record;
        list.projects.push({ id, name, centre, updatedAt });
      }
    }
    list.projects.sort(
      (a, b) => descending(a.updatedAt, b.updatedAt) || descending(a.id, b.id),
    );
    list.unreadable.sort((a, b) => descending(a.id, b.id));
    return list;
  });

/** Null when there is no such project. Rejects when it is damaged or from a newer version. */
export const openProject = (id: string): Promise<Project | null> =>
  inTurn(async () => (await readStored(id))?.project ?? null);

/** Creates or updates. The result holds the name as stored, which may have gained a suffix. */
export async function saveProject(id: string, site: Site): Promise<Project> {
  const checked = readyToStore(site);
  return inTurn(async () => store(id, checked, await readStored(id)));
}

export const renameProject = (id: string, name: string): Promise<Project> =>
  inTurn(async () => {
    const stored = await readExisting(id);
    return store(id, readyToStore(stored.project, name), stored);
  });

const withNewId = <Item>(item: Item) => ({ ...item, id: newId() });

export const duplicateProject = (id: string): Promise<Project> =>
  inTurn(async () => {
    const { project } = await readExisting(id);
    const markers = project.markers.map(withNewId);
    const footprints = project.footprints.map(withNewId);
    return store(newId(), { ...project, markers, footprints }, null);
  });

/** Removes a project and its unsaved work, whether or not they can be read. */
export const deleteProject = (id: string): Promise<void> =>
  inTurn(async () => {
    const catalogue = await currentCatalogue();
    const keys = await AsyncStorage.getAllKeys();
    await commit(async () => {
      // First, so that changes never outlive the project that they change.
      if (keys.includes(workKey(id)))
        await AsyncStorage.removeItem(workKey(id));
      await AsyncStorage.removeItem(recordKey(id));
    }, "The phone could not delete the project. Try again.");
    catalogue.names.release(id);
    await sweep(
      keys.filter((key) => (idOfPartKey(key) ?? idOfWorkKey(key)) === id),
    );
  });
