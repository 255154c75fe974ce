import { createStore } from "zustand";
import { toasts, type WithdrawToast } from "../services/toasts";
import type { Draft } from "../types/draft";
import type { MeasurePoint, Mode } from "../types/editor";
import type { LatLon } from "../types/geo";
import type { DragPhase } from "../types/mapMessages";
import type { MarkerType } from "../types/project";
import type { Change } from "../utils/editing/describeChange";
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
import { movesPinOrLines } from "../utils/editing/lock";
import { hasPanel, IDLE, modeAfter } from "../utils/editing/modeFor";
import { refusalOf } from "../utils/editing/refusal";
import { isSameDraft } from "../utils/editing/sameDraft";
import { newId } from "../utils/newId";
import {
  DRAG_STEP,
  draftBefore,
  draftOf,
  openingState,
  type EditorState,
  type OpenedProject,
} from "./editorState";

/** Every way to change the open project, and how it is being looked at. */
export function createEditor(opened: OpenedProject) {
  const store = createStore(() => openingState(opened));
  const draft = () => draftOf(store.getState());
  const setterOf =
    <Key extends keyof EditorState>(key: Key) =>
    (value: EditorState[Key]) =>
      store.setState({ [key]: value });

  function changeHistory(change: (history: History<Draft>) => History<Draft>) {
    store.setState((state) => {
      const history = change(state.history);
      // A draft that has come back to what is saved is the saved one again.
      const present = isSameDraft(history.present, state.saved)
        ? state.saved
        : history.present;
      return {
        history: { ...history, present },
        mode: modeAfter(draftOf(state), present, state.mode),
      };
    });
  }

  function stepThroughHistory(step: typeof undo) {
    const before = draft();
    changeHistory(step);
    store.setState({ lastHistoryStep: { before, after: draft() } });
  }

  let toast: { withdraw: WithdrawToast; isTrue: () => boolean } | null = null;
  function withdrawToast() {
    toast?.withdraw();
    toast = null;
  }
  store.subscribe(() => toast && !toast.isTrue() && withdrawToast());

  /** Keeps a toast only while what it says is true: by default, until the next edit. */
  function keepToastWhile(
    withdraw: WithdrawToast,
    isTrue?: (state: EditorState) => boolean,
  ) {
    const shownFor = draft();
    toast = {
      withdraw,
      isTrue: () => isTrue?.(store.getState()) ?? draft() === shownFor,
    };
  }

  function apply(edit: Edit, step?: string): Change {
    const before = draftBefore(store.getState(), step);
    const after = applyEdit(draft(), edit, [before, store.getState().saved]);
    changeHistory((history) => record(history, after, step));
    return { edit, before, after: draft() };
  }

  /** The one gate for edits. False if it refused this one, with a message, or is asking the user. */
  function request(edit: Edit, step?: string, onApplied?: () => void) {
    const refusal = refusalOf(draft(), edit);
    const isHeld = store.getState().locked && movesPinOrLines(draft(), edit);
    function proceed() {
      store.setState({ lastChange: apply(edit, step), heldEdit: null });
      onApplied?.();
    }
    if (refusal) keepToastWhile(toasts.warn(refusal));
    else if (isHeld) store.setState({ heldEdit: { edit, proceed } });
    else proceed();
    return !refusal && !isHeld;
  }

  /** A step that ends where it began leaves nothing to undo. */
  const endStep = () =>
    changeHistory((history) =>
      history.openStep &&
      isSameDraft(history.present, history.openStep.before.present)
        ? history.openStep.before
        : closeStep(history),
    );

  /** Waits for the user's word if that would leave an outline unfinished. */
  function switchTool(mode: Mode) {
    if (draft().outline.length > 0)
      return store.setState({ awaitedTool: mode });
    // A folded panel would hide the tool that has just been taken up.
    const { mode: before, panelFolded } = store.getState();
    const opensTool = !hasPanel(before) && hasPanel(mode);
    store.setState({
      mode,
      awaitedTool: null,
      panelFolded: panelFolded && !opensTool,
    });
  }

  return {
    store,
    draft,
    /** Successive edits that name one `step` undo together. */
    edit: (edit: Edit, step?: string) => request(edit, step),
    dropHeldEdit: () => store.setState({ heldEdit: null }),
    closeStep: endStep,
    undo: () => stepThroughHistory(undo),
    redo: () => stepThroughHistory(redo),
    keepToastWhile,
    withdrawToast,
    switchTool,
    cancelToolSwitch: () => store.setState({ awaitedTool: null }),

    placeTower(centre: LatLon, onPlaced?: () => void) {
      request({ type: "moveTower", centre }, undefined, () => {
        store.setState(({ mode }) => ({
          callout: null,
          mode: mode.kind === "placeTower" ? IDLE : mode,
        }));
        onPlaced?.();
      });
    },

    closeOutline() {
      const id = newId();
      if (request({ type: "closeOutline", id }))
        switchTool(
          store.getState().awaitedTool ?? { kind: "editFootprint", id },
        );
    },

    /** Opens the new marker's card. */
    addMarker(markerType: MarkerType, point: LatLon) {
      const id = newId();
      if (request({ type: "addMarker", id, markerType, point }))
        switchTool({ kind: "editMarker", id });
    },

    /** Sets the point whose turn it is, unless `end` names one. */
    setMeasurePoint(point: MeasurePoint, end?: "A" | "B") {
      const { mode } = store.getState();
      if (mode.kind === "measure")
        store.setState({
          callout: null,
          mode: { ...mode, [end ?? mode.next]: point, next: "B" },
        });
    },

    /** A whole drag is one step. One that is cancelled, or that the lock cuts short, is none. */
    drag(phase: DragPhase, edit: Edit) {
      if (phase === "cancel" || store.getState().locked)
        return changeHistory((history) => cancelStep(history, DRAG_STEP));
      const change = apply(edit, DRAG_STEP);
      if (phase === "move") return;
      endStep();
      // A line shows its azimuth as it turns, but nothing shows how far the pin has gone.
      if (edit.type === "moveTower") store.setState({ lastChange: change });
    },

    // How the site is being looked at, which is not an edit.
    selectSector: setterOf("selectedSector"),
    showCallout: setterOf("callout"),
    followGps: () =>
      store.setState({ gps: "following", callout: { kind: "fix" } }),
    endFollowing: () =>
      store.setState(({ gps }) => ({ gps: gps === "off" ? gps : "on" })),
    switchGpsOff: () =>
      store.setState(({ callout }) => ({
        gps: "off",
        callout: callout?.kind === "fix" ? null : callout,
      })),
    showLayerPicker: setterOf("pickingLayer"),
    foldPanel: setterOf("panelFolded"),
    setLocked: setterOf("locked"),
    noteFocus: setterOf("lastFocus"),
    notePopover: setterOf("hasPopover"),
    focusField: setterOf("wantedField"),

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
