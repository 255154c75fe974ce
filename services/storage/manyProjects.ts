import AsyncStorage from "@react-native-async-storage/async-storage";
import { partition, uniqBy } from "es-toolkit";
import type { Project } from "../../types/project";
import { inBatches, stageOf, type Progress } from "../../utils/inBatches";
import { newId } from "../../utils/newId";
import {
  decodeProject,
  type ProjectRecord,
} from "../../utils/storage/storedFormat";
import {
  idOfPartKey,
  idOfRecordKey,
  idOfWorkKey,
} from "../../utils/storage/storedKeys";
import { originalName } from "../../utils/storage/uniqueName";
import { forgetCatalogue, surveyStore } from "./catalogue";
import { commitNew } from "./commit";
import { inTurn } from "./inTurn";
import { readValues } from "./readValues";

const readProjects = (records: ProjectRecord[], progress: Progress) =>
  inBatches(records, progress, async (batch) => {
    const keys = batch.flatMap(({ partKeys }) => Object.values(partKeys));
    const parts = await readValues(keys);
    return batch.map((record) => decodeProject(record, parts));
  });

/** Every project as last saved, newest first, and those that cannot be read. */
export const readAllProjects = (progress: Progress = {}) =>
  inTurn(async () => {
    const { records } = await surveyStore();
    const readable = records
      .filter((record) => "saveOrder" in record)
      .sort((a, b) => b.saveOrder - a.saveOrder);
    const read = await readProjects(readable, progress);
    return {
      projects: read.filter((project) => "sectors" in project),
      unreadable: [...records, ...read].filter((each) => "reason" in each),
    };
  });

/** Equal for a project and what an import made of it, which may have another id and a suffix. */
const contentOf = (project: Project) =>
  JSON.stringify({
    ...project,
    id: null,
    updatedAt: null,
    name: originalName(project.name),
    // The schema puts every other object's fields in order.
    footprints: project.footprints.map((footprint) => ({
      ...footprint,
      corners: footprint.corners.map(({ lat, lon }) => [lat, lon]),
    })),
  });

/** Those of the incoming projects that are not stored. A stored one stands for one of them at most. */
async function notYetStored(
  incoming: Project[],
  records: ProjectRecord[],
  progress: Progress,
) {
  const times = new Set(incoming.map(({ createdAt }) => createdAt));
  const alike = records.filter(({ createdAt }) => times.has(createdAt));
  const stored = await readProjects(alike, stageOf(progress, 0, 3));
  const describe = (projects: Project[], stage: number) =>
    inBatches(projects, stageOf(progress, stage, 3), (batch) =>
      batch.map((project) => ({ project, content: contentOf(project) })),
    );

  const counts = new Map<string, number>();
  const readable = stored.filter((project) => "sectors" in project);
  for (const { content } of await describe(readable, 1))
    counts.set(content, (counts.get(content) ?? 0) + 1);

  // Two files that are picked together may hold the same project.
  const distinct = uniqBy(
    await describe(incoming, 2),
    ({ project, content }) => project.id + content,
  );
  return distinct.flatMap(({ project, content }) => {
    const count = counts.get(content) ?? 0;
    counts.set(content, count - 1);
    return count > 0 ? [] : [project];
  });
}

/** Each keeps its id unless anything is stored under it, even unsaved work. */
async function withFreeIds(projects: Project[]) {
  const taken = new Set(
    (await AsyncStorage.getAllKeys()).map(
      (key) => idOfRecordKey(key) ?? idOfWorkKey(key) ?? idOfPartKey(key),
    ),
  );
  return projects.map((project) => {
    const id = taken.has(project.id) ? newId() : project.id;
    taken.add(id);
    return { ...project, id };
  });
}

/** Adds all the projects that are not here yet, or none, and gives them as stored. Changes no other. */
export const addProjects = (incoming: Project[], progress: Progress = {}) =>
  inTurn(async () => {
    const { records, catalogue } = await surveyStore();
    // The names given below are not stored yet.
    forgetCatalogue();
    const readable = records.filter((record) => "saveOrder" in record);
    const added = await withFreeIds(
      await notYetStored(incoming, readable, stageOf(progress, 0, 2)),
    );
    const { names } = catalogue;
    // Free names go first, so that no suffix takes one of them.
    const inOrder = partition(added, ({ id, name }) =>
      names.isFreeFor(id, name),
    ).flat();
    for (const project of inOrder) {
      project.name = names.uniqueFor(project.id, project.name);
      names.give(project.id, project.name);
    }
    await commitNew(added, stageOf(progress, 1, 2));
    return added;
  });
