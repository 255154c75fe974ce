import type { LatLon } from "../../types/geo";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";
import type { CameraControls } from "./camera";

export interface Shot {
  centre: LatLon;
  zoom: number;
}

/** Chooses a view no deeper than the given zoom, or null if there is nothing to show. */
export type Framing = (deepestZoom: number) => Shot | null;

/** The moves that the app asks for. Each happens at once, and the newest always wins. */
export function createMoves(
  camera: CameraControls,
  deepestZoomAt: (point: LatLon) => Promise<number>,
) {
  let unfinished: Framing | null = null;
  let awaitsSize = false;

  function supersede() {
    unfinished = null;
    awaitsSize = false;
  }

  /** Steps back out if the imagery there turns out to end sooner. */
  async function showWithinImagery(framing: Framing) {
    camera.measure();
    const { width, height } = camera.view();
    unfinished = framing;
    awaitsSize = width === 0 || height === 0;
    const shot = awaitsSize ? null : framing(MAX_ZOOM);
    if (!shot) return;
    camera.moveTo(shot.centre, shot.zoom);

    const deepest = await deepestZoomAt(shot.centre);
    if (unfinished !== framing || deepest >= shot.zoom) return;
    const wider = framing(deepest);
    if (wider) camera.moveTo(wider.centre, wider.zoom);
  }

  camera.onTouch(supersede);
  // A WebView can load before it has been laid out.
  camera.onFrame(({ width, height }) => {
    if (awaitsSize && unfinished && width > 0 && height > 0)
      void showWithinImagery(unfinished);
  });

  return {
    showWithinImagery,
    showExactly({ centre, zoom }: Shot) {
      supersede();
      camera.moveTo(centre, zoom);
    },
    zoomBy(levels: number) {
      supersede();
      camera.zoomBy(levels);
    },
  };
}
