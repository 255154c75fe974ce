import type { LatLon } from "../../types/geo";
import { boundingRect, middleOf } from "../geometry/rects";
import {
  fromScreen,
  toScreen,
  type ScreenPoint,
  type View,
} from "../viewport/view";

interface Anchor {
  ground: LatLon;
  at: ScreenPoint;
}

/** Notes the ground that lay between the fingers when a pinch was let go between two zoom levels. */
export function watchPinch(element: HTMLElement, view: () => View) {
  let ground: LatLon | null = null;
  let anchor: Anchor | null = null;

  function onLand({ touches }: TouchEvent) {
    const fingers = Array.from(touches, ({ clientX: x, clientY: y }) => ({
      x,
      y,
    }));
    ground =
      fingers.length === 2
        ? fromScreen(view(), middleOf(boundingRect(fingers)))
        : null;
  }

  function onLift() {
    // Leaflet has kept that ground between the fingers, so they need no watching.
    if (ground && !Number.isInteger(view().zoom))
      anchor = { ground, at: toScreen(view(), ground) };
    ground = null;
  }

  element.addEventListener("touchstart", onLand, { passive: true });
  element.addEventListener("pointerup", onLift);
  element.addEventListener("pointercancel", onLift);

  return {
    isReleased: () => anchor !== null,
    takeAnchor() {
      const taken = anchor;
      anchor = null;
      return taken;
    },
  };
}
