import * as v from "valibot";
import { MAP_LAYERS, RANGES, within, type Range } from "./project";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const UNITS = ["m", "ft"] as const;
export type Units = (typeof UNITS)[number];

export const AR_LINE_THICKNESS_PX = { min: 1, max: 10 };
export const AR_PIN_SIZE = { min: 24, max: 96 };
export const ALIGN_TOLERANCE_DEG = { min: 0.5, max: 10 };

const wholeNumber = (range: Range) => v.pipe(within(range), v.integer());

/** A field that is missing or damaged takes its default. */
export const settingsSchema = v.object({
  theme: v.fallback(v.picklist(THEME_CHOICES), "system"),
  units: v.fallback(v.picklist(UNITS), "m"),
  defaultLayer: v.fallback(v.picklist(MAP_LAYERS), "satellite"),
  defaultLineLengthM: v.fallback(within(RANGES.lineLengthM), 500),
  arLineThicknessPx: v.fallback(wholeNumber(AR_LINE_THICKNESS_PX), 3),
  /** The height of the camera's target pin, in points. */
  arPinSize: v.fallback(wholeNumber(AR_PIN_SIZE), 48),
  alignToleranceDeg: v.fallback(within(ALIGN_TOLERANCE_DEG), 2),
  showPublicTowers: v.fallback(v.boolean(), true),
  noticeAcknowledged: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS = v.parse(settingsSchema, {});
