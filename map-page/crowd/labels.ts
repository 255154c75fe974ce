import { boxAt, grown, type Box } from "./boxes";
import { createBoxIndex } from "./boxIndex";
import type { Spot } from "./items";
import { fitCaption, LABEL_LOOK, type Caption } from "./look";
import { labelShape, type Shape, type Stage } from "./shapes";

const GAP = 2;

/** An icon that labels keep clear of, with its own label if that has found room. */
interface Anchor {
  spot: Spot;
  box: Box;
  label: Label | null;
}

interface Label extends Shape {
  anchor: Anchor;
}

const captions = new WeakMap<Spot, Caption>();

function captionFor(spot: Spot) {
  if (!captions.has(spot)) captions.set(spot, fitCaption(spot.label));
  return captions.get(spot)!;
}

/** Right, left, below and above: the order of preference. */
function placesBeside(icon: Box, width: number) {
  const { height } = LABEL_LOOK;
  const { left, top, right, bottom } = grown(icon, GAP);
  const centred = (left + right - width) / 2;
  const level = (top + bottom - height) / 2;
  return [
    boxAt(right, level, width, height),
    boxAt(left - width, level, width, height),
    boxAt(centred, bottom, width, height),
    boxAt(centred, top - height, width, height),
  ];
}

/** Lays out labels at one zoom so that none overlaps another or a marker. A change moves only its neighbours. */
export function createLabels(stage: Stage, worldWidth: number) {
  const anchors = new Map<Spot, Anchor>();
  const icons = createBoxIndex<Anchor>(worldWidth);
  const labels = createBoxIndex<Label>(worldWidth);
  const newcomers = new Set<Anchor>();
  const waiting = new Set<Anchor>();

  function takeDown(label: Label) {
    labels.delete(label);
    stage.delete(label);
    label.anchor.label = null;
    waiting.add(label.anchor);
  }

  function place(anchor: Anchor, mayDisplace: boolean) {
    if (anchor.label || !anchor.spot.label) return;
    const caption = captionFor(anchor.spot);
    const places = placesBeside(anchor.box, caption.width).filter(
      (box) => !icons.some(box),
    );
    const box =
      places.find((free) => !labels.some(grown(free, GAP))) ??
      (mayDisplace ? places[0] : undefined);
    if (!box) return;
    if (mayDisplace) labels.within(grown(box, GAP)).forEach(takeDown);
    anchor.label = { ...labelShape(caption, box), anchor };
    labels.add(anchor.label);
    stage.add(anchor.label);
  }

  function offerToNeighbours(freed: Box) {
    const { maxWidth, height } = LABEL_LOOK;
    const reach = grown(freed, maxWidth + 2 * GAP, height + 2 * GAP);
    for (const anchor of icons.within(reach)) waiting.add(anchor);
  }

  return {
    add(spot: Spot, box: Box) {
      const anchor = { spot, box, label: null };
      anchors.set(spot, anchor);
      icons.add(anchor);
      labels.within(box).forEach(takeDown);
      (spot.group === "markers" ? newcomers : waiting).add(anchor);
    },
    delete(spot: Spot) {
      const anchor = anchors.get(spot);
      if (!anchor) return;
      anchors.delete(spot);
      icons.delete(anchor);
      offerToNeighbours(anchor.box);
      if (anchor.label) {
        offerToNeighbours(anchor.label.box);
        takeDown(anchor.label);
      }
      newcomers.delete(anchor);
      waiting.delete(anchor);
    },
    /** Ends a batch of changes. The marker that changed last has first claim, so an edit shows its label. */
    arrange() {
      for (const anchor of newcomers) place(anchor, true);
      for (const anchor of waiting) place(anchor, false);
      newcomers.clear();
      waiting.clear();
    },
  };
}
