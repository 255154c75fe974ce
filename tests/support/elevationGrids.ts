import type { SamplesPerSide } from "../../types/elevation";
import type { LatLon } from "../../types/geo";
import { fileSize, squareNamedIn, VOID } from "../../utils/elevation/hgt";

/** Metres, or null for a void. */
export type Ground = (point: LatLon) => number | null;

/** The content of the .hgt file for a square such as "N36W085". */
export function hgtBytes(
  name: string,
  ground: Ground,
  samples: SamplesPerSide = 1201,
): Buffer {
  const { south, west } = squareNamedIn(name)!;
  const bytes = Buffer.alloc(fileSize(samples));
  const view = new DataView(bytes.buffer);
  // Jest makes each look-up of a global slow.
  const { round } = Math;
  for (let row = 0; row < samples; row++) {
    const lat = south + 1 - row / (samples - 1);
    for (let column = 0; column < samples; column++) {
      const metres = ground({ lat, lon: west + column / (samples - 1) });
      const at = (row * samples + column) * 2;
      view.setInt16(at, metres === null ? VOID : round(metres));
    }
  }
  return bytes;
}

const { sin, cos } = Math;

/** Ridges and valleys a few kilometres apart, between about 300 and 1,300 m. */
export const hills: Ground = ({ lat, lon }) =>
  800 +
  330 * sin(lat * 90) * cos(lon * 70) +
  130 * sin(lat * 310 + lon * 230) +
  35 * cos(lat * 1130 - lon * 970);
