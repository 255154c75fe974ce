import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Project, ProjectSummary, Site } from "../../types/project";
import { newId } from "../../utils/newId";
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
import { commit, removeOrphans } from "./commit";
import { inTurn } from "./inTurn";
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

async function store(id: string, site: Site, createdAt?: string) {
  const { names } = await currentCatalogue();
  const now = new Date().toISOString();
  const project = parseProject({
    ...site,
    id,
    name: names.uniqueFor(id, site.name),
    createdAt: createdAt ?? now,
    updatedAt: now,
  });
  const { record, parts } = encodeProject(project, newId());
  await commit(id, record, parts).catch(
    failWith(
      "The phone could not store the project. Free some space and try again.",
    ),
  );
  names.give(id, project.name);
  return project;
}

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

/** Removes a project and its unsaved work, whether or not they can be read. */
export const deleteProject = (id: string): Promise<void> =>
  inTurn(async () => {
    const { names } = await currentCatalogue();
    const keys = await AsyncStorage.getAllKeys();
    // Work goes first, so that changes never outlive the project that they change.
    for (const key of [workKey(id), recordKey(id)])
      if (keys.includes(key))
        await commit(id, [key, null]).catch(
          failWith("The phone could not delete the project. Try again."),
        );
    names.release(id);
    const left = await AsyncStorage.getAllKeys();
    await removeOrphans(left.filter((key) => idOfPartKey(key) === id));
  });
