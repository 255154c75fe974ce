import { createStore } from "zustand";
import { toasts } from "../services/toasts";
import type { Draft } from "../types/draft";
import type { Mode, Callout } from "../types/editor";
import type { LatLon } from "../types/geo";
import type { DragPhase } from "../types/mapMessages";
import type { SectorLabel } from "../types/project";
import { applyEdit, type Edit } from "../utils/editing/edits";
import {
  cancelStep,
  closeStep,
  record,
  redo,
  rewrite,
  startHistory,
  undo,
  type History,
} from "../utils/editing/history";
import { firstMode, IDLE, modeAfter } from "../utils/editing/modeFor";
import { refusalOf } from "../utils/editing/refusal";
import type { AimCell } from "../utils/editing/sectorAim";

export interface OpenedProject {
  projectId: string;
  /** As stored, or blank for a new project. */
  saved: Draft;
  /** Changes that were still unsaved when the app last closed. */
  recovered?: Partial<Draft> | undefined;
}

export interface EditorState extends Omit<OpenedProject, "recovered"> {
  history: History<Draft>;
  mode: Mode;
  /** The tool that the user asked for while an outline was unfinished. */
  awaitedTool: Mode | null;
  callout: Callout | null;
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

export function createEditor({ projectId, saved, recovered }: OpenedProject) {
  const first = recovered ? { ...saved, ...recovered } : saved;
  const store = createStore<EditorState>(() => ({
    projectId,
    saved,
    history: record(startHistory(saved), first),
    mode: firstMode(first),
    awaitedTool: null,
    callout: null,
    selectedSector: null,
    locked: first.centre !== null,
    pickingLayer: false,
    panelFolded: false,
    lastFocus: null,
  }));
  const draft = () => draftOf(store.getState());
  const setterOf =
    <Key extends keyof EditorState>(key: Key) =>
    (value: EditorState[Key]) =>
      store.setState({ [key]: value });

  function changeHistory(change: (history: History<Draft>) => History<Draft>) {
    store.setState((state) => {
      const history = change(state.history);
      return {
        history,
        mode: modeAfter(draftOf(state), history.present, state.mode),
      };
    });
  }

  /** Successive edits that name one `step` undo together. False, with a message, if it is refused. */
  function edit(change: Edit, step?: string): boolean {
    const refusal = refusalOf(draft(), change);
    if (refusal) toasts.warn(refusal);
    else
      changeHistory((history) =>
        record(history, applyEdit(history.present, change), step),
      );
    return !refusal;
  }

  return {
    store,
    draft,
    edit,
    closeStep: () => changeHistory(closeStep),
    undo: () => changeHistory(undo),
    redo: () => changeHistory(redo),

    /** Waits for the user's word if that would leave an outline unfinished. */
    switchTool(mode: Mode) {
      if (draft().outline.length > 0)
        return store.setState({ awaitedTool: mode });
      store.setState({
        mode,
        awaitedTool: null,
        ...(mode.kind === "placeTower" && { locked: false }),
      });
    },

    cancelToolSwitch: () => store.setState({ awaitedTool: null }),

    placeTower(centre: LatLon) {
      edit({ type: "moveTower", centre });
      store.setState(({ mode }) => ({
        callout: null,
        mode: mode.kind === "placeTower" ? IDLE : mode,
      }));
    },

    setMeasurePoint(point: LatLon) {
      const { mode } = store.getState();
      if (mode.kind === "measure")
        store.setState({
          callout: null,
          mode: { ...mode, [mode.next]: point, next: "B" },
        });
    },

    /** A whole drag is one step, and a cancelled one is none. */
    drag(phase: DragPhase, change: Edit) {
      if (phase === "cancel")
        return changeHistory((history) => cancelStep(history, DRAG_STEP));
      edit(change, DRAG_STEP);
      if (phase === "end") changeHistory(closeStep);
    },

    // How the site is being looked at, which is not an edit.
    selectSector: setterOf("selectedSector"),
    showCallout: setterOf("callout"),
    showLayerPicker: setterOf("pickingLayer"),
    foldPanel: setterOf("panelFolded"),
    setLocked: setterOf("locked"),
    noteFocus: setterOf("lastFocus"),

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
