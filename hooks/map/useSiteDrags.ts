import { useEditor } from "../../providers/EditorProvider";
import { toasts } from "../../services/toasts";
import { antennaMove } from "../../utils/editing/antennaMove";
import { useMapEvent } from "./useMapBridge";

/** Turns drags of the pin, of an antenna and of a sector's handle into edits. */
export function useSiteDrags() {
  const editor = useEditor();
  useMapEvent("pinDrag", ({ phase, point }) =>
    editor.drag(phase, { type: "moveTower", centre: point }),
  );
  useMapEvent("azimuthDrag", ({ phase, label, azimuthDeg }) =>
    editor.drag(phase, { type: "aimSector", label, azimuthDeg }),
  );
  useMapEvent("antennaDrag", (drag) =>
    editor.edit(antennaMove(drag.label, drag)),
  );
  useMapEvent("lockedDrag", () =>
    editor.keepToastWhile(
      toasts.tell("The site is locked. Tap Unlock in the panel to move it"),
      (state) => state.locked,
    ),
  );
  // A page that died in mid-drag never ends it.
  useMapEvent("ready", editor.closeStep);
}
