import { clamp } from "es-toolkit";
import type { LatLon } from "../../types/geo";
import { MAX_ZOOM, MIN_ZOOM, SITE_ZOOM } from "../../utils/geo/mapLimits";
import { pixelDistance } from "../geometry/lines";
import {
  clearMiddle,
  fits,
  squareAround,
  type FreeSpace,
} from "../geometry/rects";
import {
  centreOf,
  centreThatPuts,
  toScreen,
  withinMap,
  type ScreenPoint,
} from "./view";
import type { ViewportControls } from "./viewport";

export interface ViewTarget {
  centre: LatLon;
  zoom: number;
}

/** What is to be shown. It stands until a touch or the next move, since a card may open over it. */
interface Request {
  /** A view no deeper than this zoom, or null to stay. */
  choose(deepestZoom: number): ViewTarget | null;
  isCovered(): boolean;
  /** A resize ends a fit, since a keyboard must not change the zoom. */
  isFit?: true;
  /** The place that it keeps in the middle as that moves. */
  followed?(): LatLon | null;
}

interface MoveContext {
  deepestZoomAt(point: LatLon): Promise<number>;
  freeSpace(): FreeSpace;
  onFollowEnded(): void;
}

/** A place this near a control is as good as covered. */
const PLACE_REACH_PX = 16;
/** A fix wanders, and the map need not. */
const FOLLOW_SLACK_PX = 24;

/** The moves that the app asks for. Each happens at once, and the newest always wins. */
export function createMoves(
  viewport: ViewportControls,
  { deepestZoomAt, freeSpace, onFollowEnded }: MoveContext,
) {
  let request: Request | null = null;
  let deepestZoom = MAX_ZOOM;
  let size = viewport.view();

  function setRequest(next: Request | null) {
    const hasEnded = request?.followed && !next?.followed;
    request = next;
    if (hasEnded) onFollowEnded();
  }

  const hasSize = ({ width, height } = viewport.view()) =>
    width > 0 && height > 0;
  const isClear = (at: ScreenPoint) =>
    fits(squareAround(at, PLACE_REACH_PX), freeSpace());
  const isCovered = (place: LatLon) =>
    !isClear(toScreen(viewport.view(), place));
  const middle = () => clearMiddle(viewport.view(), freeSpace());
  const putting = (place: LatLon, at: ScreenPoint, zoom: number) => ({
    centre: centreThatPuts(place, at, { ...viewport.view(), zoom }),
    zoom,
  });

  function carryOut() {
    const target = hasSize() ? request?.choose(deepestZoom) : null;
    if (target) viewport.moveTo(target.centre, target.zoom);
    return target;
  }

  /** Steps back out if the imagery there turns out to end sooner. */
  async function showWithinImagery(next: Request) {
    setRequest(next);
    // Measuring must not carry it out.
    request = null;
    viewport.measure();
    request = next;
    deepestZoom = MAX_ZOOM;
    const target = carryOut();
    if (!target) return;
    const deepest = await deepestZoomAt(target.centre);
    if (request !== next || deepest >= target.zoom) return;
    deepestZoom = deepest;
    carryOut();
  }

  function showExactly({ centre, zoom }: ViewTarget) {
    setRequest(null);
    viewport.moveTo(centre, zoom);
  }

  /** Keeps a place where it is on the screen while that is clear, and otherwise centres it. */
  function keepInView(place: LatLon) {
    const first = toScreen(viewport.view(), place);
    setRequest({
      isCovered: () => isCovered(place),
      choose() {
        const view = viewport.view();
        const at = isClear(first) ? first : middle();
        return pixelDistance(at, toScreen(view, place)) < 1
          ? null
          : putting(place, at, view.zoom);
      },
    });
  }

  let awaitsFirstFix = false;

  /** Call with each fix. The first zooms in, and later ones only pan. */
  function keepUp() {
    const place = request?.followed?.();
    if (!request || !place) return;
    if (awaitsFirstFix) void showWithinImagery(request);
    else if (
      pixelDistance(toScreen(viewport.view(), place), middle()) >
      FOLLOW_SLACK_PX
    )
      carryOut();
    awaitsFirstFix = false;
  }

  function follow(followed: () => LatLon | null) {
    awaitsFirstFix = true;
    setRequest({
      followed,
      choose(deepest) {
        const place = followed();
        const least = awaitsFirstFix ? SITE_ZOOM : MIN_ZOOM;
        const zoom = Math.max(viewport.view().zoom, least);
        return (
          place && putting(withinMap(place), middle(), Math.min(zoom, deepest))
        );
      },
      isCovered() {
        const place = followed();
        return place !== null && isCovered(place);
      },
    });
    keepUp();
  }

  viewport.onTouch(() => setRequest(null));
  viewport.onFrame((view) => {
    const before = size;
    size = view;
    if (
      !request ||
      (view.width === before.width && view.height === before.height)
    )
      return;
    // A WebView can load before it has been laid out.
    if (!hasSize(before)) void showWithinImagery(request);
    else if (request.isFit) request = null;
    else carryOut();
  });

  return {
    showExactly,
    keepInView,
    follow,
    keepUp,
    showPlace: ({ centre, zoom }: ViewTarget) =>
      showWithinImagery({
        choose: (deepest) =>
          putting(withinMap(centre), middle(), Math.min(zoom, deepest)),
        isCovered: () => isCovered(withinMap(centre)),
      }),
    showSite: (site: Omit<Request, "isFit">) =>
      showWithinImagery({ ...site, isFit: true }),
    reveal(place: LatLon) {
      keepInView(withinMap(place));
      carryOut();
    },
    /** About the followed fix or this place, which keeps its spot on the screen, or else about the middle. */
    zoomBy(levels: number, about: LatLon | undefined) {
      const view = viewport.view();
      const zoom = clamp(Math.round(view.zoom) + levels, MIN_ZOOM, MAX_ZOOM);
      const followed = request?.followed?.();
      const anchor = followed ?? about;
      const target = anchor
        ? putting(anchor, toScreen(view, anchor), zoom)
        : { centre: centreOf(view), zoom };
      if (!followed) return showExactly(target);
      deepestZoom = MAX_ZOOM;
      viewport.moveTo(target.centre, zoom);
    },
    /** Call when the app's controls have changed. */
    uncover() {
      if (request?.isCovered()) carryOut();
    },
    /** Once the site is edited, fitting it again would move the view unasked. */
    endFit() {
      if (request?.isFit) request = null;
    },
  };
}
