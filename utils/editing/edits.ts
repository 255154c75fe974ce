import { isEqual } from "es-toolkit";
import type { Draft, FieldKey } from "../../types/draft";
import type { LatLon } from "../../types/geo";
import type { MapLayer, SectorLabel } from "../../types/project";
import type { Units } from "../../types/settings";
import { roundAzimuth } from "../geo/angles";
import { offsetTo } from "../geo/antenna";
import { enterText, setField, withSector } from "./draftFields";
import { applyFootprintEdit, type FootprintEdit } from "./footprintEdits";
import { applyMarkerEdit, type MarkerEdit } from "./markerEdits";
import { aimOf } from "./sectorAim";

export type Edit =
  | { type: "moveTower"; centre: LatLon }
  | { type: "enterText"; field: FieldKey; text: string; units: Units }
  | { type: "aimSector"; label: SectorLabel; azimuthDeg: number }
  | {
      type: "moveAntenna";
      label: SectorLabel;
      to: LatLon | "pin";
      isOnCorner?: boolean;
    }
  | { type: "toggleSector"; label: SectorLabel }
  | { type: "spaceEvenly" }
  | { type: "chooseLayer"; layer: MapLayer }
  | { type: "showPublicTowers"; shown: boolean }
  | MarkerEdit
  | FootprintEdit;

const aim = (draft: Draft, label: SectorLabel, azimuthDeg: number) =>
  setField(draft, `${label}.azimuthDeg`, roundAzimuth(azimuthDeg));

function moveAntenna(draft: Draft, label: SectorLabel, to: LatLon | "pin") {
  const antennaOffset =
    to === "pin" || !draft.centre ? null : offsetTo(draft.centre, to);
  return isEqual(antennaOffset, draft.sectors[label].antennaOffset)
    ? draft
    : withSector(draft, label, { antennaOffset });
}

function spaceEvenly(draft: Draft): Draft {
  const first = aimOf(draft, "S1");
  if (!first) return draft;
  return aim(
    aim(draft, "S2", first.azimuthDeg + 120),
    "S3",
    first.azimuthDeg + 240,
  );
}

/**
 * Pure. What an edit leaves alone keeps its identity, which is how the map knows what to redraw.
 * A number typed again gets back the exact value that it has in one of the `earlier` drafts.
 */
export function applyEdit(
  draft: Draft,
  edit: Edit,
  earlier: Draft[] = [],
): Draft {
  switch (edit.type) {
    case "moveTower": {
      const centre = { lat: edit.centre.lat, lon: edit.centre.lon };
      return isEqual(centre, draft.centre) ? draft : { ...draft, centre };
    }
    case "enterText":
      return enterText(draft, edit.field, edit.text, edit.units, earlier);
    case "aimSector":
      return aim(draft, edit.label, edit.azimuthDeg);
    case "moveAntenna":
      return moveAntenna(draft, edit.label, edit.to);
    case "toggleSector":
      return withSector(draft, edit.label, {
        visible: !draft.sectors[edit.label].visible,
      });
    case "spaceEvenly":
      return spaceEvenly(draft);
    case "chooseLayer":
      return edit.layer === draft.mapLayer
        ? draft
        : { ...draft, mapLayer: edit.layer };
    case "showPublicTowers":
      return { ...draft, showPublicTowers: edit.shown };
    case "addMarker":
    case "moveMarker":
    case "retypeMarker":
    case "deleteMarker":
      return applyMarkerEdit(draft, edit);
    default:
      return applyFootprintEdit(draft, edit);
  }
}
