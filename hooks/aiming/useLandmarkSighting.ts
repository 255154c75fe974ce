import { useState } from "react";
import {
  fixOf,
  useAimingMemory,
  useAimingPosition,
  useReadingStore,
} from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import type { Sight, SightingPrompt } from "../../types/heading";
import type { Marker } from "../../types/project";
import { correctionFrom } from "../../utils/heading/correction";
import {
  bearingOfLandmark,
  describeBearing,
} from "../../utils/heading/landmark";
import { markerName, type AimedSite } from "../../utils/heading/targets";
import { useBackButton } from "../device/useBackButton";
import type { SectorChoice } from "./useAimedSector";

const HOW: Record<Sight, string> = {
  screenTop: "Point the top of the screen at it.",
  camera: "Put the centre line on it.",
};
const UNSTEADY = "Not steady: hold still for two seconds, then tap again";

export interface LandmarkSighting {
  site: AimedSite;
  /** Null until a landmark is picked, and again once the correction is set. */
  prompt: SightingPrompt | null;
  start(landmark: Marker): void;
  setCorrection(): void;
  cancel(): void;
}

/** The steps from "Correct on landmark" to a correction. Null without a site. */
export function useLandmarkSighting(
  sight: Sight,
  choice: SectorChoice | null,
): LandmarkSighting | null {
  const { alignToleranceDeg, units } = useSettings().settings;
  const { remember } = useAimingMemory();
  const readings = useReadingStore();
  const fix = fixOf(useAimingPosition());
  const [attempt, setAttempt] = useState<{ id: string; isUnsteady?: true }>();
  const cancel = () => setAttempt(undefined);
  const landmark =
    attempt && choice?.site.markers.find(({ id }) => id === attempt.id);
  useBackButton(landmark !== undefined, cancel);
  if (!choice) return null;

  const found =
    landmark && bearingOfLandmark(landmark, choice, fix, alignToleranceDeg);
  const bearing = found && "landmark" in found ? found : null;
  const refusal = found && "refusal" in found ? found.refusal : null;

  return {
    site: choice.site,
    prompt: landmark
      ? {
          title: `Sight ${markerName(landmark)}`,
          hints: bearing ? [HOW[sight], describeBearing(bearing, units)] : [],
          refusal: refusal ?? (attempt.isUnsteady ? UNSTEADY : null),
        }
      : null,
    start: ({ id }) => setAttempt({ id }),
    setCorrection() {
      if (!bearing) return;
      const reading = readings.getState();
      const correction = correctionFrom(reading, bearing, Date.now());
      if (!correction)
        return setAttempt({ id: bearing.landmark.id, isUnsteady: true });
      remember({ correction, ended: null });
      cancel();
    },
    cancel,
  };
}
