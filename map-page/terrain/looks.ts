export type LookName = "light" | "dark" | "overStreets";

type Colour = [red: number, green: number, blue: number, alpha: number];

export interface Look {
  /** The colour of level ground, by its height in whole tens of metres. */
  tints: [metres: number, colour: Colour][];
  /** Laid over slopes that face the light, and those that face away. */
  light: Colour;
  shadow: Colour;
  contour: string;
  indexContour: string;
  label: string;
}

/** All are muted, so that the sectors' colours stay the strongest on the map. */
export const LOOKS: Record<LookName, Look> = {
  light: {
    tints: [
      [0, [196, 219, 178, 1]],
      [350, [204, 222, 178, 1]],
      [750, [222, 228, 184, 1]],
      [1200, [235, 226, 186, 1]],
      [2000, [230, 210, 180, 1]],
      [3200, [224, 214, 204, 1]],
      [4500, [234, 237, 241, 1]],
    ],
    light: [255, 254, 240, 0.85],
    shadow: [48, 76, 92, 0.56],
    contour: "rgba(122, 80, 36, 0.68)",
    indexContour: "rgba(122, 80, 36, 0.8)",
    label: "#45290A",
  },
  dark: {
    tints: [
      [0, [40, 54, 48, 1]],
      [350, [44, 57, 49, 1]],
      [750, [53, 61, 51, 1]],
      [1200, [62, 63, 53, 1]],
      [2000, [67, 63, 57, 1]],
      [3200, [68, 67, 68, 1]],
      [4500, [74, 78, 84, 1]],
    ],
    light: [150, 158, 146, 0.42],
    shadow: [6, 10, 18, 0.8],
    contour: "rgba(206, 178, 132, 0.48)",
    indexContour: "rgba(216, 186, 136, 0.6)",
    label: "#EBD9B8",
  },
  // The street map is light in both themes. Nothing here lightens it, so its names stay as dark as they are.
  overStreets: {
    tints: [[0, [0, 0, 0, 0]]],
    light: [0, 0, 0, 0],
    shadow: [36, 48, 64, 0.42],
    contour: "rgba(122, 80, 36, 0.55)",
    indexContour: "rgba(122, 80, 36, 0.6)",
    label: "#45290A",
  },
};
