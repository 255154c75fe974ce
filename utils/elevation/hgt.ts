import type { SamplesPerSide, Square } from "../../types/elevation";
import type { LatLon } from "../../types/geo";
import { wrap180 } from "../geo/angles";

// An SRTM .hgt file is big-endian 16-bit metres with no header, in rows from north to south.

/** A sample with no height. */
export const VOID = -32768;

export const BYTES_PER_SAMPLE = 2;

const GRIDS: SamplesPerSide[] = [1201, 3601];

export const fileSize = (samples: SamplesPerSide) =>
  samples * samples * BYTES_PER_SAMPLE;

/** Undefined for a size that no .hgt file has. */
export const samplesForSize = (size: number) =>
  GRIDS.find((samples) => fileSize(samples) === size);

const digits = (degrees: number, count: number) =>
  String(Math.abs(degrees)).padStart(count, "0");

/** The square that holds a point. */
export function squareAt({ lat, lon }: LatLon): Square {
  const south = Math.min(Math.floor(lat), 89);
  const west = Math.floor(wrap180(lon));
  const name = `${south < 0 ? "S" : "N"}${digits(south, 2)}${west < 0 ? "W" : "E"}${digits(west, 3)}`;
  return { name, south, west };
}

const SQUARE_NAME = /(?:^|[^a-z])([ns])(\d{2})([ew])(\d{3})(?!\d)/i;

/** The square that a file's name gives, as in "n44w072.SRTMGL1 (1).hgt.zip". */
export function squareNamedIn(fileName: string): Square | undefined {
  const [, ns, lat, ew, lon] = SQUARE_NAME.exec(fileName.toUpperCase()) ?? [];
  if (!ns) return undefined;
  const square = squareAt({
    lat: Number(lat) * (ns === "S" ? -1 : 1) + 0.5,
    lon: Number(lon) * (ew === "W" ? -1 : 1) + 0.5,
  });
  const exists = square.south >= -90 && square.name === ns + lat + ew + lon;
  return exists ? square : undefined;
}

export const hgtName = ({ name }: Square) => `${name}.hgt`;
