import type { LatLon } from "../../types/geo";
import type { MapLayer } from "../../types/project";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";
import type { Send } from "../bridge";
import type { Viewport } from "../viewport/viewport";
import { centreOf, type ScreenPoint, type View } from "../viewport/view";
import type { Connection, Insets, MapType, Provider } from "./baseMap";
import { watchBlockedHosts } from "./contentPolicy";
import { createMaxZooms } from "./maxZooms";
import "./imagery.css";
import { linkNear } from "./links";
import { replaceStorage } from "./memoryStorage";
import { createRetries } from "./retries";
import { createScriptLoader } from "./scriptLoader";
import { openImagerySession, type ImagerySession } from "./session";
import { imageryOutcome, type ImageryOutcome } from "./status";
import { forgetProvider, scriptUrl, startProvider } from "./yandex";

export interface Imagery {
  /** Also tries a refused layer again. */
  setLayer(layer: MapLayer): void;
  /** Starts the imagery, and retries whatever has failed. */
  connect(connection: Connection): void;
  setInsets(insets: Insets): void;
  /** The provider's link under a tap, if there is one. */
  linkAt(point: ScreenPoint): string | null;
  /** Always settles quickly; MAX_ZOOM where there is no imagery. */
  deepestZoomAt(point: LatLon): Promise<number>;
}

export function createImagery(
  element: HTMLElement,
  viewport: Pick<Viewport, "view" | "onFrame" | "onRest" | "limitZoom">,
  send: Send,
  /** Whether the provider's credits show, or soon may. */
  onCredits: (mayShow: boolean) => void,
): Imagery {
  const script = createScriptLoader(startProvider, forgetProvider, update);
  const maxZooms = createMaxZooms(update);
  const retries = createRetries(recover);

  let connection: Connection | null = null;
  let chosen: MapType = "satellite";
  /** Street takes the place of a refused type. "failed" means that it gave no tiles either. */
  let fallback: "none" | "street" | "failed" = "none";
  let insets: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
  let resting = viewport.view();
  let session: ImagerySession | null = null;
  let isBroken = false;
  let hasBeenOffline = false;
  let deepestZoom = MAX_ZOOM;
  let outcome: ImageryOutcome | null = null;

  const mapType = () => (fallback === "street" ? "street" : chosen);

  /** The provider's logo and links lie along its map's bottom edge, and no documented call moves them. */
  const withinInsets = (view: View): View => ({
    ...view,
    left: view.left + insets.left,
    width: Math.max(view.width - insets.left - insets.right, 1),
    height: Math.max(view.height - insets.bottom, 1),
  });

  const follow = (view: View) => session?.follow(withinInsets(view));

  function closeSession() {
    session?.close();
    session = null;
  }

  function onRefused(refusedType: MapType) {
    closeSession();
    if (refusedType === "street") isBroken = true;
    else if (refusedType === chosen) fallback = "street";
    update();
  }

  function syncSession(provider: Provider) {
    try {
      if (!session) {
        const events = { onChange: update, onRefused };
        session = openImagerySession(
          element,
          provider,
          withinInsets(viewport.view()),
          events,
        );
      }
      session.show(mapType());
      void maxZooms.ask(provider, mapType(), centreOf(resting));
    } catch {
      isBroken = true;
    }
  }

  /** A refusal may come as tiles that fail, which only trying Street can tell from a dead network. */
  function onBlank() {
    if (fallback === "street") fallback = "failed";
    else if (fallback === "none" && chosen !== "street") {
      fallback = "street";
      closeSession();
    }
  }

  function update() {
    if (!connection) return;
    if (connection.online && session?.isBlank()) onBlank();
    const provider = script.api();
    if (provider && !isBroken) syncSession(provider);
    const maxZoom = maxZooms.known(mapType(), centreOf(resting));
    deepestZoom = maxZoom ?? deepestZoom;
    apply(
      imageryOutcome({
        hasKey: Boolean(connection.key),
        isOnline: connection.online,
        hasProviderFailed: script.hasFailed() || isBroken,
        session: session?.facts() ?? null,
        isLayerRefused: fallback === "street",
        zoom: Math.round(resting.zoom),
        deepestZoom,
        isMaxZoomAwaited: maxZoom === null,
        wasTooDeep: outcome?.status.state === "tooDeep",
      }),
    );
  }

  function apply(next: ImageryOutcome) {
    const { status } = next;
    const isNews = JSON.stringify(status) !== JSON.stringify(outcome?.status);
    outcome = next;
    element.classList.toggle("hidden", !next.isVisible);
    viewport.limitZoom(next.zoomLimit);
    onCredits(
      next.isVisible || !["noKey", "unavailable"].includes(status.state),
    );
    if (isNews) send({ type: "imageryChanged", status });

    if (!connection?.online) retries.cancel();
    else if (["unavailable", "outOfStep"].includes(status.state)) {
      retries.schedule();
    } else if (status.state !== "loading") retries.startOver();
  }

  function recover() {
    if (connection?.key)
      script.load(scriptUrl(connection.key, connection.paid));
    // Offline, a retry could only lose the imagery that is in view.
    if (connection?.online) {
      const facts = session?.facts();
      const isOutOfStep = outcome?.status.state === "outOfStep";
      if (isOutOfStep || facts?.switching === "failed") closeSession();
      else if (hasBeenOffline || facts?.tiles === "failed")
        session?.reloadTiles();
      isBroken = hasBeenOffline = false;
      maxZooms.forgetFailures();
    }
    update();
  }

  element.classList.add("imagery");
  replaceStorage();
  watchBlockedHosts((host, directive) =>
    send({ type: "hostBlocked", host, directive }),
  );
  viewport.onFrame(follow);
  viewport.onRest((view) => {
    resting = view;
    follow(view);
    update();
  });

  return {
    setLayer(layer) {
      // Yandex has no terrain map.
      chosen = layer === "terrain" ? "street" : layer;
      fallback = "none";
      update();
    },
    connect(next) {
      connection = next;
      if (!next.online) hasBeenOffline = true;
      // Tiles that failed with no network say nothing of a refusal.
      else if (session?.isBlank()) closeSession();
      if (next.online) fallback = "none";
      retries.startOver();
      recover();
    },
    setInsets(next) {
      insets = next;
      element.style.paddingLeft = `${insets.left}px`;
      follow(viewport.view());
    },
    linkAt: (point) => (outcome?.isVisible ? linkNear(element, point) : null),
    async deepestZoomAt(point) {
      const provider = script.api();
      return provider && outcome?.status.state !== "unavailable"
        ? maxZooms.ask(provider, mapType(), point)
        : MAX_ZOOM;
    },
  };
}
