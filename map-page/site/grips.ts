import type { LatLon } from "../../types/geo";
import type { DragPhase } from "../../types/mapMessages";
import type { SectorOverlay } from "../../types/overlays";
import { roundAzimuth } from "../../utils/geo/angles";
import { bearingDeg, distanceM } from "../../utils/geo/geodesy";
import { MAX_MAP_LATITUDE } from "../../utils/geo/mapLimits";
import type { Send } from "../bridge";
import type { Camera } from "../camera/camera";
import { fromScreen, toScreen, type ScreenPoint } from "../camera/view";
import type { Grip } from "../gestures/presses";
import { gapBetween, shifted } from "../plane/lines";
import { clamp } from "../plane/rects";
import type { HeldSite, Hold } from "./heldSite";

/** This close to the tower, a finger points nowhere in particular. */
const DEAD_ZONE_PX = 12;

export function createGrips(camera: Camera, site: HeldSite, send: Send) {
  function report(phase: DragPhase, hold: Hold) {
    if (hold.part === "pin") {
      send({ type: "pinDrag", phase, point: hold.centre });
    } else {
      const { label, azimuthDeg } = hold;
      send({ type: "azimuthDrag", phase, label, azimuthDeg });
    }
  }

  function gripOn(start: Hold, after: (travel: ScreenPoint) => Hold): Grip {
    function finish(phase: DragPhase, hold: Hold) {
      site.drop(hold);
      report(phase, hold);
    }
    return {
      onStart: () => site.carry(start),
      onMove(travel) {
        const hold = after(travel);
        site.carry(hold);
        report("move", hold);
      },
      onDrop: (travel) => finish("end", after(travel)),
      onCancel: () => finish("cancel", start),
    };
  }

  return {
    lockedPin: (): Grip => ({
      pansMap: true,
      onStart: () => send({ type: "lockedDrag" }),
    }),

    pin: (centre: LatLon, tip: ScreenPoint) =>
      gripOn({ part: "pin", centre }, (travel) => {
        const { lat, lon } = fromScreen(camera.view(), shifted(tip, travel));
        const shownLat = clamp(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE);
        return { part: "pin", centre: { lat: shownLat, lon } };
      }),

    handle(centre: LatLon, sector: SectorOverlay, knob: ScreenPoint) {
      const { label, azimuthDeg } = sector;
      const reachM = distanceM(centre, fromScreen(camera.view(), knob));
      let aim: Hold = { part: "handle", label, azimuthDeg, reachM };
      return gripOn(aim, (travel) => {
        const view = camera.view();
        const at = shifted(knob, travel);
        const target = fromScreen(view, at);
        const bearing = bearingDeg(centre, target);
        const isClear = gapBetween(toScreen(view, centre), at) > DEAD_ZONE_PX;
        if (bearing !== null && isClear) {
          aim = {
            part: "handle",
            label,
            azimuthDeg: roundAzimuth(bearing),
            reachM: distanceM(centre, target),
          };
        }
        return aim;
      });
    },
  };
}
