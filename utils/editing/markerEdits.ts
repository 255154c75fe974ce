import type { Draft } from "../../types/draft";
import type { LatLon } from "../../types/geo";
import type { Marker, MarkerType } from "../../types/project";

export type MarkerEdit =
  | { type: "addMarker"; id: string; markerType: MarkerType; point: LatLon }
  | { type: "moveMarker"; id: string; point: LatLon }
  | { type: "retypeMarker"; id: string; markerType: MarkerType }
  | { type: "deleteMarker"; id: string };

export const withMarker = (
  draft: Draft,
  id: string,
  change: Partial<Marker>,
): Draft => ({
  ...draft,
  markers: draft.markers.map((marker) =>
    marker.id === id ? { ...marker, ...change } : marker,
  ),
});

export function applyMarkerEdit(draft: Draft, edit: MarkerEdit): Draft {
  const { id } = edit;
  switch (edit.type) {
    case "addMarker":
      return {
        ...draft,
        markers: [
          ...draft.markers,
          { id, type: edit.markerType, label: "", note: "", ...edit.point },
        ],
      };
    case "moveMarker":
      return withMarker(draft, id, edit.point);
    case "retypeMarker":
      return withMarker(draft, id, { type: edit.markerType });
    case "deleteMarker": {
      const invalid = { ...draft.invalid };
      delete invalid[`marker.${id}.label`];
      delete invalid[`marker.${id}.note`];
      return {
        ...draft,
        invalid,
        markers: draft.markers.filter((marker) => marker.id !== id),
      };
    }
  }
}
