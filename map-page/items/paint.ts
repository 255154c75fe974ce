import { splitGraphemes } from "unicode-segmenter/grapheme";
import { PIXEL_RATIO, type Context } from "../tiles/pixelRatio";
import { CASING_COLOUR, FOOTPRINT_LOOK } from "../../utils/siteLook";
import type { ScreenPoint } from "../viewport/view";
import { drawIcon, type IconName, type Sprite } from "./icons";

// Each painter works in CSS pixels, on a context that is scaled by PIXEL_RATIO.

export const LABEL_LOOK = {
  font: "600 12px -apple-system, Roboto, Arial, sans-serif",
  height: 18,
  padding: 4,
  maxWidth: 160,
  text: "#FFFFFF",
  ground: `${CASING_COLOUR}D9`,
} as const;

const onPixel = (position: number) =>
  Math.round(position * PIXEL_RATIO) / PIXEL_RATIO;

const sprites: Partial<Record<IconName, Sprite>> = {};

export const spriteOf = (icon: IconName) =>
  (sprites[icon] ??= drawIcon(icon, PIXEL_RATIO));

export function paintIcon(
  context: Context,
  icon: IconName,
  x: number,
  y: number,
) {
  const { canvas, radius } = spriteOf(icon);
  const side = 2 * radius;
  context.drawImage(
    canvas,
    onPixel(x - radius),
    onPixel(y - radius),
    side,
    side,
  );
}

export function paintFootprint(
  context: Context,
  corners: ScreenPoint[],
  highlighted: boolean,
) {
  const { line, fill } = FOOTPRINT_LOOK[highlighted ? "highlighted" : "plain"];
  context.beginPath();
  for (const { x, y } of corners) context.lineTo(x, y);
  context.closePath();
  if (fill) {
    context.fillStyle = fill;
    context.fill("evenodd");
  }
  context.lineJoin = "round";
  context.strokeStyle = CASING_COLOUR;
  context.lineWidth = FOOTPRINT_LOOK.casingWidth;
  context.stroke();
  context.strokeStyle = line;
  context.lineWidth = FOOTPRINT_LOOK.lineWidth;
  context.stroke();
}

export interface LabelText {
  text: string;
  width: number;
}

const measuring = new OffscreenCanvas(1, 1).getContext("2d")!;
measuring.font = LABEL_LOOK.font;

const measureLabel = (text: string): LabelText => ({
  text,
  width: Math.ceil(measuring.measureText(text).width) + 2 * LABEL_LOOK.padding,
});

/** Measures a label, and shortens one that is too wide. */
export function fitLabel(label: string): LabelText {
  let labelText = measureLabel(label);
  let kept = Array.from(splitGraphemes(label));
  while (labelText.width > LABEL_LOOK.maxWidth) {
    const share = LABEL_LOOK.maxWidth / labelText.width;
    kept = kept.slice(0, Math.floor(kept.length * share));
    labelText = measureLabel(`${kept.join("").trimEnd()}…`);
  }
  return labelText;
}

export function paintLabel(
  context: Context,
  { text, width }: LabelText,
  left: number,
  top: number,
) {
  const { font, height, padding } = LABEL_LOOK;
  const x = onPixel(left);
  const y = onPixel(top);
  context.fillStyle = LABEL_LOOK.ground;
  context.fillRect(x, y, width, height);
  context.fillStyle = LABEL_LOOK.text;
  context.font = font;
  context.textBaseline = "middle";
  context.fillText(text, x + padding, y + height / 2 + 0.5);
}
