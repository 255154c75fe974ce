import type { Frame, Page } from "@playwright/test";
import { attempt } from "es-toolkit";
import type { MessageOf, ToPage } from "../../../types/mapMessages";
import { encodeSamples } from "../../../utils/elevation/sampleText";
import {
  samplesOf,
  storedFile,
  type GroundFile,
  type StoredGroundFile,
} from "../../support/groundFiles";
import type { MapPage } from "./mapPage";

/** Waits until no tile is left to paint. */
export const terrainDrawn = (map: Page | Frame) =>
  map.waitForFunction(() =>
    document.querySelector(".terrain[aria-busy=false]"),
  );

/** Plays the app's part in drawing terrain on the map page alone. */
export async function serveTerrain(page: Page, map: Pick<MapPage, "send">) {
  let stored: StoredGroundFile[] = [];
  let revision = 0;

  await page.exposeFunction("answerSamples", (text: string) => {
    const { key, name, window }: MessageOf<"needSamples"> = JSON.parse(text);
    const file = stored.find((each) => each.name === name);
    const [, samples] = attempt(() => encodeSamples(samplesOf(file!, window)));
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

  const drawn = () => terrainDrawn(page);

  const tell = (hidden: boolean) =>
    map.send({ type: "setTerrain", files: stored, hidden });

  /** Each call stores its files anew. */
  async function store(files: GroundFile[], hidden: boolean) {
    revision++;
    stored = files.map((file) => storedFile(file, revision));
    await tell(hidden);
    await drawn();
  }

  return {
    drawn,
    setFiles: (...files: GroundFile[]) => store(files, false),
    prepare: (...files: GroundFile[]) => store(files, true),
    reveal: () => tell(false),
  };
}
