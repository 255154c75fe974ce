import type { Map as LeafletMap } from "leaflet";
import type { View } from "./view";

export function leafletView(map: LeafletMap): View {
  const { x: left, y: top } = map
    .containerPointToLayerPoint([0, 0])
    .add(map.getPixelOrigin());
  const { x: width, y: height } = map.getSize();
  return { zoom: map.getZoom(), left, top, width, height };
}
