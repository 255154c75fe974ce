// In the page, "leaflet" means these parts of its source. Its layers and controls would only slow each start.

export * from "./geometry";
export { Draggable } from "leaflet/src/dom/Draggable";
export { map } from "leaflet/src/map";
// A map cannot start without the methods that this adds to it.
export { Layer } from "leaflet/src/layer/Layer";
