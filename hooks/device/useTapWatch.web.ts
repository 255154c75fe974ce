import { useEffect } from "react";
import type { ViewProps } from "react-native";
import { tapGuard } from "../../services/tapGuard";

const touchOf = (event: MouseEvent) => ({
  x: event.clientX,
  y: event.clientY,
  timeMs: event.timeStamp,
});

/** In a browser a press is a click, which the responder system cannot stop. */
export function useTapWatch(): ViewProps {
  useEffect(() => {
    let isIgnored = false;

    function land(event: PointerEvent) {
      isIgnored = tapGuard.land(touchOf(event));
      const field = document.querySelector("input:focus, textarea:focus");
      if (!isIgnored && event.target === field) tapGuard.allowRepeat();
    }

    function drop(event: MouseEvent) {
      if (!isIgnored) return;
      event.preventDefault();
      event.stopPropagation();
    }

    function lift(event: MouseEvent) {
      // A keyboard's or a screen reader's click has no count.
      if (event.detail === 0) return;
      drop(event);
      tapGuard.lift(touchOf(event));
    }

    const watch = new AbortController();
    const options = { capture: true, signal: watch.signal };
    window.addEventListener("pointerdown", land, options);
    window.addEventListener("mousedown", drop, options);
    window.addEventListener("click", lift, options);
    return () => watch.abort();
  }, []);
  return {};
}
