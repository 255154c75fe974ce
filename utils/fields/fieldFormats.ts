import { ValidationError, type Schema } from "yup";
import type { SectorField } from "../../types/draft";
import { legible } from "../../types/legible";
import { MAX_LENGTHS, RANGES, type Range } from "../../types/project";
import type { Units } from "../../types/settings";
import { roundAzimuth, roundToTenth } from "../geo/angles";
import { inUnits } from "../geo/units";
import { isAmbiguousLength, readDegrees, readMetres } from "./numberText";
import { nameRule, rangeRule, textRule } from "./rules";

export type Reading<Value> = { value: Value } | { problem: string };

/** How one kind of field turns typed text into a stored value, and back. */
export interface FieldFormat<Value> {
  read(text: string, units: Units): Reading<Value>;
  write(value: Value, units: Units): string;
}

function check<Value>(rule: Schema, value: Value): Reading<Value> {
  try {
    rule.validateSync(value, { strict: true });
    return { value };
  } catch (error) {
    if (error instanceof ValidationError) return { problem: error.message };
    throw error;
  }
}

function textFormat(
  name: string,
  most: number,
  tidy = (text: string) => text,
): FieldFormat<string> {
  const rule = textRule(name, most);
  return { read: (text) => check(rule, tidy(text)), write: String };
}

function degreesFormat(
  name: string,
  range: Range,
  round = roundToTenth,
  write: (value: number) => string = String,
): FieldFormat<number> {
  const rule = rangeRule(name, range, "°");
  return {
    read(text) {
      const reading = check(rule, readDegrees(text));
      return "value" in reading ? { value: round(reading.value) } : reading;
    },
    write,
  };
}

/** A length stored in metres, and typed and shown in the user's units. */
export function lengthFormat(name: string, range: Range): FieldFormat<number> {
  const rule = rangeRule(name, range, " m");
  const min = Math.ceil(inUnits(range.min, "ft"));
  const max = Math.floor(inUnits(range.max, "ft"));
  const ruleInFeet = `${name} must be ${[min, max].map((bound) => bound.toLocaleString("en-US")).join(" to ")} ft`;
  return {
    read(text, units) {
      if (isAmbiguousLength(text))
        return { problem: "Type thousands without a point, as in 1500" };
      const reading = check(rule, readMetres(text, units));
      return "problem" in reading && units === "ft"
        ? { problem: ruleInFeet }
        : reading;
    },
    write: (metres, units) =>
      String(
        units === "ft"
          ? Math.round(inUnits(metres, units))
          : roundToTenth(metres),
      ),
  };
}

/** ± on an empty field leaves a minus, which is not a wrong number yet. */
const AT_MOST_A_MINUS = /^\s*-?$/;

const optional = (
  format: FieldFormat<number>,
  empty = /^\s*$/,
): FieldFormat<number | null> => ({
  read: (text, units) =>
    empty.test(text) ? { value: null } : format.read(text, units),
  write: (value, units) => (value === null ? "" : format.write(value, units)),
});

export const lineLengthFormat = lengthFormat("Length", RANGES.lineLengthM);

export const siteFormats = {
  name: {
    read: (text: string) => check(nameRule, nameRule.cast(text)),
    write: String,
  },
  notes: textFormat("Notes", MAX_LENGTHS.notes),
  lineLengthM: lengthFormat("Project line length", RANGES.lineLengthM),
};

export const markerFormats = {
  label: textFormat("Label", MAX_LENGTHS.label, legible),
  note: textFormat("Note", MAX_LENGTHS.note),
};

export const sectorFormats = {
  azimuthDeg: optional(
    degreesFormat("Azimuth", RANGES.azimuthDeg, roundAzimuth, (degrees) =>
      degrees.toFixed(1),
    ),
  ),
  beamwidthDeg: optional(degreesFormat("Beamwidth", RANGES.beamwidthDeg)),
  lineLengthM: optional(lineLengthFormat),
  antennaModel: textFormat("Antenna model", MAX_LENGTHS.antennaModel),
  band: textFormat("Band", MAX_LENGTHS.band),
  mechTiltDeg: optional(
    degreesFormat("Mechanical tilt", RANGES.mechTiltDeg),
    AT_MOST_A_MINUS,
  ),
  elecTiltDeg: optional(degreesFormat("Electrical tilt", RANGES.elecTiltDeg)),
} satisfies Record<SectorField, unknown>;
