import { memoize } from "es-toolkit";
import type { ScreenPoint } from "../../viewport/view";
import type { Look } from "../looks";
import { MARGIN_PX, type Surface } from "./surface";

const TINT_STEP_M = 5;
/** Light and shadow overlap this much on level ground, or their meeting would show as an edge. */
const OVERLAP = 0.25;
const STREET_MAP_WHITE = 244;

/** A look's colours as red, green, blue and alpha: its light, its shadow, then its tint at each step of height. */
const paletteOf = memoize(({ light, shadow, tints }: Look) => {
  const palette = [...light, ...shadow];
  tints.forEach(([low, from], index) => {
    const [high, to] = tints[index + 1] ?? [low + TINT_STEP_M, from];
    for (let metres = low; metres < high; metres += TINT_STEP_M) {
      const share = (metres - low) / (high - low);
      for (let part = 0; part < 4; part++)
        palette.push(from[part]! + share * (to[part]! - from[part]!));
    }
  });
  return Float32Array.from(palette);
});
const LIGHT = 0;
const SHADOW = 4;
const FIRST_TINT = 8;
const ALPHA = 3;

/** Farther out, samples are farther apart and slopes between them gentler. */
const exaggeration = (level: number) => 1.25 * 1.22 ** Math.max(0, 13 - level);

/** From −1 in full shadow, through 0 on level ground, to 1. The light is in the north-west, as on printed maps. */
function lighting(riseEast: number, riseSouth: number) {
  const squared = riseEast * riseEast + riseSouth * riseSouth;
  // The sum lifts gentle slopes and holds back cliffs, so that plains and peaks both read.
  const scale = 1 / (0.45 + Math.sqrt(squared));
  const facing = (0.78 * riseEast + 0.62 * riseSouth) * scale;
  // Steep ground is darker whichever way it faces, or ridges along the light would vanish.
  return Math.max(facing - 0.3 * squared * scale * scale, -1);
}

function shadeRow(
  pixels: Uint8Array,
  { heights: { values, width }, coverage, cellPx }: Surface,
  y: number,
  slopePerMetre: number,
  palette: Float32Array,
) {
  // Enlarging the image reads a little past the tile.
  const unused = MARGIN_PX / cellPx - 2;
  const lastTint = palette.length - 4;
  const covered = coverage.values;
  const lightAlpha = palette[LIGHT + ALPHA]! / 2;
  const shadowAlpha = palette[SHADOW + ALPHA]! / 2;
  for (let at = y * width + unused; at < (y + 1) * width - unused; at++) {
    const metres = values[at]!;
    const lit = lighting(
      (values[at + 1]! - values[at - 1]!) * slopePerMetre,
      (values[at + width]! - values[at - width]!) * slopePerMetre,
    );
    if (Number.isNaN(lit + metres)) continue;
    const step = metres > 0 ? (metres / TINT_STEP_M + 0.5) | 0 : 0;
    const tint = Math.min(FIRST_TINT + 4 * step, lastTint);
    const strength = Math.sqrt(lit * lit + OVERLAP * OVERLAP);
    const lightShare = lightAlpha * (strength + lit);
    const shadowShare = shadowAlpha * (strength - lit);
    const tintShare = palette[tint + ALPHA]! * (1 - lightShare - shadowShare);
    const alpha = lightShare + shadowShare + tintShare;
    const perAlpha = 1 / alpha;
    // Each byte drops its fraction, so a half is added.
    for (let part = 0; part < ALPHA; part++) {
      const mixed =
        palette[LIGHT + part]! * lightShare +
        palette[SHADOW + part]! * shadowShare +
        palette[tint + part]! * tintShare;
      pixels[at * 4 + part] = mixed * perAlpha + 0.5;
    }
    pixels[at * 4 + ALPHA] = 255 * alpha * covered[at]! + 0.5;
  }
}

/** Tints and shades a surface, with a pixel for each of its cells. */
export function shade(surface: Surface, level: number, look: Look) {
  const { width, height } = surface.heights;
  const image = new ImageData(width, height);
  // Every value is in range, and clamping each would be slow.
  const pixels = new Uint8Array(image.data.buffer);
  for (let y = 1; y < height - 1; y++) {
    const slopePerMetre = exaggeration(level) / (2 * surface.metresPerCell[y]!);
    shadeRow(pixels, surface, y, slopePerMetre, paletteOf(look));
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
  const alpha = data[at + ALPHA]! / 255;
  const parts = [...data.subarray(at, at + ALPHA)].map((part) =>
    Math.round(part * alpha + STREET_MAP_WHITE * (1 - alpha)),
  );
  return `rgb(${parts.join()})`;
}
