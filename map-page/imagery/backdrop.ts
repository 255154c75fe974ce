import type { LatLon } from "../../types/geo";
import type { MessageOf } from "../../types/mapMessages";

export type Connection = Omit<MessageOf<"connectImagery">, "type">;
export type Insets = MessageOf<"setLayout">["insets"];

/** The kinds of picture that the provider has. */
export type Picture = "satellite" | "hybrid" | "street";

export interface Position {
  centre: LatLon;
  zoom: number;
}

export interface TileCount {
  ready: number;
  total: number;
}

/** A provider's map that takes no gestures. It opens on the street picture, and any promise may hang. */
export interface Backdrop {
  moveTo(position: Position): Promise<void>;
  position(): Position;
  /** Takes up its element's new size, about the same centre. */
  refit(): void;
  /** Rejects when the provider refuses the picture, which may leave this backdrop broken. */
  show(picture: Picture): Promise<void>;
  reloadTiles(): void;
  close(): void;
}

export interface Provider {
  open(
    element: HTMLElement,
    position: Position,
    onTiles: (count: TileCount) => void,
  ): Backdrop;
  deepestZoom(picture: Picture, point: LatLon): Promise<number>;
}
