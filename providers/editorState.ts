import type { Draft, FieldKey } from "../types/draft";
import type { Callout, Mode } from "../types/editor";
import type { SectorLabel } from "../types/project";
import type { Change } from "../utils/editing/describeChange";
import { type Edit } from "../utils/editing/edits";
import { startHistory, type History } from "../utils/editing/history";
import { firstMode } from "../utils/editing/modeFor";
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
  /** The pin and the lines then move only by typing, Undo and Redo, or once the user agrees. */
  locked: boolean;
  /** The edit that the lock holds back until the user answers. */
  heldEdit: { edit: Edit; proceed: () => void } | null;
  /** The latest edit, for telling the user what it did. */
  lastChange: Change | null;
  /** The latest Undo or Redo, for bringing its result into view. */
  lastHistoryStep: Omit<Change, "edit"> | null;
  /** The dot shows unless it is off. While following, the map keeps the dot in its middle. */
  gps: "off" | "on" | "following";
  pickingLayer: boolean;
  /** While a popover is open, a tap on the map only closes it. */
  hasPopover: boolean;
  /** The field that is to take the focus as soon as it is on screen. */
  wantedField: FieldKey | null;
  panelFolded: boolean;
  /** What an open keyboard belongs to. It outlasts a blur, which comes between one field and the next. */
  lastFocus: AimCell | "search" | "toolField" | null;
}

export const draftOf = (state: EditorState) => state.history.present;
export const hasUnsavedChanges = (state: EditorState) =>
  draftOf(state) !== state.saved;

export const DRAG_STEP = "drag";

/** The draft as it was before the drag or the typing that is going on. */
export const draftBefore = (
  { history: { openStep, present } }: EditorState,
  step: string | undefined,
) => (openStep && openStep.name === step ? openStep.before.present : present);

export const draftBeforeDrag = (state: EditorState) =>
  draftBefore(state, DRAG_STEP);

export function openingState({
  projectId,
  saved,
  recovered,
}: OpenedProject): EditorState {
  const first = recovered ? { ...saved, ...recovered } : saved;
  return {
    projectId,
    saved,
    history: startHistory(first),
    mode: firstMode(first),
    awaitedTool: null,
    callout: null,
    selectedSector: null,
    locked: first.centre !== null,
    heldEdit: null,
    lastChange: null,
    lastHistoryStep: null,
    gps: "off",
    pickingLayer: false,
    hasPopover: false,
    wantedField: null,
    panelFolded: saved.centre !== null && !recovered,
    lastFocus: null,
  };
}
