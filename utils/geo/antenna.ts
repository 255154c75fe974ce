import type { LatLon } from "../../types/geo";
import type { Sector, SectorLabel } from "../../types/project";
import type { Units } from "../../types/settings";
import { compassPoint } from "./angles";
import { bearingDeg, destination, distanceM } from "./geodesy";
import { formatDistance } from "./units";

export type AntennaOffset = Sector["antennaOffset"];

/** Where a sector's line starts. With no offset it is the centre itself, not a copy. */
export const lineStart = (centre: LatLon, offset: AntennaOffset | undefined) =>
  offset ? destination(centre, offset.azimuthDeg, offset.distanceM) : centre;

/** Where a sector's antenna is, on a draft or a saved site. Null until there is a pin. */
export const antennaOf = (
  site: {
    centre: LatLon | null;
    sectors: Record<SectorLabel, Partial<Pick<Sector, "antennaOffset">>>;
  },
  label: SectorLabel,
): LatLon | null =>
  site.centre && lineStart(site.centre, site.sectors[label].antennaOffset);

/** The offset that puts an antenna at a point. Null at the centre. */
export function offsetTo(centre: LatLon, point: LatLon): AntennaOffset {
  const azimuthDeg = bearingDeg(centre, point);
  return azimuthDeg === null
    ? null
    : { azimuthDeg, distanceM: distanceM(centre, point) };
}

/** "15 m NE". */
export const formatOffset = (
  offset: NonNullable<AntennaOffset>,
  units: Units,
) =>
  `${formatDistance(offset.distanceM, units)} ${compassPoint(offset.azimuthDeg)}`;

/** "S1 antenna 15 m NE of the pin". */
export const describeAntenna = (
  label: SectorLabel,
  offset: AntennaOffset,
  units: Units,
) =>
  `${label} antenna ${offset ? `${formatOffset(offset, units)} of` : "at"} the pin`;
