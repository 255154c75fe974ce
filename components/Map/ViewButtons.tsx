import { useLocationAccess } from "../../hooks/device/usePosition";
import { useLocate } from "../../hooks/map/useLocate";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { useMapLink, useMapState } from "../../providers/mapLink";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { RADIUS, useAppTheme } from "../ui/theme";
import { MapButton } from "./MapButton";

export function LayersButton() {
  const editor = useEditor();
  const isOpen = useEditorState((state) => state.pickingLayer);
  return (
    <MapButton
      icon="layers"
      label="Map layers"
      filled={isOpen}
      aria-expanded={isOpen}
      onPress={() => editor.showLayerPicker(!isOpen)}
    />
  );
}

export const ZoomButtons = () => (
  <Card style={{ borderRadius: RADIUS.control }}>
    <ZoomButton levels={1} />
    <ZoomButton levels={-1} />
  </Card>
);

function ZoomButton({ levels }: { levels: 1 | -1 }) {
  const link = useMapLink();
  const isIn = levels > 0;
  const isAtLimit = useMapState(
    ({ view }) => view !== null && !(isIn ? view.canZoomIn : view.canZoomOut),
  );
  return (
    <IconButton
      icon={isIn ? "plus" : "minus"}
      label={isIn ? "Zoom in" : "Zoom out"}
      repeatable
      disabled={isAtLimit}
      onPress={() => link.post({ type: "zoomBy", levels })}
    />
  );
}

export function FitSiteButton() {
  const link = useMapLink();
  const isPlaced = useDraft((draft) => draft.centre !== null);
  return (
    <MapButton
      icon="fit-to-screen-outline"
      label="Fit site"
      disabled={!isPlaced}
      onPress={() => link.post({ type: "fitSite" })}
    />
  );
}

/** Centres on the fix, or switches GPS off once it is centred. With location refused it looks disabled, and a press shows why. */
export function LocateButton() {
  const editor = useEditor();
  const { colors } = useAppTheme();
  const { access } = useLocationAccess();
  const locate = useLocate();
  const gps = useEditorState((state) => state.gps);
  const switchesOff = gps === "following";

  return access === "refused" ? (
    <MapButton
      icon="crosshairs-off"
      label="GPS centre (location refused)"
      color={colors.onSurfaceDisabled}
      onPress={locate}
    />
  ) : (
    <MapButton
      icon={gps === "on" ? "crosshairs" : "crosshairs-gps"}
      label={switchesOff ? "Switch GPS off" : "GPS centre"}
      filled={gps !== "off"}
      onPress={switchesOff ? editor.switchGpsOff : locate}
    />
  );
}
