import type { LatLon } from "../../types/geo";
import type { SectorOverlay } from "../../types/overlays";
import { bearingDeg, destination, distanceM } from "./geodesy";

/** A path on the ground, as the point at each share of its length from 0 to 1. */
export type Track = (share: number) => LatLon;

/** A great circle that neared a pole would leave the Mercator world. */
const EXTENSION_LIMIT_LATITUDE = 89;

const ray =
  (centre: LatLon, azimuthDeg: number, fromM: number, toM: number): Track =>
  (share) =>
    destination(centre, azimuthDeg, fromM + (toM - fromM) * share);

const arc =
  (centre: LatLon, radiusM: number, fromDeg: number, sweepDeg: number): Track =>
  (share) =>
    destination(centre, fromDeg + sweepDeg * share, radiusM);

export const circle = (centre: LatLon, radiusM: number) =>
  arc(centre, radiusM, 0, 360);

export const pathBetween = (from: LatLon, to: LatLon) =>
  ray(from, bearingDeg(from, to) ?? 0, 0, distanceM(from, to));

export const centreLine = (centre: LatLon, sector: SectorOverlay) =>
  ray(centre, sector.azimuthDeg, 0, sector.lengthM);

/** The centre line's continuation beyond its end. */
export function extensionLine(centre: LatLon, sector: SectorOverlay): Track {
  const reachM = distanceM(
    { lat: Math.abs(centre.lat), lon: 0 },
    { lat: EXTENSION_LIMIT_LATITUDE, lon: 0 },
  );
  return ray(centre, sector.azimuthDeg, sector.lengthM, reachM);
}

/** Clockwise and end to end: out along one edge, round the rim, and back. A full circle has no edges. */
export function wedgeOutline(
  centre: LatLon,
  { azimuthDeg, beamwidthDeg, lengthM }: SectorOverlay,
): Track[] {
  if (beamwidthDeg === null) return [];
  if (beamwidthDeg === 360) return [circle(centre, lengthM)];
  const firstEdgeDeg = azimuthDeg - beamwidthDeg / 2;
  return [
    ray(centre, firstEdgeDeg, 0, lengthM),
    arc(centre, lengthM, firstEdgeDeg, beamwidthDeg),
    ray(centre, firstEdgeDeg + beamwidthDeg, lengthM, 0),
  ];
}
