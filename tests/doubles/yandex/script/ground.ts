import type { MapType } from "../settings";

export const TILE_PX = 256;

/** Ground is laid out in world pixels at this zoom, where one is about a metre. */
const PLAN_ZOOM = 17;
const BLOCK = 190;
/** Roads run off the compass points, so that nothing lines up with a sector by luck. */
const SKEW = 0.21;

const CROPS = ["#55683c", "#6b7445", "#8a8356", "#485d38", "#94835f"];
const ROOFS = ["#b9b5ac", "#8d6553", "#70757a", "#d5d3cc", "#9a8f80"];

type Pen = OffscreenCanvasRenderingContext2D;
type Dice = () => number;

/** The same throws for a block, whichever tile it is painted on. */
function diceFor(column: number, row: number): Dice {
  let state = Math.imul(column, 73856093) ^ Math.imul(row, 19349663);
  return () => {
    state = Math.imul(state ^ (state >>> 15), 2246822507) + 0x6d2b79f5;
    return ((state ^ (state >>> 13)) >>> 0) / 2 ** 32;
  };
}

const pick = (colours: string[], dice: Dice) =>
  colours[Math.floor(dice() * colours.length)]!;

function box(
  pen: Pen,
  colour: string,
  ...at: [number, number, number, number]
) {
  pen.fillStyle = colour;
  pen.fillRect(...at);
}

function disc(pen: Pen, colour: string, x: number, y: number, radius: number) {
  pen.fillStyle = colour;
  pen.beginPath();
  pen.arc(x, y, radius, 0, 2 * Math.PI);
  pen.fill();
}

function paintFields(pen: Pen, dice: Dice, isPhoto: boolean, isNear: boolean) {
  const split = BLOCK * (0.3 + 0.4 * dice());
  if (dice() < 0.5) pen.transform(0, 1, 1, 0, 0, 0);
  for (const [from, to] of [
    [0, split],
    [split, BLOCK],
  ] as const) {
    const crop = pick(CROPS, dice);
    const paper = crop === CROPS[3] ? "#d9ebc8" : "#f3f1e9";
    box(pen, isPhoto ? crop : paper, from, 0, to - from, BLOCK);
    for (let x = from; isPhoto && isNear && x < to; x += 4) {
      box(pen, "#0000000e", x, 0, 1.6, BLOCK);
    }
  }
  for (let y = 12; isPhoto && isNear && y < BLOCK - 8; y += 3 + 7 * dice()) {
    paintTree(pen, split + 4 * dice() - 2, y, 2.5 + 2.5 * dice());
  }
}

function paintTree(pen: Pen, x: number, y: number, radius: number) {
  disc(pen, "#0000004d", x + 1.4, y + 1.4, radius);
  disc(pen, "#2f4527", x, y, radius);
  disc(pen, "#415a31", x - radius / 4, y - radius / 4, radius * 0.6);
}

function paintHouses(pen: Pen, dice: Dice, isPhoto: boolean, isNear: boolean) {
  box(pen, isPhoto ? "#667150" : "#ece8df", 0, 0, BLOCK, BLOCK);
  if (!isNear) return;
  box(pen, isPhoto ? "#8c8a82" : "#ffffff", 0, 95, BLOCK, 5);
  for (const y of [16, 66, 110, 158]) {
    for (let x = 15; x < BLOCK - 28; x += 29) {
      const [width, depth] = [12 + 10 * dice(), 10 + 8 * dice()];
      const [roof, treeX, treeY] = [pick(ROOFS, dice), dice(), dice()];
      if (dice() < 0.18) continue;
      if (isPhoto) box(pen, "#00000059", x + 1.6, y + 1.6, width, depth);
      box(pen, isPhoto ? roof : "#d8d1c4", x, y, width, depth);
      if (!isPhoto) continue;
      box(pen, "#00000026", x, y + depth / 2, width, depth / 2);
      const garden = y === 16 || y === 110 ? y + 24 : y - 20;
      paintTree(pen, x + 24 * treeX, garden + 12 * treeY, 3 + 3 * treeX);
    }
  }
}

function paintBlock(pen: Pen, type: MapType, dice: Dice, isNear: boolean) {
  const isPhoto = type !== "yandex#map";
  pen.save();
  (dice() < 0.35 ? paintHouses : paintFields)(pen, dice, isPhoto, isNear);
  pen.restore();
  const [verge, road] = {
    "yandex#satellite": ["#99937f", "#74746f"],
    "yandex#hybrid": ["#6d6446", "#e6cf86"],
    "yandex#map": ["#d3cec2", "#ffffff"],
  }[type];
  box(pen, verge!, 0, 0, BLOCK, 9);
  box(pen, verge!, 0, 0, 9, BLOCK);
  box(pen, road!, -1, 1.2, BLOCK + 2, 6.6);
  box(pen, road!, 1.2, -1, 6.6, BLOCK + 2);
}

/** Paints one tile of an invented countryside that covers the whole Earth. */
export function paintGround(
  canvas: HTMLCanvasElement,
  type: MapType,
  { x, y, zoom }: { x: number; y: number; zoom: number },
) {
  const side = TILE_PX * devicePixelRatio;
  const easel = new OffscreenCanvas(side, side);
  const pen = easel.getContext("2d")!;
  // From afar the same pattern stands for whole districts, or there would be millions of blocks.
  const scale = 2 ** (Math.max(zoom, 14) - PLAN_ZOOM);
  const [middleX, middleY] = [x, y].map((n) => ((n + 0.5) * TILE_PX) / scale);
  const u = middleX! * Math.cos(SKEW) + middleY! * Math.sin(SKEW);
  const v = middleY! * Math.cos(SKEW) - middleX! * Math.sin(SKEW);
  const reach = (0.6 * TILE_PX) / scale;
  const blockAt = (distance: number) => Math.floor(distance / BLOCK);

  box(pen, type === "yandex#map" ? "#f3f1e9" : "#667150", 0, 0, 4096, 4096);
  pen.translate(side / 2, side / 2);
  pen.scale(scale * devicePixelRatio, scale * devicePixelRatio);
  pen.rotate(SKEW);
  for (let row = blockAt(v - reach); row <= blockAt(v + reach); row++) {
    for (let col = blockAt(u - reach); col <= blockAt(u + reach); col++) {
      pen.save();
      pen.translate(col * BLOCK - u, row * BLOCK - v);
      paintBlock(pen, type, diceFor(col, row), zoom >= 16);
      pen.restore();
    }
  }
  // Without a GPU, a 2D canvas on the page costs main-thread time in every frame.
  canvas
    .getContext("bitmaprenderer")!
    .transferFromImageBitmap(easel.transferToImageBitmap());
}
