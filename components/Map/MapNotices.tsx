import { useDraft, useEditorState } from "../../providers/EditorProvider";
import { useMapState } from "../../providers/mapLink";

import { MAX_MAP_LATITUDE, ROUGH_ZOOM } from "../../utils/geo/mapLimits";
import { TerrainNotice } from "../Elevation/TerrainNotice";
import { Notice } from "../ui/Notice";
import { ImageryNotice } from "./ImageryNotice";
import { MapFailureNotice } from "./MapFailureNotice";

export function MapNotices() {
  const isTerrain = useDraft((draft) => draft.mapLayer === "terrain");
  const isOffMap = useDraft(
    ({ centre }) => centre !== null && Math.abs(centre.lat) > MAX_MAP_LATITUDE,
  );
  const isPlacing = useEditorState(
    ({ mode, callout }) => mode.kind === "placeTower" && !callout,
  );
  const isFarOut = useMapState(({ view }) => !view || view.zoom < ROUGH_ZOOM);
  return (
    <>
      <MapFailureNotice />
      {isTerrain && <TerrainNotice />}
      <ImageryNotice />
      {isOffMap && (
        <Notice
          tone="warning"
          icon="earth-off"
          text="The site is off the map"
          detail={`The map cannot show a site beyond ${MAX_MAP_LATITUDE}° latitude`}
        />
      )}
      {isPlacing && (
        <Notice
          icon="gesture-tap"
          text={
            isFarOut
              ? "Search, use GPS or zoom in to find the tower"
              : "Tap the base of the tower: tops lean in imagery"
          }
        />
      )}
    </>
  );
}
