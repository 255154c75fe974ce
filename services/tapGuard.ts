import { createStore } from "zustand";
import {
  isSamePlace,
  isSecondTap,
  type Touch,
  type TouchPoint,
} from "../utils/doubleTap";

/** The place of the latest tap, while `DoubleTapGuard` covers it. */
const covered = createStore<TouchPoint | null>(() => null);
let landed: Touch | null = null;
let lifted: Touch | null = null;

const cover = (place: TouchPoint | null) => covered.setState(place, true);

/** Tells the second tap of a double tap, for the whole window. */
export const tapGuard = {
  covered,
  cover,

  /** True if this touch is to be ignored. */
  land(touch: Touch) {
    landed = touch;
    const place = covered.getState();
    return (
      isSecondTap(lifted, touch) ||
      (place !== null && isSamePlace(place, touch))
    );
  },

  /** An ignored tap counts too, so that a burst of any length is one tap. */
  lift(touch: Touch) {
    if (landed && isSamePlace(landed, touch)) {
      lifted = touch;
      cover(touch);
    }
    landed = null;
  },

  /** The tap that is going on may be followed at once by another. */
  allowRepeat() {
    landed = lifted = null;
    cover(null);
  },
};
