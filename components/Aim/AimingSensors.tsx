import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useMemo, type ReactNode } from "react";
import type { SectorChoice } from "../../hooks/aiming/useAimedSector";
import { useReadings } from "../../hooks/aiming/useReadings";
import {
  useInFront,
  useLocationAccess,
  usePosition,
} from "../../hooks/device/usePosition";
import { useSiteMemory } from "../../providers/AimingMemoryProvider";
import {
  AimingContext,
  fixOf,
  PositionContext,
} from "../../providers/aimingContext";
import type { Sight } from "../../types/heading";

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Runs the sensors and the GPS for one aiming screen, and asks for location on the first visit. */
export function AimingSensors({
  sight,
  choice,
  children,
}: {
  sight: Sight;
  choice: SectorChoice | null;
  children: ReactNode;
}) {
  const memory = useSiteMemory(choice?.projectId);
  const position = usePosition();
  const readings = useReadings(sight, fixOf(position), choice?.site, memory);
  const aiming = useMemo(() => ({ readings, memory }), [readings, memory]);

  const { access, isPending, ask } = useLocationAccess();
  const mustAsk = access === "unasked" && !isPending;
  useEffect(() => {
    if (mustAsk) void ask();
  }, [mustAsk, ask]);

  return (
    <AimingContext value={aiming}>
      {useInFront() && <StayAwake />}
      <PositionContext value={position}>{children}</PositionContext>
    </AimingContext>
  );
}
