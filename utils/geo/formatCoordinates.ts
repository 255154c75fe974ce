import type { LatLon } from "../../types/geo";

function withHemisphere(degrees: number, positive: string, negative: string) {
  const digits = Math.abs(degrees).toFixed(6);
  return `${digits}° ${degrees < 0 && Number(digits) > 0 ? negative : positive}`;
}

/** "39.742150° N, 104.987630° W": six decimals are about 0.1 m. */
export const formatCoordinates = ({ lat, lon }: LatLon) =>
  `${withHemisphere(lat, "N", "S")}, ${withHemisphere(lon, "E", "W")}`;
