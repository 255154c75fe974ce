import { mapValues } from "es-toolkit";
import type { Line } from "../geometry/lines";
import type { ScreenPoint } from "../viewport/view";

/** What items' labels keep off. A label crosses a line of `ifPossible` rather than be left out. */
export type AvoidedLines = Record<"always" | "ifPossible", Line[]>;

export const NO_LINES: AvoidedLines = { always: [], ifPossible: [] };

export const transformLines = (
  avoided: AvoidedLines,
  transform: (point: ScreenPoint) => ScreenPoint,
): AvoidedLines =>
  mapValues(avoided, (lines) => lines.map((line) => line.map(transform)));
