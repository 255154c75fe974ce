import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { OpenedProject } from "../../providers/editorState";
import { useSettings } from "../../providers/SettingsProvider";
import {
  deleteProject,
  duplicateProject,
  listProjects,
  openProject,
  renameProject,
  saveProject,
  undeleteProject,
  type ProjectList,
} from "../../services/storage/projects";
import { loadUnsavedWork } from "../../services/storage/unsavedWork";
import type { Project, ProjectSummary, Site } from "../../types/project";
import { draftFrom, newDraft } from "../../utils/editing/newDraft";
import type { Entry } from "../../utils/storage/parts";

export const LIST_KEY = ["projects"];

interface CachedList extends ProjectList {
  /** The project that was saved, renamed or copied last, until the list next changes. */
  written?: ProjectSummary;
}

export const useProjectList = () =>
  useQuery<CachedList>({
    queryKey: LIST_KEY,
    queryFn: listProjects,
    staleTime: Infinity,
    // It compares by position, so it would copy every summary that a save moves down.
    structuralSharing: false,
  });

/** Reads a project afresh for the editor. An id that nothing is stored under starts a new one. */
export function useOpenedProject(projectId: string) {
  const { settings } = useSettings();
  return useQuery({
    queryKey: ["opened", projectId],
    gcTime: 0,
    staleTime: Infinity,
    async queryFn(): Promise<OpenedProject> {
      const project = await openProject(projectId);
      return {
        projectId,
        saved: project ? draftFrom(project) : newDraft(settings),
        recovered: (await loadUnsavedWork(projectId))?.changes,
      };
    },
  });
}

const without = (list: ProjectList, gone: string): ProjectList => ({
  projects: list.projects.filter(({ id }) => id !== gone),
  unreadable: list.unreadable.filter(({ id }) => id !== gone),
});

function withOnTop(
  list: ProjectList,
  { id, name, centre, updatedAt }: Project,
): CachedList {
  const { projects, unreadable } = without(list, id);
  const written = { id, name, centre, updatedAt };
  return { projects: [written, ...projects], unreadable, written };
}

/** Mirrors a write in the list, which is read again only after a failure, when the store may hold either version. */
function useListedWrite<Input, Result>(
  write: (input: Input) => Promise<Result>,
  mirror: (list: ProjectList, result: Result) => ProjectList,
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess: (result) =>
      void client.setQueryData<ProjectList>(
        LIST_KEY,
        (list) => list && mirror(list, result),
      ),
    onError: () => void client.invalidateQueries({ queryKey: LIST_KEY }),
  });
}

export const useSaveProject = (id: string) =>
  useListedWrite((site: Site) => saveProject(id, site), withOnTop);

export const useRenameProject = (id: string) =>
  useListedWrite((name: string) => renameProject(id, name), withOnTop);

export const useDuplicateProject = (id: string) =>
  useListedWrite<void, Project>(() => duplicateProject(id), withOnTop);

export const useDeleteProject = (id: string) =>
  useListedWrite<void, Entry[]>(
    () => deleteProject(id),
    (list) => without(list, id),
  );

export function useUndeleteProject() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: undeleteProject,
    onSettled: () => client.invalidateQueries({ queryKey: LIST_KEY }),
  });
}
