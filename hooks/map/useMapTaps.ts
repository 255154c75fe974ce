import { Keyboard } from "react-native";
import { useEditor } from "../../providers/EditorProvider";
import { useMapLink } from "../../providers/mapLink";
import type { LatLon } from "../../types/geo";
import type { MessageOf } from "../../types/mapMessages";
import { IDLE } from "../../utils/editing/modeFor";
import { newId } from "../../utils/newId";
import { useMapEvent } from "./useMapBridge";
import { showAtSiteScale } from "./useMapViewport";

/** Further out than this a tap is off by hundreds of metres, and the lines would hide under the pin. */
const ROUGH_ZOOM = 13;

/** Gives each tap on the map to the active tool, or selects what lies under it. */
export function useMapTaps() {
  const editor = useEditor();
  const link = useMapLink();

  function placeTower(point: LatLon) {
    editor.placeTower(point);
    const { view } = link.store.getState();
    if (view && view.zoom < ROUGH_ZOOM) showAtSiteScale(link, point);
  }

  function select({ item, sector }: MessageOf<"mapTap">) {
    editor.showCallout(null);
    if (item?.group === "markers")
      return editor.switchTool({ kind: "editMarker", id: item.id });
    // A line lies over a footprint.
    if (item?.group === "footprints" && !sector)
      return editor.switchTool({ kind: "editFootprint", id: item.id });
    editor.switchTool(IDLE);
    if (item?.group === "towers")
      editor.showCallout({ kind: "tower", id: item.id });
    else editor.selectSector(sector);
  }

  useMapEvent("mapTap", (tap) => {
    Keyboard.dismiss();
    const { mode, pickingLayer } = editor.store.getState();
    const { point } = tap;
    if (pickingLayer) return undefined;
    switch (mode.kind) {
      case "placeTower":
        return placeTower(point);
      case "measure":
        return editor.setMeasurePoint(point);
      case "drawFootprint":
        return editor.edit({ type: "addCorner", point });
      case "placeMarker": {
        const id = newId();
        const isAdded = editor.edit({
          type: "addMarker",
          id,
          markerType: mode.markerType,
          point,
        });
        return isAdded && editor.switchTool({ kind: "editMarker", id });
      }
      default:
        return select(tap);
    }
  });
}
