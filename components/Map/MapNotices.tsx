import { useOnline } from "../../hooks/device/useDevice";
import { useDraft, useEditorState } from "../../providers/EditorProvider";
import { useMapLink, useMapState } from "../../providers/mapLink";
import { MAX_MAP_LATITUDE } from "../../utils/geo/mapLimits";
import { Notice } from "../ui/Notice";
import { LAYER_LOOK } from "./layerLook";

export function MapNotices() {
  const isTerrain = useDraft((draft) => draft.mapLayer === "terrain");
  const isOffMap = useDraft(
    ({ centre }) => centre !== null && Math.abs(centre.lat) > MAX_MAP_LATITUDE,
  );
  const isPlacing = useEditorState(
    ({ mode, callout }) => mode.kind === "placeTower" && !callout,
  );
  return (
    <>
      <ImageryNotice />
      {isTerrain && (
        <Notice
          icon="terrain"
          text="Terrain is not in Yandex Maps; it shows Street"
        />
      )}
      {isOffMap && (
        <Notice
          tone="warning"
          icon="earth-off"
          text={`The map cannot show a site beyond ${MAX_MAP_LATITUDE}° latitude`}
        />
      )}
      {isPlacing && (
        <Notice
          icon="gesture-tap"
          text="Tap the base of the tower: tops lean in imagery"
        />
      )}
    </>
  );
}

function ImageryNotice() {
  const link = useMapLink();
  const online = useOnline();
  const imagery = useMapState((state) => state.imagery);
  const blockedHost = useMapState((state) => state.blockedHost);
  const layer = useDraft((draft) => LAYER_LOOK[draft.mapLayer].name);

  function stepOut(zoom: number) {
    const { view } = link.store.getState();
    if (view)
      link.post({ type: "setCenter", centre: view.centre, zoom, exact: true });
  }

  if (imagery.state === "tooDeep") {
    const action = {
      label: "Step out",
      onPress: () => stepOut(imagery.deepestZoom),
    };
    return (
      <Notice
        icon="magnify-minus-outline"
        text={`No ${layer} imagery this close`}
        action={action}
      />
    );
  }
  if (online && blockedHost && imagery.state === "unavailable") {
    return (
      <Notice
        tone="warning"
        icon="shield-alert-outline"
        text={`Imagery unavailable – this app does not allow ${blockedHost}`}
      />
    );
  }
  if (!online || imagery.state === "unavailable") {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        text="Offline – imagery unavailable"
      />
    );
  }
  switch (imagery.state) {
    case "noKey":
      return (
        <Notice
          tone="warning"
          icon="key-remove"
          text="No imagery – this build has no Yandex Maps key"
        />
      );
    case "layerRefused":
      return (
        <Notice
          tone="warning"
          icon="layers-off-outline"
          text={`Yandex refused ${layer} for this key; showing Street`}
        />
      );
    case "outOfStep":
      return (
        <Notice
          tone="warning"
          icon="image-off-outline"
          text="Imagery hidden – it was out of step with the map"
        />
      );
    default:
      return null;
  }
}
