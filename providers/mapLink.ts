import { createContext, use } from "react";
import { createStore, useStore } from "zustand";
import {
  readFromPage,
  type FromPage,
  type ImageryStatus,
  type MapView,
  type MessageOf,
  type ToPage,
} from "../types/mapMessages";

export interface MapState {
  page: "starting" | "ready" | "failed";
  /** The frame's React key. Remounting is the only reload that works on iOS. */
  frameKey: number;
  /** How many times the page has started. It holds no state, so each start needs everything again. */
  pageStarts: number;
  view: MapView | null;
  /** The view that the page had before it last started. */
  viewAtStart: MapView | null;
  imagery: ImageryStatus;
  blocked: MessageOf<"hostBlocked"> | null;
  towerWarning: string | null;
}

export interface MapFrameHandle {
  postMessage(text: string): void;
}

/** The app's end of the bridge to the map page. */
export function createMapLink() {
  const store = createStore<MapState>(() => ({
    page: "starting",
    frameKey: 0,
    pageStarts: 0,
    view: null,
    viewAtStart: null,
    imagery: { state: "loading" },
    blocked: null,
    towerWarning: null,
  }));
  const listeners = new Set<(message: FromPage) => void>();
  let frame: MapFrameHandle | null = null;

  function remember(message: FromPage) {
    if (message.type === "ready") {
      store.setState(({ pageStarts, view }) => ({
        page: "ready",
        pageStarts: pageStarts + 1,
        viewAtStart: view,
        imagery: { state: "loading" },
      }));
    }
    if (message.type === "viewChanged") store.setState({ view: message.view });
    if (message.type === "imageryChanged")
      store.setState({ imagery: message.status });
    if (message.type === "hostBlocked") store.setState({ blocked: message });
    if (message.type === "failed") store.setState({ page: "failed" });
  }

  return {
    store,
    attach(handle: MapFrameHandle | null) {
      frame = handle;
    },
    reload: () =>
      store.setState(({ frameKey }) => ({
        page: "starting",
        frameKey: frameKey + 1,
      })),
    post: (message: ToPage) => frame?.postMessage(JSON.stringify(message)),
    receive(data: unknown) {
      const message = readFromPage(data);
      if (!message) return;
      remember(message);
      listeners.forEach((listener) => listener(message));
    },
    listen(listener: (message: FromPage) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type MapLink = ReturnType<typeof createMapLink>;

export const MapLinkContext = createContext<MapLink | null>(null);

export function useMapLink(): MapLink {
  const link = use(MapLinkContext);
  if (!link) throw new Error("useMapLink needs a MapLinkContext");
  return link;
}

export const useMapState = <Part>(select: (state: MapState) => Part) =>
  useStore(useMapLink().store, select);
