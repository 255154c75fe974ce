import { useMutation, useQuery } from "@tanstack/react-query";
import { openProject } from "../../services/storage/projects";
import {
  discardUnsavedWork,
  listUnsavedWork,
  loadUnsavedWork,
} from "../../services/storage/unsavedWork";
import { toasts } from "../../services/toasts";
import { shownName } from "../../utils/editing/shownName";

export interface RecoverableDraft {
  projectId: string;
  /** Empty for a site that has none yet. */
  name: string;
  /** Null if the work, or the project that it changes, cannot be read. */
  editedAt: string | null;
}

async function describeDraft(projectId: string): Promise<RecoverableDraft> {
  try {
    const project = await openProject(projectId);
    const work = await loadUnsavedWork(projectId);
    return {
      projectId,
      name: project?.name ?? shownName(work?.changes ?? {}),
      editedAt: work?.editedAt ?? null,
    };
  } catch {
    return { projectId, name: "", editedAt: null };
  }
}

/** The unsaved work that is in the store, read afresh at each mount. */
export function useRecoverableDrafts() {
  const { data: drafts = [], refetch } = useQuery({
    queryKey: ["unsaved work"],
    gcTime: 0,
    queryFn: async () =>
      Promise.all((await listUnsavedWork()).map(describeDraft)),
  });
  const { mutate: discard, isPending } = useMutation({
    mutationFn: discardUnsavedWork,
    onError: () => toasts.warn("The phone could not discard it. Try again."),
    onSettled: () => refetch(),
  });
  return { drafts, discard, isPending };
}
