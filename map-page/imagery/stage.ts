import pTimeout, { TimeoutError } from "p-timeout";
import type { View } from "../camera/view";
import type { Picture, Provider } from "./backdrop";
import { createFollower, positionOf, sizeTo } from "./follower";
import { PATIENCE_MS } from "./patience";
import type { StageFacts } from "./status";
import { createTileWatch } from "./tileWatch";

export type Stage = ReturnType<typeof openStage>;

interface StageEvents {
  onChange(): void;
  onRefused(picture: Picture): void;
}

/** One backdrop on the page, from opening to closing: a broken one is replaced, not mended. */
export function openStage(
  element: HTMLElement,
  provider: Provider,
  view: View,
  { onChange, onRefused }: StageEvents,
) {
  const sheet = document.createElement("div");
  sheet.className = "imagery-sheet";
  sizeTo(sheet, view);
  element.replaceChildren(sheet);

  const tiles = createTileWatch(onChange);
  const backdrop = provider.open(sheet, positionOf(view), tiles.count);
  const follower = createFollower(sheet, backdrop, view, onChange);

  let wanted: Picture | null = null;
  let shown: Picture | null = null;
  let isSwitching = false;
  let isStuck = false;
  let isClosed = false;

  /** One switch at a time, so that a slow one cannot land after a later choice. */
  async function switchPicture() {
    if (isSwitching || isClosed || !wanted || wanted === shown) return;
    const picture = wanted;
    isSwitching = true;
    const switched = backdrop.show(picture);
    pTimeout(switched, { milliseconds: PATIENCE_MS.picture }).catch((error) => {
      if (!(error instanceof TimeoutError)) return;
      isStuck = true;
      onChange();
    });
    try {
      await switched;
    } catch {
      if (!isClosed) onRefused(picture);
      return;
    }
    shown = picture;
    isSwitching = isStuck = false;
    follower.giveAnotherChance();
    void switchPicture();
    onChange();
  }

  return {
    follow: follower.follow,
    reloadTiles: backdrop.reloadTiles,
    show(picture: Picture) {
      wanted = picture;
      void switchPicture();
    },
    facts: (): StageFacts => ({
      hasPicture: shown !== null,
      switching: isStuck ? "failed" : isSwitching ? "waiting" : "done",
      tiles: tiles.progress(),
      step: follower.step(),
    }),
    close() {
      isClosed = true;
      follower.stop();
      backdrop.close();
      tiles.stop();
      sheet.remove();
    },
  };
}
