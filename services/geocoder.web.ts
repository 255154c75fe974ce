import type { geocode as geocodeOnPhone } from "./geocoder";

/** A browser has no geocoder of its own. */
export const geocode: typeof geocodeOnPhone = async () => null;
