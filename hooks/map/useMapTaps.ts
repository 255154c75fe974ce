import { Keyboard } from "react-native";
import { useEditor } from "../../providers/EditorProvider";
import { useMapLink } from "../../providers/mapLink";
import { tapGuard } from "../../services/tapGuard";
import { toasts } from "../../services/toasts";
import type { LatLon } from "../../types/geo";
import type { MessageOf } from "../../types/mapMessages";
import { measurePointAt } from "../../utils/bearings/measurement";
import { antennaMove } from "../../utils/editing/antennaMove";
import { IDLE } from "../../utils/editing/modeFor";
import { MIN_CORNERS } from "../../types/project";
import { tappedCorner } from "../../utils/geo/outline";
import { COMPOUND_ZOOM, ROUGH_ZOOM } from "../../utils/geo/mapLimits";
import { useTypingIn } from "../editor/useTypingIn";
import { useMapEvent } from "./useMapBridge";
import { showPlace } from "./useMapViewport";

/** Gives each tap on the map to the active tool, or selects what lies under it. */
export function useMapTaps() {
  const editor = useEditor();
  const link = useMapLink();

  const isTyping = useTypingIn() !== null;
  const zoom = () => link.store.getState().view?.zoom ?? Infinity;

  function placeTower(point: LatLon) {
    editor.placeTower(point, () => {
      if (zoom() >= ROUGH_ZOOM) return;
      showPlace(link, point);
      // So that the next tap can refine it.
      editor.switchTool({ kind: "placeTower" });
    });
  }

  function addCorner(point: LatLon) {
    const { outline } = editor.draft();
    const corner = tappedCorner(outline, point, zoom());
    if (corner < 0) editor.edit({ type: "addCorner", point });
    else if (corner === 0 && outline.length >= MIN_CORNERS)
      editor.closeOutline();
    else
      editor.keepToastWhile(
        toasts.tell("There is a corner here. Zoom in to add one this close"),
      );
  }

  function select({ item, sector, isOnPin, isOnFix }: MessageOf<"mapTap">) {
    const { centre } = editor.draft();
    if (isOnPin && centre) return showPlace(link, centre, COMPOUND_ZOOM);
    if (isOnFix) return editor.showCallout({ kind: "fix" });
    editor.showCallout(null);
    if (item?.group === "markers")
      return editor.switchTool({ kind: "editMarker", id: item.id });

    if (item?.group === "footprints")
      return editor.switchTool({ kind: "editFootprint", id: item.id });
    editor.switchTool(IDLE);
    if (item?.group === "towers")
      editor.showCallout({ kind: "tower", id: item.id });
    else editor.selectSector(sector);
  }

  useMapEvent("mapTap", (tap) => {
    Keyboard.dismiss();
    const { mode, hasPopover, panelFolded } = editor.store.getState();
    const { point, at, item } = tap;
    // These can bring a question, a toast, a card or the panel under the finger. After others it may drag at once.
    if (
      at &&
      (mode.kind === "placeTower" ||
        mode.kind === "moveAntenna" ||
        tap.isOnFix ||
        item?.group === "towers" ||
        (item && panelFolded) ||
        isTyping)
    )
      tapGuard.cover(at);
    // The tap that puts a popover or the keyboard away does nothing else.
    if (hasPopover || isTyping) return undefined;
    switch (mode.kind) {
      case "placeTower":
        return placeTower(point);
      case "measure":
        return editor.setMeasurePoint(measurePointAt(point, tap.snap));
      case "drawFootprint":
        return addCorner(point);
      case "placeMarker":
        return editor.addMarker(mode.markerType, point);
      case "moveAntenna":
        return editor.edit(antennaMove(mode.label, tap));
      default:
        return select(tap);
    }
  });
}
