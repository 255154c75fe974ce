import { useEffect } from "react";
import { useForeground } from "../../hooks/device/useDevice";
import { useMapLink, useMapState } from "../../providers/mapLink";
import { Notice } from "../ui/Notice";

const START_TIMEOUT_MS = 10_000;

/** Shows when the map page has thrown, or has not started in time. */
export function MapFailureNotice() {
  const link = useMapLink();
  const page = useMapState((state) => state.page);
  // A WebView may not load in the background.
  const isAwaited = useForeground() && page === "starting";

  useEffect(() => {
    if (!isAwaited) return undefined;
    const timer = setTimeout(
      () => link.store.setState({ page: "failed" }),
      START_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [link, isAwaited]);

  return (
    page === "failed" && (
      <Notice
        tone="warning"
        icon="map-marker-off-outline"
        text="The map stopped"
        detail="Your work is safe. If it stops again, update the phone’s software."
        action={{ label: "Retry", onPress: link.reload }}
      />
    )
  );
}
