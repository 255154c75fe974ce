import { distanceToRect } from "../geometry/distance";
import type { ScreenPoint } from "../viewport/view";

/** The provider's links are a line of small print, and fingers are gloved. */
const REACH_PX = 8;

/** The nearest visible https link within reach. The gesture surface lies on top, so links get no taps of their own. */
export function linkNear(element: HTMLElement, at: ScreenPoint): string | null {
  let nearest: string | null = null;
  let reach = REACH_PX;
  for (const link of element.querySelectorAll("a")) {
    // On a phone the page's own scheme is http, which a link without a scheme would take.
    const url = link.getAttribute("href")?.replace(/^\/\//, "https://");
    if (!url?.startsWith("https://")) continue;
    if (getComputedStyle(link).visibility !== "visible") continue;
    for (const box of link.getClientRects()) {
      const distance = distanceToRect(at, box);
      if (distance > reach) continue;
      reach = distance;
      nearest = url;
    }
  }
  return nearest;
}
