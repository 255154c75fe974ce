import type { LatLon } from "../../types/geo";
import { asPoint, ensure } from "../../utils/storage/checkedValues";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";
import { LAST_VIEW_KEY } from "../../utils/storage/storedKeys";
import { loadFields, saveFields } from "./smallRecord";

export interface LastView {
  centre: LatLon;
  zoom: number;
}

/** Where the user last looked. Never rejects: null when it is unknown or damaged. */
export async function loadLastView(): Promise<LastView | null> {
  const { lat, lon, zoom } = await loadFields(LAST_VIEW_KEY);
  try {
    ensure(
      typeof zoom === "number" && zoom >= 0 && zoom <= MAX_ZOOM,
      "The zoom is not one that the map has",
    );
    return { centre: asPoint(lat, lon), zoom };
  } catch {
    return null;
  }
}

export const saveLastView = ({ centre, zoom }: LastView): Promise<void> =>
  saveFields(LAST_VIEW_KEY, { lat: centre.lat, lon: centre.lon, zoom });
