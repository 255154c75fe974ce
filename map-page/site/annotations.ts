import type { ScreenRect } from "../../types/mapMessages";
import type { SiteOverlay } from "../../types/overlays";
import { SECTOR_LABELS } from "../../types/project";
import type { Units } from "../../types/settings";
import { describeAntenna } from "../../utils/geo/antenna";
import { formatAzimuth } from "../../utils/geo/angles";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { destination } from "../../utils/geo/geodesy";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import { toScreen, type ScreenPoint, type View } from "../viewport/view";
import { clipLine } from "../geometry/clip";
import { shifted, type Line } from "../geometry/lines";
import {
  grown,
  nearestFit,
  rectAround,
  squareAround,
  type FreeSpace,
} from "../geometry/rects";
import { ANTENNA_RADIUS, ANTENNA_RING_RADIUS } from "./antennas";
import type { Drawn } from "./drawing";
import { createHandle, HANDLE_KNOB, handlePosition } from "./handle";
import type { SiteDrag } from "./draggedSite";
import {
  LABEL_SIZE,
  createLabelPlacer,
  type LabelPlaces,
} from "./labelPlacement";
import { pinBox } from "./pin";
import { createLabel } from "./label";
import type { SitePanes } from "./panes";
import { startOf } from "./shapes";

const CLEARANCE = 3;
const READOUT_SIZE = { width: 240, height: 28 };
const READOUT_ABOVE_TIP = 96;

export interface AnnotationInput {
  site: SiteOverlay | null;
  drag: SiteDrag | null;
  view: View;
  space: FreeSpace;
  units: Units;
  /** Other things on the screen that no label may cover. */
  marks: ScreenRect[];
  measureLine: Line;
  /** How far the pane has slid since `drawn` was traced. */
  slide: ScreenPoint;
  drawn: Drawn;
}

/** Where things are on the screen, for a finger to find them. */
export interface ScreenSite extends Drawn {
  handle: ScreenPoint | null;
  labels: LabelPlaces;
  /** What they have left. */
  freeSpace: FreeSpace;
}

function onScreen({ drawn, slide, view }: AnnotationInput): Drawn {
  const screen = { x: 0, y: 0, width: view.width, height: view.height };
  const visible = (line: Line) =>
    clipLine(
      line.map((point) => shifted(point, slide)),
      screen,
    );
  return {
    tip: drawn.tip && shifted(drawn.tip, slide),
    sectors: drawn.sectors.map(({ label, line, extension }) => ({
      label,
      line: visible(line),
      extension: visible(extension),
    })),
    antennas: drawn.antennas.map(({ label, at }) => ({
      label,
      at: shifted(at, slide),
    })),
  };
}

function findHandle(
  { site, drag, view, space }: AnnotationInput,
  { sectors }: Drawn,
) {
  if (!site) return null;
  if (drag?.part === "handle")
    return toScreen(
      view,
      destination(
        startOf(site, drag.label),
        drag.azimuthDeg + drag.asideDeg,
        drag.reachM,
      ),
    );
  const sector = sectors.find(({ label }) => label === site.selected);
  if (!sector || site.locked || site.movingAntenna || drag) return null;
  const start = toScreen(view, startOf(site, sector.label));
  return handlePosition(sector, start, space);
}

/** Where a dragged pin or antenna now is, in words. */
function findReadout({ site, drag, view, units }: AnnotationInput) {
  if (!site || !drag || drag.part === "handle") return null;
  return drag.part === "pin"
    ? { at: toScreen(view, drag.centre), text: formatCoordinates(drag.centre) }
    : {
        at: toScreen(view, startOf(site, drag.label)),
        text: describeAntenna(drag.label, drag.offset, units),
      };
}

/** Places what must stay in the clear: the handle, a drag's readout and the labels. */
export function createAnnotations(panes: SitePanes) {
  const drawHandle = createHandle(panes);
  const drawReadout = createLabel(panes, READOUT_SIZE, "#fff", {
    "data-pin-readout": "",
  });
  const drawLabels = SECTOR_LABELS.map((label) =>
    createLabel(panes, LABEL_SIZE, SECTOR_COLOURS[label], {
      "data-sector-label": label,
    }),
  );
  const placeLabels = createLabelPlacer();

  return (input: AnnotationInput): ScreenSite => {
    const { site, drag, slide } = input;
    const drawn = onScreen(input);
    const { tip, sectors, antennas } = drawn;
    const onPane = (at: ScreenPoint | null) => at && shifted(at, slide, -1);

    // Each thing that is placed leaves less space for the next.
    const space = { area: input.space.area, taken: [...input.space.taken] };
    const take = (rect: ScreenRect | null) =>
      rect && space.taken.push(grown(rect, CLEARANCE));
    take(tip && pinBox(tip));
    for (const { label, at } of antennas) {
      const isMoving = label === site?.movingAntenna;
      take(squareAround(at, isMoving ? ANTENNA_RING_RADIUS : ANTENNA_RADIUS));
    }

    const handle = findHandle(input, drawn);
    take(handle && rectAround(handle, HANDLE_KNOB));
    drawHandle(site && site.selected, onPane(handle), drag?.part === "handle");

    const dragged = findReadout(input);
    const readout =
      dragged &&
      nearestFit(
        rectAround(
          { x: dragged.at.x, y: dragged.at.y - READOUT_ABOVE_TIP },
          READOUT_SIZE,
        ),
        space,
      );
    take(readout);
    drawReadout(onPane(readout), dragged?.text ?? "");

    input.marks.forEach(take);
    const labels = placeLabels(sectors, space, input.measureLine);
    sectors.forEach(({ label }, index) => {
      const place = labels[label] ?? null;
      take(place && place.rect);
      const sector = site?.sectors.find((given) => given.label === label);
      drawLabels[index]!(
        onPane(place && place.rect),
        sector ? `${label} ${formatAzimuth(sector.azimuthDeg)}` : "",
        site?.selected === label,
      );
    });

    return { ...drawn, handle, labels, freeSpace: space };
  };
}
