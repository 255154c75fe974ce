import type { LatLon } from "../../types/geo";
import type { DragPhase } from "../../types/mapMessages";
import type { SectorOverlay } from "../../types/overlays";
import { roundAzimuth } from "../../utils/geo/angles";
import { bearingDeg, distanceM } from "../../utils/geo/geodesy";

import type { Send } from "../bridge";
import type { Viewport } from "../viewport/viewport";
import {
  fromScreen,
  toScreen,
  withinMap,
  type ScreenPoint,
} from "../viewport/view";
import type { DragTarget } from "../gestures/presses";
import { pixelDistance, shifted } from "../geometry/lines";
import type { DraggedSite, SiteDrag } from "./draggedSite";

/** This close to the tower, a finger points nowhere in particular. */
const DEAD_ZONE_PX = 12;

export function createDragTargets(
  viewport: Viewport,
  site: DraggedSite,
  send: Send,
) {
  function report(phase: DragPhase, drag: SiteDrag) {
    if (drag.part === "pin") {
      send({ type: "pinDrag", phase, point: drag.centre });
    } else {
      const { label, azimuthDeg } = drag;
      send({ type: "azimuthDrag", phase, label, azimuthDeg });
    }
  }

  function draggable(
    start: SiteDrag,
    after: (travel: ScreenPoint) => SiteDrag,
  ): DragTarget {
    function finish(phase: DragPhase, drag: SiteDrag) {
      site.drop(drag);
      report(phase, drag);
    }
    return {
      onStart: () => site.dragTo(start),
      onMove(travel) {
        const drag = after(travel);
        site.dragTo(drag);
        report("move", drag);
      },
      onDrop: (travel) => finish("end", after(travel)),
      onCancel: () => finish("cancel", start),
    };
  }

  return {
    lockedPin: (): DragTarget => ({
      pansMap: true,
      onStart: () => send({ type: "lockedDrag" }),
    }),

    pin: (centre: LatLon, tip: ScreenPoint) =>
      draggable({ part: "pin", centre }, (travel) => ({
        part: "pin",
        centre: withinMap(fromScreen(viewport.view(), shifted(tip, travel))),
      })),

    handle(centre: LatLon, sector: SectorOverlay, knob: ScreenPoint) {
      const { label, azimuthDeg } = sector;
      const held = fromScreen(viewport.view(), knob);
      const asideDeg = (bearingDeg(centre, held) ?? azimuthDeg) - azimuthDeg;
      const start = {
        part: "handle",
        label,
        azimuthDeg,
        asideDeg,
        reachM: distanceM(centre, held),
      } as const;
      let aim = start;
      return draggable(aim, (travel) => {
        const view = viewport.view();
        const at = shifted(knob, travel);
        const target = fromScreen(view, at);
        const bearing = bearingDeg(centre, target);
        const isClear =
          pixelDistance(toScreen(view, centre), at) > DEAD_ZONE_PX;
        if (bearing !== null && isClear) {
          aim = {
            ...start,
            azimuthDeg: roundAzimuth(bearing - asideDeg),
            reachM: distanceM(centre, target),
          };
        }
        return aim;
      });
    },
  };
}
