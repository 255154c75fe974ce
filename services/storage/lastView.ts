import * as v from "valibot";
import type { LatLon } from "../../types/geo";
import { pointSchema, within } from "../../types/project";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";
import { LAST_VIEW_KEY } from "../../utils/storage/storedKeys";
import { loadFields, saveFields } from "./smallRecord";

export interface LastView {
  centre: LatLon;
  zoom: number;
}

const storedView = v.object({
  ...pointSchema.entries,
  zoom: within({ min: 0, max: MAX_ZOOM }),
});

/** Where the user last looked. Never rejects: null when it is unknown or damaged. */
export async function loadLastView(): Promise<LastView | null> {
  const view = await loadFields(LAST_VIEW_KEY);
  if (!v.is(storedView, view)) return null;
  return { centre: { lat: view.lat, lon: view.lon }, zoom: view.zoom };
}

export const saveLastView = ({ centre, zoom }: LastView): Promise<void> =>
  saveFields(LAST_VIEW_KEY, { lat: centre.lat, lon: centre.lon, zoom });
