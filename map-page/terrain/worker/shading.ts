import { clamp, memoize, range } from "es-toolkit";
import type { Colour, Look } from "../looks";
import type { ScreenPoint } from "../../viewport/view";
import { MARGIN_PX, type Surface } from "./surface";

const TINT_STEP_M = 5;
const HIGHEST_M = 9000;
const STREET_MAP_WHITE = 244;
/** Light and shadow overlap this much on level ground, or their meeting would show as an edge. */
const OVERLAP = 0.25;

/** A look's tint at each step of height. */
const tintTable = memoize(({ tints }: Look) =>
  range(0, HIGHEST_M + 1, TINT_STEP_M).map((metres): Colour => {
    const next = tints.findIndex(([from]) => from > metres);
    if (next < 0) return tints[tints.length - 1]![1];
    const [low, lowColour] = tints[next - 1]!;
    const [high, highColour] = tints[next]!;
    const share = (metres - low) / (high - low);
    return lowColour.map(
      (part, index) => part + share * (highColour[index]! - part),
    ) as Colour;
  }),
);

/** Farther out, samples are farther apart and slopes between them gentler. */
const exaggeration = (level: number) => 1.25 * 1.22 ** Math.max(0, 13 - level);

/** From −1 in full shadow, through 0 on level ground, to 1. The light is in the north-west, as on printed maps. */
function lighting(riseEast: number, riseSouth: number) {
  const squared = riseEast * riseEast + riseSouth * riseSouth;
  // The sum lifts gentle slopes and holds back cliffs, so that plains and peaks both read.
  const scale = 1 / (0.45 + Math.sqrt(squared));
  const facing = (0.78 * riseEast + 0.62 * riseSouth) * scale;
  // Steep ground is darker whichever way it faces, or ridges along the light would vanish.
  return clamp(facing - 0.3 * squared * scale * scale, -1, 1);
}

/** Tints and shades a surface, with a pixel for each of its cells. */
export function shade(surface: Surface, level: number, look: Look) {
  const { coverage, metresPerCell, cellPx } = surface;
  const { values: heights, width } = surface.heights;
  const { light, shadow } = look;
  const tints = tintTable(look);
  const image = new ImageData(width, width);
  const { data } = image;
  // Enlarging the image reads a little past the tile.
  const [first, last] = [
    MARGIN_PX / cellPx - 2,
    width - MARGIN_PX / cellPx + 2,
  ];
  for (let y = first; y < last; y++) {
    const perMetre = exaggeration(level) / (2 * metresPerCell[y]!);
    for (let at = y * width + first; at < y * width + last; at++) {
      const lit = lighting(
        (heights[at + 1]! - heights[at - 1]!) * perMetre,
        (heights[at + width]! - heights[at - width]!) * perMetre,
      );
      if (Number.isNaN(lit + heights[at]!)) continue;
      const tint =
        tints[Math.round(clamp(heights[at]!, 0, HIGHEST_M) / TINT_STEP_M)]!;
      const strength = Math.sqrt(lit * lit + OVERLAP * OVERLAP);
      const lightShare = (light[3] * (strength + lit)) / 2;
      const shadowShare = (shadow[3] * (strength - lit)) / 2;
      const tintShare = tint[3] * (1 - lightShare - shadowShare);
      const alpha = lightShare + shadowShare + tintShare;
      for (let part = 0; part < 3; part++) {
        data[at * 4 + part] =
          (light[part]! * lightShare +
            shadow[part]! * shadowShare +
            tint[part]! * tintShare) /
          alpha;
      }
      data[at * 4 + 3] = 255 * alpha * coverage.values[at]!;
    }
  }
  return image;
}

/** A shaded image's colour at a point of its tile. Where it is see-through, a street map's white lies beneath. */
export function colourAt(
  { data, width }: ImageData,
  { x, y }: ScreenPoint,
  cellPx: number,
) {
  const cell = (px: number) => Math.floor((px + MARGIN_PX) / cellPx);
  const at = (cell(y) * width + cell(x)) * 4;
  const alpha = data[at + 3]! / 255;
  const parts = [...data.subarray(at, at + 3)].map((part) =>
    Math.round(part * alpha + STREET_MAP_WHITE * (1 - alpha)),
  );
  return `rgb(${parts.join()})`;
}
