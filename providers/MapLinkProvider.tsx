import { useState, type ReactNode } from "react";
import { createMapLink, MapLinkContext } from "./mapLink";

export function MapLinkProvider({ children }: { children: ReactNode }) {
  const [link] = useState(createMapLink);
  return <MapLinkContext value={link}>{children}</MapLinkContext>;
}
