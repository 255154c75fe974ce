import { readSamples } from "../../services/elevation/readSamples";
import { useMapLink } from "../../providers/mapLink";
import type { ElevationFile, SampleWindow } from "../../types/elevation";
import { encodeSamples } from "../../utils/elevation/sampleText";
import { useElevationFiles } from "../elevation/useElevationFiles";
import { useMapEvent, useMapMessage } from "./useMapBridge";

const NO_FILES: ElevationFile[] = [];

/** Null for a file that has gone or cannot be read. */
async function samplesText(
  file: ElevationFile | undefined,
  window: SampleWindow,
) {
  if (!file) return null;
  return readSamples(file, window).then(encodeSamples, () => null);
}

/** Tells the page which elevation files to draw, and answers its requests for their samples. */
export function useTerrain({
  isShown,
  mayBeNext,
}: {
  isShown: boolean;
  mayBeNext: boolean;
}) {
  const link = useMapLink();
  const files = useElevationFiles() ?? NO_FILES;

  useMapMessage({
    type: "setTerrain",
    files: isShown || mayBeNext ? files : NO_FILES,
    hidden: !isShown && mayBeNext,
  });
  useMapEvent("needSamples", async ({ key, name, window }) => {
    const file = files.find((each) => each.name === name);
    const samples = await samplesText(file, window);
    link.post({ type: "setSamples", key, samples });
  });
}
