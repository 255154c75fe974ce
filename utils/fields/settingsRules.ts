import { boolean, string, type Schema } from "yup";
import { MAP_LAYERS } from "../../types/project";
import { THEME_CHOICES, UNITS, type Settings } from "../../types/settings";
import { lineLengthRule, rangeRule } from "./rules";

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  units: "m",
  defaultLayer: "satellite",
  defaultLineLengthM: 500,
  arLineThicknessPx: 3,
  arPinSize: 48,
  alignToleranceDeg: 2,
  showPublicTowers: true,
  noticeAcknowledged: false,
};

export const AR_LINE_THICKNESS_PX = { min: 1, max: 10 } as const;
export const AR_PIN_SIZE = { min: 24, max: 96 } as const;
export const ALIGN_TOLERANCE_DEG = { min: 0.5, max: 10 } as const;

const wholeNumberRule = (
  name: string,
  { min, max }: { min: number; max: number },
  unit: string,
) => rangeRule(name, min, max, unit).integer(`${name} must be a whole number`);

export const settingsRules = {
  theme: string().required().oneOf(THEME_CHOICES),
  units: string().required().oneOf(UNITS),
  defaultLayer: string().required().oneOf(MAP_LAYERS),
  defaultLineLengthM: lineLengthRule,
  arLineThicknessPx: wholeNumberRule(
    "Line thickness",
    AR_LINE_THICKNESS_PX,
    " px",
  ),
  arPinSize: wholeNumberRule("Pin size", AR_PIN_SIZE, ""),
  alignToleranceDeg: rangeRule(
    "Guidance tolerance",
    ALIGN_TOLERANCE_DEG.min,
    ALIGN_TOLERANCE_DEG.max,
    "°",
  ),
  showPublicTowers: boolean().required(),
  noticeAcknowledged: boolean().required(),
} satisfies { [Field in keyof Settings]: Schema<Settings[Field]> };
