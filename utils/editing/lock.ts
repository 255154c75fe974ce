import { isEqual, omit } from "es-toolkit";
import type { Draft } from "../../types/draft";
import { SECTOR_LABELS } from "../../types/project";
import { applyEdit, type Edit } from "./edits";
import { aimOf } from "./sectorAim";

/** Where the pin and the lines are, hidden lines included. */
const lockedParts = (draft: Draft) => [
  draft.centre,
  SECTOR_LABELS.map((label) => [
    omit(draft.sectors[label], ["visible"]),
    aimOf(draft, label),
  ]),
];

/** Whether the lock holds this edit back. It goes by the effect, so a new kind of edit is covered too. */
export const movesPinOrLines = (draft: Draft, edit: Edit) =>
  edit.type !== "enterText" &&
  draft.centre !== null &&
  !isEqual(lockedParts(draft), lockedParts(applyEdit(draft, edit)));
