import { ValidationError, type Schema } from "yup";
import type { SectorField } from "../../types/draft";
import type { Units } from "../../types/settings";
import { roundAzimuth, roundToTenth } from "../geo/angles";
import { inUnits } from "../geo/units";
import { isAmbiguousLength, readDegrees, readMetres } from "./numberText";
import {
  LINE_LENGTH_M,
  lineLengthRule,
  markerRules,
  nameRule,
  notesRule,
  sectorRules,
} from "./rules";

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

export const textFormat = (rule: Schema): FieldFormat<string> => ({
  read: (text) => check(rule, text),
  write: (value) => value,
});

export const degreesFormat = (
  rule: Schema,
  round = roundToTenth,
  write: (value: number) => string = String,
): FieldFormat<number> => ({
  read(text) {
    const reading = check(rule, readDegrees(text));
    return "value" in reading ? { value: round(reading.value) } : reading;
  },
  write: (value) => write(value),
});

/** A length stored in metres, and typed and shown in the user's units. */
export function lengthFormat(
  rule: Schema,
  name: string,
  { min, max }: { min: number; max: number },
): FieldFormat<number> {
  const feet = [Math.ceil(inUnits(min, "ft")), Math.floor(inUnits(max, "ft"))];
  const ruleInFeet = `${name} must be ${feet.map((bound) => bound.toLocaleString("en-US")).join(" to ")} ft`;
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

const optional = (format: FieldFormat<number>): FieldFormat<number | null> => ({
  read: (text, units) =>
    text.trim() ? format.read(text, units) : { value: null },
  write: (value, units) => (value === null ? "" : format.write(value, units)),
});

export const lineLengthFormat = lengthFormat(
  lineLengthRule,
  "Length",
  LINE_LENGTH_M,
);

export const siteFormats = {
  name: {
    ...textFormat(nameRule),
    read: (text: string) => check(nameRule, text.trim()),
  },
  notes: textFormat(notesRule),
};

export const markerFormats = {
  label: textFormat(markerRules.label),
  note: textFormat(markerRules.note),
};

export const sectorFormats = {
  azimuthDeg: optional(
    degreesFormat(sectorRules.azimuthDeg, roundAzimuth, (degrees) =>
      degrees.toFixed(1),
    ),
  ),
  beamwidthDeg: optional(degreesFormat(sectorRules.beamwidthDeg)),
  lineLengthM: optional(lineLengthFormat),
  antennaModel: textFormat(sectorRules.antennaModel),
  band: textFormat(sectorRules.band),
  mechTiltDeg: optional(degreesFormat(sectorRules.mechTiltDeg)),
  elecTiltDeg: optional(degreesFormat(sectorRules.elecTiltDeg)),
} satisfies Record<SectorField, unknown>;
