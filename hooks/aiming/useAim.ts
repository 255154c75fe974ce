import {
  fixOf,
  useAimingMemory,
  useAimingPosition,
} from "../../providers/aimingContext";
import type { Aim, Sight } from "../../types/heading";
import {
  noAim,
  pointAim,
  sectorAim,
  type AimPoint,
} from "../../utils/heading/targets";
import type { SectorChoice } from "./useAimedSector";
import {
  useLandmarkSighting,
  type LandmarkSighting,
} from "./useLandmarkSighting";

export interface AimingTask {
  aim: Aim;
  sighting: LandmarkSighting | null;
}

interface Options {
  /** Aimed at in place of the sector. */
  point?: AimPoint | undefined;
  /** What to say when there is no site. */
  whyNone?: string | undefined;
}

/** What the user is to point at. A sighting has no target, or the user would follow the uncorrected guidance. */
export function useAim(
  sight: Sight,
  choice: SectorChoice | null,
  { point, whyNone = "" }: Options,
): AimingTask {
  const sighting = useLandmarkSighting(sight, choice);
  const { isBackSight } = useAimingMemory();
  const fix = fixOf(useAimingPosition());

  function aim(): Aim {
    if (!choice) return noAim(whyNone);
    if (sighting?.prompt) return { target: null, prompt: sighting.prompt };
    if (point) return pointAim(point, fix);
    return sectorAim(choice.site, choice.sector, isBackSight, fix);
  }
  return { aim: aim(), sighting };
}
