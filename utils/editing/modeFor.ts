import type { Draft } from "../../types/draft";
import type { Mode } from "../../types/editor";
import type { SectorLabel } from "../../types/project";

export const IDLE: Mode = { kind: "idle" };

/** A starts at the pin, unless the selected sector has an antenna of its own. */
export const startMeasuring = (
  draft: Draft,
  selected: SectorLabel | null,
): Mode => ({
  kind: "measure",
  A: {
    kind: "site",
    on: selected && draft.sectors[selected].antennaOffset ? selected : "pin",
  },
  B: null,
  next: draft.centre ? "B" : "A",
});

export type PanelMode = Exclude<Mode, { kind: "idle" | "placeTower" }>;

/** Whether the tool takes the sectors' place in the panel. */
export const hasPanel = (mode: Mode): mode is PanelMode =>
  mode.kind !== "idle" && mode.kind !== "placeTower";

/** The tool to open a draft with. */
export function firstMode(draft: Draft): Mode {
  if (draft.outline.length > 0) return { kind: "drawFootprint" };
  return draft.centre ? IDLE : { kind: "placeTower" };
}

/** The tool that still makes sense once an edit, an undo or a redo has changed the draft. */
export function modeAfter(before: Draft, after: Draft, mode: Mode): Mode {
  // An unfinished outline always has its tool, so that it cannot be overlooked.
  if (after.outline.length > 0)
    return mode.kind === "drawFootprint" ? mode : firstMode(after);
  if (!before.centre !== !after.centre) return firstMode(after);
  if (mode.kind !== "editMarker" && mode.kind !== "editFootprint") return mode;
  const items = mode.kind === "editMarker" ? after.markers : after.footprints;
  return items.some(({ id }) => id === mode.id) ? mode : IDLE;
}
