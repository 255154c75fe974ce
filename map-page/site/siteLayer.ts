import type { ScreenRect } from "../../types/mapMessages";
import type { Overlays } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";
import type { Send } from "../bridge";
import type { ViewportControls } from "../viewport/viewport";

import type { SnapFinder } from "../snapping";
import { toScreen, type ScreenPoint, type View } from "../viewport/view";
import type { DragTarget } from "../gestures/presses";
import { crosses, distanceToLine } from "../geometry/distance";
import { pixelDistance } from "../geometry/lines";
import {
  contains,
  fits,
  grown,
  outlineWithDiagonal,
  overlap,
  rectAround,
  squareAround,
  type FreeSpace,
} from "../geometry/rects";
import type { AvoidedLines } from "../items/avoidedLines";
import { createScaleBar } from "../layout/scaleBar";
import { BARE_LAYOUT, freeSpaceIn, type Layout } from "../layout/layout";
import { createDrawing, type DrawnSite } from "./drawing";
import { fitSite } from "./fitSite";
import { createDragTargets } from "./dragTargets";
import { HANDLE_TARGET } from "./handle";
import { createDraggedSite } from "./draggedSite";
import { pinBox, pinTarget } from "./pin";
import { createPlaces } from "./places";
import { isOnMap, startOf } from "./shapes";
import { createSlidingPane, type DrawArea } from "./slidingPane";
import "./site.css";
import { createPanes } from "./panes";
import { createAnnotations, type ScreenSite } from "./annotations";

const LINE_REACH_PX = 22;
const LABEL_REACH_PX = 9;
const MARK_REACH_PX = 26;
const LINE_WIDTH_PX = 6;

export type SiteLayer = ReturnType<typeof createSiteLayer>;

