import {
  BLANK_SECTOR,
  type Marker,
  type MarkerType,
  type Sector,
  type Site,
} from "../types/project";
import { destination } from "./geo/geodesy";
import { newId } from "./newId";

const SUMMIT = { lat: 36.19833, lon: -84.23083 };

const NOTES = `An example on the summit of Cross Mountain, Tennessee. Its antennas, markers and footprint are made up. Change it or delete it as you like.

The terrain is real. It comes with the app as N36W085.hgt: NASA's SRTM, public domain, by way of matplotlib's sample data. That file covers only this corner of its square.`;

const sector = (azimuthDeg: number, elecTiltDeg: number): Sector => ({
  ...BLANK_SECTOR,
  azimuthDeg,
  beamwidthDeg: 65,
  antennaModel: "Example 65° panel",
  band: "700 MHz",
  mechTiltDeg: 2,
  elecTiltDeg,
});

const marker = (
  type: MarkerType,
  label: string,
  azimuthDeg: number,
  metres: number,
): Marker => ({
  id: newId(),
  type,
  label,
  note: "",
  ...destination(SUMMIT, azimuthDeg, metres),
});

export const exampleSite = (): Site => ({
  name: "Cross Mountain example",
  centre: SUMMIT,
  notes: NOTES,
  mapLayer: "terrain",
  showPublicTowers: false,
  lineLengthM: 1500,
  sectors: { S1: sector(20, 4), S2: sector(135, 6), S3: sector(260, 4) },
  markers: [
    marker("shelter", "Shelter", 198, 12),
    marker("generator", "Generator", 320, 16),
    marker("gate", "Access gate", 197, 1100),
    marker("landmark", "Ridge mast", 320, 1200),
  ],
  footprints: [
    {
      id: newId(),
      highlighted: true,
      corners: [60, 140, 240, 320].map((azimuthDeg) =>
        destination(destination(SUMMIT, 198, 12), azimuthDeg, 4.5),
      ),
    },
  ],
});
