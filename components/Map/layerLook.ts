import type { MapLayer } from "../../types/project";
import type { IconName } from "../ui/Icon";

export const LAYER_LOOK: Record<
  MapLayer,
  { name: string; icon: IconName; note?: string }
> = {
  satellite: { name: "Satellite", icon: "satellite-variant" },
  hybrid: { name: "Hybrid", icon: "layers-triple-outline" },
  street: { name: "Street", icon: "road-variant" },
  terrain: {
    name: "Terrain",
    icon: "terrain",
    note: "Relief from your elevation files",
  },
};
