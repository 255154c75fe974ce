import { useEffect, useRef } from "react";
import { html } from "../../assets/generated/mapPage.json";
import { useMapLink, useMapState } from "../../providers/mapLink";

const FILL = {
  position: "absolute",
  width: "100%",
  height: "100%",
  border: 0,
} as const;

/** Hosts the map page in a browser. The sandbox keeps Yandex's script away from stored projects. */
export function MapFrame() {
  const { attach, receive, reload } = useMapLink();
  const frame = useRef<HTMLIFrameElement>(null);
  const loadedKey = useRef(-1);
  const frameKey = useMapState((state) => state.frameKey);

  useEffect(() => {
    const onMessage = ({ source, data }: MessageEvent) => {
      if (source === frame.current?.contentWindow) receive(data);
    };
    attach({
      postMessage: (text) =>
        frame.current?.contentWindow?.postMessage(text, "*"),
    });
    window.addEventListener("message", onMessage);
    return () => window.removeEventListener("message", onMessage);
  }, [attach, receive]);

  // A second load is a navigation, away from the map.
  function onLoad() {
    if (loadedKey.current === frameKey) reload();
    loadedKey.current = frameKey;
  }

  return (
    <iframe
      key={frameKey}
      ref={frame}
      title="Site map"
      sandbox="allow-scripts"
      srcDoc={html}
      onLoad={onLoad}
      style={FILL}
    />
  );
}
