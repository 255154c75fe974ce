import { Keyboard } from "react-native";
import { useEditor } from "../providers/EditorProvider";
import { useMapLink } from "../providers/mapLink";
import { toasts } from "../services/toasts";
import { useMapEvent } from "./useMapBridge";
import { showAtSiteScale } from "./useMapCamera";

/** Further out than this a tap is off by hundreds of metres, and the lines would hide under the pin. */
const ROUGH_ZOOM = 13;

/** Turns what fingers do on the map into edits. */
export function useMapGestures() {
  const editor = useEditor();
  const link = useMapLink();

  useMapEvent("mapTap", ({ point, sector }) => {
    Keyboard.dismiss();
    const { mode, pickingLayer } = editor.store.getState();
    if (pickingLayer) return editor.show({ pickingLayer: false });
    if (mode.kind === "idle") return editor.show({ selectedSector: sector });

    editor.placeTower(point);
    const { view } = link.store.getState();
    if (view && view.zoom < ROUGH_ZOOM) showAtSiteScale(link, point);
  });

  useMapEvent("pinDrag", ({ phase, point }) =>
    editor.drag(phase, { type: "moveTower", centre: point }),
  );
  useMapEvent("azimuthDrag", ({ phase, label, azimuthDeg }) =>
    editor.drag(phase, { type: "aimSector", label, azimuthDeg }),
  );
  useMapEvent("lockedDrag", () =>
    toasts.tell("The site is locked. Tap Unlock in the panel to move it"),
  );
  // A page that died in mid-drag never ends it.
  useMapEvent("ready", editor.closeStep);
}
