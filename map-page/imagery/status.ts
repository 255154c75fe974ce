import type { ImageryStatus } from "../../types/mapMessages";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";

export type Progress = "waiting" | "done" | "failed";

export interface SessionFacts {
  /** False until the first chosen map type has replaced the one that a base map opens on. */
  hasMapType: boolean;
  switching: Progress;
  tiles: Progress;
  /** Whether the base map goes where it is sent. */
  sync: Progress;
}

export interface Facts {
  hasKey: boolean;
  isOnline: boolean;
  /** The script did not load, or its map did not open. */
  hasProviderFailed: boolean;
  session: SessionFacts | null;
  isLayerRefused: boolean;
  /** The viewport's, at rest. */
  zoom: number;
  deepestZoom: number;
  /** While true, `deepestZoom` is the last place's. */
  isMaxZoomAwaited: boolean;
  wasTooDeep: boolean;
}

export interface ImageryOutcome {
  status: ImageryStatus;
  isVisible: boolean;
  zoomLimit: number;
}

function statusOf(facts: Facts): ImageryStatus {
  const { session, zoom, deepestZoom } = facts;
  if (!facts.hasKey) return { state: "noKey" };
  // Failed tiles may count as loaded, so the phone's network state has the last word.
  if (!facts.isOnline || facts.hasProviderFailed) {
    return { state: "unavailable" };
  }
  if (!session) return { state: "loading" };
  if (session.switching === "failed") return { state: "unavailable" };
  if (zoom > deepestZoom) {
    const isGuess = facts.isMaxZoomAwaited && !facts.wasTooDeep;
    return isGuess ? { state: "loading" } : { state: "tooDeep", deepestZoom };
  }
  // A base map that stopped short of our zoom may turn out to have nothing deeper.
  const mayBeMaxZoom =
    facts.isMaxZoomAwaited || session.switching === "waiting";
  if (session.sync === "failed" && !mayBeMaxZoom) return { state: "outOfStep" };
  if (session.tiles === "failed") return { state: "unavailable" };
  const isSettled =
    session.hasMapType &&
    session.switching === "done" &&
    session.sync === "done";
  if (!isSettled) return { state: "loading" };
  if (facts.isLayerRefused) return { state: "layerRefused" };
  return { state: session.tiles === "waiting" ? "loading" : "shown" };
}

/** What to tell the user, whether the imagery may be seen, and how far they may zoom. */
export function imageryOutcome(facts: Facts): ImageryOutcome {
  const { session, zoom, deepestZoom } = facts;
  const status = statusOf(facts);
  const isVisible =
    facts.hasKey &&
    session !== null &&
    session.hasMapType &&
    session.sync === "done" &&
    zoom <= deepestZoom;
  const isOverImagery = isVisible && status.state !== "unavailable";
  return {
    status,
    isVisible,
    zoomLimit: isOverImagery ? deepestZoom : MAX_ZOOM,
  };
}
