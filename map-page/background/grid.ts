import type { Viewport } from "../viewport/viewport";
import type { View } from "../viewport/view";
import { addDiv } from "../dom";

const CELL_PX = 64;

/** The ground where there is no imagery. It is painted once, and only slid and stretched after. */
export function createGrid(element: HTMLElement, viewport: Viewport) {
  const pane = addDiv(element, "grid");
  element.style.setProperty("--cell", `${CELL_PX}px`);

  function follow({ zoom, left, top }: View) {
    const scale = 2 ** (zoom % 1);
    const cell = CELL_PX * scale;
    const back = (pixels: number) => Math.floor(pixels / cell) * cell - pixels;
    pane.style.transform = `translate(${back(left)}px,${back(top)}px) scale(${scale})`;
  }

  viewport.onFrame(follow);
  follow(viewport.view());
}
