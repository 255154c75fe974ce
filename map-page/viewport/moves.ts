import type { LatLon } from "../../types/geo";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";
import type { ViewportControls } from "./viewport";

export interface ViewTarget {
  centre: LatLon;
  zoom: number;
}

/** Chooses a view no deeper than the given zoom, or null if there is nothing to show. */
export type ViewChooser = (deepestZoom: number) => ViewTarget | null;

/** The moves that the app asks for. Each happens at once, and the newest always wins. */
export function createMoves(
  viewport: ViewportControls,
  deepestZoomAt: (point: LatLon) => Promise<number>,
) {
  let unfinished: ViewChooser | null = null;
  let awaitsSize = false;

  function supersede() {
    unfinished = null;
    awaitsSize = false;
  }

  /** Steps back out if the imagery there turns out to end sooner. */
  async function showWithinImagery(chooseView: ViewChooser) {
    viewport.measure();
    const { width, height } = viewport.view();
    unfinished = chooseView;
    awaitsSize = width === 0 || height === 0;
    const target = awaitsSize ? null : chooseView(MAX_ZOOM);
    if (!target) return;
    viewport.moveTo(target.centre, target.zoom);

    const deepest = await deepestZoomAt(target.centre);
    if (unfinished !== chooseView || deepest >= target.zoom) return;
    const wider = chooseView(deepest);
    if (wider) viewport.moveTo(wider.centre, wider.zoom);
  }

  viewport.onTouch(supersede);
  // A WebView can load before it has been laid out.
  viewport.onFrame(({ width, height }) => {
    if (awaitsSize && unfinished && width > 0 && height > 0)
      void showWithinImagery(unfinished);
  });

  return {
    showWithinImagery,
    showExactly({ centre, zoom }: ViewTarget) {
      supersede();
      viewport.moveTo(centre, zoom);
    },
    zoomBy(levels: number) {
      supersede();
      viewport.zoomBy(levels);
    },
  };
}
