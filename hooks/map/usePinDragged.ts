import { useState } from "react";
import { useMapEvent } from "./useMapBridge";

/** True while a finger holds the pin, for work that can wait until it is let go. */
export function usePinDragged() {
  const [isDragged, setDragged] = useState(false);
  useMapEvent("pinDrag", ({ phase }) => setDragged(phase === "move"));
  // A page that died in mid-drag never ends it.
  useMapEvent("ready", () => setDragged(false));
  return isDragged;
}
