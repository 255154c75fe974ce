import { expect } from "@playwright/test";

import { LANDSCAPE, PORTRAIT } from "../../support/browser";
import { MOSCOW, NO_INSETS, test } from "../../support/imageryPage";
import { MAPS_URL, TERMS_URL } from "../../../doubles/yandex/settings";

const middleOf = (box: Record<"x" | "y" | "width" | "height", number>) => ({
  x: box.x + box.width / 2,
  y: box.y + box.height / 2,
});

for (const [name, screen, insets] of [
  ["a home bar", PORTRAIT, { ...NO_INSETS, top: 47, bottom: 34 }],
  ["a notch", LANDSCAPE, { top: 0, right: 47, bottom: 21, left: 47 }],
] as const) {
  test(`Yandex's credits clear ${name}, and their links open outside`, async ({
    open,
    page,
    fingers,
  }) => {
    const map = await open();
    await map.expectState("shown", "yandex#satellite");
    await page.setViewportSize(screen);
    await map.setInsets(insets);

    const floor = screen.height - insets.bottom;
    await expect(async () => {
      const strip = (await page
        .locator("[data-yandex-credits]")
        .boundingBox())!;
      expect(strip.x).toBeGreaterThanOrEqual(insets.left);
      expect(strip.x + strip.width).toBeLessThan(screen.width - insets.right);
      expect(strip.y).toBeGreaterThan(floor - 36);
      expect(strip.y + strip.height).toBeLessThan(floor);
    }).toPass({ timeout: 10_000 });

    for (const text of ["Open in Maps", "Terms of use"]) {
      await fingers.tap(middleOf((await page.getByText(text).boundingBox())!));
    }
    await expect
      .poll(() => map.received("openLink"))
      .toMatchObject([{ url: MAPS_URL }, { url: TERMS_URL }]);
    expect(await map.received("mapTap")).toEqual([]);
    expect(page.context().pages()).toHaveLength(1);
  });
}

test("only visible https links are forwarded", async ({
  open,
  page,
  fingers,
}) => {
  const map = await open({ zoom: 19 });
  await map.expectState("shown", "yandex#satellite");
  const link = page.getByText("Terms of use");
  const place = middleOf((await link.boundingBox())!);
  async function tapWith(href: string) {
    await link.evaluate((a, value) => a.setAttribute("href", value), href);
    await fingers.tap(place);
  }

  await tapWith("//yandex.com/legal/");
  await expect.poll(() => map.received("openLink")).toHaveLength(1);
  await tapWith("http://yandex.com/");
  await tapWith("tel:5550100");
  await map.send({ type: "setCenter", centre: MOSCOW, zoom: 21, exact: true });
  await map.expectState("tooDeep", null);
  await tapWith(TERMS_URL);
  await fingers.tap({ x: 100, y: 100 });
  await expect.poll(() => map.received("mapTap")).not.toEqual([]);
  expect(await map.received("openLink")).toMatchObject([
    { url: "https://yandex.com/legal/" },
  ]);
});

test("the policy blocks other hosts and Yandex's click counter, and reports the first once each", async ({
  open,
  page,
  context,
}) => {
  const reached: string[] = [];
  await context.route(/\.test\/|\/clck/, (route) => {
    reached.push(route.request().url());
    return route.abort();
  });
  const map = await open({ mode: "needsMore" });
  await map.expectState("shown", "yandex#satellite");
  await page.evaluate(async () => {
    new Image().src = "https://tiles.test/1.png";
    new Image().src = "https://tiles.test/2.png";
    const script = document.createElement("script");
    script.src = "https://scripts.test/a.js";
    document.head.append(script);
    await fetch("https://data.test/").catch(() => {});
  });
  await expect
    .poll(async () =>
      (await map.received("hostBlocked"))
        .map(({ host, directive }) => `${host} ${directive}`)
        .sort(),
    )
    .toEqual([
      "data.test connect-src",
      "scripts.test script-src-elem",
      "tiles.test img-src",
    ]);
  expect(reached).toEqual([]);
});
