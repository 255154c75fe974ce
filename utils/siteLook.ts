import type { SectorLabel } from "../types/project";

// How a site is drawn. The map page, the panels and the camera share it, in both themes.

export const SECTOR_COLOURS: Record<SectorLabel, string> = {
  S1: "#FFD400",
  S2: "#00E5FF",
  S3: "#FF5CE1",
};

/** Lies under every bright line and label, so that they read on any imagery. */
export const CASING_COLOUR = "#111111";

export const FOOTPRINT_LOOK = {
  casingWidth: 4.5,
  lineWidth: 2,
  plain: { line: "#FFFFFF", fill: null },
  highlighted: { line: "#6BFF7A", fill: "#3DDC5566" },
} as const;

/** The tower pin in SVG units. Its tip, at the foot of the box, is the position. */
export const TOWER_PIN = {
  width: 32,
  height: 44,
  tip: { x: 16, y: 44 },
  path: "M16 43C11 32 2 25 2 15.5a14 14 0 0 1 28 0C30 25 21 32 16 43Z",
  eye: { cx: 16, cy: 15.5, r: 5 },
  fill: "#CA2222",
  outline: "#FFFFFF",
  outlineWidth: 2,
} as const;
