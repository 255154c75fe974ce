import { watchForeground } from "../services/device";
import { unsavedWorkWriter } from "../services/storage/unsavedWork";
import { toasts } from "../services/toasts";
import { draftBeforeDrag, hasUnsavedChanges } from "./editorState";
import { type Editor } from "./editorStore";

/** Long enough that a typed number is one write. */
const PAUSE_MS = 400;
/** Steady typing never pauses, and a kill may lose only its last two seconds. */
const MAX_WAIT_MS = 1500;

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Keeps a copy of the editor's unsaved changes, for when the system kills the app. A drag counts once it has ended. */
export function createWorkBackup({ store }: Editor) {
  const write = unsavedWorkWriter(store.getState().projectId);
  let pause: Timer;
  let deadline: Timer;
  let isBehind = false;
  let hasWarned = false;

  function onFailure() {
    isBehind = true;
    if (hasWarned || !hasUnsavedChanges(store.getState())) return;
    hasWarned = true;
    toasts.warn(
      "The phone could not keep a copy of your unsaved changes. Save before you leave the app.",
    );
  }

  function catchUp() {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
    if (!isBehind) return;
    isBehind = false;
    const state = store.getState();
    const draft = hasUnsavedChanges(state)
      ? draftBeforeDrag(state)
      : state.saved;
    write(state.saved, draft).then(() => (hasWarned = false), onFailure);
  }

  function start() {
    const stopEdits = store.subscribe((state, before) => {
      const isSameBase = state.saved === before.saved;
      if (isSameBase && draftBeforeDrag(state) === draftBeforeDrag(before))
        return;
      isBehind = true;
      if (!isSameBase || !hasUnsavedChanges(state)) return catchUp();
      clearTimeout(pause);
      pause = setTimeout(catchUp, PAUSE_MS);
      deadline ??= setTimeout(catchUp, MAX_WAIT_MS);
    });
    const stopWatching = watchForeground(catchUp);
    return () => {
      stopEdits();
      stopWatching();
      catchUp();
    };
  }

  return { start, catchUp };
}
