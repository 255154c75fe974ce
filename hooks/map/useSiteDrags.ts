import { useEditor } from "../../providers/EditorProvider";
import { toasts } from "../../services/toasts";
import { useMapEvent } from "./useMapBridge";

/** Turns drags of the pin and of a sector's handle into edits. */
export function useSiteDrags() {
  const editor = useEditor();
  useMapEvent("pinDrag", ({ phase, point }) =>
    editor.drag(phase, { type: "moveTower", centre: point }),
  );
  useMapEvent("azimuthDrag", ({ phase, label, azimuthDeg }) =>
    editor.drag(phase, { type: "aimSector", label, azimuthDeg }),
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
