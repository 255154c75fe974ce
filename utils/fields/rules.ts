import { number, string } from "yup";
import { legible } from "../../types/legible";
import {
  MAX_CORNERS,
  MAX_LENGTHS,
  MAX_MARKERS,
  MIN_CORNERS,
  RANGES,
  type Range,
} from "../../types/project";
import { inUnits } from "../geo/units";

// Rules for new input. Stored data never meets them, so they may be stricter than its schema.

const ANTENNA_M = RANGES.antennaDistanceM.max;

export const LIMIT_MESSAGES = {
  antenna: `An antenna can be at most ${ANTENNA_M.toLocaleString("en-US")} m (${Math.floor(inUnits(ANTENNA_M, "ft")).toLocaleString("en-US")} ft) from the pin`,
  markers: `A project can have at most ${MAX_MARKERS} markers`,
  corners: `A project can have at most ${MAX_CORNERS.toLocaleString("en-US")} footprint corners`,
  footprint: `A footprint needs at least ${MIN_CORNERS} corners`,
};

export const textRule = (name: string, most: number) =>
  string()
    .defined()
    .test(
      "length",
      `${name} can have at most ${most.toLocaleString("en-US")} characters`,
      (text = "") =>
        text.length <= most ||
        (text.length <= 2 * most && Array.from(text).length <= most),
    );

export function rangeRule(name: string, { min, max }: Range, unit: string) {
  const bounds = [min, max].map((bound) =>
    bound.toLocaleString("en-US").replace("-", "−"),
  );
  const rule = `${name} must be ${bounds.join(" to ")}${unit}`;
  return number().typeError(rule).required(rule).min(min, rule).max(max, rule);
}

export const nameRule = textRule("Project name", MAX_LENGTHS.name)
  .transform((text: string) => legible(text).trim())
  .required("Project name is required");
