import type { ScreenPoint } from "../viewport/view";
import { html, onChange, positionWriter } from "../dom";
import type { Size } from "../geometry/rects";
import type { SitePanes } from "./panes";

/** A line of text on a dark box. Its size is fixed, so that no text is ever measured. */
export function createLabel(
  panes: SitePanes,
  { width, height }: Size,
  color: string,
  attributes: Record<string, string>,
) {
  const label = html("div", { class: "label", ...attributes });
  Object.assign(label.style, {
    width: `${width}px`,
    height: `${height}px`,
    color,
  });
  const caption = label.appendChild(html("span", {})).appendChild(new Text());

  const put = positionWriter(panes.root, label);
  const setText = onChange((text: string) => (caption.data = text));
  const setSelected = onChange((isSelected: boolean) =>
    label.classList.toggle("selected", isSelected),
  );

  return (corner: ScreenPoint | null, text: string, isSelected = false) => {
    // On whole pixels, text stays crisp.
    put(corner && { x: Math.round(corner.x), y: Math.round(corner.y) });
    setText(text);
    setSelected(isSelected);
  };
}
