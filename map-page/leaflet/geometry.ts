// Leaflet's bundle needs a document, so in a worker "leaflet" means these parts of its source.
// They import each other in a circle, which works only with the geometry first.

export { bounds, LineUtil, point, PolyUtil } from "leaflet/src/geometry";
export { CRS } from "leaflet/src/geo/crs";
