import { CASING_COLOUR } from "../../utils/siteLook";
import { addDiv, svg } from "../dom";

export type SitePanes = ReturnType<typeof createPanes>;

/** The site's drawing order, from the ground up. Lines pass over the pin, which so hides none. */
export function createPanes(element: HTMLElement) {
  element.style.setProperty("--casing", CASING_COLOUR);
  const groups = {
    accuracy: svg("g"),
    wedgeCasings: svg("g"),
    wedges: svg("g"),
    places: svg("g"),
    pin: svg("g"),
    casings: svg("g"),
    lines: svg("g"),
    tip: svg("g"),
  };
  const pane = addDiv(element, "site-pane");
  pane.append(svg("svg", { class: "site-svg" }, ...Object.values(groups)));
  return { ...groups, root: pane };
}
