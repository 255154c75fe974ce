import { debounce } from "es-toolkit";
import type { LatLon } from "../../types/geo";
import type { DragPhase } from "../../types/mapMessages";
import type { SectorOverlay, SiteOverlay, Snap } from "../../types/overlays";
import { roundAzimuth } from "../../utils/geo/angles";
import { offsetTo } from "../../utils/geo/antenna";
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
import type { SnapFinder } from "../snapping";
import type { ScreenAntenna } from "./antennas";
import type { DraggedSite, SiteDrag } from "./draggedSite";

/** This close to the line's start, a finger points nowhere in particular. */
const DEAD_ZONE_PX = 12;
/** The page draws every frame. The app's figures follow every few, and whenever the finger rests. */
const REPORT = { everyFrames: 15, afterRestMs: 150 };

export function createDragTargets(
  viewport: Viewport,
  site: DraggedSite,
  snapAt: SnapFinder,
  send: Send,
) {
  function draggable<Drag extends SiteDrag>(
    start: Drag,
    after: (travel: ScreenPoint) => Drag,
    report: (phase: DragPhase, drag: Drag) => void,
  ): DragTarget {
    let frames = 0;
    const reportMove = debounce(
      (drag: Drag) => report("move", drag),
      REPORT.afterRestMs,
    );
    function finish(phase: DragPhase, drag: Drag) {
      reportMove.cancel();
      site.drop(drag);
      report(phase, drag);
    }
    return {
      onStart: () => site.dragTo(start),
      onMove(travel) {
        const drag = after(travel);
        site.dragTo(drag);
        reportMove(drag);
        if (++frames % REPORT.everyFrames === 0) reportMove.flush();
      },
      onDrop: (travel) => finish("end", after(travel)),
      onCancel: () => finish("cancel", start),
    };
  }

  const groundAt = (at: ScreenPoint) =>
    withinMap(fromScreen(viewport.view(), at));

  return {
    lockedPin: (): DragTarget => ({
      pansMap: true,
      onStart: () => send({ type: "lockedDrag" }),
    }),

    pin: (centre: LatLon, tip: ScreenPoint) =>
      draggable(
        { part: "pin", centre },
        (travel) => ({ part: "pin", centre: groundAt(shifted(tip, travel)) }),
        (phase, drag) => send({ type: "pinDrag", phase, point: drag.centre }),
      ),

    antenna({ centre, antennas }: SiteOverlay, { label, at }: ScreenAntenna) {
      const part = "antenna";
      let placed: { point: LatLon; snap: Snap | undefined };
      return draggable(
        { part, label, offset: antennas?.[label] ?? null },
        (travel) => {
          const to = shifted(at, travel);
          const snap = snapAt(to, "antenna");
          placed = { point: snap?.point ?? groundAt(to), snap };
          return { part, label, offset: offsetTo(centre, placed.point) };
        },
        (phase) =>
          phase === "end" && send({ type: "antennaDrag", label, ...placed }),
      );
    },

    /** Turns a line about `centre`, where it starts. */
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
      return draggable(
        aim,
        (travel) => {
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
        },
        (phase, drag) =>
          send({
            type: "azimuthDrag",
            phase,
            label,
            azimuthDeg: drag.azimuthDeg,
          }),
      );
    },
  };
}
