import { useMemo } from "react";
import { useImagery } from "../../hooks/useImagery";
import { useMapItems, useMapOverlay } from "../../hooks/useMapBridge";
import { useMapTaps } from "../../hooks/useMapTaps";
import { useSiteDrags } from "../../hooks/useSiteDrags";
import { useDraft, useEditorState } from "../../providers/EditorProvider";
import {
  footprintOverlay,
  markerOverlay,
} from "../../utils/project/itemOverlays";
import { drawnSectors } from "../../utils/project/sectorAim";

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
  useMapItems(
    "markers",
    useAllButHeld(draft.markers, "editMarker"),
    markerOverlay,
  );
  useMapItems(
    "footprints",
    useAllButHeld(draft.footprints, "editFootprint"),
    footprintOverlay,
  );
  useMapTaps();
  useSiteDrags();
  return null;
}

/** The item being edited is drawn by its tool. */
function useAllButHeld<Item extends { id: string }>(
  items: Item[],
  tool: "editMarker" | "editFootprint",
) {
  const heldId = useEditorState(({ mode }) =>
    mode.kind === tool ? mode.id : null,
  );
  return useMemo(
    () => items.filter(({ id }) => id !== heldId),
    [items, heldId],
  );
}
