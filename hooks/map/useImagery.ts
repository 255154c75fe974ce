import { buildSettings } from "../../services/buildSettings";
import { openWebPage } from "../../services/links";
import type { MapLayer } from "../../types/project";
import { useForeground, useOnline } from "../device/useDevice";
import { useMapEvent, useMapMessage } from "./useMapBridge";

export function useImagery(layer: MapLayer) {
  const { yandexKey: key, yandexPaid: paid } = buildSettings;
  const online = useOnline();
  useMapMessage({ type: "setLayer", layer });
  // Pausing in the background makes each return to the foreground a retry.
  useMapMessage(
    useForeground() ? { type: "connectImagery", key, paid, online } : null,
  );
  useMapEvent("openLink", ({ url }) => openWebPage(url));
}
