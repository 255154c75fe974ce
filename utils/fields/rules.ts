import { number, string } from "yup";
import type { Footprint } from "../../types/project";

// Each rule serves the forms, the edits and the check of stored data.

export const MAX_NAME_LENGTH = 80;
export const MAX_MARKERS = 500;
export const MAX_CORNERS = 10_000;
export const MIN_CORNERS = 3;
export const LINE_LENGTH_M = { min: 10, max: 20_000 } as const;

export const LIMIT_MESSAGES = {
  markers: `A project can have at most ${MAX_MARKERS} markers`,
  corners: `A project can have at most ${MAX_CORNERS.toLocaleString("en-US")} footprint corners`,
  footprint: `A footprint needs at least ${MIN_CORNERS} corners`,
};

export const countCorners = (footprints: Footprint[]) =>
  footprints.reduce((sum, { corners }) => sum + corners.length, 0);

/** Counts code points, so that an emoji is not two characters. */
export const characterCount = (text: string) => Array.from(text).length;

export const textRule = (name: string, most: number) =>
  string()
    .defined()
    .test(
      "length",
      `${name} can have at most ${most.toLocaleString("en-US")} characters`,
      (text = "") =>
        text.length <= most ||
        (text.length <= 2 * most && characterCount(text) <= most),
    );

export function rangeRule(
  name: string,
  min: number,
  max: number,
  unit: string,
) {
  const bounds = [min, max].map((bound) =>
    bound.toLocaleString("en-US").replace("-", "−"),
  );
  const rule = `${name} must be ${bounds.join(" to ")}${unit}`;
  return number().typeError(rule).required(rule).min(min, rule).max(max, rule);
}

export const nameRule = textRule("Project name", MAX_NAME_LENGTH).matches(
  /\S/,
  "Project name is required",
);
export const notesRule = textRule("Notes", 5000);
export const lineLengthRule = rangeRule(
  "Length",
  LINE_LENGTH_M.min,
  LINE_LENGTH_M.max,
  " m",
);

export const sectorRules = {
  azimuthDeg: rangeRule("Azimuth", 0, 360, "°").nullable(),
  beamwidthDeg: rangeRule("Beamwidth", 1, 360, "°").nullable(),
  lineLengthM: lineLengthRule.nullable(),
  antennaModel: textRule("Antenna model", 60),
  band: textRule("Band", 30),
  mechTiltDeg: rangeRule("Mechanical tilt", -20, 20, "°").nullable(),
  elecTiltDeg: rangeRule("Electrical tilt", 0, 20, "°").nullable(),
};

export const markerRules = {
  label: textRule("Label", 40),
  note: textRule("Note", 300),
};
