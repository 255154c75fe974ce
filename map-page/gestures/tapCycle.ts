import type { LatLon } from "../../types/geo";
import { pixelDistance } from "../geometry/lines";
import {
  fromScreen,
  toScreen,
  type ScreenPoint,
  type View,
} from "../viewport/view";

const SAME_SPOT_PX = 16;

/** Gives a function that picks one of the things under a tap. Another tap there, while that is selected, picks the next. */
export function createTapCycle<Thing>(isSelected: (thing: Thing) => boolean) {
  let last: { place: LatLon; thing: Thing } | null = null;
  let picked = new Set<string>();
  const isNew = (thing: Thing) => !picked.has(JSON.stringify(thing));

  return (view: View, at: ScreenPoint, things: Thing[]) => {
    const goesOn =
      last &&
      isSelected(last.thing) &&
      pixelDistance(toScreen(view, last.place), at) <= SAME_SPOT_PX;
    if (!goesOn) picked.clear();
    // After the last, it starts again with any but that one.
    else if (last && !things.some(isNew))
      picked = new Set([JSON.stringify(last.thing)]);
    const thing = things.find(isNew) ?? things[0];
    if (thing) picked.add(JSON.stringify(thing));
    last = thing ? { place: fromScreen(view, at), thing } : null;
    return thing;
  };
}
