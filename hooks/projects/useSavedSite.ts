import { skipToken, useQuery } from "@tanstack/react-query";
import { openProject } from "../../services/storage/projects";
import type { ProjectSummary } from "../../types/project";

/** A project as last saved. It is cached apart from the editor's copy, which must be read afresh. */
export const useSavedSite = (project: ProjectSummary | undefined) =>
  useQuery({
    queryKey: ["savedSite", project],
    queryFn: project ? () => openProject(project.id) : skipToken,
    gcTime: 0,
    staleTime: Infinity,
  });
