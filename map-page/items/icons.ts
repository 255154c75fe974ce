import type { TowerOverlay } from "../../types/overlays";
import type { MarkerType } from "../../types/project";
import { MARKER_LOOK, MARKER_PATH_SIZE } from "../../utils/markerLook";
import { CASING_COLOUR } from "../../utils/siteLook";

export type IconName = MarkerType | TowerOverlay["kind"];

const LIGHT = "#FFFFFF";
const CASING_WIDTH = 1;

/** A disc with a light rim and a dark casing, so that one of the two stands out on any ground. */
interface Badge {
  radius: number;
  rimWidth: number;
  fill: string;
  symbol: { path: string; size: number; colour: string };
}

const TOWER_BADGES: Record<TowerOverlay["kind"], Badge> = {
  saved: {
    radius: 11,
    rimWidth: 1.5,
    fill: "#006699",
    symbol: { path: MARKER_LOOK.tower.path, size: 13, colour: LIGHT },
  },
  public: {
    radius: 8,
    rimWidth: 1,
    fill: "#4A545C",
    symbol: { path: MARKER_LOOK.tower.path, size: 10, colour: LIGHT },
  },
};

const badgeOf = (icon: IconName): Badge =>
  icon === "saved" || icon === "public"
    ? TOWER_BADGES[icon]
    : {
        radius: 13,
        rimWidth: 0,
        fill: LIGHT,
        symbol: {
          path: MARKER_LOOK[icon].path,
          size: 17,
          colour: CASING_COLOUR,
        },
      };

export interface Sprite {
  canvas: OffscreenCanvas;
  /** Half its side, in CSS pixels. The position is its middle. */
  radius: number;
}

/** A new canvas that holds one icon, at the screen's resolution. */
export function drawIcon(icon: IconName, pixelRatio: number): Sprite {
  const { radius, rimWidth, fill, symbol } = badgeOf(icon);
  const side = 2 * radius * pixelRatio;
  const canvas = new OffscreenCanvas(side, side);
  const context = canvas.getContext("2d")!;
  context.scale(pixelRatio, pixelRatio);
  context.translate(radius, radius);

  function disc(inset: number, colour: string) {
    context.beginPath();
    context.arc(0, 0, radius - inset, 0, 2 * Math.PI);
    context.fillStyle = colour;
    context.fill();
  }
  disc(0, CASING_COLOUR);
  disc(CASING_WIDTH, LIGHT);
  disc(CASING_WIDTH + rimWidth, fill);

  const scale = symbol.size / MARKER_PATH_SIZE;
  context.translate(-symbol.size / 2, -symbol.size / 2);
  context.scale(scale, scale);
  context.fillStyle = symbol.colour;
  context.fill(new Path2D(symbol.path), "evenodd");
  return { canvas, radius };
}
