import { useEffect, useRef, useState } from "react";
import { useMapOverlay } from "../../hooks/map/useMapBridge";
import { showAtSiteScale } from "../../hooks/map/useMapViewport";
import { usePosition } from "../../hooks/device/usePosition";
import { useEditor } from "../../providers/EditorProvider";
import { useMapLink } from "../../providers/mapLink";
import { useSettings } from "../../providers/SettingsProvider";
import { openSystemSettings } from "../../services/links";
import type { Callout } from "../../types/editor";
import type { Fix } from "../../types/geo";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { formatAccuracy } from "../../utils/geo/units";
import { Dialog } from "../ui/Dialog";
import { CalloutCard } from "./CalloutCard";

const CONFIRM_ABOVE_M = 15;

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
    actions: [
      {
        label: "Open settings",
        emphasis: "tonal" as const,
        onPress: openSystemSettings,
      },
    ],
  },
};

/** Follows the GPS while it is open, and centres the map once for each `request`. */
export function FixCallout({ request }: { request: Callout }) {
  const editor = useEditor();
  const link = useMapLink();
  const { units } = useSettings().settings;
  const position = usePosition();
  const fix = position.state === "fixed" ? position.fix : null;
  const [doubtful, setDoubtful] = useState<Fix | null>(null);
  useMapOverlay("fix", fix);

  const centredFor = useRef<Callout | null>(null);
  useEffect(() => {
    if (!fix || centredFor.current === request) return;
    centredFor.current = request;
    showAtSiteScale(link, fix);
  }, [link, fix, request]);

  if (position.state !== "fixed") {
    return <CalloutCard {...WITHOUT_FIX[position.state]} />;
  }

  const current = position.fix;
  const isSharp =
    current.accuracyM !== null && current.accuracyM <= CONFIRM_ABOVE_M;
  const cancel = () => setDoubtful(null);
  return (
    <>
      <CalloutCard
        title={`Your position, ${formatAccuracy(current.accuracyM, units)}`}
        detail={formatCoordinates(current)}
        actions={[
          {
            label: "Set as tower centre",
            emphasis: "main",
            onPress: () =>
              isSharp ? editor.placeTower(current) : setDoubtful(current),
          },
        ]}
      />
      {doubtful && (
        <Dialog
          title="Use this rough fix?"
          text={`This fix is rough (${formatAccuracy(doubtful.accuracyM, units)}), and every sector line would be off by as much. Wait for a better one, or drag the pin afterwards.`}
          onDismiss={cancel}
          actions={[
            { label: "Wait", onPress: cancel },
            {
              label: "Use it",
              emphasis: "main",
              onPress: () => editor.placeTower(doubtful),
            },
          ]}
        />
      )}
    </>
  );
}
