import type { Units } from "../../types/settings";
import { METRES_PER } from "../geo/units";
import { lengthFormat } from "../fields/fieldFormats";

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

export function stepPinHeight(metres: number, steps: number, units: Units) {
  const stepped = metres + steps * STEP[units] * METRES_PER[units];
  return format.write(
    Math.min(RANGE_M.max, Math.max(RANGE_M.min, stepped)),
    units,
  );
}
