import type { LatLon } from "../../types/geo";
import { toRadians, wrap180 } from "./angles";
import { distanceM } from "./geodesy";

const METRES_PER_DEGREE = distanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** A shape thinner than either of these is a line. */
const LEAST_WIDTH_M = 0.05;
const LEAST_WIDTH_PER_LENGTH = 0.002;

/** The mean width of the triangles that fan out from `apex` is enough. They add up unsigned, since edges may cross. */
function isWideFrom(apex: LatLon, corners: LatLon[]) {
  const points = corners.map(({ lat, lon }) => ({
    east:
      wrap180(lon - apex.lon) *
      Math.cos(toRadians(apex.lat)) *
      METRES_PER_DEGREE,
    north: (lat - apex.lat) * METRES_PER_DEGREE,
  }));
  let area = 0;
  let length = 0;
  for (const [index, from] of points.entries()) {
    const to = points[(index + 1) % points.length] ?? from;
    area += Math.abs(from.east * to.north - from.north * to.east) / 2;
    length = Math.max(length, Math.hypot(from.east, from.north));
  }
  return (
    area > length * Math.max(LEAST_WIDTH_M, length * LEAST_WIDTH_PER_LENGTH)
  );
}

/** False for corners on one spot or one line. The second apex catches four that go out and back. */
export const enclosesArea = (corners: LatLon[]) =>
  corners.length > 2 &&
  corners.slice(0, 2).every((apex) => isWideFrom(apex, corners));

/** A corner any nearer than this to another would hide under its ring. */
const CORNER_REACH_PX = 16;
const WORLD_WIDTH_PX = 256;

/** The index of the first corner that a tap at this zoom lands on, or −1. */
export function tappedCorner(corners: LatLon[], tap: LatLon, zoom: number) {
  const worldWidthM = 360 * METRES_PER_DEGREE * Math.cos(toRadians(tap.lat));
  const reachM = (CORNER_REACH_PX * worldWidthM) / (WORLD_WIDTH_PX * 2 ** zoom);
  return corners.findIndex((corner) => distanceM(corner, tap) <= reachM);
}
