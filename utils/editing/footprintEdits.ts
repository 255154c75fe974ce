import type { Draft } from "../../types/draft";
import type { LatLon } from "../../types/geo";
import type { Footprint } from "../../types/project";

export type FootprintEdit =
  | { type: "addCorner"; point: LatLon }
  | { type: "closeOutline"; id: string }
  | { type: "discardOutline" }
  | { type: "moveCorner"; id: string; index: number; point: LatLon }
  | { type: "deleteCorner"; id: string; index: number }
  | { type: "toggleHighlight"; id: string }
  | { type: "deleteFootprint"; id: string };

const withFootprint = (
  draft: Draft,
  id: string,
  change: (footprint: Footprint) => Partial<Footprint>,
): Draft => ({
  ...draft,
  footprints: draft.footprints.map((footprint) =>
    footprint.id === id ? { ...footprint, ...change(footprint) } : footprint,
  ),
});

export function applyFootprintEdit(draft: Draft, edit: FootprintEdit): Draft {
  switch (edit.type) {
    case "addCorner":
      return { ...draft, outline: [...draft.outline, edit.point] };
    case "closeOutline":
      return {
        ...draft,
        outline: [],
        footprints: [
          ...draft.footprints,
          { id: edit.id, highlighted: false, corners: draft.outline },
        ],
      };
    case "discardOutline":
      return draft.outline.length > 0 ? { ...draft, outline: [] } : draft;
    case "moveCorner":
      return withFootprint(draft, edit.id, ({ corners }) => ({
        corners: corners.map((corner, index) =>
          index === edit.index ? edit.point : corner,
        ),
      }));
    case "deleteCorner":
      return withFootprint(draft, edit.id, ({ corners }) => ({
        corners: corners.filter((_, index) => index !== edit.index),
      }));
    case "toggleHighlight":
      return withFootprint(draft, edit.id, ({ highlighted }) => ({
        highlighted: !highlighted,
      }));
    case "deleteFootprint":
      return {
        ...draft,
        footprints: draft.footprints.filter(({ id }) => id !== edit.id),
      };
  }
}
