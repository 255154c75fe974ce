import type { ItemChange, ShapeJob } from "../shapeJobs";
import { createItemScene } from "./itemScene";
import { outlineScene } from "./outlineScene";
import { paintTiles } from "./paintTiles";

const items = createItemScene();
const scenes = { items: items.scene, outlines: outlineScene };

self.onmessage = ({ data }: MessageEvent<ItemChange | ShapeJob>) => {
  if (data.type === "changeItems") return items.change(data.put, data.remove);
  if (data.type === "avoidLines") return items.avoidLines(data.lines);
  const painted = paintTiles(data, scenes[data.scene]);
  self.postMessage(painted, {
    transfer: painted.flatMap(({ bitmap }) => bitmap ?? []),
  });
};
