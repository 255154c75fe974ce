import type { Page } from "@playwright/test";
import { nat, sample } from "fast-check";
import { LANDSCAPE, PORTRAIT } from "./browser";
import type { Fingers, Point } from "./fingers";

const TEXTS = [
  "0",
  "360",
  "400",
  "120,5",
  " 45° ",
  "",
  "-",
  "1,500",
  "9",
  "20000",
  "gate",
  "📡</b>",
  "x".repeat(41),
];
const SEARCHES = [
  "39.743, -104.986",
  "39°44'30\"N 104°59'15\"W",
  "-16.8, 179.999",
  "75, 20",
  "91, 0",
  "10001",
];

/** These leave the editor, which has tests of its own. */
const WAYS_OUT = "^(Back|Compass|Camera|Details|Open settings)$";

/** The middle of each control that a finger could reach right now. */
const reachable = (page: Page, selector: string) =>
  page.evaluate(
    ([wanted, skipped]) =>
      [...document.querySelectorAll(wanted)].flatMap((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const at = { x: x + width / 2, y: y + height / 2 };
        const isOnTop = element.contains(document.elementFromPoint(at.x, at.y));
        return isOnTop && !new RegExp(skipped).test(element.ariaLabel ?? "")
          ? [at]
          : [];
      }),
    [selector, WAYS_OUT] as const,
  );

/** A tap aimed just before the panel moves can land on a way out. */
export const barWaysOut = (page: Page) =>
  page.evaluate((waysOut) => {
    const bar = (event: Event) => {
      const name = (event.target as Element).closest("button")?.ariaLabel;
      if (new RegExp(waysOut).test(name ?? "")) event.stopPropagation();
    };
    addEventListener("click", bar, { capture: true });
  }, WAYS_OUT);

export const failWrites = (page: Page, failing: boolean) =>
  page.evaluate(`
    window.realSetItem ??= Storage.prototype.setItem;
    Storage.prototype.setItem = ${failing} ? () => { throw new Error("Full"); } : realSetItem;
    undefined`);

/** Gives a function that does one seeded, random thing to the editor. */
export function monkeyOn(page: Page, fingers: Fingers, actions: number) {
  const draws = sample(nat(999_999), {
    seed: 120240,
    unbiased: true,
    numRuns: actions * 10,
  });
  const random = () => draws.pop()! / 1e6;
  const pick = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)];

  /** Between the columns of buttons, and above Yandex's links. */
  function onMap(): Point {
    const isPortrait = page.viewportSize()!.width === PORTRAIT.width;
    return {
      x: 70 + random() * (isPortrait ? 250 : 330),
      y: 90 + random() * (isPortrait ? 350 : 230),
    };
  }

  /** One tap in five is a double tap. */
  const tap = (at: Point) =>
    random() < 0.2
      ? fingers.doubleTap(at, 50 + random() * 200)
      : fingers.tap(at);

  async function tapOneOf(selector: string) {
    const at = pick(await reachable(page, selector));
    if (at) await tap(at);
    return at !== undefined;
  }

  async function typeInto(selector: string, texts: string[]) {
    if (!(await tapOneOf(selector))) return;
    await page.keyboard.press("ControlOrMeta+a");
    await page.keyboard.press("Delete");
    await page.keyboard.insertText(pick(texts)!);
  }

  async function dragFrom(selector: string) {
    const box = await page
      .frames()[1]!
      .evaluate(
        (wanted) =>
          document.querySelector(wanted)?.getBoundingClientRect().toJSON(),
        selector,
      );
    const at = box && { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await fingers.drag(
      at && at.x > 70 && at.y > 90 && at.x < 320 && at.y < 320 ? at : onMap(),
      onMap(),
    );
  }

  let lastTap = { x: 195, y: 260 };
  const weighted: [number, () => Promise<unknown>][] = [
    [48, () => tapOneOf("[role=button],[role=radio],[role=switch]")],
    [24, () => tap((lastTap = onMap()))],
    [12, () => typeInto("input:not([aria-label=Search]),textarea", TEXTS)],
    [
      2,
      () =>
        typeInto("[aria-label=Search]", SEARCHES).then(() =>
          page.keyboard.press("Enter"),
        ),
    ],
    [2, () => dragFrom("[data-pin]")],
    [2, () => dragFrom("[data-sector-handle]")],
    [1, () => dragFrom("[data-antenna]")],
    [3, () => fingers.drag(lastTap, onMap())],
    [1, () => fingers.pinch({ x: 195, y: 240 }, 120, pick([60, 220])!)],
    [
      2,
      () =>
        page
          .setViewportSize(pick([PORTRAIT, LANDSCAPE])!)
          .then(() => page.waitForTimeout(100)),
    ],
    [2, () => page.context().setOffline(random() < 0.4)],
    [2, () => failWrites(page, random() < 0.4)],
  ];
  const choices = weighted.flatMap(([weight, action]) =>
    Array<typeof action>(weight).fill(action),
  );
  return () => pick(choices)!();
}
