const MOST_FRAMES_LATE = 6;

/**
 * The provider does not document whether a move has been painted when its promise is kept. A map made of
 * elements shifts or drops them as it paints, so that is awaited too; for one that does not, the promise must do.
 */
export function createPaintWatch(pane: HTMLElement) {
  let paintsElements = false;
  let onPaint = () => {};

  // An element that is only added is a tile arriving, which says nothing of the move.
  const isPaint = ({ type, target, removedNodes }: MutationRecord) =>
    type === "attributes" ? target !== pane : removedNodes.length > 0;

  function notice(changes: MutationRecord[]) {
    if (!changes.some(isPaint)) return false;
    paintsElements = true;
    onPaint();
    return true;
  }

  const observer = new MutationObserver(notice);
  observer.observe(pane, { subtree: true, attributes: true, childList: true });

  return {
    /** `onPaintedAtOnce` does not wait for a promise that may be kept frames after the paint. */
    async untilPainted(move: () => Promise<void>, onPaintedAtOnce: () => void) {
      const painted = new Promise<true>((resolve) => {
        onPaint = () => resolve(true);
      });
      const moved = move();
      if (notice(observer.takeRecords())) onPaintedAtOnce();
      await moved;
      for (let late = 0; paintsElements && late < MOST_FRAMES_LATE; late++) {
        const nextFrame = new Promise(requestAnimationFrame);
        if ((await Promise.race([painted, nextFrame])) === true) return;
      }
      paintsElements = false;
    },
    /** For changes that are known not to come from a move. */
    disregardLatest: () => void observer.takeRecords(),
    stop: () => observer.disconnect(),
  };
}
