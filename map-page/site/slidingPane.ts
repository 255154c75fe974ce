import type { ScreenPoint, View } from "../viewport/view";
import { onChange } from "../dom";

/** The view that shapes are traced for, and how far past its edges they run. */
export interface DrawArea {
  view: View;
  overdrawPx: number;
}

/** Enough that the cut ends of shapes never show. */
const EDGE_PX = 8;
/** How far a pan slides the pane before it is traced anew. */
const SLIDE_PX = 160;
const UNMOVED = { x: 0, y: 0 };

/** Lets a pan slide what is already drawn, which costs no layout and no paint. */
export function createSlidingPane(
  element: HTMLElement,
  trace: (drawArea: DrawArea) => void,
) {
  const move = onChange((to: string) => (element.style.transform = to));
  let traced: DrawArea | null = null;

  function slide(by: ScreenPoint) {
    move(`translate(${by.x}px,${by.y}px)`);
    return by;
  }

  function retrace(view: View, sparePx = 0) {
    traced = { view, overdrawPx: EDGE_PX + sparePx };
    trace(traced);
    return slide(UNMOVED);
  }

  function follow(view: View) {
    const isPan =
      traced?.view.zoom === view.zoom &&
      traced.view.width === view.width &&
      traced.view.height === view.height;
    if (!traced || !isPan) return retrace(view);
    const by = {
      x: traced.view.left - view.left,
      y: traced.view.top - view.top,
    };
    const reach = Math.max(Math.abs(by.x), Math.abs(by.y)) + EDGE_PX;
    return reach <= traced.overdrawPx ? slide(by) : retrace(view, SLIDE_PX);
  }

  /** Both say how far the pane now lies from where it was traced. */
  return { retrace, follow };
}
