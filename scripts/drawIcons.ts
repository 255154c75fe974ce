import { chromium } from "@playwright/test";
import { SECTOR_LABELS } from "../types/project";
import { toRadians } from "../utils/geo/angles";
import { CASING_COLOUR, SECTOR_COLOURS, TOWER_PIN } from "../utils/siteLook";
import { findChromium } from "./findChromium";

const SIZE = 1024;
const REACH = 38;

const towards = (degrees: number) =>
  `${REACH * Math.sin(toRadians(degrees))} ${-REACH * Math.cos(toRadians(degrees))}`;

const sectors = SECTOR_LABELS.map((label, index) => {
  const azimuth = 60 + 120 * index;
  const colour = SECTOR_COLOURS[label];
  return `
    <path d="M0 0L${towards(azimuth - 30)}A${REACH} ${REACH} 0 0 1 ${towards(azimuth + 30)}Z" fill="${colour}"/>
    <path d="M0 0L${towards(azimuth)}" stroke="${CASING_COLOUR}" stroke-width="2"/>`;
}).join("");

const { path, tip, eye, fill, outline, outlineWidth } = TOWER_PIN;
const pin = `
  <g transform="scale(0.86) translate(${-tip.x} ${-tip.y})">
    <path d="${path}" fill="${fill}" stroke="${outline}" stroke-width="${outlineWidth}" stroke-linejoin="round"/>
    <circle cx="${eye.cx}" cy="${eye.cy}" r="${eye.r}" fill="${outline}"/>
  </g>`;

const PICTURES = [
  { file: "assets/icon.png", radius: 50, background: "#006699" },
  // Android masks an adaptive icon down to its middle 61%.
  { file: "assets/emblem.png", radius: 66, background: "none" },
];

async function drawIcons() {
  const browser = await chromium.launch({
    executablePath: findChromium() ?? chromium.executablePath(),
  });
  const page = await browser.newPage({
    viewport: { width: SIZE, height: SIZE },
  });
  for (const { file, radius, background } of PICTURES) {
    await page.setContent(`<body style="margin:0;background:${background}">
      <svg style="display:block" viewBox="${-radius} ${-radius} ${2 * radius} ${2 * radius}">${sectors}${pin}</svg>`);
    await page.screenshot({
      path: file,
      omitBackground: background === "none",
    });
  }
  await browser.close();
}

void drawIcons();
