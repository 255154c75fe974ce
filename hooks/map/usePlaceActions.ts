import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { useMapLink } from "../../providers/mapLink";
import type { MeasurePoint } from "../../types/editor";
import type { LatLon } from "../../types/geo";
import { antennaMove } from "../../utils/editing/antennaMove";

/** A fix, a search result or a tower. */
type OfferedPlace = Extract<MeasurePoint, { point: LatLon }>;

export interface PlaceAction {
  label: string;
  /** What a rough fix would put in the wrong place. Measure states the error itself. */
  misplaces: string | null;
  take(place: OfferedPlace): void;
}

/** What a card can do with its place: make it the tower centre, or give it to the active tool if that wants one. */
export function usePlaceActions() {
  const editor = useEditor();
  const link = useMapLink();
  const mode = useEditorState((state) => state.mode);
  const reveal = (point: LatLon) => link.post({ type: "reveal", point });

  const asTower: PlaceAction = {
    label: "Set as tower centre",
    misplaces: "every sector line",
    take: ({ point: { lat, lon } }) =>
      editor.placeTower({ lat, lon }, () => reveal({ lat, lon })),
  };

  const action = (
    label: string,
    misplaces: string | null,
    put: (point: LatLon, place: OfferedPlace) => void,
  ): PlaceAction => ({
    label,
    misplaces,
    take(place) {
      const { lat, lon } = place.point;
      editor.showCallout(null);
      put({ lat, lon }, place);
      reveal({ lat, lon });
    },
  });

  function toolAction() {
    switch (mode.kind) {
      case "measure":
        return action(`Set as point ${mode.next}`, null, (_point, place) =>
          editor.setMeasurePoint(place),
        );
      case "moveAntenna":
        return action(
          `Set as ${mode.label} antenna`,
          `${mode.label}’s line`,
          (point) => editor.edit(antennaMove(mode.label, { point })),
        );
      case "placeMarker":
        return action("Place marker here", "the marker", (point) =>
          editor.addMarker(mode.markerType, point),
        );
      case "editMarker":
        return action("Move marker here", "the marker", (point) =>
          editor.edit({ type: "moveMarker", id: mode.id, point }),
        );
      default:
        return null;
    }
  }

  return { asTower, forTool: toolAction() };
}
