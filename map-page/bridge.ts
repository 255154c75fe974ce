import { readToPage, type FromPage, type ToPage } from "../types/mapMessages";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export type Send = (message: FromPage) => void;

export const send: Send = (message) => {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, "*");
};

export function receive(handle: (message: ToPage) => void) {
  // Android dispatches on the document and iOS on the window; capturing at the window sees each once.
  window.addEventListener(
    "message",
    ({ data, source }) => {
      const isFromHost = source === null || source === window.parent;
      const message = isFromHost ? readToPage(data) : null;
      try {
        if (message) handle(message);
      } catch (error) {
        // What is drawn may no longer be the site.
        send({ type: "failed" });
        throw error;
      }
    },
    { capture: true },
  );
}
