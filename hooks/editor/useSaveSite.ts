import { useEditor } from "../../providers/EditorProvider";
import { toasts } from "../../services/toasts";
import { firstProblem, markerIdIn } from "../../utils/editing/draftFields";
import { useSaveProject } from "../projects/useProjects";

export type SaveOutcome = "saved" | "needsName" | "notSaved";

/** Saves the draft, or says what stands in the way. The draft is kept whatever happens. */
export function useSaveSite() {
  const editor = useEditor();
  const { mutateAsync: write } = useSaveProject(
    editor.store.getState().projectId,
  );

  function refuse(reason: string): SaveOutcome {
    toasts.warn(`Not saved. ${reason}`);
    return "notSaved";
  }

  return async (givenName?: string): Promise<SaveOutcome> => {
    const draft = editor.draft();
    const problem = firstProblem(draft);
    if (problem) {
      const id = markerIdIn(problem.key);
      if (id) editor.switchTool({ kind: "editMarker", id });
      return refuse(problem.message);
    }
    if (draft.outline.length > 0)
      return refuse(
        "Close the unfinished footprint first, or discard it with Done",
      );
    if (!draft.centre) {
      editor.switchTool({ kind: "placeTower" });
      return refuse("Tap the map to set the tower centre first");
    }
    const name = givenName ?? draft.name;
    if (!name) return "needsName";

    try {
      const project = await write({ ...draft, centre: draft.centre, name });
      editor.markSaved(draft, project.name);
      toasts.tell(
        project.name === name ? "Saved" : `Saved as “${project.name}”`,
      );
      return "saved";
    } catch (error) {
      return refuse(
        `Your changes are still here. ${error instanceof Error ? error.message : ""}`,
      );
    }
  };
}
