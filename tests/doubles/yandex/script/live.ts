import type { Settings } from "../settings";

/** The test's settings, which it may change while the page runs. */
export const live = () =>
  (window as unknown as { standInSettings: Settings }).standInSettings;

export const never = () => new Promise<never>(() => {});

export function styled<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
) {
  const element = document.createElement(tag);
  element.style.cssText = css;
  return element;
}
