import type { PaintedTile, PaintJob, PaintResult } from "../jobs";
import { chooseInterval, steepnessOf } from "./interval";
import { paintTile } from "./paintTile";
import type { ReadBlock } from "./sampleBlocks";
import { surfaceOf } from "./surface";

const BLANK = { bitmap: null, labelPositions: [] };

/** Paints the tiles that are missing, and the rest too if the view calls for another interval. */
export async function runPaintJob(
  job: PaintJob,
  read: ReadBlock,
): Promise<PaintResult> {
  const { level, style } = job;
  const tiles = job.tiles.map((tile, index) => ({ ...tile, index }));

  const survey = (chosen: typeof tiles) =>
    Promise.all(
      chosen.map(async ({ ground, index, isInView }) => {
        const surface = await surfaceOf(ground, level, style.files, read);
        const steepness = surface ? steepnessOf(surface) : NaN;
        return { index, isInView, surface, steepness };
      }),
    );

  const drawn = tiles.filter(({ steepness }) => steepness !== undefined);
  const due = await survey(tiles.filter((tile) => !drawn.includes(tile)));
  const steepnesses = [...drawn, ...due]
    .filter(({ isInView }) => isInView)
    .map(({ steepness }) => steepness!);
  const interval =
    job.mayChangeInterval || job.interval === null
      ? chooseInterval(steepnesses, level, style.units, job.interval)
      : job.interval;
  if (interval !== job.interval) due.push(...(await survey(drawn)));

  return {
    type: "painted",
    interval,
    tiles: due.map(({ surface, index, steepness }): PaintedTile => ({
      index,
      steepness,
      ...(surface ? paintTile(surface, level, interval, style) : BLANK),
    })),
  };
}
