import { useEffect, useRef } from "react";
import { useMapOverlay } from "../../hooks/map/useMapBridge";
import { showPlace } from "../../hooks/map/useMapViewport";
import { usePosition } from "../../hooks/device/usePosition";
import { useMapLink } from "../../providers/mapLink";
import { openSystemSettings } from "../../services/links";
import type { Callout } from "../../types/editor";
import { CalloutCard } from "./CalloutCard";
import { FixOffer } from "./FixOffer";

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

/** Follows the GPS while it is open, and centres the map once for each `request`. */
export function FixCallout({ request }: { request: Callout }) {
  const link = useMapLink();
  const position = usePosition();
  const fix = position.state === "fixed" ? position.fix : null;
  useMapOverlay("fix", fix);

  const centredFor = useRef<Callout | null>(null);
  useEffect(() => {
    if (!fix || centredFor.current === request) return;
    centredFor.current = request;
    showPlace(link, fix);
  }, [link, fix, request]);

  if (position.state !== "fixed") {
    return <CalloutCard {...WITHOUT_FIX[position.state]} />;
  }

  return <FixOffer fix={position.fix} />;
}
