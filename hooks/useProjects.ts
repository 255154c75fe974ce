import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { OpenedProject } from "../providers/editorStore";
import { useSettings } from "../providers/SettingsProvider";
import {
  listProjects,
  openProject,
  saveProject,
} from "../services/storage/projects";
import type { Site } from "../types/project";
import { draftFrom, newDraft } from "../utils/project/newDraft";

const LIST_KEY = ["projects"];

export const useProjectList = () =>
  useQuery({ queryKey: LIST_KEY, queryFn: listProjects, staleTime: Infinity });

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
      };
    },
  });
}

export function useSaveProject(projectId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (site: Site) => saveProject(projectId, site),
    onSuccess: () => void client.invalidateQueries({ queryKey: LIST_KEY }),
  });
}
