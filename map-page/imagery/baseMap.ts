import type { LatLon } from "../../types/geo";
import type { MessageOf } from "../../types/mapMessages";

export type Connection = Omit<MessageOf<"connectImagery">, "type">;
export type Insets = MessageOf<"setLayout">["insets"];

/** The map types that the provider has. */
export type MapType = "satellite" | "hybrid" | "street";

export interface Position {
  centre: LatLon;
  zoom: number;
}

export interface TileCount {
  ready: number;
  total: number;
}

/** A provider's map that takes no gestures. It opens on the street map, and any promise may hang. */
export interface BaseMap {
  moveTo(position: Position): Promise<void>;
  position(): Position;
  /** Takes up its element's new size, about the same centre. */
  refit(): void;
  /** Rejects when the provider refuses the map type, which may leave this base map broken. */
  show(mapType: MapType): Promise<void>;
  reloadTiles(): void;
  close(): void;
}

export interface Provider {
  open(
    element: HTMLElement,
    position: Position,
    onTiles: (count: TileCount) => void,
  ): BaseMap;
  deepestZoom(mapType: MapType, point: LatLon): Promise<number>;
}
