import type { LatLon } from "../../types/geo";
import type { MapLayer } from "../../types/project";
import { MAX_ZOOM } from "../../utils/geo/mapLimits";
import type { Send } from "../bridge";
import type { Camera } from "../camera/camera";
import { centreOf, type ScreenPoint, type View } from "../camera/view";
import type { Connection, Insets, Picture, Provider } from "./backdrop";
import { watchBlockedHosts } from "./contentPolicy";
import { createDepths } from "./depths";
import "./imagery.css";
import { linkNear } from "./links";
import { createRetries } from "./retries";
import { createScriptLoader } from "./scriptLoader";
import { openStage, type Stage } from "./stage";
import { judge, type Verdict } from "./status";
import { scriptUrl, startProvider } from "./yandex";

export interface Imagery {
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
  camera: Camera,
  send: Send,
): Imagery {
  const script = createScriptLoader(startProvider, update);
  const depths = createDepths(update);
  const retries = createRetries(recover);
  const refused = new Set<Picture>();

  let connection: Connection | null = null;
  let chosen: Picture = "satellite";
  let insets: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
  let resting = camera.view();
  let stage: Stage | null = null;
  let isBroken = false;
  let hasBeenOffline = false;
  let deepestZoom = MAX_ZOOM;
  let verdict: Verdict | null = null;

  const picture = () => (refused.has(chosen) ? "street" : chosen);

  /** The provider's logo and links lie along its map's bottom edge, and no documented call moves them. */
  const withinInsets = (view: View): View => ({
    ...view,
    left: view.left + insets.left,
    width: Math.max(view.width - insets.left - insets.right, 1),
    height: Math.max(view.height - insets.bottom, 1),
  });

  const follow = (view: View) => stage?.follow(withinInsets(view));

  function closeStage() {
    stage?.close();
    stage = null;
  }

  function onRefused(refusedPicture: Picture) {
    closeStage();
    if (refusedPicture === "street") isBroken = true;
    else refused.add(refusedPicture);
    update();
  }

  function arrangeStage(provider: Provider) {
    try {
      if (!stage) {
        const events = { onChange: update, onRefused };
        stage = openStage(
          element,
          provider,
          withinInsets(camera.view()),
          events,
        );
      }
      stage.show(picture());
      void depths.ask(provider, picture(), centreOf(resting));
    } catch {
      isBroken = true;
    }
  }

  function update() {
    if (!connection) return;
    const provider = script.offer();
    if (provider && !isBroken) arrangeStage(provider);
    const depth = depths.known(picture(), centreOf(resting));
    deepestZoom = depth ?? deepestZoom;
    apply(
      judge({
        hasKey: Boolean(connection.key),
        isOnline: connection.online,
        hasProviderFailed: script.hasFailed() || isBroken,
        stage: stage?.facts() ?? null,
        isLayerRefused: refused.has(chosen),
        zoom: Math.round(resting.zoom),
        deepestZoom,
        isDepthAwaited: depth === null,
        wasTooDeep: verdict?.status.state === "tooDeep",
      }),
    );
  }

  function apply(next: Verdict) {
    const { status } = next;
    const isNews = JSON.stringify(status) !== JSON.stringify(verdict?.status);
    verdict = next;
    element.classList.toggle("withheld", !next.isVisible);
    camera.limitZoom(next.zoomLimit);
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
      const facts = stage?.facts();
      const isOutOfStep = verdict?.status.state === "outOfStep";
      if (isOutOfStep || facts?.switching === "failed") closeStage();
      else if (hasBeenOffline || facts?.tiles === "failed")
        stage?.reloadTiles();
      isBroken = hasBeenOffline = false;
      depths.forgetFailures();
    }
    update();
  }

  element.classList.add("imagery");
  watchBlockedHosts((host) => send({ type: "hostBlocked", host }));
  camera.onFrame(follow);
  camera.onRest((view) => {
    resting = view;
    follow(view);
    update();
  });

  return {
    setLayer(layer) {
      // Yandex has no terrain map.
      const next = layer === "terrain" ? "street" : layer;
      if (next !== chosen) refused.delete(next);
      chosen = next;
      update();
    },
    connect(next) {
      connection = next;
      if (next.online) refused.clear();
      else hasBeenOffline = true;
      retries.startOver();
      recover();
    },
    setInsets(next) {
      insets = next;
      element.style.paddingLeft = `${insets.left}px`;
      follow(camera.view());
    },
    linkAt: (point) => (verdict?.isVisible ? linkNear(element, point) : null),
    async deepestZoomAt(point) {
      const provider = script.offer();
      return provider && verdict?.status.state !== "unavailable"
        ? depths.ask(provider, picture(), point)
        : MAX_ZOOM;
    },
  };
}
