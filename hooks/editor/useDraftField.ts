import { useEffect, useRef, useState } from "react";
import type { TextInputInstance } from "react-native";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import type { FieldKey } from "../../types/draft";
import { fieldText } from "../../utils/editing/draftFields";

/** A field cannot take the focus while its screen slides in, or a dialog lies over it. */
const SCREEN_CHANGE_MS = 500;

/** Joins a text input to one field of the draft. What is typed in one visit is one undo step. */
export function useDraftField(field: FieldKey) {
  const editor = useEditor();
  const { units } = useSettings().settings;
  const tidy = useDraft((draft) => fieldText(draft, field, units));
  const problem = useDraft((draft) => draft.invalid[field]?.problem);
  // Half-typed text stays as it is, until something else changes the value that it stands for.
  const [typed, setTyped] = useState<{ text: string; tidy: string } | null>(
    null,
  );
  if (typed && typed.tidy !== tidy) setTyped(null);

  const ref = useRef<TextInputInstance>(null);
  const isWanted = useEditorState((state) => state.wantedField === field);
  useEffect(() => {
    if (!isWanted) return undefined;
    const timer = setTimeout(() => {
      ref.current?.focus();
      editor.focusField(null);
    }, SCREEN_CHANGE_MS);
    return () => clearTimeout(timer);
  }, [editor, isWanted]);

  return {
    ref,
    problem,
    value: typed?.text ?? tidy,
    onChangeText(text: string) {
      editor.edit({ type: "enterText", field, text, units }, field);
      setTyped({ text, tidy: fieldText(editor.draft(), field, units) });
    },
    onBlur() {
      setTyped(null);
      editor.closeStep();
    },
  };
}
