import { CASING_COLOUR } from "../../utils/siteLook";
import { addDiv, svg } from "../dom";

export type Stage = ReturnType<typeof createStage>;

/** The site's drawing order, from the ground up. Lines pass over the pin, which so hides none. */
export function createStage(element: HTMLElement) {
  element.style.setProperty("--casing", CASING_COLOUR);
  const tiers = {
    accuracy: svg("g"),
    wedgeCasings: svg("g"),
    wedges: svg("g"),
    places: svg("g"),
    pin: svg("g"),
    casings: svg("g"),
    lines: svg("g"),
    tip: svg("g"),
  };
  const sheet = addDiv(element, "site-sheet");
  sheet.append(svg("svg", { class: "ink" }, ...Object.values(tiers)));
  return { ...tiers, sheet };
}
