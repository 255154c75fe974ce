import { useDraft, useEditorState } from "../../providers/EditorProvider";

import { MAX_MAP_LATITUDE } from "../../utils/geo/mapLimits";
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
  return (
    <>
      <MapFailureNotice />
      {isTerrain && <TerrainNotice />}
      <ImageryNotice />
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
