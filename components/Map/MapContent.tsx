import { useImagery } from "../../hooks/useImagery";
import { useMapGestures } from "../../hooks/useMapGestures";
import { useMapItems, useMapOverlay } from "../../hooks/useMapBridge";
import { useDraft, useEditorState } from "../../providers/EditorProvider";
import type { Footprint, Marker } from "../../types/project";
import { drawnSectors } from "../../utils/project/sectorAim";

const markerOverlay = ({ id, lat, lon, type, label }: Marker) => ({
  id,
  lat,
  lon,
  type,
  label,
});
const footprintOverlay = ({ id, highlighted, corners }: Footprint) => ({
  id,
  highlighted,
  corners,
});

/** Keeps the page drawing the draft, and the draft following the finger. It renders nothing itself. */
export function MapContent() {
  const draft = useDraft((whole) => whole);
  const selected = useEditorState((state) => state.selectedSector);
  const locked = useEditorState((state) => state.locked);

  useImagery(draft.mapLayer);
  useMapOverlay(
    "site",
    draft.centre && {
      centre: draft.centre,
      sectors: drawnSectors(draft),
      selected,
      locked,
    },
  );
  useMapItems("markers", draft.markers, markerOverlay);
  useMapItems("footprints", draft.footprints, footprintOverlay);
  useMapGestures();
  return null;
}
