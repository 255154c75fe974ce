import { partition } from "es-toolkit";
import type { ScreenRect } from "../../../types/mapMessages";
import { crosses } from "../../geometry/distance";
import type { Line } from "../../geometry/lines";
import { grown, rectAt } from "../../geometry/rects";
import { createRectIndex } from "./rectIndex";
import { NO_LINES, type AvoidedLines } from "../../items/avoidedLines";
import type { PointItem } from "../../items/items";
import { fitLabel, LABEL_LOOK, type LabelText } from "../../items/paint";
import type { Shape } from "./scene";
import { labelShape } from "./itemShapes";

const GAP = 2;
const CLEAR_OF_LINES = 4;

/** An icon that labels keep clear of, with its own label if that has found space. */
interface LabelledIcon {
  item: PointItem;
  box: ScreenRect;
  label: Label | null;
}

interface Label extends Shape {
  anchor: LabelledIcon;
}

const labelTexts = new WeakMap<PointItem, LabelText>();

function labelTextFor(item: PointItem) {
  if (!labelTexts.has(item)) labelTexts.set(item, fitLabel(item.label));
  return labelTexts.get(item)!;
}

/** Right, left, below, above and then the corners: the order of preference. */
function placesBeside(icon: ScreenRect, width: number) {
  const { height } = LABEL_LOOK;
  const around = grown(icon, GAP);
  const centred = around.x + (around.width - width) / 2;
  const level = around.y + (around.height - height) / 2;
  const [right, left] = [around.x + around.width, around.x - width];
  const [below, above] = [around.y + around.height, around.y - height];
  const places = [
    [right, level],
    [left, level],
    [centred, below],
    [centred, above],
    [right, below],
    [left, below],
    [right, above],
    [left, above],
  ] as const;
  return places.map(([x, y]) => rectAt(x, y, width, height));
}

function isOn(lines: Line[], box: ScreenRect) {
  const around = grown(box, CLEAR_OF_LINES);
  return lines.some((line) => crosses(line, around));
}

/** Lays out labels at one zoom so that none overlaps another, a marker or a sector's line. A change moves only its neighbours. */
export function createLabelLayout(
  drawn: Record<"add" | "delete", (shape: Shape) => void>,
  worldWidth: number,
) {
  const anchors = new Map<PointItem, LabelledIcon>();
  const icons = createRectIndex<LabelledIcon>(worldWidth);
  const labels = createRectIndex<Label>(worldWidth);
  const addedMarkers = new Set<LabelledIcon>();
  const waiting = new Set<LabelledIcon>();

  /** Icons that had a place refused for a line, and so may find one when the lines move. */
  const besideLines = new Set<LabelledIcon>();
  let lines = NO_LINES;

  /** The places that are off icons and lines, with those that cross nothing first. */
  function placesFor(anchor: LabelledIcon) {
    const offIcons = placesBeside(
      anchor.box,
      labelTextFor(anchor.item).width,
    ).filter((box) => !icons.some(box));
    const places = offIcons.filter((box) => !isOn(lines.always, box));
    if (places.length < offIcons.length) besideLines.add(anchor);
    const [crossed, clear] = partition(places, (box) =>
      isOn(lines.ifPossible, box),
    );
    return [...clear, ...crossed];
  }

  /** A label with no better place stays, so that its tile is not painted again. */
  const mustMove = (label: Label) =>
    isOn(lines.always, label.box) ||
    (isOn(lines.ifPossible, label.box) &&
      placesFor(label.anchor).some(
        (box) =>
          !isOn(lines.ifPossible, box) &&
          !labels.some(grown(box, GAP), (other) => other !== label),
      ));

  function removeLabel(label: Label) {
    labels.delete(label);
    drawn.delete(label);
    label.anchor.label = null;
    waiting.add(label.anchor);
  }

  function place(anchor: LabelledIcon, mayDisplace: boolean) {
    if (anchor.label || !anchor.item.label) return;
    const places = placesFor(anchor);
    const box =
      places.find((free) => !labels.some(grown(free, GAP))) ??
      (mayDisplace ? places[0] : undefined);
    if (!box) return;
    if (mayDisplace) labels.within(grown(box, GAP)).forEach(removeLabel);
    anchor.label = { ...labelShape(labelTextFor(anchor.item), box), anchor };
    labels.add(anchor.label);
    drawn.add(anchor.label);
  }

  function retryNeighbours(freed: ScreenRect) {
    const { maxWidth, height } = LABEL_LOOK;
    const reach = grown(freed, maxWidth + 2 * GAP, height + 2 * GAP);
    for (const anchor of icons.within(reach)) waiting.add(anchor);
  }

  return {
    avoidLines(next: AvoidedLines) {
      lines = next;
      for (const { label } of anchors.values())
        if (label && mustMove(label)) removeLabel(label);
      for (const anchor of besideLines) waiting.add(anchor);
      besideLines.clear();
    },
    add(item: PointItem, box: ScreenRect) {
      const anchor = { item, box, label: null };
      anchors.set(item, anchor);
      icons.add(anchor);
      labels.within(box).forEach(removeLabel);
      (item.group === "markers" ? addedMarkers : waiting).add(anchor);
    },
    delete(item: PointItem) {
      const anchor = anchors.get(item);
      if (!anchor) return;
      anchors.delete(item);
      icons.delete(anchor);
      retryNeighbours(anchor.box);
      if (anchor.label) {
        retryNeighbours(anchor.label.box);
        removeLabel(anchor.label);
      }
      addedMarkers.delete(anchor);
      besideLines.delete(anchor);
      waiting.delete(anchor);
    },
    /** Places labels after a batch of changes. An added or edited marker may displace other labels, so that its own shows. */
    arrange() {
      for (const anchor of addedMarkers) place(anchor, true);
      for (const anchor of waiting) place(anchor, false);
      addedMarkers.clear();
      waiting.clear();
    },
  };
}
