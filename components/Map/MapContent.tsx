import { useMemo } from "react";
import { useImagery } from "../../hooks/map/useImagery";
import { useMapItems, useMapOverlay } from "../../hooks/map/useMapBridge";
import { useMapTaps } from "../../hooks/map/useMapTaps";
import { useMapViewport } from "../../hooks/map/useMapViewport";
import { useRevealUndone } from "../../hooks/map/useRevealUndone";
import { useSiteDrags } from "../../hooks/map/useSiteDrags";
import { useEditorState } from "../../providers/EditorProvider";
import { draftBeforeDrag } from "../../providers/editorState";
import {
  footprintOverlay,
  markerOverlay,
} from "../../utils/editing/itemOverlays";
import { drawnAntennas, drawnSectors } from "../../utils/editing/sectorAim";

/** Keeps the page drawing the draft, and the draft following the finger. It renders nothing itself. */
export function MapContent() {
  // The page draws a drag by itself, and needs only its result.
  const draft = useEditorState(draftBeforeDrag);
  const selected = useEditorState((state) => state.selectedSector);
  const locked = useEditorState((state) => state.locked);
  const movingAntenna = useEditorState(({ mode }) =>
    mode.kind === "moveAntenna" ? mode.label : null,
  );

  useImagery(draft.mapLayer);
  useMapOverlay(
    "site",
    draft.centre && {
      centre: draft.centre,
      sectors: drawnSectors(draft),
      antennas: drawnAntennas(draft, movingAntenna),
      movingAntenna,
      selected,
      locked,
    },
  );
  useMapItems(
    "markers",
    useUnselected(draft.markers, "editMarker"),
    markerOverlay,
  );
  useMapItems(
    "footprints",
    useUnselected(draft.footprints, "editFootprint"),
    footprintOverlay,
  );
  useMapTaps();
  useSiteDrags();
  useRevealUndone();
  // Last, so that the page has the site by the time it is asked to fit it.
  useMapViewport();
  return null;
}

/** The item being edited is drawn by its tool. */
function useUnselected<Item extends { id: string }>(
  items: Item[],
  tool: "editMarker" | "editFootprint",
) {
  const selectedId = useEditorState(({ mode }) =>
    mode.kind === tool ? mode.id : null,
  );
  return useMemo(
    () => items.filter(({ id }) => id !== selectedId),
    [items, selectedId],
  );
}
