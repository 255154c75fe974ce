import { useRef, useState } from "react";
import { Platform } from "react-native";
import { geocode } from "../../services/geocoder";
import type { LatLon, Place } from "../../types/geo";
import {
  MAX_SEARCH_LENGTH,
  readCoordinates,
} from "../../utils/geo/coordinateText";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { useOnline } from "../device/useDevice";

const NEEDS_INTERNET = "Address search needs internet; coordinates still work";
const NO_GEOCODER =
  Platform.OS === "web"
    ? "Address search needs the phone app; coordinates still work"
    : "This build has no address search; coordinates still work";

/** What a search has to say, and the places that it leaves the user to pick from. */
export interface SearchOutcome {
  message: string | null;
  places: Place[];
}

const saying = (message: string, ...places: Place[]): SearchOutcome => ({
  message,
  places,
});

async function lookUp(query: string): Promise<SearchOutcome> {
  try {
    const places = await geocode(query);
    if (!places) return saying(NO_GEOCODER);
    return places.length > 0
      ? { message: null, places }
      : saying("No match. Try a fuller address, or coordinates");
  } catch {
    return saying(NEEDS_INTERNET);
  }
}

/** Coordinates are read on the phone and go straight to `onCoordinates`; other text goes to the geocoder. */
export function usePlaceSearch(onCoordinates: (point: LatLon) => void) {
  const online = useOnline();
  const [outcome, setOutcome] = useState<SearchOutcome | null>(null);
  const newest = useRef(0);

  function clear() {
    newest.current++;
    setOutcome(null);
  }

  async function search(text: string) {
    clear();
    const query = text.trim();
    if (!query) return;

    const reading = readCoordinates(query);
    if (reading.kind === "point")
      return onCoordinates({ lat: reading.lat, lon: reading.lon });
    if (reading.kind === "invalid") {
      const { reason, swapped } = reading;
      const swaps = swapped
        ? [{ ...swapped, label: `Swapped: ${formatCoordinates(swapped)}` }]
        : [];
      return setOutcome(saying(`Invalid coordinates. ${reason}`, ...swaps));
    }
    if (query.length > MAX_SEARCH_LENGTH)
      return setOutcome(
        saying(`A search can have at most ${MAX_SEARCH_LENGTH} characters`),
      );
    if (!online) return setOutcome(saying(NEEDS_INTERNET));

    const turn = newest.current;
    setOutcome(saying("Searching…"));
    const found = await lookUp(query);
    if (turn === newest.current) setOutcome(found);
  }

  return { outcome, search, clear };
}
