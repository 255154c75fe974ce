import { expect, type Frame, type Page } from "@playwright/test";
import { isEqual, omitBy } from "es-toolkit";
import type { Overlays, SiteOverlay } from "../../../types/overlays";

type Heard = Overlays & { act?: string };

/** Puts each of the user's acts among the messages that the map hears, in order. The map itself drops them. */
export const tellActsToMap = (page: Page) =>
  page.evaluate(() => {
    const tell = (act: string) =>
      frames[0]?.postMessage(JSON.stringify({ act }), "*");
    // On the document, which an ignored second tap never reaches.
    document.addEventListener(
      "click",
      ({ target }) => {
        const button = (target as Element).closest("button");
        tell(button?.ariaLabel ?? button?.textContent ?? "tap");
      },
      true,
    );
    document.addEventListener(
      "input",
      ({ target }) => tell(`type ${(target as Element).ariaLabel}`),
      true,
    );
    addEventListener(
      "message",
      ({ data }) => /"(mapTap|\w+Drag)"/.test(data) && tell("map"),
      true,
    );
  });

const placesOf = ({ centre, sectors, antennas }: SiteOverlay) => ({
  centre,
  sectors,
  antennas,
});

/**
 * A locked site's pin, antennas and lines change only by typing or by Move anyway; the eye only hides and shows,
 * and Undo and Redo only go back to what was there. Only Unlock unlocks. Gives each act that changed them.
 */
export async function expectLockHeld(map: Frame) {
  const seen: SiteOverlay[] = [];
  const causes: string[] = [];
  let act = "";
  for (const heard of await map.evaluate<Heard[]>("heard")) {
    act = heard.act ?? act;
    const [before, after] = [seen.at(-1), heard.site];
    if (!after) continue;
    if (before?.locked && !after.locked) expect(act).toBe("Unlock");
    else if (before?.locked && !isEqual(placesOf(before), placesOf(after))) {
      causes.push(act);
      const sector = /^(?:type|Hide|Show) (S\d)/.exec(act)?.[1];
      const isTyped = act.startsWith("type");
      const others = ({ centre, sectors, antennas }: SiteOverlay) => [
        centre,
        omitBy(antennas!, (_, label) => label === sector && !isTyped),
        sectors.filter(({ label }) => label !== sector),
      ];
      if (sector) expect(others(after), act).toEqual(others(before));
      else if (/^(Undo|Redo)$/.test(act))
        expect(seen.map(placesOf), act).toContainEqual(placesOf(after));
      else expect(act).toBe("Move anyway");
    }
    seen.push(after);
  }
  return causes;
}
