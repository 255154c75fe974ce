import type { Units } from "../../types/settings";

export const METRES_PER = { m: 1, ft: 0.3048, km: 1000, mi: 1609.344 } as const;

export const inUnits = (metres: number, units: Units) =>
  metres / METRES_PER[units];

export const LONG_UNIT = { m: "km", ft: "mi" } as const;

/** A distance to read, not to edit: "8.4 m", "500 m", "1.25 km", "111.2 km". */
export function formatDistance(metres: number, units: Units): string {
  const long = metres / METRES_PER[LONG_UNIT[units]];
  if (long >= 1)
    return `${Number(long.toFixed(long < 100 ? 2 : 1))} ${LONG_UNIT[units]}`;
  const short = inUnits(metres, units);
  return `${Number(short.toFixed(short < 10 ? 1 : 0))} ${units}`;
}

export const formatAccuracy = (metres: number | null, units: Units) =>
  metres === null ? "accuracy unknown" : `±${formatDistance(metres, units)}`;

/** So that a line never breaks between a number and its unit or hemisphere. */
export const withUnbrokenUnits = (text: string) =>
  text.replace(/([\d°]) (?=(?:k?m|ft|mi|[NSEW])\b)/g, "$1\u00a0");
