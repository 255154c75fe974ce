import { requireOptionalNativeModule } from "expo";
import pTimeout from "p-timeout";
import type { Place } from "../types/geo";

type NextLocation = typeof import("expo-location/next");

const MAX_RESULTS = 10;
const TIMEOUT_MS = 12_000;

/** The phone's own geocoder. Null in a build that lacks it; rejects offline, on refusal or on a hang. */
export async function geocode(query: string): Promise<Place[] | null> {
  // Loading the module without its native half is fatal, and Metro lets no `catch` see that.
  if (!requireOptionalNativeModule("LocationModuleNext")) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it must load only after the check.
  const { Location } = require("expo-location/next") as NextLocation;

  const addresses = await pTimeout(Location.geocode(query), {
    milliseconds: TIMEOUT_MS,
  });
  return addresses
    .slice(0, MAX_RESULTS)
    .map(({ coordinates, formattedAddress, name, city, country }) => ({
      label:
        formattedAddress ||
        [name, city, country].filter(Boolean).join(", ") ||
        query,
      lat: coordinates.latitude,
      lon: coordinates.longitude,
    }));
}
