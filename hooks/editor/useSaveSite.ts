import { useEditor } from "../../providers/EditorProvider";
import {
  draftOf,
  hasUnsavedChanges,
  type EditorState,
} from "../../providers/editorState";
import { toasts } from "../../services/toasts";
import { firstProblem } from "../../utils/editing/draftFields";
import { useSaveProject } from "../projects/useProjects";
import { useLeadTo } from "./useLeadTo";

export type SaveOutcome = "saved" | "needsName" | "notSaved";

/** Saves the draft, or says what stands in the way. The draft is kept whatever happens. */
export function useSaveSite() {
  const editor = useEditor();
  const { mutateAsync: write } = useSaveProject(
    editor.store.getState().projectId,
  );

  const leadTo = useLeadTo();

  function refuse(
    reason: string,
    stillHolds: (state: EditorState) => boolean,
  ): SaveOutcome {
    editor.keepToastWhile(toasts.warn(`Not saved. ${reason}`), stillHolds);
    return "notSaved";
  }

  return async (givenName?: string): Promise<SaveOutcome> => {
    const draft = editor.draft();
    if (draft.outline.length > 0) {
      leadTo.map();
      return refuse(
        "Close the unfinished footprint first, or discard it with Done",
        (state) => draftOf(state).outline.length > 0,
      );
    }
    const problem = firstProblem(draft);
    if (problem) {
      leadTo.field(problem.key);
      return refuse(
        problem.message,
        (state) => problem.key in draftOf(state).invalid,
      );
    }
    if (!draft.centre) {
      leadTo.map({ kind: "placeTower" });
      return refuse(
        "Tap the map to set the tower centre first",
        (state) => !draftOf(state).centre,
      );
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
        hasUnsavedChanges,
      );
    }
  };
}
