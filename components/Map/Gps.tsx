import { usePosition } from "../../hooks/device/usePosition";
import {
  useMapEvent,
  useMapMessage,
  useMapOverlay,
} from "../../hooks/map/useMapBridge";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { openSystemSettings } from "../../services/links";
import { CalloutCard } from "./CalloutCard";
import { FixCallout } from "./FixCallout";

const OPEN_SETTINGS = {
  label: "Open settings",
  emphasis: "tonal",
  onPress: openSystemSettings,
} as const;

const WITHOUT_FIX = {
  searching: {
    title: "Finding your position…",
    detail: "A clear view of the sky helps.",
  },
  lost: { title: "GPS signal lost", detail: "Waiting for a fresh fix." },
  off: {
    title: "Location is switched off",
    detail: "Turn it on for this phone, or place the tower by hand.",
  },
  refused: {
    title: "GPS centring needs location",
    detail: "Permission was refused. You can still place the tower by hand.",
    actions: [OPEN_SETTINGS],
  },
  approximate: {
    title: "Precise location is off",
    detail:
      "Turn it on in this app’s location settings, or place the tower by hand.",
    actions: [OPEN_SETTINGS],
  },
};

/** Runs the GPS while it is mounted. Each fix redraws only this: the dot, and the card if that is open. */
export function Gps() {
  const editor = useEditor();
  const position = usePosition();
  const isFollowing = useEditorState((state) => state.gps === "following");
  const hasCard = useEditorState((state) => state.callout?.kind === "fix");
  useMapOverlay("fix", position.state === "fixed" ? position.fix : null);
  useMapMessage(isFollowing ? { type: "followFix" } : null);
  useMapEvent("followEnded", editor.endFollowing);

  if (!hasCard) return null;
  return position.state === "fixed" ? (
    <FixCallout fix={position.fix} />
  ) : (
    <CalloutCard {...WITHOUT_FIX[position.state]} />
  );
}
