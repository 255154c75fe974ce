declare module "leaflet/src/geo/crs" {
  export { CRS } from "leaflet";
}

declare module "leaflet/src/geometry" {
  export { bounds, LineUtil, point, PolyUtil } from "leaflet";
}
