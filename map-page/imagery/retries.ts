import { RETRY_DELAYS_MS } from "./timeouts";

/** Calls `retry` at growing intervals while something is failing, and then gives up. */
export function createRetries(retry: () => void) {
  let tries = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    schedule() {
      const delay = RETRY_DELAYS_MS[tries];
      if (timer !== undefined || delay === undefined) return;
      timer = setTimeout(() => {
        timer = undefined;
        tries++;
        retry();
      }, delay);
    },
    cancel,
    startOver() {
      cancel();
      tries = 0;
    },
  };
}
