declare module "leaflet/src/geo/crs" {
  export { CRS } from "leaflet";
}

declare module "leaflet/src/geometry" {
  export { bounds, LineUtil, point, PolyUtil } from "leaflet";
}

declare module "leaflet/src/dom/Draggable" {
  export { Draggable } from "leaflet";
}

declare module "leaflet/src/map" {
  export { map } from "leaflet";
}

declare module "leaflet/src/layer/Layer" {
  export { Layer } from "leaflet";
}
