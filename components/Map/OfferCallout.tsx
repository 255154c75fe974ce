import { useMapOverlay } from "../../hooks/useMapBridge";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import type { LatLon } from "../../types/geo";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { ActionButton } from "../ui/ActionButton";
import { FixCallout } from "./FixCallout";
import { PlaceCallout } from "./PlaceCallout";

export function OfferCallout() {
  const offer = useEditorState((state) => state.offer);
  if (!offer) return null;
  return offer.kind === "fix" ? (
    <FixCallout request={offer} />
  ) : (
    <FoundCallout {...offer} />
  );
}

function FoundCallout({ title, point }: { title: string; point: LatLon }) {
  const editor = useEditor();
  useMapOverlay("found", point);
  return (
    <PlaceCallout title={title} detail={formatCoordinates(point)}>
      <ActionButton
        label="Set as tower centre"
        emphasis="main"
        onPress={() => editor.placeTower(point)}
      />
    </PlaceCallout>
  );
}
