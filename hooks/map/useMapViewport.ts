import { useEffect } from "react";
import { useEditor } from "../../providers/EditorProvider";
import { useMapLink, useMapState, type MapLink } from "../../providers/mapLink";
import { loadLastView, saveLastView } from "../../services/storage/lastView";
import type { LatLon } from "../../types/geo";
import { MIN_ZOOM, SITE_ZOOM } from "../../utils/geo/mapLimits";
import { useMapEvent } from "./useMapBridge";

const FIRST_VIEW = { centre: { lat: 39, lon: -98 }, zoom: 3 };

export const showPlace = (
  link: MapLink,
  { lat, lon }: LatLon,
  zoom = SITE_ZOOM,
) =>
  link.post({
    type: "setCenter",
    centre: { lat, lon },
    zoom,
    exact: false,
  });

/** Gives a starting page its view: the one it had if it was killed, else the site, else the last one. */
export function useMapViewport() {
  const link = useMapLink();
  const editor = useEditor();
  const pageStarts = useMapState((state) => state.pageStarts);

  useEffect(() => {
    if (pageStarts === 0) return;
    const restore = ({ centre, zoom }: typeof FIRST_VIEW) =>
      link.post({ type: "setCenter", centre, zoom, exact: true });
    const { viewAtStart } = link.store.getState();
    if (viewAtStart) restore(viewAtStart);
    else if (editor.draft().centre) link.post({ type: "fitSite" });
    else void loadLastView().then((view) => restore(view ?? FIRST_VIEW));
  }, [link, editor, pageStarts]);

  useMapEvent("viewChanged", ({ view: { centre, zoom } }) => {
    // A page shows the whole world until it is told where to look.
    if (zoom === MIN_ZOOM) return;
    // Losing the last view costs one pan, so a failed write is not worth a message.
    saveLastView({ centre, zoom }).catch(() => {});
  });
}
