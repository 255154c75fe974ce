import type { ImageryStatus } from "../../types/mapMessages";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";

export type Progress = "waiting" | "done" | "failed";

export interface StageFacts {
  /** False until the first chosen picture has replaced the one that a backdrop opens on. */
  hasPicture: boolean;
  switching: Progress;
  tiles: Progress;
  /** Whether the backdrop goes where it is sent. */
  step: Progress;
}

export interface Facts {
  hasKey: boolean;
  isOnline: boolean;
  /** The script did not load, or its map did not open. */
  hasProviderFailed: boolean;
  stage: StageFacts | null;
  isLayerRefused: boolean;
  /** The camera's, at rest. */
  zoom: number;
  deepestZoom: number;
  /** While true, `deepestZoom` is the last place's. */
  isDepthAwaited: boolean;
  wasTooDeep: boolean;
}

export interface Verdict {
  status: ImageryStatus;
  isVisible: boolean;
  zoomLimit: number;
}

function statusOf(facts: Facts): ImageryStatus {
  const { stage, zoom, deepestZoom } = facts;
  if (!facts.hasKey) return { state: "noKey" };
  // Failed tiles may count as loaded, so the phone's network state has the last word.
  if (!facts.isOnline || facts.hasProviderFailed) {
    return { state: "unavailable" };
  }
  if (!stage) return { state: "loading" };
  if (stage.switching === "failed") return { state: "unavailable" };
  if (zoom > deepestZoom) {
    const isGuess = facts.isDepthAwaited && !facts.wasTooDeep;
    return isGuess ? { state: "loading" } : { state: "tooDeep", deepestZoom };
  }
  // A backdrop that stopped short of our zoom may turn out to have nothing deeper.
  const mayBeDepth = facts.isDepthAwaited || stage.switching === "waiting";
  if (stage.step === "failed" && !mayBeDepth) return { state: "outOfStep" };
  if (stage.tiles === "failed") return { state: "unavailable" };
  const isSettled =
    stage.hasPicture && stage.switching === "done" && stage.step === "done";
  if (!isSettled) return { state: "loading" };
  if (facts.isLayerRefused) return { state: "layerRefused" };
  return { state: stage.tiles === "waiting" ? "loading" : "shown" };
}

/** What to tell the user, whether the imagery may be seen, and how far they may zoom. */
export function judge(facts: Facts): Verdict {
  const { stage, zoom, deepestZoom } = facts;
  const status = statusOf(facts);
  const isVisible =
    facts.hasKey &&
    stage !== null &&
    stage.hasPicture &&
    stage.step === "done" &&
    zoom <= deepestZoom;
  const isOverImagery = isVisible && status.state !== "unavailable";
  return {
    status,
    isVisible,
    zoomLimit: isOverImagery ? deepestZoom : MAX_ZOOM,
  };
}
