import type { SectorLabel } from "../../types/project";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import type { ScreenPoint } from "../camera/view";
import { html, onChange, placer } from "../dom";
import { gapBetween, spotsAlong } from "../plane/lines";
import { fits, rectAround, type Room } from "../plane/rects";
import type { SeenSector } from "./sector";
import type { Stage } from "./stage";

export const HANDLE_TARGET = { width: 52, height: 52 };
/** What must be in the clear: the knob, and a little of the target round it. */
export const HANDLE_KNOB = { width: 40, height: 40 };
/** Nearer the tower, a finger would cover the pin and a pixel would be a degree. */
const CLEAR_OF_TOWER_PX = 76;

/** The line's end, or the last free spot before it, or else the first along the dashes. */
export function handleSpot(
  { line, sight }: SeenSector,
  tower: ScreenPoint,
  room: Room,
): ScreenPoint | null {
  for (const spots of [spotsAlong(line, 1), spotsAlong(sight, 0)]) {
    for (const spot of spots) {
      const isFree =
        gapBetween(tower, spot) >= CLEAR_OF_TOWER_PX &&
        fits(rectAround(spot, HANDLE_KNOB), room);
      if (isFree) return spot;
    }
  }
  return null;
}

export function createHandle(stage: Stage) {
  const handle = html("div", { class: "handle" });
  Object.assign(handle.style, {
    width: `${HANDLE_TARGET.width}px`,
    height: `${HANDLE_TARGET.height}px`,
    margin: `${-HANDLE_TARGET.height / 2}px ${-HANDLE_TARGET.width / 2}px`,
  });
  const put = placer(stage.sheet, handle);
  const belongTo = onChange((label: SectorLabel) => {
    handle.dataset.sectorHandle = label;
    handle.style.color = SECTOR_COLOURS[label];
  });
  const setHeld = onChange((isHeld: boolean) =>
    handle.classList.toggle("held", isHeld),
  );

  return (label: SectorLabel | null, at: ScreenPoint | null, held: boolean) => {
    put(at);
    setHeld(held);
    if (label) belongTo(label);
  };
}
