import type { LatLon } from "../../types/geo";

export type CoordinateReading =
  | { kind: "point"; lat: number; lon: number }
  | { kind: "invalid"; reason: string; swapped?: LatLon }
  | { kind: "text" };

export function readCoordinates(text: string): CoordinateReading {
  const pair = /^([+-]?\d{1,3}(?:\.\d+)?)[,\s]+([+-]?\d{1,3}(?:\.\d+)?)$/.exec(
    text.trim(),
  );
  if (!pair) return { kind: "text" };
  const [lat, lon] = [Number(pair[1]), Number(pair[2])];
  if (Math.abs(lat) > 90)
    return { kind: "invalid", reason: "Latitude must be within ±90°." };
  if (Math.abs(lon) > 180)
    return { kind: "invalid", reason: "Longitude must be within ±180°." };
  return { kind: "point", lat, lon };
}
