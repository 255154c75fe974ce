import type { LatLon } from "../../types/geo";
import type { Sector, SectorLabel } from "../../types/project";
import { destination } from "./geodesy";

type Mounted = Partial<Pick<Sector, "antennaOffset">>;

/** Where a sector's line starts. With no offset it is the centre itself, not a copy. */
export const lineStart = (centre: LatLon, { antennaOffset }: Mounted) =>
  antennaOffset
    ? destination(centre, antennaOffset.azimuthDeg, antennaOffset.distanceM)
    : centre;

/** Where a sector's antenna is, on a draft or a saved site. Null until there is a pin. */
export const antennaOf = (
  site: { centre: LatLon | null; sectors: Record<SectorLabel, Mounted> },
  label: SectorLabel,
): LatLon | null => site.centre && lineStart(site.centre, site.sectors[label]);
