import { useEffect, useRef, useState } from "react";
import { html } from "../../assets/generated/mapPage.json";
import { useMapLink } from "../../providers/mapLink";

const FILL = {
  position: "absolute",
  width: "100%",
  height: "100%",
  border: 0,
} as const;

/** Hosts the map page in a browser. The sandbox keeps Yandex's script away from stored projects. */
export function MapFrame() {
  const { attach, receive } = useMapLink();
  const frame = useRef<HTMLIFrameElement>(null);
  const loadedLife = useRef(-1);
  const [life, setLife] = useState(0);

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

  // A second load is a navigation, which index.html's policy has turned into an error page.
  function onLoad() {
    if (loadedLife.current === life) setLife(life + 1);
    loadedLife.current = life;
  }

  return (
    <iframe
      key={life}
      ref={frame}
      title="Site map"
      sandbox="allow-scripts"
      srcDoc={html}
      onLoad={onLoad}
      style={FILL}
    />
  );
}
