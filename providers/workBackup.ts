import { watchForeground } from "../services/device";
import { unsavedWorkWriter } from "../services/storage/unsavedWork";
import { toasts } from "../services/toasts";
import { draftOf, hasUnsavedChanges, type Editor } from "./editorStore";

/** Long enough that a drag or a typed number is one write. */
const PAUSE_MS = 400;

/** Keeps a copy of the editor's unsaved changes, for when the system kills the app. */
export function createWorkBackup({ store }: Editor) {
  const write = unsavedWorkWriter(store.getState().projectId);
  let timer: ReturnType<typeof setTimeout> | undefined;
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
    clearTimeout(timer);
    if (!isBehind) return;
    isBehind = false;
    const state = store.getState();
    write(state.saved, draftOf(state)).then(
      () => (hasWarned = false),
      onFailure,
    );
  }

  function start() {
    const stopEdits = store.subscribe((state, before) => {
      const isSameBase = state.saved === before.saved;
      if (isSameBase && draftOf(state) === draftOf(before)) return;
      isBehind = true;
      if (!isSameBase || !hasUnsavedChanges(state)) return catchUp();
      clearTimeout(timer);
      timer = setTimeout(catchUp, PAUSE_MS);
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
