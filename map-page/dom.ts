import type { ScreenPoint } from "./viewport/view";

type Attributes = Record<string, string | number>;

const thousandths = (value: number) => Math.round(value * 1000) / 1000;

export function addDiv(parent: Element, className: string) {
  const div = parent.appendChild(document.createElement("div"));
  div.className = className;
  return div;
}

function withAttributes<Made extends Element>(
  element: Made,
  attributes: Attributes,
) {
  for (const [name, value] of Object.entries(attributes))
    element.setAttribute(name, String(value));
  return element;
}

export const html = (tag: "div" | "span", attributes: Attributes) =>
  withAttributes(document.createElement(tag), attributes);

export function svg(
  tag: keyof SVGElementTagNameMap,
  attributes: Attributes = {},
  ...children: Element[]
): SVGElement {
  const element = document.createElementNS("http://www.w3.org/2000/svg", tag);
  element.append(...children);
  return withAttributes(element, attributes);
}

/** Skips a write that would change nothing, since even that costs a style pass. */
export function onChange<Value>(write: (value: Value) => void) {
  let written: Value | undefined;
  return (value: Value) => {
    if (value !== written) write((written = value));
  };
}

/** What is not drawn is not in the document. */
export const presence = (parent: Element, element: Element) =>
  onChange((isDrawn: boolean) =>
    isDrawn ? parent.append(element) : element.remove(),
  );

/**
 * Gives a function that puts an element's origin at a point, or takes the element away.
 * Keep CSS variables out of that element's inline style: with one there, each move restyles it in full.
 */
export function positionWriter(
  parent: Element,
  element: HTMLElement | SVGElement,
) {
  const show = presence(parent, element);
  const move = onChange((to: string) => (element.style.transform = to));
  return (at: ScreenPoint | null) => {
    show(at !== null);
    if (at) move(`translate(${thousandths(at.x)}px,${thousandths(at.y)}px)`);
  };
}

/** Gives a function that runs a stroke and its casing through the same points, or takes them away. */
export function pointsWriter(
  ...strokes: [parent: Element, shape: SVGElement][]
) {
  const shows = strokes.map(([parent, shape]) => presence(parent, shape));
  const write = onChange((points: string) => {
    for (const show of shows) show(points !== "");
    for (const [, shape] of strokes) shape.setAttribute("points", points);
  });
  return (line: ScreenPoint[]) =>
    write(
      line.map(({ x, y }) => `${thousandths(x)},${thousandths(y)}`).join(" "),
    );
}
