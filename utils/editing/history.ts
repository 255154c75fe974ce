const MAX_UNDO_STEPS = 200;

export interface History<State> {
  past: State[];
  present: State;
  future: State[];
  /** A drag or a field's typing that is still going on, and the history before it began. */
  openStep: { name: string; before: History<State> } | null;
}

export const startHistory = <State>(present: State): History<State> => ({
  past: [],
  present,
  future: [],
  openStep: null,
});

export const closeStep = <State>(history: History<State>): History<State> =>
  history.openStep ? { ...history, openStep: null } : history;

/** Forgets the named step if it is still open, as if it had never begun. */
export const cancelStep = <State>(
  history: History<State>,
  name: string,
): History<State> =>
  history.openStep?.name === name ? history.openStep.before : history;

/** Successive changes with one step name undo together, until the step is closed. */
export function record<State>(
  history: History<State>,
  present: State,
  step?: string,
): History<State> {
  if (present === history.present) return history;
  if (step !== undefined && step === history.openStep?.name)
    return { ...history, present };
  return {
    past: [...history.past, history.present].slice(-MAX_UNDO_STEPS),
    present,
    future: [],
    openStep:
      step === undefined ? null : { name: step, before: closeStep(history) },
  };
}

export function undo<State>(history: History<State>): History<State> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  return {
    past: history.past.slice(0, -1),
    present,
    future: [history.present, ...history.future],
    openStep: null,
  };
}

export function redo<State>(history: History<State>): History<State> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return {
    past: [...history.past, history.present],
    present,
    future,
    openStep: null,
  };
}

/** Changes every state alike, for what is not an edit and must not be undone. */
export const rewrite = <State>(
  history: History<State>,
  change: (state: State) => State,
): History<State> => ({
  past: history.past.map(change),
  present: change(history.present),
  future: history.future.map(change),
  openStep: null,
});
