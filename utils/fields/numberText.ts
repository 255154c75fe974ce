import type { Units } from "../../types/settings";
import { METRES_PER } from "../geo/units";

const MAX_NUMBER_TEXT = 40;
const NUMBER_AND_UNIT = /^([+-]?(?:\d+\.?\d*|\.\d+)) ?(.*)$/;
const DEGREE_SIGN = /^(?:[°º˚*]|deg|degrees?)? ?(?:t|tn|true)?$/;

const LENGTH_UNITS: [RegExp, keyof typeof METRES_PER][] = [
  [/^(?:m|meters?|metres?)$/, "m"],
  [/^(?:ft\.?|feet|foot|['’′])$/, "ft"],
  [/^km$/, "km"],
  [/^(?:mi|miles?)$/, "mi"],
];

/** Keypads set to Arabic or Persian type their own digits, whose last hex digit is their value. */
export const withLatinDigits = (text: string) =>
  text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, ",");

const tidy = (text: string) =>
  withLatinDigits(text)
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, "")

    .replace(/[−–—‐‑]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^([+-]) /, "$1")
    .toLowerCase();

function splitUnit(tidied: string) {
  const match =
    tidied.length <= MAX_NUMBER_TEXT &&
    NUMBER_AND_UNIT.exec(tidied.replace(",", "."));
  return match
    ? { amount: Number(match[1]), unit: match[2] ?? "" }
    : { amount: NaN, unit: "" };
}

/** Reads "120,5", " 120 " or "120°". NaN for anything else. */
export function readDegrees(text: string): number {
  const { amount, unit } = splitUnit(tidy(text));
  return DEGREE_SIGN.test(unit) ? amount : NaN;
}

/** Whether the point in "12.500" marks decimals or thousands depends on who typed it. */
export const isAmbiguousLength = (text: string) =>
  /^[1-9]\d?\.\d{3}(?![\d ]*(?:km|mi)|\d)/.test(tidy(text));

/** Reads "1,500", "152,4" or "1.5 km" as metres; a typed unit overrides `units`. NaN for anything else. */
export function readMetres(text: string, units: Units): number {
  const ungrouped = tidy(text).replace(
    /^([1-9]\d?)[, ](\d{3})(?!\d| ?km| ?mi)/,
    "$1$2",
  );
  const { amount, unit } = splitUnit(ungrouped);
  const typedUnit = unit
    ? LENGTH_UNITS.find(([sign]) => sign.test(unit))?.[1]
    : units;
  return typedUnit ? amount * METRES_PER[typedUnit] : NaN;
}
