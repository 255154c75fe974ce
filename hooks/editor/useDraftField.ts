import { useState } from "react";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import type { FieldKey } from "../../types/draft";
import { fieldText } from "../../utils/editing/draftFields";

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

  return {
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
