import type { ScreenPoint } from "../camera/view";
import { html, onChange, placer } from "../dom";
import type { Size } from "../plane/rects";
import type { Stage } from "./stage";

/** A line of text on a dark plate. Its size is fixed, so that no text is ever measured. */
export function createPlate(
  stage: Stage,
  { width, height }: Size,
  color: string,
  attributes: Record<string, string>,
) {
  const plate = html("div", { class: "plate", ...attributes });
  Object.assign(plate.style, {
    width: `${width}px`,
    height: `${height}px`,
    color,
  });
  const caption = plate.appendChild(html("span", {})).appendChild(new Text());

  const put = placer(stage.sheet, plate);
  const setText = onChange((text: string) => (caption.data = text));
  const setSelected = onChange((isSelected: boolean) =>
    plate.classList.toggle("selected", isSelected),
  );

  return (corner: ScreenPoint | null, text: string, isSelected = false) => {
    // On whole pixels, text stays crisp.
    put(corner && { x: Math.round(corner.x), y: Math.round(corner.y) });
    setText(text);
    setSelected(isSelected);
  };
}
