import type { LatLon } from "../../types/geo";
import { fromScreen, type ScreenPoint, type View } from "../viewport/view";
import { boundingRect, middleOf } from "../geometry/rects";

interface Anchor {
  ground: LatLon;
  at: ScreenPoint;
}

/** Notes the ground that lay between the fingers when a pinch was let go between two zoom levels. */
export function watchPinch(element: HTMLElement, view: () => View) {
  const fingers = new Map<number, ScreenPoint>();
  let ground: LatLon | null = null;
  let anchor: Anchor | null = null;

  const between = () => middleOf(boundingRect([...fingers.values()]));
  const note = ({ pointerId, clientX, clientY }: PointerEvent) =>
    fingers.set(pointerId, { x: clientX, y: clientY });

  function onLift({ pointerId }: PointerEvent) {
    if (ground && !Number.isInteger(view().zoom))
      anchor = { ground, at: between() };
    ground = null;
    fingers.delete(pointerId);
  }

  element.addEventListener("pointerdown", (event) => {
    if (event.isPrimary) fingers.clear();
    note(event);
    ground = fingers.size === 2 ? fromScreen(view(), between()) : null;
  });
  element.addEventListener("pointermove", (event) => {
    if (fingers.has(event.pointerId)) note(event);
  });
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