/** The site, the fix and the found place. They are drawn in screen space, and so stay sharp and exact in a gesture. */
export function createSiteLayer(
  element: HTMLElement,
  viewport: ViewportControls,
  snapAt: SnapFinder,
  send: Send,
) {
  const panes = createPanes(element);
  const scaleBar = createScaleBar(element);
  const places = createPlaces(panes);
  const drawSite = createDrawing(panes);
  const annotate = createAnnotations(panes);
  const pane = createSlidingPane(panes.root, trace);
  const site = createDraggedSite(redraw);
  const dragTargets = createDragTargets(viewport, site, snapAt, send);

  let drawn: DrawnSite;
  let visible: ScreenSite;
  let layout = BARE_LAYOUT;
  let hasCredits = true;
  let contourInterval: string | null = null;
  let cached: { width: number; height: number; space: FreeSpace } | null = null;

  function currentSpace(): FreeSpace {
    const { width, height } = viewport.view();
    if (cached?.width !== width || cached.height !== height) {
      const space = freeSpaceIn({ width, height }, layout, hasCredits);
      const scale = scaleBar.settleIn(space);
      if (scale) space.taken.push(scale);
      cached = { width, height, space };
    }
    return cached.space;
  }

  function shownSite() {
    const current = site.current();
    return current && isOnMap(current.centre) ? current : null;
  }

  function trace(drawArea: DrawArea) {
    scaleBar.draw(drawArea.view, layout.units);
    places.draw(drawArea);
    drawn = drawSite(shownSite(), site.drag()?.part === "pin", drawArea);
  }

  function arrange(view: View, slide: ScreenPoint) {
    visible = annotate({
      site: shownSite(),
      drag: site.drag(),
      space: currentSpace(),
      units: layout.units,
      marks: places.marksOn(view),
      measureLine: places.measureLineOn(view),
      view,
      slide,
      drawn,
    });
  }

  function redraw() {
    const view = viewport.view();
    arrange(view, pane.retrace(view));
  }

  const antennasAt = (at: ScreenPoint) =>
    visible.antennas
      .map((antenna) => ({ ...antenna, gap: pixelDistance(antenna.at, at) }))
      .filter(({ gap }) => gap <= MARK_REACH_PX)
      .sort((a, b) => a.gap - b.gap);

  function dragTargetAt(at: ScreenPoint): DragTarget | null {
    const current = site.current();
    if (!current) return null;
    const { centre, sectors, selected, locked, movingAntenna } = current;
    const antenna = antennasAt(at).find(
      ({ label }) => !locked && label === (movingAntenna ?? selected),
    );
    const antennaTarget = antenna
      ? dragTargets.antenna(current, antenna)
      : null;
    if (movingAntenna) return antennaTarget;
    const { tip, handle } = visible;
    const sector = sectors.find(({ label }) => label === selected);
    if (sector && handle && contains(rectAround(handle, HANDLE_TARGET), at))
      return dragTargets.handle(startOf(current, sector.label), sector, handle);
    if (!tip || !contains(pinTarget(tip), at)) return antennaTarget;
    return locked ? dragTargets.lockedPin() : dragTargets.pin(centre, tip);
  }

  function sectorAt(at: ScreenPoint): SectorLabel | null {
    const { sectors, labels, tip } = visible;
    const labelled = sectors.find(({ label }) => {
      const place = labels[label];
      return place && contains(grown(place.rect, LABEL_REACH_PX), at);
    });
    if (labelled) return labelled.label;
    // Every line meets at the tower, so a tap there means none of them.
    if (tip && pixelDistance(tip, at) < LINE_REACH_PX) return null;
    const [antenna] = antennasAt(at);
    if (antenna) return antenna.label;
    const [nearest] = sectors
      .map(({ label, line, extension }) => ({
        label,
        gap: distanceToLine(at, [...line, ...extension]),
      }))
      .filter(({ gap }) => gap <= LINE_REACH_PX)
      .sort((a, b) => a.gap - b.gap);
    return nearest?.label ?? null;
  }

  const lines = () =>
    visible.sectors.flatMap(({ line, extension }) => [line, extension]);

  viewport.onFrame((view) => arrange(view, pane.follow(view)));
  viewport.onRest(redraw);
  viewport.addDragTargets(dragTargetAt);
  redraw();

  return {
    sectorAt,
    /** For items' labels to keep off. */
    lines: (): AvoidedLines => ({
      always: [
        ...lines(),
        ...Object.values(visible.labels).flatMap((place) =>
          place ? [outlineWithDiagonal(place.rect)] : [],
        ),
      ],
      ifPossible: drawn.wedgeOutlines,
    }),
    freeSpace: currentSpace,
    current: shownSite,
    fix: places.fix,
    isOnFix(at: ScreenPoint) {
      const fix = places.fix();
      return (
        fix !== null &&
        pixelDistance(toScreen(viewport.view(), fix), at) <= MARK_REACH_PX
      );
    },
    showsLine: (label: SectorLabel) =>
      visible.sectors.some(
        (sector) =>
          sector.label === label &&
          sector.line.length + sector.extension.length > 0,
      ),
    isOnPin: (at: ScreenPoint) =>
      visible.tip !== null &&
      contains(grown(pinBox(visible.tip), LABEL_REACH_PX), at),
    /** The tower centre, while its pin can be seen. */
    centreInView() {
      const { tip } = visible;
      const isInView =
        tip &&
        fits(
          squareAround(tip, 0),
          freeSpaceIn(viewport.view(), layout, hasCredits),
        );
      return isInView ? shownSite()?.centre : undefined;
    },
    /** Whether a control lies over the pin or a line. */
    isCovered: () =>
      layout.covered.some(
        (rect) =>
          (visible.tip && overlap(pinBox(visible.tip), rect)) ||
          visible.sectors.some(({ line }) => crosses(line, rect)),
      ),
    update(overlays: Overlays) {
      places.update(overlays);
      if (overlays.site !== undefined) site.receive(overlays.site);
      redraw();
    },
    setLayout(next: Layout) {
      layout = next;
      cached = null;
      redraw();
    },
    keepOffCredits(mayShow: boolean) {
      if (mayShow === hasCredits) return;
      hasCredits = mayShow;
      cached = null;
      redraw();
    },
    setContourInterval(interval: string | null) {
      if (interval === contourInterval) return;
      scaleBar.setContourInterval((contourInterval = interval));
      cached = null;
      redraw();
    },
    /** Whether a small part of the screen, at rest, is in the free space and off the pin, lines, wedges' edges and labels. */
    isClear(rect: ScreenRect) {
      const around = grown(rect, LINE_WIDTH_PX);
      return (
        fits(rect, visible.freeSpace) &&
        ![...lines(), ...drawn.wedgeOutlines].some((line) =>
          crosses(line, around),
        )
      );
    },
    fit(deepestZoom: number) {
      const current = site.current();
      return (
        current &&
        fitSite(current, viewport.view(), currentSpace(), deepestZoom)
      );
    },
  };
}
