import type { ScreenRect } from "../../types/mapMessages";
import type { SiteOverlay } from "../../types/overlays";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";
import { destination } from "../../utils/geo/geodesy";
import { toScreen, type ScreenPoint, type View } from "../camera/view";
import { grown, rectAround, type Room } from "../plane/rects";
import { createHandle, HANDLE_KNOB, handleSpot } from "./handle";
import type { Hold } from "./heldSite";
import { placeLabel, type LabelPlace } from "./labels";
import { createPin, pinBox } from "./pin";
import { markPoint } from "./places";
import { createSector, type SeenSector } from "./sector";
import { lensOn } from "./shapes";
import type { Stage } from "./stage";

const CLEARANCE = 3;

/** Where the last frame put things, for a finger to find them. */
export interface Drawn {
  tip: ScreenPoint | null;
  handle: ScreenPoint | null;
  sectors: SeenSector[];
  labels: Partial<Record<SectorLabel, LabelPlace | null>>;
}

const NOTHING_DRAWN: Drawn = {
  tip: null,
  handle: null,
  sectors: [],
  labels: {},
};

/** Draws the pin, the sectors, their labels and the handle. */
export function createDrawing(stage: Stage) {
  const pin = createPin(stage);
  const sectors = SECTOR_LABELS.map((label) => createSector(stage, label));
  const drawHandle = createHandle(stage);
  let site: SiteOverlay | null = null;
  let hold: Hold | null = null;
  let drawn = NOTHING_DRAWN;

  function findHandle(view: View, seen: SeenSector[], room: Room) {
    if (!site) return null;
    const { centre, selected, locked } = site;
    if (hold?.part === "handle")
      return toScreen(view, destination(centre, hold.azimuthDeg, hold.reachM));
    const sector = seen.find(({ label }) => label === selected);
    if (!sector || locked || hold) return null;
    return handleSpot(sector, toScreen(view, centre), room);
  }

  function draw(view: View, room: Room, covered: ScreenRect[]) {
    const lens = site && lensOn(view, site.centre);
    const seen = lens ? sectors.map((sector) => sector.draw(lens)) : [];
    const tip = markPoint(view, site && site.centre);
    pin.draw(
      tip,
      seen.some(({ line }) => line.length > 0),
    );

    const handle = findHandle(view, seen, room);
    const isTurning = hold?.part === "handle";
    drawHandle(site && site.selected, handle, isTurning);

    // Each thing that is placed leaves less room for the next.
    const left = { area: room.area, taken: [...room.taken] };
    const take = (rect: ScreenRect | null) =>
      rect && left.taken.push(grown(rect, CLEARANCE));
    take(tip && pinBox(tip));
    take(handle && rectAround(handle, HANDLE_KNOB));
    const carried =
      tip && hold?.part === "pin"
        ? { tip, centre: hold.centre, room: left }
        : null;
    take(pin.drawCarried(carried));

    const labels: Drawn["labels"] = {};
    const lines = seen.flatMap(({ line, sight }) => [line, sight]);
    sectors.forEach((sector, index) => {
      const own = seen[index];
      const place = own
        ? placeLabel(
            own.line.length > 0 ? own.line : own.sight,
            lines.filter((line) => line !== own.line),
            left,
            covered,
            drawn.labels[sector.label]?.side ?? 1,
          )
        : null;
      labels[sector.label] = place;
      take(place && place.rect);
      // On whole pixels, text stays crisp.
      sector.placeLabel(
        place && { x: Math.round(place.rect.x), y: Math.round(place.rect.y) },
      );
    });

    drawn = { tip, handle, sectors: seen, labels };
  }

  return {
    draw,
    drawn: () => drawn,
    set(next: SiteOverlay | null, held: Hold | null) {
      site = next;
      hold = held;
      for (const sector of sectors) {
        const given = next?.sectors.find(({ label }) => label === sector.label);
        if (next && given)
          sector.set(next.centre, given, next.selected === sector.label);
        else sector.clear();
      }
    },
  };
}
