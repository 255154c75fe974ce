import type { Camera } from "../camera/camera";
import type { View } from "../camera/view";
import { addDiv } from "../dom";

const CELL_PX = 64;

/** The ground where there is no imagery. It is painted once, and only slid and stretched after. */
export function createGrid(element: HTMLElement, camera: Camera) {
  const sheet = addDiv(element, "grid");
  element.style.setProperty("--cell", `${CELL_PX}px`);

  function follow({ zoom, left, top }: View) {
    const scale = 2 ** (zoom % 1);
    const cell = CELL_PX * scale;
    const back = (pixels: number) => Math.floor(pixels / cell) * cell - pixels;
    sheet.style.transform = `translate(${back(left)}px,${back(top)}px) scale(${scale})`;
  }

  camera.onFrame(follow);
  follow(camera.view());
}
