import type { FootprintOverlay, MarkerOverlay } from "../../types/overlays";
import type { Footprint, Marker } from "../../types/project";

// Only what is drawn goes to the map page: a marker's note stays here.

export const markerOverlay = ({
  id,
  lat,
  lon,
  type,
  label,
}: Marker): MarkerOverlay => ({ id, lat, lon, type, label });

export const footprintOverlay = ({
  id,
  highlighted,
  corners,
}: Footprint): FootprintOverlay => ({ id, highlighted, corners });
