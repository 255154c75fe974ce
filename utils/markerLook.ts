import type { MarkerType } from "../types/project";

/** The side of the square that each `path` is drawn in. */
export const MARKER_PATH_SIZE = 24;

/** `glyph` names a MaterialCommunityIcons icon; `path` is its likeness for the map, filled even-odd. */
export const MARKER_LOOK = {
  tower: {
    name: "Tower",
    glyph: "radio-tower",
    path: "M12 6.5a2.5 2.5 0 0 1 1.3 4.6L17 22h-2.7L12 14.5 9.7 22H7l3.7-10.9A2.5 2.5 0 0 1 12 6.5ZM5.6 2.6l1.8 1.8a6.5 6.5 0 0 0 0 9.2l-1.8 1.8a9 9 0 0 1 0-12.8ZM18.4 2.6a9 9 0 0 1 0 12.8l-1.8-1.8a6.5 6.5 0 0 0 0-9.2Z",
  },
  shelter: {
    name: "Shelter",
    glyph: "home",
    path: "M12 2.5 22.5 12H19v8.5h-5V14h-4v6.5H5V12H1.5Z",
  },
  generator: {
    name: "Generator",
    glyph: "lightning-bolt",
    path: "M14 1v8.5h5L10 23v-8.5H5Z",
  },
  gate: {
    name: "Gate",
    glyph: "gate",
    path: "M2 8h3v3h2.7V5h3v6h2.6V5h3v6H19V8h3v12H2ZM5 13.5v4h2.7v-4ZM10.7 13.5v4h2.6v-4ZM16.3 13.5v4H19v-4Z",
  },
  cabinet: {
    name: "Cabinet",
    glyph: "locker",
    path: "M5 2h14v20H5ZM8 5v2h8V5ZM8 9v2h8V9ZM8 14v4h2.5v-4Z",
  },
  landmark: {
    name: "Landmark",
    glyph: "star",
    path: "M12 1.5l3.1 6.9 7.4.8-5.5 5 1.5 7.4-6.5-3.8-6.5 3.8L7 14.2l-5.5-5 7.4-.8Z",
  },
  other: {
    name: "Other",
    glyph: "flag",
    path: "M5 3h9l.5 2H21v10h-8l-.5-2h-5v9H5Z",
  },
} as const satisfies Record<
  MarkerType,
  { name: string; glyph: string; path: string }
>;
