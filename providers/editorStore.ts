import { createStore } from "zustand";
import type { Draft } from "../types/draft";
import type { Mode, Offer } from "../types/editor";
import type { LatLon } from "../types/geo";
import type { DragPhase } from "../types/mapMessages";
import type { SectorLabel } from "../types/project";
import { applyEdit, type Edit } from "../utils/project/edits";
import {
  cancelStep,
  closeStep,
  record,
  redo,
  rewrite,
  startHistory,
  undo,
  type History,
} from "../utils/project/history";
import type { AimCell } from "../utils/project/sectorAim";

export interface OpenedProject {
  projectId: string;
  /** As stored, or blank for a new project. */
  saved: Draft;
}

export interface EditorState extends OpenedProject {
  history: History<Draft>;
  mode: Mode;
  offer: Offer | null;
  selectedSector: SectorLabel | null;
  /** Stops fingers on the map from moving the pin and the lines. */
  locked: boolean;
  pickingLayer: boolean;
  panelFolded: boolean;
  /** What an open keyboard belongs to. It outlasts a blur, which comes between one field and the next. */
  lastFocus: AimCell | "search" | "toolField" | null;
}

export const draftOf = (state: EditorState) => state.history.present;
export const hasUnsavedChanges = (state: EditorState) =>
  draftOf(state) !== state.saved;

const DRAG_STEP = "drag";

export function createEditor({ projectId, saved }: OpenedProject) {
  const isPlaced = saved.centre !== null;
  const store = createStore<EditorState>(() => ({
    projectId,
    saved,
    history: startHistory(saved),
    mode: { kind: isPlaced ? "idle" : "placeTower" },
    offer: null,
    selectedSector: null,
    locked: isPlaced,
    pickingLayer: false,
    panelFolded: false,
    lastFocus: null,
  }));

  const changeHistory = (change: (history: History<Draft>) => History<Draft>) =>
    store.setState(({ history }) => ({ history: change(history) }));

  /** Successive edits that name one `step` undo together. */
  const edit = (change: Edit, step?: string) =>
    changeHistory((history) =>
      record(history, applyEdit(history.present, change), step),
    );

  /** Undoing the first placement leaves no pin, and the way on is to place one. */
  function travel(direction: typeof undo) {
    store.setState((state) => {
      const history = direction(state.history);
      const wasPlaced = draftOf(state).centre !== null;
      if (wasPlaced === (history.present.centre !== null)) return { history };
      return { history, mode: { kind: wasPlaced ? "placeTower" : "idle" } };
    });
  }

  return {
    store,
    draft: () => draftOf(store.getState()),
    edit,
    closeStep: () => changeHistory(closeStep),
    undo: () => travel(undo),
    redo: () => travel(redo),

    placeTower(centre: LatLon) {
      edit({ type: "moveTower", centre });
      store.setState({ mode: { kind: "idle" }, offer: null });
    },

    /** A whole drag is one step, and a cancelled one is none. */
    drag(phase: DragPhase, change: Edit) {
      if (phase === "cancel")
        return changeHistory((history) => cancelStep(history, DRAG_STEP));
      edit(change, DRAG_STEP);
      if (phase === "end") changeHistory(closeStep);
    },

    /** Changes how the site is being looked at, which is not an edit. */
    show: (view: Partial<Omit<EditorState, keyof OpenedProject | "history">>) =>
      store.setState(view),

    /** Saving may have given or changed the name, which no undo should take back. */
    markSaved(written: Draft, name: string) {
      const renamed = name === written.name ? written : { ...written, name };
      store.setState(({ history }) => ({
        saved: renamed,
        history: rewrite(history, (draft) => {
          if (draft === written) return renamed;
          return draft.name === written.name && draft.name !== name
            ? { ...draft, name }
            : draft;
        }),
      }));
    },

    discard: () =>
      store.setState((state) => ({ history: startHistory(state.saved) })),
  };
}

export type Editor = ReturnType<typeof createEditor>;
