import { useOnline } from "../../hooks/device/useDevice";
import { useDraft } from "../../providers/EditorProvider";
import { useMapLink, useMapState } from "../../providers/mapLink";
import { Notice } from "../ui/Notice";
import { LAYER_LOOK } from "./layerLook";

/** Says why the chosen layer's imagery is not on the map. */
export function ImageryNotice() {
  const link = useMapLink();
  const online = useOnline();
  const imagery = useMapState((state) => state.imagery);
  const blocked = useMapState((state) => state.blocked);
  const layer = useDraft((draft) => draft.mapLayer);
  const { name } = LAYER_LOOK[layer];

  function stepOut(zoom: number) {
    const { view } = link.store.getState();
    if (view)
      link.post({ type: "setCenter", centre: view.centre, zoom, exact: true });
  }

  if (imagery.state === "tooDeep") {
    return (
      <Notice
        icon="magnify-minus-outline"
        text={`No ${name} imagery this close`}
        action={{
          label: "Step out",
          onPress: () => stepOut(imagery.deepestZoom),
        }}
      />
    );
  }
  if (!online || imagery.state === "unavailable") {
    const cause = blocked
      ? `This app does not allow ${blocked.host} (${blocked.directive}).`
      : "Yandex is not answering, or has refused the key.";
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        text="Offline – imagery unavailable"
        detail={online ? cause : undefined}
      />
    );
  }
  switch (imagery.state) {
    // Terrain is a whole map without imagery, and has its own notice.
    case "noKey":
      return (
        layer !== "terrain" && (
          <Notice
            tone="warning"
            icon="key-remove"
            text="No imagery – no Yandex Maps key"
          />
        )
      );
    case "layerRefused":
      return (
        <Notice
          tone="warning"
          icon="layers-off-outline"
          text={`No ${name}; showing Street`}
          detail="Yandex refused it for this key, or did not send it in time."
          action={{
            label: "Retry",
            onPress: () => link.post({ type: "setLayer", layer }),
          }}
        />
      );
    case "outOfStep":
      return (
        <Notice
          tone="warning"
          icon="image-off-outline"
          text="Imagery hidden"
          detail="It was out of step with the map."
        />
      );
    default:
      return null;
  }
}
