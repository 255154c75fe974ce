import { createContext, use, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import type { Draft } from "../types/draft";
import { draftOf, type EditorState, type OpenedProject } from "./editorState";
import { createEditor, type Editor } from "./editorStore";

const EditorContext = createContext<Editor | null>(null);

/** Holds the only copy of an open project, for the map and every screen pushed over it. */
export function EditorProvider({
  opened,
  children,
}: {
  opened: OpenedProject;
  children: ReactNode;
}) {
  const [editor] = useState(() => createEditor(opened));
  return <EditorContext value={editor}>{children}</EditorContext>;
}

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error("useEditor needs an EditorProvider");
  return editor;
}

/** Redraws only when the selected part changes. */
export const useEditorState = <Part,>(select: (state: EditorState) => Part) =>
  useStore(useEditor().store, select);

export const useDraft = <Part,>(select: (draft: Draft) => Part) =>
  useEditorState((state) => select(draftOf(state)));
