import type { MapLayer } from "./project";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const UNITS = ["m", "ft"] as const;
export type Units = (typeof UNITS)[number];

export interface Settings {
  theme: ThemeChoice;
  units: Units;
  defaultLayer: MapLayer;
  defaultLineLengthM: number;
  arLineThicknessPx: number;
  /** The height of the camera's target pin, in points. */
  arPinSize: number;
  alignToleranceDeg: number;
  showPublicTowers: boolean;
  noticeAcknowledged: boolean;
}
