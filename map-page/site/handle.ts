import type { SectorLabel } from "../../types/project";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import type { ScreenPoint } from "../viewport/view";
import { html, onChange, positionWriter } from "../dom";
import { pixelDistance, pointsAlong } from "../geometry/lines";
import {
  fits,
  middleOf,
  nearestFit,
  rectAround,
  type FreeSpace,
} from "../geometry/rects";
import type { ScreenSector } from "./sector";
import type { SitePanes } from "./panes";

export const HANDLE_TARGET = { width: 52, height: 52 };
/** What must be in the clear: the knob, and a little of the target round it. */
export const HANDLE_KNOB = { width: 40, height: 40 };
/** Nearer the tower, a finger would cover the pin and a pixel would be a degree. */
const CLEAR_OF_TOWER_PX = [76, 40];

/** The line's end, or the last free point before it, or the first along the dashes, or else the nearest free place. */
export function handlePosition(
  { line, extension }: ScreenSector,
  tower: ScreenPoint,
  space: FreeSpace,
): ScreenPoint | null {
  let wanted: ScreenPoint | undefined;
  for (const clearPx of CLEAR_OF_TOWER_PX) {
    for (const points of [pointsAlong(line, 1), pointsAlong(extension, 0)]) {
      for (const point of points) {
        if (pixelDistance(tower, point) < clearPx) continue;
        if (fits(rectAround(point, HANDLE_KNOB), space)) return point;
        wanted ??= point;
      }
    }
  }
  wanted ??= line[line.length - 1];
  const free = wanted && nearestFit(rectAround(wanted, HANDLE_KNOB), space);
  return free ? middleOf(free) : null;
}

export function createHandle(panes: SitePanes) {
  const handle = html("div", { class: "handle" });
  Object.assign(handle.style, {
    width: `${HANDLE_TARGET.width}px`,
    height: `${HANDLE_TARGET.height}px`,
    margin: `${-HANDLE_TARGET.height / 2}px ${-HANDLE_TARGET.width / 2}px`,
  });
  const put = positionWriter(panes.root, handle);
  const belongTo = onChange((label: SectorLabel) => {
    handle.dataset.sectorHandle = label;
    handle.style.color = SECTOR_COLOURS[label];
  });
  const setDragged = onChange((isDragged: boolean) =>
    handle.classList.toggle("dragged", isDragged),
  );

  return (
    label: SectorLabel | null,
    at: ScreenPoint | null,
    dragged: boolean,
  ) => {
    put(at);
    setDragged(dragged);
    if (label) belongTo(label);
  };
}
