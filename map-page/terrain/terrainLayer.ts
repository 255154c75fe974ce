import { debounce } from "es-toolkit";
import { MIN_TERRAIN_ZOOM } from "../../utils/geo/mapLimits";
import type { Send } from "../bridge";
import { onChange } from "../dom";
import type { View } from "../viewport/view";
import type { Viewport } from "../viewport/viewport";
import { createContourLabels, type IsClear } from "./contourLabels";
import type { PaintResult, SamplesReply, TerrainStyle } from "./jobs";
import { LOOKS } from "./looks";
import { startPainter, type Painter } from "./painter";
import { createSheet, type Sheet } from "./sheet";
import { BARE_SETTINGS, styleFor, type TerrainSettings } from "./style";
import "./terrain.css";

/** Tiles this near the view are painted before a pan shows them. */
const AHEAD_PX = 48;
/** A sheet stands in for the next one if it is within this many zoom levels. */
const MOST_STRETCH = 3;
/** Labels make way once an edit pauses, and so add nothing to its frames. */
const EDIT_PAUSE_MS = 200;

interface Surroundings {
  send: Send;
  isClear: IsClear;
  /** Takes "20 m", or null when no contours are drawn. */
  showInterval(interval: string | null): void;
}

/** Shaded relief and contours. A worker paints them, and the page only places its tiles and labels. */
export function createTerrainLayer(
  element: HTMLElement,
  viewport: Viewport,
  { send, isClear, showInterval }: Surroundings,
) {
  const labels = createContourLabels(element, isClear);
  const showBusy = onChange((isBusy: boolean) =>
    element.setAttribute("aria-busy", String(isBusy)),
  );
  let settings = BARE_SETTINGS;
  let style: TerrainStyle = styleFor(settings);
  let painter: Painter | null = null;
  let sheet: Sheet | null = null;
  /** The last zoom's tiles, which stay until this one's are ready. */
  let standIn: Sheet | null = null;
  let interval: number | null = null;
  /** The interval changes only at rest, and never under a moving finger. */
  let mayChangeInterval = false;
  let isAtRest = true;

  function dropStandIn() {
    standIn?.remove();
    standIn = null;
  }

  function stop() {
    dropStandIn();
    sheet?.remove();
    painter?.stop();
    sheet = painter = interval = null;
    labels.clear();
    showInterval(null);
    showBusy(false);
  }

  function arrangeLabels() {
    if (!sheet || !isAtRest || painter?.isBusy()) return;
    const spots = sheet.tiles().flatMap((tile) => tile.spots);
    labels.arrange(spots, viewport.view(), LOOKS[style.look].label);
  }
  const arrangeLabelsSoon = debounce(arrangeLabels, EDIT_PAUSE_MS);

  /** Shows a job's tiles all at once, so that neighbours never differ in interval or look. */
  function show(result: PaintResult, tiles: ReturnType<Sheet["tiles"]>) {
    for (const painted of result.tiles) tiles[painted.index]!.show(painted);
    dropStandIn();
    if (result.interval !== interval) labels.clear();
    interval = result.interval;
    showInterval(interval === null ? null : `${interval} ${style.units}`);
  }

  function paintWhatIsMissing() {
    if (!sheet || !painter || painter.isBusy()) return;
    const tiles = sheet.tiles();
    const hasWork =
      mayChangeInterval ||
      tiles.some(({ steepness }) => steepness === undefined);
    showBusy(hasWork);
    if (!hasWork) return;

    const asked = { sheet, style };
    painter.paint(
      {
        type: "paint",
        level: sheet.level,
        style,
        tiles: tiles.map(({ ground, steepness }) => ({ ground, steepness })),
        interval,
        mayChangeInterval,
      },
      (result) => {
        if (asked.sheet === sheet && asked.style === style) show(result, tiles);
        else for (const { bitmap } of result.tiles) bitmap?.close();
        paintWhatIsMissing();
        arrangeLabels();
      },
    );
    mayChangeInterval = false;
  }

  /** A pinch only stretches the tiles that there are. */
  function follow(view: View) {
    if (!sheet) return;
    if (view.zoom === sheet.level) {
      sheet.cover(view, AHEAD_PX);
      paintWhatIsMissing();
    }
    sheet.align(view);
    standIn?.align(view);
    labels.align(view);
  }

  function startSheet(level: number) {
    // While there is a stand-in, the sheet is still blank.
    if (standIn) sheet?.remove();
    else standIn = sheet;
    if (standIn && Math.abs(standIn.level - level) > MOST_STRETCH) {
      dropStandIn();
      labels.clear();
    }
    sheet = createSheet(element, level);
    interval = null;
  }

  function settle(view: View) {
    const level = Math.round(view.zoom);
    if (style.files.length === 0 || level < MIN_TERRAIN_ZOOM) {
      if (sheet) stop();
      return;
    }
    if (sheet?.level !== level) startSheet(level);
    painter ??= startPainter(send);
    mayChangeInterval = true;
    follow(view);
  }

  element.classList.add("terrain");
  showBusy(false);
  viewport.onFrame((view) => {
    isAtRest = false;
    follow(view);
  });
  viewport.onRest((view) => {
    isAtRest = true;
    settle(view);
  });

  return {
    configure(changes: Partial<TerrainSettings>) {
      settings = { ...settings, ...changes };
      if (JSON.stringify(styleFor(settings)) === JSON.stringify(style)) return;
      style = styleFor(settings);
      interval = null;
      for (const tile of sheet?.tiles() ?? []) tile.steepness = undefined;
      settle(viewport.view());
    },
    /** For when something over the terrain has moved. */
    makeWay() {
      if (sheet) arrangeLabelsSoon();
    },
    giveSamples: (reply: SamplesReply) => painter?.giveSamples(reply),
  };
}
