import type { LatLon } from "../../types/geo";
import { toDegrees, toRadians, wrap180, wrap360 } from "./angles";

const EARTH_RADIUS_M = 6_371_000;
const COINCIDENT_M = 0.001;

/** Great-circle distance in metres, by the haversine: 0,0 to 0,1 is 111,195. */
export function distanceM(a: LatLon, b: LatLon): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** True azimuth on leaving `a` for `b`, 0 to under 360: 0,0 to 0,1 is 90. Null if they coincide. */
export function bearingDeg(a: LatLon, b: LatLon): number | null {
  if (distanceM(a, b) < COINCIDENT_M) return null;
  const latA = toRadians(a.lat);
  const latB = toRadians(b.lat);
  const eastward = toRadians(b.lon - a.lon);
  const east = Math.sin(eastward) * Math.cos(latB);
  const north =
    Math.cos(latA) * Math.sin(latB) -
    Math.sin(latA) * Math.cos(latB) * Math.cos(eastward);
  return wrap360(toDegrees(Math.atan2(east, north)));
}

/** Where a great circle ends, longitude wrapped: 111,195 m from 0,0 at azimuth 90 is 0,1. */
export function destination(
  from: LatLon,
  azimuthDeg: number,
  metres: number,
): LatLon {
  const lat = toRadians(from.lat);
  const azimuth = toRadians(azimuthDeg);
  const arc = metres / EARTH_RADIUS_M;
  const northward = Math.sin(arc) * Math.cos(azimuth);
  // The end as a unit vector with x through the start's meridian, which stays exact near the poles.
  const x = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * northward;
  const y = Math.sin(arc) * Math.sin(azimuth);
  const z = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * northward;
  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lon: wrap180(from.lon + toDegrees(Math.atan2(y, x))),
  };
}
