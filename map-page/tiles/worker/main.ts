import type { ToShapeWorker } from "../shapeJobs";
import { createItemScene } from "./itemScene";
import { createOutlineScene } from "./outlineScene";
import { paintTiles } from "./paintTiles";

const items = createItemScene();
const outlines = createOutlineScene();
const scenes = { items: items.scene, outlines: outlines.scene };

self.onmessage = ({ data }: MessageEvent<ToShapeWorker>) => {
  if (data.type === "changeItems") return items.change(data.put, data.remove);
  if (data.type === "avoidLines") return items.avoidLines(data.lines);
  if (data.type === "setOutlines") return outlines.set(JSON.parse(data.json));
  const painted = paintTiles(data, scenes[data.scene]);
  self.postMessage(painted, {
    transfer: painted.flatMap(({ bitmap }) => bitmap ?? []),
  });
};
