import { useElevationFiles } from "../../hooks/elevation/useElevationFiles";
import { useGroundHeight } from "../../hooks/elevation/useGroundHeight";
import { useMapState } from "../../providers/mapLink";
import { fileHolding } from "../../utils/elevation/height";
import { hgtName, squareAt } from "../../utils/elevation/hgt";
import { MIN_TERRAIN_ZOOM } from "../../utils/geo/mapLimits";
import { Notice } from "../ui/Notice";
import { AddElevation } from "./AddElevation";

/** Says why there is no relief in the middle of the map. */
export function TerrainNotice() {
  const files = useElevationFiles();
  const view = useMapState((state) => state.view);
  const metres = useGroundHeight(view && view.centre);
  if (!files || !view) return null;
  // The page draws the nearest whole zoom level.
  if (Math.round(view.zoom) < MIN_TERRAIN_ZOOM) {
    return <Notice icon="terrain" text="Zoom in for terrain" />;
  }
  const file = fileHolding(files, view.centre);
  if (file && metres !== null) return null;
  const text = file
    ? `${hgtName(file)} has no heights at the middle of the map`
    : `Terrain needs ${hgtName(squareAt(view.centre))}`;
  return (
    <Notice icon="terrain" text={text}>
      <AddElevation />
    </Notice>
  );
}
