import { clamp } from "es-toolkit";
import type { Units } from "../../types/settings";
import { METRES_PER } from "../geo/units";
import { lengthFormat } from "../fields/fieldFormats";
import { readMetres } from "../fields/numberText";

const RANGE_M = { min: 0, max: 200 } as const;
const STEP = { m: 5, ft: 10 } as const;

const format = lengthFormat("Pin height", RANGE_M);

/** Text that is blank or breaks the rule leaves the pin on the horizon. */
export function readPinHeight(text: string, units: Units) {
  const reading = format.read(text.trim() || "0", units);
  return "value" in reading
    ? { metres: reading.value, problem: undefined }
    : { metres: 0, problem: reading.problem };
}

export const writePinHeight = format.write;

/** A step from a number that is out of range goes to the nearest limit. */
export function stepPinHeight(text: string, steps: number, units: Units) {
  const typed = readMetres(text, units) || 0;
  const stepped = typed + steps * STEP[units] * METRES_PER[units];
  return format.write(clamp(stepped, RANGE_M.min, RANGE_M.max), units);
}
