import type { ElevationFile } from "../../types/elevation";
import type { Units } from "../../types/settings";
import type { TerrainStyle } from "./jobs";

/** Whole, so that tiles meet without seams, and capped, because iOS rations canvas memory. */
const PIXEL_RATIO = Math.min(2, Math.ceil(window.devicePixelRatio));

export interface TerrainSettings {
  files: ElevationFile[];
  dark: boolean;
  units: Units;
  /** Whether the street map shows beneath. */
  hasStreets: boolean;
}

export const BARE_SETTINGS: TerrainSettings = {
  files: [],
  dark: false,
  units: "m",
  hasStreets: false,
};

export function styleFor(settings: TerrainSettings): TerrainStyle {
  const { files, dark, units, hasStreets } = settings;
  const theme = dark ? "dark" : "light";
  const look = hasStreets ? "overStreets" : theme;
  return { files, look, units, pixelRatio: PIXEL_RATIO };
}
