import type { ScreenRect } from "../../types/mapMessages";
import type { SiteOverlay } from "../../types/overlays";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";
import { formatAzimuth } from "../../utils/geo/angles";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { destination } from "../../utils/geo/geodesy";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import { toScreen, type ScreenPoint, type View } from "../camera/view";
import { clipLine } from "../plane/clip";
import { shifted, type Line } from "../plane/lines";
import { grown, nearestFit, rectAround, type Room } from "../plane/rects";
import type { Drawn } from "./drawing";
import { createHandle, HANDLE_KNOB, handleSpot } from "./handle";
import type { Hold } from "./heldSite";
import { LABEL_SIZE, placeLabel, type LabelPlace } from "./labels";
import { pinBox } from "./pin";
import { createPlate } from "./plate";
import type { Stage } from "./stage";

const CLEARANCE = 3;
const READOUT_SIZE = { width: 232, height: 28 };
const READOUT_ABOVE_TIP = 96;

export interface Scene {
  site: SiteOverlay | null;
  hold: Hold | null;
  view: View;
  room: Room;
  covered: ScreenRect[];
  /** How far the sheet has slid since `drawn` was traced. */
  slide: ScreenPoint;
  drawn: Drawn;
}

/** Where things are on the screen, for a finger to find them. */
export interface Seen extends Drawn {
  handle: ScreenPoint | null;
  labels: Partial<Record<SectorLabel, LabelPlace | null>>;
}

function onScreen({ drawn, slide, view }: Scene): Drawn {
  const screen = { x: 0, y: 0, width: view.width, height: view.height };
  const visible = (line: Line) =>
    clipLine(
      line.map((point) => shifted(point, slide)),
      screen,
    );
  return {
    tip: drawn.tip && shifted(drawn.tip, slide),
    sectors: drawn.sectors.map(({ label, line, sight }) => ({
      label,
      line: visible(line),
      sight: visible(sight),
    })),
  };
}

function findHandle({ site, hold, view, room }: Scene, { sectors }: Drawn) {
  if (!site) return null;
  if (hold?.part === "handle")
    return toScreen(
      view,
      destination(site.centre, hold.azimuthDeg, hold.reachM),
    );
  const sector = sectors.find(({ label }) => label === site.selected);
  if (!sector || site.locked || hold) return null;
  return handleSpot(sector, toScreen(view, site.centre), room);
}

/** Places what must stay in the clear: the handle, a dragged pin's coordinates and the labels. */
export function createTags(stage: Stage) {
  const drawHandle = createHandle(stage);
  const drawReadout = createPlate(stage, READOUT_SIZE, "#fff", {
    "data-pin-readout": "",
  });
  const labelPlates = SECTOR_LABELS.map((label) =>
    createPlate(stage, LABEL_SIZE, SECTOR_COLOURS[label], {
      "data-sector-label": label,
    }),
  );
  const labels: Seen["labels"] = {};

  return (scene: Scene): Seen => {
    const { site, hold, covered, slide } = scene;
    const { tip, sectors } = onScreen(scene);
    const onSheet = (at: ScreenPoint | null) => at && shifted(at, slide, -1);

    // Each thing that is placed leaves less room for the next.
    const room = { area: scene.room.area, taken: [...scene.room.taken] };
    const take = (rect: ScreenRect | null) =>
      rect && room.taken.push(grown(rect, CLEARANCE));
    take(tip && pinBox(tip));

    const handle = findHandle(scene, { tip, sectors });
    take(handle && rectAround(handle, HANDLE_KNOB));
    drawHandle(site && site.selected, onSheet(handle), hold?.part === "handle");

    const carried = hold?.part === "pin" && tip ? { ...hold, tip } : null;
    const readout =
      carried &&
      nearestFit(
        rectAround(
          { x: carried.tip.x, y: carried.tip.y - READOUT_ABOVE_TIP },
          READOUT_SIZE,
        ),
        room,
      );
    take(readout);
    drawReadout(
      onSheet(readout),
      carried ? formatCoordinates(carried.centre) : "",
    );

    const lines = sectors.flatMap(({ line, sight }) => [line, sight]);
    sectors.forEach(({ label, line, sight }, index) => {
      const place = placeLabel(
        line.length > 0 ? line : sight,
        lines.filter((other) => other !== line),
        room,
        covered,
        labels[label]?.side ?? 1,
      );
      labels[label] = place;
      take(place && place.rect);
      const sector = site?.sectors.find((given) => given.label === label);
      labelPlates[index]!(
        onSheet(place && place.rect),
        sector ? `${label} ${formatAzimuth(sector.azimuthDeg)}` : "",
        site?.selected === label,
      );
    });

    return { tip, sectors, handle, labels };
  };
}
