import { TIMEOUT_MS } from "./timeouts";

/**
 * Loads a third party's script, and again only if it has failed to start.
 * `start` gives the script's API, or null if it has not run; `forget` undoes a run.
 */
export function createScriptLoader<Api>(
  start: () => Promise<Api> | null,
  forget: () => void,
  onChange: () => void,
) {
  const underWay = new Set<HTMLScriptElement>();
  let api: Api | null = null;
  let hasFailed = false;
  let requests = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function endAttempt(result: Api | null) {
    clearTimeout(timer);
    timer = undefined;
    api ??= result;
    hasFailed = !api;
    onChange();
  }

  const fail = () => endAttempt(null);

  function tryToStart() {
    const started = start();
    if (!started) return false;
    // Removing a script does not stop it from running when it arrives; moving it to another document does.
    for (const script of underWay) new Document().adoptNode(script);
    underWay.clear();
    started.then(endAttempt, fail);
    return true;
  }

  function request(url: string) {
    const script = document.createElement("script");
    requests++;
    // The browser would join a request for the same URL to the one that hangs.
    script.src = underWay.size > 0 ? `${url}&attempt=${requests}` : url;
    script.onload = script.onerror = () => {
      underWay.delete(script);
      script.remove();
      if (!tryToStart()) fail();
    };
    underWay.add(script);
    document.head.append(script);
  }

  return {
    api: () => api,
    /** Stays true through further attempts, until one succeeds. */
    hasFailed: () => hasFailed,
    load(url: string) {
      if (api || timer !== undefined) return;
      timer = setTimeout(fail, TIMEOUT_MS.script);
      forget();
      request(url);
    },
  };
}
