import { debounce } from "es-toolkit";
import type { ElevationFile } from "../../types/elevation";
import { MIN_TERRAIN_ZOOM } from "../../utils/geo/mapLimits";
import type { Send } from "../bridge";
import { onChange } from "../dom";
import type { View } from "../viewport/view";
import type { Viewport } from "../viewport/viewport";
import { createContourLabels, type IsClear } from "./contourLabels";
import type { PaintResult, SamplesReply } from "./jobs";
import { LOOKS } from "./looks";
import { BARE_SETTINGS, styleFor, type TerrainSettings } from "./style";
import "./terrain.css";
import {
  createTerrainTiles,
  type TerrainTile,
  type TerrainTiles,
} from "./terrainTiles";
import { startTileWorker, type TileWorker } from "./tileWorker";

/** Once the map has stayed still, tiles this near the view are painted too, so that a pan finds them ready. */
const AHEAD_PX = 160;
const AHEAD_AFTER_MS = 400;
/** The last zoom's tiles stay until the next one's are painted, if it is within this many levels. */
const MOST_STRETCH = 3;
/** Labels move aside once an edit pauses, and so add nothing to its frames. */
const EDIT_PAUSE_MS = 200;

interface TerrainHost {
  send: Send;
  isClear: IsClear;
  /** Takes "20 m", or null when no contours are drawn. */
  showInterval(interval: string | null): void;
}

/** Shaded relief and contours. A worker paints them, and the page only places its tiles and labels. */
export function createTerrainLayer(
  element: HTMLElement,
  viewport: Viewport,
  { send, isClear, showInterval }: TerrainHost,
) {
  const labels = createContourLabels(element, isClear);
  const showBusy = onChange((isBusy: boolean) =>
    element.setAttribute("aria-busy", String(isBusy)),
  );
  let settings = BARE_SETTINGS;
  let style = styleFor(settings);
  let worker: TileWorker | null = null;
  let tiles: TerrainTiles | null = null;
  let lastZoomTiles: TerrainTiles | null = null;
  let interval: number | null = null;
  /** The interval changes only at rest, and never under a moving finger. */
  let mayChangeInterval = false;
  let isAtRest = true;
  /** The last view at the tiles' own zoom. */
  let tiledView = viewport.view();

  const isShownAndIdle = () =>
    !element.hidden && isAtRest && worker !== null && !worker.isBusy();

  const noteInterval = () =>
    showInterval(
      interval === null || element.hidden ? null : `${interval} ${style.units}`,
    );

  function placeLabels() {
    if (!tiles || !isShownAndIdle()) return;
    const positions = tiles.all().flatMap((tile) => tile.labelPositions);
    labels.place(positions, viewport.view(), LOOKS[style.look].label);
  }
  const placeLabelsSoon = debounce(placeLabels, EDIT_PAUSE_MS);

  const paintAheadSoon = debounce(() => {
    if (!tiles || !isShownAndIdle()) return;
    tiles.cover(viewport.view(), AHEAD_PX);
    paintWhatIsMissing();
  }, AHEAD_AFTER_MS);

  function dropLastZoom() {
    lastZoomTiles?.remove();
    lastZoomTiles = null;
  }

  function stop() {
    dropLastZoom();
    tiles?.remove();
    worker?.stop();
    tiles = worker = interval = null;
    labels.clear();
    noteInterval();
    showBusy(false);
  }

  /** Shows a job's tiles all at once, so that neighbours never differ in interval or look. */
  function show(result: PaintResult, jobTiles: TerrainTile[]) {
    for (const painted of result.tiles) jobTiles[painted.index]!.show(painted);
    dropLastZoom();
    if (result.interval !== interval) labels.clear();
    interval = result.interval;
    noteInterval();
  }

  /** The next rest tries again, as does showing hidden terrain. */
  function fail() {
    stop();
    if (!element.hidden) send({ type: "failed" });
  }

  function paintWhatIsMissing() {
    if (!tiles || !worker || worker.isBusy()) return;
    const jobTiles = tiles.all();
    const hasWork =
      mayChangeInterval ||
      jobTiles.some(({ steepness }) => steepness === undefined);
    showBusy(hasWork);
    if (!hasWork) return;

    const asked = { tiles, style };
    worker.paint(
      {
        type: "paint",
        level: tiles.level,
        style,
        tiles: jobTiles.map((tile) => tile.forJob(tiledView)),
        interval,
        mayChangeInterval,
      },
      (result) => {
        const isWanted = asked.tiles === tiles && asked.style === style;
        // A job that is no longer wanted may have asked for a file that has gone.
        if (result.type === "failed")
          return isWanted ? fail() : paintWhatIsMissing();
        if (isWanted) show(result, jobTiles);
        else for (const { bitmap } of result.tiles) bitmap?.close();
        paintWhatIsMissing();
        placeLabels();
        paintAheadSoon();
      },
    );
    mayChangeInterval = false;
  }

  /** A pinch only stretches the tiles that there are. */
  function follow(view: View) {
    if (!tiles) return;
    if (view.zoom === tiles.level) {
      tiledView = view;
      tiles.cover(view, 0, AHEAD_PX);
      paintWhatIsMissing();
    }
    tiles.align(view);
    lastZoomTiles?.align(view);
    labels.align(view);
  }

  function startLevel(level: number) {
    // While an earlier zoom's tiles still show, these are blank.
    if (lastZoomTiles) tiles?.remove();
    else lastZoomTiles = tiles;
    if (lastZoomTiles && Math.abs(lastZoomTiles.level - level) > MOST_STRETCH) {
      dropLastZoom();
      labels.clear();
    }
    tiles = createTerrainTiles(element, level);
    interval = null;
  }

  function settle(view: View) {
    const level = Math.round(view.zoom);
    if (style.files.length === 0 || level < MIN_TERRAIN_ZOOM) {
      if (tiles) stop();
      return;
    }
    if (tiles?.level !== level) startLevel(level);
    worker ??= startTileWorker(send, fail);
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

  function configure(changes: Partial<TerrainSettings>) {
    settings = { ...settings, ...changes };
    if (JSON.stringify(styleFor(settings)) === JSON.stringify(style)) return;
    style = styleFor(settings);
    interval = null;
    for (const tile of tiles?.all() ?? []) tile.steepness = undefined;
    settle(viewport.view());
  }

  return {
    configure,
    setFiles(files: ElevationFile[], hidden: boolean) {
      const isRevealed = element.hidden && !hidden;
      element.hidden = hidden;
      configure({ files });
      if (!isRevealed) return;
      if (!worker) settle(viewport.view());
      noteInterval();
      placeLabels();
      paintAheadSoon();
    },
    /** For when something over the terrain has moved. */
    placeLabelsSoon() {
      if (tiles) placeLabelsSoon();
    },
    giveSamples: (reply: SamplesReply) => worker?.giveSamples(reply),
  };
}
