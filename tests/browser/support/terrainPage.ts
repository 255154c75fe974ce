import type { Page } from "@playwright/test";
import type { ElevationFile, SamplesPerSide } from "../../../types/elevation";
import type { MessageOf, ToPage } from "../../../types/mapMessages";
import { squareNamedIn, VOID } from "../../../utils/elevation/hgt";
import { encodeSamples } from "../../../utils/elevation/sampleText";
import type { Ground } from "../../support/elevationGrids";
import type { MapPage } from "./mapPage";

/** A file whose samples are worked out as they are asked for. */
export interface GroundFile {
  name: string;
  ground: Ground;
  samples?: SamplesPerSide;
}

function samplesOf(
  { south, west, samples }: ElevationFile,
  ground: Ground,
  { row, column, rows, columns, stride }: MessageOf<"needSamples">["window"],
) {
  const last = Math.max(
    row + (rows - 1) * stride,
    column + (columns - 1) * stride,
  );
  if (last >= samples) throw new RangeError("The window leaves its file");
  return Int16Array.from({ length: rows * columns }, (_, index) => {
    const down = row + Math.floor(index / columns) * stride;
    const across = column + (index % columns) * stride;
    const metres = ground({
      lat: south + 1 - down / (samples - 1),
      lon: west + across / (samples - 1),
    });
    return metres === null ? VOID : Math.round(metres);
  });
}

/** Plays the app's part in drawing terrain on the map page alone. */
export async function serveTerrain(page: Page, map: Pick<MapPage, "send">) {
  let stored: (ElevationFile & GroundFile)[] = [];
  let revision = 0;

  await page.exposeFunction("answerSamples", (text: string) => {
    const { key, name, window }: MessageOf<"needSamples"> = JSON.parse(text);
    const file = stored.find((each) => each.name === name);
    const samples = file
      ? encodeSamples(samplesOf(file, file.ground, window))
      : null;
    return JSON.stringify({
      type: "setSamples",
      key,
      samples,
    } satisfies ToPage);
  });
  await page.evaluate(`{
    const { postMessage } = ReactNativeWebView;
    ReactNativeWebView.postMessage = async (text) => {
      postMessage(text);
      if (!text.includes('"needSamples"')) return;
      const data = await answerSamples(text);
      document.dispatchEvent(new MessageEvent("message", { data }));
    };
  }`);

  const drawn = () =>
    page.locator(".terrain[aria-busy=false]").waitFor({ state: "attached" });

  return {
    drawn,
    /** Each call stores its files anew. */
    async setFiles(...files: GroundFile[]) {
      revision++;
      stored = files.map((file) => ({
        samples: 1201,
        revision,
        ...squareNamedIn(file.name)!,
        ...file,
      }));
      await map.send({ type: "setTerrain", files: stored });
      await drawn();
    },
  };
}
