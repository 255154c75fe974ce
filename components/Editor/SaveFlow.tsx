import { usePreventRemove } from "expo-router";
import { createContext, use, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useChangeToasts } from "../../hooks/editor/useChangeToasts";
import { useSaveSite } from "../../hooks/editor/useSaveSite";
import { useWorkBackup } from "../../hooks/editor/useWorkBackup";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { hasUnsavedChanges } from "../../providers/editorState";
import { NameDialog } from "../Projects/NameDialog";
import { Dialog } from "../ui/Dialog";
import { LockQuestion } from "./LockQuestion";

/** `leave` carries on with the navigation that unsaved changes held back. */
type Question =
  | { kind: "leave"; leave: () => void }
  | { kind: "name"; leave: (() => void) | undefined };

const SaveContext = createContext<() => void>(() => {});

export const useSave = () => use(SaveContext);

/** Asks what saving and leaving need to know: a name, and whether to keep unsaved changes. */
export function SaveFlow({ children }: { children: ReactNode }) {
  const editor = useEditor();
  const saveSite = useSaveSite();
  const backUp = useWorkBackup();
  const [question, setQuestion] = useState<Question | null>(null);
  const dismiss = () => setQuestion(null);

  usePreventRemove(useEditorState(hasUnsavedChanges), ({ repeat }) => {
    Keyboard.dismiss();
    setQuestion({ kind: "leave", leave: repeat });
  });
  useChangeToasts();

  async function save(leave?: () => void, name?: string) {
    Keyboard.dismiss();
    // A kill just after the save must not leave older changes to be offered over it.
    backUp();
    const outcome = await saveSite(name);
    if (outcome === "needsName") return setQuestion({ kind: "name", leave });
    // After a failed write the name dialog stays, with what was typed.
    if (outcome === "saved" || name === undefined) dismiss();
    if (outcome === "saved") leave?.();
  }

  function discard(leave: () => void) {
    dismiss();
    editor.discard();
    leave();
  }

  return (
    <SaveContext value={() => void save()}>
      {children}
      <LockQuestion />
      {question?.kind === "name" && (
        <NameDialog
          title="Name this project"
          name=""
          onSubmit={(name) => save(question.leave, name)}
          onCancel={dismiss}
        />
      )}
      {question?.kind === "leave" && (
        <Dialog
          title="Unsaved changes"
          text="Save your changes before leaving?"
          onDismiss={dismiss}
          actions={[
            {
              label: "Discard",
              emphasis: "danger",
              onPress: () => discard(question.leave),
            },
            { label: "Keep editing", onPress: dismiss },
            {
              label: "Save",
              emphasis: "main",
              onPress: () => void save(question.leave),
            },
          ]}
        />
      )}
    </SaveContext>
  );
}
