import type { Overlays } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";
import type { Send } from "../bridge";
import type { CameraControls } from "../camera/camera";
import type { Framing } from "../camera/moves";
import type { ScreenPoint, View } from "../camera/view";
import type { Grip } from "../gestures/presses";
import { distanceToLine } from "../plane/clip";
import { gapBetween } from "../plane/lines";
import { contains, grown, rectAround, type Room } from "../plane/rects";
import { createScaleBar } from "../surround/scaleBar";
import { BARE_SURROUND, roomIn, type Surround } from "../surround/surround";
import { createDrawing, type Drawn } from "./drawing";
import { frameSite } from "./framing";
import { createGrips } from "./grips";
import { HANDLE_TARGET } from "./handle";
import { createHeldSite } from "./heldSite";
import { pinTarget } from "./pin";
import { createPlaces } from "./places";
import { isOnMap } from "./shapes";
import { createSheet, type Tracing } from "./sheet";
import "./site.css";
import { createStage } from "./stage";
import { createTags, type Seen } from "./tags";

const LINE_REACH_PX = 22;
const LABEL_REACH_PX = 9;

/** The site, the fix and the found place. They are drawn in screen space, and so stay sharp and exact in a gesture. */
export function createSiteLayer(
  element: HTMLElement,
  camera: CameraControls,
  send: Send,
) {
  const stage = createStage(element);
  const scaleBar = createScaleBar(element);
  const places = createPlaces(stage);
  const drawSite = createDrawing(stage);
  const placeTags = createTags(stage);
  const sheet = createSheet(stage.sheet, trace);
  const site = createHeldSite(redraw);
  const grips = createGrips(camera, site, send);

  let drawn: Drawn;
  let seen: Seen;
  let surround = BARE_SURROUND;
  let layout: { width: number; height: number; room: Room } | null = null;

  function currentRoom(): Room {
    const { width, height } = camera.view();
    if (layout?.width !== width || layout.height !== height) {
      const room = roomIn({ width, height }, surround);
      const plate = scaleBar.settleIn(room);
      if (plate) room.taken.push(plate);
      layout = { width, height, room };
    }
    return layout.room;
  }

  function shownSite() {
    const current = site.current();
    return current && isOnMap(current.centre) ? current : null;
  }

  function trace(tracing: Tracing) {
    scaleBar.draw(tracing.view, surround.units);
    places.draw(tracing);
    drawn = drawSite(shownSite(), site.hold()?.part === "pin", tracing);
  }

  function arrange(view: View, slide: ScreenPoint) {
    seen = placeTags({
      site: shownSite(),
      hold: site.hold(),
      room: currentRoom(),
      covered: surround.covered,
      view,
      slide,
      drawn,
    });
  }

  function redraw() {
    const view = camera.view();
    arrange(view, sheet.retrace(view));
  }

  function gripAt(at: ScreenPoint): Grip | null {
    const current = site.current();
    if (!current) return null;
    const { centre, sectors, selected, locked } = current;
    const { tip, handle } = seen;
    const sector = sectors.find(({ label }) => label === selected);
    if (sector && handle && contains(rectAround(handle, HANDLE_TARGET), at))
      return grips.handle(centre, sector, handle);
    if (!tip || !contains(pinTarget(tip), at)) return null;
    return locked ? grips.lockedPin() : grips.pin(centre, tip);
  }

  function sectorAt(at: ScreenPoint): SectorLabel | null {
    const { sectors, labels, tip } = seen;
    const labelled = sectors.find(({ label }) => {
      const place = labels[label];
      return place && contains(grown(place.rect, LABEL_REACH_PX), at);
    });
    if (labelled) return labelled.label;
    // Every line meets at the tower, so a tap there means none of them.
    if (tip && gapBetween(tip, at) < LINE_REACH_PX) return null;
    const [nearest] = sectors
      .map(({ label, line, sight }) => ({
        label,
        gap: distanceToLine(at, [...line, ...sight]),
      }))
      .filter(({ gap }) => gap <= LINE_REACH_PX)
      .sort((a, b) => a.gap - b.gap);
    return nearest?.label ?? null;
  }

  camera.onFrame((view) => arrange(view, sheet.follow(view)));
  camera.onRest(redraw);
  camera.offerGrips(gripAt);
  redraw();

  return {
    sectorAt,
    update(overlays: Overlays) {
      places.update(overlays);
      if (overlays.site !== undefined) site.receive(overlays.site);
      redraw();
    },
    setLayout(next: Surround) {
      surround = next;
      layout = null;
      redraw();
    },
    framing: (): Framing => (deepestZoom) => {
      const current = site.current();
      return (
        current && frameSite(current, camera.view(), currentRoom(), deepestZoom)
      );
    },
  };
}
