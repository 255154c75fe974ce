import type { LatLon } from "../../types/geo";
import type { Snap } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";
import type { Edit } from "./edits";

/** The edit for a tap or a drag that places an antenna. */
export const antennaMove = (
  label: SectorLabel,
  { point, snap }: { point: LatLon; snap?: Snap | undefined },
): Edit => ({
  type: "moveAntenna",
  label,
  to: snap?.target === "pin" ? "pin" : (snap?.point ?? point),
  isOnCorner: snap?.target === "corner",
});
